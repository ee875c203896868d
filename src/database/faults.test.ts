import { openTestDatabase } from "../../test/createTestServices";
import { insertItem, insertProject } from "../../test/insertRecords";
import { openNodeSqlite } from "../../test/nodeSqlite";
import type { SqlConnection } from "../platform/services";
import type { Database } from "./database";
import { createItem, updateItems } from "./itemWrites";
import { migrateDatabase } from "./migrate";
import MIGRATIONS from "./migrations/bundle.json";
import { readProjectSummary } from "./queries/projectSummaries";
import { readRecord } from "./readRecords";
import { attachments } from "./schema/tracker";
import { countQueuedRecords } from "./syncQueue";

const ASSET = {
  assetId: "asset",
  fileName: "trace.txt",
  mimeType: "text/plain",
  sizeBytes: 5,
};

function openDatabaseOn(writer: SqlConnection) {
  return openTestDatabase({ openSqlConnections: async () => ({ writer }) });
}

function createKillableConnection() {
  const storage = openNodeSqlite();
  let remainingStepCount = Infinity;
  let onKill = () => {};
  const connection: SqlConnection = {
    execute: (statement, parameters) =>
      remainingStepCount-- > 0
        ? storage.execute(statement, parameters)
        : new Promise(() => onKill()),
  };

  /** Lets `operation` run `stepCount` statements, and returns whether it had more. */
  async function killAfter(stepCount: number, operation: () => unknown) {
    remainingStepCount = stepCount;
    const wasKilled = await new Promise<boolean>((resolve, reject) => {
      onKill = () => resolve(true);
      Promise.resolve(operation()).then(() => resolve(false), reject);
    });
    // SQLite rolls an open transaction back when its process ends.
    await storage.execute("rollback").catch(() => undefined);
    return wasKilled;
  }

  return { storage, connection, killAfter };
}

async function countSavedRecords({ reader }: Database, projectId: string) {
  const summary = await readProjectSummary(reader, projectId);
  return {
    bugs: summary?.unresolvedCounts.bug,
    attachments: await reader.$count(attachments),
    pending: (await countQueuedRecords(reader)).pending,
  };
}

it("holds a whole save or none of it after a kill at any step", async () => {
  let wasKilled = true;
  let stepCount = 0;
  for (; wasKilled; stepCount++) {
    const { storage, connection, killAfter } = createKillableConnection();
    const database = await openDatabaseOn(connection);
    const projectId = await insertProject(database);

    wasKilled = await killAfter(stepCount, () =>
      createItem(database, { projectId, kind: "bug", title: "Crash" }, [ASSET]),
    );

    expect(
      await countSavedRecords(await openDatabaseOn(storage), projectId),
    ).toEqual(
      wasKilled
        ? { bugs: 0, attachments: 0, pending: 1 }
        : { bugs: 1, attachments: 1, pending: 3 },
    );
  }
  expect(stepCount).toBeGreaterThan(10);
});

it("completes the schema after a kill at any step of the migrations", async () => {
  const schemaQuery = "select sql from sqlite_master order by name";
  const reference = openNodeSqlite();
  await migrateDatabase(reference);
  const expectedSchema = await reference.execute(schemaQuery);

  let wasKilled = true;
  let stepCount = 0;
  for (; wasKilled; stepCount++) {
    const { storage, connection, killAfter } = createKillableConnection();
    wasKilled = await killAfter(stepCount, () => migrateDatabase(connection));
    await migrateDatabase(storage);
    expect(await storage.execute(schemaQuery)).toEqual(expectedSchema);
  }
  expect(stepCount).toBeGreaterThan(MIGRATIONS.flat().length);
});

describe("when the disk is full", () => {
  const LONG_BODY = "trace ".repeat(10_000);

  /** SQLite fails with SQLITE_FULL past `max_page_count`, which cannot go below the current size. */
  async function createFullDevice() {
    const connection = openNodeSqlite();
    const database = await openDatabaseOn(connection);
    const projectId = await insertProject(database);
    const itemId = await insertItem(database, projectId, { body: "Before" });
    await connection.execute("pragma max_page_count = 1");
    return {
      connection,
      saveBody: () => updateItems(database, [itemId], { body: LONG_BODY }),
      readItem: () => readRecord(database.reader, "item", itemId),
    };
  }

  it("rejects a save with the cause, and keeps the stored item", async () => {
    const { saveBody, readItem } = await createFullDevice();

    await expect(saveBody()).rejects.toMatchObject({
      cause: { code: "SQLITE_FULL" },
    });

    expect(await readItem()).toMatchObject({ body: "Before" });
  });

  it("saves again once there is space", async () => {
    const { connection, saveBody, readItem } = await createFullDevice();
    await saveBody().catch(() => undefined);

    await connection.execute("pragma max_page_count = 1000000");
    await saveBody();

    expect(await readItem()).toMatchObject({ body: LONG_BODY });
  });
});
