import { screen } from "@testing-library/react-native";
import { createFeedbackDevice } from "../../../test/createFeedbackDevice";
import { APP_ID } from "../../../test/createStoreHarness";
import { insertCrash } from "../../../test/insertFeedback";
import { insertItem } from "../../../test/insertRecords";
import {
  createTestDevice,
  fillField,
  pressButton,
  renderApp,
} from "../../../test/renderApp";
import { readLinkedItem } from "../../database/queries/feedbackLinks";
import { betaFeedback } from "../../database/schema/store";
import { items } from "../../database/schema/tracker";
import { linkFeedback } from "../../database/triageWrites";
import { getReviewKey } from "../../domain/feedback";

const INBOX = { name: "Tabs", params: { screen: "Inbox" } } as const;

describe("the Inbox", () => {
  it("invites the user to connect the store", async () => {
    const { services } = await createTestDevice();
    await renderApp(services, INBOX);
    expect(await screen.findByText("Connect the App Store")).toBeOnTheScreen();
  });

  it("counts its entries on the tab and on each filter", async () => {
    const { services, database, projectId, importReview } =
      await createFeedbackDevice();
    await importReview();
    await insertCrash(database, projectId);
    await insertCrash(database, projectId);
    await renderApp(services, INBOX);
    expect(
      await screen.findByRole("radio", { name: "Beta 1" }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Inbox, 2 new")).toBeOnTheScreen();
  });

  it("brings the last dismissed entry back with Undo", async () => {
    const { services, importReview } = await createFeedbackDevice();
    await importReview({ title: "Broken" });
    await renderApp(services, INBOX);
    await pressButton("Dismiss");
    await screen.findByText("All caught up");
    await pressButton("Undo");
    expect(await screen.findByText("Broken")).toBeOnTheScreen();
  });

  it("links a review to an item that the user searched for", async () => {
    const { services, database, projectId, importReview } =
      await createFeedbackDevice();
    const { review } = await importReview();
    const itemId = await insertItem(database, projectId, {
      title: "Map freezes",
    });
    await renderApp(services, INBOX);
    await pressButton("More");
    await pressButton("Link to an existing item");
    await fillField("Search items", "widget");
    await screen.findByText(/^No item matches/);
    await fillField("Search items", "freez");
    await pressButton(/^Map freezes/);

    await screen.findByText("All caught up");
    expect(
      await readLinkedItem(database.reader, getReviewKey(review)),
    ).toMatchObject({ id: itemId });
  });

  it("unlinks a review from its detail", async () => {
    const { services, database, projectId, importReview } =
      await createFeedbackDevice();
    const { review } = await importReview();
    await linkFeedback(
      database,
      getReviewKey(review),
      await insertItem(database, projectId),
    );
    await renderApp(services, {
      name: "ReviewDetail",
      params: { reviewId: review.id },
    });
    await pressButton("More");
    await pressButton("Unlink");
    expect(
      await screen.findByRole("button", { name: "File bug" }),
    ).toBeOnTheScreen();
  });
});

describe("beta feedback", () => {
  async function openCrash(fields = {}) {
    const { services, store, database, refresh } = await createFeedbackDevice();
    const shareFile = jest.spyOn(services.shareSheet, "shareFile");
    store.addCrash(APP_ID, fields);
    await refresh("beta");
    const [report] = await database.reader.select().from(betaFeedback);
    await renderApp(services, {
      name: "BetaFeedbackDetail",
      params: { reportId: report!.id },
    });
    return { shareFile };
  }

  it("shows a crash's build, device name and source line", async () => {
    await openCrash();
    expect(await screen.findByText("StationCache.swift:87")).toBeOnTheScreen();
    expect(
      screen.getByText("Beta 2.4 (88) · iPhone 15 · iOS 26.2"),
    ).toBeOnTheScreen();
  });

  it("shares the log under its own name", async () => {
    const { shareFile } = await openCrash();
    await pressButton("Share log");
    expect(shareFile).toHaveBeenCalledWith({
      path: expect.stringMatching(/\/crash-log\.txt$/),
      mimeType: "text/plain",
    });
  });

  it("says when the store has no log", async () => {
    await openCrash({ crashLog: undefined });
    expect(await screen.findByText("No crash log")).toBeOnTheScreen();
  });

  it("converts screenshot feedback to a feature in one tap", async () => {
    const { services, store, database, projectId, refresh } =
      await createFeedbackDevice();
    store.addScreenshotFeedback(APP_ID, { comment: "Let me reorder stations" });
    await refresh("beta");
    await renderApp(services, {
      name: "BetaFeedbackList",
      params: { projectId },
    });
    await pressButton("Convert to feature");
    await screen.findByRole("button", { name: "Stage for next release" });
    expect(await database.reader.select().from(items)).toMatchObject([
      { kind: "feature", title: "Let me reorder stations", source: "beta" },
    ]);
  });
});
