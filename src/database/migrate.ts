import type { SqlConnection } from "../platform/services";
import MIGRATIONS from "./migrations/bundle.json";
import { runInTransaction } from "./runInTransaction";

export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(
      `The database has schema version ${schemaVersion}; this build supports up to ${supportedVersion}`,
    );
  }
}

/** Applies each missing migration in a transaction of its own, counted by `user_version`. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: string[][] = MIGRATIONS,
): Promise<void> {
  const versionRows = await connection.execute("pragma user_version");
  const schemaVersion = Number(versionRows[0]?.[0]);
  if (schemaVersion > migrations.length) {
    throw new NewerDatabaseError(schemaVersion, migrations.length);
  }
  for (const [offset, statements] of migrations
    .slice(schemaVersion)
    .entries()) {
    await runInTransaction(connection, async () => {
      for (const statement of statements) {
        await connection.execute(statement);
      }
      await connection.execute(
        `pragma user_version = ${schemaVersion + offset + 1}`,
      );
    });
  }
}
