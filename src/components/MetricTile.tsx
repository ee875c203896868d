import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "../hooks/useLayout";
import { RADII, SPACING, type ColorName } from "../theme/tokens";
import { createThemedStyles, useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Column } from "./Stack";

const MIN_TILE_WIDTH = 80;

export function MetricTile({
  label,
  value,
  color,
}: {
  label: string;
  value: string;
  color: ColorName;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useLayout();
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <View style={[styles.bar, { backgroundColor: colors[color] }]} />
      <Column grows>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText variant="heading">{value}</AppText>
      </Column>
    </View>
  );
}

/** Lays tiles out side by side, and wraps them when the text is large. */
export function MetricTileRow({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexDirection: "row",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingLeft: 10,
    paddingRight: SPACING.xs,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceInset,
  },
  bar: { width: 3, borderRadius: RADII.pill },
}));
