import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipGroup } from "../../components/Chip";
import { OptionSheet } from "../../components/sheets/OptionSheet";
import type { Device, Percentile } from "../../domain/performance";
import { describeDevice } from "./describeDevice";

const PERCENTILES: Percentile[] = ["median", "ninetieth"];

export function PerformanceFilters({
  devices,
  selectedDevice,
  percentile,
  onSelectDevice,
  onSelectPercentile,
}: {
  devices: Device[];
  selectedDevice: Device;
  percentile: Percentile;
  onSelectDevice(device: string): void;
  onSelectPercentile(percentile: Percentile): void;
}): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deviceName = describeDevice(t, selectedDevice);
  return (
    <ChipGroup>
      {PERCENTILES.map(option => (
        <Chip
          key={option}
          role="radio"
          label={t(`metrics.performance.percentile.${option}`)}
          isSelected={option === percentile}
          onPress={() => onSelectPercentile(option)}
        />
      ))}
      <Chip
        label={deviceName}
        accessibilityLabel={t("metrics.performance.deviceFilter", {
          name: deviceName,
        })}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t("metrics.performance.device")}
          options={devices.map(option => ({
            value: option.device,
            label: describeDevice(t, option),
          }))}
          value={selectedDevice.device}
          onSelect={onSelectDevice}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ChipGroup>
  );
}
