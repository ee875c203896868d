import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/Button";
import { Column, Row } from "../../../components/Stack";
import { FieldError, PlainInput } from "../../../components/TextField";
import { useDraft } from "../../../hooks/useStoredState";
import { SPACING, TOUCH_TARGET } from "../../../theme/tokens";
import { createThemedStyles } from "../../../theme/useTheme";
import { useSaveComment } from "./useSaveComment";

export function NewCommentBox({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [body, setBody] = useDraft(`newComment:${itemId}`, "");
  const { canSave, isSaving, error, save } = useSaveComment({
    itemId,
    body,
    onSaved: () => setBody(undefined),
  });
  return (
    <Column gap="xs">
      <Row gap="sm" style={styles.box}>
        <PlainInput
          multiline
          label={t("items.comments.add")}
          placeholder={t("items.comments.add")}
          value={body}
          // Text typed during the write would be cleared with the sent text.
          onChangeText={text => isSaving || setBody(text || undefined)}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          variant={canSave ? "primary" : "plain"}
          label={t("items.comments.send")}
          disabled={!canSave}
          onPress={save}
        />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    alignItems: "flex-end",
    padding: 3,
    paddingLeft: SPACING.lg,
    borderRadius: TOUCH_TARGET / 2 + 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 200,
    paddingTop: 11,
    paddingBottom: 11,
  },
}));
