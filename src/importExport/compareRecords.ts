import isEqual from "fast-deep-equal";
import type { SqlHandle } from "../database/database";
import { readEnvelopes } from "../database/readRecords";
import type { Envelope } from "../domain/records";
import {
  USER_RECORD_TYPES,
  type UserRecordType,
} from "../domain/recordSchemas";
import { splitIntoBatches } from "../domain/splitIntoBatches";
import type { IncomingRecord } from "./importBatch";
import type { Checkpoint } from "./task";

const RECORD_BATCH_SIZE = 200;

/** `deleted` and `newer` describe the device's copy. A file without edit times never counts as the later one. */
export type Outcome = "new" | "deleted" | "changed" | "newer" | "unchanged";

export interface ComparedRecord extends IncomingRecord {
  outcome: Outcome;
}

function compareRecord(
  record: IncomingRecord,
  storedCopy: Envelope | undefined,
): ComparedRecord {
  if (!storedCopy?.data) {
    return { ...record, outcome: storedCopy ? "deleted" : "new" };
  }
  const keptFields = Object.entries(storedCopy.data).filter(([name]) =>
    record.defaultedFields.includes(name),
  );
  const data = { ...record.data, ...Object.fromEntries(keptFields) };
  if (isEqual(data, storedCopy.data)) {
    return { ...record, outcome: "unchanged" };
  }
  const isStoredCopyNewer =
    record.updatedAt === null || storedCopy.updatedAt > record.updatedAt;
  return { ...record, data, outcome: isStoredCopyNewer ? "newer" : "changed" };
}

/** Compares `records` with their stored copies, and passes them on in batches, parents first. */
export async function compareRecords(
  handle: SqlHandle,
  records: IncomingRecord[],
  checkpoint: Checkpoint,
  onBatch: (type: UserRecordType, records: ComparedRecord[]) => unknown,
): Promise<void> {
  let comparedCount = 0;
  for (const type of USER_RECORD_TYPES) {
    const recordsOfType = records.filter(record => record.type === type);
    for (const batch of splitIntoBatches(recordsOfType, RECORD_BATCH_SIZE)) {
      const ids = batch.map(record => record.id);
      const storedCopies = await readEnvelopes(handle, type, ids);
      await onBatch(
        type,
        batch.map(record => compareRecord(record, storedCopies.get(record.id))),
      );
      comparedCount += batch.length;
      await checkpoint(comparedCount / records.length);
    }
  }
}
