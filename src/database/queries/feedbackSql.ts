// The joins and conditions that the review, beta and Inbox queries share.
import {
  and,
  eq,
  getTableColumns,
  isNotNull,
  ne,
  sql,
  type SQL,
} from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import { CRASH_GROUP_PREFIX } from "../../domain/feedback";
import type { FeedbackCursor } from "../../domain/feedbackEntry";
import type { BetaFeedback, RecordType, Review } from "../../domain/records";
import { betaFeedback, reviews } from "../schema/store";
import { items, releases } from "../schema/tracker";
import { triageEntries } from "../schema/triage";
import { selectAsJson } from "./selectAsJson";

/** The types that decide the state of feedback, beside the feedback's own. */
export const TRIAGE_RECORD_TYPES: RecordType[] = [
  "triageEntry",
  "item",
  "release",
];

/** The `sourceRef` of `getBetaKey`. */
export const BETA_SOURCE_REF = sql<string>`coalesce(${CRASH_GROUP_PREFIX} || ${betaFeedback.crashSignature}, ${betaFeedback.feedbackId})`;

export const ON_REVIEW_TRIAGE = and(
  eq(triageEntries.projectId, reviews.projectId),
  eq(triageEntries.source, "review"),
  eq(triageEntries.sourceRef, reviews.reviewId),
);

export const ON_BETA_TRIAGE = and(
  eq(triageEntries.projectId, betaFeedback.projectId),
  eq(triageEntries.source, "beta"),
  eq(triageEntries.sourceRef, BETA_SOURCE_REF),
);

/** `ON_REVIEW_TRIAGE` for a query that starts at the entry: it finds the review by primary key. */
export const ON_TRIAGED_REVIEW = and(
  eq(triageEntries.source, "review"),
  eq(
    reviews.id,
    sql`${triageEntries.projectId} || ':' || ${triageEntries.sourceRef}`,
  ),
);

/** Feedback whose item was deleted finds no row here, and so counts as unlinked. */
export const ON_LINKED_ITEM = eq(items.id, triageEntries.itemId);

export const ON_SHIPPED_RELEASE = and(
  eq(releases.id, items.releaseId),
  // An item that moved to another app fixes nothing in this one.
  eq(releases.projectId, triageEntries.projectId),
  eq(releases.state, "released"),
  isNotNull(releases.releasedAt),
  ne(items.status, "wontFix"),
);

/** Selects a `Fix`, in a query that joins `ON_SHIPPED_RELEASE`. */
export const FIX_COLUMNS = {
  version: releases.version,
  releasedAt: sql<string>`${releases.releasedAt}`,
};

/** A dismissal hides what happened before it, so a new crash or a shipped fix brings the entry back. */
export function isUndismissed(date: SQLiteColumn): SQL {
  return sql`${date} > coalesce(${triageEntries.dismissedAt}, '')`;
}

export function followsCursor(
  date: SQLiteColumn | SQL,
  id: SQLiteColumn,
  cursor: FeedbackCursor | undefined,
): SQL | undefined {
  return cursor && sql`(${date}, ${id}) < (${cursor.date}, ${cursor.id})`;
}

export const REVIEW_JSON = selectAsJson<Review>(getTableColumns(reviews));

export const BETA_REPORT_JSON = selectAsJson<BetaFeedback>(
  getTableColumns(betaFeedback),
);

/** Selects a `LinkedItem`. */
export const LINKED_ITEM_COLUMNS = {
  id: items.id,
  kind: items.kind,
  title: items.title,
  status: items.status,
};
