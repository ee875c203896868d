import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "../theme/tokens";

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the free space of its parent. */
  grows?: boolean;
}

export function Column({ gap, grows, style, ...props }: StackProps): ReactNode {
  return (
    <View
      style={[gap && { gap: SPACING[gap] }, grows && styles.growing, style]}
      {...props}
    />
  );
}

export function Row({
  wraps,
  style,
  ...props
}: StackProps & { wraps?: boolean }): ReactNode {
  return (
    <Column style={[styles.row, wraps && styles.wrapping, style]} {...props} />
  );
}

/** Puts its children at the two ends of a line, and wraps them when they do not fit. */
export function SpreadRow({ style, ...props }: StackProps): ReactNode {
  return <Row wraps style={[styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between", columnGap: SPACING.md },
  growing: { flex: 1, minWidth: 0 },
});
