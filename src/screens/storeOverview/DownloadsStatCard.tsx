import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getChangeDirection } from "../../components/charts/ChangeBadge";
import {
  UNKNOWN_VALUE,
  useValueFormats,
} from "../../components/charts/useValueFormats";
import { StatCard } from "../../components/StatCard";
import type { Project } from "../../domain/records";
import { useDownloadsSummary } from "./useStoreFigures";

export function DownloadsStatCard({
  project,
}: {
  project: Project;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { count, formatChange } = useValueFormats();
  const { data: downloads, isPending } = useDownloadsSummary(project);

  function getCaption(): string {
    if (!downloads) {
      return t(
        `trends.overview.${project.storeAppId ? "noReports" : "notLinked"}`,
      );
    }
    const change = downloads.change ?? 0;
    return t(`trends.overview.lastWeek.${getChangeDirection(change)}`, {
      amount: formatChange(change),
    });
  }

  return (
    <StatCard
      icon="arrow-down"
      iconColor="info"
      label={t("trends.overview.downloads")}
      value={downloads ? count.format(downloads.count) : UNKNOWN_VALUE}
      caption={isPending ? "" : getCaption()}
      onPress={() =>
        navigation.navigate("ProjectTrends", { projectId: project.id })
      }
    />
  );
}
