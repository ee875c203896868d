import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";
import type {
  ConflictCopy,
  EditTimes,
  RecordData,
  RecordType,
  SyncState,
} from "../../domain/records";
import { createUnsyncedIndex, recordColumns } from "./recordColumns";

/** A deleted record moves here, so that no query on a record table has to filter it out. */
export const tombstones = sqliteTable(
  "tombstones",
  {
    type: text("type").$type<RecordType>().notNull(),
    id: text("id").notNull(),
    updatedAt: text("updated_at").notNull(),
    editTimes: text("edit_times", { mode: "json" })
      .$type<EditTimes>()
      .notNull(),
    syncState: text("sync_state").$type<SyncState>().notNull(),
    /** Kept until the server confirms the delete. */
    deletedData: text("deleted_data", { mode: "json" }).$type<
      RecordData<RecordType>
    >(),
  },
  table => [
    primaryKey({ columns: [table.type, table.id] }),
    createUnsyncedIndex("tombstones", table),
  ],
);

export const conflictCopies = sqliteTable(
  "conflict_copies",
  {
    ...recordColumns,
    recordId: text("record_id").notNull(),
    losingRecord: text("losing_record", { mode: "json" })
      .$type<ConflictCopy["losingRecord"]>()
      .notNull(),
  },
  table => [
    createUnsyncedIndex("conflict_copies", table),
    index("conflict_copies_by_record").on(table.recordId),
  ],
);

/** The account that the local records belong to: one row, or none before the first sign-in. */
export const syncAccount = sqliteTable("sync_account", {
  accountId: text("account_id").primaryKey(),
  serverUrl: text("server_url").notNull(),
  email: text("email").notNull(),
  epoch: integer("epoch").notNull(),
  /** Null until the first page is pulled. */
  cursor: text("cursor"),
  lastSyncAt: text("last_sync_at"),
});
