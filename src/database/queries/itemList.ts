// `items_by_status` stores each (status, priority) pair as a range in date order.
// A page merges the ranges that the filters allow, so it reads about one page
// of index entries under either sort, however many closed items there are.
// `item_tags` has the same ranges, with the same column names, for each tag.
import { and, asc, desc, eq, or, sql, type SQL } from "drizzle-orm";
import {
  getFiltersForKind,
  hasOnlyStatusFilter,
  type ItemFilters,
  type ItemSort,
} from "../../domain/itemFilters";
import {
  ITEM_KINDS,
  ITEM_PRIORITIES,
  ITEM_STATUSES,
  type ItemKind,
  type ItemSummary,
} from "../../domain/items";
import { inList } from "../conditions";
import type { PageRequest, SqlHandle } from "../database";
import { tagCounts } from "../itemTotals";
import { items } from "../schema/tracker";
import { readItemSummaries } from "./itemSummaries";

export interface ItemListRequest {
  projectId: string;
  kind: ItemKind;
  filters: ItemFilters;
  sort: ItemSort;
}

export interface BoundedCount {
  count: number;
  /** True when more than `count` items match. */
  isOverLimit: boolean;
}

const STATUS_COUNT_LIMIT = 999;
/** Lower, because these filters test many index entries for each match. */
const FILTERED_COUNT_LIMIT = 99;

const UNION_ALL = sql` union all `;

function getAllowedValues<Value>(filter: Value[], allValues: Value[]): Value[] {
  return filter.length > 0 ? filter : allValues;
}

/** Names a platform as it appears in the column's JSON. */
function hasPlatform(platform: string): SQL {
  return sql`instr(platforms, ${JSON.stringify(platform)})`;
}

/**
 * The `from` and `where` clauses for every filter except status and priority,
 * which select the ranges. With a tag filter there is one source for each tag.
 */
function buildSources(
  projectId: string,
  kind: ItemKind,
  filters: ItemFilters,
): SQL[] {
  const { severity, tags, platforms } = getFiltersForKind(filters, kind);
  const condition = and(
    sql`project_id = ${projectId} and kind = ${kind}`,
    severity.length > 0 ? sql`severity in ${severity}` : undefined,
    or(...platforms.map(hasPlatform)),
  );
  return tags.length > 0
    ? tags.map(tag => sql`from item_tags where tag = ${tag} and ${condition}`)
    : [sql`from items as source where ${condition}`];
}

function buildRangeConditions(
  { filters, sort }: ItemListRequest,
  after: ItemSummary | undefined,
): SQL[] {
  const isByPriority = sort === "priority";
  return getAllowedValues(filters.priority, ITEM_PRIORITIES)
    .filter(priority => !(isByPriority && after && priority < after.priority))
    .flatMap(priority => {
      const cursorCondition =
        after && (!isByPriority || priority === after.priority)
          ? sql`and (updated_at, id) < (${after.updatedAt}, ${after.id})`
          : undefined;
      return getAllowedValues(filters.status, ITEM_STATUSES).map(
        status =>
          sql`status = ${status} and priority = ${priority} ${cursorCondition}`,
      );
    });
}

export function readItemPage(
  handle: SqlHandle,
  request: ItemListRequest,
  { after, limit }: PageRequest<ItemSummary>,
): Promise<ItemSummary[]> {
  const { projectId, kind, filters, sort } = request;
  const order = [
    ...(sort === "priority" ? [asc(sql`priority`)] : []),
    desc(sql`updated_at`),
    desc(sql`id`),
  ];
  const rangeConditions = buildRangeConditions(request, after);
  const pages = buildSources(projectId, kind, filters).map(source => {
    const ranges = rangeConditions.map(
      condition =>
        sql`select priority, updated_at, id ${source} and ${condition}`,
    );
    return sql`select id from (${sql.join(ranges, UNION_ALL)}
      order by ${sql.join(order, sql`, `)} limit ${limit})`;
  });
  const isOnPage = sql`id in (${sql.join(pages, UNION_ALL)})`;
  return readItemSummaries(handle, isOnPage, order, limit);
}

/** One query for each source, which selects the ids that pass every filter. */
function buildMatches(
  projectId: string,
  kind: ItemKind,
  filters: ItemFilters,
): SQL[] {
  const statuses = getAllowedValues(filters.status, ITEM_STATUSES);
  const priorities = getAllowedValues(filters.priority, ITEM_PRIORITIES);
  return buildSources(projectId, kind, filters).map(
    source => sql`select id ${source}
      and status in ${statuses} and priority in ${priorities}`,
  );
}

/** Those of `ids` that the list holds, in no order. */
export function readListedItems(
  handle: SqlHandle,
  { projectId, kind, filters }: ItemListRequest,
  ids: string[],
): Promise<ItemSummary[]> {
  // The whole key makes each test one index lookup.
  const isListed = buildMatches(projectId, kind, filters).map(
    match => sql`exists (${match} and (status, priority, updated_at, id) =
      (items.status, items.priority, items.updated_at, items.id))`,
  );
  return readItemSummaries(
    handle,
    and(inList(items.id, ids), or(...isListed)),
    [],
  );
}

/** Counts stop at a limit, so that their time does not grow with the project. */
export async function countItemsByKind(
  handle: SqlHandle,
  projectId: string,
  filters: ItemFilters,
): Promise<Record<ItemKind, BoundedCount>> {
  const limit = hasOnlyStatusFilter(filters)
    ? STATUS_COUNT_LIMIT
    : FILTERED_COUNT_LIMIT;
  // Only an item with two of the filter's tags can match twice.
  const distinct = filters.tags.length > 1 ? sql`distinct` : undefined;
  const counts = {} as Record<ItemKind, BoundedCount>;
  for (const kind of ITEM_KINDS) {
    const matches = buildMatches(projectId, kind, filters);
    const count = await handle.$count(
      sql`(select ${distinct} id from (${sql.join(matches, UNION_ALL)})
        limit ${limit + 1})`,
    );
    counts[kind] = {
      count: Math.min(count, limit),
      isOverLimit: count > limit,
    };
  }
  return counts;
}

export async function hasItems(
  handle: SqlHandle,
  projectId: string,
  kind: ItemKind,
): Promise<boolean> {
  const rows = await handle
    .select({ id: items.id })
    .from(items)
    .where(and(eq(items.projectId, projectId), eq(items.kind, kind)))
    .limit(1);
  return rows.length > 0;
}

/** The project's tags, the most used first. */
export async function readTags(
  handle: SqlHandle,
  projectId: string,
): Promise<string[]> {
  const rows = await handle
    .select({ tag: tagCounts.tag })
    .from(tagCounts)
    .where(eq(tagCounts.projectId, projectId))
    .orderBy(desc(tagCounts.itemCount), tagCounts.tag);
  return rows.map(row => row.tag);
}
