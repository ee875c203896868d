import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, SPACING, type ColorName } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export function Badge({
  label,
  icon,
  color = "textMuted",
}: {
  label: string;
  icon?: IconName;
  color?: ColorName;
}): ReactNode {
  const { tints } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tints[color] }]}>
      {icon && <Icon name={icon} size={10} color={color} />}
      <AppText variant="captionMedium" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});
