import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useLayout } from "../hooks/useLayout";
import {
  SPACING,
  TOUCH_TARGET,
  TYPOGRAPHY,
  type ColorName,
} from "../theme/tokens";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";
import { Touchable } from "./Touchable";

const MIN_TEXT_WIDTH = 150;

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
  const { fontScale } = useLayout();
  // An action that would leave the text less room than this wraps under it.
  const textWidth = { flexBasis: MIN_TEXT_WIDTH * fontScale };
  const titleHeight = { height: TYPOGRAPHY.labelMedium.lineHeight * fontScale };
  return (
    <Card style={styles.notice}>
      <Row style={message !== undefined && [styles.titleIcon, titleHeight]}>
        <Icon name={icon} color={color} />
      </Row>
      <Row grows wraps style={styles.content}>
        <Column
          accessible
          role={color === "danger" ? "alert" : undefined}
          style={[styles.texts, textWidth]}>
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
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACING.xs,
  },
  titleIcon: { alignSelf: "flex-start", marginTop: SPACING.sm },
  content: { columnGap: SPACING.md },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm },
  action: {
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
  },
});
