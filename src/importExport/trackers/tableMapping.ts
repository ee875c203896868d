import type { ItemStatus } from "../../domain/items";
import { inspectDateOrder, type DateOrder } from "./parseDate";
import type { Table, TableRow } from "./parseTable";
import { findColumnField, findStatus, normalizeName } from "./vocabulary";

/** `detail` appends the column to the item's description, under its header. */
export const COLUMN_FIELDS = [
  "title",
  "body",
  "kind",
  "status",
  "priority",
  "severity",
  "tags",
  "effort",
  "release",
  "comments",
  "reference",
  "createdAt",
  "updatedAt",
  "detail",
] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];

const MULTI_COLUMN_FIELDS: ColumnField[] = ["tags", "comments", "detail"];

/** A column with more distinct values holds something other than statuses. */
export const MAX_STATUS_COUNT = 100;

/** The user's choices, on top of what the file's own names say. */
export interface TableMapping {
  /** For each column, its field, or null to leave it out. */
  columns: (ColumnField | null)[];
  /** By the status's text in the file. */
  statuses: ReadonlyMap<string, ItemStatus>;
  dateOrder: DateOrder | undefined;
}

export interface StatusValue {
  text: string;
  rowCount: number;
  /** Undefined until the user chooses one. */
  status: ItemStatus | undefined;
}

/** The row's non-empty cells in the columns that are mapped to `field`. */
export function getCells(
  { cells }: TableRow,
  columns: TableMapping["columns"],
  field: ColumnField,
): string[] {
  // Searching `columns` is much faster than visiting each of a wide table's cells.
  const values: string[] = [];
  let index = columns.indexOf(field);
  while (index >= 0) {
    values.push(cells[index]?.trim() ?? "");
    index = columns.indexOf(field, index + 1);
  }
  return values.filter(Boolean);
}

/** The returned function reads a column by its header, and gives "" when there is none. */
export function createCellReader(
  { headers }: Table,
  header: string,
): (row: TableRow) => string {
  const index = headers.map(normalizeName).indexOf(normalizeName(header));
  return row => row.cells[index]?.trim() ?? "";
}

export function findSampleValue(
  { rows }: Table,
  columnIndex: number,
): string | undefined {
  return rows
    .find(row => row.cells[columnIndex]?.trim())
    ?.cells[columnIndex]?.trim();
}

/** Maps known headers. Of two columns for one field, the first that has values takes it. */
export function suggestMapping(table: Table): TableMapping {
  // A tracker's other columns are its bookkeeping, but a spreadsheet's are the user's own.
  const otherField = table.dialect === "spreadsheet" ? "detail" : null;
  const assignedFields = new Set<ColumnField>();
  const columns = table.headers.map((header, index) => {
    const field = findColumnField(header);
    if (findSampleValue(table, index) === undefined) {
      return null;
    }
    if (!field) {
      return otherField;
    }
    if (assignedFields.has(field) && !MULTI_COLUMN_FIELDS.includes(field)) {
      return "detail";
    }
    assignedFields.add(field);
    return field;
  });
  return { columns, statuses: new Map(), dateOrder: undefined };
}

/** A field that takes one column leaves its previous one. */
export function assignColumn(
  mapping: TableMapping,
  columnIndex: number,
  field: ColumnField | null,
): TableMapping {
  const isExclusive = field !== null && !MULTI_COLUMN_FIELDS.includes(field);
  const columns = mapping.columns.map((current, index) => {
    if (index === columnIndex) {
      return field;
    }
    return isExclusive && current === field ? null : current;
  });
  return { ...mapping, columns };
}

/** The distinct values of the status column. Jira's own category explains a custom status. */
export function listStatusValues(
  table: Table,
  mapping: TableMapping,
): StatusValue[] {
  const readCategory = createCellReader(table, "Status Category");
  const values = new Map<string, StatusValue>();
  for (const row of table.rows) {
    for (const text of getCells(row, mapping.columns, "status")) {
      const value = values.get(text) ?? {
        text,
        rowCount: 0,
        status:
          mapping.statuses.get(text) ??
          findStatus(text) ??
          findStatus(readCategory(row)),
      };
      value.rowCount++;
      values.set(text, value);
    }
  }
  return [...values.values()];
}

export interface DateOrderState {
  order: DateOrder | undefined;
  /** Set when the file does not settle the order, so that the user has to. */
  ambiguousValue: string | undefined;
}

export function resolveDateOrder(
  table: Table,
  { columns, dateOrder }: TableMapping,
): DateOrderState {
  const { order, ambiguousValue } = inspectDateOrder(
    table.rows.flatMap(row => [
      ...getCells(row, columns, "createdAt"),
      ...getCells(row, columns, "updatedAt"),
    ]),
  );
  return order
    ? { order, ambiguousValue: undefined }
    : { order: dateOrder, ambiguousValue };
}

export type MappingQuestion =
  | "title"
  | "statusColumn"
  | "statuses"
  | "dateOrder";

/** What the user still has to answer before the table can be converted. */
export function findOpenQuestion(
  table: Table,
  mapping: TableMapping,
): MappingQuestion | undefined {
  if (!mapping.columns.includes("title")) {
    return "title";
  }
  const statusValues = listStatusValues(table, mapping);
  if (statusValues.length > MAX_STATUS_COUNT) {
    return "statusColumn";
  }
  if (statusValues.some(value => !value.status)) {
    return "statuses";
  }
  const { order, ambiguousValue } = resolveDateOrder(table, mapping);
  return ambiguousValue && !order ? "dateOrder" : undefined;
}

/** True when there is an open question, or a spreadsheet's column whose meaning was not recognized. */
export function needsMappingReview(
  table: Table,
  mapping: TableMapping,
): boolean {
  return (
    (table.dialect === "spreadsheet" && mapping.columns.includes("detail")) ||
    findOpenQuestion(table, mapping) !== undefined
  );
}
