import { strToU8 } from "fflate";
import { addQueueEntry } from "../../dev/system/addQueueEntry";
import { createTestServices } from "../../test/createTestServices";
import { insertItem, insertProject } from "../../test/insertRecords";
import { getAssetPath, MAX_ASSET_BYTES } from "../database/assetFiles";
import { openDatabase } from "../database/database";
import { attachments, items } from "../database/schema/tracker";
import { writeRecords } from "../database/writeRecords";
import { applyQueue } from "./applyQueue";
import { getEntryPath, getImagePath, readQueueEntries } from "./queueEntries";

const IMAGE = Uint8Array.of(1, 2, 3);

async function createDevice() {
  const services = createTestServices();
  const database = await openDatabase(services);
  const { files } = services;
  return {
    database,
    files,
    projectId: await insertProject(database),
    readItems: () => database.reader.select().from(items),
    readAttachments: () => database.reader.select().from(attachments),
    /** The queue as an app that is killed right after the commit leaves it. */
    applyWithoutRemoving: () =>
      applyQueue(database, { ...files, remove: async () => undefined }),
  };
}

test("files a dictated bug with the voice source", async () => {
  const { database, files, projectId, readItems } = await createDevice();
  await addQueueEntry(files, {
    source: "voice",
    projectId,
    title: " Map is blank ",
  });

  await applyQueue(database, files);

  expect(await readItems()).toMatchObject([
    { projectId, kind: "bug", title: "Map is blank", source: "voice" },
  ]);
});

test("attaches every shared image to the chosen item", async () => {
  const { database, files, projectId, readAttachments } = await createDevice();
  const itemId = await insertItem(database, projectId);
  await addQueueEntry(files, { projectId, itemId }, [IMAGE, IMAGE]);

  await applyQueue(database, files);

  const saved = await readAttachments();
  expect(saved).toMatchObject([
    { itemId, sizeBytes: 3 },
    { itemId, sizeBytes: 3 },
  ]);
  expect(await files.readBytes(getAssetPath(saved[0]!.assetId))).toEqual(IMAGE);
});

test("removes an applied entry with its images", async () => {
  const { database, files, projectId } = await createDevice();
  const entryId = await addQueueEntry(files, { projectId, title: "Blank" }, [
    IMAGE,
  ]);

  await applyQueue(database, files);

  expect(await readQueueEntries(files)).toEqual([]);
  expect(await files.getSize(getImagePath(entryId, 0))).toBeUndefined();
});

test("attaches once when the app was killed before it removed the entry", async () => {
  const { database, files, projectId, readAttachments, applyWithoutRemoving } =
    await createDevice();
  await addQueueEntry(
    files,
    { itemId: await insertItem(database, projectId) },
    [IMAGE],
  );
  await applyWithoutRemoving();

  await applyQueue(database, files);

  expect(await readAttachments()).toHaveLength(1);
  expect(await readQueueEntries(files)).toEqual([]);
});

test("does not file a bug again after the user deleted it", async () => {
  const { database, files, projectId, readItems, applyWithoutRemoving } =
    await createDevice();
  const entryId = await addQueueEntry(files, {
    source: "voice",
    projectId,
    title: "Blank",
  });
  await applyWithoutRemoving();
  await writeRecords(database, writer => writer.delete("item", [entryId]));

  await applyQueue(database, files);

  expect(await readItems()).toEqual([]);
});

test.each([
  ["names no project", { projectId: undefined }],
  ["names a deleted project", { projectId: "deleted" }],
  ["names a deleted item", { itemId: "deleted" }],
  ["has a blank title", { title: " " }],
  ["has too long a title", { title: "x".repeat(501) }],
])("keeps and returns an entry that %s", async (_description, fields) => {
  const { database, files, projectId, readAttachments } = await createDevice();
  const id = await addQueueEntry(
    files,
    { projectId, title: "Blank", ...fields },
    [IMAGE],
  );

  expect(await applyQueue(database, files)).toMatchObject([{ id }]);
  expect(await files.readBytes(getImagePath(id, 0))).toEqual(IMAGE);
  expect(await readAttachments()).toEqual([]);
});

test("files no bug when one of its images is too large", async () => {
  const { database, files, projectId, readItems } = await createDevice();
  await addQueueEntry(files, { projectId, title: "Blank" }, [
    IMAGE,
    new Uint8Array(MAX_ASSET_BYTES + 1),
  ]);

  expect(await applyQueue(database, files)).toHaveLength(1);
  expect(await readItems()).toEqual([]);
});

test("applies the other entries when one file is unreadable", async () => {
  const { database, files, projectId, readItems } = await createDevice();
  await files.writeBytes(
    getEntryPath(await addQueueEntry(files, {})),
    strToU8("{"),
  );
  await addQueueEntry(files, { projectId, title: "Blank" });

  await applyQueue(database, files);

  expect(await readItems()).toMatchObject([{ title: "Blank" }]);
});
