import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "../hooks/useLayout";
import { RADII, SPACING, type ColorName } from "../theme/tokens";
import { createThemedStyles, useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Column } from "./Stack";

const MIN_HALF_WIDTH = 110;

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
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <View style={[styles.bar, { backgroundColor: colors[color] }]} />
      <Column style={styles.texts}>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText variant="heading">{value}</AppText>
      </Column>
    </View>
  );
}

/** Lays tiles out side by side, and wraps them when their text does not fit. */
export function MetricTileRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { fontScale } = useLayout();
  const tiles = Children.toArray(children);
  // Two tiles get equal widths, so that stacked pairs line up. Three need the widths of their text.
  const halfStyle = { flexGrow: 1, flexBasis: MIN_HALF_WIDTH * fontScale };
  return (
    <View style={styles.row}>
      {tiles.length === 2
        ? Children.map(tiles, tile => <View style={halfStyle}>{tile}</View>)
        : tiles}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  texts: { flexShrink: 1, minWidth: 56 },
  tile: {
    flexGrow: 1,
    maxWidth: "100%",
    flexDirection: "row",
    gap: 6,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceInset,
  },
  bar: { width: 3, borderRadius: RADII.pill },
}));
