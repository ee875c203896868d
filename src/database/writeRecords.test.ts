import { insertGeneratedItems } from "../../dev/sampleData/loadLargeData";
import { openTestDatabase } from "../../test/createTestServices";
import {
  insertComment,
  insertItem,
  insertProject,
} from "../../test/insertRecords";
import { createTestClock } from "../../test/testClock";
import { getRecordData, readEnvelopes, readRecord } from "./readRecords";
import { items } from "./schema/tracker";
import { RecordNotFoundError, writeRecords } from "./writeRecords";

async function setUpItem(fields = {}) {
  const clock = createTestClock("2027-01-10T09:00:00.000Z");
  const database = await openTestDatabase({ clock });
  const projectId = await insertProject(database);
  const itemId = await insertItem(database, projectId, fields);
  return {
    clock,
    database,
    projectId,
    itemId,
    readItem: () => readRecord(database.reader, "item", itemId),
    updateItem: changes =>
      writeRecords(database, writer =>
        writer.update("item", [itemId], changes),
      ),
  };
}

it("returns each field with the type that it was written with", async () => {
  const fields = {
    title: "123",
    body: '["a"]',
    tags: ["ui", "1"],
    effort: 3,
    staged: true,
    severity: null,
  };
  const { readItem } = await setUpItem(fields);
  expect(await readItem()).toMatchObject(fields);
});

it("marks an edit as pending, with this device's edit time", async () => {
  const { database, readItem } = await setUpItem();
  expect(await readItem()).toMatchObject({
    syncState: "pending",
    editTimes: { [database.deviceId]: "2027-01-10T09:00:00.000Z" },
  });
});

it("dates an edit after the previous copy when the clock went back", async () => {
  const { clock, readItem, updateItem } = await setUpItem();
  clock.set("2027-01-10T08:00:00.000Z");
  await updateItem({ title: "Renamed" });
  expect((await readItem()).updatedAt).toBe("2027-01-10T09:00:00.001Z");
});

it("skips a write that changes nothing", async () => {
  const { database, itemId, readItem } = await setUpItem();
  const data = getRecordData(await readItem());
  expect(
    await writeRecords(database, writer =>
      writer.put("item", [{ id: itemId, data }]),
    ),
  ).toBe(0);
});

it("removes text that the server cannot store", async () => {
  const { readItem } = await setUpItem({ title: "a\u0000b\ud83dc 🐦" });
  expect((await readItem()).title).toBe("abc 🐦");
});

it("rolls back every write when the operation throws", async () => {
  const { database, itemId, readItem } = await setUpItem();
  const write = writeRecords(database, async writer => {
    await writer.update("item", [itemId], { title: "Renamed" });
    throw new Error("Interrupted");
  });
  await expect(write).rejects.toThrow("Interrupted");
  expect((await readItem()).title).toBe("Crash on launch");
});

it("leaves tombstones for a deleted project's descendants", async () => {
  const { database, projectId, itemId } = await setUpItem();
  const commentId = await insertComment(database, itemId);
  await writeRecords(database, writer => writer.delete("project", [projectId]));
  const envelopes = await readEnvelopes(database.reader, "comment", [
    commentId,
  ]);
  expect(envelopes.get(commentId)).toMatchObject({ deleted: true, data: null });
});

it("refuses to update a deleted record", async () => {
  const { database, itemId, updateItem } = await setUpItem();
  await writeRecords(database, writer => writer.delete("item", [itemId]));
  await expect(updateItem({ title: "Renamed" })).rejects.toThrow(
    RecordNotFoundError,
  );
});

it("tells subscribers which records a commit changed", async () => {
  const { database, itemId, updateItem } = await setUpItem();
  const listener = jest.fn();
  database.subscribe(listener);
  await updateItem({ title: "Renamed" });
  expect(listener.mock.calls).toEqual([
    [
      {
        changedIds: new Map([["item", new Set([itemId])]]),
        hasLocalEdits: true,
      },
    ],
  ]);
});

it("deletes every item of a project that takes several batches", async () => {
  const { database, projectId } = await setUpItem();
  await insertGeneratedItems(database, projectId, 450);
  await writeRecords(database, writer => writer.delete("project", [projectId]));
  expect(await database.reader.$count(items)).toBe(0);
});
