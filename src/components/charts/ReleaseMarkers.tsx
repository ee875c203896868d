import type { ReactNode } from "react";
import { View } from "react-native";
import { SPACING } from "../../theme/tokens";
import { createThemedStyles } from "../../theme/useTheme";
import { AppText } from "../AppText";
import { LABEL_HEIGHT, toPercentage } from "./axis";
import type { DayChartProps } from "./chartTypes";

const DIAMOND_SIZE = 7;

/** The share of the plot's width that a label needs after its diamond. */
const LABEL_WIDTH_FRACTION = 0.17;

export function ReleaseDiamond(): ReactNode {
  return <View style={useStyles().diamond} />;
}

/** The strip above a bar chart. A label gives way to a marker that follows closely. */
export function ReleaseMarkers({
  days,
  markers,
}: Pick<DayChartProps, "days" | "markers">): ReactNode {
  const styles = useStyles();
  const positionedMarkers = days.flatMap((day, index) => {
    const marker = markers.find(({ date }) => date === day.date);
    return marker ? [{ ...marker, position: (index + 0.5) / days.length }] : [];
  });
  return (
    <View style={styles.strip}>
      {positionedMarkers.map(({ date, label, position }, index) => {
        const nextPosition = positionedMarkers[index + 1]?.position ?? Infinity;
        return (
          <View
            key={date}
            style={[styles.marker, { left: toPercentage(position) }]}>
            <ReleaseDiamond />
            {nextPosition - position >= LABEL_WIDTH_FRACTION && (
              <AppText
                variant="captionMedium"
                color="accentSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}>
                {label}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { height: LABEL_HEIGHT },
  marker: {
    position: "absolute",
    width: 52,
    height: LABEL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    marginLeft: -DIAMOND_SIZE / 2,
  },
  diamond: {
    width: DIAMOND_SIZE,
    height: DIAMOND_SIZE,
    borderRadius: 1,
    backgroundColor: colors.accentSecondary,
    transform: [{ rotate: "45deg" }],
  },
}));
