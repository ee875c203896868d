import type { Page } from "@playwright/test";
import { expect, fillField, pressButton } from "./test";

/** From a project's overview. */
export async function openBugList(page: Page) {
  await pressButton(page, /^Bugs/);
  await expect(page.getByRole("tab", { name: /^Bugs \d/ })).toBeVisible();
}

/** A row's name starts with its status; the detail's title button starts with "Edit". */
export function getRow(page: Page, title: string) {
  return page.getByRole("button", { name: new RegExp(`^(?!Edit).*${title}`) });
}

export async function chooseOption(
  page: Page,
  chipName: string | RegExp,
  optionName: string | RegExp,
) {
  await pressButton(page, chipName);
  await page.getByRole("radio", { name: optionName }).click();
}

/** From a project's overview. */
export async function createItem(
  page: Page,
  title: string,
  { kind = "Bug", isStaged = false } = {},
) {
  await pressButton(page, "New item");
  await page.getByRole("tab", { name: kind, exact: true }).click();
  await fillField(page, "Title", title);
  if (isStaged) {
    await page.getByRole("checkbox", { name: "Staged" }).click();
  }
  await pressButton(page, "Save");
  await expect(page.getByText(`${kind} added`)).toBeVisible();
}

/** Drags the row to the left, and leaves the mouse button down. */
export async function dragRow(page: Page, title: string, distance: number) {
  await getRow(page, title).hover();
  const box = (await getRow(page, title).boundingBox())!;
  const [x, y] = [box.x + box.width - 40, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - distance, y, { steps: 12 });
}

export async function attachFiles(
  page: Page,
  files: { name: string; mimeType: string; buffer: Buffer }[],
) {
  await pressButton(page, "Add attachment");
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose files");
  await (await chooser).setFiles(files);
}
