import type { ItemStatus } from "../../domain/items";
import { convertJiraMarkup } from "./jiraMarkup";
import { parseDate, type DateOrder } from "./parseDate";
import type { Table, TableRow } from "./parseTable";
import { getCells, type ColumnField, type TableMapping } from "./tableMapping";
import type { TrackerComment, TrackerFile, TrackerIssue } from "./trackerIssue";
import {
  findInLabels,
  findKind,
  findPriority,
  findSeverity,
} from "./vocabulary";

// Jira packs these into one cell each, after the date and the author.
const JIRA_COMMENT = /^([^;]*);[^;]*;([^]*)$/;
const JIRA_ATTACHMENT = /^[^;]*;[^;]*;([^;[\]]*);(https?:\S+)$/;

export interface Conversion {
  table: Table;
  columns: TableMapping["columns"];
  dateOrder: DateOrder;
  adjusted: TrackerFile["adjusted"];
  readStatus(row: TableRow): ItemStatus | undefined;
}

function convertText({ table }: Conversion, text: string): string {
  return table.dialect === "jira" ? convertJiraMarkup(text) : text;
}

function convertComment(conversion: Conversion, cell: string): TrackerComment {
  const match = conversion.table.dialect === "jira" && JIRA_COMMENT.exec(cell);
  const [, dateText = "", text = ""] = match || [];
  const date = parseDate(dateText, conversion.dateOrder);
  return {
    key: date ? dateText : "",
    body: convertText(conversion, date ? text : cell),
    createdAt: date?.timestamp,
  };
}

/** A tracker's due date reads better without its time. A spreadsheet's cells stay as typed. */
function formatDetail({ table, dateOrder }: Conversion, cell: string): string {
  const isNamedDate = table.dialect !== "spreadsheet" && /[a-z]/i.test(cell);
  const date = isNamedDate ? parseDate(cell, dateOrder) : undefined;
  return date?.calendarDate ?? cell.replace(JIRA_ATTACHMENT, "[$1]($2)");
}

function convertBody(conversion: Conversion, row: TableRow): string {
  const { table, columns } = conversion;
  const [description = ""] = getCells(row, columns, "body");
  const details = row.cells.flatMap((cell, index) => {
    if (columns[index] !== "detail" || cell.trim() === "") {
      return [];
    }
    const header = table.headers[index];
    const value = formatDetail(conversion, cell.trim());
    return header ? `- **${header}:** ${value}` : `- ${value}`;
  });
  return [convertText(conversion, description), details.join("\n")]
    .filter(Boolean)
    .join("\n\n");
}

function parseEffort(text: string): number | undefined {
  const effort = Number(text.normalize("NFKC").replace(",", "."));
  return Number.isFinite(effort) && effort >= 0 ? Math.ceil(effort) : undefined;
}

export function convertRow(
  conversion: Conversion,
  row: TableRow,
): Omit<TrackerIssue, "key"> {
  const { columns, dateOrder } = conversion;
  const { rowNumber } = row;
  const getCell = (field: ColumnField): string | undefined =>
    getCells(row, columns, field)[0];
  const title = getCell("title") ?? "";

  /** Reports a value that `parseValue` does not understand, and leaves its field unset. */
  function parseCell<Value>(
    field: ColumnField,
    parseValue: (text: string) => Value | undefined,
  ): Value | undefined {
    const text = getCell(field);
    const value = text === undefined ? undefined : parseValue(text);
    if (text !== undefined && value === undefined) {
      conversion.adjusted.push({
        reason: "unknownValue",
        label: title,
        rowNumber,
        field,
        value: text,
      });
    }
    return value;
  }

  const parseTime = (text: string): string | undefined =>
    parseDate(text, dateOrder)?.timestamp;
  const tags = getCells(row, columns, "tags").flatMap(cell =>
    cell.split(/[,;\n]/),
  );
  const version = getCell("release");
  const hasBody = columns.includes("body") || columns.includes("detail");
  return {
    rowNumber,
    title,
    reference: getCell("reference"),
    body: hasBody ? convertBody(conversion, row) : undefined,
    kind: parseCell("kind", findKind) ?? findInLabels(tags, findKind),
    status: conversion.readStatus(row),
    priority: parseCell("priority", findPriority),
    severity: parseCell("severity", findSeverity),
    tags: columns.includes("tags") ? tags : undefined,
    effort: parseCell("effort", parseEffort),
    release: version === undefined ? undefined : { version },
    createdAt: parseCell("createdAt", parseTime),
    updatedAt: parseCell("updatedAt", parseTime),
    comments: getCells(row, columns, "comments").map(cell =>
      convertComment(conversion, cell),
    ),
  };
}
