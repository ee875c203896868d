import type { ReactNode, Ref } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { MAX_FONT_SCALE, TYPOGRAPHY, type ColorName } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  ref?: Ref<Text>;
  /** Takes the free width of a row. */
  grows?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  isCentered,
  grows,
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        grows && styles.growing,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, includeFontPadding: false },
  centered: { textAlign: "center" },
  growing: { flex: 1 },
});
