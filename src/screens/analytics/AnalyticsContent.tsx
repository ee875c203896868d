import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { DayChart } from "../../components/charts/DayChart";
import { MetricCard } from "../../components/charts/MetricCard";
import { PeriodChips } from "../../components/charts/PeriodChips";
import {
  UNKNOWN_VALUE,
  useValueFormats,
} from "../../components/charts/useValueFormats";
import { Grid } from "../../components/Grid";
import type { IconName } from "../../components/Icon";
import { MetricTile, MetricTileRow } from "../../components/MetricTile";
import { STAT_CARD_MIN_WIDTH } from "../../components/StatCard";
import {
  ANALYTICS_METRICS,
  computeAnalyticsSeries,
  type AnalyticsMetric,
  type AnalyticsSeries,
  type DailyCounts,
} from "../../domain/analytics";
import { useLayout } from "../../hooks/useLayout";
import { useStoredState } from "../../hooks/useStoredState";
import type { ColorName } from "../../theme/tokens";
import { useReleaseMarkers } from "../trends/useReleaseMarkers";

const APPEARANCES: Record<
  AnalyticsMetric,
  { icon: IconName; color: ColorName; format: "count" | "rate" }
> = {
  impressions: { icon: "eye", color: "info", format: "count" },
  pageViews: { icon: "file-lines", color: "warningIcon", format: "count" },
  conversionRate: { icon: "percent", color: "accent", format: "rate" },
  crashRate: { icon: "burst", color: "danger", format: "rate" },
};

function MetricChartCard({
  projectId,
  metric,
  series,
}: {
  projectId: string;
  metric: AnalyticsMetric;
  series: AnalyticsSeries | null;
}): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const formats = useValueFormats();
  const markers = useReleaseMarkers(projectId);
  const { color, format } = APPEARANCES[metric];
  const title = t(`metrics.analytics.${metric}.title`);
  return (
    <Card>
      {series ? (
        <DayChart
          title={title}
          headline={formats[format].format(series.value)}
          change={series.change}
          isLowerBetter={metric === "crashRate"}
          days={series.days}
          valueFormat={formats[format]}
          color={color}
          markers={markers}
          plotHeight={isWide ? 240 : undefined}
        />
      ) : (
        <AppText variant="bodyStrong">{t("metrics.notReported")}</AppText>
      )}
      {series && format === "rate" && (
        <MetricTileRow>
          {series.counts.map(({ name, total }) => (
            <MetricTile
              key={name}
              label={t(`metrics.analytics.counts.${name}`)}
              value={formats.count.format(total)}
              color={color}
            />
          ))}
        </MetricTileRow>
      )}
      <AppText variant="caption" color="textMuted">
        {t(`metrics.analytics.${metric}.explanation`)}
      </AppText>
    </Card>
  );
}

export function AnalyticsContent({
  projectId,
  days,
}: {
  projectId: string;
  days: DailyCounts[];
}): ReactNode {
  const { t } = useTranslation();
  const formats = useValueFormats();
  const [dayCount, setDayCount] = useStoredState("analyticsDayCount", 30);
  const [selectedMetric, setSelectedMetric] =
    useState<AnalyticsMetric>("impressions");

  function renderCard(metric: AnalyticsMetric): ReactNode {
    const { icon, color, format } = APPEARANCES[metric];
    const series = computeAnalyticsSeries(days, metric, dayCount);
    return (
      <MetricCard
        key={metric}
        icon={icon}
        iconColor={color}
        label={t(`metrics.analytics.${metric}.title`)}
        value={series ? formats[format].format(series.value) : UNKNOWN_VALUE}
        caption={
          series
            ? t(`metrics.analytics.${metric}.caption`)
            : t("metrics.notReported")
        }
        trend={series?.days.map(day => day.value) ?? []}
        change={series?.change ?? null}
        isLowerBetter={metric === "crashRate"}
        isSelected={metric === selectedMetric}
        onPress={() => setSelectedMetric(metric)}
      />
    );
  }

  return (
    <>
      <PeriodChips dayCount={dayCount} onChange={setDayCount} />
      <Grid minColumnWidth={STAT_CARD_MIN_WIDTH} maxColumnCount={4}>
        {ANALYTICS_METRICS.map(renderCard)}
      </Grid>
      <MetricChartCard
        projectId={projectId}
        metric={selectedMetric}
        series={computeAnalyticsSeries(days, selectedMetric, dayCount)}
      />
      <AppText variant="caption" color="textMuted" isCentered>
        {t("metrics.analytics.footnote")}
      </AppText>
    </>
  );
}
