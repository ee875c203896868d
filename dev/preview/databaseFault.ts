import type { Services } from "../../src/platform/services";

export type DatabaseFault = "open" | "read" | "write";

declare global {
  /** While set, that kind of database call fails. `?fault=` sets it at the start. */
  var databaseFault: DatabaseFault | undefined;
}

export function addDatabaseFaults(services: Services): Services {
  return {
    ...services,
    async openSqlConnections() {
      if (globalThis.databaseFault === "open") {
        throw new Error("unable to open database file");
      }
      const { writer } = await services.openSqlConnections();
      return {
        writer: {
          async execute(statement, parameters) {
            if (
              globalThis.databaseFault === "write" &&
              statement === "begin immediate"
            ) {
              throw new Error("database or disk is full");
            }
            if (
              globalThis.databaseFault === "read" &&
              statement.startsWith("select")
            ) {
              throw new Error("disk I/O error");
            }
            return writer.execute(statement, parameters);
          },
        },
      };
    },
  };
}
