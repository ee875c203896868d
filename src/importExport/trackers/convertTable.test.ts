import { createImportExportDevice } from "../../../test/importExportDevice";
import { createCheckpoint } from "../task";
import { convertTable } from "./convertTable";
import { parseTable } from "./parseTable";
import { suggestMapping } from "./tableMapping";

const LINEAR_HEADER =
  "ID,Team,Title,Status,Estimate,Priority,Labels,Cycle Number,Created,Archived,Due Date";
const LINEAR_TIME = "Tue May 14 2024 08:53:33 GMT+0000 (GMT)";
const JIRA_HEADER =
  "Summary,Issue key,Issue Type,Status,Resolution,Status Category,Labels,Labels,Comment,Comment";

function convertLines(...lines: string[]) {
  const table = parseTable(`${lines.join("\n")}\n`);
  return convertTable(table, suggestMapping(table), createCheckpoint());
}

it("maps Linear's columns and values", async () => {
  const file = await convertLines(
    LINEAR_HEADER,
    `T-1,Tide,Crash,In Progress,5,Urgent,"Bug, Widget",1,${LINEAR_TIME},,${LINEAR_TIME}`,
  );

  expect(file).toMatchObject({
    projectName: "Tide",
    issues: [
      {
        reference: "T-1",
        title: "Crash",
        kind: "bug",
        status: "inProgress",
        effort: 5,
        priority: "p0",
        createdAt: "2024-05-14T08:53:33.000Z",
        body: "- **Due Date:** 2024-05-14",
      },
    ],
  });
});

it("closes an open issue that Linear has archived", async () => {
  const { issues } = await convertLines(
    LINEAR_HEADER,
    `T-1,Tide,Crash,Todo,,,,,,${LINEAR_TIME},`,
  );

  expect(issues).toMatchObject([{ status: "closed" }]);
});

it("collects Jira's repeated columns", async () => {
  const { issues } = await convertLines(
    JIRA_HEADER,
    "Crash,T-1,Bug,To Do,,,ui,widget,05/Sep/25 7:24 AM;user1;*First*; really,Second",
  );

  expect(issues).toMatchObject([
    {
      tags: ["ui", "widget"],
      comments: [{ body: "**First**; really" }, { body: "Second" }],
    },
  ]);
});

it("maps a custom Jira status by its category", async () => {
  const { issues } = await convertLines(
    JIRA_HEADER,
    "Crash,T-1,Bug,Awaiting QA,,In Progress,,,,",
  );

  expect(issues).toMatchObject([{ status: "inProgress" }]);
});

it("lets Jira's resolution refine Done", async () => {
  const { issues } = await convertLines(
    JIRA_HEADER,
    "Crash,T-1,Bug,Done,Won't Do,Done,,,,",
  );

  expect(issues).toMatchObject([{ status: "wontFix" }]);
});

it.each([
  ["semicolons", ["Title;Status", "Crash, again;Done"]],
  ["tabs", ["Title\tStatus", "Crash, again\tDone"]],
  ["a title row", ["Bugs, all, 2027", "Title;Status", "Crash, again;Done"]],
  ["empty rows", ["", ",", "Title,Status", "", '"Crash, again",Done', ","]],
  ["a short row", ["Title,Status,Notes", '"Crash, again",Done']],
  ["a repeated header", ["Title;Status", "Crash, again;Done", "Title;Status"]],
])("reads a spreadsheet with %s", async (_description, lines) => {
  const { issues } = await convertLines(...lines);

  expect(issues).toMatchObject([{ title: "Crash, again", status: "resolved" }]);
});

it.each([
  [
    "a separator in its only column",
    ["Title", "Crash", "Hang; again"],
    ["Title"],
  ],
  [
    "an unnamed column",
    ["Was,Wer,", "Absturz,Kim,x", "Leer,Kim,"],
    ["Was", "Wer", ""],
  ],
  [
    "values that look like headers",
    ["Was,Art,Wo", "Absturz,Bug,Release", "Leer,Task,Content"],
    ["Was", "Art", "Wo"],
  ],
  [
    "a title over unknown headers",
    ["Fehler,", "Was,Wer", "Absturz,Kim", "Leer,Kim"],
    ["Was", "Wer"],
  ],
])(
  "finds the header of a spreadsheet with %s",
  (_description, lines, headers) => {
    const table = parseTable(lines.join("\n"));

    expect(table).toMatchObject({ headers, rows: { length: 2 } });
  },
);

it("removes the apostrophe that Linear puts before a formula character", async () => {
  const { issues } = await convertLines(
    "ID,Team,Cycle Number,Title,Description",
    "T-1,Tide,,'@mentions are lost,'- [ ] Reproduce",
  );

  expect(issues).toMatchObject([
    { title: "@mentions are lost", body: "- [ ] Reproduce" },
  ]);
});

it("keeps a spreadsheet's comment whole when it looks like Jira's", async () => {
  const body = "20431; iPad only; still crashes";

  const { issues } = await convertLines("Title,Comment", `Crash,${body}`);

  expect(issues).toMatchObject([{ comments: [{ body }] }]);
});

it("names the project after the first row that has one", async () => {
  const { projectName } = await convertLines(
    LINEAR_HEADER,
    ",,,,points",
    "T-1,Tide,Crash,Todo",
  );

  expect(projectName).toBe("Tide");
});

it("applies each later export, also one that was made before the previous import", async () => {
  const { importFile, readAll } = await createImportExportDevice();
  const header = "ID,Title,Status,Updated\n";
  await importFile("a.csv", `${header}T-1,Crash,Todo,2026-01-01`);
  await importFile("a.csv", `${header}T-1,Crash,Doing,2026-02-01`);

  await importFile("a.csv", `${header}T-1,Crash,Done,2026-03-01`);

  expect(await readAll("item")).toMatchObject([{ status: "resolved" }]);
});

it("keeps a spreadsheet's own columns in the description", async () => {
  const { issues } = await convertLines(
    "Title,Notes,Device",
    "Crash,Often,iPad",
  );

  expect(issues).toMatchObject([{ body: "Often\n\n- **Device:** iPad" }]);
});

it("reports a value that it does not understand", async () => {
  const { adjusted } = await convertLines("Title,Priority", "Crash,Soonish");

  expect(adjusted).toMatchObject([
    { rowNumber: 2, field: "priority", value: "Soonish" },
  ]);
});

it("skips a row with more cells than the header", async () => {
  const { skipped } = await convertLines("Title,Status", "Crash, again,Done");

  expect(skipped).toMatchObject([{ reason: "extraCells", rowNumber: 2 }]);
});

it("skips a total under a tracker's rows", async () => {
  const { skipped } = await convertLines(
    JIRA_HEADER,
    "Crash,T-1,Bug,Done",
    "Total",
  );

  expect(skipped).toMatchObject([{ label: "Total", rowNumber: 3 }]);
});

it("imports rows without ids once, even when their titles are equal", async () => {
  const { importFile, readAll, clock } = await createImportExportDevice();
  const csv = "\ufeffTitle,Comment\r\nCrash,Seen\r\nCrash,Seen\r\n";
  await importFile("bugs.csv", csv);
  clock.advance(60_000);

  const result = await importFile("bugs.csv", csv, { overwritesNewer: true });

  expect(result).toEqual({ addedCount: 0, updatedCount: 0 });
  expect(await readAll("item")).toHaveLength(2);
});
