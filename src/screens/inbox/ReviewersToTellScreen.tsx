import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenHeader } from "../../components/ScreenHeader";
import { INBOX_RECORD_TYPES } from "../../database/queries/inbox";
import { readReviewersToTell } from "../../database/queries/shippedFeedback";
import type { FeedbackEntry } from "../../domain/feedbackEntry";
import { usePagedQuery, useRecord } from "../../hooks/useDatabaseQuery";
import type { ScreenProps } from "../routes";
import { FeedbackList } from "./FeedbackList";
import { FeedbackSplitScreen } from "./FeedbackSplitScreen";
import { useEntrySelection } from "./useEntrySelection";

/** The Inbox's Fixed entries of one release. */
export function ReviewersToTellScreen({
  navigation,
  route,
}: ScreenProps<"ReviewersToTell">): ReactNode {
  const { releaseId } = route.params;
  const { t } = useTranslation();
  const { data: release } = useRecord("release", releaseId);
  const query = usePagedQuery<FeedbackEntry>({
    key: ["reviewersToTell", releaseId],
    dependsOn: INBOX_RECORD_TYPES,
    readPage: (handle, page) => readReviewersToTell(handle, releaseId, page),
  });
  const selection = useEntrySelection(query.data);
  return (
    <FeedbackSplitScreen
      hasEntries={!!query.data?.length}
      selectedEntry={selection.selectedEntry}>
      <ScreenHeader
        title={t("inbox.release.listTitle")}
        subtitle={release?.version}
      />
      <FeedbackList
        query={query}
        selection={selection}
        isDismissible
        emptyState={{
          icon: "check",
          iconColor: "accent",
          title: t("inbox.zero.title"),
          message: t("inbox.release.allTold"),
          action: { label: t("common.done"), onPress: navigation.goBack },
        }}
      />
    </FeedbackSplitScreen>
  );
}
