import type { Page } from "@playwright/test";
import type { FakeSalesRow } from "../dev/fakeStore/fakeData";
import { addDays } from "../src/domain/calendarDates";
import { importSampleApps } from "./support/importSampleApps";
import {
  expect,
  getVisibleText,
  openTab,
  pressButton,
  test,
} from "./support/test";

/** Fixed, so that the labels are; the latest published day is then January 9. */
const NOW = "2027-01-10T20:00:00Z";
const LAST_REPORT_DATE = "2027-01-09";

function buildRow(productType: string, units: number): FakeSalesRow {
  return { sku: "TIDELOG", productType, units };
}

/** Imports `reports`, newest first, and opens Tide Log's Trends. Other days have no sales. */
async function openTrends(page: Page, ...reports: FakeSalesRow[][]) {
  await page.clock.setSystemTime(NOW);
  await page.goto("/?storeData=none");
  await page.getByText("No projects yet").waitFor();
  for (const [index, rows] of reports.entries()) {
    await page.evaluate(
      report => fakeStore.setSalesRows(report.date, report.rows),
      { date: addDays(LAST_REPORT_DATE, -index), rows },
    );
  }
  await importSampleApps(page);
  await pressButton(page, /Tide Log/);
  await pressButton(page, /^Sales/);
  await page.getByRole("radio", { name: "7 days" }).click();
  // The bars are final once no day of the period lacks its report.
  await expect(getChart(page)).toHaveAccessibleName(/Jan 3 – Jan 9.*: \d+\.$/);
}

function getChart(page: Page) {
  return page.getByRole("slider");
}

function measureBarHeights(page: Page) {
  return getChart(page)
    .locator("rect")
    .evaluateAll(bars => bars.map(bar => bar.getBoundingClientRect().height));
}

test("acceptance 7: only first downloads count as units", async ({ page }) => {
  await openTrends(page, [
    buildRow("1F", 10),
    buildRow("7F", 5),
    buildRow("3F", 3),
  ]);

  await expect(
    page.getByLabel("First downloads: 10", { exact: true }),
  ).toBeVisible();
  await expect(page.getByLabel("Updates: 5", { exact: true })).toBeVisible();
  await expect(
    page.getByLabel("Re-downloads: 3", { exact: true }),
  ).toBeVisible();
});

test("acceptance 8: the bars keep their heights after the calendar view", async ({
  page,
}) => {
  await openTrends(page, [buildRow("1F", 40)], [buildRow("1F", 10)]);
  const expectedHeights = await measureBarHeights(page);
  await openTab(page, "Calendar view");
  await getChart(page).getByText("9", { exact: true }).waitFor();

  await openTab(page, "Day view");

  const heights = await measureBarHeights(page);
  expect(heights).toEqual(expectedHeights);
  expect(heights[6]! / heights[5]!).toBeCloseTo(4);
});

test("shows the value of the day under a drag", async ({ page }) => {
  await openTrends(page, [buildRow("1F", 40)], [buildRow("1F", 10)]);
  const bars = getChart(page).locator("rect");
  await bars.nth(6).hover();
  const target = (await bars.nth(5).boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 8 });
  await page.mouse.up();

  await expect(getVisibleText(page, "Jan 8: 10")).toBeVisible();
});

test("shows the value of a tapped calendar day", async ({ page }) => {
  await openTrends(page, [], [buildRow("1F", 42)]);
  await page.getByRole("radio", { name: "30 days" }).click();
  await openTab(page, "Calendar view");

  await getChart(page).getByText("42", { exact: true }).click();

  await expect(getVisibleText(page, "Jan 8: 42")).toBeVisible();
});
