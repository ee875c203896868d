import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from "@react-native-vector-icons/fontawesome6/static";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

export type IconName = FontAwesome6SolidIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: screen readers skip it. */
export function Icon({
  name,
  size = 15,
  color = "text",
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <FontAwesome6
      aria-hidden
      iconStyle="solid"
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}

/** An icon on a square of its own tint. */
export function IconTile({
  name,
  size = 28,
  color = "textMuted",
}: IconProps): ReactNode {
  const { tints } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: tints[color],
        },
      ]}>
      <Icon name={name} size={size * 0.48} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
