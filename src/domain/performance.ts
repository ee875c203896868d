import { computeChange } from "./periods";
import type { PerfMetric } from "./records";
import { compareVersions } from "./releases";

export type PerformanceMetric = PerfMetric["metric"];

export const PERFORMANCE_METRICS: PerformanceMetric[] = [
  "launch",
  "hang",
  "memory",
  "battery",
];

export type Percentile = "median" | "ninetieth";

/** A dataset that names no percentile is the typical value. Others are not shown. */
export const STORE_PERCENTILES: Record<Percentile, string[]> = {
  median: ["percentile.fifty", ""],
  ninetieth: ["percentile.ninety"],
};

/** The store's totals over device families, in order of preference. */
export const DEVICE_GROUPS = ["all_iphones", "all_ipads", "all_macs"] as const;

export type PerformancePoint = Pick<
  PerfMetric,
  | "metric"
  | "version"
  | "device"
  | "deviceName"
  | "percentile"
  | "value"
  | "unit"
>;

export type Device = Pick<PerfMetric, "device" | "deviceName">;

export interface Measurement extends PerformancePoint {
  /** From the next lower version that was measured on the same device. */
  change: number | null;
}

function rankDevice({ device }: Device): number {
  const index = DEVICE_GROUPS.findIndex(group => group === device);
  return index < 0 ? DEVICE_GROUPS.length : index;
}

/** The families first, then the models by name. */
export function listDevices(points: PerformancePoint[]): Device[] {
  const namesByDevice = new Map(
    points.map(({ device, deviceName }) => [device, deviceName]),
  );
  return [...namesByDevice]
    .map(([device, deviceName]) => ({ device, deviceName }))
    .sort(
      (left, right) =>
        rankDevice(left) - rankDevice(right) ||
        left.deviceName.localeCompare(right.deviceName),
    );
}

export interface Selection {
  metric: PerformanceMetric;
  percentile: Percentile;
  device: string;
}

/** One measurement for each version, highest version first. */
export function listVersionMeasurements(
  points: PerformancePoint[],
  { metric, percentile, device }: Selection,
): Measurement[] {
  const series = points
    .filter(
      point =>
        point.metric === metric &&
        point.device === device &&
        STORE_PERCENTILES[percentile].includes(point.percentile),
    )
    .sort((left, right) => compareVersions(right.version, left.version));
  return series.map((point, index) => ({
    ...point,
    change: computeChange(point.value, series[index + 1]?.value ?? null),
  }));
}

/** One measurement for each device that has `version`, highest value first. */
export function listDeviceMeasurements(
  points: PerformancePoint[],
  selection: Omit<Selection, "device">,
  version: string,
): Measurement[] {
  return listDevices(points)
    .flatMap(({ device }) =>
      listVersionMeasurements(points, { ...selection, device }),
    )
    .filter(measurement => measurement.version === version)
    .sort((left, right) => right.value - left.value);
}
