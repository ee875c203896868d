import { strFromU8, strToU8 } from "fflate";
import { v4 as createUuid } from "uuid";
import { insertProject } from "../../test/insertRecords";
import { createSyncedPair } from "../../test/sync/createSyncedPair";
import {
  syncDevices,
  TEST_EMAIL,
  type TestDevice,
} from "../../test/sync/TestDevice";
import { HttpError } from "../api/errors";
import { getAssetPath } from "../database/assetFiles";
import { readRecord } from "../database/readRecords";
import { TEMPORARY_DIRECTORY } from "../platform/files";
import { removeExpiredAssets, UNUSED_ASSET_RETENTION_MS } from "./localFiles";

const UPLOADS = /^PUT \/assets/;

function readAttachment(device: TestDevice, id: string) {
  return readRecord(device.database.reader, "attachment", id);
}

async function createSyncedAttachment() {
  const pair = await createSyncedPair();
  const attachment = await pair.deviceA.attachText(
    pair.itemId,
    "Thread 0 crashed",
  );
  await syncDevices(pair.deviceA, pair.deviceB);
  pair.server.requests.length = 0;
  return { ...pair, ...attachment };
}

describe("uploads", () => {
  it("holds a record back until its file is uploaded", async () => {
    const { server, deviceA, deviceB, itemId } = await createSyncedPair();
    server.refusal = { status: 503, pattern: UPLOADS };
    const { id } = await deviceA.attachText(itemId, "log");

    await deviceA.engine.sync();
    await syncDevices(deviceB);

    expect(await readAttachment(deviceB, id)).toBeNull();
  });

  it("syncs other records while an upload is in progress", async () => {
    const { deviceA, deviceB, itemId } = await createSyncedPair();
    await deviceA.attachText(itemId, "log");
    let titleDuringUpload: string | undefined;
    deviceA.interceptRequest = async (request, send) => {
      if (request.url.includes("/assets/")) {
        const pushed = new Promise(resolve =>
          deviceA.database.subscribe(
            commit => commit.hasLocalEdits || resolve(null),
          ),
        );
        await deviceA.updateItem(itemId, { title: "Edited meanwhile" });
        deviceA.engine.sync();
        await pushed;
        await syncDevices(deviceB);
        titleDuringUpload = (await deviceB.readItem(itemId))?.title;
      }
      return send();
    };

    await syncDevices(deviceA);

    expect(titleDuringUpload).toBe("Edited meanwhile");
  });

  it("uploads a file once when two records share it", async () => {
    const { server, deviceA, itemId } = await createSyncedPair();
    const { assetId } = await deviceA.attachText(itemId, "icon");
    await insertProject(deviceA.database, { iconAssetId: assetId });

    await syncDevices(deviceA);

    expect(
      server.requests.filter(request => request.method === "PUT"),
    ).toHaveLength(1);
  });

  it("marks the record as failed when the server refuses its file", async () => {
    const { server, deviceA, itemId } = await createSyncedPair();
    server.refusal = { status: 413, pattern: UPLOADS };
    const { id } = await deviceA.attachText(itemId, "log");

    await syncDevices(deviceA);

    expect((await readAttachment(deviceA, id))?.syncState).toBe("failed");
  });

  it("uploads a refused file when the user retries", async () => {
    const { server, deviceA, itemId } = await createSyncedPair();
    server.refusal = { status: 413, pattern: UPLOADS };
    const { assetId } = await deviceA.attachText(itemId, "log");
    await syncDevices(deviceA);

    server.refusal = undefined;
    await deviceA.engine.syncAndRetryFailed();

    expect(server.getAccount(TEST_EMAIL)?.assets.has(assetId)).toBe(true);
    expect(await deviceA.countQueued()).toEqual({ pending: 0, failed: 0 });
  });
});

describe("downloads", () => {
  it("stores the file on demand", async () => {
    const { deviceB, assetId } = await createSyncedAttachment();

    await deviceB.engine.downloadAsset(assetId);

    const bytes = await deviceB.services.files.readBytes(getAssetPath(assetId));
    expect(strFromU8(bytes)).toBe("Thread 0 crashed");
  });

  it("shares one request between callers", async () => {
    const { server, deviceB, assetId } = await createSyncedAttachment();

    await Promise.all([
      deviceB.engine.downloadAsset(assetId),
      deviceB.engine.downloadAsset(assetId),
    ]);

    expect(server.requests).toHaveLength(1);
  });

  it("leaves no file behind when it fails", async () => {
    const { server, deviceB, assetId } = await createSyncedAttachment();
    server.refusal = { status: 502 };

    await expect(deviceB.engine.downloadAsset(assetId)).rejects.toThrow(
      HttpError,
    );

    expect(await deviceB.hasAssetFile(assetId)).toBe(false);
    expect(await deviceB.services.files.listFiles(TEMPORARY_DIRECTORY)).toEqual(
      [],
    );
  });
});

describe("a confirmed delete", () => {
  it("removes the record's file", async () => {
    const { deviceA, id, assetId } = await createSyncedAttachment();
    await deviceA.deleteRecord("attachment", id);

    await syncDevices(deviceA);

    expect(await deviceA.hasAssetFile(assetId)).toBe(false);
  });

  it("keeps a file that another record refers to", async () => {
    const { deviceA, id, assetId } = await createSyncedAttachment();
    await insertProject(deviceA.database, { iconAssetId: assetId });
    await deviceA.deleteRecord("attachment", id);

    await syncDevices(deviceA);

    expect(await deviceA.hasAssetFile(assetId)).toBe(true);
  });
});

describe("cleanup", () => {
  async function createUnusedFile() {
    const { deviceA: device } = await createSyncedPair();
    const assetId = createUuid();
    await device.services.files.writeBytes(
      getAssetPath(assetId),
      strToU8("image"),
    );
    return { device, assetId };
  }

  async function cleanTwice(device: TestDevice, intervalMs: number) {
    await removeExpiredAssets(device.database, device.services);
    device.clock.advance(intervalMs);
    await removeExpiredAssets(device.database, device.services);
  }

  it("removes a file that has been unused for a day", async () => {
    const { device, assetId } = await createUnusedFile();

    await cleanTwice(device, UNUSED_ASSET_RETENTION_MS);

    expect(await device.hasAssetFile(assetId)).toBe(false);
  });

  it("spares a recent import", async () => {
    const { device, assetId } = await createUnusedFile();

    await cleanTwice(device, UNUSED_ASSET_RETENTION_MS - 1);

    expect(await device.hasAssetFile(assetId)).toBe(true);
  });

  it("spares a file that a draft refers to", async () => {
    const { device, assetId } = await createUnusedFile();
    device.services.storage.set(
      "draft:item:new",
      JSON.stringify({ files: [{ assetId }] }),
    );

    await cleanTwice(device, UNUSED_ASSET_RETENTION_MS);

    expect(await device.hasAssetFile(assetId)).toBe(true);
  });
});
