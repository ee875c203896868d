import { strToU8, Zip, ZipDeflate, type ZipInputFile } from "fflate";
import type { FileSystem } from "../../platform/files";
import { MAX_ARCHIVE_BYTES } from "../limits";
import { concatenateBytes } from "./concatenateBytes";

const CHUNK_BYTES = 256 * 1024;
const DEFLATE_METHOD = 8;

/**
 * General purpose bit 3, since fflate shifts `flag` by one. fflate 0.8.4 sets that bit
 * only in the local header, and 7-Zip then reports every entry as damaged.
 */
const DATA_DESCRIPTOR_FLAG = 0b100;

/** Without this origin, `unzip` reads names in a DOS code page. The mode is the high half of `attrs`. */
const UNIX_FILE = { os: 3, attrs: 0o100644 * 0x10000 };

/** Zip stores local time, so a fixed local time gives the same bytes in every time zone. */
const ENTRY_TIME = new Date(2000, 0, 1, 12);

/** A larger archive could not be restored. */
export class ArchiveTooLargeError extends Error {
  constructor() {
    super(`The archive would exceed MAX_ARCHIVE_BYTES (${MAX_ARCHIVE_BYTES})`);
  }
}

/** Appends entries to a zip file. It holds about one chunk of their content at a time. */
export class ZipWriter {
  private pendingChunks: Uint8Array[] = [];
  private pendingByteCount = 0;
  private writtenByteCount = 0;
  private readonly zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    this.pendingChunks.push(chunk);
    this.pendingByteCount += chunk.length;
  });

  constructor(
    private readonly files: FileSystem,
    private readonly archivePath: string,
  ) {}

  async addText(entryPath: string, text: string): Promise<void> {
    this.startEntry(entryPath).push(strToU8(text), true);
    await this.flush(CHUNK_BYTES);
  }

  async addFile(
    entryPath: string,
    source: { path: string; sizeBytes: number },
    onChunk: () => Promise<void>,
  ): Promise<void> {
    this.checkCapacity(source.sizeBytes);
    const deflater = this.startEntry(entryPath);
    for (let offset = 0; offset < source.sizeBytes; offset += CHUNK_BYTES) {
      const length = Math.min(CHUNK_BYTES, source.sizeBytes - offset);
      deflater.push(
        await this.files.readBytes(source.path, { offset, length }),
      );
      await this.flush(CHUNK_BYTES);
      await onChunk();
    }
    deflater.push(new Uint8Array(), true);
  }

  async finish(): Promise<void> {
    this.zip.end();
    await this.flush(0);
  }

  /** `Zip` keeps each entry until its end, so it gets a plain one without the deflater's buffers. */
  private startEntry(filename: string): ZipDeflate {
    const entry: ZipInputFile = {
      filename,
      size: 0,
      crc: 0,
      compression: DEFLATE_METHOD,
      flag: DATA_DESCRIPTOR_FLAG,
      mtime: ENTRY_TIME,
      ...UNIX_FILE,
    };
    this.zip.add(entry);
    // Small documents and media barely compress, and trying is slow without a JIT. The entries are
    // still deflate streams, because some tools cannot read a streamed entry of the stored method.
    const deflater = new ZipDeflate(filename, { level: 0, mem: 1 });
    deflater.ondata = (error, chunk, isFinal) => {
      entry.size = deflater.size;
      entry.crc = deflater.crc;
      entry.ondata?.(error, chunk, isFinal);
    };
    return deflater;
  }

  private checkCapacity(addedByteCount: number): void {
    if (this.writtenByteCount + addedByteCount > MAX_ARCHIVE_BYTES) {
      throw new ArchiveTooLargeError();
    }
  }

  private async flush(minByteCount: number): Promise<void> {
    if (this.pendingByteCount < minByteCount) {
      return;
    }
    const bytes = concatenateBytes(this.pendingChunks);
    this.checkCapacity(bytes.length);
    this.writtenByteCount += bytes.length;
    this.pendingChunks = [];
    this.pendingByteCount = 0;
    await this.files.appendBytes(this.archivePath, bytes);
  }
}
