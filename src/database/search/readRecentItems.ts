import { desc, sql } from "drizzle-orm";
import type { Item } from "../../domain/records";
import type { SqlHandle } from "../database";
import { items } from "../schema/tracker";

const RECENT_ITEM_LIMIT = 12;

/** The items that were edited last, in every project or in the one with `projectId`. */
export function readRecentItems(
  handle: SqlHandle,
  projectId: string | undefined,
): Promise<Item[]> {
  const isInScope =
    projectId === undefined ? sql`true` : sql`projects.id = ${projectId}`;
  // The latest of each project, which `items_by_update` holds in order.
  const candidateIds = sql`
    select candidate.id from projects cross join items as candidate
    where ${isInScope} and candidate.rowid in (
      select rowid from items where project_id = projects.id
      order by updated_at desc limit ${RECENT_ITEM_LIMIT})`;
  return handle
    .select()
    .from(items)
    .where(sql`${items.id} in (${candidateIds})`)
    .orderBy(desc(items.updatedAt), desc(items.id))
    .limit(RECENT_ITEM_LIMIT);
}
