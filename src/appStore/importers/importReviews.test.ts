import { APP_ID, createStoreHarness } from "../../../test/createStoreHarness";
import { reviews } from "../../database/schema/store";
import { writeRecords } from "../../database/writeRecords";

async function createReviewHarness() {
  const harness = await createStoreHarness();
  return {
    ...harness,
    readReviews: () => harness.database.reader.select().from(reviews),
  };
}

test("imports a review with its reply, and its dates in UTC", async () => {
  const { store, refresh, readReviews, projectId } =
    await createReviewHarness();
  const date = "2027-01-04T22:10:00-08:00";
  store.addReview(APP_ID, {
    id: "r1",
    rating: 4,
    createdDate: date,
    response: { body: "Danke", state: "PUBLISHED", date },
  });

  await refresh("reviews");

  expect(await readReviews()).toMatchObject([
    {
      id: `${projectId}:r1`,
      rating: 4,
      createdDate: "2027-01-05T06:10:00.000Z",
      responseBody: "Danke",
      responseState: "published",
    },
  ]);
});

test("replaces a review that the customer edited", async () => {
  const { store, refresh, readReviews } = await createReviewHarness();
  const review = store.addReview(APP_ID, { rating: 1 });
  await refresh("reviews");
  review.rating = 5;

  expect(await refresh("reviews")).toEqual({ kind: "updated", count: 1 });
  expect(await readReviews()).toMatchObject([{ rating: 5 }]);
});

test("deletes a review that a complete listing lacks", async () => {
  const { store, refresh, readReviews } = await createReviewHarness();
  store.addReview(APP_ID);
  await refresh("reviews");
  store.getApp(APP_ID).reviews = [];

  await refresh("reviews");

  expect(await readReviews()).toEqual([]);
});

test("deletes nothing when the listing breaks off", async () => {
  const { store, refresh, readReviews } = await createReviewHarness();
  store.addReview(APP_ID);
  store.addReview(APP_ID);
  await refresh("reviews");
  store.maxPageSize = 1;
  store.failWith("timeout", { skipCount: 1 });

  expect(await refresh("reviews")).toMatchObject({ kind: "failed" });
  expect(await readReviews()).toHaveLength(2);
});

test("keeps a review that is listed without a rating", async () => {
  const { store, refresh, readReviews } = await createReviewHarness();
  const review = store.addReview(APP_ID, { rating: 3 });
  await refresh("reviews");
  Object.assign(review, { rating: null });

  await refresh("reviews");

  expect(await readReviews()).toMatchObject([{ rating: 3 }]);
});

test("writes nothing for a project that is deleted during the import", async () => {
  const { store, controller, database, projectId, readReviews } =
    await createReviewHarness();
  store.addReview(APP_ID);
  const stopWatching = controller.state.subscribe(({ jobs }) => {
    if (Object.keys(jobs).length > 0) {
      stopWatching();
      writeRecords(database, writer => writer.delete("project", [projectId]));
    }
  });

  await controller.refresh({ category: "reviews" });

  expect(store.requests.at(-1)?.url).toContain("customerReviews");
  expect(await readReviews()).toEqual([]);
});
