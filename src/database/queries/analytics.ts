import { desc, eq } from "drizzle-orm";
import type { DailyCounts } from "../../domain/analytics";
import type { SqlHandle } from "../database";
import { analyticsDays } from "../schema/store";

/** Two periods of 90 days, and room for a report that lags behind the others. */
const MAX_DAY_COUNT = 200;

/** The project's latest days, in date order. */
export async function readAnalyticsDays(
  handle: SqlHandle,
  projectId: string,
): Promise<DailyCounts[]> {
  const days = await handle
    .select({
      date: analyticsDays.date,
      impressions: analyticsDays.impressions,
      uniqueImpressions: analyticsDays.uniqueImpressions,
      pageViews: analyticsDays.pageViews,
      downloads: analyticsDays.downloads,
      sessions: analyticsDays.sessions,
      crashes: analyticsDays.crashes,
    })
    .from(analyticsDays)
    .where(eq(analyticsDays.projectId, projectId))
    .orderBy(desc(analyticsDays.date))
    .limit(MAX_DAY_COUNT);
  return days.reverse();
}
