import type { Page } from "@playwright/test";
import { importSampleApps } from "../support/importSampleApps";
import {
  createProject,
  openSampleProject,
  openTab,
  pressButton,
} from "../support/test";
import { captureScreens, type Capture } from "./captureScreens";

async function scrollToEnd(page: Page) {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, 2000);
}

captureScreens("trends", async (page, capture) => {
  await openSampleProject(page);
  await scrollToEnd(page);
  await capture("overview-store");
  await pressButton(page, /^Sales/);
  await capture("trends-units");
  await page
    .getByRole("slider", { name: /First downloads/ })
    .last()
    .click();
  await capture("trends-selected-day");
  await openTab(page, "Calendar view");
  await capture("trends-calendar");
  await openTab(page, "Day view");
  await openTab(page, "Proceeds");
  await page.getByRole("radio", { name: "90 days" }).click();
  await capture("trends-proceeds");
  await openTab(page, "Units");
  await page.getByRole("radio", { name: "7 days" }).click();
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await capture("projects-store");
  await openTab(page, "Trends");
  await capture("trends-all-apps");
  await scrollToEnd(page);
  await capture("trends-tables");
});

captureScreens("metrics", async (page, capture) => {
  await openSampleProject(page);
  await pressButton(page, /^Analytics/);
  await capture("analytics");
  await pressButton(page, /^Crash rate/);
  await scrollToEnd(page);
  await capture("analytics-crash-rate");
  await pressButton(page, "Back");
  await pressButton(page, /^Performance/);
  await capture("performance");
  await pressButton(page, /^Hangs/);
  await scrollToEnd(page);
  await capture("performance-tables");
  await pressButton(page, "Back");
  await pressButton(page, /^Versions/);
  await capture("versions");
});

captureScreens("dashboards without an app", async (page, capture) => {
  await page.goto("/");
  await createProject(page, "Side project");
  await scrollToEnd(page);
  await capture("overview-not-linked");
  await pressButton(page, /^Sales/);
  await capture("trends-not-connected");
});

captureScreens("dashboards with missing data", async (page, capture) => {
  await page.clock.setSystemTime("2027-01-10T20:00:00Z");
  await page.goto("/?storeData=none&storeFailure=role:versions");
  await page.getByText("No projects yet").waitFor();
  await page.evaluate(() => {
    const row = {
      sku: "TIDELOG",
      productType: "1F",
      proceeds: "2.10",
      currency: "USD",
    };
    fakeStore.setSalesRows("2027-01-09", [
      { ...row, units: 9 },
      { ...row, units: 0 },
    ]);
    fakeStore.setSalesRows("2027-01-07", [{ ...row, units: -2 }]);
    fakeStore.setSalesRows("2027-01-06", null);
    fakeStore.setSalesRows("2027-01-05", [{ ...row, units: 4 }]);
  });
  await importSampleApps(page);
  await pressButton(page, /Tide Log/);
  await page
    .getByText(/^Updated/)
    .filter({ visible: true })
    .waitFor();
  await scrollToEnd(page);
  await capture("overview-missing-data");
  for (const name of ["Analytics", "Performance", "Versions"]) {
    await pressButton(page, new RegExp(`^${name}`));
    await capture(`${name.toLowerCase()}-missing`);
    await pressButton(page, "Back");
  }
  await pressButton(page, /^Sales/);
  await page.getByRole("radio", { name: "7 days" }).click();
  await openTab(page, "Proceeds");
  await capture("trends-gaps");
  await openTab(page, "Calendar view");
  await capture("trends-gaps-calendar");
});

async function captureDashboards(page: Page, capture: Capture, state: string) {
  await scrollToEnd(page);
  await capture(`overview-${state}`);
  for (const name of ["Sales", "Analytics", "Performance", "Versions"]) {
    await pressButton(page, new RegExp(`^${name}`));
    await capture(`${name.toLowerCase()}-${state}`);
    await pressButton(page, "Back");
  }
}

captureScreens("dashboards not linked", async (page, capture) => {
  await page.goto("/?seed=sample");
  await createProject(page, "Side project");
  await captureDashboards(page, capture, "connected-not-linked");
});

captureScreens("dashboards loading", async (page, capture) => {
  await page.goto("/?storeFailure=offline");
  await importSampleApps(page);
  await page.evaluate(() => {
    fakeStore.clearFailures();
    fakeStore.latencyMs = 25_000;
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await pressButton(page, /Tide Log/);
  await captureDashboards(page, capture, "loading");
});

captureScreens("dashboards out of date", async (page, capture) => {
  await openSampleProject(page);
  await page.evaluate(() => {
    fakeStore.failWith("serverError");
  });
  await page.clock.setSystemTime(Date.now() + 3 * 24 * 3_600_000);
  await pressButton(page, /^Sales/);
  // Only English shows this state: a change of language starts a refresh.
  await capture("sales-stale");
  await page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange")),
  );
  await page.getByRole("button", { name: "Try again" }).waitFor();
  await pressButton(page, "Back");
  await captureDashboards(page, capture, "failed");
});
