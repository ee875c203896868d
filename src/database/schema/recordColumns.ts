import { sql, type SQL } from "drizzle-orm";
import {
  index,
  text,
  type IndexBuilder,
  type SQLiteColumn,
} from "drizzle-orm/sqlite-core";
import type { EditTimes, SyncState } from "../../domain/records";

/** The columns that every record table has beside the fields of its `data`. */
export const recordColumns = {
  id: text("id").primaryKey(),
  updatedAt: text("updated_at").notNull(),
  editTimes: text("edit_times", { mode: "json" }).$type<EditTimes>().notNull(),
  syncState: text("sync_state").$type<SyncState>().notNull(),
};

/** The literal lets SQLite use the partial index, which a bound parameter would not. */
export function isUnsynced(table: { syncState: SQLiteColumn }): SQL {
  return sql`${table.syncState} <> 'synced'`;
}

export function createUnsyncedIndex(
  tableName: string,
  table: { syncState: SQLiteColumn },
): IndexBuilder {
  return index(`${tableName}_unsynced`)
    .on(table.syncState)
    .where(isUnsynced(table));
}
