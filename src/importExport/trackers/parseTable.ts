import isEqual from "fast-deep-equal";
import Papa from "papaparse";
import { ImportError } from "../importError";
import { MAX_TRACKER_ROW_COUNT } from "../limits";
import { findColumnField, findKind, normalizeName } from "./vocabulary";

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

/** Linear writes an apostrophe before these characters, so that a spreadsheet runs no formula. */
const FORMULA_GUARD = /^'(?=[-+=@<>∑√∏＜＞≤≥＝≠±÷×])/;

function countFilledCells(cells: string[]): number {
  return cells.filter(cell => cell.trim() !== "").length;
}

/** `Bug` and `Task` do not count, because they are also the values of a type column. */
function countKnownFields(cells: string[]): number {
  const names = cells.filter(cell => !findKind(cell));
  return new Set(names.map(findColumnField).filter(Boolean)).size;
}

/**
 * The header is the first row with the most known names. Without two known names it is
 * the first row that is over half as full as the median one, which passes over a title.
 */
function findHeaderRow(rows: string[][]): { rowIndex: number; score: number } {
  const knownCounts = rows.map(countKnownFields);
  const knownCount = Math.max(...knownCounts);
  if (knownCount >= 2) {
    return {
      rowIndex: knownCounts.indexOf(knownCount),
      score: knownCount * MAX_COLUMN_COUNT,
    };
  }
  const filledCounts = rows.map(countFilledCells);
  const sortedCounts = filledCounts
    .filter(Boolean)
    .sort((left, right) => left - right);
  const medianCount =
    sortedCounts[Math.floor((sortedCounts.length - 1) / 2)] ?? 0;
  const rowIndex = filledCounts.findIndex(count => count > medianCount / 2);
  return { rowIndex, score: filledCounts[rowIndex] ?? 0 };
}

/** Of delimiters whose headers score the same, the first wins. */
function findHeader(text: string): { delimiter: string; rowIndex: number } {
  return DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      newline: "\n",
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return { delimiter, ...findHeaderRow(data) };
  }).reduce((best, header) => (header.score > best.score ? header : best));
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
  if (dialect === "linear") {
    for (const row of rows) {
      row.cells = row.cells.map(cell => cell.replace(FORMULA_GUARD, ""));
    }
  }
  return { dialect, headers, rows };
}
