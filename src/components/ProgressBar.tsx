import type { ReactNode } from "react";
import { View } from "react-native";
import { RADII, type ColorName } from "../theme/tokens";
import { createThemedStyles, useTheme } from "../theme/useTheme";

interface ProgressBarProps {
  fraction: number;
  /** Without one, the bar only repeats a figure beside it, and screen readers skip it. */
  label?: string;
  color?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  color = "accent",
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      accessible={!!label}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 4,
    overflow: "hidden",
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  fill: { height: "100%", borderRadius: RADII.pill },
}));
