// Real engines against the real server, for what the fake does not model.
import { strFromU8 } from "fflate";
import { v4 as createUuid } from "uuid";
import { connectSampleStore, createFakeStore } from "../../dev/fakeStore";
import {
  insertComment,
  insertItem,
  insertProject,
} from "../../test/insertRecords";
import { startRealServer, type RealServer } from "../../test/realServer";
import { syncDevices, TestDevice } from "../../test/sync/TestDevice";
import { FIELD_LIMITS } from "../api/generated/fieldLimits";
import { getAssetPath } from "../database/assetFiles";
import { writeRecords } from "../database/writeRecords";

let server: RealServer;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

async function launchPair() {
  const { baseUrl: url, readSignInCode } = server;
  const email = `${createUuid()}@example.com`;
  const launchDevice = () =>
    TestDevice.launchSignedIn({ url, fetch, readSignInCode }, email);
  return { deviceA: await launchDevice(), deviceB: await launchDevice() };
}

async function expectConvergence(deviceA: TestDevice, deviceB: TestDevice) {
  expect(await deviceA.countQueued()).toEqual({ pending: 0, failed: 0 });
  expect(await deviceB.readAllEnvelopes()).toEqual(
    await deviceA.readAllEnvelopes(),
  );
}

function putSalesReport({ database }: TestDevice, sizeBytes: number) {
  const row = {
    sku: "s".repeat(400),
    territory: "USA",
    productType: "1",
    units: 1,
    proceeds: "0.7",
    currency: "USD",
    isApproximate: false,
  };
  const rowCount = Math.floor(sizeBytes / (JSON.stringify(row).length + 1));
  const data = {
    vendorHash: "vendor",
    date: "2027-01-08",
    rows: Array(rowCount).fill(row),
  };
  return writeRecords(database, writer =>
    writer.put("salesReport", [{ id: "vendor:2027-01-08", data }]),
  );
}

it("syncs everything that a store refresh writes", async () => {
  const { deviceA, deviceB } = await launchPair();
  const { services, database, clock } = deviceA;
  await connectSampleStore(
    { ...services, fetch: createFakeStore({ clock }).fetch },
    database,
  );

  await syncDevices(deviceA, deviceB);

  await expectConvergence(deviceA, deviceB);
});

it("syncs astral text of the maximum length, and text that held unstorable characters", async () => {
  const { deviceA, deviceB } = await launchPair();
  const { database } = deviceA;
  const { title, body, tagsEntry } = FIELD_LIMITS.ItemData;
  const itemId = await insertItem(database, await insertProject(database), {
    title: "🌊".repeat(title),
    body: "🌊".repeat(body),
    tags: ["🌊".repeat(tagsEntry)],
  });
  await insertComment(database, itemId, "a\u0000b\ud83c\u2028\\u0000\uffff");

  await syncDevices(deviceA, deviceB);

  await expectConvergence(deviceA, deviceB);
});

it("syncs a sales report just under the request limit", async () => {
  const { deviceA, deviceB } = await launchPair();
  await putSalesReport(deviceA, 8_000_000);

  await syncDevices(deviceA, deviceB);

  await expectConvergence(deviceA, deviceB);
});

it("fails a sales report over the request limit and sends what follows it", async () => {
  const { deviceA } = await launchPair();
  await putSalesReport(deviceA, 9_000_000);
  await deviceA.deleteRecord("project", await insertProject(deviceA.database));

  await syncDevices(deviceA);

  expect(await deviceA.countQueued()).toEqual({ pending: 0, failed: 1 });
});

it("brings back the edits, deletes and files that a restored backup lacks", async () => {
  const { deviceA, deviceB } = await launchPair();
  const projectId = await insertProject(deviceA.database);
  const editedId = await insertItem(deviceA.database, projectId);
  const deletedId = await insertItem(deviceA.database, projectId);
  await syncDevices(deviceA, deviceB);
  let assetId = "";

  await server.restoreAfter(async () => {
    await deviceA.updateItem(editedId, { title: "After the backup" });
    await deviceA.deleteRecord("item", deletedId);
    ({ assetId } = await deviceA.attachText(editedId, "log"));
    await syncDevices(deviceA);
  });
  await syncDevices(deviceB);
  expect((await deviceB.readItem(editedId))?.title).toBe("Crash on launch");
  await syncDevices(deviceA, deviceB);

  await expectConvergence(deviceA, deviceB);
  await deviceB.engine.downloadAsset(assetId);
  const bytes = await deviceB.services.files.readBytes(getAssetPath(assetId));
  expect(strFromU8(bytes)).toBe("log");
});
