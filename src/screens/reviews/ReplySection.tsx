import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { CARD_PADDING, RowGroup } from "../../components/Card";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { Column, Row } from "../../components/Stack";
import { showToast } from "../../components/toast";
import type { Review } from "../../domain/records";
import { useAction } from "../../hooks/useAction";
import {
  useStoreActions,
  useStoreConnection,
} from "../../hooks/useStoreConnection";
import { useStoreErrorMessage } from "../../hooks/useStoreErrorMessage";
import { useFormatters } from "../../state/contexts";
import { ReplyStateBadge } from "./ReplyStateBadge";

/** The reply that a review has, and the way to delete it. */
export function ReplySection({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isConnected } = useStoreConnection();
  const { deleteReply } = useStoreActions();
  const getErrorMessage = useStoreErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const removeReply = useAction(
    async () => {
      await deleteReply(review.id);
      showToast({ message: t("reviews.reply.delete.done") });
    },
    {
      onError: error =>
        showToast({ message: getErrorMessage(error), isError: true }),
    },
  );
  const { responseState, responseBody, responseDate, responseId } = review;

  return (
    <Section
      title={t("reviews.reply.yours")}
      detail={responseDate ? formatDate(responseDate) : undefined}
      footnote={
        responseState === "pending" ? t("reviews.reply.pendingHint") : undefined
      }>
      <RowGroup>
        <Column gap="sm" style={styles.reply}>
          <AppText selectable>{responseBody}</AppText>
          <Row>
            <ReplyStateBadge state={responseState} />
          </Row>
        </Column>
        {/* A reply has no `responseId` until the store has accepted it. */}
        {isConnected && responseId !== null && (
          <ListRow
            icon="trash-can"
            title={t("reviews.reply.delete.action")}
            isDestructive
            trailing={null}
            disabled={removeReply.isRunning}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("reviews.reply.delete.title")}
          message={t("reviews.reply.delete.message")}
          confirmLabel={t("common.delete")}
          onConfirm={removeReply.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  reply: { padding: CARD_PADDING },
});
