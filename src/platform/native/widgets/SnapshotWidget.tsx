import type { ReactElement } from "react";
import {
  FlexWidget,
  TextWidget,
  type FlexWidgetStyle,
} from "react-native-android-widget";
import { RADII, SPACING, TYPOGRAPHY } from "../../../theme/tokens";
import type { WidgetContent } from "../../systemSnapshot";
import {
  ROW_HEIGHT,
  RowList,
  Summary,
  SUMMARY_TEXT_HEIGHT,
  type WidgetColors,
} from "./WidgetParts";

/** In dp. */
export interface WidgetSize {
  width: number;
  height: number;
}

const PADDING = SPACING.md;
const GAP = SPACING.md;
const TWO_COLUMN_MIN_WIDTH = 240;
const EXTRA_LARGE_MIN_WIDTH = 480;
const STACKED_SUMMARY_HEIGHT = SUMMARY_TEXT_HEIGHT + 32;

interface Layout {
  direction: "row" | "column";
  summary: WidgetSize;
  rowCount: number;
}

/** Small shows the summary alone, large has rows below it, medium and extra large beside it. */
function computeLayout(size: WidgetSize, availableRowCount: number): Layout {
  const width = size.width - 2 * PADDING;
  const height = size.height - 2 * PADDING;
  const countRows = (listHeight: number): number =>
    Math.min(availableRowCount, Math.floor(listHeight / ROW_HEIGHT));

  const stackedListHeight = height - STACKED_SUMMARY_HEIGHT - GAP;
  if (
    availableRowCount > 0 &&
    size.width < EXTRA_LARGE_MIN_WIDTH &&
    stackedListHeight >= 2 * ROW_HEIGHT
  ) {
    return {
      direction: "column",
      summary: { width, height: STACKED_SUMMARY_HEIGHT },
      rowCount: countRows(stackedListHeight),
    };
  }
  if (availableRowCount > 0 && size.width >= TWO_COLUMN_MIN_WIDTH) {
    return {
      direction: "row",
      summary: { width: Math.floor((width - GAP) / 2), height },
      rowCount: countRows(height),
    };
  }
  return { direction: "column", summary: { width, height }, rowCount: 0 };
}

function getFrameStyle(colors: WidgetColors): FlexWidgetStyle {
  return {
    width: "match_parent",
    height: "match_parent",
    padding: PADDING,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
  };
}

interface SnapshotWidgetProps {
  projectName: string;
  content: WidgetContent;
  /** The current calendar date. */
  today: string;
  size: WidgetSize;
  colors: WidgetColors;
}

export function SnapshotWidget({
  projectName,
  content,
  today,
  size,
  colors,
}: SnapshotWidgetProps): ReactElement {
  const startedHeadlines = content.headlines.filter(
    ({ startDate }) => startDate <= today,
  );
  const headline = startedHeadlines.at(-1) ?? content.headlines[0]!;
  const { direction, summary, rowCount } = computeLayout(
    size,
    content.rows.length,
  );
  const accessibilityLabelParts = [
    projectName,
    content.title,
    headline.value,
    headline.caption,
    headline.footnote,
  ];
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={accessibilityLabelParts.filter(Boolean).join(", ")}
      style={{
        ...getFrameStyle(colors),
        flexDirection: direction,
        flexGap: GAP,
      }}>
      <Summary
        projectName={projectName}
        content={content}
        headline={headline}
        colors={colors}
        {...summary}
      />
      {rowCount > 0 && (
        <RowList
          rows={content.rows.slice(0, rowCount)}
          colors={colors}
          width={summary.width}
        />
      )}
    </FlexWidget>
  );
}

const EMPTY_FRAME_STYLE = {
  alignItems: "center",
  justifyContent: "center",
} as const;
const MESSAGE_STYLE = {
  ...TYPOGRAPHY.labelMedium,
  textAlign: "center",
} as const;

export function EmptyWidget({
  message,
  colors,
}: {
  message: string;
  colors: WidgetColors;
}): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={message}
      style={{
        ...getFrameStyle(colors),
        ...EMPTY_FRAME_STYLE,
      }}>
      <TextWidget
        text={message}
        style={{
          ...MESSAGE_STYLE,
          color: colors.textMuted,
        }}
      />
    </FlexWidget>
  );
}
