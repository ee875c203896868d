import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { readAnalyticsDays } from "../../database/queries/analytics";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import type { ScreenProps } from "../routes";
import { StoreDashboard } from "../storeOverview/StoreDashboard";
import { AnalyticsContent } from "./AnalyticsContent";

export function AnalyticsScreen({
  route,
}: ScreenProps<"Analytics">): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const query = useDatabaseQuery({
    key: ["analyticsDays", projectId],
    dependsOn: ["analyticsDay"],
    read: handle => readAnalyticsDays(handle, projectId),
  });
  return (
    <StoreDashboard
      category="analytics"
      projectId={projectId}
      query={query}
      emptyState={{
        icon: "eye",
        iconColor: "info",
        sideIcons: [
          { name: "percent", color: "accent" },
          { name: "chart-line", color: "accentSecondary" },
        ],
        title: t("metrics.analytics.empty.title"),
        message: t("metrics.analytics.empty.message"),
      }}>
      {days => <AnalyticsContent projectId={projectId} days={days} />}
    </StoreDashboard>
  );
}
