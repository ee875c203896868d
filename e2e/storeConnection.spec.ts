import { fillStoreForm, openStoreForm } from "./support/storeKey";
import {
  expect,
  fillField,
  getVisibleText,
  openTab,
  pressButton,
  test,
} from "./support/test";

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await openStoreForm(page);
  await fillStoreForm(page);
});

test("acceptance 5: a valid key shows Connected and the apps", async ({
  page,
}) => {
  await pressButton(page, "Test");

  await expect(getVisibleText(page, "Connected")).toBeVisible();
  await expect(page.getByRole("checkbox")).toHaveText([
    /Chord Atlas/,
    /Loaf Timer/,
    /Tide Log/,
  ]);
});

test("acceptance 5: a wrong key ID shows Unauthorized and saves nothing", async ({
  page,
}) => {
  await fillField(page, "Key ID", "WRONGKEY12");
  await pressButton(page, "Test");

  await expect(page.getByRole("alert")).toContainText("Unauthorized");
  await page.reload();
  await openStoreForm(page);
  await expect(page.getByRole("textbox", { name: "Issuer ID" })).toBeEmpty();
});

test("creates projects for the chosen apps and imports their data", async ({
  page,
}) => {
  await pressButton(page, "Test");
  await page.getByRole("checkbox", { name: /Chord Atlas/ }).click();

  await pressButton(page, "Add 2 apps");

  const reviewCount = await page.evaluate(
    () =>
      fakeStore.data.apps
        .filter(app => app.name !== "Chord Atlas")
        .flatMap(app => app.reviews).length,
  );
  await expect(getVisibleText(page, `${reviewCount} updates`)).toBeVisible();
  await pressButton(page, "Back");
  await openTab(page, "Projects");
  await expect(
    page.getByRole("button", { name: /Tide Log|Loaf Timer|Chord Atlas/ }),
  ).toHaveCount(2);
});
