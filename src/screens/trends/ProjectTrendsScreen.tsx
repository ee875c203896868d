import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../routes";
import { ProjectStoreScreen } from "../storeOverview/ProjectStoreScreen";
import { TrendsContent } from "./TrendsContent";

export function ProjectTrendsScreen({
  route,
}: ScreenProps<"ProjectTrends">): ReactNode {
  const { t } = useTranslation();
  return (
    <ProjectStoreScreen
      title={t("common.tabs.Trends")}
      category="sales"
      projectId={route.params.projectId}>
      {project => <TrendsContent project={project} />}
    </ProjectStoreScreen>
  );
}
