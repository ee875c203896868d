import { and, eq, isNotNull } from "drizzle-orm";
import { toCalendarDate } from "../../domain/calendarDates";
import { compareVersions } from "../../domain/releases";
import {
  buildTimelines,
  LIVE_STATE,
  type VersionTimeline,
} from "../../domain/versions";
import type { SqlHandle } from "../database";
import { versionStates } from "../schema/store";
import { projects, releases } from "../schema/tracker";

export async function readVersionTimelines(
  handle: SqlHandle,
  projectId: string,
): Promise<VersionTimeline[]> {
  return buildTimelines(
    await handle
      .select()
      .from(versionStates)
      .where(eq(versionStates.projectId, projectId)),
  );
}

export interface ReleaseDate {
  projectName: string;
  version: string;
  date: string;
}

export const RELEASE_DATE_RECORD_TYPES = [
  "project",
  "release",
  "versionState",
] as const;

/**
 * When each version came out, in date order: the store's date where it has one,
 * otherwise the day on which the release was marked. A state that was merely
 * observed gives no date. Without `projectId`, of every linked project.
 */
export async function readReleaseDates(
  handle: SqlHandle,
  projectId: string | undefined,
): Promise<ReleaseDate[]> {
  const isInScope = projectId
    ? eq(projects.id, projectId)
    : isNotNull(projects.sku);
  const project = { projectId: projects.id, projectName: projects.name };
  const storeRows = await handle
    .select({
      ...project,
      version: versionStates.version,
      time: versionStates.changedAt,
    })
    .from(projects)
    .innerJoin(versionStates, eq(versionStates.projectId, projects.id))
    .where(
      and(
        isInScope,
        eq(versionStates.state, LIVE_STATE),
        eq(versionStates.isObserved, false),
      ),
    );
  const markedRows = await handle
    .select({
      ...project,
      version: releases.version,
      time: releases.releasedAt,
    })
    .from(projects)
    .innerJoin(releases, eq(releases.projectId, projects.id))
    .where(and(isInScope, eq(releases.state, "released")));

  const undatedByStore = markedRows.filter(
    marked =>
      !storeRows.some(
        row =>
          row.projectId === marked.projectId &&
          compareVersions(row.version, marked.version) === 0,
      ),
  );
  return [...storeRows, ...undatedByStore]
    .flatMap(({ projectName, version, time }) =>
      time ? [{ projectName, version, date: toCalendarDate(time) }] : [],
    )
    .sort((left, right) => left.date.localeCompare(right.date));
}
