import { insertItem } from "../../test/insertRecords";
import { createSyncedPair } from "../../test/sync/createSyncedPair";
import { insertItems } from "../../test/sync/insertItems";
import {
  sortEnvelopes,
  syncDevices,
  TEST_EMAIL,
  type TestDevice,
} from "../../test/sync/TestDevice";
import { items } from "../database/schema/tracker";

/** Device B has a conflict, an attachment and a delete to push, and records to pull. */
async function createUnsyncedPair() {
  const pair = await createSyncedPair();
  const { deviceA, deviceB, projectId, itemId } = pair;
  await deviceB.updateItem(itemId, { body: "Losing edit" });
  await deviceB.attachText(itemId, "log");
  await deviceB.deleteRecord(
    "item",
    await insertItem(deviceB.database, projectId),
  );
  deviceA.clock.advance(60_000);
  await deviceA.updateItem(itemId, { body: "Winning edit" });
  await insertItems(deviceA.database, projectId, 2);
  await syncDevices(deviceA);
  return pair;
}

it("loses nothing when the app is killed between any two steps of a sync", async () => {
  let stepCount = 0;
  for (let wasKilled = true; wasKilled; stepCount++) {
    const { server, deviceB } = await createUnsyncedPair();
    deviceB.killAfterSteps(stepCount);
    await deviceB.engine.sync();
    wasKilled = deviceB.isKilled;

    await deviceB.restart();
    await syncDevices(deviceB);

    const { records, assets } = server.getAccount(TEST_EMAIL)!;
    expect({
      stepCount,
      records: await deviceB.readAllEnvelopes(),
      queued: await deviceB.countQueued(),
      conflictCopies: await deviceB.listConflictCopies(),
      assetCount: assets.size,
    }).toEqual({
      stepCount,
      records: sortEnvelopes(records),
      queued: { pending: 0, failed: 0 },
      conflictCopies: [
        expect.objectContaining({
          losingRecord: expect.objectContaining({
            data: expect.objectContaining({ body: "Losing edit" }),
          }),
        }),
      ],
      assetCount: 1,
    });
  }
  expect(stepCount).toBeGreaterThan(30);
}, 180_000);

describe("when the disk is full", () => {
  /** SQLite fails with SQLITE_FULL past `max_page_count`, which cannot go below the current size. */
  function limitDatabasePages(device: TestDevice, pageCount: number) {
    return device.connection.execute(`pragma max_page_count = ${pageCount}`);
  }

  async function pullOntoFullDisk() {
    const { deviceA, deviceB, projectId } = await createSyncedPair();
    await insertItems(deviceA.database, projectId, 200);
    await syncDevices(deviceA);
    await limitDatabasePages(deviceB, 1);
    await deviceB.engine.sync();
    return deviceB;
  }

  it("reports a storage failure and keeps the data that it had", async () => {
    const device = await pullOntoFullDisk();

    expect(device.status).toMatchObject({
      isSignedIn: true,
      failure: { kind: "storage" },
    });
    expect(await device.database.reader.$count(items)).toBe(1);
  });

  it("pulls the same page again once there is space", async () => {
    const device = await pullOntoFullDisk();

    await limitDatabasePages(device, 1_000_000);
    await syncDevices(device);

    expect(await device.database.reader.$count(items)).toBe(201);
  });
});
