import { strFromU8 } from "fflate";
import { createPickedFile } from "../../dev/standIns/pickedFile";
import { createSyncedPair } from "../../test/sync/createSyncedPair";
import { syncDevices, TestDevice } from "../../test/sync/TestDevice";
import { getAssetPath } from "../database/assetFiles";
import { applyImport } from "./applyImport";
import { exportProjects } from "./exportProjects";
import { startImportSession } from "./importSession";
import { createCheckpoint } from "./task";

async function exportArchive({ database, services, engine }: TestDevice) {
  const { files } = services;
  const downloadAsset = (assetId: string) => engine.downloadAsset(assetId);
  const { path } = await exportProjects({ database, files, downloadAsset });
  return files.readBytes(path);
}

async function restoreArchive(device: TestDevice, archive: Uint8Array) {
  const { files } = device.services;
  const dependencies = {
    database: device.database,
    files,
    syncRecords: () => device.engine.sync(),
  };
  const file = await createPickedFile(files, "backup.zip", archive);
  const session = await startImportSession(
    dependencies,
    file,
    createCheckpoint(),
  );
  await applyImport(dependencies, session.preview!.batch);
}

it("keeps a restored item after sync, although another device deleted it with a later clock", async () => {
  const { deviceA, deviceB, itemId } = await createSyncedPair();
  const archive = await exportArchive(deviceA);
  deviceB.clock.advance(3_600_000);
  await deviceB.deleteRecord("item", itemId);
  await syncDevices(deviceB, deviceA);

  await restoreArchive(deviceA, archive);
  await syncDevices(deviceA, deviceB);

  expect(await deviceB.readItem(itemId)).toMatchObject({
    title: "Crash on launch",
  });
});

it("keeps a restored item whose deletion this device had not pulled yet", async () => {
  const { deviceA, deviceB, itemId } = await createSyncedPair();
  const archive = await exportArchive(deviceA);
  await deviceB.deleteRecord("item", itemId);
  await syncDevices(deviceB);

  await restoreArchive(deviceA, archive);
  await syncDevices(deviceA, deviceB);

  expect(await deviceB.readItem(itemId)).toMatchObject({
    title: "Crash on launch",
  });
});

it("lets a newer edit on the server beat a backup that replaced an older copy offline", async () => {
  const { server, deviceA, deviceB, itemId } = await createSyncedPair();
  deviceA.clock.advance(60_000);
  await deviceA.updateItem(itemId, { title: "Backed-up title" });
  const archive = await exportArchive(deviceA);
  deviceA.clock.advance(60_000);
  await deviceA.updateItem(itemId, { title: "Newer title" });
  await syncDevices(deviceA);
  deviceB.clock.advance(3_600_000);

  server.isOffline = true;
  await restoreArchive(deviceB, archive);
  server.isOffline = false;
  await syncDevices(deviceB);

  expect(await deviceB.readItem(itemId)).toMatchObject({
    title: "Newer title",
  });
});

it("lets a newer edit on the server beat a backup that was restored before signing in", async () => {
  const { server, deviceA, itemId } = await createSyncedPair();
  const archive = await exportArchive(deviceA);
  deviceA.clock.advance(60_000);
  await deviceA.updateItem(itemId, { title: "Newer title" });
  await syncDevices(deviceA);
  const newDevice = await TestDevice.launch(server);
  newDevice.clock.advance(3_600_000);

  await restoreArchive(newDevice, archive);
  await newDevice.signIn();
  await syncDevices(newDevice);

  expect(await newDevice.readItem(itemId)).toMatchObject({
    title: "Newer title",
  });
});

it("exports an attachment that only another device has", async () => {
  const { server, deviceA, deviceB, itemId } = await createSyncedPair();
  const { assetId } = await deviceA.attachText(itemId, "trace");
  await syncDevices(deviceA, deviceB);
  const newDevice = await TestDevice.launch(server);

  await restoreArchive(newDevice, await exportArchive(deviceB));

  const bytes = await newDevice.services.files.readBytes(getAssetPath(assetId));
  expect(strFromU8(bytes)).toBe("trace");
});
