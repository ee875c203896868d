import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_REPLY_LENGTH } from "../../appStore/replies";
import { showToast } from "../../components/toast";
import { dismissFeedback } from "../../database/triageWrites";
import { getReviewKey } from "../../domain/feedback";
import type { ReviewEntry } from "../../domain/feedbackEntry";
import { useAction, type Action } from "../../hooks/useAction";
import { useStoreActions } from "../../hooks/useStoreConnection";
import { useStoreErrorMessage } from "../../hooks/useStoreErrorMessage";
import { useDraft } from "../../hooks/useStoredState";
import { useDatabase } from "../../state/contexts";
import { describeFix } from "./describeReview";

interface ReplyForm {
  text: string;
  /** Undefined discards the draft. */
  setText(text: string | undefined): void;
  hasDraft: boolean;
  isValid: boolean;
  errorMessage: string | undefined;
  send: Action<[]>;
}

/** The draft is cleared only after the store has accepted the reply. */
export function useReplyForm(entry: ReviewEntry): ReplyForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const { sendReply } = useStoreActions();
  const getErrorMessage = useStoreErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string>();
  const { review, fix } = entry;
  const initialText = describeFix(t, entry)?.reply ?? review.responseBody ?? "";
  // An unsent reply from before the release must not take the announcement's position.
  const [text, setText] = useDraft(
    `${fix ? "fixReply" : "reply"}:${review.id}`,
    initialText,
  );

  async function sendText(): Promise<void> {
    setErrorMessage(undefined);
    await sendReply(review.id, text);
    if (fix) {
      // The reply's date is on the store's clock, which may put it before the release.
      await dismissFeedback(database, getReviewKey(review), fix.releasedAt);
    }
    setText(undefined);
    showToast({ message: t("reviews.reply.sent") });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function reportError(error: unknown): void {
    const message = getErrorMessage(error);
    if (navigation.isFocused()) {
      setErrorMessage(message);
    } else {
      showToast({
        message: t("reviews.reply.failedAfterLeaving", { message }),
        isError: true,
      });
    }
  }

  const { length } = text.trim();
  return {
    text,
    setText,
    hasDraft: text !== initialText,
    isValid: length > 0 && length <= MAX_REPLY_LENGTH,
    errorMessage,
    send: useAction(sendText, { runsOnce: true, onError: reportError }),
  };
}
