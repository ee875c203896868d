import type { Database } from "../database/database";
import { readRecord } from "../database/readRecords";
import { RecordNotFoundError, writeRecords } from "../database/writeRecords";
import type { Review } from "../domain/records";
import { NO_RESPONSE, type ReviewResponse, type StoreApi } from "./storeApi";

export const MAX_REPLY_LENGTH = 5970;

/** How long the store may go on listing the previous reply after a change. */
export const REPLY_PROPAGATION_MS = 15 * 60_000;

interface ReplyContext {
  api: StoreApi;
  database: Database;
}

function pickResponse(review: ReviewResponse): ReviewResponse {
  const { responseId, responseBody, responseState, responseDate } = review;
  return { responseId, responseBody, responseState, responseDate };
}

/**
 * Keeps a reply that was just sent or deleted, on any device, over a listing
 * that does not show the change yet. A deleted reply's `responseDate` is the
 * time of the deletion.
 */
export function chooseResponse(
  stored: ReviewResponse,
  listed: ReviewResponse,
  now: string,
): ReviewResponse {
  const changedAt = stored.responseDate ?? "";
  const isAheadOfStore =
    changedAt > (listed.responseDate ?? "") &&
    Date.parse(now) - Date.parse(changedAt) < REPLY_PROPAGATION_MS;
  const hasNoReply =
    stored.responseState === "none" && listed.responseState === "none";
  return pickResponse(isAheadOfStore || hasNoReply ? stored : listed);
}

/** Later than the previous reply, even when the device's clock is behind the store's. */
function getChangeDate(database: Database, previous: ReviewResponse): string {
  const previousTime = previous.responseDate
    ? Date.parse(previous.responseDate)
    : 0;
  return new Date(
    Math.max(database.clock.now(), previousTime + 1),
  ).toISOString();
}

async function readReview(database: Database, id: string): Promise<Review> {
  const review = await readRecord(database.reader, "review", id);
  if (!review) {
    throw new RecordNotFoundError("review", id);
  }
  return review;
}

function writeResponse(
  database: Database,
  id: string,
  response: ReviewResponse,
): Promise<void> {
  return writeRecords(database, writer =>
    writer.update("review", [id], response),
  );
}

/** `id` is the review record's. The reply is pending while it is posted, and reverts on an error. */
export async function sendReply(
  { api, database }: ReplyContext,
  id: string,
  text: string,
): Promise<void> {
  const responseBody = text.trim();
  if (responseBody.length === 0 || responseBody.length > MAX_REPLY_LENGTH) {
    throw new RangeError(
      `text has ${responseBody.length} characters; expected 1 to ${MAX_REPLY_LENGTH}`,
    );
  }
  const review = await readReview(database, id);
  const responseDate = getChangeDate(database, review);
  await writeResponse(database, id, {
    responseId: review.responseId,
    responseBody,
    responseState: "pending",
    responseDate,
  });

  let response: ReviewResponse;
  try {
    response = await api.sendReply(review.reviewId, responseBody);
  } catch (error) {
    await writeResponse(database, id, pickResponse(review));
    throw error;
  }
  await writeResponse(database, id, {
    ...response,
    responseDate: response.responseDate ?? responseDate,
  });
}

/** `id` is the review record's. The reply stays until the store has accepted the deletion. */
export async function deleteReply(
  { api, database }: ReplyContext,
  id: string,
): Promise<void> {
  const review = await readReview(database, id);
  if (review.responseId) {
    await api.deleteReply(review.responseId);
  }
  await writeResponse(database, id, {
    ...NO_RESPONSE,
    responseDate: getChangeDate(database, review),
  });
}
