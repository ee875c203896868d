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
import { decodeUtf8 } from "../parseText";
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
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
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
): Promise<{ offset: number; sizeBytes: number }> {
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
      sizeBytes: record.getUint32(40, true),
      offset: record.getUint32(48, true),
    };
  }
  const record = await source.readView(endOffset, END_RECORD.length);
  return {
    sizeBytes: record.getUint32(12, true),
    offset: record.getUint32(16, true),
  };
}

/** Finder writes UTF-8 without the flag that says so. Windows uses its code page, for which any distinct text will do. */
function decodeName(bytes: Uint8Array): string {
  return decodeUtf8(bytes) ?? strFromU8(bytes, true);
}

/** Replaces each placeholder in `values` with the next value of the Zip64 extra field (APPNOTE 4.5.3). */
function resolveZip64Values(values: number[], extraFields: DataView): number[] {
  try {
    let offset = 0;
    while (extraFields.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) {
      offset += 4 + extraFields.getUint16(offset + 2, true);
    }
    let valueIndex = 0;
    return values.map(value =>
      value === ZIP64_PLACEHOLDER
        ? extraFields.getUint32(offset + 4 + 8 * valueIndex++, true)
        : value,
    );
  } catch {
    throw new ImportError("damagedArchive");
  }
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
  const extraLength = header.getUint16(30, true);
  const commentLength = header.getUint16(32, true);
  const name = decodeName(await source.readBytes(nameOffset, nameLength));
  const slashedName = name.replace(/\\/g, "/");
  if (UNSAFE_PATH.test(slashedName)) {
    throw new ImportError("unsafePath", { path: slashedName });
  }
  const values = [24, 20, 42].map(index => header.getUint32(index, true));
  const [sizeBytes = 0, compressedBytes = 0, headerOffset = 0] =
    values.includes(ZIP64_PLACEHOLDER)
      ? resolveZip64Values(
          values,
          await source.readView(nameOffset + nameLength, extraLength),
        )
      : values;
  return {
    entry: {
      // Some Windows tools separate with `\`. Beside `/`, that byte is half of a Shift JIS character.
      path: name.includes("/") ? name : slashedName,
      isDeflated: method === METHODS.deflated,
      checksum: header.getInt32(16, true),
      compressedBytes,
      sizeBytes,
      headerOffset,
    },
    nextOffset: nameOffset + nameLength + extraLength + commentLength,
  };
}

/** Lists the entries, and refuses an unsafe archive before any of them is expanded. */
export async function readZipDirectory(
  source: ByteSource,
  checkpoint: Checkpoint,
): Promise<ZipEntry[]> {
  const directory = await locateDirectory(source);
  let remainingBytes = Math.min(
    MAX_ARCHIVE_BYTES,
    Math.max(
      MIN_EXPANSION_ALLOWANCE_BYTES,
      source.sizeBytes * MAX_EXPANSION_RATIO,
    ),
  );
  const entries: ZipEntry[] = [];
  let offset = directory.offset;
  // The entry count is not used, because tools without Zip64 let it overflow at 65,536.
  while (offset < directory.offset + directory.sizeBytes) {
    if (entries.length === MAX_ARCHIVE_ENTRY_COUNT) {
      throw new ImportError("tooManyEntries", {
        limit: MAX_ARCHIVE_ENTRY_COUNT,
      });
    }
    const { entry, nextOffset } = await readEntryHeader(source, offset);
    remainingBytes -= Math.max(entry.sizeBytes, entry.compressedBytes);
    if (remainingBytes < 0) {
      throw new ImportError("expandsTooMuch");
    }
    entries.push(entry);
    offset = nextOffset;
    await checkpoint((offset - directory.offset) / directory.sizeBytes);
  }
  return entries;
}
