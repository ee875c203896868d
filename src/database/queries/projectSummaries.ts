import { eq, inArray, sql, type SQL } from "drizzle-orm";
import { UNRESOLVED_STATUSES, type ItemKind } from "../../domain/items";
import type { Project, Release } from "../../domain/records";
import type { SqlHandle } from "../database";
import { itemCounts, sumItemCounts } from "../itemTotals";
import { readRecord } from "../readRecords";
import { projects } from "../schema/tracker";
import { readNextReleaseWithProgress, type ReleaseProgress } from "./releases";

export interface ProjectSummary {
  project: Project;
  unresolvedCounts: Record<ItemKind, number>;
  criticalBugCount: number;
  stagedCount: number;
  nextRelease: (Release & ReleaseProgress) | null;
}

/** The record types that a summary is counted from. */
export const SUMMARY_RECORD_TYPES = ["project", "item", "release"] as const;

function isUnresolvedOfKind(kind: ItemKind): SQL {
  return sql`${itemCounts.kind} = ${kind}
    and ${inArray(itemCounts.status, UNRESOLVED_STATUSES)}`;
}

const COUNT_COLUMNS = {
  unresolvedCounts: {
    bug: sumItemCounts(isUnresolvedOfKind("bug")),
    feature: sumItemCounts(isUnresolvedOfKind("feature")),
    idea: sumItemCounts(isUnresolvedOfKind("idea")),
  },
  criticalBugCount: sumItemCounts(
    sql`${itemCounts.isCritical} and ${isUnresolvedOfKind("bug")}`,
  ),
  stagedCount: sumItemCounts(
    sql`${itemCounts.staged} and ${itemCounts.status} <> 'wontFix'`,
  ),
};

async function summarizeProject(
  handle: SqlHandle,
  project: Project,
): Promise<ProjectSummary> {
  const [counts] = await handle
    .select(COUNT_COLUMNS)
    .from(itemCounts)
    .where(eq(itemCounts.projectId, project.id));
  const nextRelease = await readNextReleaseWithProgress(handle, project.id);
  return { project, ...counts!, nextRelease };
}

/** Every project, by name. */
export async function readProjects(handle: SqlHandle): Promise<Project[]> {
  const rows = await handle.select().from(projects);
  return rows.sort((left, right) => left.name.localeCompare(right.name));
}

export async function readProjectSummaries(
  handle: SqlHandle,
): Promise<ProjectSummary[]> {
  return Promise.all(
    (await readProjects(handle)).map(project =>
      summarizeProject(handle, project),
    ),
  );
}

export async function readProjectSummary(
  handle: SqlHandle,
  projectId: string,
): Promise<ProjectSummary | null> {
  const project = await readRecord(handle, "project", projectId);
  return project && summarizeProject(handle, project);
}
