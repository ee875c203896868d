import { createFakeSystem } from "../../dev/system/createFakeSystem";
import { createSnapshotContext } from "../../test/createSnapshotContext";
import { createTestServices } from "../../test/createTestServices";
import {
  insertComment,
  insertItem,
  insertProject,
} from "../../test/insertRecords";
import { openDatabase } from "../database/database";
import { eraseRecords } from "../database/syncAccount";
import { createI18n } from "../i18n/createI18n";
import { publishChanges } from "./publishChanges";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A project with one bug, both already published. */
async function startPublishing() {
  const system = createFakeSystem();
  const services = createTestServices({ system });
  const database = await openDatabase(services);
  const projectId = await insertProject(database);
  const itemId = await insertItem(database, projectId);
  const publisher = publishChanges(database, services, createI18n(), () =>
    createSnapshotContext(services.clock),
  );
  await jest.runAllTimersAsync();
  return {
    system,
    database,
    projectId,
    itemId,
    publisher,
    publishSnapshot: jest.spyOn(system, "publishSnapshot"),
  };
}

test("publishes the existing records at launch", async () => {
  const { system } = await startPublishing();

  expect(system.snapshot).toMatchObject({
    version: 1,
    projects: [{ name: "Tide Log" }],
  });
  expect(system.searchEntries.size).toBe(2);
});

test("writes one snapshot for a burst of edits", async () => {
  const { system, database, projectId, publishSnapshot } =
    await startPublishing();
  await insertItem(database, projectId);
  await insertItem(database, projectId);

  await jest.runAllTimersAsync();

  expect(publishSnapshot).toHaveBeenCalledTimes(1);
  expect(system.snapshot?.projects[0]?.items).toHaveLength(3);
});

test("does not reload the widgets when nothing in them changed", async () => {
  const { database, itemId, publisher, publishSnapshot } =
    await startPublishing();
  await insertComment(database, itemId);
  publisher.refreshSnapshot();

  await jest.runAllTimersAsync();

  expect(publishSnapshot).not.toHaveBeenCalled();
});

test("clears the snapshot and the index when the device's data is erased", async () => {
  const { system, database } = await startPublishing();

  await database.runTransaction(eraseRecords);
  await jest.runAllTimersAsync();

  expect(system.snapshot?.projects).toEqual([]);
  expect(system.searchEntries.size).toBe(0);
});
