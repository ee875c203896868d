import { eq } from "drizzle-orm";
import {
  analyticsDays,
  betaFeedback,
  perfMetrics,
  reviews,
  versionStates,
} from "./schema/store";
import type { RecordWriter } from "./writeRecords";

const PROJECT_STORE_TABLES = [
  ["review", reviews],
  ["betaFeedback", betaFeedback],
  ["analyticsDay", analyticsDays],
  ["perfMetric", perfMetrics],
  ["versionState", versionStates],
] as const;

/**
 * Call it in the transaction that changes a project's `storeAppId`. Sales stay:
 * they belong to the account, and the project finds its rows by `sku`.
 */
export async function deleteStoreData(
  writer: RecordWriter,
  projectId: string,
): Promise<void> {
  for (const [type, table] of PROJECT_STORE_TABLES) {
    const rows = await writer.handle
      .select({ id: table.id })
      .from(table)
      .where(eq(table.projectId, projectId));
    await writer.delete(
      type,
      rows.map(row => row.id),
    );
  }
}
