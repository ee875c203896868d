import {
  insertComment,
  insertItem,
  insertProject,
} from "../../test/insertRecords";
import { createSyncedPair } from "../../test/sync/createSyncedPair";
import { syncDevices } from "../../test/sync/TestDevice";
import { readRecord } from "../database/readRecords";
import {
  countRecoveredEdits,
  listOrphans,
  moveOrphan,
  restoreConflictCopy,
} from "../database/queries/recoveredEdits";
import { writeRecords } from "../database/writeRecords";

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const WEEK_MS = 7 * 24 * HOUR_MS;

describe("clocks", () => {
  it("delivers an edit made at 10:22 and uploaded at 10:25 to a device that synced at 10:24", async () => {
    const { deviceA, deviceB, projectId, itemId } = await createSyncedPair();
    deviceA.clock.set("2027-01-10T10:22:00.000Z");
    await deviceA.updateItem(itemId, { title: "Edited at 10:22" });
    deviceB.clock.set("2027-01-10T10:24:00.000Z");
    await insertItem(deviceB.database, projectId);
    await syncDevices(deviceB);

    deviceA.clock.set("2027-01-10T10:25:00.000Z");
    await syncDevices(deviceA, deviceB);

    expect((await deviceB.readItem(itemId))?.title).toBe("Edited at 10:22");
  });

  it("keeps an edit made on a device that is one hour behind", async () => {
    const { deviceA, deviceB, itemId } = await createSyncedPair();
    deviceB.clock.advance(-HOUR_MS);

    await deviceB.updateItem(itemId, { title: "Edited an hour behind" });
    await syncDevices(deviceB, deviceA);

    expect((await deviceA.readItem(itemId))?.title).toBe(
      "Edited an hour behind",
    );
    expect(await deviceA.listConflictCopies()).toEqual([]);
  });
});

describe("concurrent edits", () => {
  async function editTitleThenBody() {
    const pair = await createSyncedPair();
    const { deviceA, deviceB, itemId } = pair;
    await deviceA.updateItem(itemId, { title: "Title from A" });
    deviceB.clock.advance(MINUTE_MS);
    await deviceB.updateItem(itemId, { body: "Body from B" });
    await syncDevices(deviceB, deviceA, deviceB);
    return pair;
  }

  it("converges on the later edit, whichever is pushed last", async () => {
    const { deviceA, deviceB, itemId } = await editTitleThenBody();

    expect(await deviceA.readItem(itemId)).toMatchObject({
      title: "Crash on launch",
      body: "Body from B",
    });
    expect(await deviceA.readAllEnvelopes()).toEqual(
      await deviceB.readAllEnvelopes(),
    );
  });

  it("has both a title edit from A and a body edit from B once the title is restored", async () => {
    const { deviceA, deviceB, itemId } = await editTitleThenBody();

    const [copy] = await deviceB.listConflictCopies();
    await restoreConflictCopy(deviceB.database, copy!.id, ["title"]);
    await syncDevices(deviceB, deviceA);

    expect(await deviceA.readItem(itemId)).toMatchObject({
      title: "Title from A",
      body: "Body from B",
    });
    expect(await deviceA.listConflictCopies()).toEqual([]);
  });

  it("converges without a conflict copy when two devices write one natural key", async () => {
    const { deviceA, deviceB, projectId, itemId } = await createSyncedPair();
    const id = `${projectId}:review:a/b?c#d`;
    const entry = {
      projectId,
      source: "review",
      sourceRef: "a/b?c#d",
      dismissedAt: null,
    } as const;
    await writeRecords(deviceA.database, writer =>
      writer.put("triageEntry", [{ id, data: { ...entry, itemId } }]),
    );
    await writeRecords(deviceB.database, writer =>
      writer.put("triageEntry", [{ id, data: { ...entry, itemId: null } }]),
    );

    await syncDevices(deviceA, deviceB, deviceA);

    expect(await deviceB.readAllEnvelopes()).toEqual(
      await deviceA.readAllEnvelopes(),
    );
    expect(await deviceB.listConflictCopies()).toEqual([]);
  });
});

describe("deletes", () => {
  it("keeps a deletion when a device returns after five weeks and sends everything", async () => {
    const { deviceA, deviceB, itemId } = await createSyncedPair();
    await deviceA.deleteRecord("item", itemId);
    await syncDevices(deviceA);

    deviceB.clock.advance(5 * WEEK_MS);
    await deviceB.engine.resyncEverything();
    await syncDevices(deviceA);

    expect([
      await deviceA.readItem(itemId),
      await deviceB.readItem(itemId),
    ]).toEqual([null, null]);
    expect(await deviceB.listConflictCopies()).toEqual([]);
  });

  it("revives a deleted item from the edit that the delete beat", async () => {
    const { deviceA, deviceB, itemId } = await createSyncedPair();
    await deviceB.updateItem(itemId, { body: "Steps to reproduce" });
    deviceA.clock.advance(MINUTE_MS);
    await deviceA.deleteRecord("item", itemId);
    await syncDevices(deviceA, deviceB);

    const [copy] = await deviceB.listConflictCopies();
    await restoreConflictCopy(deviceB.database, copy!.id, []);
    await syncDevices(deviceB, deviceA);

    expect((await deviceA.readItem(itemId))?.body).toBe("Steps to reproduce");
  });

  it("lists a comment on an item that another device deleted as an orphan", async () => {
    const { deviceA, deviceB, itemId } = await createSyncedPair();
    const commentId = await insertComment(deviceB.database, itemId);
    await deviceA.deleteRecord("item", itemId);

    await syncDevices(deviceA, deviceB, deviceA);

    expect(await listOrphans(deviceA.database.reader, 10)).toMatchObject([
      { type: "comment", record: { id: commentId } },
    ]);
  });

  it("moves an orphaned item into another project", async () => {
    const { deviceA, deviceB, projectId } = await createSyncedPair();
    const orphanId = await insertItem(deviceB.database, projectId);
    await deviceA.deleteRecord("project", projectId);
    await syncDevices(deviceA, deviceB);
    const { database } = deviceB;
    const otherProjectId = await insertProject(database);

    const [orphan] = await listOrphans(database.reader, 10);
    await moveOrphan(database, orphan!, otherProjectId);

    expect(
      (await readRecord(database.reader, "item", orphanId))?.projectId,
    ).toBe(otherProjectId);
    expect(await countRecoveredEdits(database.reader)).toBe(0);
  });
});
