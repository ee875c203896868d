import {
  getCard,
  importNewCrash,
  openSampleInbox,
  pressCardButton,
  releaseNextVersion,
  returnToTabs,
  STATION_CRASH,
  WIDGET_REVIEW,
} from "../support/feedback";
import {
  expect,
  fillField,
  openSampleProject,
  openTab,
  pressButton,
} from "../support/test";
import { captureScreens } from "./captureScreens";

captureScreens("inbox", async (page, capture) => {
  await openSampleInbox(page);
  await getCard(page, STATION_CRASH).waitFor();
  await capture("inbox");
  await pressCardButton(page, STATION_CRASH, "More");
  await capture("inbox-menu");
  await pressButton(page, "Link to an existing item");
  await capture("inbox-link");
  await pressButton(page, /^Crash on launch after restoring/);
  await capture("inbox-linked");
  await page.getByRole("radio", { name: "Beta" }).click();
  await capture("inbox-beta");
  await page.getByRole("radio", { name: "Fixed" }).click();
  await capture("inbox-no-match");
  await pressButton(page, "Show all");
  const dismissButton = page.getByRole("button", { name: "Dismiss" }).first();
  const allFilter = page.getByRole("radio", { name: /^All/ });
  await dismissButton.waitFor();
  while (await dismissButton.isVisible()) {
    const previousLabel = await allFilter.innerText();
    await dismissButton.click();
    await expect(page.getByText(previousLabel, { exact: true })).toBeHidden();
  }
  await capture("inbox-zero");
});

captureScreens("inbox states", async (page, capture) => {
  await page.goto("/");
  await openTab(page, "Inbox");
  await page.getByText("Connect the App Store").waitFor();
  await capture("inbox-not-connected");
  await openSampleInbox(page, "&storeFailure=role:beta");
  await page.getByText("Not permitted").waitFor();
  await capture("inbox-not-permitted");
});

captureScreens("closing the loop", async (page, capture) => {
  await openSampleInbox(page);
  await pressCardButton(page, WIDGET_REVIEW, "File bug");
  await pressButton(page, "Stage for next release");
  await capture("item-from-review");
  await returnToTabs(page);
  await pressCardButton(page, STATION_CRASH, "Convert to bug");
  await pressButton(page, "Stage for next release");
  await capture("item-from-crash");
  await returnToTabs(page);
  await releaseNextVersion(page);
  await capture("release-reviewers");
  await pressButton(page, "Tell them");
  await capture("reviewers-to-tell");
  await page
    .getByRole("button", { name: "Tell them it’s fixed" })
    .first()
    .click();
  await capture("reply-fixed");
  await pressButton(page, "Close");
  await returnToTabs(page);
  await importNewCrash(page, "2.4");
  await page.getByText("Regression").first().waitFor();
  await capture("inbox-fixed-and-regression");
});

captureScreens("what's new", async (page, capture) => {
  await openSampleProject(page);
  await pressButton(page, /^Releases/);
  await pressButton(page, /^2\.4/);
  await pressButton(page, "Generate changelog");
  await capture("changelog-whats-new");
  await pressButton(page, /^What’s New/);
  await capture("whats-new");
  await fillField(page, "What’s New in 2.4", "Tide alerts are here 🎉");
  await capture("whats-new-refused");
  await pressButton(page, "Remove");
  await pressButton(page, "Send to App Store");
  await page.getByText("German").waitFor();
  await capture("whats-new-locales");
  await pressButton(page, /^English/);
  await capture("whats-new-confirm");
});
