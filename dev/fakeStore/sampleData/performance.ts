import type { AppProfile } from "./appProfiles";
import { computeNoise } from "./noise";

/** `trend` is the change from one version to the next. */
const METRICS = [
  {
    category: "LAUNCH",
    identifier: "launchTime",
    unit: "ms",
    median: 640,
    trend: -0.08,
  },
  {
    category: "HANG",
    identifier: "hangRate",
    unit: "seconds per hour",
    median: 2.6,
    trend: -0.12,
  },
  {
    category: "MEMORY",
    identifier: "peakMemory",
    unit: "MB",
    median: 92,
    trend: 0.07,
  },
  {
    category: "BATTERY",
    identifier: "batteryUsage",
    unit: "% per day",
    median: 2.4,
    trend: -0.02,
  },
];

const DEVICES = [
  { device: "all_iphones", deviceMarketingName: "All iPhones", factor: 1 },
  { device: "iPhone17,1", deviceMarketingName: "iPhone 16 Pro", factor: 0.78 },
  { device: "iPhone15,4", deviceMarketingName: "iPhone 15", factor: 0.95 },
  { device: "iPhone14,4", deviceMarketingName: "iPhone 13 mini", factor: 1.32 },
  { device: "all_ipads", deviceMarketingName: "All iPads", factor: 1.12 },
];

const PERCENTILES = [
  { percentile: "percentile.fifty", spread: 1 },
  { percentile: "percentile.ninety", spread: 1.9 },
];

export function createPerformanceData({ sku, releases }: AppProfile): object[] {
  const metricCategories = METRICS.map(
    ({ category, identifier, unit, median, trend }) => {
      const appMedian = median * (0.8 + computeNoise(sku, category) * 0.4);
      const datasets = DEVICES.flatMap(({ factor, ...device }) =>
        PERCENTILES.map(({ percentile, spread }) => ({
          filterCriteria: { ...device, percentile },
          points: releases.map(({ version }, index) => {
            const noise =
              0.96 + computeNoise(sku, category, device.device, version) * 0.08;
            const value =
              appMedian * factor * spread * (1 + trend) ** index * noise;
            return { version, value: Number(value.toFixed(2)) };
          }),
        })),
      );
      return {
        identifier: category,
        metrics: [
          {
            identifier,
            unit: { identifier: unit, displayName: unit },
            datasets,
          },
        ],
      };
    },
  );
  return [{ platform: "iOS", metricCategories }];
}
