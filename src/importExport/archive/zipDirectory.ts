// Reads a zip's central directory (PKWARE APPNOTE 4.3.12–4.3.16). fflate's streaming `Unzip`
// ignores it: it notices a cut-off file late, and takes an attached zip's headers for the archive's.
import { strFromU8 } from "fflate";
import { ImportError } from "../importError";
import {
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_EXPANSION_RATIO,
  MIN_EXPANSION_ALLOWANCE_BYTES,
} from "../limits";
import type { Checkpoint } from "../task";
import type { ByteSource } from "./byteSource";

export interface ZipEntry {
  /** With `/` as the separator. */
  path: string;
  isDeflated: boolean;
  checksum: number;
  compressedBytes: number;
  sizeBytes: number;
  headerOffset: number;
}

const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD_LENGTH = 56;
const ENTRY_HEADER = { signature: 0x02014b50, length: 46 };
const MAX_COMMENT_LENGTH = 0xffff;
const METHODS = { stored: 0, deflated: 8 };

const UNSAFE_PATH = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

async function findEndRecordOffset(source: ByteSource): Promise<number> {
  const tailLength = Math.min(
    source.sizeBytes,
    END_RECORD.length + MAX_COMMENT_LENGTH,
  );
  const tailOffset = source.sizeBytes - tailLength;
  const tail = await source.readView(tailOffset, tailLength);
  for (let index = tailLength - END_RECORD.length; index >= 0; index--) {
    if (tail.getUint32(index, true) === END_RECORD.signature) {
      return tailOffset + index;
    }
  }
  throw new ImportError("damagedArchive");
}

/** Of each 64-bit field only the low half is read, because `MAX_ARCHIVE_BYTES` fits in it. */
async function locateDirectory(
  source: ByteSource,
): Promise<{ entryCount: number; offset: number }> {
  const endOffset = await findEndRecordOffset(source);
  const locator = await source.readView(
    Math.max(0, endOffset - ZIP64_LOCATOR.length),
    ZIP64_LOCATOR.length,
  );
  if (locator.getUint32(0, true) === ZIP64_LOCATOR.signature) {
    const record = await source.readView(
      locator.getUint32(8, true),
      ZIP64_END_RECORD_LENGTH,
    );
    return {
      entryCount: record.getUint32(32, true),
      offset: record.getUint32(48, true),
    };
  }
  const record = await source.readView(endOffset, END_RECORD.length);
  return {
    entryCount: record.getUint16(10, true),
    offset: record.getUint32(16, true),
  };
}

async function readEntryHeader(
  source: ByteSource,
  offset: number,
): Promise<{ entry: ZipEntry; nextOffset: number }> {
  const header = await source.readView(offset, ENTRY_HEADER.length);
  if (header.getUint32(0, true) !== ENTRY_HEADER.signature) {
    throw new ImportError("damagedArchive");
  }
  const isEncrypted = header.getUint16(8, true) % 2 === 1;
  const method = header.getUint16(10, true);
  if (isEncrypted || !Object.values(METHODS).includes(method)) {
    throw new ImportError("unsupportedArchive");
  }
  const nameOffset = offset + ENTRY_HEADER.length;
  const nameLength = header.getUint16(28, true);
  const trailerLength = header.getUint16(30, true) + header.getUint16(32, true);
  // Finder writes UTF-8 names without the flag that says so. Some Windows tools write `\`.
  const name = strFromU8(await source.readBytes(nameOffset, nameLength));
  const path = name.replace(/\\/g, "/");
  if (UNSAFE_PATH.test(path)) {
    throw new ImportError("unsafePath", { path });
  }
  return {
    entry: {
      path,
      isDeflated: method === METHODS.deflated,
      checksum: header.getInt32(16, true),
      compressedBytes: header.getUint32(20, true),
      sizeBytes: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    },
    nextOffset: nameOffset + nameLength + trailerLength,
  };
}

/** Lists the entries, and refuses an unsafe archive before any of them is expanded. */
export async function readZipDirectory(
  source: ByteSource,
  checkpoint: Checkpoint,
): Promise<ZipEntry[]> {
  const directory = await locateDirectory(source);
  if (directory.entryCount > MAX_ARCHIVE_ENTRY_COUNT) {
    throw new ImportError("tooManyEntries", { limit: MAX_ARCHIVE_ENTRY_COUNT });
  }
  let remainingBytes = Math.min(
    MAX_ARCHIVE_BYTES,
    Math.max(
      MIN_EXPANSION_ALLOWANCE_BYTES,
      source.sizeBytes * MAX_EXPANSION_RATIO,
    ),
  );
  const entries: ZipEntry[] = [];
  let offset = directory.offset;
  while (entries.length < directory.entryCount) {
    const { entry, nextOffset } = await readEntryHeader(source, offset);
    remainingBytes -= Math.max(entry.sizeBytes, entry.compressedBytes);
    if (remainingBytes < 0) {
      throw new ImportError("expandsTooMuch");
    }
    entries.push(entry);
    offset = nextOffset;
    await checkpoint(entries.length / directory.entryCount);
  }
  return entries;
}
