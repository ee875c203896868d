import { DecodeUTF8, Gunzip } from "fflate";
import { StoreError } from "../storeError";

/** Compressed, this is about a thousand rows: the work between two yields to the UI. */
const CHUNK_BYTES = 8 * 1024;
/** Bounds the memory that a file without line breaks can take. */
export const MAX_LINE_LENGTH = 64 * 1024;

/** Streams the file, because a popular app's history expands to hundreds of megabytes. */
async function forEachLine(
  bytes: Uint8Array,
  onLine: (line: string) => void,
): Promise<void> {
  let partialLine = "";
  const decoder = new DecodeUTF8(text => {
    const lines = (partialLine + text).split("\n");
    partialLine = lines.pop() ?? "";
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw new RangeError(`a line exceeds ${MAX_LINE_LENGTH} characters`);
    }
    lines.forEach(onLine);
  });
  // The HTTP stack has already decompressed a report that came with `Content-Encoding: gzip`.
  const isGzip = bytes[0] === 0x1f && bytes[1] === 0x8b;
  const input = isGzip ? new Gunzip(chunk => decoder.push(chunk)) : decoder;

  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    if (start > 0) {
      await new Promise(resolve => setTimeout(resolve, 0));
    }
    const end = start + CHUNK_BYTES;
    input.push(bytes.subarray(start, end), end >= bytes.length);
  }
  onLine(partialLine);
}

function findColumnIndexes(
  header: string,
  columns: readonly string[],
): number[] {
  const names = header.split("\t").map(name => name.trim());
  return columns.map(column => {
    if (!names.includes(column)) {
      throw new RangeError(`it has no ${column} column`);
    }
    return names.indexOf(column);
  });
}

/**
 * Calls `onRow` with the trimmed cells of `columns`, which are found by name.
 * Reports are unquoted TSV, so a quote is an ordinary character.
 */
export async function forEachReportRow<Column extends string>(
  bytes: Uint8Array,
  columns: readonly Column[],
  onRow: (row: Record<Column, string>) => void,
): Promise<void> {
  let columnIndexes: number[] | undefined;
  function readLine(line: string): void {
    if (!columnIndexes) {
      columnIndexes = findColumnIndexes(line, columns);
    } else if (line.trim()) {
      const cells = line.split("\t");
      const row = {} as Record<Column, string>;
      columnIndexes.forEach((cellIndex, index) => {
        row[columns[index]!] = cells[cellIndex]?.trim() ?? "";
      });
      onRow(row);
    }
  }

  try {
    await forEachLine(bytes, readLine);
  } catch (error) {
    throw new StoreError(
      "invalidResponse",
      `The report cannot be read: ${(error as Error).message}`,
    );
  }
}

/** Throws unless `cell` matches `pattern`: a total must never silently lack a row. */
export function validateCell(cell: string, pattern: RegExp): string {
  if (!pattern.test(cell)) {
    throw new RangeError(
      `cell "${cell.slice(0, 40)}" does not match ${pattern}`,
    );
  }
  return cell;
}

export function parseCount(cell: string): number {
  return Number(validateCell(cell, /^-?\d{1,9}(\.0+)?$/));
}
