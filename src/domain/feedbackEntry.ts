// An entry is feedback with its triage state, as lists and details show it.
import {
  getBetaKey,
  getReviewKey,
  getTriageEntryId,
  type BetaGroup,
  type FeedbackKey,
  type Fix,
  type LinkedItem,
} from "./feedback";
import type { Review } from "./records";

/** The sort key of a feedback list, which runs newest first. */
export interface FeedbackCursor {
  /** When the entry last asked for attention: its newest report, or the release of its fix. */
  date: string;
  /** The id of the review or of the newest report. */
  id: string;
}

interface BaseEntry extends FeedbackCursor {
  item: LinkedItem | null;
  fix: Fix | null;
}

/** With a `fix`, the reviewer is waiting to be told about it. */
export interface ReviewEntry extends BaseEntry {
  review: Review;
}

/** With a `fix`, the crash is a regression. */
export interface BetaEntry extends BaseEntry {
  group: BetaGroup;
}

export type FeedbackEntry = ReviewEntry | BetaEntry;

export function getEntryKey(entry: FeedbackEntry): FeedbackKey {
  return "review" in entry
    ? getReviewKey(entry.review)
    : getBetaKey(entry.group.report);
}

/** Unlike `id`, it stays the same when a crash joins the group. */
export function getListKey(entry: FeedbackEntry): string {
  return getTriageEntryId(getEntryKey(entry));
}

/** Orders as SQLite orders `date desc, id desc`. */
export function compareNewestFirst(
  left: FeedbackCursor,
  right: FeedbackCursor,
): number {
  const field = left.date === right.date ? "id" : "date";
  return (
    Number(left[field] < right[field]) - Number(left[field] > right[field])
  );
}

export function createReviewEntry({
  review,
  item = null,
}: {
  review: Review;
  item?: LinkedItem | null;
}): ReviewEntry {
  return { date: review.createdDate, id: review.id, review, item, fix: null };
}
