import { getTableColumns, sql, type Column, type SQL } from "drizzle-orm";
import type { ItemSummary } from "../../domain/items";
import type { SqlHandle } from "../database";
import { items } from "../schema/tracker";

const { body, editTimes, ...summaryColumns } = getTableColumns(items);

const NO_LIMIT = -1;

function formatJsonValue({ name, dataType }: Column): string {
  if (dataType === "boolean") {
    return `json(iif(${name}, 'true', 'false'))`;
  }
  return dataType === "json" ? `json(${name})` : name;
}

const SUMMARY_JSON = sql.raw(
  `json_object(${Object.entries(summaryColumns)
    .map(([property, column]) => `'${property}', ${formatJsonValue(column)}`)
    .join()})`,
);

/**
 * SQLite builds each row as JSON, off the JavaScript thread. Without a JIT,
 * parsing that is several times faster than drizzle's mapping of each column.
 */
export async function readItemSummaries(
  handle: SqlHandle,
  condition: SQL | undefined,
  order: SQL[],
  limit = NO_LIMIT,
): Promise<ItemSummary[]> {
  const rows = await handle.values<[string]>(sql`
    select ${SUMMARY_JSON} from ${items} where ${condition}
    order by ${sql.join(order, sql`, `)} limit ${limit}`);
  return rows.map(([json]) => JSON.parse(json));
}
