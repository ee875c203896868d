import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import type { ItemStatus } from "../domain/items";
import { useTheme } from "../theme/useTheme";

const HALF_DISC = "M10 5a5 5 0 0 1 0 10z";
const CHECK = "M6.2 10.3l2.6 2.6 5-5.4";
const CROSS = "M7 7l6 6M13 7l-6 6";

/** Each status has a shape of its own, so that colour never carries the meaning alone. */
export function StatusGlyph({
  status,
  size = 20,
}: {
  status: ItemStatus;
  size?: number;
}): ReactNode {
  const { colors } = useTheme();
  const color = {
    open: colors.textMuted,
    inProgress: colors.warningIcon,
    resolved: colors.accent,
    closed: colors.textMuted,
    wontFix: colors.textMuted,
  }[status];
  const isFilled = status === "resolved" || status === "closed";
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 20 20"
      fill="none"
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Circle
        cx={10}
        cy={10}
        r={8}
        stroke={color}
        fill={isFilled ? color : "none"}
      />
      {status === "inProgress" && <Path d={HALF_DISC} fill={color} />}
      {isFilled && <Path d={CHECK} stroke={colors.card} />}
      {status === "wontFix" && <Path d={CROSS} stroke={color} />}
    </Svg>
  );
}
