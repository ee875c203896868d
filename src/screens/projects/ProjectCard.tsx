import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { MetricTile, MetricTileRow } from "../../components/MetricTile";
import { ProgressBar } from "../../components/ProgressBar";
import { ProjectIcon } from "../../components/ProjectIcon";
import { Column, Row, SpreadRow } from "../../components/Stack";
import type { ProjectSummary } from "../../database/queries/projectSummaries";
import { useLayout } from "../../hooks/useLayout";
import { useFormatters } from "../../state/contexts";
import { useTargetDateText } from "../releases/useTargetDateText";
import { DownloadsSparkline } from "../storeOverview/DownloadsSparkline";
import { RatingTile } from "../storeOverview/RatingTile";
import { describeProject } from "./describeProject";

function NextReleaseLine({
  release,
}: {
  release: ProjectSummary["nextRelease"];
}): ReactNode {
  const { t } = useTranslation();
  const targetDateText = useTargetDateText(release?.targetDate ?? null);
  if (!release) {
    return (
      <AppText variant="label" color="textMuted">
        {t("projects.noRelease")}
      </AppText>
    );
  }
  const { version, resolvedCount, itemCount } = release;
  return (
    <Column gap="sm">
      <SpreadRow>
        <AppText variant="labelMedium" numberOfLines={1}>
          {t("projects.next", { version })}
        </AppText>
        <AppText variant="label" color="textMuted">
          {targetDateText}
        </AppText>
      </SpreadRow>
      <ProgressBar fraction={resolvedCount / itemCount} />
    </Column>
  );
}

export function ProjectCard({
  summary,
}: {
  summary: ProjectSummary;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { hasLargeText } = useLayout();
  const { project } = summary;
  const description = describeProject(t, project);
  return (
    <Card
      style={styles.card}
      onPress={() =>
        navigation.navigate("ProjectOverview", { projectId: project.id })
      }>
      <Row gap="md">
        <ProjectIcon project={project} size={48} />
        <Column grows>
          <AppText variant="heading" numberOfLines={2}>
            {project.name}
          </AppText>
          {!!description && (
            <AppText variant="label" color="textMuted" numberOfLines={1}>
              {description}
            </AppText>
          )}
        </Column>
        {!hasLargeText && <DownloadsSparkline project={project} />}
      </Row>
      <MetricTileRow>
        <MetricTile
          label={t("projects.openBugs")}
          value={formatNumber(summary.unresolvedCounts.bug)}
          color="danger"
        />
        <MetricTile
          label={t("common.staged")}
          value={formatNumber(summary.stagedCount)}
          color="accent"
        />
        <RatingTile project={project} />
      </MetricTileRow>
      <NextReleaseLine release={summary.nextRelease} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
