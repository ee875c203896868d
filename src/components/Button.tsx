import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import {
  HEADER_MAX_FONT_SCALE,
  MAX_FONT_SCALE,
  RADII,
  SPACING,
  TOUCH_TARGET,
  type ColorName,
} from "../theme/tokens";
import { createThemedStyles, useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "danger" | "plain";

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: "onAccent",
  secondary: "text",
  danger: "danger",
  plain: "accent",
};

interface BaseButtonProps {
  label: string;
  variant?: ButtonVariant;
  disabled?: boolean;
  onPress(): void;
}

export interface ButtonProps extends BaseButtonProps {
  icon?: IconName;
  isLoading?: boolean;
  /** The height and text size of a header's buttons. */
  isCompact?: boolean;
  /** Shares a row's width with its siblings. */
  grows?: boolean;
}

export function Button({
  label,
  icon,
  variant = "primary",
  isLoading,
  isCompact,
  grows,
  disabled,
  onPress,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        grows && styles.growing,
      ]}>
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={14} color={color} />
      )}
      <AppText
        variant="bodyStrong"
        color={color}
        isCentered
        maxFontSizeMultiplier={
          isCompact ? HEADER_MAX_FONT_SCALE : MAX_FONT_SCALE
        }>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A round button whose `label` is only spoken. */
export function IconButton({
  label,
  icon,
  variant = "secondary",
  disabled,
  onPress,
}: BaseButtonProps & { icon: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.round, styles[variant]]}>
      <Icon
        name={icon}
        color={variant === "plain" ? "textMuted" : CONTENT_COLORS[variant]}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tints, translucentCard }) => ({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: TOUCH_TARGET },
  growing: { flexGrow: 1, minWidth: 120, maxWidth: "100%" },
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: translucentCard,
    borderWidth: 1,
    borderColor: colors.border,
  },
  danger: { backgroundColor: tints.danger },
  plain: {},
}));
