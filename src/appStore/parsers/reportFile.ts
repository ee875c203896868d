import { Gunzip, strFromU8 } from "fflate";
import Papa from "papaparse";
import { StoreError } from "../storeError";

export const MAX_REPORT_BYTES = 32 * 1024 * 1024;
/** Deflate expands about 1,000 times at most, so a chunk overshoots the limit by 8 MB at most. */
const CHUNK_BYTES = 8 * 1024;

function decompress(gzipBytes: Uint8Array): Uint8Array {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  const gunzip = new Gunzip(chunk => {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_REPORT_BYTES) {
      throw new RangeError(`it expands past ${MAX_REPORT_BYTES} bytes`);
    }
    chunks.push(chunk);
  });
  for (let start = 0; start < gzipBytes.length; start += CHUNK_BYTES) {
    const end = start + CHUNK_BYTES;
    gunzip.push(gzipBytes.subarray(start, end), end >= gzipBytes.length);
  }

  const bytes = new Uint8Array(sizeBytes);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** The HTTP stack has already decompressed a report that came with `Content-Encoding: gzip`. */
export function decodeReport(bytes: Uint8Array): string {
  const isGzip = bytes[0] === 0x1f && bytes[1] === 0x8b;
  try {
    return strFromU8(isGzip ? decompress(bytes) : bytes);
  } catch (error) {
    throw new StoreError(
      "invalidResponse",
      `The report cannot be decompressed: ${(error as Error).message}`,
    );
  }
}

/** Returns the trimmed cells of `columns`, which are found by name. */
export function parseReportRows<Column extends string>(
  text: string,
  columns: readonly Column[],
): Record<Column, string>[] {
  // Reports are unquoted: without `fastMode`, a title that starts with a quote swallows the rows after it.
  const [header = [], ...rows] = Papa.parse<string[]>(text, {
    delimiter: "\t",
    newline: "\n",
    fastMode: true,
    skipEmptyLines: "greedy",
  }).data;
  const names = header.map(name => name.trim());
  const indexedColumns = columns.map(column => {
    const index = names.indexOf(column);
    if (index < 0) {
      throw new StoreError(
        "invalidResponse",
        `The report has no ${column} column`,
      );
    }
    return { column, index };
  });

  return rows.map(cells => {
    const row = {} as Record<Column, string>;
    for (const { column, index } of indexedColumns) {
      row[column] = cells[index]?.trim() ?? "";
    }
    return row;
  });
}

/** Throws unless `cell` matches `pattern`: a total must never silently lack a row. */
export function validateCell(cell: string, pattern: RegExp): string {
  if (!pattern.test(cell)) {
    throw new StoreError(
      "invalidResponse",
      `Cell "${cell.slice(0, 40)}" does not match ${pattern}`,
    );
  }
  return cell;
}

export function parseCount(cell: string): number {
  return Number(validateCell(cell, /^-?\d{1,9}(\.0+)?$/));
}
