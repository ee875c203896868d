import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FIELD_LIMITS } from "../../../api/generated/fieldLimits";
import { saveComment } from "../../../database/itemWrites";
import { useAction } from "../../../hooks/useAction";
import { useErrorMessage } from "../../../hooks/useErrorMessage";
import { useDatabase } from "../../../state/contexts";
import { createTextSchema } from "../../createTextSchema";

interface SaveCommentOptions {
  itemId: string;
  commentId?: string;
  body: string;
  onSaved(): void;
}

/** `error` belongs beside the input, because a toast would be under the keyboard. */
export function useSaveComment({
  itemId,
  commentId,
  body,
  onSaved,
}: SaveCommentOptions): {
  canSave: boolean;
  isSaving: boolean;
  error: string | undefined;
  save(): void;
} {
  const { t } = useTranslation();
  const database = useDatabase();
  const getErrorMessage = useErrorMessage();
  const [saveError, setSaveError] = useState<string>();
  const schema = createTextSchema(t, FIELD_LIMITS.CommentData.body);
  const lengthError = schema.safeParse(body).error?.issues[0]?.message;
  const action = useAction(
    async () => {
      await saveComment(database, itemId, body.trim(), commentId);
      setSaveError(undefined);
      onSaved();
    },
    { onError: error => setSaveError(getErrorMessage(error)) },
  );
  return {
    canSave: body.trim() !== "" && !lengthError,
    isSaving: action.isRunning,
    error: lengthError ?? saveError,
    save: action.run,
  };
}
