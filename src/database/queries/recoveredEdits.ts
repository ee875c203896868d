// What sync keeps for the user to decide: conflict copies, and records whose parent was deleted.
import { desc, eq, inArray, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import type {
  ConflictCopy,
  RecordData,
  RecordType,
  StoredRecord,
} from "../../domain/records";
import {
  pickRestoredValues,
  type ComparedField,
  type FieldValues,
  type OrphanType,
  type RecoverableType,
} from "../../domain/recoveredEdits";
import type { Database, SqlHandle } from "../database";
import { readRecord } from "../readRecords";
import { getRecordTable, RECORD_TABLES } from "../recordTables";
import { conflictCopies, tombstones } from "../schema/sync";
import { items, projects } from "../schema/tracker";
import { RecordNotFoundError, writeRecords } from "../writeRecords";

const ORPHAN_TYPES: OrphanType[] = ["item", "release", "comment", "attachment"];

export const RECOVERED_EDIT_TYPES: RecordType[] = [
  "conflictCopy",
  "project",
  ...ORPHAN_TYPES,
];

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

/** The latest first. With `recordId`, only the copies of that record. */
export function listConflictCopies(
  handle: SqlHandle,
  { recordId, limit }: { recordId?: string; limit: number },
): Promise<ConflictCopy[]> {
  return handle
    .select()
    .from(conflictCopies)
    .where(recordId ? eq(conflictCopies.recordId, recordId) : undefined)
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

export interface Conflict {
  copy: ConflictCopy;
  /** Null when the record is deleted. */
  current: FieldValues | null;
}

export async function readConflict(
  handle: SqlHandle,
  copyId: string,
): Promise<Conflict | null> {
  const copy = await readRecord(handle, "conflictCopy", copyId);
  return (
    copy && {
      copy,
      current: await readRecord(handle, copy.losingRecord.type, copy.recordId),
    }
  );
}

/** Writes the copy's `fields` into the record, or revives a deleted record whole, and removes the copy. */
export function restoreConflictCopy(
  database: Database,
  copyId: string,
  fields: ComparedField[],
): Promise<void> {
  return writeRecords(database, async writer => {
    const conflict = await readConflict(writer.handle, copyId);
    if (!conflict) {
      throw new RecordNotFoundError("conflictCopy", copyId);
    }
    const { type, id, data } = conflict.copy.losingRecord;
    type Data = RecordData<RecoverableType>;
    if (conflict.current) {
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

export interface MoveTarget {
  id: string;
  name: string;
  projectName?: string;
}

/** The projects, or the items of live projects, whose name contains `text`. */
export function listMoveTargets(
  handle: SqlHandle,
  parentType: "project" | "item",
  { text, limit }: { text: string; limit: number },
): Promise<MoveTarget[]> {
  const containsText = (column: SQLiteColumn): SQL =>
    sql`instr(lower(${column}), lower(${text})) > 0`;
  return parentType === "project"
    ? handle
        .select({ id: projects.id, name: projects.name })
        .from(projects)
        .where(containsText(projects.name))
        .orderBy(projects.name)
        .limit(limit)
    : handle
        .select({ id: items.id, name: items.title, projectName: projects.name })
        .from(items)
        .innerJoin(projects, eq(projects.id, items.projectId))
        .where(containsText(items.title))
        .orderBy(desc(items.updatedAt))
        .limit(limit);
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
