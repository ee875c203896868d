import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, type ColorName } from "../theme/tokens";
import { AppText } from "./AppText";
import { CARD_PADDING } from "./Card";
import { Icon, IconTile, type IconName } from "./Icon";
import { SpreadRow } from "./Stack";
import { Touchable } from "./Touchable";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Drawn in the icon's position. */
  leading?: ReactNode;
  /** Replaces the chevron; null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

/** A row of a `RowGroup`. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  leading,
  trailing,
  isDestructive,
  disabled,
  onPress,
}: ListRowProps): ReactNode {
  const chevron = onPress && (
    <Icon name="chevron-right" size={11} color="textMuted" />
  );
  const content = (
    <>
      {leading}
      {icon && (
        <IconTile name={icon} color={isDestructive ? "danger" : iconColor} />
      )}
      <SpreadRow grows>
        <View style={styles.titles}>
          <AppText
            variant="bodyMedium"
            color={isDestructive ? "danger" : "text"}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="label" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="label" color="textMuted">
            {value}
          </AppText>
        )}
      </SpreadRow>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return onPress ? (
    <Touchable disabled={disabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  titles: { flexShrink: 1 },
});
