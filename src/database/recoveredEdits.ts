// What sync keeps for the user to decide: conflict copies, and records whose parent was deleted.
import { desc, eq, inArray, or, sql, type SQL } from "drizzle-orm";
import type { ConflictCopy, RecordData, StoredRecord } from "../domain/records";
import {
  pickRestoredValues,
  type ComparedField,
  type OrphanType,
  type UserRecordType,
} from "../domain/recoveredEdits";
import type { Database, SqlHandle } from "./database";
import { readRecord } from "./readRecords";
import { getRecordTable, RECORD_TABLES } from "./recordTables";
import { conflictCopies, tombstones } from "./schema/sync";
import { attachments, comments } from "./schema/tracker";
import { RecordNotFoundError, writeRecords } from "./writeRecords";

const ORPHAN_TYPES: OrphanType[] = ["item", "release", "comment", "attachment"];

export interface Orphan {
  type: OrphanType;
  record: StoredRecord<OrphanType>;
}

function hasDeletedParent(handle: SqlHandle, type: OrphanType): SQL {
  const parent = RECORD_TABLES[type].parent!;
  return inArray(
    parent.column,
    handle
      .select({ id: tombstones.id })
      .from(tombstones)
      .where(eq(tombstones.type, parent.type)),
  );
}

/** Matches the copies of an item and of its comments and attachments, or of any other record. */
function belongsToRecord(handle: SqlHandle, recordId: string): SQL | undefined {
  return or(
    eq(conflictCopies.recordId, recordId),
    ...[comments, attachments].map(table =>
      inArray(
        conflictCopies.recordId,
        handle
          .select({ id: table.id })
          .from(table)
          .where(eq(table.itemId, recordId)),
      ),
    ),
  );
}

/** The latest first. With `recordId`, only the copies of that record and its children. */
export function listConflictCopies(
  handle: SqlHandle,
  { recordId, limit }: { recordId?: string; limit: number },
): Promise<ConflictCopy[]> {
  return handle
    .select()
    .from(conflictCopies)
    .where(recordId ? belongsToRecord(handle, recordId) : undefined)
    .orderBy(
      desc(sql`${conflictCopies.losingRecord} ->> '$.updatedAt'`),
      conflictCopies.id,
    )
    .limit(limit);
}

export async function listOrphans(
  handle: SqlHandle,
  limit: number,
): Promise<Orphan[]> {
  const orphans: Orphan[] = [];
  for (const type of ORPHAN_TYPES) {
    const records = await handle
      .select()
      .from(getRecordTable(type))
      .where(hasDeletedParent(handle, type))
      .limit(limit - orphans.length);
    orphans.push(
      ...records.map(record => ({
        type,
        record: record as StoredRecord<OrphanType>,
      })),
    );
  }
  return orphans;
}

export async function countRecoveredEdits(handle: SqlHandle): Promise<number> {
  let totalCount = await handle.$count(conflictCopies);
  for (const type of ORPHAN_TYPES) {
    totalCount += await handle.$count(
      getRecordTable(type),
      hasDeletedParent(handle, type),
    );
  }
  return totalCount;
}

/** Writes the copy's `fields` into the record, or revives a deleted record whole, and removes the copy. */
export function restoreConflictCopy(
  database: Database,
  copyId: string,
  fields: ComparedField[],
): Promise<void> {
  return writeRecords(database, async writer => {
    const copy = await readRecord(writer.handle, "conflictCopy", copyId);
    if (!copy) {
      throw new RecordNotFoundError("conflictCopy", copyId);
    }
    const { type, id, data } = copy.losingRecord;
    type Data = RecordData<UserRecordType>;
    if (await readRecord(writer.handle, type, id)) {
      await writer.update(
        type,
        [id],
        pickRestoredValues(data, fields) as Partial<Data>,
      );
    } else {
      await writer.put(type, [{ id, data: data as Data }]);
    }
    await writer.delete("conflictCopy", [copyId]);
  });
}

/** `parentId` is a project for an item or a release, and an item otherwise. */
export function moveOrphan(
  database: Database,
  { type, record }: Orphan,
  parentId: string,
): Promise<void> {
  const changes = {
    // The item's release belonged to the deleted project.
    item: { projectId: parentId, releaseId: null },
    release: { projectId: parentId },
    comment: { itemId: parentId },
    attachment: { itemId: parentId },
  }[type];
  return writeRecords(database, writer =>
    writer.update(type, [record.id], changes),
  );
}
