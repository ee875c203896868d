import type { ReactNode } from "react";
import type { StoreCategory } from "../../appStore/refresh";
import { QueryView } from "../../components/QueryView";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import type { Project } from "../../domain/records";
import { useRecord } from "../../hooks/useDatabaseQuery";
import { useStoreRefresh } from "../../hooks/useStoreRefresh";
import { joinDetails } from "../../i18n/joinDetails";

export const DASHBOARD_SKELETON = [44, 340, 220];

/** The frame of a project's dashboard: its header names the project and the last refresh. */
export function ProjectStoreScreen({
  title,
  category,
  projectId,
  children,
}: {
  title: string;
  category: StoreCategory;
  projectId: string;
  children(project: Project): ReactNode;
}): ReactNode {
  const query = useRecord("project", projectId);
  const { updatedLabel } = useStoreRefresh(category, projectId);
  const project = query.data;
  const subtitle = joinDetails(
    project?.name,
    project?.storeAppId && updatedLabel,
  );
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} />
      <QueryView query={query} skeleton={DASHBOARD_SKELETON}>
        {children}
      </QueryView>
    </Screen>
  );
}
