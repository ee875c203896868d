import type { Page } from "@playwright/test";
import {
  createProject,
  expect,
  fillField,
  getVisibleText,
  pressButton,
  test,
} from "./support/test";

const MISSING_ID = "3f0c1c52-6f5e-4b0a-9d53-0a1b2c3d4e5f";

function setDatabaseFault(page: Page, fault: "write" | undefined) {
  return page.evaluate(value => {
    globalThis.databaseFault = value;
  }, fault);
}

function openLink(page: Page, url: string) {
  return page.evaluate(value => fakeSystem.openLink(value), url);
}

/** The widgets of Tide Log, once the app has published them. */
async function launchAndReadWidgets(page: Page) {
  await page.goto("/?seed=sample");
  const project = await page.waitForFunction(() =>
    globalThis.fakeSystem?.snapshot?.projects.find(
      ({ name }) => name === "Tide Log",
    ),
  );
  return (await project.jsonValue())!.widgets;
}

test("acceptance 12: sharing a screenshot while the database is unavailable shows an error and keeps the title", async ({
  page,
}) => {
  await page.goto("/?seed=sample&share=1");
  await fillField(page, "Title", "Chart overlaps the legend");
  await page.getByRole("button", { name: /Project$/ }).waitFor();
  await setDatabaseFault(page, "write");

  await pressButton(page, "Save");

  await expect(getVisibleText(page, "Couldn’t save")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue(
    "Chart overlaps the legend",
  );
  await expect(
    page.getByRole("img", { name: "Screenshot 1.png" }).first(),
  ).toBeVisible();

  await setDatabaseFault(page, undefined);
  await pressButton(page, "Save");
  await expect(getVisibleText(page, "Bug filed")).toBeVisible();
});

test("keeps the title of a shared screenshot when not even the projects can be read", async ({
  page,
}) => {
  await page.goto("/?share=1&fault=read");
  await fillField(page, "Title", "Chart overlaps the legend");

  await pressButton(page, "Save");

  await expect(
    getVisibleText(page, "Couldn’t load your projects"),
  ).toBeVisible();
  await expect(getVisibleText(page, "Couldn’t save")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue(
    "Chart overlaps the legend",
  );
});

test("opens a second share after the first is discarded", async ({ page }) => {
  await page.goto("/?seed=sample&share=1");
  await getVisibleText(page, "Add image").waitFor();
  await page.evaluate(() => fakeSystem.shareImages(2));

  await pressButton(page, "Close");
  await pressButton(page, "Discard");

  await expect(getVisibleText(page, "Add 2 images")).toBeVisible();
});

test("a widget's link opens its release, and Back leads to the project", async ({
  page,
}) => {
  const { countdown } = await launchAndReadWidgets(page);

  await openLink(page, countdown.url);
  await expect(
    page.getByRole("button", { name: "Generate changelog" }),
  ).toBeVisible();
  await pressButton(page, "Back");

  await expect(page.getByRole("button", { name: /^Releases/ })).toBeVisible();
});

test("a link to a missing record says so", async ({ page }) => {
  await page.goto(`/?link=fixfinch://release/${MISSING_ID}`);

  await expect(getVisibleText(page, "No longer here")).toBeVisible();
});

test("an unknown link says so", async ({ page }) => {
  await page.goto("/?link=fixfinch://erase");

  await expect(
    getVisibleText(page, "Fixfinch can’t open this link."),
  ).toBeVisible();
});

test("a system search result opens its item", async ({ page }) => {
  await page.goto("/?seed=sample");
  const result = await page.waitForFunction(() =>
    [...(globalThis.fakeSystem?.searchEntries.values() ?? [])].find(({ url }) =>
      url.includes("/item/"),
    ),
  );
  const { url, title } = (await result.jsonValue())!;

  await openLink(page, url);

  await expect(getVisibleText(page, title)).toBeVisible();
});

test("a link prefills the composer and files nothing by itself", async ({
  page,
}) => {
  await page.goto("/");
  await createProject(page, "Tide Log");

  await openLink(page, "fixfinch://new?title=Map+is+blank");
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue(
    "Map is blank",
  );
  await pressButton(page, "Close");

  await expect(
    page.getByRole("button", { name: /^Open bugs\W*0/ }),
  ).toBeVisible();
});

test("a link does not discard a share that is being edited", async ({
  page,
}) => {
  await page.goto("/?seed=sample&share=1");
  await fillField(page, "Title", "Chart overlaps the legend");

  await openLink(page, "fixfinch://trends");
  await expect(
    page.getByRole("tab", {
      name: "Trends",
      selected: true,
      includeHidden: true,
    }),
  ).toBeAttached();

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue(
    "Chart overlaps the legend",
  );
});

test("a sheet that was left open does not cover a share", async ({ page }) => {
  await page.goto("/");
  await createProject(page, "Tide Log");
  await pressButton(page, "More");
  await getVisibleText(page, "Delete project").waitFor();

  await page.evaluate(() => fakeSystem.shareImages(1));

  await expect(page.getByRole("textbox", { name: "Title" })).toBeVisible();
});
