import initializeSqlite from "@sqlite.org/sqlite-wasm";
import type { SqlConnection } from "../../src/platform/services";
import type { DeviceMemory } from "./deviceMemory";

/** An in-memory database that is saved whole after each commit. */
export async function openWasmSqlite({
  databaseBytes,
  save,
}: DeviceMemory): Promise<SqlConnection> {
  const { oo1, capi, wasm } = await initializeSqlite();
  const database = new oo1.DB(":memory:");
  if (databaseBytes) {
    const flags =
      capi.SQLITE_DESERIALIZE_FREEONCLOSE + capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const { length } = databaseBytes;
    capi.sqlite3_deserialize(
      database,
      "main",
      wasm.allocFromTypedArray(databaseBytes),
      length,
      length,
      flags,
    );
  }
  return {
    async execute(statement, parameters = []) {
      const rows = database.selectArrays(
        statement,
        parameters.length > 0 ? parameters : undefined,
      );
      if (save && statement === "commit") {
        await save(capi.sqlite3_js_db_export(database));
      }
      return rows;
    },
  };
}
