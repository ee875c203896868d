import type { Page } from "@playwright/test";
import { fillStoreForm, openStoreForm } from "./storeKey";
import { openTab, pressButton } from "./test";

/** Connects a fresh install to the fake store, adds its three apps and returns to Projects. */
export async function importSampleApps(page: Page) {
  await openStoreForm(page);
  await fillStoreForm(page);
  await pressButton(page, "Test");
  await pressButton(page, "Add 3 apps");
  await page.getByText("Added 3 apps").waitFor();
  await pressButton(page, "Back");
  await openTab(page, "Projects");
}
