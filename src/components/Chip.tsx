import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View, type Role } from "react-native";
import { RADII, SPACING, TOUCH_TARGET, type ColorName } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface ChipProps {
  label: string;
  /** What a screen reader says when `label` alone is unclear, as "Priority: P1". */
  accessibilityLabel?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Drawn before the label, in the icon's position. */
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** Filled with the accent. */
  isSelected?: boolean;
  /** An unset property. */
  isMuted?: boolean;
  /** Allows a second line, for an action whose label must be read whole. */
  wraps?: boolean;
  role?: Extract<Role, "button" | "checkbox" | "radio">;
  disabled?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  iconColor = "textMuted",
  leading,
  trailingIcon,
  isSelected = false,
  isMuted,
  wraps,
  role = "button",
  disabled,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const textColor = isMuted ? "textMuted" : "text";
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leading}
        {icon && (
          <Icon
            name={icon}
            size={12}
            color={isSelected ? "onAccent" : iconColor}
          />
        )}
        <AppText
          variant="labelMedium"
          color={isSelected ? "onAccent" : textColor}
          numberOfLines={wraps ? 2 : 1}>
          {label}
        </AppText>
        {trailingIcon && (
          <Icon
            name={trailingIcon}
            size={10}
            color={isSelected ? "onAccent" : "textMuted"}
          />
        )}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto several lines. */
export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

/** One line of chips that scrolls from edge to edge. It brings the screen margin itself. */
export function ChipBar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: SPACING.xs,
  },
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    alignItems: "center",
  },
}));
