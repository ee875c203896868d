import { z } from "zod";
import {
  longText,
  optionalTimestamp,
  shortText,
  timestamp,
} from "../parsers/fields";
import {
  NO_RESPONSE,
  type ReviewResponse,
  type StoreApi,
  type StoreReview,
} from "../storeApi";
import { ignoreNotFound } from "../storeError";
import { buildUrl, forEachPage, parseResource, type Resource } from "./jsonApi";
import type { Transport } from "./transport";

const reviewSchema = z.object({
  rating: z.int().min(1).max(5),
  createdDate: timestamp,
  title: shortText,
  body: longText,
  reviewerNickname: shortText,
  territory: shortText,
});

const responseSchema = z.object({
  responseBody: longText,
  lastModifiedDate: optionalTimestamp,
  state: shortText,
});

function toReviewResponse({
  id,
  attributes,
}: Omit<Resource, "related">): ReviewResponse {
  const { responseBody, lastModifiedDate, state } =
    responseSchema.parse(attributes);
  return {
    responseId: id,
    responseBody,
    responseState: state === "PUBLISHED" ? "published" : "pending",
    responseDate: lastModifiedDate,
  };
}

function toReviews({ id, attributes, related }: Resource): StoreReview[] {
  const { data } = reviewSchema.safeParse(attributes);
  if (!data) {
    return [];
  }
  const { reviewerNickname, ...fields } = data;
  const response = related.response
    ? toReviewResponse(related.response)
    : NO_RESPONSE;
  return [{ ...fields, ...response, reviewId: id, nickname: reviewerNickname }];
}

export function createReviewEndpoints(
  transport: Transport,
): Pick<StoreApi, "listReviews" | "sendReply" | "deleteReply"> {
  return {
    listReviews: (appId, onPage) =>
      forEachPage(
        transport,
        `apps/${appId}/customerReviews`,
        { include: "response", sort: "-createdDate" },
        resources =>
          onPage({
            reviews: resources.flatMap(toReviews),
            listedIds: resources.map(resource => resource.id),
          }),
      ),

    async sendReply(reviewId, responseBody) {
      const data = {
        type: "customerReviewResponses",
        attributes: { responseBody },
        relationships: {
          review: { data: { type: "customerReviews", id: reviewId } },
        },
      };
      const body = await transport.requestJson(
        buildUrl("customerReviewResponses"),
        {
          method: "POST",
          body: { data },
        },
      );
      const response = toReviewResponse(parseResource(body));
      return {
        ...response,
        responseBody: response.responseBody || responseBody,
      };
    },

    async deleteReply(responseId) {
      const url = buildUrl(
        `customerReviewResponses/${encodeURIComponent(responseId)}`,
      );
      await ignoreNotFound(transport.requestJson(url, { method: "DELETE" }));
    },
  };
}
