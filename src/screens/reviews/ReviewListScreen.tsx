import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/QueryView";
import { TRIAGE_RECORD_TYPES } from "../../database/queries/feedbackSql";
import {
  countReviews,
  NO_REVIEW_FILTER,
  readReviewPage,
} from "../../database/queries/reviews";
import type { FeedbackEntry } from "../../domain/feedbackEntry";
import { useDatabaseQuery, usePagedQuery } from "../../hooks/useDatabaseQuery";
import { CARD_SKELETON, FeedbackList } from "../inbox/FeedbackList";
import { FeedbackSplitScreen } from "../inbox/FeedbackSplitScreen";
import { ProjectFeedbackHeader } from "../inbox/ProjectFeedbackHeader";
import { useEntrySelection } from "../inbox/useEntrySelection";
import type { ScreenProps } from "../routes";
import { StoreDataGate } from "../storeConnection/StoreDataGate";
import { RatingDistribution } from "./RatingDistribution";
import { ReviewFilterBar } from "./ReviewFilterBar";

export function ReviewListScreen({
  route,
}: ScreenProps<"ReviewList">): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const [filter, setFilter] = useState(NO_REVIEW_FILTER);
  const countsQuery = useDatabaseQuery({
    key: ["reviewCounts", projectId],
    dependsOn: ["review"],
    read: handle => countReviews(handle, projectId),
  });
  const query = usePagedQuery<FeedbackEntry>({
    key: ["reviewList", projectId, filter],
    dependsOn: ["review", ...TRIAGE_RECORD_TYPES],
    keepsPreviousData: true,
    readPage: (handle, page) => readReviewPage(handle, projectId, filter, page),
  });
  const selection = useEntrySelection(query.data);

  return (
    <FeedbackSplitScreen
      hasEntries={!!countsQuery.data?.total}
      selectedEntry={selection.selectedEntry}>
      <ProjectFeedbackHeader
        title={t("reviews.title")}
        category="reviews"
        projectId={projectId}
      />
      <QueryView query={countsQuery} skeleton={CARD_SKELETON}>
        {counts => (
          <StoreDataGate
            category="reviews"
            projectId={projectId}
            hasData={counts.total > 0}
            emptyState={{
              icon: "star",
              iconColor: "warningIcon",
              title: t("reviews.empty.title"),
              message: t("reviews.empty.message"),
            }}>
            {refreshControl => (
              <>
                <ReviewFilterBar
                  counts={counts}
                  filter={filter}
                  onChange={setFilter}
                />
                <FeedbackList
                  filter={filter}
                  query={query}
                  selection={selection}
                  header={<RatingDistribution counts={counts} />}
                  storeRefreshControl={refreshControl}
                  emptyState={{
                    icon: "filter",
                    title: t("reviews.noMatch.title"),
                    message: t("reviews.noMatch.message"),
                    secondaryAction: {
                      label: t("reviews.noMatch.action"),
                      onPress: () => setFilter(NO_REVIEW_FILTER),
                    },
                  }}
                />
              </>
            )}
          </StoreDataGate>
        )}
      </QueryView>
    </FeedbackSplitScreen>
  );
}
