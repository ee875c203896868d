import { desc, eq, inArray } from "drizzle-orm";
import type { Item } from "../../domain/records";
import type { SqlHandle } from "../database";
import { items } from "../schema/tracker";

const RECENT_ITEM_LIMIT = 12;

/** The items that were edited last, in every project or in the one with `projectId`. */
export function readRecentItems(
  handle: SqlHandle,
  projectId: string | undefined,
): Promise<Item[]> {
  const order = [desc(items.updatedAt), desc(items.id)];
  // Selecting only the ids lets SQLite scan an index instead of the table.
  const recentIds = handle
    .select({ id: items.id })
    .from(items)
    .where(projectId === undefined ? undefined : eq(items.projectId, projectId))
    .orderBy(...order)
    .limit(RECENT_ITEM_LIMIT);
  return handle
    .select()
    .from(items)
    .where(inArray(items.id, recentIds))
    .orderBy(...order);
}
