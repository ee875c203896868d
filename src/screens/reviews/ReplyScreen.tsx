import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MAX_REPLY_LENGTH } from "../../appStore/replies";
import { Button } from "../../components/Button";
import { DraftNotice } from "../../components/DraftNotice";
import { Notice } from "../../components/Notice";
import { Screen, ScrollContent } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import type { ReviewEntry } from "../../domain/feedbackEntry";
import { useStoreConnection } from "../../hooks/useStoreConnection";
import { EditorQueryView } from "../drafts/EditorQueryView";
import { CountedTextField } from "../inbox/CountedTextField";
import type { ScreenProps } from "../routes";
import { describeFix } from "./describeReview";
import { ReviewText } from "./ReviewText";
import { useReplyForm } from "./useReplyForm";
import { useReviewEntry } from "./useReviewEntry";

function ReplyEditor({
  initialEntry,
}: {
  initialEntry: ReviewEntry;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, isConnected } = useStoreConnection();
  // Posting writes the pending reply to the review, which must not change the editor under the user.
  const [entry] = useState(initialEntry);
  const { text, setText, hasDraft, isValid, errorMessage, send } =
    useReplyForm(entry);
  const { review } = entry;
  const fixText = describeFix(t, entry);
  const isEdit = !fixText && review.responseState !== "none";

  return (
    <>
      <ScreenHeader
        leading="close"
        title={t(isEdit ? "reviews.reply.edit" : "reviews.reply.action")}
        subtitle={fixText?.badge}>
        <Button
          isCompact
          label={t("reviews.reply.send")}
          disabled={!isValid || !isConnected}
          isLoading={send.isRunning}
          onPress={send.run}
        />
      </ScreenHeader>
      <ScrollContent>
        {status === "disconnected" && (
          <Notice
            icon="key"
            color="info"
            title={t("reviews.reply.noKey.title")}
            message={t("reviews.reply.noKey.message")}
            action={{
              label: t("reviews.reply.noKey.action"),
              onPress: () => navigation.navigate("StoreConnection"),
            }}
          />
        )}
        {errorMessage !== undefined && (
          <Notice
            icon="circle-exclamation"
            color="danger"
            title={t("reviews.reply.failed")}
            message={errorMessage}
          />
        )}
        {fixText && review.responseBody !== null && (
          <Notice
            icon="triangle-exclamation"
            color="warningIcon"
            title={t("reviews.reply.replaces")}
            message={review.responseBody}
          />
        )}
        <DraftNotice
          hasChanges={hasDraft}
          onDiscard={() => setText(undefined)}
        />
        <CountedTextField
          label={t("reviews.reply.yours")}
          placeholder={t("reviews.reply.placeholder")}
          limit={MAX_REPLY_LENGTH}
          value={text}
          onChangeText={setText}
          readOnly={send.isRunning}
          autoFocus={isConnected && !fixText}
        />
        <ReviewText review={review} isCompact />
      </ScrollContent>
    </>
  );
}

export function ReplyScreen({ route }: ScreenProps<"ReviewReply">): ReactNode {
  const { t } = useTranslation();
  const query = useReviewEntry(route.params.reviewId);
  return (
    <Screen>
      {!query.data && (
        <ScreenHeader leading="close" title={t("reviews.reply.action")} />
      )}
      <EditorQueryView
        ownerId={route.params.reviewId}
        query={query}
        skeleton={[200, 120]}>
        {entry => <ReplyEditor key={entry.id} initialEntry={entry} />}
      </EditorQueryView>
    </Screen>
  );
}
