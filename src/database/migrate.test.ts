import { openNodeSqlite } from "../../test/nodeSqlite";
import { migrateDatabase, NewerDatabaseError } from "./migrate";

const FIRST_MIGRATION = [
  "create table notes (body text)",
  "insert into notes values ('kept')",
];
const SECOND_MIGRATION = ["alter table notes add title text"];

it("applies only the migrations that are missing", async () => {
  const connection = openNodeSqlite();
  await migrateDatabase(connection, [FIRST_MIGRATION]);
  await migrateDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);
  expect(await connection.execute("select * from notes")).toEqual([
    ["kept", null],
  ]);
});

it("repeats a migration that was interrupted", async () => {
  const connection = openNodeSqlite();
  const interrupted = migrateDatabase(connection, [
    FIRST_MIGRATION,
    [...SECOND_MIGRATION, "invalid statement"],
  ]);
  await expect(interrupted).rejects.toMatchObject({ code: "SQLITE_ERROR" });
  await migrateDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);
  expect(await connection.execute("select * from notes")).toEqual([
    ["kept", null],
  ]);
});

it("refuses a database from a newer build", async () => {
  const connection = openNodeSqlite();
  await migrateDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);
  await expect(migrateDatabase(connection, [FIRST_MIGRATION])).rejects.toThrow(
    NewerDatabaseError,
  );
});
