import {
  readItemPage,
  readListedItems,
  type ItemListRequest,
} from "../database/queries/itemList";
import type { ItemSort } from "../domain/itemFilters";
import type { ItemSummary } from "../domain/items";
import { usePagedQuery, type PagedQuery } from "./useDatabaseQuery";

/** By code unit, as SQLite compares these ASCII values. */
function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** The order of `readItemPage`. */
function compareItems(
  sort: ItemSort,
  left: ItemSummary,
  right: ItemSummary,
): number {
  return (
    (sort === "priority" ? compareText(left.priority, right.priority) : 0) ||
    compareText(right.updatedAt, left.updatedAt) ||
    compareText(right.id, left.id)
  );
}

export function useItemList(request: ItemListRequest): PagedQuery<ItemSummary> {
  return usePagedQuery<ItemSummary>({
    key: ["itemList", request],
    dependsOn: ["item"],
    keepsPreviousData: true,
    readPage: (handle, page) => readItemPage(handle, request, page),
    rowUpdates: {
      type: "item",
      getId: item => item.id,
      readRows: (handle, ids) => readListedItems(handle, request, ids),
      compareRows: (left, right) => compareItems(request.sort, left, right),
    },
  });
}
