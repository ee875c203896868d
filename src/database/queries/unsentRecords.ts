import { and, eq } from "drizzle-orm";
import {
  getRecordLabel,
  RECOVERABLE_TYPES,
  type FieldValues,
  type RecoverableType,
} from "../../domain/recoveredEdits";
import type { SqlHandle } from "../database";
import { getRecordTable } from "../recordTables";
import { isUnsynced } from "../schema/recordColumns";

export interface UnsentRecord {
  type: RecoverableType;
  id: string;
  label: string;
}

/** Some of the user's own records that the server does not have. */
export async function listUnsentRecords(
  handle: SqlHandle,
  { isFailedOnly, limit }: { isFailedOnly: boolean; limit: number },
): Promise<UnsentRecord[]> {
  const records: UnsentRecord[] = [];
  for (const type of RECOVERABLE_TYPES) {
    const table = getRecordTable(type);
    const rows = await handle
      .select()
      .from(table)
      .where(
        and(
          isUnsynced(table),
          isFailedOnly ? eq(table.syncState, "failed") : undefined,
        ),
      )
      .limit(limit - records.length);
    for (const row of rows) {
      records.push({
        type,
        id: String(row.id),
        label: getRecordLabel(type, row as FieldValues),
      });
    }
  }
  return records;
}
