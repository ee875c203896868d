import {
  openSampleInbox,
  pressCardButton,
  releaseNextVersion,
  returnToTabs,
  STATION_CRASH,
  WIDGET_REVIEW,
} from "../support/feedback";
import {
  fillField,
  openSampleProject,
  openTab,
  pressButton,
} from "../support/test";
import { captureScreens } from "./captureScreens";

captureScreens("reviews", async (page, capture) => {
  await openSampleProject(page);
  await pressButton(page, /^Reviews/);
  await capture("reviews");
  await pressButton(page, "Territory");
  await page.getByRole("checkbox", { name: "Australia" }).click();
  await capture("reviews-territories");
  await page.getByRole("button", { name: "Clear" }).click();
  await pressButton(page, "Done");

  await pressCardButton(page, WIDGET_REVIEW, "Reply");
  await capture("reply");
  await fillField(page, "Your reply", "Sorry about that! A fix is on its way.");
  await page.evaluate(() =>
    globalThis.fakeStore.failWith("rejected", { method: "POST", count: 1 }),
  );
  await pressButton(page, "Send");
  await capture("reply-failed");
  await pressButton(page, "Send");
  await pressButton(page, new RegExp(WIDGET_REVIEW));
  await capture("review");
  await pressButton(page, "Delete reply");
  await capture("reply-delete");
});

captureScreens("beta feedback", async (page, capture) => {
  await openSampleProject(page);
  await pressButton(page, /^Beta feedback/);
  await capture("beta");
  await pressButton(page, /Could I reorder/);
  await capture("beta-screenshots");

  await openSampleProject(page);
  await pressButton(page, /^Beta feedback/);
  await pressButton(page, new RegExp(STATION_CRASH));
  await capture("beta-crash");
  await page
    .getByRole("button", { name: "Show more" })
    .scrollIntoViewIfNeeded();
  await capture("beta-crash-reports");
  await pressButton(page, /^Full log/);
  await capture("crash-log");
});

captureScreens("feedback states", async (page, capture) => {
  for (const [name, query, row] of [
    ["reviews-empty", "storeData=none", /^Reviews/],
    ["reviews-failed", "storeFailure=timeout:reviews", /^Reviews/],
    ["beta-empty", "storeData=none", /^Beta feedback/],
    ["beta-not-permitted", "storeFailure=role:beta", /^Beta feedback/],
  ] as const) {
    await page.goto(`/?seed=sample&${query}`);
    await pressButton(page, /Tide Log/);
    await pressButton(page, row);
    await capture(name);
  }
});

captureScreens("reply states", async (page, capture) => {
  await openSampleProject(page);
  await pressButton(page, /^Reviews/);
  await pressCardButton(page, WIDGET_REVIEW, "Reply");
  await fillField(page, "Your reply", "Sorry about that! A fix is on its way.");
  await pressButton(page, "Send");
  await pressCardButton(page, WIDGET_REVIEW, "File bug");
  await pressButton(page, "Stage for next release");
  await returnToTabs(page);
  await releaseNextVersion(page);
  await pressButton(page, "Tell them");
  await pressCardButton(page, WIDGET_REVIEW, "Tell them it’s fixed");
  await page.getByText("This replaces your earlier reply").waitFor();
  await capture("reply-replaces");

  await openSampleInbox(page);
  await openTab(page, "Settings");
  await pressButton(page, /^Last refresh/);
  await pressButton(page, "Remove key");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Remove/ })
    .click();
  await returnToTabs(page);
  await openTab(page, "Inbox");
  await pressCardButton(page, WIDGET_REVIEW, "Reply");
  await page.getByText("This device can’t send replies").waitFor();
  await capture("reply-no-key");
});
