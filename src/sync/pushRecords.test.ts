import {
  insertComment,
  insertItem,
  insertProject,
} from "../../test/insertRecords";
import { createSyncedPair } from "../../test/sync/createSyncedPair";
import { insertItems } from "../../test/sync/insertItems";
import { syncDevices, type TestDevice } from "../../test/sync/TestDevice";
import { REQUEST_TIMEOUT_MS } from "../api/ApiClient";
import { tombstones } from "../database/schema/sync";
import type { Envelope } from "../domain/records";

function recordBatches(device: TestDevice) {
  const batches: Envelope[][] = [];
  device.interceptRequest = async (request, send) => {
    if (request.url.endsWith("/records/batch")) {
      batches.push((await request.clone().json()).records);
    }
    return send();
  };
  return batches;
}

afterEach(() => jest.useRealTimers());

it("clears the pending marker once the server has the edit", async () => {
  const { deviceA, itemId } = await createSyncedPair();
  await deviceA.updateItem(itemId, { title: "Edited" });

  await syncDevices(deviceA);

  expect((await deviceA.readItem(itemId))?.syncState).toBe("synced");
});

it("keeps the edit pending while the server is unreachable", async () => {
  const { server, deviceA, itemId } = await createSyncedPair();
  server.isOffline = true;
  await deviceA.updateItem(itemId, { title: "Edited" });

  await deviceA.engine.sync();

  expect((await deviceA.readItem(itemId))?.syncState).toBe("pending");
  expect(deviceA.status.failure).toEqual({ kind: "network", count: 1 });
});

it("sends parents before children", async () => {
  const { deviceA } = await createSyncedPair();
  const batches = recordBatches(deviceA);
  const { database } = deviceA;
  await insertComment(
    database,
    await insertItem(database, await insertProject(database)),
  );

  await syncDevices(deviceA);

  expect(batches.flat().map(record => record.type)).toEqual([
    "project",
    "item",
    "comment",
  ]);
});

it("sends the tombstones of children before their parents", async () => {
  const { deviceA, projectId, itemId } = await createSyncedPair();
  const batches = recordBatches(deviceA);
  await insertComment(deviceA.database, itemId);
  await deviceA.deleteRecord("project", projectId);

  await syncDevices(deviceA);

  expect(batches.flat().map(record => record.type)).toEqual([
    "comment",
    "item",
    "project",
  ]);
});

it("cuts a batch at 500 records", async () => {
  const { deviceA, projectId } = await createSyncedPair();
  const batches = recordBatches(deviceA);
  await insertItems(deviceA.database, projectId, 501);

  await syncDevices(deviceA);

  expect(batches.map(batch => batch.length)).toEqual([500, 1]);
});

it("cuts a batch at 1 MB of UTF-8", async () => {
  const { deviceA, projectId } = await createSyncedPair();
  const batches = recordBatches(deviceA);
  await insertItems(deviceA.database, projectId, 4, {
    body: "潮".repeat(100_000),
  });

  await syncDevices(deviceA);

  expect(batches.map(batch => batch.length)).toEqual([3, 1]);
});

it("delivers a record that takes longer than the request timeout to send", async () => {
  const { server, deviceA, itemId } = await createSyncedPair();
  await deviceA.updateItem(itemId, { body: "潮".repeat(100_000) });
  jest.useFakeTimers();
  deviceA.interceptRequest = (request, send) => {
    server.latencyMs = request.method === "GET" ? 0 : 2 * REQUEST_TIMEOUT_MS;
    return send();
  };

  await Promise.all([
    deviceA.engine.sync(),
    jest.advanceTimersByTimeAsync(3 * REQUEST_TIMEOUT_MS),
  ]);

  expect((await deviceA.readItem(itemId))?.syncState).toBe("synced");
});

it("leaves a record pending that was edited while its push was in flight", async () => {
  const { deviceA, itemId } = await createSyncedPair();
  await deviceA.updateItem(itemId, { title: "First edit" });
  deviceA.interceptRequest = async (_request, send) => {
    await deviceA.updateItem(itemId, { title: "Second edit" });
    return send();
  };

  await syncDevices(deviceA);

  expect(await deviceA.readItem(itemId)).toMatchObject({
    title: "Second edit",
    syncState: "pending",
  });
});

it("creates no conflict copy when a push is repeated after a lost response", async () => {
  const { deviceA, itemId } = await createSyncedPair();
  await deviceA.updateItem(itemId, { title: "Edited" });
  deviceA.interceptRequest = async (_request, send) => {
    await send();
    throw new TypeError("The response was lost");
  };
  await deviceA.engine.sync();

  deviceA.interceptRequest = (_request, send) => send();
  await syncDevices(deviceA);

  expect(await deviceA.countQueued()).toEqual({ pending: 0, failed: 0 });
  expect(await deviceA.listConflictCopies()).toEqual([]);
});

it("marks an invalid record as failed and delivers the rest of its batch", async () => {
  const { deviceA, deviceB, projectId } = await createSyncedPair();
  const invalidId = await insertItem(deviceA.database, projectId, {
    title: "x".repeat(501),
  });
  const validId = await insertItem(deviceA.database, projectId);

  await syncDevices(deviceA, deviceB);

  expect((await deviceA.readItem(invalidId))?.syncState).toBe("failed");
  expect(await deviceB.readItem(validId)).not.toBeNull();
});

it("purges the data of a confirmed delete and keeps its tombstone", async () => {
  const { deviceA, itemId } = await createSyncedPair();
  await deviceA.deleteRecord("item", itemId);

  await syncDevices(deviceA);

  expect(await deviceA.database.reader.select().from(tombstones)).toMatchObject(
    [{ id: itemId, syncState: "synced", deletedData: null }],
  );
});
