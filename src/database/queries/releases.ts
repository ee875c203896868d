import { and, asc, eq, ne, not, notInArray, sql, type SQL } from "drizzle-orm";
import { UNRESOLVED_STATUSES, type ItemSummary } from "../../domain/items";
import type { Release } from "../../domain/records";
import { compareVersions, findNextRelease } from "../../domain/releases";
import { IS_STAGED_ITEM, IS_UNRESOLVED_ITEM } from "../conditions";
import type { SqlHandle } from "../database";
import { itemCounts, sumItemCounts } from "../itemTotals";
import { readRecord } from "../readRecords";
import { items, releases } from "../schema/tracker";
import { readItemSummaries } from "./itemSummaries";

export interface ReleaseProgress {
  itemCount: number;
  resolvedCount: number;
}

export interface ReleaseItems {
  /** The project's staged items; none once the release is released. */
  staged: ItemSummary[];
  /** Items with this release's id: planned for it, or shipped in it. */
  assigned: ItemSummary[];
}

/** The project's releases, highest version first. */
export async function readReleases(
  handle: SqlHandle,
  projectId: string,
): Promise<Release[]> {
  const rows = await handle
    .select()
    .from(releases)
    .where(eq(releases.projectId, projectId));
  return rows.sort((left, right) =>
    compareVersions(right.version, left.version),
  );
}

export async function readNextRelease(
  handle: SqlHandle,
  projectId: string,
): Promise<Release | null> {
  const rows = await handle
    .select()
    .from(releases)
    .where(
      and(eq(releases.projectId, projectId), ne(releases.state, "released")),
    );
  return findNextRelease(rows) ?? null;
}

export function readStagedItems(
  handle: SqlHandle,
  projectId: string,
  limit?: number,
): Promise<ItemSummary[]> {
  return readItems(handle, isStagedIn(projectId), limit);
}

function isStagedIn(projectId: string): SQL {
  return sql`(${eq(items.projectId, projectId)} and ${IS_STAGED_ITEM})`;
}

function readItems(
  handle: SqlHandle,
  condition: SQL | undefined,
  limit?: number,
): Promise<ItemSummary[]> {
  const order = [asc(items.priority), asc(items.createdAt), asc(items.id)];
  return readItemSummaries(handle, condition, order, limit);
}

export async function readReleaseItems(
  handle: SqlHandle,
  release: Release,
): Promise<ReleaseItems> {
  const staged =
    release.state === "released"
      ? []
      : await readStagedItems(handle, release.projectId);
  const stagedIds = new Set(staged.map(item => item.id));
  const assigned = await readItems(
    handle,
    and(eq(items.releaseId, release.id), ne(items.status, "wontFix")),
  );
  return { staged, assigned: assigned.filter(item => !stagedIds.has(item.id)) };
}

/** The next release's first unresolved items: the staged ones, then the assigned ones. */
export async function readRemainingItems(
  handle: SqlHandle,
  nextRelease: Release,
  limit: number,
): Promise<ItemSummary[]> {
  const isStaged = isStagedIn(nextRelease.projectId);
  const isAssigned = and(eq(items.releaseId, nextRelease.id), not(isStaged));
  const remainingItems: ItemSummary[] = [];
  for (const condition of [isStaged, isAssigned]) {
    const isRemaining = and(condition, IS_UNRESOLVED_ITEM);
    remainingItems.push(...(await readItems(handle, isRemaining, limit)));
  }
  return remainingItems.slice(0, limit);
}

type ProgressGroup = ReleaseProgress & { releaseId: string; staged: boolean };

function readProgressGroups(
  handle: SqlHandle,
  projectId: string,
): Promise<ProgressGroup[]> {
  const { releaseId, staged, status } = itemCounts;
  return handle
    .select({
      releaseId,
      staged,
      itemCount: sumItemCounts(),
      resolvedCount: sumItemCounts(notInArray(status, UNRESOLVED_STATUSES)),
    })
    .from(itemCounts)
    .where(and(eq(itemCounts.projectId, projectId), ne(status, "wontFix")))
    .groupBy(releaseId, staged);
}

/** Counts the assigned items, and the staged ones if the release is the project's next. */
function sumProgress(
  groups: ProgressGroup[],
  releaseId: string,
  isNext: boolean,
): ReleaseProgress {
  const progress = { itemCount: 0, resolvedCount: 0 };
  for (const group of groups) {
    if (group.releaseId === releaseId || (isNext && group.staged)) {
      progress.itemCount += group.itemCount;
      progress.resolvedCount += group.resolvedCount;
    }
  }
  return progress;
}

export async function readNextReleaseWithProgress(
  handle: SqlHandle,
  projectId: string,
): Promise<(Release & ReleaseProgress) | null> {
  const release = await readNextRelease(handle, projectId);
  if (!release) {
    return null;
  }
  const groups = await readProgressGroups(handle, projectId);
  return { ...release, ...sumProgress(groups, release.id, true) };
}

export async function readReleasesWithProgress(
  handle: SqlHandle,
  projectId: string,
): Promise<(Release & ReleaseProgress)[]> {
  const projectReleases = await readReleases(handle, projectId);
  const nextRelease = await readNextRelease(handle, projectId);
  const groups = await readProgressGroups(handle, projectId);
  return projectReleases.map(release => ({
    ...release,
    ...sumProgress(groups, release.id, release.id === nextRelease?.id),
  }));
}

export interface ReleaseDetails extends ReleaseItems, ReleaseProgress {
  release: Release;
  isNext: boolean;
}

export async function readReleaseDetails(
  handle: SqlHandle,
  releaseId: string,
): Promise<ReleaseDetails | null> {
  const release = await readRecord(handle, "release", releaseId);
  if (!release) {
    return null;
  }
  const nextRelease = await readNextRelease(handle, release.projectId);
  const isNext = nextRelease?.id === releaseId;
  const groups = await readProgressGroups(handle, release.projectId);
  return {
    release,
    isNext,
    ...(await readReleaseItems(handle, release)),
    ...sumProgress(groups, releaseId, isNext),
  };
}
