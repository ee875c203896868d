import isEqual from "fast-deep-equal";
import Papa from "papaparse";
import { ImportError } from "../importError";
import { MAX_TRACKER_ROW_COUNT } from "../limits";
import { findColumnField, normalizeName } from "./vocabulary";

export type TableDialect = "linear" | "jira" | "spreadsheet";

export interface TableRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  dialect: TableDialect;
  /** Names can repeat. */
  headers: string[];
  rows: TableRow[];
}

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 100_000;
const MAX_COLUMN_COUNT = 2000;

function countFilledCells(cells: string[]): number {
  return cells.filter(cell => cell.trim() !== "").length;
}

/**
 * The header is the first row with the most known names. Without two known names
 * it is the first of the fullest rows, which passes over a title above it.
 */
function findHeader(text: string): { delimiter: string; rowIndex: number } {
  let best = { delimiter: ",", rowIndex: 0, score: 0 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      newline: "\n",
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    for (const [rowIndex, cells] of data.entries()) {
      const knownFields = new Set(cells.map(findColumnField).filter(Boolean));
      const isOnlyHeader = cells.length === 1 && knownFields.has("title");
      const score =
        knownFields.size >= 2
          ? knownFields.size * MAX_COLUMN_COUNT
          : countFilledCells(cells) + (isOnlyHeader ? 0.5 : 0);
      if (score > best.score) {
        best = { delimiter, rowIndex, score };
      }
    }
  }
  return best;
}

function detectDialect(headers: string[]): TableDialect {
  const names = new Set(headers.map(normalizeName));
  if (names.has("issuekey") || names.has("workitemkey")) {
    return "jira";
  }
  return names.has("team") && names.has("cyclenumber")
    ? "linear"
    : "spreadsheet";
}

/** Short rows are valid. A cut is evident only when the last row alone is short and has no line ending. */
function checkLastRow(text: string, rows: TableRow[]): void {
  const lastRow = rows[rows.length - 1];
  const otherRows = rows.slice(0, -1);
  const widths = new Set(otherRows.map(row => row.cells.length));
  const [usualWidth = 0] = widths;
  if (
    lastRow &&
    !text.endsWith("\n") &&
    widths.size === 1 &&
    lastRow.cells.length < usualWidth
  ) {
    throw new ImportError("truncatedTable", { rowNumber: lastRow.rowNumber });
  }
}

/** Finds the delimiter and the header, and drops empty rows and repetitions of the header. */
export function parseTable(text: string): Table {
  const { delimiter, rowIndex } = findHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    preview: 2 * MAX_TRACKER_ROW_COUNT,
  });
  const [error] = errors;
  if (error) {
    throw new ImportError("brokenQuotes", { rowNumber: (error.row ?? 0) + 1 });
  }
  const headerCells = data[rowIndex] ?? [];
  if (headerCells.length > MAX_COLUMN_COUNT) {
    throw new ImportError("unknownFormat");
  }
  const rows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(rowIndex + 1)
    .filter(
      ({ cells }) =>
        countFilledCells(cells) > 0 && !isEqual(cells, headerCells),
    );
  if (
    rows.length > MAX_TRACKER_ROW_COUNT ||
    data.length === 2 * MAX_TRACKER_ROW_COUNT
  ) {
    throw new ImportError("tooManyEntries", { limit: MAX_TRACKER_ROW_COUNT });
  }
  if (rows.length === 0) {
    throw new ImportError("noRows");
  }
  const headers = headerCells.map(header => header.trim());
  const dialect = detectDialect(headers);
  if (dialect !== "spreadsheet") {
    checkLastRow(text, rows);
  }
  return { dialect, headers, rows };
}
