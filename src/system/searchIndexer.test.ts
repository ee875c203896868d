import { createFakeSystem } from "../../dev/system/createFakeSystem";
import { createTestServices } from "../../test/createTestServices";
import { insertItem, insertProject } from "../../test/insertRecords";
import { openDatabase } from "../database/database";
import { writeRecords } from "../database/writeRecords";
import { createI18n } from "../i18n/createI18n";
import { SearchIndexer } from "./searchIndexer";

/** A project with one bug, both already indexed. */
async function createIndexedDevice() {
  const system = createFakeSystem();
  const services = createTestServices({ system });
  const database = await openDatabase(services);
  const projectId = await insertProject(database);
  const itemId = await insertItem(database, projectId, { tags: ["widget"] });

  const createIndexer = (deviceId = database.deviceId) =>
    new SearchIndexer(
      { ...database, deviceId },
      system.searchIndex,
      services.storage,
      createI18n(),
    );
  const indexer = createIndexer();
  database.subscribe(commit => indexer.recordCommit(commit));
  await indexer.updateIndex();

  return {
    system,
    database,
    projectId,
    itemId,
    indexer,
    createIndexer,
    putEntries: jest.spyOn(system.searchIndex, "putEntries"),
    getTitles: () =>
      [...system.searchEntries.values()].map(entry => entry.title).sort(),
  };
}

test("indexes a bug with its link, project, status and tags", async () => {
  const { system, itemId } = await createIndexedDevice();

  expect(system.searchEntries.get(`fixfinch://item/${itemId}`)).toMatchObject({
    title: "Crash on launch",
    description: "Tide Log · Bug · Open · widget",
  });
});

test("sends only the changed item", async () => {
  const { database, projectId, indexer, putEntries } =
    await createIndexedDevice();
  await insertItem(database, projectId, {
    kind: "feature",
    title: "Moon phases",
  });

  await indexer.updateIndex();

  expect(putEntries.mock.calls).toMatchObject([[[{ title: "Moon phases" }]]]);
});

test("removes a bug that became an idea", async () => {
  const { database, itemId, indexer, getTitles } = await createIndexedDevice();
  await writeRecords(database, writer =>
    writer.update("item", [itemId], { kind: "idea" }),
  );

  await indexer.updateIndex();

  expect(getTitles()).toEqual(["Tide Log"]);
});

test("updates a project's items when it is renamed", async () => {
  const { system, database, projectId, itemId, indexer } =
    await createIndexedDevice();
  await writeRecords(database, writer =>
    writer.update("project", [projectId], { name: "Tides" }),
  );

  await indexer.updateIndex();

  expect(
    system.searchEntries.get(`fixfinch://item/${itemId}`)?.description,
  ).toMatch(/^Tides ·/);
});

test("removes a deleted project with its items", async () => {
  const { database, projectId, indexer, getTitles } =
    await createIndexedDevice();
  await writeRecords(database, writer => writer.delete("project", [projectId]));

  await indexer.updateIndex();

  expect(getTitles()).toEqual([]);
});

test("sends nothing at a launch when the index is current", async () => {
  const { createIndexer, putEntries } = await createIndexedDevice();

  await createIndexer().updateIndex();

  expect(putEntries).not.toHaveBeenCalled();
});

test("catches up at a launch when the app was killed before an update", async () => {
  const { database, itemId, createIndexer, getTitles } =
    await createIndexedDevice();
  await writeRecords(database, writer => writer.delete("item", [itemId]));

  await createIndexer().updateIndex();

  expect(getTitles()).toEqual(["Tide Log"]);
});

test("rebuilds on a device that was restored from a backup", async () => {
  const { system, createIndexer, getTitles } = await createIndexedDevice();
  system.searchEntries.clear();

  await createIndexer("another-device").updateIndex();

  expect(getTitles()).toEqual(["Crash on launch", "Tide Log"]);
});

test("loses no change when the system refuses an update", async () => {
  const { database, projectId, indexer, putEntries, getTitles } =
    await createIndexedDevice();
  await insertItem(database, projectId, { title: "Map is blank" });
  putEntries.mockRejectedValueOnce(new Error("The index is unavailable"));
  await expect(indexer.updateIndex()).rejects.toThrow();

  await indexer.updateIndex();

  expect(getTitles()).toContain("Map is blank");
});
