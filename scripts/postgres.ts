// Creates and drops databases on the PostgreSQL server that DATABASE_URL names.
import { userInfo } from "node:os";
import { Client, escapeIdentifier } from "pg";

export const DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgresql://${userInfo().username}@127.0.0.1:5432/fixfinch`;

/** Returns the address of another database on the same server. */
export function getDatabaseUrl(databaseName: string): string {
  return DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

export async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseName: string): Promise<void> {
  await runStatement(
    getDatabaseUrl("postgres"),
    `CREATE DATABASE ${escapeIdentifier(databaseName)}`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runStatement(
    getDatabaseUrl("postgres"),
    `DROP DATABASE ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
