import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { RADII, SPACING, type ColorName } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";

export interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  /** Icons on two cards behind the main one. */
  sideIcons?: [SideIcon, SideIcon];
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

interface SideIcon {
  name: IconName;
  color: ColorName;
}

/** Fills its parent, and scrolls when large text does not fit. */
export function EmptyState({
  icon,
  iconColor = "textMuted",
  sideIcons,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}>
      <Row>
        {sideIcons && (
          <View style={[styles.tile, styles.leftTile]}>
            <Icon size={24} {...sideIcons[0]} />
          </View>
        )}
        <View style={[styles.tile, styles.mainTile]}>
          <Icon name={icon} size={28} color={iconColor} />
        </View>
        {sideIcons && (
          <View style={[styles.tile, styles.rightTile]}>
            <Icon size={24} {...sideIcons[1]} />
          </View>
        )}
      </Row>
      <Column gap="sm" style={styles.texts}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </Column>
      <Column gap="sm" style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </Column>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  tile: {
    width: 68,
    height: 68,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: "0 8px 20px rgba(0, 0, 0, 0.08)",
  },
  mainTile: { width: 76, height: 76, marginHorizontal: -16, zIndex: 1 },
  leftTile: { transform: [{ translateY: 12 }, { rotate: "-12deg" }] },
  rightTile: { transform: [{ translateY: 12 }, { rotate: "12deg" }] },
  texts: { width: "100%", maxWidth: 340, marginTop: SPACING.sm },
  actions: { minWidth: 230, maxWidth: "100%" },
}));
