import { strToU8 } from "fflate";
import { createMemoryFiles } from "../../dev/standIns/memoryFiles";
import { createImportExportDevice } from "../../test/importExportDevice";
import {
  insertComment,
  insertItem,
  insertProject,
} from "../../test/insertRecords";
import { openNodeSqlite } from "../../test/nodeSqlite";
import { ASSET_DIRECTORY } from "../database/assetFiles";
import { readEnvelopes } from "../database/readRecords";
import { writeRecords } from "../database/writeRecords";
import { USER_RECORD_TYPES } from "../domain/recordSchemas";
import type { FileSystem } from "../platform/files";
import { applyImport } from "./applyImport";
import { TaskCancelledError } from "./task";

const RECORD_COUNT = 4;

async function createBackedUpDevice() {
  const device = await createImportExportDevice();
  const projectId = await insertProject(device.database);
  const itemId = await insertItem(device.database, projectId);
  await insertComment(device.database, itemId);
  const assetId = await device.insertAttachment(
    itemId,
    "log.txt",
    strToU8("trace"),
  );
  const archive = await device.exportArchive();
  device.clock.advance(60_000);
  const renameItem = () =>
    writeRecords(device.database, writer =>
      writer.update("item", [itemId], { title: "Newer title" }),
    );
  return { ...device, itemId, assetId, archive, renameItem };
}

it("writes nothing the second time", async () => {
  const { archive } = await createBackedUpDevice();
  const target = await createImportExportDevice();
  await target.importFile("backup.zip", archive);

  const result = await target.importFile("backup.zip", archive);

  expect(result).toEqual({ addedCount: 0, updatedCount: 0 });
});

it("keeps a newer record", async () => {
  const device = await createBackedUpDevice();
  await device.renameItem();

  await device.importFile("backup.zip", device.archive);

  expect(await device.readAll("item")).toMatchObject([
    { title: "Newer title" },
  ]);
});

it("keeps a record that became newer after the preview", async () => {
  const { archive, itemId } = await createBackedUpDevice();
  const target = await createImportExportDevice();
  const { batch } = await target.previewFile("backup.zip", archive);
  await target.importFile("backup.zip", archive);
  await writeRecords(target.database, writer =>
    writer.update("item", [itemId], { title: "Newer title" }),
  );

  await applyImport(target, batch);

  expect(await target.readAll("item")).toMatchObject([
    { title: "Newer title" },
  ]);
});

it("overwrites a newer record on request", async () => {
  const device = await createBackedUpDevice();
  await device.renameItem();

  await device.importFile("a.zip", device.archive, { overwritesNewer: true });

  expect(await device.readAll("item")).toMatchObject([
    { title: "Crash on launch" },
  ]);
});

it("revives a deleted record as a pending edit that is later than its tombstone", async () => {
  const { database, itemId, archive, importFile, readAll } =
    await createBackedUpDevice();
  await writeRecords(database, writer => writer.delete("item", [itemId]));
  const tombstones = await readEnvelopes(database.reader, "item", [itemId]);

  await importFile("backup.zip", archive);

  const [item] = await readAll("item");
  expect(item!.syncState).toBe("pending");
  expect(item!.updatedAt > tombstones.get(itemId)!.updatedAt).toBe(true);
});

it("leaves no record and no file when it is cancelled", async () => {
  const { archive } = await createBackedUpDevice();
  const target = await createImportExportDevice();
  const controller = new AbortController();
  const { move } = target.files;
  target.files.move = (sourcePath, destinationPath) => {
    controller.abort();
    return move(sourcePath, destinationPath);
  };

  await expect(
    target.importFile("backup.zip", archive, { signal: controller.signal }),
  ).rejects.toThrow(TaskCancelledError);

  expect(await target.readAll("project")).toEqual([]);
  expect(await target.files.listFiles(ASSET_DIRECTORY)).toEqual([]);
});

/** After `killAfter(n)`, n more file or SQL operations run. The later ones never return, as in a killed app. */
function createKillableStorage() {
  const files = createMemoryFiles();
  const connection = openNodeSqlite();
  let remainingStepCount = Infinity;
  let onKill = () => {};
  const guard =
    (operation: (...values: never[]) => unknown) =>
    (...values: never[]) =>
      remainingStepCount-- > 0 ? operation(...values) : new Promise(onKill);
  return {
    killableServices: {
      files: Object.fromEntries(
        Object.entries(files).map(([name, method]) => [name, guard(method)]),
      ) as unknown as FileSystem,
      openSqlConnections: async () => ({
        writer: { execute: guard(connection.execute) as never },
      }),
    },
    killAfter(stepCount: number) {
      remainingStepCount = stepCount;
      return new Promise<"killed">(resolve => {
        onKill = () => resolve("killed");
      });
    },
    async restartApp() {
      // SQLite rolls an open transaction back when its process ends.
      await connection.execute("rollback").catch(() => undefined);
      return createImportExportDevice({
        files,
        openSqlConnections: async () => ({ writer: connection }),
      });
    },
  };
}

it("holds all of the import or none of it after a kill at any step", async () => {
  const { archive, assetId } = await createBackedUpDevice();
  const recordCounts = new Set<number>();
  let outcome: unknown = "killed";

  for (let stepCount = 0; outcome === "killed"; stepCount++) {
    const storage = createKillableStorage();
    const device = await createImportExportDevice(storage.killableServices);
    const { batch } = await device.previewFile("backup.zip", archive);
    outcome = await Promise.race([
      storage.killAfter(stepCount),
      applyImport(device, batch),
    ]);
    const restarted = await storage.restartApp();
    const records = await Promise.all(USER_RECORD_TYPES.map(restarted.readAll));
    recordCounts.add(records.flat().length);

    await restarted.importFile("backup.zip", archive);
    expect(await restarted.readAsset(assetId)).toEqual(strToU8("trace"));
  }

  expect([...recordCounts]).toEqual([0, RECORD_COUNT]);
});
