import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "../theme/tokens";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";

export const STAT_CARD_MIN_WIDTH = 136;

export interface StatCardProps {
  icon: IconName;
  iconColor: ColorName;
  label: string;
  value: string;
  caption: string;
  isSelected?: boolean;
  onPress?(): void;
}

export function StatCard({
  icon,
  iconColor,
  label,
  value,
  caption,
  isSelected,
  onPress,
  children,
}: PropsWithChildren<StatCardProps>): ReactNode {
  return (
    <Card isSelected={isSelected} onPress={onPress} style={styles.card}>
      <Row gap="sm">
        <Icon name={icon} size={12} color={iconColor} />
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
      </Row>
      <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 2 },
});
