import type { FakeData, FakeReview } from "../fakeData";
import {
  createPageResponse,
  createResourceResponse,
  findApp,
  requireResource,
  sortNewestFirst,
  type FakeResource,
  type Route,
} from "./http";

function toResponseResource({
  id,
  response,
}: FakeReview): FakeResource | undefined {
  return (
    response && {
      type: "customerReviewResponses",
      id: `response-${id}`,
      attributes: {
        responseBody: response.body,
        lastModifiedDate: response.date,
        state: response.state,
      },
    }
  );
}

function toReviewResource(review: FakeReview): FakeResource {
  const { id, nickname, response, ...attributes } = review;
  return {
    type: "customerReviews",
    id,
    attributes: { ...attributes, reviewerNickname: nickname },
    related: { response: toResponseResource(review) },
  };
}

function findReview(data: FakeData, reviewId: string | undefined): FakeReview {
  return requireResource(
    data.apps
      .flatMap(app => app.reviews)
      .find(review => review.id === reviewId),
  );
}

export const REVIEW_ROUTES: Route[] = [
  {
    method: "GET",
    pattern: /^\/v1\/apps\/(\w+)\/customerReviews$/,
    category: "reviews",
    handle: context =>
      createPageResponse(
        context,
        sortNewestFirst(findApp(context.data, context.id).reviews).map(
          toReviewResource,
        ),
      ),
  },
  {
    method: "POST",
    pattern: /^\/v1\/customerReviewResponses$/,
    category: "reviews",
    handle(context) {
      const { attributes, relationships } = context.resource;
      const review = findReview(context.data, relationships.review?.data.id);
      review.response = {
        body: attributes.responseBody ?? "",
        state: "PENDING_PUBLISH",
        date: new Date(context.now).toISOString(),
      };
      return createResourceResponse(
        context,
        requireResource(toResponseResource(review)),
        201,
      );
    },
  },
  {
    method: "DELETE",
    pattern: /^\/v1\/customerReviewResponses\/response-(.+)$/,
    category: "reviews",
    handle({ data, id }) {
      const review = findReview(data, id);
      requireResource(review.response);
      review.response = undefined;
      return new Response(null, { status: 204 });
    },
  },
];
