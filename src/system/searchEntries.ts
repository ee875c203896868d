import { eq } from "drizzle-orm";
import type { TFunction } from "i18next";
import { inList } from "../database/conditions";
import type { SqlHandle } from "../database/database";
import { readRecords } from "../database/readRecords";
import { items, projects } from "../database/schema/tracker";
import { joinDetails } from "../i18n/joinDetails";
import type { SearchEntry } from "../platform/system";
import { buildRecordUrl } from "./links";

export type IndexedType = "project" | "item";

async function readProjectEntries(
  handle: SqlHandle,
  t: TFunction,
  ids: string[],
): Promise<SearchEntry[]> {
  const rows = await readRecords(handle, "project", ids);
  return rows.map(project => ({
    url: buildRecordUrl("project", project.id),
    title: project.name,
    description: t("system.project"),
  }));
}

async function readItemEntries(
  handle: SqlHandle,
  t: TFunction,
  ids: string[],
): Promise<SearchEntry[]> {
  const { id, kind, title, status, tags } = items;
  const rows = await handle
    .select({ id, kind, title, status, tags, projectName: projects.name })
    .from(items)
    .innerJoin(projects, eq(projects.id, items.projectId))
    .where(inList(items.id, ids));
  return rows
    .filter(item => item.kind !== "idea")
    .map(item => ({
      url: buildRecordUrl("item", item.id),
      title: item.title,
      description: joinDetails(
        item.projectName,
        t(`common.kind.${item.kind}`),
        t(`common.status.${item.status}`),
        ...item.tags,
      ),
    }));
}

/** The entries of those `ids` that belong in the index: live projects, bugs and features. */
export function readSearchEntries(
  handle: SqlHandle,
  t: TFunction,
  type: IndexedType,
  ids: string[],
): Promise<SearchEntry[]> {
  return type === "project"
    ? readProjectEntries(handle, t, ids)
    : readItemEntries(handle, t, ids);
}

export async function readAllProjectIds(handle: SqlHandle): Promise<string[]> {
  const rows = await handle.select({ id: projects.id }).from(projects);
  return rows.map(row => row.id);
}

export async function readItemIdsOfProjects(
  handle: SqlHandle,
  projectIds: string[],
): Promise<string[]> {
  const rows = await handle
    .select({ id: items.id })
    .from(items)
    .where(inList(items.projectId, projectIds));
  return rows.map(row => row.id);
}
