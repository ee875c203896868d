// The Inbox is derived from synced records alone, never from a clock, so every device shows the same.
import {
  and,
  count,
  countDistinct,
  desc,
  eq,
  gte,
  isNull,
  or,
  sql,
  type SQL,
} from "drizzle-orm";
import {
  compareNewestFirst,
  createReviewEntry,
  type FeedbackCursor,
  type FeedbackEntry,
  type ReviewEntry,
} from "../../domain/feedbackEntry";
import { FIRST_IMPORT_DAY_COUNT, type InboxFilter } from "../../domain/inbox";
import type { RecordType } from "../../domain/records";
import type { PageRequest, SqlHandle } from "../database";
import { betaFeedback, reviews } from "../schema/store";
import { items } from "../schema/tracker";
import { triageEntries } from "../schema/triage";
import { readBetaGroups } from "./betaGroups";
import {
  BETA_SOURCE_REF,
  followsCursor,
  isUndismissed,
  ON_BETA_TRIAGE,
  ON_LINKED_ITEM,
  ON_REVIEW_TRIAGE,
  REVIEW_JSON,
  TRIAGE_RECORD_TYPES,
} from "./feedbackSql";
import {
  countFixedReviews,
  readFixedReviews,
  readRegressions,
} from "./shippedFeedback";

export const INBOX_RECORD_TYPES: RecordType[] = [
  "project",
  "review",
  "betaFeedback",
  ...TRIAGE_RECORD_TYPES,
];

const DAY_MS = 24 * 3_600_000;
/** Enough records that replies and edits leave one of them untouched. */
const FIRST_IMPORT_SAMPLE_SIZE = 100;

type Page = PageRequest<FeedbackCursor>;

type FeedbackTable = typeof reviews | typeof betaFeedback;

/**
 * A refresh rewrites only the records that changed, so a project's oldest
 * feedback still has the `updatedAt` of its first import.
 */
function readFirstImports(
  handle: SqlHandle,
  table: FeedbackTable,
): Promise<[projectId: string, importedAt: string][]> {
  return handle.values(sql`
    select * from (
      select id, (
        select min(updated_at) from (
          select updated_at from ${table} where project_id = projects.id
          order by created_date limit ${FIRST_IMPORT_SAMPLE_SIZE})
      ) as imported_at from projects)
    where imported_at is not null`);
}

/** Matches feedback that is neither linked nor dismissed, nor old at its project's first import. */
async function buildUntriagedCondition(
  handle: SqlHandle,
  table: FeedbackTable,
): Promise<SQL | undefined> {
  const imports = await readFirstImports(handle, table);
  const recentConditions = imports.map(([projectId, importedAt]) => {
    const cutoff = new Date(
      Date.parse(importedAt) - FIRST_IMPORT_DAY_COUNT * DAY_MS,
    );
    return and(
      eq(table.projectId, projectId),
      gte(table.createdDate, cutoff.toISOString()),
    );
  });
  return and(
    or(...recentConditions) ?? sql`false`,
    isNull(items.id),
    isUndismissed(table.createdDate),
  );
}

async function buildNewReviewCondition(
  handle: SqlHandle,
): Promise<SQL | undefined> {
  return and(
    eq(reviews.responseState, "none"),
    await buildUntriagedCondition(handle, reviews),
  );
}

async function readNewReviews(
  handle: SqlHandle,
  { after, limit }: Page,
): Promise<ReviewEntry[]> {
  const isNew = await buildNewReviewCondition(handle);
  const rows = await handle
    .select({ review: REVIEW_JSON })
    .from(reviews)
    .leftJoin(triageEntries, ON_REVIEW_TRIAGE)
    .leftJoin(items, ON_LINKED_ITEM)
    .where(and(isNew, followsCursor(reviews.createdDate, reviews.id, after)))
    .orderBy(desc(reviews.createdDate), desc(reviews.id))
    .limit(limit);
  return rows.map(createReviewEntry);
}

async function readBetaEntries(
  handle: SqlHandle,
  page: Page,
): Promise<FeedbackEntry[]> {
  const having = await buildUntriagedCondition(handle, betaFeedback);
  const rows = await readBetaGroups(handle, { having }, page);
  const regressions = await readRegressions(handle);
  return [
    ...rows,
    ...regressions.filter(
      entry => !page.after || compareNewestFirst(page.after, entry) < 0,
    ),
  ];
}

export async function readInboxPage(
  handle: SqlHandle,
  filter: InboxFilter,
  page: Page,
): Promise<FeedbackEntry[]> {
  const readers = {
    reviews: readNewReviews,
    beta: readBetaEntries,
    fixed: readFixedReviews,
  };
  const pages = await Promise.all(
    (filter === "all" ? Object.values(readers) : [readers[filter]]).map(
      (read): Promise<FeedbackEntry[]> => read(handle, page),
    ),
  );
  return pages.flat().sort(compareNewestFirst).slice(0, page.limit);
}

async function countNewReviews(handle: SqlHandle): Promise<number> {
  const [row] = await handle
    .select({ count: count() })
    .from(reviews)
    .leftJoin(triageEntries, ON_REVIEW_TRIAGE)
    .leftJoin(items, ON_LINKED_ITEM)
    .where(await buildNewReviewCondition(handle));
  return row?.count ?? 0;
}

/** Without `projectId`, of all projects. */
export async function countBetaEntries(
  handle: SqlHandle,
  projectId?: string,
): Promise<number> {
  const isInScope = projectId
    ? eq(betaFeedback.projectId, projectId)
    : undefined;
  const [row] = await handle
    .select({
      count: countDistinct(
        sql`${betaFeedback.projectId} || ${BETA_SOURCE_REF}`,
      ),
    })
    .from(betaFeedback)
    .leftJoin(triageEntries, ON_BETA_TRIAGE)
    .leftJoin(items, ON_LINKED_ITEM)
    .where(and(isInScope, await buildUntriagedCondition(handle, betaFeedback)));
  const regressions = await readRegressions(handle, isInScope);
  return (row?.count ?? 0) + regressions.length;
}

export type InboxCounts = Record<InboxFilter, number>;

export async function countInboxEntries(
  handle: SqlHandle,
): Promise<InboxCounts> {
  const counts = {
    reviews: await countNewReviews(handle),
    beta: await countBetaEntries(handle),
    fixed: await countFixedReviews(handle),
  };
  return { ...counts, all: counts.reviews + counts.beta + counts.fixed };
}

/** False until the first review or beta report is imported or synced. */
export async function hasAnyFeedback(handle: SqlHandle): Promise<boolean> {
  const rows = await handle
    .select({ id: reviews.id })
    .from(reviews)
    .unionAll(handle.select({ id: betaFeedback.id }).from(betaFeedback))
    .limit(1);
  return rows.length > 0;
}
