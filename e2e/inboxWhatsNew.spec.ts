import type { Page } from "@playwright/test";
import { SAMPLE_APP_IDS } from "../dev/fakeStore/sampleData/appProfiles";
import {
  expect,
  fillField,
  getVisibleText,
  openSampleProject,
  pressButton,
  test,
} from "./support/test";

const FIELD_LABEL = "What’s New in 2.4";
const STORED_TEXT = "Bug fixes and performance improvements.";

function readStoredText(page: Page) {
  return page.evaluate(
    appId =>
      globalThis.fakeStore.getApp(appId).versions.at(-1)?.whatsNew["en-US"],
    SAMPLE_APP_IDS.tideLog,
  );
}

test.beforeEach(async ({ page }) => {
  await openSampleProject(page);
  await pressButton(page, /^Releases/);
  await pressButton(page, /^2\.4/);
  await pressButton(page, "Generate changelog");
  await pressButton(page, /^What’s New/);
});

test("What's New copies the changelog as plain text", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page
    .getByRole("dialog", { name: "What’s New" })
    .getByRole("button", { name: "Copy" })
    .click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^New\n• Tide alerts for saved beaches\n\nFixed\n/);
});

test("What's New cannot be sent until a typed emoji is removed", async ({
  page,
}) => {
  const sendButton = page.getByRole("button", { name: "Send to App Store" });
  await fillField(page, FIELD_LABEL, "Faster 🚀");
  await expect(sendButton).toBeDisabled();
  await pressButton(page, "Remove");
  await expect(page.getByRole("textbox", { name: FIELD_LABEL })).toHaveValue(
    "Faster",
  );
  await expect(sendButton).toBeEnabled();
});

test("What's New is sent only after a confirmation that shows the replaced text", async ({
  page,
}) => {
  await fillField(page, FIELD_LABEL, "Tide alerts are here.");
  await pressButton(page, "Send to App Store");
  await pressButton(page, /^English \(U\.S\.\)/);
  await expect(getVisibleText(page, STORED_TEXT)).toBeVisible();
  expect(await readStoredText(page)).toBe(STORED_TEXT);

  await pressButton(page, "Send");
  await expect.poll(() => readStoredText(page)).toBe("Tide alerts are here.");
});

test("What's New explains that a version in review is locked", async ({
  page,
}) => {
  await page.evaluate(
    appId => globalThis.fakeStore.setVersionState(appId, "2.4", "IN_REVIEW"),
    SAMPLE_APP_IDS.tideLog,
  );
  await pressButton(page, "Send to App Store");
  await expect(getVisibleText(page, "No version to edit")).toBeVisible();
});
