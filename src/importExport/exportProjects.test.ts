import { strToU8 } from "fflate";
import { createMemoryFiles } from "../../dev/standIns/memoryFiles";
import {
  createImportExportDevice,
  unzipTexts,
} from "../../test/importExportDevice";
import {
  insertComment,
  insertItem,
  insertProject,
  insertRelease,
} from "../../test/insertRecords";
import { getAssetPath } from "../database/assetFiles";
import { exportProjects } from "./exportProjects";
import { MEGABYTE } from "./limits";
import { TaskCancelledError } from "./task";

async function createDeviceWithItem(files = createMemoryFiles()) {
  const device = await createImportExportDevice({ files });
  const projectId = await insertProject(device.database);
  const itemId = await insertItem(device.database, projectId, {
    body: "Happens after the update.",
    severity: "critical",
    tags: ["startup"],
  });
  return { ...device, projectId, itemId };
}

it("writes a directory for each project and a file for each item and release", async () => {
  const device = await createDeviceWithItem();
  await insertRelease(device.database, device.projectId);
  await insertProject(device.database, { name: "Loaf Timer" });

  const paths = Object.keys(unzipTexts(await device.exportArchive()));

  expect(paths.sort()).toEqual([
    "loaf-timer/project.md",
    "tide-log/items/crash-on-launch.md",
    "tide-log/project.md",
    "tide-log/releases/2.4.md",
  ]);
});

it("writes an item as front matter, body and comments", async () => {
  const { database, exportArchive, itemId, projectId } =
    await createDeviceWithItem();
  const commentId = await insertComment(database, itemId);

  const texts = unzipTexts(await exportArchive());

  expect(texts["tide-log/items/crash-on-launch.md"]).toBe(`---
title: Crash on launch
kind: bug
status: open
severity: critical
priority: p2
tags:
  - startup
platforms: []
effort: null
staged: false
releaseId: null
source: manual
sourceRef: null
createdAt: "2027-01-10T09:00:00.000Z"
updatedAt: "2027-01-10T09:00:00.000Z"
id: ${itemId}
projectId: ${projectId}
---

Happens after the update.

<!-- fixfinch:comment id=${commentId} createdAt=2027-01-10T09:00:00.000Z updatedAt=2027-01-10T09:00:00.000Z -->
## Comment, 2027-01-10 09:00 UTC

Only in Low Power Mode
`);
});

it("exports only the chosen project", async () => {
  const device = await createDeviceWithItem();
  const otherId = await insertProject(device.database, { name: "Loaf Timer" });

  const texts = unzipTexts(await device.exportArchive(otherId));

  expect(Object.keys(texts)).toEqual(["loaf-timer/project.md"]);
});

it("exports the same bytes for unchanged data", async () => {
  const device = await createDeviceWithItem();
  await device.insertAttachment(device.itemId, "log.txt", strToU8("trace"));
  const firstArchive = await device.exportArchive();
  device.clock.advance(86_400_000);

  expect(await device.exportArchive()).toEqual(firstArchive);
});

it("gives every item a name that is safe and unique on any file system", async () => {
  const device = await createImportExportDevice();
  const projectId = await insertProject(device.database, { name: "NUL" });
  const titles = ["a", "A", "../x", "CON", "com1.2", "🐦", "文".repeat(300)];
  for (const title of titles) {
    await insertItem(device.database, projectId, { title });
    device.clock.advance(1);
  }

  const paths = Object.keys(unzipTexts(await device.exportArchive()));

  expect(paths.map(path => path.replace(/[0-9a-f]{8}/g, "ID"))).toEqual([
    "nul-ID/project.md",
    "nul-ID/items/a.md",
    "nul-ID/items/a-ID.md",
    "nul-ID/items/x.md",
    "nul-ID/items/con-ID.md",
    "nul-ID/items/com1-2.md",
    "nul-ID/items/ID.md",
    `nul-ID/items/${"文".repeat(48)}.md`,
  ]);
});

it("links an attachment by a relative path", async () => {
  const device = await createDeviceWithItem();
  await device.insertAttachment(device.itemId, "Größe 1.PNG", strToU8("png"));

  const texts = unzipTexts(await device.exportArchive());

  expect(texts["tide-log/attachments/grosse-1.png"]).toBe("png");
  expect(texts["tide-log/items/crash-on-launch.md"]).toContain(
    "![Größe 1.PNG](../attachments/grosse-1.png)",
  );
});

describe("an attachment that is not on the device", () => {
  async function createDeviceWithRemoteAttachment() {
    const device = await createDeviceWithItem();
    const assetId = await device.insertAttachment(
      device.itemId,
      "log.txt",
      strToU8("trace"),
    );
    await device.files.remove(getAssetPath(assetId));
    return device;
  }

  it("is downloaded", async () => {
    const { database, files } = await createDeviceWithRemoteAttachment();
    const downloadAsset = (assetId: string) =>
      files.writeBytes(getAssetPath(assetId), strToU8("trace"));

    const { path } = await exportProjects({ database, files, downloadAsset });

    expect(unzipTexts(await files.readBytes(path))).toMatchObject({
      "tide-log/attachments/log.txt": "trace",
    });
  });

  it("is named as missing when the download fails", async () => {
    const device = await createDeviceWithRemoteAttachment();

    const { path, missingFiles } = await exportProjects(device);

    expect(missingFiles).toEqual([
      { fileName: "log.txt", ownerName: "Crash on launch" },
    ]);
    expect(unzipTexts(await device.files.readBytes(path))).toMatchObject({
      "tide-log/items/crash-on-launch.md": expect.stringContaining(
        "log.txt (missing from this export)",
      ),
    });
  });
});

it("never writes a whole large attachment at once", async () => {
  const device = await createDeviceWithItem();
  const bytes = new Uint8Array(4 * MEGABYTE);
  await device.insertAttachment(device.itemId, "video.mov", bytes);
  const appendBytes = jest.spyOn(device.files, "appendBytes");

  await exportProjects(device);

  const chunkSizes = appendBytes.mock.calls.map(([, chunk]) => chunk.length);
  expect(Math.max(...chunkSizes)).toBeLessThan(MEGABYTE);
});

it("leaves no archive behind when it is cancelled", async () => {
  const contents = new Map();
  const device = await createDeviceWithItem(createMemoryFiles(contents));
  const bytes = new Uint8Array(MEGABYTE);
  await device.insertAttachment(device.itemId, "video.mov", bytes);
  const controller = new AbortController();
  const { appendBytes } = device.files;
  device.files.appendBytes = (path, chunk) => {
    controller.abort();
    return appendBytes(path, chunk);
  };

  await expect(
    exportProjects(device, { signal: controller.signal }),
  ).rejects.toThrow(TaskCancelledError);

  expect([...contents.keys()].join()).not.toContain(".zip");
});

it("holds nothing from the keychain or the preferences", async () => {
  const device = await createDeviceWithItem();
  await device.services.keychain.setSecret("session", "secret-value");
  device.services.storage.set("draft", "secret-value");

  const texts = unzipTexts(await device.exportArchive());

  expect(JSON.stringify(texts)).not.toContain("secret-value");
});

it("can be cancelled while a download is in progress", async () => {
  const device = await createDeviceWithItem();
  const assetId = await device.insertAttachment(
    device.itemId,
    "log.txt",
    strToU8("trace"),
  );
  await device.files.remove(getAssetPath(assetId));
  const controller = new AbortController();
  const downloadAsset = () => new Promise(() => controller.abort());

  await expect(
    exportProjects({ ...device, downloadAsset }, { signal: controller.signal }),
  ).rejects.toThrow(TaskCancelledError);
});
