import type { Page } from "@playwright/test";
import {
  attachFiles,
  chooseOption,
  createItem,
  dragRow,
  getRow,
  openBugList,
} from "./support/items";
import {
  createProject,
  expect,
  fillField,
  getVisibleText,
  openSampleProject,
  pressButton,
  test,
} from "./support/test";

const TABLET = { width: 1180, height: 820 };
const PHONE = { width: 390, height: 844 };

async function startWithProject(page: Page) {
  await page.goto("/");
  await createProject(page, "Tide Log");
}

async function startWithBugList(page: Page) {
  await startWithProject(page);
  await createItem(page, "Crash on launch");
  await openBugList(page);
}

test("acceptance 1: a fresh install is empty, and a new project appears in the list", async ({
  page,
}) => {
  await page.goto("/");
  await expect(getVisibleText(page, "No projects yet")).toBeVisible();
  await createProject(page, "Tide Log");
  await pressButton(page, "Back");
  await expect(page.getByRole("button", { name: /Tide Log/ })).toBeVisible();
  await expect(page.getByText("No projects yet")).toHaveCount(0);
});

test("acceptance 2: a critical bug shows as one open bug in the overview", async ({
  page,
}) => {
  await startWithProject(page);
  await pressButton(page, "New item");
  await fillField(page, "Title", "Crash on launch");
  await chooseOption(page, "Severity", "Critical");
  await pressButton(page, "Save");
  await expect(
    page.getByRole("button", { name: /Open bugs/ }),
  ).toHaveAccessibleName(/^Open bugs 1 1 critical/);
});

test("acceptance 4: the changelog lists a staged feature under New and a staged bug under Fixed", async ({
  page,
}) => {
  await startWithProject(page);
  await createItem(page, "Tide alerts", { kind: "Feature", isStaged: true });
  await createItem(page, "Crash on launch", { isStaged: true });
  await pressButton(page, /^Releases/);
  await pressButton(page, "New release");
  await fillField(page, "Version", "1.0");
  await pressButton(page, "Save");
  await pressButton(page, "Generate changelog");
  await page.getByRole("tab", { name: "Source" }).click();
  await expect(page.getByRole("dialog")).toContainText(
    /### New\s+- Tide alerts\s+### Fixed\s+- Crash on launch/,
  );
});

test("a swipe stages the item, and a second one unstages it", async ({
  page,
}) => {
  await startWithBugList(page);
  const row = getRow(page, "Crash on launch");
  await dragRow(page, "Crash on launch", 160);
  await page.mouse.up();
  await expect(row).toContainText("Staged");
  await dragRow(page, "Crash on launch", 160);
  await page.mouse.up();
  await expect(page.getByText("No longer staged")).toBeVisible();
  await expect(row).not.toContainText("Staged");
});

test("Undo reverts a swipe", async ({ page }) => {
  await startWithBugList(page);
  await dragRow(page, "Crash on launch", 160);
  await page.mouse.up();
  await expect(getRow(page, "Crash on launch")).toContainText("Staged");
  await pressButton(page, "Undo");
  await expect(getRow(page, "Crash on launch")).not.toContainText("Staged");
});

test("a short swipe neither stages nor opens the item", async ({ page }) => {
  await startWithBugList(page);
  await dragRow(page, "Crash on launch", 35);
  await page.mouse.up();
  await getRow(page, "Crash on launch").click();
  await expect(
    page.getByRole("button", { name: "Stage for next release" }),
  ).toBeVisible();
});

test("an item, its attachment and a comment draft survive a restart", async ({
  page,
}) => {
  await startWithBugList(page);
  await getRow(page, "Crash on launch").click();
  await attachFiles(page, [
    { name: "crash.log", mimeType: "text/plain", buffer: Buffer.from("trace") },
  ]);
  await expect(page.getByRole("button", { name: /^crash\.log/ })).toBeVisible();
  await fillField(page, "Add a comment", "Only after a restore");
  await page.goto("/");
  await pressButton(page, /Tide Log/);
  await openBugList(page);
  await getRow(page, "Crash on launch").click();
  await expect(page.getByLabel("Add a comment")).toHaveValue(
    "Only after a restore",
  );
  const download = page.waitForEvent("download");
  await pressButton(page, /^crash\.log/);
  expect((await download).suggestedFilename()).toBe("crash.log");
});

test("a typed comment is still there after Back twice", async ({ page }) => {
  await startWithBugList(page);
  await getRow(page, "Crash on launch").click();
  await fillField(page, "Add a comment", "Only after a restore");
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await openBugList(page);
  await getRow(page, "Crash on launch").click();
  await expect(page.getByLabel("Add a comment")).toHaveValue(
    "Only after a restore",
  );
});

test("the toast after Save opens the new item", async ({ page }) => {
  await startWithProject(page);
  await createItem(page, "Crash on launch");
  await pressButton(page, "Open");
  await expect(
    page.getByRole("button", { name: "Edit title: Crash on launch" }),
  ).toBeVisible();
});

async function editTitleOnTablet(page: Page) {
  await page.setViewportSize(TABLET);
  await openSampleProject(page);
  await openBugList(page);
  await getRow(page, "Chart clips").click();
  await pressButton(page, /^Edit title: Chart clips/);
  await fillField(page, "Title", "Chart clips at");
}

test("narrowing the window in the middle of an edit keeps the editor open", async ({
  page,
}) => {
  await editTitleOnTablet(page);
  await page.setViewportSize(PHONE);
  await expect(page.getByRole("tab", { name: /^Bugs/ })).toBeHidden();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue(
    "Chart clips at",
  );
});

test("the pane beside the list shows the text that was saved above it", async ({
  page,
}) => {
  await editTitleOnTablet(page);
  await page.setViewportSize(PHONE);
  await expect(page.getByRole("tab", { name: /^Bugs/ })).toBeHidden();
  await page.setViewportSize(TABLET);
  await fillField(page, "Title", "Chart clips at 200%");
  await pressButton(page, "Save");
  await pressButton(page, "Back");
  await expect(page.getByRole("tab", { name: /^Bugs/ })).toBeVisible();
  await expect(
    page.getByRole("button", { name: "Edit title: Chart clips at 200%" }),
  ).toBeVisible();
});

test("resizing keeps the list's scroll position", async ({ page }) => {
  await page.setViewportSize({ ...TABLET, height: 400 });
  await openSampleProject(page);
  await openBugList(page);
  const lastRow = getRow(page, "Typo in the German");
  await getRow(page, "Crash on launch").hover();
  await page.mouse.wheel(0, 2000);
  await expect(lastRow).toBeInViewport();
  await page.setViewportSize({ ...PHONE, height: 400 });
  await expect(page.getByLabel("Add a comment")).toHaveCount(0);
  await expect(lastRow).toBeInViewport();
});

test("a double tap zooms an image in the viewer", async ({ page }) => {
  await startWithBugList(page);
  await getRow(page, "Crash on launch").click();
  await attachFiles(page, [
    {
      name: "screen.png",
      mimeType: "image/png",
      buffer: await page.screenshot(),
    },
  ]);
  await pressButton(page, /^screen\.png/);
  const frame = page.getByRole("img", { name: "screen.png" });
  await frame.dblclick({ delay: 30 });
  await expect
    .poll(async () => (await frame.locator("img").boundingBox())?.width)
    .toBeGreaterThan(2 * PHONE.width);
});

test("scrolling loads the pages after the first", async ({ page }) => {
  await page.goto("/?seed=large");
  await page
    .getByRole("button", { name: /Tide Log/ })
    .click({ timeout: 60_000 });
  await openBugList(page);
  const rows = page.getByRole("button", { name: /^(Open|In progress) .* P\d/ });
  await rows.first().hover();
  const seenRows = new Set<string>();
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    (await rows.allTextContents()).forEach(text => seenRows.add(text));
    expect(seenRows.size).toBeGreaterThan(100);
  }).toPass({ intervals: [100] });
});
