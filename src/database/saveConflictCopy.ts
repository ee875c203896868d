import type { ConflictCopy } from "../domain/records";
import type { Database } from "./database";
import { readEnvelopes } from "./readRecords";
import { writeRecords } from "./writeRecords";

/**
 * Keeps a record's current copy under Recovered edits. The server makes such a
 * copy only of an edit that this device never pulled, not of one that arrived
 * behind an open editor.
 */
export function saveConflictCopy(
  database: Database,
  type: ConflictCopy["losingRecord"]["type"],
  recordId: string,
): Promise<void> {
  return writeRecords(database, async writer => {
    const envelope = (await readEnvelopes(writer.handle, type, [recordId])).get(
      recordId,
    );
    if (envelope?.data) {
      const losingRecord = {
        ...envelope,
        deleted: false as const,
        data: envelope.data,
      };
      const id = `${type}:${recordId}:${envelope.updatedAt}`;
      await writer.put("conflictCopy", [
        { id, data: { recordId, losingRecord } },
      ]);
    }
  });
}
