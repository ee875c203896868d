import { createMemoryFiles } from "../../../dev/standIns/memoryFiles";
import { MAX_ARCHIVE_BYTES } from "../limits";
import { ArchiveTooLargeError, ZipWriter } from "./zipWriter";

it("refuses to write an archive that is too large to restore", async () => {
  const zip = new ZipWriter(createMemoryFiles(), "a.zip");
  const source = { path: "video", sizeBytes: MAX_ARCHIVE_BYTES + 1 };

  await expect(zip.addFile("a.mov", source, async () => {})).rejects.toThrow(
    ArchiveTooLargeError,
  );
});

it("writes the same flags in an entry's local and central header, as 7-Zip requires", async () => {
  const files = createMemoryFiles();
  const zip = new ZipWriter(files, "a.zip");

  await zip.addText("a.md", "text");
  await zip.finish();

  const archive = Buffer.from(await files.readBytes("a.zip"));
  const centralFlags = archive.readUInt16LE(archive.indexOf("PK\x01\x02") + 8);
  expect(centralFlags).toBe(archive.readUInt16LE(6));
});
