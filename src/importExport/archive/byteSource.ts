import type { FileSystem } from "../../platform/files";
import { ImportError } from "../importError";

const WINDOW_BYTES = 256 * 1024;

/** Random access to an archive. Both methods throw `damagedArchive` for a range outside it. */
export interface ByteSource {
  sizeBytes: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  readView(offset: number, length: number): Promise<DataView>;
}

/** Reads a window at a time, so that thousands of small entries cost few calls to the file system. */
export function createByteSource(
  files: FileSystem,
  { path, sizeBytes }: { path: string; sizeBytes: number },
): ByteSource {
  let windowOffset = 0;
  let windowBytes: Uint8Array = new Uint8Array();

  async function readBytes(
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    if (offset < 0 || offset + length > sizeBytes) {
      throw new ImportError("damagedArchive");
    }
    const windowEnd = windowOffset + windowBytes.length;
    if (offset < windowOffset || offset + length > windowEnd) {
      windowBytes = await files.readBytes(path, {
        offset,
        length: Math.min(Math.max(length, WINDOW_BYTES), sizeBytes - offset),
      });
      windowOffset = offset;
    }
    const start = offset - windowOffset;
    return windowBytes.subarray(start, start + length);
  }

  return {
    sizeBytes,
    readBytes,
    async readView(offset, length) {
      const bytes = await readBytes(offset, length);
      return new DataView(bytes.buffer, bytes.byteOffset, length);
    },
  };
}
