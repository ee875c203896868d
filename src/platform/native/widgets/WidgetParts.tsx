// The library calls these components as plain functions: no hooks, fragments or null results.
import type { ReactElement } from "react";
import {
  FlexWidget,
  TextWidget,
  type FlexWidgetStyle,
  type HexColor,
} from "react-native-android-widget";
import { SPACING, TYPOGRAPHY, type ColorName } from "../../../theme/tokens";
import type {
  WidgetContent,
  WidgetHeadline,
  WidgetRow,
} from "../../systemSnapshot";

export type WidgetColors = Record<ColorName, HexColor>;

/** In dp. */
export const ROW_HEIGHT = 42;
export const SUMMARY_TEXT_HEIGHT = 112;
const MIN_CHART_HEIGHT = 6;
const MIN_BAR_HEIGHT = 2;
const DIVIDER_HEIGHT = 1;
/** Per font size. A shorter text view would cut off descenders, so this one overflows its centring parent. */
const POPPINS_LINE_BOX = 1.7;

const STYLES = {
  centered: { justifyContent: "center" },
  bars: { flexDirection: "row", alignItems: "flex-end", flexGap: 3 },
  bar: { flex: 1, borderRadius: 2 },
  summary: { justifyContent: "space-between" },
  figure: { flexDirection: "row", flexGap: SPACING.sm },
  accentBar: { width: 3, height: "match_parent", borderRadius: 2 },
} satisfies Record<string, FlexWidgetStyle>;

interface WidgetTextProps {
  text: string;
  variant: keyof typeof TYPOGRAPHY;
  color: HexColor;
}

function WidgetText({ text, variant, color }: WidgetTextProps): ReactElement {
  const { fontSize, fontFamily, lineHeight } = TYPOGRAPHY[variant];
  return (
    <FlexWidget style={{ ...STYLES.centered, height: lineHeight }}>
      <TextWidget
        text={text}
        maxLines={1}
        truncate="END"
        // The widget is a bitmap of a fixed size.
        allowFontScaling={false}
        style={{
          fontSize,
          fontFamily,
          color,
          height: fontSize * POPPINS_LINE_BOX,
        }}
      />
    </FlexWidget>
  );
}

interface ChartProps {
  content: WidgetContent;
  colors: WidgetColors;
  width: number;
  height: number;
}

function Chart({ content, colors, width, height }: ChartProps): ReactElement {
  const tint = colors[content.tint];
  if (content.progress !== null) {
    const barStyle = {
      height: MIN_CHART_HEIGHT,
      borderRadius: MIN_CHART_HEIGHT / 2,
    };
    return (
      <FlexWidget
        style={{ ...barStyle, width, backgroundColor: colors.border }}>
        <FlexWidget
          style={{
            ...barStyle,
            width: Math.round(width * content.progress),
            backgroundColor: tint,
          }}
        />
      </FlexWidget>
    );
  }
  return (
    <FlexWidget
      style={{
        width,
        height,
        ...STYLES.bars,
      }}>
      {content.bars.map((fraction, index) => (
        <FlexWidget
          key={index}
          style={{
            ...STYLES.bar,
            height: Math.max(
              MIN_BAR_HEIGHT,
              Math.round(height * (fraction ?? 0)),
            ),
            backgroundColor: fraction === null ? colors.border : tint,
          }}
        />
      ))}
    </FlexWidget>
  );
}

interface SummaryProps extends ChartProps {
  projectName: string;
  headline: WidgetHeadline;
}

export function Summary({
  projectName,
  headline,
  ...chartProps
}: SummaryProps): ReactElement {
  const { content, colors, width, height } = chartProps;
  const chartHeight = height - SUMMARY_TEXT_HEIGHT;
  return (
    <FlexWidget style={{ width, height, ...STYLES.summary }}>
      <FlexWidget style={{ flexGap: SPACING.xs }}>
        <WidgetText
          text={projectName}
          variant="labelMedium"
          color={colors.text}
        />
        <FlexWidget style={STYLES.figure}>
          <FlexWidget
            style={{
              ...STYLES.accentBar,
              backgroundColor: colors[content.tint],
            }}
          />
          <FlexWidget>
            <WidgetText
              text={content.title}
              variant="caption"
              color={colors.textMuted}
            />
            <WidgetText
              text={headline.value}
              variant="display"
              color={colors.text}
            />
            <WidgetText
              text={headline.caption}
              variant="caption"
              color={colors.textMuted}
            />
          </FlexWidget>
        </FlexWidget>
      </FlexWidget>
      <FlexWidget style={{ flexGap: SPACING.xs }}>
        {chartHeight >= MIN_CHART_HEIGHT && (
          <Chart {...chartProps} height={chartHeight} />
        )}
        {headline.footnote !== "" && (
          <WidgetText
            text={headline.footnote}
            variant="caption"
            color={colors.textMuted}
          />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

interface RowListProps {
  rows: WidgetRow[];
  colors: WidgetColors;
  width: number;
}

export function RowList({ rows, colors, width }: RowListProps): ReactElement {
  return (
    <FlexWidget
      style={{ width, flexGap: DIVIDER_HEIGHT, flexGapColor: colors.border }}>
      {rows.map((row, index) => (
        <FlexWidget
          key={index}
          clickAction="OPEN_URI"
          clickActionData={{ uri: row.url }}
          accessibilityLabel={`${row.title}, ${row.detail}`}
          style={{
            width,
            height: ROW_HEIGHT - DIVIDER_HEIGHT,
            ...STYLES.centered,
          }}>
          <WidgetText
            text={row.title}
            variant="labelMedium"
            color={colors.text}
          />
          <WidgetText
            text={row.detail}
            variant="caption"
            color={colors.textMuted}
          />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
