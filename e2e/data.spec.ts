import type { Page } from "@playwright/test";
import { strFromU8, unzipSync } from "fflate";
import { parse } from "yaml";
import { SAMPLE_PROJECTS } from "../dev/sampleData/sampleProjects";
import { chooseImportFile, downloadExport } from "./support/dataFiles";
import {
  expect,
  getVisibleText,
  openTab,
  pressButton,
  test,
} from "./support/test";

async function exportSampleData(page: Page) {
  await page.goto("/?seed=sample");
  await openTab(page, "Settings");
  await pressButton(page, "Export all to Markdown");
  return downloadExport(page);
}

async function openImport(page: Page) {
  await page.goto("/");
  await openTab(page, "Settings");
  await pressButton(page, "Restore or import");
}

test("acceptance 11: the export has a directory per project and a file per item with its front matter", async ({
  page,
}) => {
  const archive = unzipSync(await exportSampleData(page));

  const readFields = (path: string) =>
    parse(strFromU8(archive[path]!).split(/^---$/m)[1]!);
  const paths = Object.keys(archive);
  const directories = new Set(paths.map(path => path.split("/")[0]));
  const exportedTitles = [...directories].map(directory => [
    readFields(`${directory}/project.md`).name,
    paths
      .filter(path => path.startsWith(`${directory}/items/`))
      .map(path => readFields(path).title),
  ]);
  expect(Object.fromEntries(exportedTitles)).toEqual(
    Object.fromEntries(
      SAMPLE_PROJECTS.map(({ name, items }) => [
        name,
        expect.arrayContaining(items.map(item => item.title)),
      ]),
    ),
  );
  expect(
    readFields("tide-log/items/widget-shows-yesterdays-tide.md"),
  ).toMatchObject({
    kind: "bug",
    status: "inProgress",
    severity: "major",
    priority: "p1",
    tags: ["widget"],
    platforms: ["iphone"],
    effort: 3,
    staged: true,
    source: "manual",
  });
});

test("a backup restores on a fresh install and survives a restart", async ({
  page,
}) => {
  const archive = await exportSampleData(page);
  await openImport(page);

  await chooseImportFile(page, "backup.zip", archive);
  await pressButton(page, "Restore");
  await pressButton(page, "Go to Projects");
  await page.reload();

  await expect(getVisibleText(page, "Tide Log")).toBeVisible();
});

test("an imported spreadsheet is found by a search without accents", async ({
  page,
}) => {
  await openImport(page);
  await chooseImportFile(
    page,
    "Bugs.csv",
    "Title;Status\nÜber uns is blank;Open\n文件目录;Done\n",
  );
  await pressButton(page, "Import");
  await pressButton(page, "Open project");

  await pressButton(page, "Search");
  await page.getByRole("searchbox").fill("uber");

  await expect(getVisibleText(page, "1 result")).toBeVisible();
  await expect(getVisibleText(page, "Über")).toBeVisible();
});
