import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { Button } from "../../../components/Button";
import { ChipGroup } from "../../../components/Chip";
import { Markdown } from "../../../components/markdown/Markdown";
import { BottomBar, ScrollContent } from "../../../components/Screen";
import { ShippedBadge } from "../../../components/ShippedBadge";
import { Column, Row } from "../../../components/Stack";
import { SyncStateBadge } from "../../../components/SyncStateBadge";
import { Touchable } from "../../../components/Touchable";
import type { ItemChanges } from "../../../database/itemWrites";
import { isStaged } from "../../../domain/items";
import type { Item } from "../../../domain/records";
import { useSyncRefreshControl } from "../../../hooks/useSyncRefreshControl";
import { useFormatters } from "../../../state/contexts";
import { SPACING, TOUCH_TARGET } from "../../../theme/tokens";
import { LinkedFeedback } from "../../inbox/LinkedFeedback";
import { RecoveredEditsNotice } from "../../sync/RecoveredEditsNotice";
import { ItemPropertyChips, StatusChip } from "../fields/ItemPropertyChips";
import type { ItemText } from "../fields/itemTextSchema";
import { useItemUpdates } from "../useItemUpdates";
import { AttachmentSection } from "./AttachmentSection";
import { CommentSection } from "./CommentSection";

function StageBar({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const { applyChanges } = useItemUpdates();
  // Above the keyboard, this button would read as the comment's send button.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  if (isKeyboardVisible || item.status === "wontFix") {
    return null;
  }
  return (
    <BottomBar>
      <Button
        grows
        icon={item.staged ? "box-open" : "box-archive"}
        variant={item.staged ? "secondary" : "primary"}
        label={t(
          item.staged ? "items.stage.remove" : "items.stage.forNextRelease",
        )}
        onPress={() => applyChanges([item], { staged: !item.staged })}
      />
    </BottomBar>
  );
}

export function ItemContent({
  item,
  onEdit,
}: {
  item: Item;
  onEdit(field: keyof ItemText): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const refreshControl = useSyncRefreshControl();
  const { applyChanges } = useItemUpdates();
  const hasBody = item.body.trim() !== "";

  function saveChanges(changes: ItemChanges): void {
    applyChanges([item], changes);
  }

  return (
    <>
      <ScrollContent refreshControl={refreshControl}>
        <RecoveredEditsNotice recordId={item.id} />
        <Column>
          <Touchable
            aria-label={t("items.detail.editTitle", { title: item.title })}
            onPress={() => onEdit("title")}
            style={styles.textTarget}>
            <AppText variant="title">{item.title}</AppText>
          </Touchable>
          <Row gap="sm" wraps>
            <AppText variant="caption" color="textMuted">
              {t("items.detail.created", {
                time: formatTimeAgo(item.createdAt),
              })}
            </AppText>
            {isStaged(item) && (
              <Badge label={t("common.staged")} color="accent" />
            )}
            {item.releaseId !== null && (
              <ShippedBadge releaseId={item.releaseId} />
            )}
            <SyncStateBadge syncState={item.syncState} />
          </Row>
        </Column>
        <ChipGroup>
          <StatusChip
            status={item.status}
            onSelect={status => saveChanges({ status })}
          />
          <ItemPropertyChips item={item} onChange={saveChanges} />
        </ChipGroup>
        {hasBody ? (
          // Screen readers reach the links and checkboxes inside, and edit through the title's button.
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onEdit("body")}>
            <Markdown
              text={item.body}
              onChangeText={body => saveChanges({ body })}
            />
          </Pressable>
        ) : (
          <Touchable onPress={() => onEdit("body")} style={styles.textTarget}>
            <AppText color="textMuted">{t("items.detail.addBody")}</AppText>
          </Touchable>
        )}
        <AttachmentSection itemId={item.id} />
        <LinkedFeedback itemId={item.id} />
        <CommentSection itemId={item.id} />
      </ScrollContent>
      <StageBar item={item} />
    </>
  );
}

const styles = StyleSheet.create({
  textTarget: {
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingVertical: SPACING.xs,
  },
});
