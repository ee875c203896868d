import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StoreCategory } from "../../appStore/refresh";
import type { EmptyStateProps } from "../../components/EmptyState";
import { QueryView } from "../../components/QueryView";
import { ScrollContent } from "../../components/Screen";
import { StoreDataGate } from "../storeConnection/StoreDataGate";
import { DASHBOARD_SKELETON, ProjectStoreScreen } from "./ProjectStoreScreen";

interface StoreDashboardProps<Row> {
  category: StoreCategory;
  projectId: string;
  query: UseQueryResult<Row[]>;
  emptyState: EmptyStateProps;
  isFullWidth?: boolean;
  /** Called with at least one row. */
  children(rows: Row[]): ReactNode;
}

/** A whole screen for one category of a project's store data, with all its states. */
export function StoreDashboard<Row>({
  query,
  emptyState,
  isFullWidth = true,
  children,
  ...scope
}: StoreDashboardProps<Row>): ReactNode {
  const { t } = useTranslation();
  return (
    <ProjectStoreScreen
      {...scope}
      title={t(`storeConnection.category.${scope.category}`)}>
      {() => (
        <QueryView query={query} skeleton={DASHBOARD_SKELETON}>
          {rows => (
            <StoreDataGate
              {...scope}
              hasData={rows.length > 0}
              emptyState={emptyState}>
              {refreshControl => (
                <ScrollContent
                  isFullWidth={isFullWidth}
                  refreshControl={refreshControl}>
                  {children(rows)}
                </ScrollContent>
              )}
            </StoreDataGate>
          )}
        </QueryView>
      )}
    </ProjectStoreScreen>
  );
}
