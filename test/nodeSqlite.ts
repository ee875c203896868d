import Sqlite from "better-sqlite3";
import type { SqlConnection } from "../src/platform/services";

export function openNodeSqlite(path = ":memory:"): SqlConnection {
  const database = new Sqlite(path);
  database.pragma("journal_mode = wal");
  return {
    async execute(statement, parameters = []) {
      const prepared = database.prepare(statement);
      if (prepared.reader) {
        return prepared.raw().all(parameters) as unknown[][];
      }
      prepared.run(parameters);
      return [];
    },
  };
}
