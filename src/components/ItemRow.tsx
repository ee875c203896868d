import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isStaged, isUnresolved, type ItemSummary } from "../domain/items";
import { useLayout } from "../hooks/useLayout";
import { useFormatters } from "../state/contexts";
import { SPACING, TYPOGRAPHY } from "../theme/tokens";
import { AppText } from "./AppText";
import { Badge } from "./Badge";
import { CARD_PADDING } from "./Card";
import { KIND_APPEARANCE, PRIORITY_COLORS } from "./itemAppearance";
import { ShippedBadge } from "./ShippedBadge";
import { Column, Row } from "./Stack";
import { StatusGlyph } from "./StatusGlyph";
import { SyncStateBadge } from "./SyncStateBadge";
import { Touchable } from "./Touchable";

const MAX_TAG_COUNT = 2;

interface ItemRowContentProps {
  item: ItemSummary;
  /** For a list that mixes kinds. */
  showsKind?: boolean;
  /** Hides the staged and shipped badges, for a release's own list. */
  hidesReleaseState?: boolean;
  /** Replaces the status glyph. */
  leading?: ReactNode;
}

export function ItemRowContent({
  item,
  showsKind,
  hidesReleaseState,
  leading,
}: ItemRowContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { fontScale, hasLargeText } = useLayout();
  const { kind, priority, severity, source } = item;
  const firstLine = { height: TYPOGRAPHY.bodyMedium.lineHeight * fontScale };
  const age = (
    <Row style={firstLine}>
      <AppText variant="caption" color="textMuted">
        {formatAge(item.updatedAt)}
      </AppText>
    </Row>
  );
  return (
    <View style={styles.row}>
      <Row
        role="img"
        aria-label={t(`common.status.${item.status}`)}
        style={firstLine}>
        {leading ?? <StatusGlyph status={item.status} />}
      </Row>
      <Column grows gap="xs">
        <Row gap="sm" style={styles.titleLine}>
          <AppText
            variant="bodyMedium"
            color={isUnresolved(item) || isStaged(item) ? "text" : "textMuted"}
            grows
            numberOfLines={hasLargeText ? 4 : 2}>
            {item.title}
          </AppText>
          {!hasLargeText && age}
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
          {isStaged(item) && !hidesReleaseState && (
            <Badge label={t("common.staged")} color="accent" />
          )}
          {item.releaseId !== null && !hidesReleaseState && (
            <ShippedBadge releaseId={item.releaseId} />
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
          {hasLargeText && age}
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
  titleLine: { alignItems: "flex-start" },
  badges: { gap: 6 },
});
