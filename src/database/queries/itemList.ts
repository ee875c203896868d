// `items_by_status` stores each (status, priority) pair as a range in date order.
// A page merges the ranges that the filters allow, so it reads about one page
// of index entries under either sort, however many closed items there are.
import { and, asc, desc, eq, inArray, or, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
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
import type { PageRequest, SqlHandle } from "../database";
import { items } from "../schema/tracker";
import { ITEM_SUMMARY_COLUMNS } from "./itemSummaries";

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

function getAllowedValues<Value>(filter: Value[], allValues: Value[]): Value[] {
  return filter.length > 0 ? filter : allValues;
}

/** `instr` rejects most rows before their JSON is parsed. */
function containsAny(column: SQLiteColumn, values: string[]): SQL | undefined {
  return or(
    ...values.map(
      value => sql`(instr(${column}, ${JSON.stringify(value)})
        and ${value} in (select value from json_each(${column})))`,
    ),
  );
}

/** Every condition except status and priority, which select the ranges. */
function buildRowCondition(
  projectId: string,
  kind: ItemKind,
  filters: ItemFilters,
): SQL | undefined {
  const { severity, tags, platforms } = getFiltersForKind(filters, kind);
  return and(
    eq(items.projectId, projectId),
    eq(items.kind, kind),
    severity.length > 0 ? inArray(items.severity, severity) : undefined,
    containsAny(items.tags, tags),
    containsAny(items.platforms, platforms),
  );
}

export async function readItemPage(
  handle: SqlHandle,
  { projectId, kind, filters, sort }: ItemListRequest,
  { after, limit }: PageRequest<ItemSummary>,
): Promise<ItemSummary[]> {
  const isByPriority = sort === "priority";
  const rowCondition = buildRowCondition(projectId, kind, filters);
  const ranges = getAllowedValues(filters.priority, ITEM_PRIORITIES)
    .filter(priority => !(isByPriority && after && priority < after.priority))
    .flatMap(priority => {
      const cursorCondition =
        after && (!isByPriority || priority === after.priority)
          ? sql`and (updated_at, id) < (${after.updatedAt}, ${after.id})`
          : undefined;
      return getAllowedValues(filters.status, ITEM_STATUSES).map(
        status => sql`select priority, updated_at, id from ${items}
          where ${rowCondition} and status = ${status}
          and priority = ${priority} ${cursorCondition}`,
      );
    });
  const order = [
    ...(isByPriority ? [asc(sql`priority`)] : []),
    desc(sql`updated_at`),
    desc(sql`id`),
  ];
  const page = sql`${sql.join(ranges, sql` union all `)}
    order by ${sql.join(order, sql`, `)} limit ${limit}`;
  return handle
    .select(ITEM_SUMMARY_COLUMNS)
    .from(items)
    .where(sql`${items.id} in (select id from (${page}))`)
    .orderBy(...order);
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
  const counts = {} as Record<ItemKind, BoundedCount>;
  for (const kind of ITEM_KINDS) {
    const condition = and(
      buildRowCondition(projectId, kind, filters),
      inArray(items.status, getAllowedValues(filters.status, ITEM_STATUSES)),
      inArray(
        items.priority,
        getAllowedValues(filters.priority, ITEM_PRIORITIES),
      ),
    );
    const count = await handle.$count(
      sql`(select 1 from ${items} where ${condition} limit ${limit + 1})`,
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
  const rows = await handle.values<[string]>(sql`
    select tag.value from ${items}, json_each(${items.tags}) as tag
    where ${items.projectId} = ${projectId} and ${items.tags} <> '[]'
    group by tag.value order by count(*) desc, tag.value`);
  return rows.map(([tag]) => tag);
}
