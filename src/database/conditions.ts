import { inArray, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import { UNRESOLVED_STATUSES } from "../domain/items";
import { items } from "./schema/tracker";

/** Binds `values` as one JSON parameter, so that SQLite's parameter limit does not apply. */
export function inList(column: SQLiteColumn, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(
    values,
  )}))`;
}

export const IS_UNRESOLVED_ITEM = inArray(items.status, UNRESOLVED_STATUSES);

export const IS_STAGED_ITEM = sql`${items.staged} = 1 and ${items.status} <> 'wontFix'`;
