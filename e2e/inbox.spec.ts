import {
  getCard,
  importNewCrash,
  openSampleInbox,
  pressCardButton,
  releaseNextVersion,
  returnToTabs,
  STATION_CRASH,
  WIDGET_REVIEW,
} from "./support/feedback";
import {
  expect,
  getVisibleText,
  openTab,
  pressButton,
  test,
} from "./support/test";

test.beforeEach(({ page }) => openSampleInbox(page));

test("a review becomes a bug, ships, and its reviewer is told", async ({
  page,
}) => {
  await pressCardButton(page, WIDGET_REVIEW, "File bug");
  await pressButton(page, "Stage for next release");
  await returnToTabs(page);
  await expect(getCard(page, WIDGET_REVIEW)).toHaveCount(0);

  await releaseNextVersion(page);
  await expect(getVisibleText(page, "1 reviewer to tell")).toBeVisible();
  await returnToTabs(page);
  await openTab(page, "Inbox");
  await expect(getCard(page, WIDGET_REVIEW)).toContainText("Fixed in 2.4");

  await pressCardButton(page, WIDGET_REVIEW, "Tell them it’s fixed");
  const reply = page.getByRole("textbox", { name: "Your reply" });
  await expect(reply).toHaveValue(/fixed in version 2\.4/);
  await reply.fill("Fixed in 2.4. Safe sailing!");
  await pressButton(page, "Send");

  await expect(getVisibleText(page, "Reply sent")).toBeVisible();
  await expect(getCard(page, WIDGET_REVIEW)).toHaveCount(0);
  const storedReply = await page.evaluate(
    title =>
      globalThis.fakeStore.data.apps
        .flatMap(app => app.reviews)
        .find(review => review.title === title)?.response?.body,
    WIDGET_REVIEW,
  );
  expect(storedReply).toBe("Fixed in 2.4. Safe sailing!");
});

test("14 identical crashes become one bug, which a later crash joins", async ({
  page,
}) => {
  await expect(getCard(page, STATION_CRASH)).toContainText("14 crashes");
  await pressCardButton(page, STATION_CRASH, "Convert to bug");
  await expect(page.getByRole("button", { name: /14 crashes/ })).toBeVisible();
  await expect(
    page.getByRole("button", { name: /crash-log\.txt/ }),
  ).toBeVisible();
  await returnToTabs(page);

  await importNewCrash(page, "2.4");
  await openTab(page, "Projects");
  await pressButton(page, /Tide Log/);
  await pressButton(page, /^Bugs/);
  await pressButton(page, new RegExp(STATION_CRASH));
  await expect(page.getByRole("button", { name: /15 crashes/ })).toBeVisible();
  await returnToTabs(page);
  await openTab(page, "Inbox");
  await expect(getCard(page, WIDGET_REVIEW)).toBeVisible();
  await expect(getCard(page, STATION_CRASH)).toHaveCount(0);
});

test("a crash after its fix shipped returns as a regression and reopens the bug", async ({
  page,
}) => {
  await pressCardButton(page, STATION_CRASH, "Convert to bug");
  await pressButton(page, "Stage for next release");
  await returnToTabs(page);
  await releaseNextVersion(page);
  await returnToTabs(page);
  await importNewCrash(page, "2.4.1");

  await expect(getCard(page, STATION_CRASH)).toContainText("Regression");
  await pressCardButton(page, STATION_CRASH, "Reopen");
  await expect(
    getVisibleText(page, `Reopened “${STATION_CRASH}”`),
  ).toBeVisible();
  await expect(getCard(page, STATION_CRASH)).toHaveCount(0);
});

test("a tablet selects the next entry after a dismissal", async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await pressButton(page, /Alarm stays silent/);
  await pressCardButton(page, "Alarm stays silent", "Dismiss");
  await expect(
    page.getByRole("heading", { name: WIDGET_REVIEW }),
  ).toBeVisible();
});
