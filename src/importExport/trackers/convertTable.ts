import { UNRESOLVED_STATUSES } from "../../domain/items";
import { createKeyNumberer } from "../collections";
import type { SkipReason } from "../importBatch";
import type { Checkpoint } from "../task";
import { convertRow, type Conversion } from "./convertRow";
import type { Table, TableRow } from "./parseTable";
import {
  createCellReader,
  getCells,
  listStatusValues,
  resolveDateOrder,
  type ColumnField,
  type TableMapping,
} from "./tableMapping";
import type { TrackerFile } from "./trackerIssue";
import { findStatus } from "./vocabulary";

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

function findRowProblem(
  { table, columns }: Conversion,
  row: TableRow,
): { reason: SkipReason; field?: ColumnField } | undefined {
  if (row.cells.slice(table.headers.length).some(cell => cell.trim() !== "")) {
    return { reason: "extraCells" };
  }
  // A tracker gives every issue a key and a status. A row with neither is a total or a note.
  const isEmpty = (field: ColumnField): boolean =>
    columns.includes(field) && getCells(row, columns, field).length === 0;
  const isFooter =
    table.dialect !== "spreadsheet" &&
    isEmpty("reference") &&
    isEmpty("status");
  return isFooter ? { reason: "missingField", field: "reference" } : undefined;
}

function findProjectName(table: Table): string | undefined {
  const header = table.dialect === "linear" ? "Team" : "Project name";
  return table.rows.map(createCellReader(table, header)).find(Boolean);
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
    const problem = findRowProblem(conversion, row);
    if (problem) {
      const [label = ""] = getCells(row, mapping.columns, "title");
      file.skipped.push({ ...problem, label, rowNumber: row.rowNumber });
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
