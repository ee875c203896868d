import type { Page } from "@playwright/test";
import { SAMPLE_APP_IDS } from "../../dev/fakeStore/sampleData/appProfiles";
import { expect, openTab, pressButton } from "./test";

export const WIDGET_REVIEW = "Widget shows yesterday’s tide";
export const STATION_CRASH = "Crash in StationCache.load";

/** The card whose summary button has `title`. */
export function getCard(page: Page, title: string) {
  return page.getByRole("button", { name: title }).locator("../..");
}

export async function pressCardButton(page: Page, title: string, name: string) {
  await getCard(page, title).getByRole("button", { name, exact: true }).click();
}

export async function openSampleInbox(page: Page, query = "") {
  await page.goto(`/?seed=sample${query}`);
  await openTab(page, "Inbox");
}

/** From any tab, ships Tide Log's staged items as 2.4, and stays on the release. */
export async function releaseNextVersion(page: Page) {
  await openTab(page, "Projects");
  await pressButton(page, /Tide Log/);
  await pressButton(page, /^Releases/);
  await pressButton(page, /^2\.4/);
  await pressButton(page, "Mark released");
  await expect(page.getByRole("dialog")).toBeVisible();
  await pressButton(page, "Mark released");
  await expect(page.getByText("2.4 is released")).toBeVisible();
}

export async function returnToTabs(page: Page) {
  const tab = page.getByRole("tab", { name: "Inbox" });
  const backButton = page.getByRole("button", { name: "Back", exact: true });
  await expect(async () => {
    if (await backButton.isVisible()) {
      await backButton.click();
    }
    await expect(backButton).toBeHidden({ timeout: 500 });
    await expect(tab).toBeVisible({ timeout: 500 });
  }).toPass();
}

/** A tester's new crash in `StationCache.load`, imported by a refresh. Ends on the Inbox. */
export async function importNewCrash(page: Page, appVersion: string) {
  await page.evaluate(
    fields => globalThis.fakeStore.addCrash(fields.appId, fields),
    { appId: SAMPLE_APP_IDS.tideLog, appVersion, buildVersion: "92" },
  );
  await openTab(page, "Settings");
  await pressButton(page, /^Last refresh/);
  await pressButton(page, "Refresh now");
  await returnToTabs(page);
  await openTab(page, "Inbox");
}
