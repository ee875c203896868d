import { getTableColumns, type SQL } from "drizzle-orm";
import type { ItemSummary } from "../../domain/items";
import type { SqlHandle } from "../database";
import { items } from "../schema/tracker";
import { selectAsJson } from "./selectAsJson";

const { body, editTimes, ...summaryColumns } = getTableColumns(items);

const ITEM_SUMMARY = selectAsJson<ItemSummary>(summaryColumns);

export async function readItemSummaries(
  handle: SqlHandle,
  condition: SQL | undefined,
  order: SQL[],
  limit?: number,
): Promise<ItemSummary[]> {
  const query = handle
    .select({ item: ITEM_SUMMARY })
    .from(items)
    .where(condition)
    .orderBy(...order);
  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map(row => row.item);
}
