import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Grid } from "../../components/Grid";
import { STAT_CARD_MIN_WIDTH, StatCard } from "../../components/StatCard";
import type { ProjectSummary } from "../../database/queries/projectSummaries";
import { joinDetails } from "../../i18n/joinDetails";
import { useFormatters } from "../../state/contexts";
import { DownloadsStatCard } from "../storeOverview/DownloadsStatCard";
import { RatingStatCard } from "../storeOverview/RatingStatCard";

export function OverviewStats({
  summary,
}: {
  summary: ProjectSummary;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber, formatCountdown } = useFormatters();
  const { project, criticalBugCount, nextRelease } = summary;
  const projectId = project.id;
  const releaseCaption =
    nextRelease &&
    joinDetails(
      t("projects.overview.stagedFor", { version: nextRelease.version }),
      nextRelease.targetDate && formatCountdown(nextRelease.targetDate),
    );

  return (
    <Grid minColumnWidth={STAT_CARD_MIN_WIDTH} maxColumnCount={4}>
      <StatCard
        icon="bug"
        iconColor="danger"
        label={t("projects.openBugs")}
        value={formatNumber(summary.unresolvedCounts.bug)}
        caption={
          criticalBugCount > 0
            ? t("projects.overview.criticalCount", {
                amount: formatNumber(criticalBugCount),
              })
            : t("projects.overview.noneCritical")
        }
        onPress={() =>
          navigation.navigate("ItemList", { projectId, kind: "bug" })
        }
      />
      <StatCard
        icon="box-archive"
        iconColor="accent"
        label={t("common.staged")}
        value={formatNumber(summary.stagedCount)}
        caption={releaseCaption ?? t("projects.noRelease")}
        onPress={() =>
          nextRelease
            ? navigation.navigate("ReleaseDetail", {
                releaseId: nextRelease.id,
              })
            : navigation.navigate("ReleaseEditor", { projectId })
        }
      />
      <RatingStatCard project={project} />
      <DownloadsStatCard project={project} />
    </Grid>
  );
}
