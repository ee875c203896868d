import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { ColorName } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";

const VIEW_WIDTH = 100;
const STROKE_WIDTH = 2;

/** An unknown value leaves a gap in the line. */
function buildPath(values: (number | null)[], height: number): string {
  const knownValues = values.filter(value => value !== null);
  const highest = Math.max(...knownValues);
  const range = highest - Math.min(...knownValues);
  const scale = (fraction: number, length: number): string =>
    (STROKE_WIDTH + fraction * (length - 2 * STROKE_WIDTH)).toFixed(1);
  return values
    .map((value, index) => {
      if (value === null) {
        return "";
      }
      const x = scale(index / Math.max(values.length - 1, 1), VIEW_WIDTH);
      const y = scale(range > 0 ? (highest - value) / range : 0.5, height);
      // The empty segment draws a value between two gaps as a dot.
      return (values[index - 1] ?? null) === null
        ? `M${x} ${y}h0`
        : `L${x} ${y}`;
    })
    .join("");
}

/** Decorative: the figure beside it carries the meaning. It fills the width unless given one. */
export function Sparkline({
  values,
  color,
  width,
  height = 28,
}: {
  values: (number | null)[];
  color: ColorName;
  width?: number;
  height?: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width, height }}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${VIEW_WIDTH} ${height}`}
        preserveAspectRatio="none">
        <Path
          d={buildPath(values, height)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}
