import { eq } from "drizzle-orm";
import { getReviewKey } from "../../domain/feedback";
import {
  createReviewEntry,
  type BetaEntry,
  type ReviewEntry,
} from "../../domain/feedbackEntry";
import type { SqlHandle } from "../database";
import { readRecord } from "../readRecords";
import { reviews } from "../schema/store";
import { isInGroupOf, readBetaGroups } from "./betaGroups";
import { readLinkedItem } from "./feedbackLinks";
import { readFixedReviews, readRegressions } from "./shippedFeedback";

/** `id` is the review record's. Null when the review is deleted. */
export async function readReviewEntry(
  handle: SqlHandle,
  id: string,
): Promise<ReviewEntry | null> {
  const review = await readRecord(handle, "review", id);
  if (!review) {
    return null;
  }
  const page = { after: undefined, limit: 1 };
  const [fixedEntry] = await readFixedReviews(handle, page, eq(reviews.id, id));
  const item = await readLinkedItem(handle, getReviewKey(review));
  return fixedEntry ?? createReviewEntry({ review, item });
}

/** The whole group of the report whose record has `id`. Null when that report is deleted. */
export async function readBetaEntry(
  handle: SqlHandle,
  id: string,
): Promise<BetaEntry | null> {
  const report = await readRecord(handle, "betaFeedback", id);
  if (!report) {
    return null;
  }
  const where = isInGroupOf(report);
  const [entry] = await readBetaGroups(handle, { where });
  const [regression] = await readRegressions(handle, where);
  return entry ? { ...entry, fix: regression?.fix ?? null } : null;
}
