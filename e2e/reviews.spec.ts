import { getCard, pressCardButton, WIDGET_REVIEW } from "./support/feedback";
import {
  expect,
  fillField,
  getVisibleText,
  openSampleProject,
  pressButton,
  test,
} from "./support/test";

test("acceptance 6: File bug opens a prefilled bug, and the same one a second time", async ({
  page,
}) => {
  await openSampleProject(page);
  const openBugs = page.getByRole("button", { name: /Open bugs/ });
  const openBugCount = Number(/\d+/.exec(await openBugs.innerText()));
  await pressButton(page, /^Reviews/);
  await pressCardButton(page, WIDGET_REVIEW, "File bug");

  await expect(
    getVisibleText(page, /^After midnight the widget keeps/),
  ).toBeVisible();
  await expect(
    page.getByRole("button", { name: /Review · United Kingdom/ }),
  ).toBeVisible();
  await pressButton(page, "Stage for next release");
  await pressButton(page, "Back");

  await pressCardButton(page, WIDGET_REVIEW, "Open bug");
  await expect(
    page.getByRole("button", { name: "Remove from staged" }),
  ).toBeVisible();
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await expect(openBugs).toContainText(String(openBugCount + 1));
});

test("a tablet shows the selected review beside the list, with its new reply", async ({
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openSampleProject(page);
  await pressButton(page, /^Reviews/);
  await pressButton(page, /The only tide app I trust/);
  await pressCardButton(page, "The only tide app I trust", "Reply");
  await fillField(page, "Your reply", "Thank you!");
  await pressButton(page, "Send");

  await expect(
    page.getByRole("heading", { name: "The only tide app I trust" }),
  ).toBeVisible();
  await expect(getVisibleText(page, "Thank you!")).toBeVisible();
  await expect(getCard(page, "The only tide app I trust")).toContainText(
    "Reply pending",
  );
});
