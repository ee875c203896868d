import { open } from "@op-engineering/op-sqlite";
import type { SqlConnection, SqlConnections } from "../services";

const DATABASE_NAME = "fixfinch.sqlite";

const COMMON_PRAGMAS = [
  "busy_timeout = 5000",
  // Before Android 13 SQLite finds no temporary directory, and a large sort or write fails.
  "temp_store = memory",
];

async function openConnection(pragmas: string[]): Promise<SqlConnection> {
  const database = open({ name: DATABASE_NAME });
  for (const pragma of [...COMMON_PRAGMAS, ...pragmas]) {
    await database.executeRaw(`pragma ${pragma}`);
  }
  return {
    async execute(statement, parameters = []) {
      return (await database.executeRaw(statement, parameters)).rawRows;
    },
  };
}

export async function openSqlConnections(): Promise<SqlConnections> {
  const writer = await openConnection(["journal_mode = wal"]);
  const reader = await openConnection(["query_only = on"]);
  return { writer, reader };
}
