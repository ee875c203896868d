import { and, eq, inArray } from "drizzle-orm";
import {
  STORE_PERCENTILES,
  type PerformancePoint,
} from "../../domain/performance";
import type { SqlHandle } from "../database";
import { perfMetrics } from "../schema/store";

export function readPerformancePoints(
  handle: SqlHandle,
  projectId: string,
): Promise<PerformancePoint[]> {
  const { metric, version, device, deviceName, percentile, value, unit } =
    perfMetrics;
  return handle
    .select({ metric, version, device, deviceName, percentile, value, unit })
    .from(perfMetrics)
    .where(
      and(
        eq(perfMetrics.projectId, projectId),
        inArray(percentile, Object.values(STORE_PERCENTILES).flat()),
      ),
    );
}
