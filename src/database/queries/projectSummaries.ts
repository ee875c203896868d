import { and, eq } from "drizzle-orm";
import { ITEM_KINDS, type ItemKind } from "../../domain/items";
import type { Project, Release } from "../../domain/records";
import { IS_STAGED_ITEM, IS_UNRESOLVED_ITEM } from "../conditions";
import type { SqlHandle } from "../database";
import { readRecord } from "../readRecords";
import { items, projects } from "../schema/tracker";
import {
  countReleaseProgress,
  readNextRelease,
  type ReleaseProgress,
} from "./releases";

export interface ProjectSummary {
  project: Project;
  unresolvedCounts: Record<ItemKind, number>;
  criticalBugCount: number;
  stagedCount: number;
  nextRelease: (Release & ReleaseProgress) | null;
}

/** The record types that a summary is counted from. */
export const SUMMARY_RECORD_TYPES = ["project", "item", "release"] as const;

async function summarizeProject(
  handle: SqlHandle,
  project: Project,
): Promise<ProjectSummary> {
  const isInProject = eq(items.projectId, project.id);
  const unresolvedCounts = { bug: 0, feature: 0, idea: 0 };
  for (const kind of ITEM_KINDS) {
    unresolvedCounts[kind] = await handle.$count(
      items,
      and(isInProject, eq(items.kind, kind), IS_UNRESOLVED_ITEM),
    );
  }
  const nextRelease = await readNextRelease(handle, project.id);
  return {
    project,
    unresolvedCounts,
    criticalBugCount: await handle.$count(
      items,
      and(
        isInProject,
        eq(items.kind, "bug"),
        IS_UNRESOLVED_ITEM,
        eq(items.severity, "critical"),
      ),
    ),
    stagedCount: await handle.$count(items, and(isInProject, IS_STAGED_ITEM)),
    nextRelease: nextRelease && {
      ...nextRelease,
      ...(await countReleaseProgress(handle, nextRelease)),
    },
  };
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
