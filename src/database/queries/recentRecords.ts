import { and, desc, eq, max, sql } from "drizzle-orm";
import type { Item, Project } from "../../domain/records";
import { IS_UNRESOLVED_ITEM } from "../conditions";
import type { SqlHandle } from "../database";
import { attachments, items } from "../schema/tracker";
import { readProjects } from "./projectSummaries";

export type RecentItem = Pick<
  Item,
  "id" | "kind" | "title" | "status" | "priority"
>;

const RECENT_ITEM_COLUMNS = {
  id: items.id,
  kind: items.kind,
  title: items.title,
  status: items.status,
  priority: items.priority,
};

/** Every project, starting with the one in which an item or an attachment was last written. */
export async function readProjectsByLastUse(
  handle: SqlHandle,
): Promise<Project[]> {
  const itemTimes = await handle
    .select({ projectId: items.projectId, time: max(items.updatedAt) })
    .from(items)
    .groupBy(items.projectId);
  const attachmentTimes = await handle
    .select({ projectId: items.projectId, time: max(attachments.createdAt) })
    .from(attachments)
    .innerJoin(items, eq(items.id, attachments.itemId))
    .groupBy(items.projectId);

  function getLastUseTime(project: Project): number {
    const times = [...itemTimes, ...attachmentTimes]
      .filter(row => row.projectId === project.id)
      .map(row => Date.parse(row.time!));
    return Math.max(Date.parse(project.createdAt), ...times);
  }
  const projects = await readProjects(handle);
  return projects.sort(
    (left, right) => getLastUseTime(right) - getLastUseTime(left),
  );
}

/** The last edited unresolved items, or with `titlePart` the matching items of any status. */
export function readRecentItems(
  handle: SqlHandle,
  projectId: string,
  limit: number,
  titlePart = "",
): Promise<RecentItem[]> {
  const filter = titlePart
    ? sql`instr(lower(${items.title}), lower(${titlePart})) > 0`
    : IS_UNRESOLVED_ITEM;
  return handle
    .select(RECENT_ITEM_COLUMNS)
    .from(items)
    .where(and(eq(items.projectId, projectId), filter))
    .orderBy(desc(items.updatedAt), items.id)
    .limit(limit);
}

/** The open bugs, highest priority first. */
export function readUrgentBugs(
  handle: SqlHandle,
  projectId: string,
  limit: number,
): Promise<RecentItem[]> {
  return handle
    .select(RECENT_ITEM_COLUMNS)
    .from(items)
    .where(
      and(
        eq(items.projectId, projectId),
        eq(items.kind, "bug"),
        IS_UNRESOLVED_ITEM,
      ),
    )
    .orderBy(items.priority, desc(items.updatedAt), desc(items.id))
    .limit(limit);
}
