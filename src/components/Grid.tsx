import {
  Children,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useLayout } from "../hooks/useLayout";
import { SPACING } from "../theme/tokens";

const GAP = SPACING.md;

interface GridProps {
  /** At the normal text size; it grows with the text. */
  minColumnWidth: number;
  maxColumnCount: number;
}

/** Equal columns, as many as fit. Each child must render one cell. */
export function Grid({
  minColumnWidth,
  maxColumnCount,
  children,
}: PropsWithChildren<GridProps>): ReactNode {
  const { fontScale } = useLayout();
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const width = measuredWidth ?? windowWidth - 2 * SPACING.lg + GAP;

  const cells = Children.toArray(children);
  const fittingCount = Math.floor(width / (minColumnWidth * fontScale + GAP));
  const availableCount = Math.max(1, Math.min(fittingCount, maxColumnCount));
  // Four cells in three columns would leave one alone; two rows of two look intended.
  const columnCount =
    cells.length === 4 && availableCount === 3 ? 2 : availableCount;

  return (
    // A covered screen reports a width of zero.
    <View
      style={styles.grid}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setMeasuredWidth(layout.width)
      }>
      {Children.map(cells, cell => (
        <View
          style={[
            styles.cell,
            { width: `${Math.floor(10_000 / columnCount) / 100}%` },
          ]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: GAP,
    marginHorizontal: -GAP / 2,
  },
  cell: { paddingHorizontal: GAP / 2 },
});
