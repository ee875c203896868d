import { strToU8, zipSync } from "fflate";
import {
  createImportExportDevice,
  zipTexts,
} from "../../test/importExportDevice";
import { MAX_TRACKER_FILE_BYTES, MEGABYTE } from "./limits";

const PROJECT_TEXT = "---\nfixfinchFormat: 1\nname: Tide Log\n---\n";
const PROJECT_ARCHIVE = zipTexts({ "tide-log/project.md": PROJECT_TEXT });

/** Overwrites a 32-bit field of the first entry in the central directory. */
function patchDirectoryField(
  archive: Uint8Array,
  fieldOffset: number,
  value: number,
) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(value, bytes.indexOf("PK\x01\x02") + fieldOffset);
  return new Uint8Array(bytes);
}

const CHECKSUM_OFFSET = 16;
const FLAGS_OFFSET = 8;
const SIZE_OFFSET = 24;

it.each<[string, string, Uint8Array | string, string]>([
  ["an empty file", "a.csv", "", "emptyFile"],
  ["a picture", "a.png", "\x89PNG", "unknownFormat"],
  ["an Excel workbook", "a.xlsx", PROJECT_ARCHIVE, "workbook"],
  ["Latin-1 text", "a.csv", strToU8("Title\nÜber uns", true), "notUtf8"],
  ["UTF-16 text", "a.json", Buffer.from("[]", "utf16le"), "notUtf8"],
  [
    "an oversized table",
    "a.csv",
    new Uint8Array(MAX_TRACKER_FILE_BYTES + 1),
    "fileTooLarge",
  ],
  ["a table without rows", "a.csv", "Title,Status\n", "noRows"],
  ["a table cut inside quotes", "a.csv", 'Title,Id\n"Cras', "brokenQuotes"],
  [
    "a Jira table cut inside a row",
    "a.csv",
    "Summary,Issue key,Status\nCrash,T-1,Done\nHang,T-",
    "truncatedTable",
  ],
  ["truncated JSON", "a.json", '[{"title": "Cra', "invalidJson"],
  ["other JSON", "a.json", '{"name": "fixfinch"}', "unknownFormat"],
  ["deeply nested JSON", "a.json", "[".repeat(MEGABYTE), "nestedTooDeeply"],
  ["another zip", "a.zip", zipTexts({ "a.txt": "a" }), "notAnExport"],
  ["a truncated zip", "a.zip", PROJECT_ARCHIVE.slice(0, -30), "damagedArchive"],
  [
    "a zip with a wrong checksum",
    "a.zip",
    patchDirectoryField(PROJECT_ARCHIVE, CHECKSUM_OFFSET, 1),
    "damagedArchive",
  ],
  [
    "an encrypted zip",
    "a.zip",
    patchDirectoryField(PROJECT_ARCHIVE, FLAGS_OFFSET, 1),
    "unsupportedArchive",
  ],
  [
    "a zip that declares a huge entry",
    "a.zip",
    patchDirectoryField(PROJECT_ARCHIVE, SIZE_OFFSET, 1000 * MEGABYTE),
    "expandsTooMuch",
  ],
  [
    "a zip that understates a huge entry",
    "a.zip",
    patchDirectoryField(
      zipSync({ "project.md": new Uint8Array(8 * MEGABYTE) }),
      SIZE_OFFSET,
      100,
    ),
    "expandsTooMuch",
  ],
  [
    "an export of a later format",
    "a.zip",
    zipTexts({ "project.md": PROJECT_TEXT.replace("1", "2") }),
    "newerFormat",
  ],
])("refuses %s", async (_description, fileName, content, code) => {
  const { openFile } = await createImportExportDevice();

  await expect(openFile(fileName, content)).rejects.toMatchObject({ code });
});

it.each(["../x.md", "a/../../x.md", "/etc/x", "C:\\x", "a\\..\\..\\x"])(
  "refuses a zip with the entry %s",
  async path => {
    const { openFile } = await createImportExportDevice();
    const archive = zipTexts({ "project.md": PROJECT_TEXT, [path]: "" });

    await expect(openFile("a.zip", archive)).rejects.toMatchObject({
      code: "unsafePath",
    });
  },
);
