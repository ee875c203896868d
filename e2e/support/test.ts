import { test as baseTest, expect, type Page } from "@playwright/test";

/** The browser itself reports every refused or offline request with this text. */
const NETWORK_FAILURE_PATTERN =
  /^Failed to load resource|^WebSocket connection to/;

/** Fails a test whose page logs a warning or throws. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const problems: string[] = [];
    page.on("pageerror", error => problems.push(String(error.stack)));
    page.on("console", message => {
      if (
        ["warning", "error"].includes(message.type()) &&
        !NETWORK_FAILURE_PATTERN.test(message.text())
      ) {
        problems.push(message.text());
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

/** A string must be the button's whole name. */
export async function pressButton(page: Page, name: string | RegExp) {
  const button = page.getByRole("button", { name, exact: true });
  // A closing sheet stays in the document until its animation ends.
  await expect(button).toHaveCount(1);
  await button.click();
}

export async function fillField(page: Page, label: string, text: string) {
  await page.getByRole("textbox", { name: label, exact: true }).fill(text);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
}

/** Screens under the top one stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function createProject(page: Page, name: string) {
  await pressButton(page, "New project");
  await fillField(page, "Name", name);
  await pressButton(page, "Save");
  await expect(page.getByRole("button", { name: /Open bugs/ })).toBeVisible();
}

export async function openSampleProject(page: Page, name = "Tide Log") {
  await page.goto("/?seed=sample");
  await pressButton(page, new RegExp(name));
}
