import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MetricCard } from "../../components/charts/MetricCard";
import {
  UNKNOWN_VALUE,
  useValueFormats,
} from "../../components/charts/useValueFormats";
import { Grid } from "../../components/Grid";
import type { IconName } from "../../components/Icon";
import { Notice } from "../../components/Notice";
import { Section } from "../../components/Section";
import { STAT_CARD_MIN_WIDTH } from "../../components/StatCard";
import {
  listDeviceMeasurements,
  listDevices,
  listVersionMeasurements,
  PERFORMANCE_METRICS,
  type Percentile,
  type PerformanceMetric,
  type PerformancePoint,
} from "../../domain/performance";
import type { ColorName } from "../../theme/tokens";
import { describeDevice } from "./describeDevice";
import { describeUnit } from "./describeUnit";
import { MeasurementTable } from "./MeasurementTable";
import { PerformanceFilters } from "./PerformanceFilters";

const APPEARANCES: Record<
  PerformanceMetric,
  { icon: IconName; color: ColorName }
> = {
  launch: { icon: "bolt", color: "info" },
  hang: { icon: "hourglass-half", color: "warningIcon" },
  memory: { icon: "memory", color: "accentSecondary" },
  battery: { icon: "battery-three-quarters", color: "accent" },
};

/** `points` is not empty. */
export function PerformanceContent({
  points,
}: {
  points: PerformancePoint[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatMeasurement } = useValueFormats();
  const [metric, setMetric] = useState<PerformanceMetric>("launch");
  const [percentile, setPercentile] = useState<Percentile>("median");
  const [chosenDevice, setChosenDevice] = useState<string>();
  const devices = listDevices(points);
  const selectedDevice =
    devices.find(({ device }) => device === chosenDevice) ?? devices[0]!;
  const selection = { metric, percentile, device: selectedDevice.device };
  const versionMeasurements = listVersionMeasurements(points, selection);
  const latestVersion = versionMeasurements[0]?.version;

  function renderCard(cardMetric: PerformanceMetric): ReactNode {
    const measurements = listVersionMeasurements(points, {
      ...selection,
      metric: cardMetric,
    });
    const [latest] = measurements;
    return (
      <MetricCard
        key={cardMetric}
        icon={APPEARANCES[cardMetric].icon}
        iconColor={APPEARANCES[cardMetric].color}
        label={t(`metrics.performance.${cardMetric}.title`)}
        value={latest ? formatMeasurement(latest.value) : UNKNOWN_VALUE}
        caption={
          latest
            ? t("metrics.performance.caption", {
                unit: describeUnit(t, latest.unit),
                version: latest.version,
              })
            : t("metrics.notReported")
        }
        trend={measurements.map(({ value }) => value).reverse()}
        change={latest?.change ?? null}
        isLowerBetter
        isSelected={cardMetric === metric}
        onPress={() => setMetric(cardMetric)}
      />
    );
  }

  return (
    <>
      <PerformanceFilters
        devices={devices}
        selectedDevice={selectedDevice}
        percentile={percentile}
        onSelectDevice={setChosenDevice}
        onSelectPercentile={setPercentile}
      />
      <Grid minColumnWidth={STAT_CARD_MIN_WIDTH} maxColumnCount={4}>
        {PERFORMANCE_METRICS.map(renderCard)}
      </Grid>
      <Section
        title={t(`metrics.performance.${metric}.explanation`)}
        footnote={t(`metrics.performance.footnote.${percentile}`)}>
        {latestVersion === undefined ? (
          <Notice
            icon="circle-info"
            color="textMuted"
            title={t("metrics.notReported")}
            message={t("metrics.performance.notMeasured")}
          />
        ) : (
          <Grid minColumnWidth={320} maxColumnCount={2}>
            <MeasurementTable
              title={t("metrics.performance.byVersion")}
              detail={describeDevice(t, selectedDevice)}
              color={APPEARANCES[metric].color}
              measurements={versionMeasurements}
              getLabel={({ version }) => version}
            />
            <MeasurementTable
              title={t("metrics.performance.byDevice")}
              detail={t("metrics.version", { version: latestVersion })}
              color={APPEARANCES[metric].color}
              measurements={listDeviceMeasurements(
                points,
                selection,
                latestVersion,
              )}
              getLabel={measurement => describeDevice(t, measurement)}
            />
          </Grid>
        )}
      </Section>
    </>
  );
}
