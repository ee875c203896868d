import { strToU8, zipSync } from "fflate";
import { createMemoryFiles } from "../../../dev/standIns/memoryFiles";
import { createByteSource } from "./byteSource";
import { readZipDirectory } from "./zipDirectory";

const END_RECORD_LENGTH = 22;

async function readEntries(archive: Uint8Array) {
  const files = createMemoryFiles();
  await files.writeBytes("a.zip", new Uint8Array(archive));
  const file = { path: "a.zip", sizeBytes: archive.length };
  return readZipDirectory(createByteSource(files, file), async () => {});
}

/** `names` are raw bytes, one for each character. */
async function readPaths(...names: string[]) {
  const placeholders = names.map((name, index) =>
    `${index}`.repeat(name.length),
  );
  let text = Buffer.from(
    zipSync(Object.fromEntries(placeholders.map(name => [name, strToU8("")]))),
  ).toString("latin1");
  placeholders.forEach((placeholder, index) => {
    text = text.replaceAll(placeholder, names[index]!);
  });
  const entries = await readEntries(Buffer.from(text, "latin1"));
  return entries.map(entry => entry.path);
}

it("lists every entry when the 16-bit entry count has overflowed", async () => {
  const archive = Buffer.from(zipSync({ a: strToU8(""), b: strToU8("") }));
  archive.writeUInt16LE(1, archive.length - END_RECORD_LENGTH + 10);

  expect(await readEntries(archive)).toHaveLength(2);
});

it("reads a size from the Zip64 extra field", async () => {
  // fflate refuses to write that field, so it is written under another id.
  const extra = { 2: Uint8Array.of(5, 0, 0, 0, 0, 0, 0, 0) };
  const archive = Buffer.from(zipSync({ a: [strToU8("trace"), { extra }] }));
  const headerOffset = archive.indexOf("PK\x01\x02");
  archive.writeUInt32LE(0xffffffff, headerOffset + 24);
  archive.writeUInt16LE(1, headerOffset + 46 + "a".length);

  expect(await readEntries(archive)).toMatchObject([{ sizeBytes: 5 }]);
});

it("keeps two names in a Windows code page distinct", async () => {
  const paths = await readPaths("\x8f\x8f/project.md", "\x90\x90/project.md");

  expect(new Set(paths).size).toBe(2);
});

it("does not split a Shift JIS character whose second byte is a backslash", async () => {
  const [path] = await readPaths("items/\x95\\.md");

  expect(path).toMatch(/^items\/[^/]+\.md$/);
});
