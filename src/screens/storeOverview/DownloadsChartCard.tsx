import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { DayChart } from "../../components/charts/DayChart";
import { useValueFormats } from "../../components/charts/useValueFormats";
import { IconTile } from "../../components/Icon";
import { Section } from "../../components/Section";
import { Column } from "../../components/Stack";
import { SUMMARY_DAY_COUNT } from "../../database/queries/storeSummary";
import type { Project } from "../../domain/records";
import { useReleaseMarkers } from "../trends/useReleaseMarkers";
import { useRecentDownloads } from "./useStoreFigures";

export function DownloadsChartCard({
  project,
}: {
  project: Project;
}): ReactNode {
  const { t } = useTranslation();
  const { count } = useValueFormats();
  const { data: series } = useRecentDownloads(project);
  const markers = useReleaseMarkers(project.id);
  const emptyState = project.storeAppId ? "noReports" : "notLinked";
  return (
    <Section
      title={t("trends.overview.downloads")}
      detail={t("trends.dayCount", { count: SUMMARY_DAY_COUNT })}>
      <Card style={styles.card}>
        {series && (
          <DayChart
            title={t("trends.firstDownloads")}
            headline={count.format(Number(series.amount))}
            change={series.change}
            days={series.days}
            valueFormat={count}
            color="accent"
            markers={markers}
            plotHeight={157}
          />
        )}
        {series === null && (
          <Column gap="md" style={styles.empty}>
            <IconTile name="chart-simple" size={48} color="accent" />
            <AppText variant="label" color="textMuted" isCentered>
              {t(`trends.overview.chart.${emptyState}`)}
            </AppText>
          </Column>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  // The height of the six store rows beside it.
  card: { minHeight: 307, justifyContent: "center" },
  empty: { alignItems: "center", alignSelf: "center", maxWidth: 240 },
});
