import { UNRESOLVED_STATUSES, type ItemStatus } from "../../domain/items";
import { createKeyNumberer } from "../collections";
import type { Checkpoint } from "../task";
import { convertJiraMarkup } from "./jiraMarkup";
import { parseDate, type DateOrder } from "./parseDate";
import type { Table, TableRow } from "./parseTable";
import {
  createCellReader,
  getCells,
  listStatusValues,
  resolveDateOrder,
  type ColumnField,
  type TableMapping,
} from "./tableMapping";
import type { TrackerComment, TrackerFile, TrackerIssue } from "./trackerIssue";
import {
  findInLabels,
  findKind,
  findPriority,
  findSeverity,
  findStatus,
} from "./vocabulary";

// Jira packs these into one cell each, after the date and the author.
const JIRA_COMMENT = /^([^;]*);[^;]*;([^]*)$/;
const JIRA_ATTACHMENT = /^[^;]*;[^;]*;([^;[\]]*);(https?:\S+)$/;

interface Conversion {
  table: Table;
  columns: TableMapping["columns"];
  dateOrder: DateOrder;
  adjusted: TrackerFile["adjusted"];
  readStatus(row: TableRow): ItemStatus | undefined;
}

function createStatusReader(
  table: Table,
  mapping: TableMapping,
): Conversion["readStatus"] {
  const statuses = new Map(
    listStatusValues(table, mapping).map(value => [value.text, value.status]),
  );
  const readResolution = createCellReader(table, "Resolution");
  const readArchiveTime = createCellReader(table, "Archived");
  return row => {
    const [text = ""] = getCells(row, mapping.columns, "status");
    const status = statuses.get(text);
    if (status === undefined || mapping.statuses.has(text)) {
      return status;
    }
    // Linear keeps an archived issue's last status, and Jira's Done includes Won't Do.
    if (UNRESOLVED_STATUSES.includes(status)) {
      const isArchived = table.dialect === "linear" && readArchiveTime(row);
      return isArchived ? "closed" : status;
    }
    return findStatus(readResolution(row)) ?? status;
  };
}

function convertText({ table }: Conversion, text: string): string {
  return table.dialect === "jira" ? convertJiraMarkup(text) : text;
}

function convertComment(conversion: Conversion, cell: string): TrackerComment {
  const [, dateText = "", text = ""] = JIRA_COMMENT.exec(cell) ?? [];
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
  return /^\d+([.,]\d{1,2})?$/.test(text)
    ? Math.ceil(Number(text.replace(",", ".")))
    : undefined;
}

function convertRow(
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

export function findProjectName(table: Table): string | undefined {
  const header = table.dialect === "linear" ? "Team" : "Project name";
  const [firstRow] = table.rows;
  return (firstRow && createCellReader(table, header)(firstRow)) || undefined;
}

/** Call it once `findOpenQuestion` finds none. */
export async function convertTable(
  table: Table,
  mapping: TableMapping,
  checkpoint: Checkpoint,
): Promise<TrackerFile> {
  const file: TrackerFile = {
    projectName: findProjectName(table),
    issues: [],
    skipped: [],
    adjusted: [],
  };
  const conversion: Conversion = {
    table,
    columns: mapping.columns,
    // Without an order, no date of the file depends on one.
    dateOrder: resolveDateOrder(table, mapping).order ?? "dayFirst",
    adjusted: file.adjusted,
    readStatus: createStatusReader(table, mapping),
  };
  const numberKey = createKeyNumberer();

  for (const [index, row] of table.rows.entries()) {
    const extraCells = row.cells.slice(table.headers.length);
    if (extraCells.some(cell => cell.trim() !== "")) {
      const [label = ""] = getCells(row, mapping.columns, "title");
      const { rowNumber } = row;
      file.skipped.push({ reason: "extraCells", label, rowNumber });
      continue;
    }
    const issue = convertRow(conversion, row);
    // A bare number is no key, because the next spreadsheet also counts from 1.
    const key =
      issue.reference && /[a-z]/i.test(issue.reference)
        ? issue.reference
        : numberKey(issue.title);
    file.issues.push({ ...issue, key });
    await checkpoint(index / table.rows.length);
  }
  return file;
}
