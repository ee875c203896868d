import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { readPerformancePoints } from "../../database/queries/performance";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import type { ScreenProps } from "../routes";
import { StoreDashboard } from "../storeOverview/StoreDashboard";
import { PerformanceContent } from "./PerformanceContent";

export function PerformanceScreen({
  route,
}: ScreenProps<"Performance">): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const query = useDatabaseQuery({
    key: ["performancePoints", projectId],
    dependsOn: ["perfMetric"],
    read: handle => readPerformancePoints(handle, projectId),
  });
  return (
    <StoreDashboard
      category="performance"
      projectId={projectId}
      query={query}
      emptyState={{
        icon: "gauge-high",
        iconColor: "danger",
        sideIcons: [
          { name: "memory", color: "accentSecondary" },
          { name: "battery-three-quarters", color: "accent" },
        ],
        title: t("metrics.performance.empty.title"),
        message: t("metrics.performance.empty.message"),
      }}>
      {points => <PerformanceContent points={points} />}
    </StoreDashboard>
  );
}
