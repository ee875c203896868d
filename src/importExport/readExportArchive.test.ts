import { strFromU8, strToU8, zipSync } from "fflate";
import {
  createImportExportDevice,
  unzipTexts,
  zipTexts,
} from "../../test/importExportDevice";
import {
  insertComment,
  insertItem,
  insertProject,
} from "../../test/insertRecords";

const ITEM_PATH = "tide-log/items/crash-on-launch.md";

async function createExportedDevice(itemFields = {}) {
  const device = await createImportExportDevice();
  const projectId = await insertProject(device.database);
  const itemId = await insertItem(device.database, projectId, {
    body: "First line\nSecond line",
    ...itemFields,
  });
  await insertComment(device.database, itemId);
  await device.insertAttachment(itemId, "log.txt", strToU8("trace"));
  const texts = unzipTexts(await device.exportArchive());
  const editItem = (pattern: string | RegExp, replacement: string) =>
    zipTexts({
      ...texts,
      [ITEM_PATH]: texts[ITEM_PATH]!.replace(pattern, replacement),
    });
  return { ...device, itemId, texts, editItem };
}

function mapFiles(
  texts: Record<string, string>,
  mapFile: (path: string, text: string) => [string, string],
) {
  return Object.fromEntries(
    Object.entries(texts).map(([path, text]) => mapFile(path, text)),
  );
}

it("restores a title and a body that look like YAML", async () => {
  const fields = { title: 'no: "yes" # 1', body: "---\nkind: idea\n---" };
  const { texts } = await createExportedDevice(fields);
  const target = await createImportExportDevice();

  await target.importFile("backup.zip", zipTexts(texts));

  expect(await target.readAll("item")).toMatchObject([fields]);
});

it("restores an attachment that is itself a zip file", async () => {
  const source = await createExportedDevice();
  const innerArchive = zipTexts(source.texts);
  const assetId = await source.insertAttachment(
    source.itemId,
    "logs.zip",
    innerArchive,
  );
  const target = await createImportExportDevice();

  await target.importFile("backup.zip", await source.exportArchive());

  expect(await target.readAsset(assetId)).toEqual(innerArchive);
});

it("finds no change in files that were saved and zipped on Windows", async () => {
  const { texts, previewFile } = await createExportedDevice();
  const windowsTexts = mapFiles(texts, (path, text) => [
    path.replace(/\//g, "\\"),
    path.endsWith(".md") ? `\ufeff${text.replace(/\n/g, "\r\n")}` : text,
  ]);

  const preview = await previewFile("backup.zip", zipTexts(windowsTexts));

  expect(preview.records.unchanged).toHaveLength(4);
});

it("ignores the directory and the resource forks that Finder adds", async () => {
  const { texts, previewFile } = await createExportedDevice();
  const archive = zipTexts({
    ...mapFiles(texts, (path, text) => [`Backup/${path}`, text]),
    "Backup/tide-log/items/.DS_Store": "\0",
    "__MACOSX/Backup/tide-log/items/._crash-on-launch.md": "\0",
  });

  const { records, batch } = await previewFile("Archive.zip", archive);

  expect(records.unchanged).toHaveLength(4);
  expect(batch.skipped).toEqual([]);
});

it("restores the zipped contents of one project's directory", async () => {
  const { texts, previewFile } = await createExportedDevice();
  const archive = zipTexts(
    mapFiles(texts, (path, text) => [path.replace("tide-log/", ""), text]),
  );

  const { records } = await previewFile("Archive.zip", archive);

  expect(records.unchanged).toHaveLength(4);
});

it("applies a hand edit", async () => {
  const device = await createExportedDevice();

  await device.importFile(
    "a.zip",
    device.editItem(/^title: .*/m, "title: 404"),
  );

  expect(await device.readAll("item")).toMatchObject([{ title: "404" }]);
});

it("adds a hand-written item once, however often it is restored", async () => {
  const { texts, importFile, readAll, clock } = await createExportedDevice();
  const archive = zipTexts({
    ...texts,
    "tide-log/items/new.md": "---\ntitle: Dark mode\nkind: idea\n---\nPlease",
  });
  await importFile("backup.zip", archive);
  clock.advance(60_000);

  const result = await importFile("backup.zip", archive);

  expect(result).toEqual({ addedCount: 0, updatedCount: 0 });
  expect(await readAll("item")).toContainEqual(
    expect.objectContaining({ title: "Dark mode", body: "Please" }),
  );
});

it("adds a hand-written comment", async () => {
  const device = await createExportedDevice();
  const archive = device.editItem(/$/, "\n<!-- fixfinch:comment -->\nFixed\n");

  await device.importFile("backup.zip", archive);

  const comments = await device.readAll("comment");
  expect(comments.map(comment => comment.body)).toContain("Fixed");
});

it("stores a replaced attachment as a new asset", async () => {
  const { texts, importFile, readAll, readAsset } =
    await createExportedDevice();
  const path = "tide-log/attachments/log.txt";

  await importFile("a.zip", zipTexts({ ...texts, [path]: "longer trace" }));

  const [attachment] = await readAll("attachment");
  expect(strFromU8(await readAsset(attachment!.assetId))).toBe("longer trace");
});

it("names an attachment whose file was removed", async () => {
  const { texts, previewFile } = await createExportedDevice();
  delete texts["tide-log/attachments/log.txt"];

  const { batch } = await previewFile("backup.zip", zipTexts(texts));

  expect(batch.adjusted).toEqual([{ reason: "missingFile", label: "log.txt" }]);
});

it("skips an item that the server would refuse, and names the field", async () => {
  const { editItem, previewFile } = await createExportedDevice();

  const { batch } = await previewFile("a.zip", editItem("p2", "soon"));

  expect(batch.skipped).toMatchObject([
    { reason: "invalidField", field: "priority", label: "Crash on launch" },
  ]);
});

it("skips a file with broken front matter, and names the line", async () => {
  const { editItem, previewFile } = await createExportedDevice();

  const { batch } = await previewFile("a.zip", editItem("bug", "bug: yes"));

  expect(batch.skipped).toEqual([
    { reason: "invalidFrontMatter", label: ITEM_PATH, line: 3 },
  ]);
});

it("skips a copied file that kept its id", async () => {
  const { texts, previewFile } = await createExportedDevice();
  const copy = { "tide-log/items/copy.md": texts[ITEM_PATH]! };

  const { batch } = await previewFile("a.zip", zipTexts({ ...texts, ...copy }));

  expect(batch.skipped).toMatchObject([{ reason: "duplicate" }]);
});

it("skips an item outside any project's directory", async () => {
  const { texts, previewFile } = await createExportedDevice();
  const stray = { "other/items/a.md": "---\ntitle: A\n---\n" };

  const { batch } = await previewFile(
    "a.zip",
    zipTexts({ ...texts, ...stray }),
  );

  expect(batch.skipped).toEqual([
    { reason: "outsideProject", label: "other/items/a.md" },
  ]);
});

it("lists the items of a project that cannot be read as skipped", async () => {
  const { texts, previewFile } = await createExportedDevice();
  const broken = { "tide-log/project.md": "# Tide Log" };

  const { batch } = await previewFile(
    "a.zip",
    zipTexts({ ...texts, ...broken }),
  );

  expect(batch.skipped.map(notice => notice.label)).toEqual([
    "tide-log/project.md",
    ITEM_PATH,
  ]);
});

it("reads an archive with more entries than a plain zip can count", async () => {
  const { texts, previewFile } = await createExportedDevice();
  const emptyFiles = Array.from({ length: 66_000 }, (_, index) => [
    `other/${index}`,
    new Uint8Array(),
  ]);
  const documents = Object.entries(texts).map(([path, text]) => [
    path,
    strToU8(text),
  ]);
  const archive = zipSync(Object.fromEntries([...emptyFiles, ...documents]), {
    level: 0,
  });

  const { records } = await previewFile("backup.zip", archive);

  expect(records.unchanged).toHaveLength(4);
});
