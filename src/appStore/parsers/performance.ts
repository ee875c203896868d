import { z } from "zod";
import type { PerfMetric } from "../../domain/records";
import type { StorePerfPoint } from "../storeApi";
import {
  createLenientArray,
  parseResponse,
  requiredText,
  shortText,
} from "./fields";

/** For each category that the app shows, its metric identifiers in order of preference. */
const METRICS = new Map<
  string,
  { metric: PerfMetric["metric"]; identifiers: string[] }
>([
  ["LAUNCH", { metric: "launch", identifiers: ["launchTime"] }],
  ["HANG", { metric: "hang", identifiers: ["hangRate"] }],
  ["MEMORY", { metric: "memory", identifiers: ["peakMemory"] }],
  ["BATTERY", { metric: "battery", identifiers: ["batteryUsage", "onScreen"] }],
]);

const datasetSchema = z.object({
  filterCriteria: z.object({
    device: requiredText,
    deviceMarketingName: shortText,
    percentile: shortText,
  }),
  points: createLenientArray(
    z.object({ version: requiredText, value: z.number() }),
  ),
});

const categorySchema = z.object({
  identifier: z.string(),
  metrics: createLenientArray(
    z.object({
      identifier: z.string(),
      unit: z.object({ displayName: shortText }).catch({ displayName: "" }),
      datasets: createLenientArray(datasetSchema),
    }),
  ),
});

const bodySchema = z.object({
  productData: createLenientArray(
    z.object({ metricCategories: createLenientArray(categorySchema) }),
  ),
});

function parseCategory(
  category: z.infer<typeof categorySchema>,
): StorePerfPoint[] {
  const definition = METRICS.get(category.identifier);
  const [source] = (definition?.identifiers ?? []).flatMap(identifier =>
    category.metrics.filter(metric => metric.identifier === identifier),
  );
  if (!definition || !source) {
    return [];
  }
  return source.datasets.flatMap(({ filterCriteria, points }) =>
    points.map(point => ({
      ...point,
      metric: definition.metric,
      unit: source.unit.displayName,
      device: filterCriteria.device,
      deviceName: filterCriteria.deviceMarketingName || filterCriteria.device,
      percentile: filterCriteria.percentile,
    })),
  );
}

export function parsePerformanceMetrics(body: unknown): StorePerfPoint[] {
  return parseResponse(bodySchema, body).productData.flatMap(product =>
    product.metricCategories.flatMap(parseCategory),
  );
}
