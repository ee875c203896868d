import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isStaged, isUnresolved, type ItemSummary } from "../domain/items";
import { useFormatters } from "../state/contexts";
import { SPACING } from "../theme/tokens";
import { AppText } from "./AppText";
import { Badge } from "./Badge";
import { CARD_PADDING } from "./Card";
import { KIND_APPEARANCE, PRIORITY_COLORS } from "./itemAppearance";
import { Column, Row } from "./Stack";
import { StatusGlyph } from "./StatusGlyph";
import { SyncStateBadge } from "./SyncStateBadge";
import { Touchable } from "./Touchable";

const MAX_TAG_COUNT = 2;

interface ItemRowContentProps {
  item: ItemSummary;
  /** For a list that mixes kinds. */
  showsKind?: boolean;
  /** For a list in which every item is staged. */
  hidesStaged?: boolean;
  /** Replaces the status glyph. */
  leading?: ReactNode;
}

export function ItemRowContent({
  item,
  showsKind,
  hidesStaged,
  leading,
}: ItemRowContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { kind, priority, severity, source } = item;
  return (
    <View style={styles.row}>
      <View
        role="img"
        aria-label={t(`common.status.${item.status}`)}
        style={styles.glyph}>
        {leading ?? <StatusGlyph status={item.status} />}
      </View>
      <Column grows gap="xs">
        <Row gap="sm" style={styles.titleLine}>
          <AppText
            variant="bodyMedium"
            color={isUnresolved(item) || isStaged(item) ? "text" : "textMuted"}
            grows
            numberOfLines={2}>
            {item.title}
          </AppText>
          <AppText variant="caption" color="textMuted" style={styles.age}>
            {formatAge(item.updatedAt)}
          </AppText>
        </Row>
        <Row wraps style={styles.badges}>
          {showsKind && (
            <Badge
              label={t(`common.kind.${kind}`)}
              color={KIND_APPEARANCE[kind].textColor}
            />
          )}
          <Badge
            label={t(`common.priority.${priority}`)}
            color={PRIORITY_COLORS[priority]}
          />
          {kind === "bug" && severity && (
            <Badge
              label={t(`common.severity.${severity}`)}
              color={severity === "critical" ? "danger" : "textMuted"}
            />
          )}
          {isStaged(item) && !hidesStaged && (
            <Badge label={t("common.staged")} color="accent" />
          )}
          {(source === "review" || source === "beta") && (
            <Badge
              icon={source === "review" ? "star" : "flask"}
              label={t(`common.source.${source}`)}
            />
          )}
          {item.tags.slice(0, MAX_TAG_COUNT).map(tag => (
            <Badge key={tag} label={tag} />
          ))}
          <SyncStateBadge syncState={item.syncState} />
        </Row>
      </Column>
    </View>
  );
}

export function ItemRow({
  onPress,
  ...props
}: ItemRowContentProps & { onPress(): void }): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <ItemRowContent {...props} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
  glyph: { paddingTop: 1 },
  titleLine: { alignItems: "flex-start" },
  age: { flexShrink: 0, paddingTop: 3 },
  badges: { gap: 6 },
});
