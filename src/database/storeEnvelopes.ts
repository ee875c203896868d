// The SQL behind `writeRecords` and sync. Each statement takes all its rows as
// one JSON parameter, so that a large batch crosses into SQLite once.
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Envelope, RecordType, SyncState } from "../domain/records";
import { inList } from "./conditions";
import type { SqlHandle, Transaction } from "./database";
import { getRecordTable } from "./recordTables";
import { tombstones } from "./schema/sync";

/** Each row has one property for each column of `table`. */
async function upsertRows(
  handle: SqlHandle,
  table: SQLiteTable,
  rows: object[],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([, column]) => `"${column.name}"`);
  const values = columns.map(([property]) => `value ->> '$.${property}'`);
  const assignments = names.map(name => `${name} = excluded.${name}`);
  // With `jsonb_each` a row is parsed once, not again for each column.
  await handle.run(sql`
    insert into ${table} (${sql.raw(names.join())})
    select ${sql.raw(values.join())} from jsonb_each(${JSON.stringify(
    rows,
  )}) where true
    on conflict do update set ${sql.raw(assignments.join())}`);
}

export function reportChanges(
  { commit }: Transaction,
  type: RecordType,
  ids: string[],
): void {
  if (ids.length === 0) {
    return;
  }
  const changedIds = commit.changedIds.get(type) ?? new Set();
  ids.forEach(id => changedIds.add(id));
  commit.changedIds.set(type, changedIds);
}

/** Replaces the stored copies. A deleted envelope's `data`, if any, stays in its tombstone. */
export async function storeEnvelopes(
  transaction: Transaction,
  type: RecordType,
  envelopes: Envelope[],
  syncState: SyncState,
): Promise<void> {
  if (envelopes.length === 0) {
    return;
  }
  const { handle, commit } = transaction;
  const table = getRecordTable(type);
  const liveRows = envelopes
    .filter(envelope => !envelope.deleted)
    .map(({ id, updatedAt, editTimes, data }) => ({
      ...data,
      id,
      updatedAt,
      editTimes,
      syncState,
    }));
  const tombstoneRows = envelopes
    .filter(envelope => envelope.deleted)
    .map(({ id, updatedAt, editTimes, data }) => ({
      type,
      id,
      updatedAt,
      editTimes,
      syncState,
      deletedData: data,
    }));

  if (liveRows.length > 0) {
    const ids = liveRows.map(row => row.id);
    await upsertRows(handle, table, liveRows);
    await handle
      .delete(tombstones)
      .where(and(eq(tombstones.type, type), inList(tombstones.id, ids)));
  }
  if (tombstoneRows.length > 0) {
    const ids = tombstoneRows.map(row => row.id);
    await upsertRows(handle, tombstones, tombstoneRows);
    await handle.delete(table).where(inList(table.id, ids));
  }
  reportChanges(
    transaction,
    type,
    envelopes.map(envelope => envelope.id),
  );
  commit.hasLocalEdits ||= syncState === "pending";
}
