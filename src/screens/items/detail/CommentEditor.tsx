import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Column, Row } from "../../../components/Stack";
import { TextField } from "../../../components/TextField";
import { useRecord } from "../../../hooks/useDatabaseQuery";
import { DiscardButton } from "./DiscardButton";
import { useSaveComment } from "./useSaveComment";

interface CommentEditorProps {
  itemId: string;
  commentId: string;
  body: string;
  autoFocus: boolean;
  /** Undefined ends the edit. */
  onChangeBody(body: string | undefined): void;
}

export function CommentEditor({
  itemId,
  commentId,
  body,
  autoFocus,
  onChangeBody,
}: CommentEditorProps): ReactNode {
  const { t } = useTranslation();
  const { data: comment } = useRecord("comment", commentId);
  const closeEditor = (): void => onChangeBody(undefined);
  const { canSave, error, save } = useSaveComment({
    itemId,
    commentId,
    body,
    onSaved: closeEditor,
  });
  return (
    <Column gap="sm">
      <TextField
        multiline
        autoFocus={autoFocus}
        label={t("items.comments.edit")}
        value={body}
        error={error}
        hint={
          comment === null ? t("items.comments.deletedElsewhere") : undefined
        }
        onChangeText={onChangeBody}
      />
      <Row gap="sm" wraps>
        <DiscardButton
          hasChanges={body !== comment?.body}
          onDiscard={closeEditor}
        />
        <Button
          grows
          label={t("common.save")}
          disabled={!canSave}
          onPress={save}
        />
      </Row>
    </Column>
  );
}
