import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { IconButton } from "../../../components/Button";
import { Markdown } from "../../../components/markdown/Markdown";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { MenuSheet } from "../../../components/sheets/MenuSheet";
import { Column, Row } from "../../../components/Stack";
import { SyncStateBadge } from "../../../components/SyncStateBadge";
import { writeRecords } from "../../../database/writeRecords";
import type { Comment } from "../../../domain/records";
import { useAction } from "../../../hooks/useAction";
import { useDatabase, useFormatters } from "../../../state/contexts";
import { RADII, SPACING, TOUCH_TARGET } from "../../../theme/tokens";
import { createThemedStyles } from "../../../theme/useTheme";
import { RecoveredEditsNotice } from "../../sync/RecoveredEditsNotice";

export function CommentCard({
  comment,
  onEdit,
}: {
  comment: Comment;
  onEdit(): void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const database = useDatabase();
  const { formatDateTime } = useFormatters();
  const [openSheet, setOpenSheet] = useState<"menu" | "delete">();
  const closeSheet = (): void => setOpenSheet(undefined);
  const deleteComment = useAction(() =>
    writeRecords(database, writer => writer.delete("comment", [comment.id])),
  );
  const updateBody = useAction((body: string) =>
    writeRecords(database, writer =>
      writer.update("comment", [comment.id], { body }),
    ),
  );

  return (
    <Column gap="xs" style={styles.card}>
      <Row gap="sm" wraps style={styles.header}>
        <AppText variant="caption" color="textMuted">
          {formatDateTime(comment.createdAt)}
        </AppText>
        <SyncStateBadge syncState={comment.syncState} />
      </Row>
      <Markdown text={comment.body} onChangeText={updateBody.run} />
      <RecoveredEditsNotice recordId={comment.id} />
      <View style={styles.menuButton}>
        <IconButton
          icon="ellipsis"
          variant="plain"
          label={t("items.comments.options")}
          onPress={() => setOpenSheet("menu")}
        />
      </View>
      {openSheet === "menu" && (
        <MenuSheet
          title={t("items.comments.comment")}
          actions={[
            { icon: "pen", label: t("common.edit"), onPress: onEdit },
            {
              icon: "trash-can",
              label: t("common.delete"),
              isDestructive: true,
              onPress: () => setOpenSheet("delete"),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === "delete" && (
        <ConfirmSheet
          isDestructive
          title={t("items.comments.deleteTitle")}
          message={t("items.comments.deleteMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={deleteComment.run}
          onClose={closeSheet}>
          <AppText numberOfLines={3}>{comment.body}</AppText>
        </ConfirmSheet>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: SPACING.md,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceInset,
  },
  header: { marginRight: TOUCH_TARGET },
  menuButton: { position: "absolute", top: -2, right: 0 },
}));
