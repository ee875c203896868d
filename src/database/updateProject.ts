import { eq } from "drizzle-orm";
import type { RecordData } from "../domain/records";
import { readRecord } from "./readRecords";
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

/** Sales stay: they belong to the account, and a project finds its rows by `sku`. */
async function deleteStoreData(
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

/** A change of `storeAppId` also deletes what was imported for the previous app. */
export async function updateProject(
  writer: RecordWriter,
  projectId: string,
  changes: Partial<RecordData<"project">>,
): Promise<void> {
  const project = await readRecord(writer.handle, "project", projectId);
  if (
    changes.storeAppId !== undefined &&
    changes.storeAppId !== project?.storeAppId
  ) {
    await deleteStoreData(writer, projectId);
  }
  await writer.update("project", [projectId], changes);
}
