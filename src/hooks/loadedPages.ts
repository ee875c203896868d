import type { Commit, SqlHandle } from "../database/database";
import type { RecordType } from "../domain/records";

export const PAGE_SIZE = 50;

export interface LoadedPage<Row> {
  rows: Row[];
  /** The last row when the page was read, which the next page follows. Undefined at the list's end. */
  cursor: Row | undefined;
}

/** For a list in which each row is one record of `type`, and depends on nothing else. */
export interface RowUpdates<Row> {
  type: RecordType;
  getId(row: Row): string;
  /** The rows of those `ids` that belong in the list. */
  readRows(handle: SqlHandle, ids: string[]): Promise<Row[]>;
  /** The list's order. */
  compareRows(left: Row, right: Row): number;
}

/** Returns the pages as they are after `commit`, or undefined when they should be read again. */
export async function updatePages<Row>(
  handle: SqlHandle,
  pages: LoadedPage<Row>[],
  commit: Commit,
  { type, getId, readRows, compareRows }: RowUpdates<Row>,
): Promise<LoadedPage<Row>[] | undefined> {
  const changedIds = commit.changedIds.get(type);
  if (pages.length === 1 || !changedIds || changedIds.size > PAGE_SIZE) {
    return undefined;
  }
  const changedRows = await readRows(handle, [...changedIds]);

  // -1 for a row after the last cursor, which a later page will bring.
  const findPageIndex = (row: Row): number =>
    pages.findIndex(({ cursor }) => !cursor || compareRows(row, cursor) <= 0);
  const newPages = pages.map(({ rows, cursor }, pageIndex) => ({
    cursor,
    rows: [
      ...rows.filter(row => !changedIds.has(getId(row))),
      ...changedRows.filter(row => findPageIndex(row) === pageIndex),
    ].sort(compareRows),
  }));

  // A list that is shorter than the screen could not scroll to its next page.
  const rowCount = newPages.reduce((sum, page) => sum + page.rows.length, 0);
  return rowCount < PAGE_SIZE ? undefined : newPages;
}
