// Feedback whose linked item has shipped: reviewers to tell, and crashes that came back.
import { and, count, desc, eq, gt, lte, or, type SQL } from "drizzle-orm";
import { isRegression } from "../../domain/feedback";
import type {
  BetaEntry,
  FeedbackCursor,
  ReviewEntry,
} from "../../domain/feedbackEntry";
import { inList } from "../conditions";
import type { PageRequest, SqlHandle } from "../database";
import { betaFeedback, reviews } from "../schema/store";
import { items, releases } from "../schema/tracker";
import { triageEntries } from "../schema/triage";
import { readBetaGroups } from "./betaGroups";
import {
  FIX_COLUMNS,
  followsCursor,
  isUndismissed,
  LINKED_ITEM_COLUMNS,
  ON_BETA_TRIAGE,
  ON_LINKED_ITEM,
  ON_SHIPPED_RELEASE,
  ON_TRIAGED_REVIEW,
  REVIEW_JSON,
} from "./feedbackSql";

/** A reply that is newer than the release counts as telling, wherever it was written. */
const IS_UNTOLD = and(
  isUndismissed(releases.releasedAt),
  or(
    eq(reviews.responseState, "none"),
    lte(reviews.responseDate, releases.releasedAt),
  ),
);

export async function readFixedReviews(
  handle: SqlHandle,
  { after, limit }: PageRequest<FeedbackCursor>,
  where?: SQL,
): Promise<ReviewEntry[]> {
  const rows = await handle
    .select({
      review: REVIEW_JSON,
      item: LINKED_ITEM_COLUMNS,
      fix: FIX_COLUMNS,
    })
    .from(triageEntries)
    .innerJoin(items, ON_LINKED_ITEM)
    .innerJoin(releases, ON_SHIPPED_RELEASE)
    .innerJoin(reviews, ON_TRIAGED_REVIEW)
    .where(
      and(
        IS_UNTOLD,
        where,
        followsCursor(releases.releasedAt, reviews.id, after),
      ),
    )
    .orderBy(desc(releases.releasedAt), desc(reviews.id))
    .limit(limit);
  return rows.map(row => ({
    ...row,
    date: row.fix.releasedAt,
    id: row.review.id,
  }));
}

export function readReviewersToTell(
  handle: SqlHandle,
  releaseId: string,
  page: PageRequest<FeedbackCursor>,
): Promise<ReviewEntry[]> {
  return readFixedReviews(handle, page, eq(releases.id, releaseId));
}

/** Counts the reviewers to tell, of one release or of all. */
export async function countFixedReviews(
  handle: SqlHandle,
  releaseId?: string,
): Promise<number> {
  const [row] = await handle
    .select({ count: count() })
    .from(triageEntries)
    .innerJoin(items, ON_LINKED_ITEM)
    .innerJoin(releases, ON_SHIPPED_RELEASE)
    .innerJoin(reviews, ON_TRIAGED_REVIEW)
    .where(and(IS_UNTOLD, releaseId ? eq(releases.id, releaseId) : undefined));
  return row?.count ?? 0;
}

/** Each group holds only the crashes since the fix. */
export async function readRegressions(
  handle: SqlHandle,
  where?: SQL,
): Promise<BetaEntry[]> {
  const { id, appVersion, createdDate } = betaFeedback;
  // SQL narrows by date; versions compare in `isRegression`.
  const candidates = await handle
    .select({ crash: { id, appVersion, createdDate }, fix: FIX_COLUMNS })
    .from(betaFeedback)
    .innerJoin(triageEntries, ON_BETA_TRIAGE)
    .innerJoin(items, ON_LINKED_ITEM)
    .innerJoin(releases, ON_SHIPPED_RELEASE)
    .where(
      and(
        eq(betaFeedback.kind, "crash"),
        gt(createdDate, releases.releasedAt),
        isUndismissed(createdDate),
        where,
      ),
    );
  const fixesByCrashId = new Map(
    candidates
      .filter(({ crash, fix }) => isRegression(crash, fix))
      .map(({ crash, fix }) => [crash.id, fix]),
  );
  if (fixesByCrashId.size === 0) {
    return [];
  }
  const rows = await readBetaGroups(handle, {
    where: inList(id, [...fixesByCrashId.keys()]),
  });
  return rows.map(row => ({
    ...row,
    fix: fixesByCrashId.get(row.id) ?? null,
  }));
}
