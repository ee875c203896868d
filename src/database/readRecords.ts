import { and, eq } from "drizzle-orm";
import type {
  Envelope,
  RecordData,
  RecordType,
  StoredRecord,
} from "../domain/records";
import { inList } from "./conditions";
import type { SqlHandle } from "./database";
import { getRecordTable } from "./recordTables";
import { tombstones } from "./schema/sync";

export async function readRecords<Type extends RecordType>(
  handle: SqlHandle,
  type: Type,
  ids: string[],
): Promise<StoredRecord<Type>[]> {
  const table = getRecordTable(type);
  const rows = await handle.select().from(table).where(inList(table.id, ids));
  return rows as unknown as StoredRecord<Type>[];
}

/** Null when the record is deleted or was never stored. */
export async function readRecord<Type extends RecordType>(
  handle: SqlHandle,
  type: Type,
  id: string,
): Promise<StoredRecord<Type> | null> {
  const [record] = await readRecords(handle, type, [id]);
  return record ?? null;
}

export function getRecordData<Type extends RecordType>(
  record: StoredRecord<Type>,
): RecordData<Type> {
  const { id, updatedAt, editTimes, syncState, ...data } = record;
  return data as unknown as RecordData<Type>;
}

/** The stored copies of `ids`, live or deleted, by id. */
export async function readEnvelopes<Type extends RecordType>(
  handle: SqlHandle,
  type: Type,
  ids: string[],
): Promise<Map<string, Envelope<Type>>> {
  const liveRecords = await readRecords(handle, type, ids);
  const deletedRecords = await handle
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.type, type), inList(tombstones.id, ids)));

  const envelopes = new Map<string, Envelope<Type>>();
  for (const record of liveRecords) {
    const { id, updatedAt, editTimes } = record;
    envelopes.set(id, {
      type,
      id,
      updatedAt,
      editTimes,
      deleted: false,
      data: getRecordData(record),
    });
  }
  for (const { id, updatedAt, editTimes } of deletedRecords) {
    envelopes.set(id, {
      type,
      id,
      updatedAt,
      editTimes,
      deleted: true,
      data: null,
    });
  }
  return envelopes;
}
