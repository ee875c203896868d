import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/QueryView";
import {
  countBetaReports,
  readBetaPage,
  type BetaKind,
} from "../../database/queries/betaGroups";
import { TRIAGE_RECORD_TYPES } from "../../database/queries/feedbackSql";
import type { FeedbackEntry } from "../../domain/feedbackEntry";
import { useDatabaseQuery, usePagedQuery } from "../../hooks/useDatabaseQuery";
import { CountFilterBar } from "../inbox/CountFilterBar";
import { CARD_SKELETON, FeedbackList } from "../inbox/FeedbackList";
import { FeedbackSplitScreen } from "../inbox/FeedbackSplitScreen";
import { ProjectFeedbackHeader } from "../inbox/ProjectFeedbackHeader";
import { useEntrySelection } from "../inbox/useEntrySelection";
import type { ScreenProps } from "../routes";
import { StoreDataGate } from "../storeConnection/StoreDataGate";

const BETA_KINDS: BetaKind[] = ["crash", "screenshot"];

export function BetaListScreen({
  route,
}: ScreenProps<"BetaFeedbackList">): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const [kind, setKind] = useState<BetaKind>();
  const countsQuery = useDatabaseQuery({
    key: ["betaCounts", projectId],
    dependsOn: ["betaFeedback"],
    read: handle => countBetaReports(handle, projectId),
  });
  const query = usePagedQuery<FeedbackEntry>({
    key: ["betaList", projectId, kind],
    dependsOn: ["betaFeedback", ...TRIAGE_RECORD_TYPES],
    keepsPreviousData: true,
    readPage: (handle, page) => readBetaPage(handle, projectId, kind, page),
  });
  const selection = useEntrySelection(query.data);
  const total = countsQuery.data
    ? countsQuery.data.crash + countsQuery.data.screenshot
    : 0;
  const emptyState = {
    icon: "flask",
    iconColor: "accentSecondary",
    title: t(kind ? `inbox.beta.noMatch.${kind}` : "inbox.beta.empty.title"),
    message: t("inbox.beta.empty.message"),
  } as const;

  return (
    <FeedbackSplitScreen
      hasEntries={total > 0}
      selectedEntry={selection.selectedEntry}>
      <ProjectFeedbackHeader
        title={t("inbox.beta.title")}
        category="beta"
        projectId={projectId}
      />
      <QueryView query={countsQuery} skeleton={CARD_SKELETON}>
        {counts => (
          <StoreDataGate
            category="beta"
            projectId={projectId}
            hasData={total > 0}
            emptyState={emptyState}>
            {refreshControl => (
              <>
                <CountFilterBar
                  options={[
                    {
                      value: undefined,
                      label: t("inbox.filter.all"),
                      count: total,
                    },
                    ...BETA_KINDS.map(value => ({
                      value,
                      label: t(`inbox.beta.kinds.${value}`),
                      count: counts[value],
                    })),
                  ]}
                  value={kind}
                  onChange={setKind}
                />
                <FeedbackList
                  filter={kind}
                  query={query}
                  selection={selection}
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
