import { APP_ID, createStoreHarness } from "../../test/createStoreHarness";
import { readRecord } from "../database/readRecords";
import { MAX_REPLY_LENGTH, REPLY_PROPAGATION_MS } from "./replies";

const PUBLISHED_REPLY = {
  body: "Looking into it.",
  state: "PUBLISHED",
  date: "2027-01-09T09:00:00.000Z",
} as const;

async function createReplyHarness(response?: typeof PUBLISHED_REPLY) {
  const harness = await createStoreHarness();
  const storeReview = harness.store.addReview(APP_ID, { response });
  await harness.refresh("reviews");
  const id = `${harness.projectId}:${storeReview.id}`;
  return {
    ...harness,
    storeReview,
    id,
    readReview: () => readRecord(harness.database.reader, "review", id),
  };
}

test("posts a reply and stores the store's answer", async () => {
  const { controller, storeReview, id, readReview } =
    await createReplyHarness();

  await controller.sendReply(id, " Fixed in 2.4. ");

  expect(storeReview.response?.body).toBe("Fixed in 2.4.");
  expect(await readReview()).toMatchObject({
    responseBody: "Fixed in 2.4.",
    responseId: expect.any(String),
  });
});

test("keeps a reply pending through a refresh while it is in flight", async () => {
  const { controller, store, id, refresh, readReview } =
    await createReplyHarness(PUBLISHED_REPLY);
  jest.useFakeTimers();
  store.latencyMs = 1000;
  const sending = controller.sendReply(id, "Fixed in 2.4.");
  await jest.advanceTimersByTimeAsync(1);
  store.latencyMs = 0;

  await refresh("reviews");

  expect(await readReview()).toMatchObject({
    responseBody: "Fixed in 2.4.",
    responseState: "pending",
  });
  await jest.advanceTimersByTimeAsync(1000);
  await sending;
  jest.useRealTimers();
});

test("reverts to the earlier reply when the store refuses", async () => {
  const { controller, store, id, readReview } = await createReplyHarness(
    PUBLISHED_REPLY,
  );
  store.failWith("rejected");

  await expect(controller.sendReply(id, "Fixed in 2.4.")).rejects.toMatchObject(
    { kind: "rejected" },
  );

  expect(await readReview()).toMatchObject({
    responseBody: PUBLISHED_REPLY.body,
    responseState: "published",
  });
});

test.each([0, MAX_REPLY_LENGTH + 1])(
  "refuses a reply of %d characters",
  async length => {
    const { controller, id } = await createReplyHarness();

    await expect(controller.sendReply(id, "x".repeat(length))).rejects.toThrow(
      RangeError,
    );
  },
);

test("shows a reply as published once the store does", async () => {
  const { controller, storeReview, id, refresh, readReview } =
    await createReplyHarness();
  await controller.sendReply(id, "Fixed in 2.4.");
  storeReview.response.state = "PUBLISHED";

  await refresh("reviews");

  expect(await readReview()).toMatchObject({ responseState: "published" });
});

test("drops a pending reply that never reached the store", async () => {
  const { controller, clock, storeReview, id, refresh, readReview } =
    await createReplyHarness();
  await controller.sendReply(id, "Fixed in 2.4.");
  storeReview.response = undefined;
  clock.advance(REPLY_PROPAGATION_MS);

  await refresh("reviews");

  expect(await readReview()).toMatchObject({ responseState: "none" });
});

test("deletes a reply from the store and the device", async () => {
  const { controller, storeReview, id, readReview } = await createReplyHarness(
    PUBLISHED_REPLY,
  );

  await controller.deleteReply(id);

  expect(storeReview.response).toBeUndefined();
  expect(await readReview()).toMatchObject({
    responseBody: null,
    responseState: "none",
  });
});

test("does not bring back a deleted reply that the store still lists", async () => {
  const { controller, storeReview, id, refresh } = await createReplyHarness(
    PUBLISHED_REPLY,
  );
  await controller.deleteReply(id);
  storeReview.response = PUBLISHED_REPLY;

  expect(await refresh("reviews")).toEqual({ kind: "unchanged" });
});
