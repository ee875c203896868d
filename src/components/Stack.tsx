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

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
  growing: { flex: 1, minWidth: 0 },
});
