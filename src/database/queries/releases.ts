import { and, asc, eq, isNull, ne, or, type SQL } from "drizzle-orm";
import type { ItemSummary } from "../../domain/items";
import type { Release } from "../../domain/records";
import { compareVersions, findNextRelease } from "../../domain/releases";
import { IS_STAGED_ITEM, IS_UNRESOLVED_ITEM } from "../conditions";
import type { SqlHandle } from "../database";
import { readRecord } from "../readRecords";
import { items, releases } from "../schema/tracker";
import { ITEM_SUMMARY_COLUMNS } from "./itemSummaries";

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
): Promise<ItemSummary[]> {
  return readItems(handle, and(eq(items.projectId, projectId), IS_STAGED_ITEM));
}

function readItems(
  handle: SqlHandle,
  condition: SQL | undefined,
): Promise<ItemSummary[]> {
  return handle
    .select(ITEM_SUMMARY_COLUMNS)
    .from(items)
    .where(condition)
    .orderBy(asc(items.priority), asc(items.createdAt), asc(items.id));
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

/** Counts the assigned items, and the staged ones if `release` is the project's next. */
export async function countReleaseProgress(
  handle: SqlHandle,
  release: Release,
): Promise<ReleaseProgress> {
  const isNext =
    (await readNextRelease(handle, release.projectId))?.id === release.id;
  const conditions = [
    and(eq(items.releaseId, release.id), ne(items.status, "wontFix")),
  ];
  if (isNext) {
    conditions.push(
      and(
        eq(items.projectId, release.projectId),
        IS_STAGED_ITEM,
        or(isNull(items.releaseId), ne(items.releaseId, release.id)),
      ),
    );
  }
  // Counted apart, because SQLite would use neither partial index for an OR.
  let [itemCount, unresolvedCount] = [0, 0];
  for (const condition of conditions) {
    itemCount += await handle.$count(items, condition);
    unresolvedCount += await handle.$count(
      items,
      and(condition, IS_UNRESOLVED_ITEM),
    );
  }
  return { itemCount, resolvedCount: itemCount - unresolvedCount };
}

export async function readReleasesWithProgress(
  handle: SqlHandle,
  projectId: string,
): Promise<(Release & ReleaseProgress)[]> {
  const projectReleases = await readReleases(handle, projectId);
  return Promise.all(
    projectReleases.map(async release => ({
      ...release,
      ...(await countReleaseProgress(handle, release)),
    })),
  );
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
  return (
    release && {
      release,
      isNext:
        (await readNextRelease(handle, release.projectId))?.id === releaseId,
      ...(await readReleaseItems(handle, release)),
      ...(await countReleaseProgress(handle, release)),
    }
  );
}
