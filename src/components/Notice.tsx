import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING, TOUCH_TARGET, type ColorName } from "../theme/tokens";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Stack";
import { Touchable } from "./Touchable";

export interface NoticeProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

/** A banner in the content. With the danger colour, screen readers announce it. */
export function Notice({
  icon,
  color,
  title,
  message,
  action,
}: NoticeProps): ReactNode {
  return (
    <Card style={styles.notice}>
      <Icon name={icon} color={color} />
      <Column
        grows
        accessible
        role={color === "danger" ? "alert" : undefined}
        style={styles.texts}>
        <AppText variant="labelMedium">{title}</AppText>
        {message !== undefined && (
          <AppText variant="label" color="textMuted">
            {message}
          </AppText>
        )}
      </Column>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="labelMedium" color="accent" isCentered>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACING.xs,
  },
  texts: { paddingVertical: SPACING.sm },
  action: {
    minWidth: TOUCH_TARGET,
    maxWidth: "40%",
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
  },
});
