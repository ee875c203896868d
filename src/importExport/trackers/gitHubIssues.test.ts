import { createImportExportDevice } from "../../../test/importExportDevice";
import { insertProject } from "../../../test/insertRecords";
import { writeRecords } from "../../database/writeRecords";
import { createCheckpoint } from "../task";
import { findTargetProjectId } from "./findTargetProject";
import { parseGitHubIssues } from "./gitHubIssues";

function formatIssues(...issues: object[]) {
  return JSON.stringify(
    issues.map((fields, index) => ({
      title: "Crash on launch",
      url: `https://github.com/example/tide-log/issues/${index + 1}`,
      state: "OPEN",
      createdAt: "2026-09-10T08:00:00Z",
      updatedAt: "2026-09-11T08:00:00Z",
      ...fields,
    })),
  );
}

async function importIssues(...issues: object[]) {
  const device = await createImportExportDevice();
  await device.importFile("issues.json", formatIssues(...issues));
  return device;
}

it("keeps an issue's text, address and times", async () => {
  const { readAll } = await importIssues({ body: "One\r\nTwo" });

  expect(await readAll("item")).toMatchObject([
    {
      title: "Crash on launch",
      body: "One\nTwo",
      source: "import",
      sourceRef: "https://github.com/example/tide-log/issues/1",
      createdAt: "2026-09-10T08:00:00.000Z",
      updatedAt: "2026-09-11T08:00:00.000Z",
    },
  ]);
});

it("takes the kind and the priority from labels", async () => {
  const labels = [{ name: "enhancement" }, { name: "priority: high" }];

  const { readAll } = await importIssues({ labels });

  expect(await readAll("item")).toMatchObject([
    {
      kind: "feature",
      priority: "p1",
      tags: ["enhancement", "priority: high"],
    },
  ]);
});

it.each([
  ["COMPLETED", "resolved"],
  ["NOT_PLANNED", "wontFix"],
  ["DUPLICATE", "closed"],
])("maps an issue closed as %s to %s", async (stateReason, status) => {
  const { readAll } = await importIssues({ state: "CLOSED", stateReason });

  expect(await readAll("item")).toMatchObject([{ status }]);
});

it("imports comments with their author", async () => {
  const comments = [{ author: { login: "kim" }, body: "Same here" }];

  const { readAll } = await importIssues({ comments });

  expect(await readAll("comment")).toMatchObject([
    { body: "**@kim**\n\nSame here" },
  ]);
});

it("turns a milestone into one release", async () => {
  const milestone = { title: "2.4", dueOn: "2027-02-01T00:00:00Z" };

  const { readAll } = await importIssues({ milestone }, { milestone });

  const releases = await readAll("release");
  expect(releases).toMatchObject([
    { version: "2.4", targetDate: "2027-02-01", state: "planned" },
  ]);
  expect(await readAll("item")).toMatchObject([
    { releaseId: releases[0]!.id },
    { releaseId: releases[0]!.id },
  ]);
});

it("marks a milestone without open issues as released", async () => {
  const issue = { state: "CLOSED", milestone: { title: "1.0" } };

  const { readAll } = await importIssues(issue);

  expect(await readAll("release")).toMatchObject([{ state: "released" }]);
});

it("moves the whole of an overlong title into the body", async () => {
  const title = "a".repeat(600);

  const { readAll } = await importIssues({ title });

  expect(await readAll("item")).toMatchObject([
    { title: `${"a".repeat(499)}…`, body: title },
  ]);
});

it("skips an issue with a malformed field", async () => {
  const { previewFile } = await createImportExportDevice();

  const { batch } = await previewFile("a.json", formatIssues({ labels: 1 }));

  expect(batch.skipped).toMatchObject([{ rowNumber: 1, field: "labels" }]);
});

it("updates an item from a later export and keeps what only Fixfinch knows", async () => {
  const { database, importFile, readAll } = await importIssues({});
  const [item] = await readAll("item");
  await writeRecords(database, writer =>
    writer.update("item", [item!.id], { staged: true }),
  );

  await importFile(
    "issues.json",
    formatIssues({ title: "Hang", updatedAt: "2027-02-01T08:00:00Z" }),
  );

  expect(await readAll("item")).toMatchObject([
    { title: "Hang", staged: true },
  ]);
});

it("proposes the project of an earlier import over one with the file's name", async () => {
  const { database, readAll } = await importIssues({});
  const [project] = await readAll("project");
  await writeRecords(database, writer =>
    writer.update("project", [project!.id], { name: "Renamed" }),
  );
  await insertProject(database, { name: "Tide Log" });
  const file = await parseGitHubIssues(formatIssues({}), createCheckpoint());

  const projectId = await findTargetProjectId(
    database.reader,
    file.issues,
    "tide-log",
  );

  expect(projectId).toBe(project!.id);
});
