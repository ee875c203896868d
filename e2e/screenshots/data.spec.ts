import { chooseImportFile, downloadExport } from "../support/dataFiles";
import { openTab, pressButton } from "../support/test";
import { captureScreens } from "./captureScreens";

const SPREADSHEET = `Bug list
Summary;State;Prio;Reported;Device;Notes
Alarm stays silent when the phone is locked;Parked;High;03/04/2026;iPhone 15;Only with Focus on
Timer drifts;Done;Soonish;05/04/2026;iPad;
;Open;Low;06/04/2026;Watch;No title yet
`;

captureScreens("search", async (page, capture) => {
  await page.goto("/?seed=sample");
  await pressButton(page, /^Search/);
  await capture("search-recent");
  await page.getByRole("searchbox").fill("tide");
  await capture("search-results");
  await page.getByRole("searchbox").fill("lo");
  await capture("search-short");
  await page.getByRole("searchbox").fill("zeppelin");
  await capture("search-no-match");
});

captureScreens("backup", async (page, capture) => {
  await page.goto("/?seed=sample");
  await openTab(page, "Settings");
  await pressButton(page, "Export all to Markdown");
  await capture("export");
  const archive = await downloadExport(page);
  await capture("export-ready");
  await page.goto("/");
  await openTab(page, "Settings");
  await pressButton(page, "Export all to Markdown");
  await capture("export-empty");
  await pressButton(page, "Restore or import");
  await capture("import");
  await chooseImportFile(page, "backup.zip", archive.slice(0, 500));
  await capture("import-refused");
  await chooseImportFile(page, "fixfinch-backup.zip", archive);
  await capture("restore-preview");
  await pressButton(page, /^Items/);
  await capture("restore-items");
  await pressButton(page, "Done");
  await pressButton(page, "Restore");
  await capture("restore-done");
});

captureScreens("spreadsheet", async (page, capture) => {
  await page.goto("/?seed=sample");
  await openTab(page, "Settings");
  await pressButton(page, "Restore or import");
  await chooseImportFile(page, "Bug list.csv", SPREADSHEET);
  await capture("mapping");
  await pressButton(page, /^Parked/);
  await page.getByRole("radio", { name: "Open" }).click();
  await pressButton(page, /^Which day/);
  await capture("mapping-date");
  await page.getByRole("radio", { name: /April/ }).click();
  await pressButton(page, "Preview");
  await capture("import-preview");
  await pressButton(page, "Import");
  await pressButton(page, "Done");
  await pressButton(page, "Restore or import");
  await chooseImportFile(
    page,
    "Bug list.csv",
    "Title,Status\nTimer drifts,Open\n",
  );
  await capture("import-newer");
});

captureScreens("long export", async (page, capture) => {
  await page.goto("/?seed=large");
  await openTab(page, "Settings");
  await pressButton(page, "Export all to Markdown");
  await pressButton(page, "Export");
  await capture("export-running");
});
