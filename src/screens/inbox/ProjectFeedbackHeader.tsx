import type { ReactNode } from "react";
import type { StoreCategory } from "../../appStore/refresh";
import { ScreenHeader } from "../../components/ScreenHeader";
import { useRecord } from "../../hooks/useDatabaseQuery";
import { useStoreRefresh } from "../../hooks/useStoreRefresh";
import { joinDetails } from "../../i18n/joinDetails";

/** Names the project, and says when `category` was last refreshed. */
export function ProjectFeedbackHeader({
  title,
  category,
  projectId,
}: {
  title: string;
  category: StoreCategory;
  projectId: string;
}): ReactNode {
  const { data: project } = useRecord("project", projectId);
  const { updatedLabel } = useStoreRefresh(category, projectId);
  return (
    <ScreenHeader
      title={title}
      subtitle={joinDetails(project?.name, updatedLabel)}
    />
  );
}
