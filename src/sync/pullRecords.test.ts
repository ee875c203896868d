import { insertItem } from "../../test/insertRecords";
import { createSyncedPair } from "../../test/sync/createSyncedPair";
import { insertItems } from "../../test/sync/insertItems";
import { syncDevices, TEST_EMAIL } from "../../test/sync/TestDevice";
import { REQUEST_TIMEOUT_MS } from "../api/ApiClient";
import { items } from "../database/schema/tracker";
import type { RecordType } from "../domain/records";

afterEach(() => jest.useRealTimers());

it("follows every page and reports progress between them", async () => {
  const { deviceA, deviceB, projectId } = await createSyncedPair();
  await insertItems(deviceA.database, projectId, 2100);
  const pulledCounts = new Set<number>();
  deviceB.engine.status.subscribe(status =>
    pulledCounts.add(status.pulledCount),
  );

  await syncDevices(deviceA, deviceB);

  expect(await deviceB.database.reader.$count(items)).toBe(2101);
  expect([...pulledCounts]).toEqual([0, 1000, 2000]);
});

it("does not overwrite an edit made while the page was in flight", async () => {
  const { deviceA, deviceB, itemId } = await createSyncedPair();
  deviceA.clock.advance(60_000);
  await deviceA.updateItem(itemId, { title: "From A" });
  deviceB.interceptRequest = async (_request, send) => {
    await deviceB.updateItem(itemId, { title: "Unsent" });
    return send();
  };

  await syncDevices(deviceA, deviceB);

  expect((await deviceB.readItem(itemId))?.title).toBe("Unsent");
});

it("reports no change when it pulls the device's own records", async () => {
  const { deviceA, itemId } = await createSyncedPair();
  await deviceA.updateItem(itemId, { title: "Edited" });
  const onCommit = jest.fn();
  deviceA.interceptRequest = (request, send) => {
    if (request.method === "GET") {
      deviceA.database.subscribe(onCommit);
    }
    return send();
  };

  await syncDevices(deviceA);

  expect(onCommit).not.toHaveBeenCalled();
});

it("stores text with quotes, escapes and emoji unchanged", async () => {
  const { deviceA, deviceB, itemId } = await createSyncedPair();
  const changes = { body: "{\"a\": '\\n'}\n\t🌊 潮", tags: ['"', "\\"] };
  await deviceA.updateItem(itemId, changes);

  await syncDevices(deviceA, deviceB);

  expect(await deviceB.readItem(itemId)).toMatchObject(changes);
});

it("skips a record of an unknown type", async () => {
  const { server, deviceA, deviceB, projectId } = await createSyncedPair();
  const [record] = await deviceA.readAllEnvelopes();
  server
    .getAccount(TEST_EMAIL)!
    .writeRecord({ ...record!, type: "milestone" as RecordType });
  const laterId = await insertItem(deviceA.database, projectId);

  await syncDevices(deviceA, deviceB);

  expect(await deviceB.readItem(laterId)).not.toBeNull();
});

it("asks for a smaller page after a timeout", async () => {
  const { server, deviceB } = await createSyncedPair();
  jest.useFakeTimers();
  server.latencyMs = 2 * REQUEST_TIMEOUT_MS;
  await Promise.all([
    deviceB.engine.sync(),
    jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS),
  ]);
  server.latencyMs = 0;

  await syncDevices(deviceB);

  expect(server.requests.at(-1)?.url).toContain("limit=250");
});

describe("after the server is restored from a backup", () => {
  it("sends the records, tombstones and assets that the backup lacks", async () => {
    const { server, deviceA, projectId, itemId } = await createSyncedPair();
    const backup = server.createBackup();
    const { assetId } = await deviceA.attachText(
      await insertItem(deviceA.database, projectId),
      "log",
    );
    await deviceA.deleteRecord("item", itemId);
    await syncDevices(deviceA);

    server.restoreBackup(backup);
    await syncDevices(deviceA);

    const { records, assets } = server.getAccount(TEST_EMAIL)!;
    expect(records).toEqual(
      expect.arrayContaining(await deviceA.readAllEnvelopes()),
    );
    expect(assets.has(assetId)).toBe(true);
  });

  it("pulls the records that lie behind its old cursor", async () => {
    const { server, deviceA, deviceB, projectId } = await createSyncedPair();
    const backup = server.createBackup();
    await insertItems(deviceB.database, projectId, 10);
    await syncDevices(deviceB);
    server.restoreBackup(backup);
    const newId = await insertItem(deviceA.database, projectId);

    await syncDevices(deviceA, deviceB);

    expect(await deviceB.readItem(newId)).not.toBeNull();
  });
});
