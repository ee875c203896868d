import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { createFeedbackDevice } from "../../../test/createFeedbackDevice";
import { insertItem, insertRelease } from "../../../test/insertRecords";
import { fillField, pressButton, renderApp } from "../../../test/renderApp";
import { readRecord } from "../../database/readRecords";
import { linkFeedback } from "../../database/triageWrites";
import { getReviewKey } from "../../domain/feedback";

const RESPONSE = {
  body: "We’re looking into it.",
  state: "PUBLISHED",
  date: "2027-01-09T09:00:00.000Z",
} as const;

async function openReview(name: "ReviewDetail" | "ReviewReply", fields = {}) {
  const device = await createFeedbackDevice();
  const { review, storeReview } = await device.importReview(fields);
  const startApp = () =>
    renderApp(device.services, { name, params: { reviewId: review.id } });
  return { ...device, review, storeReview, startApp };
}

async function pressCheckbox(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("checkbox", { name }));
}

describe("the list", () => {
  async function openList() {
    const { services, projectId, importReview } = await createFeedbackDevice();
    await importReview({
      title: "Lovely",
      rating: 5,
      territory: "JPN",
      response: RESPONSE,
    });
    await importReview({ title: "Broken", rating: 2, territory: "DEU" });
    await renderApp(services, { name: "ReviewList", params: { projectId } });
    await screen.findByText("Lovely");
  }

  it("summarizes the distribution for screen readers", async () => {
    await openList();
    expect(
      screen.getByLabelText(/^Average 3\.5 of 5\. 5 stars: 1, 4 stars: 0/),
    ).toBeOnTheScreen();
  });

  it("filters by territory name", async () => {
    await openList();
    await pressButton("Territory");
    await pressCheckbox(/^Germany/);
    await pressButton("Done");
    await waitFor(() => expect(screen.queryByText("Lovely")).toBeNull());
    expect(screen.getByText("Broken")).toBeOnTheScreen();
  });

  it("offers to clear filters that nothing passes", async () => {
    await openList();
    await pressCheckbox("Unanswered 1");
    await pressButton("Stars");
    await pressCheckbox(/^5 stars/);
    await pressButton("Done");
    await pressButton("Clear filters");
    expect(await screen.findByText("Lovely")).toBeOnTheScreen();
  });

  it("says when the app has no reviews", async () => {
    const { services, projectId } = await createFeedbackDevice();
    await renderApp(services, { name: "ReviewList", params: { projectId } });
    expect(await screen.findByText("No reviews yet")).toBeOnTheScreen();
  });
});

describe("a reply", () => {
  it("reaches the store and shows as pending", async () => {
    const { startApp, storeReview } = await openReview("ReviewDetail");
    await startApp();
    await pressButton("Reply");
    await fillField("Your reply", "Thanks!");
    await pressButton("Send");
    expect(await screen.findByText("Reply pending")).toBeOnTheScreen();
    expect(storeReview.response?.body).toBe("Thanks!");
  });

  it("reverts on a store error, shows the store's message and keeps the text", async () => {
    const { startApp, store, database, review } = await openReview(
      "ReviewReply",
    );
    store.failWith("rejected", { method: "POST" });
    await startApp();
    await fillField("Your reply", "Thanks!");
    await pressButton("Send");

    expect(
      await screen.findByText(/state of another resource/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Your reply")).toHaveDisplayValue("Thanks!");
    expect(
      await readRecord(database.reader, "review", review.id),
    ).toMatchObject({ responseState: "none" });
  });

  it("keeps its draft across a restart", async () => {
    const { startApp } = await openReview("ReviewReply");
    await startApp();
    await fillField("Your reply", "Half a thought");
    screen.unmount();
    await startApp();
    expect(await screen.findByLabelText("Your reply")).toHaveDisplayValue(
      "Half a thought",
    );
  });

  it("cannot be sent past 5,970 characters", async () => {
    const { startApp } = await openReview("ReviewReply");
    await startApp();
    await fillField("Your reply", "a".repeat(5971));
    expect(screen.getByText("5,971 / 5,970")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("is edited from its current text", async () => {
    const { startApp } = await openReview("ReviewDetail", {
      response: RESPONSE,
    });
    await startApp();
    await pressButton("Edit reply");
    expect(await screen.findByLabelText("Your reply")).toHaveDisplayValue(
      RESPONSE.body,
    );
  });

  it("is deleted after a confirmation", async () => {
    const { startApp, storeReview } = await openReview("ReviewDetail", {
      response: RESPONSE,
    });
    await startApp();
    await pressButton("Delete reply");
    await pressButton("Delete");
    expect(await screen.findByText("Reply deleted")).toBeOnTheScreen();
    expect(storeReview.response).toBeUndefined();
  });

  it("explains that a device without the key cannot send it", async () => {
    const { startApp, removeKey } = await openReview("ReviewReply");
    await removeKey();
    await startApp();
    await fillField("Your reply", "Thanks!");
    expect(
      await screen.findByText("This device can’t send replies"),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("warns that announcing a fix replaces the earlier reply", async () => {
    const { startApp, database, projectId, review } = await openReview(
      "ReviewReply",
      { response: RESPONSE },
    );
    const releaseId = await insertRelease(database, projectId, {
      state: "released",
      releasedAt: "2027-01-10T08:00:00.000Z",
    });
    const itemId = await insertItem(database, projectId, { releaseId });
    await linkFeedback(database, getReviewKey(review), itemId);
    await startApp();

    expect(
      await screen.findByText("This replaces your earlier reply"),
    ).toBeOnTheScreen();
    expect(screen.getByText(RESPONSE.body)).toBeOnTheScreen();
    expect(screen.getByLabelText("Your reply")).toHaveDisplayValue(
      /fixed in version 2\.4/,
    );
  });
});
