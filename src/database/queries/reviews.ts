import { and, count, desc, eq, inArray } from "drizzle-orm";
import {
  createReviewEntry,
  type FeedbackCursor,
  type ReviewEntry,
} from "../../domain/feedbackEntry";
import type { PageRequest, SqlHandle } from "../database";
import { reviews } from "../schema/store";
import { items } from "../schema/tracker";
import { triageEntries } from "../schema/triage";
import {
  followsCursor,
  LINKED_ITEM_COLUMNS,
  ON_LINKED_ITEM,
  ON_REVIEW_TRIAGE,
  REVIEW_JSON,
} from "./feedbackSql";

/** An empty list lets every value pass. */
export interface ReviewFilter {
  ratings: number[];
  territories: string[];
  isUnansweredOnly: boolean;
}

export const NO_REVIEW_FILTER: ReviewFilter = {
  ratings: [],
  territories: [],
  isUnansweredOnly: false,
};

export interface ReviewCounts {
  total: number;
  unanswered: number;
  /** Five stars first. */
  byRating: { rating: number; count: number }[];
  /** The most reviews first. */
  byTerritory: { territory: string; count: number }[];
}

export async function readReviewPage(
  handle: SqlHandle,
  projectId: string,
  { ratings, territories, isUnansweredOnly }: ReviewFilter,
  { after, limit }: PageRequest<FeedbackCursor>,
): Promise<ReviewEntry[]> {
  const rows = await handle
    .select({ review: REVIEW_JSON, item: LINKED_ITEM_COLUMNS })
    .from(reviews)
    .leftJoin(triageEntries, ON_REVIEW_TRIAGE)
    .leftJoin(items, ON_LINKED_ITEM)
    .where(
      and(
        eq(reviews.projectId, projectId),
        ratings.length > 0 ? inArray(reviews.rating, ratings) : undefined,
        territories.length > 0
          ? inArray(reviews.territory, territories)
          : undefined,
        isUnansweredOnly ? eq(reviews.responseState, "none") : undefined,
        followsCursor(reviews.createdDate, reviews.id, after),
      ),
    )
    .orderBy(desc(reviews.createdDate), desc(reviews.id))
    .limit(limit);
  return rows.map(createReviewEntry);
}

export async function countReviews(
  handle: SqlHandle,
  projectId: string,
): Promise<ReviewCounts> {
  const isInProject = eq(reviews.projectId, projectId);
  const ratingRows = await handle
    .select({ rating: reviews.rating, count: count() })
    .from(reviews)
    .where(isInProject)
    .groupBy(reviews.rating);
  return {
    total: ratingRows.reduce((sum, row) => sum + row.count, 0),
    unanswered: await handle.$count(
      reviews,
      and(isInProject, eq(reviews.responseState, "none")),
    ),
    byRating: [5, 4, 3, 2, 1].map(
      rating =>
        ratingRows.find(row => row.rating === rating) ?? { rating, count: 0 },
    ),
    byTerritory: await handle
      .select({ territory: reviews.territory, count: count() })
      .from(reviews)
      .where(isInProject)
      .groupBy(reviews.territory)
      .orderBy(desc(count()), reviews.territory),
  };
}
