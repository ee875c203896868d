import type { TFunction } from "i18next";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StoreCategory } from "../../appStore/refresh";
import { AppText } from "../../components/AppText";
import type { EmptyStateProps } from "../../components/EmptyState";
import { QueryView } from "../../components/QueryView";
import { TabHeader } from "../../components/ScreenHeader";
import {
  hasAnyFeedback,
  INBOX_RECORD_TYPES,
  readInboxPage,
} from "../../database/queries/inbox";
import type { FeedbackEntry } from "../../domain/feedbackEntry";
import { INBOX_FILTERS, type InboxFilter } from "../../domain/inbox";
import { useDatabaseQuery, usePagedQuery } from "../../hooks/useDatabaseQuery";
import { useInboxCounts } from "../../hooks/useInboxCount";
import { useProjects } from "../../hooks/useProjects";
import { useStoreRefresh } from "../../hooks/useStoreRefresh";
import { HEADER_MAX_FONT_SCALE } from "../../theme/tokens";
import { StoreDataGate } from "../storeConnection/StoreDataGate";
import { CountFilterBar } from "./CountFilterBar";
import { CARD_SKELETON, FeedbackList } from "./FeedbackList";
import { FeedbackSplitScreen } from "./FeedbackSplitScreen";
import { useEntrySelection } from "./useEntrySelection";

const STORE_CATEGORIES: StoreCategory[] = ["reviews", "beta"];
const FILTER_ICONS = {
  reviews: "star",
  beta: "flask",
  fixed: "reply",
} as const;

function getEmptyState(
  t: TFunction,
  filter: InboxFilter,
  showAll: () => void,
): EmptyStateProps {
  if (filter === "all") {
    return {
      icon: "inbox",
      iconColor: "accent",
      sideIcons: [
        { name: "star", color: "warningIcon" },
        { name: "flask", color: "accentSecondary" },
      ],
      title: t("inbox.zero.title"),
      message: t("inbox.zero.message"),
    };
  }
  return {
    icon: FILTER_ICONS[filter],
    title: t(`inbox.noMatch.${filter}.title`),
    message: t(`inbox.noMatch.${filter}.message`),
    secondaryAction: { label: t("inbox.noMatch.showAll"), onPress: showAll },
  };
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { updatedLabel } = useStoreRefresh(STORE_CATEGORIES);
  const { data: projects } = useProjects();
  const { data: counts } = useInboxCounts();
  const hasEntries = !!counts?.all;
  const [filter, setFilter] = useState<InboxFilter>("all");
  // An empty Inbox hides its chips, so it must not keep a filter.
  if (counts?.all === 0 && filter !== "all") {
    setFilter("all");
  }

  const hasFeedbackQuery = useDatabaseQuery({
    key: ["hasFeedback"],
    dependsOn: ["review", "betaFeedback"],
    read: hasAnyFeedback,
  });
  const query = usePagedQuery<FeedbackEntry>({
    key: ["inbox", filter],
    dependsOn: INBOX_RECORD_TYPES,
    keepsPreviousData: true,
    readPage: (handle, page) => readInboxPage(handle, filter, page),
  });
  const selection = useEntrySelection(query.data);
  const emptyState = getEmptyState(t, filter, () => setFilter("all"));

  return (
    <FeedbackSplitScreen
      hasEntries={hasEntries}
      selectedEntry={selection.selectedEntry}>
      <TabHeader title={t("common.tabs.Inbox")}>
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
          {updatedLabel}
        </AppText>
      </TabHeader>
      <QueryView query={hasFeedbackQuery} skeleton={CARD_SKELETON}>
        {hasFeedback => (
          <StoreDataGate
            category={STORE_CATEGORIES}
            hasData={hasFeedback}
            emptyState={emptyState}>
            {refreshControl => (
              <>
                {hasEntries && (
                  <CountFilterBar
                    options={INBOX_FILTERS.map(value => ({
                      value,
                      label: t(`inbox.filter.${value}`),
                      count: counts[value],
                    }))}
                    value={filter}
                    onChange={setFilter}
                  />
                )}
                <FeedbackList
                  filter={filter}
                  query={query}
                  selection={selection}
                  projects={projects}
                  isDismissible
                  emptyState={emptyState}
                  storeRefreshControl={refreshControl}
                />
              </>
            )}
          </StoreDataGate>
        )}
      </QueryView>
    </FeedbackSplitScreen>
  );
}
