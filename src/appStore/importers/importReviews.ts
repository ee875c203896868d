import { eq } from "drizzle-orm";
import { readRecords } from "../../database/readRecords";
import { reviews } from "../../database/schema/store";
import type { RecordWriter } from "../../database/writeRecords";
import { chooseResponse } from "../replies";
import type { StoreReview } from "../storeApi";
import {
  writeIfStillLinked,
  type ImportContext,
  type ImportOutcome,
  type ProjectLink,
} from "./importContext";

async function putReviews(
  writer: RecordWriter,
  projectId: string,
  listedReviews: StoreReview[],
): Promise<number> {
  const getRecordId = (review: StoreReview): string =>
    `${projectId}:${review.reviewId}`;
  const storedReviews = await readRecords(
    writer.handle,
    "review",
    listedReviews.map(getRecordId),
  );
  const storedById = new Map(storedReviews.map(review => [review.id, review]));
  return writer.put(
    "review",
    listedReviews.map(review => {
      const id = getRecordId(review);
      const response = chooseResponse(
        storedById.get(id) ?? review,
        review,
        writer.now,
      );
      return { id, data: { ...review, ...response, projectId } };
    }),
  );
}

/** Lists every review each time, because the store marks neither edits nor deletions. */
export async function importReviews(
  { api, database }: ImportContext,
  link: ProjectLink,
): Promise<ImportOutcome> {
  // Read first: a review that another device syncs during the listing is not missing from the store.
  const knownReviews = await database.reader
    .select({ id: reviews.id, reviewId: reviews.reviewId })
    .from(reviews)
    .where(eq(reviews.projectId, link.projectId));
  const unlistedIds = new Map(
    knownReviews.map(({ id, reviewId }) => [reviewId, id]),
  );

  let changeCount = 0;
  await api.listReviews(link.appId, async page => {
    page.listedIds.forEach(reviewId => unlistedIds.delete(reviewId));
    changeCount += await writeIfStillLinked(database, link, writer =>
      putReviews(writer, link.projectId, page.reviews),
    );
  });

  changeCount += await writeIfStillLinked(database, link, async writer => {
    await writer.delete("review", [...unlistedIds.values()]);
    return unlistedIds.size;
  });
  return { changeCount };
}
