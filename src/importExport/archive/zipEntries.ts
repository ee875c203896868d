import { Inflate, ZipPassThrough } from "fflate";
import { ImportError } from "../importError";
import type { ByteSource } from "./byteSource";
import { concatenateBytes } from "./concatenateBytes";
import type { ZipEntry } from "./zipDirectory";

const LOCAL_HEADER_LENGTH = 30;

/** Deflate expands at most 1,032 times, so one chunk never yields more than 33 MB. */
const CHUNK_BYTES = 32 * 1024;

function createChunkDecoder(
  entry: ZipEntry,
): (chunk: Uint8Array, isFinal: boolean) => Uint8Array {
  if (!entry.isDeflated) {
    return chunk => chunk;
  }
  const outputs: Uint8Array[] = [];
  const inflater = new Inflate(output => outputs.push(output));
  return (chunk, isFinal) => {
    try {
      inflater.push(chunk, isFinal);
    } catch {
      throw new ImportError("damagedArchive");
    }
    return concatenateBytes(outputs.splice(0));
  };
}

/** Passes the entry's content to `onChunk`, and throws if it differs from the declared size or checksum. */
export async function streamZipEntry(
  source: ByteSource,
  entry: ZipEntry,
  onChunk: (chunk: Uint8Array) => unknown,
): Promise<void> {
  const header = await source.readView(entry.headerOffset, LOCAL_HEADER_LENGTH);
  const dataOffset =
    entry.headerOffset +
    LOCAL_HEADER_LENGTH +
    header.getUint16(26, true) +
    header.getUint16(28, true);
  const decodeChunk = createChunkDecoder(entry);
  // fflate exposes its CRC-32 only through this class.
  const verifier = new ZipPassThrough(entry.path);
  verifier.ondata = () => undefined;

  for (let offset = 0; offset < entry.compressedBytes; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, entry.compressedBytes - offset);
    const chunk = decodeChunk(
      await source.readBytes(dataOffset + offset, length),
      offset + length === entry.compressedBytes,
    );
    if (verifier.size + chunk.length > entry.sizeBytes) {
      throw new ImportError("expandsTooMuch");
    }
    verifier.push(chunk);
    await onChunk(chunk);
  }
  verifier.push(new Uint8Array(), true);
  if (verifier.size !== entry.sizeBytes || verifier.crc !== entry.checksum) {
    throw new ImportError("damagedArchive");
  }
}

export async function readZipEntry(
  source: ByteSource,
  entry: ZipEntry,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await streamZipEntry(source, entry, chunk => chunks.push(chunk));
  return concatenateBytes(chunks);
}
