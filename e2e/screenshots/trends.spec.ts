import type { Page } from "@playwright/test";
import { openSampleProject, openTab, pressButton } from "../support/test";
import { captureScreens } from "./captureScreens";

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
  await page.getByRole("slider", { name: /First downloads/ }).last().click();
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
