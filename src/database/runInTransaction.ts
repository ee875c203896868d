import type { SqlConnection } from "../platform/services";

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute("begin immediate");
  try {
    const result = await operation();
    await connection.execute("commit");
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    // The rollback then fails too, and must not hide the cause.
    await connection.execute("rollback").catch(() => undefined);
    throw error;
  }
}
