import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BarTable } from "../../components/charts/BarTable";
import { ChangeBadge } from "../../components/charts/ChangeBadge";
import { useValueFormats } from "../../components/charts/useValueFormats";
import type { Measurement } from "../../domain/performance";
import type { ColorName } from "../../theme/tokens";
import { describeUnit } from "./describeUnit";

/** Each row has its change from the previous version. */
export function MeasurementTable({
  measurements,
  getLabel,
  ...table
}: {
  title: string;
  detail: string;
  color: ColorName;
  measurements: Measurement[];
  getLabel(measurement: Measurement): string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMeasurement } = useValueFormats();
  return (
    <BarTable
      {...table}
      rows={measurements.map(measurement => ({
        key: `${measurement.device} ${measurement.version}`,
        label: getLabel(measurement),
        value: measurement.value,
        valueText: t("metrics.performance.measurement", {
          amount: formatMeasurement(measurement.value),
          unit: describeUnit(t, measurement.unit),
        }),
        trailing: (
          <View style={styles.change}>
            <ChangeBadge change={measurement.change} isLowerBetter />
          </View>
        ),
      }))}
    />
  );
}

const styles = StyleSheet.create({
  change: { minWidth: 56, alignItems: "flex-end" },
});
