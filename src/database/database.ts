import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import pLimit from "p-limit";
import type { RecordType } from "../domain/records";
import type {
  Clock,
  Services,
  SqlConnection,
  Unsubscribe,
} from "../platform/services";
import { createDeviceId, loadDeviceId } from "./deviceId";
import { migrateDatabase } from "./migrate";
import { runInTransaction } from "./runInTransaction";

/** What queries run on: `database.reader`, or the handle of an open transaction. */
export type SqlHandle = SqliteRemoteDatabase;

export interface PageRequest<Row> {
  /** The last row of the previous page; undefined for the first page. */
  after: Row | undefined;
  limit: number;
}

export interface Commit {
  changedIds: Map<RecordType, Set<string>>;
  /** True when the commit left something to push. */
  hasLocalEdits: boolean;
}

export interface Transaction {
  handle: SqlHandle;
  commit: Commit;
}

export interface Database {
  deviceId: string;
  /** An entry in `editTimes` implies that id's earlier edits, so a device that erases them needs a new id. */
  renewDeviceId(): Promise<void>;
  clock: Clock;
  /** Sees committed data. Inside a transaction use its own handle: this one can deadlock there. */
  reader: SqlHandle;
  /** For device-local tables. Records are written through `writeRecords`. */
  runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  /** Calls `listener` after each commit that changed a record. */
  subscribe(listener: (commit: Commit) => void): Unsubscribe;
}

function createHandle(connection: SqlConnection): SqlHandle {
  return drizzle(async (statement, parameters, method) => {
    const rows = await connection.execute(statement, parameters);
    // For `get`, drizzle expects the row itself, or undefined.
    return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
  });
}

export async function openDatabase(
  services: Pick<Services, "openSqlConnections" | "files" | "clock">,
): Promise<Database> {
  const { writer, reader } = await services.openSqlConnections();
  await migrateDatabase(writer);

  const enqueue = pLimit(1);
  const queuedWriter: SqlConnection = {
    execute: (statement, parameters) =>
      enqueue(() => writer.execute(statement, parameters)),
  };
  const transactionHandle = createHandle(writer);
  const listeners = new Set<(commit: Commit) => void>();

  const database: Database = {
    deviceId: await loadDeviceId(services.files),
    async renewDeviceId() {
      database.deviceId = await createDeviceId(services.files);
    },
    clock: services.clock,
    reader: createHandle(reader ?? queuedWriter),

    async runTransaction(operation) {
      const commit: Commit = { changedIds: new Map(), hasLocalEdits: false };
      const result = await enqueue(() =>
        runInTransaction(writer, () =>
          operation({ handle: transactionHandle, commit }),
        ),
      );
      if (commit.changedIds.size > 0) {
        listeners.forEach(listener => listener(commit));
      }
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return database;
}
