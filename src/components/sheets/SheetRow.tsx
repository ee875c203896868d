import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, type ColorName } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";
import { Column } from "../Stack";
import { Touchable } from "../Touchable";

export interface SheetRowContent {
  label: string;
  description?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Drawn in the icon's position. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

interface SheetRowProps extends SheetRowContent {
  role?: "button" | "radio" | "checkbox";
  isChecked?: boolean;
  onPress(): void;
}

export function SheetRow({
  label,
  description,
  icon,
  iconColor = "textMuted",
  leading,
  isDestructive,
  role = "button",
  isChecked,
  onPress,
}: SheetRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={description ? `${label}, ${description}` : label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}>
      {!!(leading ?? icon) && (
        <View style={styles.leading}>
          {leading ??
            (icon && (
              <Icon name={icon} color={isDestructive ? "danger" : iconColor} />
            ))}
        </View>
      )}
      <Column grows>
        <AppText variant="bodyMedium" color={isDestructive ? "danger" : "text"}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="label" color="textMuted">
            {description}
          </AppText>
        )}
      </Column>
      {isChecked && <Icon name="check" color="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: 6,
  },
  leading: { minWidth: 24, alignItems: "center" },
});
