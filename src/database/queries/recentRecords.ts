import { and, desc, eq, sql } from "drizzle-orm";
import { DEFAULT_FILTERS } from "../../domain/itemFilters";
import type { Item, Project } from "../../domain/records";
import { IS_UNRESOLVED_ITEM } from "../conditions";
import type { SqlHandle } from "../database";
import { items } from "../schema/tracker";
import { readItemPage } from "./itemList";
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

/** Enough to order the projects in use, and a bound on the work. */
const RECENT_ATTACHMENT_COUNT = 100;

/** Every project, starting with the one in which an item or an attachment was last written. */
export async function readProjectsByLastUse(
  handle: SqlHandle,
): Promise<Project[]> {
  const useTimes = await handle.values<[string, string | null]>(sql`
    select id, (select max(updated_at) from items where project_id = projects.id)
    from projects
    union all
    select project_id, max(recent.created_at) from (
      select item_id, created_at from attachments
      order by created_at desc limit ${RECENT_ATTACHMENT_COUNT}) as recent
    cross join items on items.id = recent.item_id group by project_id`);

  function getLastUseTime(project: Project): number {
    const times = useTimes.flatMap(([projectId, time]) =>
      projectId === project.id && time ? Date.parse(time) : [],
    );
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
  return readItemPage(
    handle,
    { projectId, kind: "bug", filters: DEFAULT_FILTERS, sort: "priority" },
    { after: undefined, limit },
  );
}
