import { createSnapshotContext } from "../../test/createSnapshotContext";
import { openTestDatabase } from "../../test/createTestServices";
import {
  insertItem,
  insertProject,
  insertRelease,
} from "../../test/insertRecords";
import {
  insertAnalyticsDays,
  insertSalesReports,
  TEST_SKU,
} from "../../test/insertStoreMetrics";
import { createTestClock, type TestClock } from "../../test/testClock";
import type { RefreshStatus } from "../appStore/refreshStatus";
import type { Database } from "../database/database";
import { writeRecords } from "../database/writeRecords";
import { createPeriod, listDates } from "../domain/periods";
import type { WidgetContent } from "../platform/systemSnapshot";
import { readSnapshot } from "./readSnapshot";

const WEEK_DATES = listDates(createPeriod("2027-01-08", 7));

let clock: TestClock;
let database: Database;
let projectId: string;

beforeEach(async () => {
  // Without a zone this is local noon, so the day is January 10 in every time zone.
  clock = createTestClock("2027-01-10T12:00:00");
  database = await openTestDatabase({ clock });
  projectId = await insertProject(database, { sku: TEST_SKU });
});

async function readProjects(refreshStatuses: RefreshStatus[] = []) {
  const context = { ...createSnapshotContext(clock), refreshStatuses };
  return (await readSnapshot(database.reader, context)).projects;
}

async function readProject(refreshStatuses?: RefreshStatus[]) {
  return (await readProjects(refreshStatuses))[0]!;
}

function getHeadline(widget: WidgetContent, date = "2027-01-10") {
  return widget.headlines.findLast(headline => headline.startDate <= date);
}

function insertReview(rating: number) {
  return writeRecords(database, writer =>
    writer.create("review", {
      projectId,
      reviewId: `review-${rating}`,
      rating,
      title: "Nice",
      body: "Works well",
      territory: "DEU",
      nickname: "kim",
      createdDate: writer.now,
      responseId: null,
      responseBody: null,
      responseState: "none",
      responseDate: null,
    }),
  );
}

test("puts the last used project first", async () => {
  clock.advance(1000);
  await insertProject(database, { name: "Chord Atlas" });
  clock.advance(1000);
  await insertItem(database, projectId);

  expect(await readProjects()).toMatchObject([
    { name: "Tide Log" },
    { name: "Chord Atlas" },
  ]);
});

test("lists open bugs by priority, each with its link", async () => {
  await insertItem(database, projectId, { title: "Typo", priority: "p3" });
  await insertItem(database, projectId, { title: "Fixed", status: "resolved" });
  const urgentId = await insertItem(database, projectId, {
    priority: "p0",
    severity: "critical",
  });

  const { status } = (await readProject()).widgets;

  expect(getHeadline(status)).toMatchObject({
    value: "2",
    footnote: "1 critical · 0 staged",
  });
  expect(status.rows).toMatchObject([
    { url: `fixfinch://item/${urgentId}` },
    { title: "Typo" },
  ]);
});

test("leaves a won’t-fix item out of the staged widget", async () => {
  await insertItem(database, projectId, { staged: true, title: "Ships" });
  await insertItem(database, projectId, { staged: true, status: "wontFix" });

  const { staged } = (await readProject()).widgets;

  expect(getHeadline(staged)?.value).toBe("1");
  expect(staged.rows).toMatchObject([{ title: "Ships" }]);
});

test.each([
  ["2027-01-10", "2", "days to go"],
  ["2027-01-11", "1", "day to go"],
  ["2027-01-12", "Today", "Jan 12"],
  ["2027-03-01", "Jan 12", "overdue"],
])(
  "the countdown to January 12 is right on %s without the app",
  async (date, value, caption) => {
    await insertRelease(database, projectId, { targetDate: "2027-01-12" });

    expect(
      getHeadline((await readProject()).widgets.countdown, date),
    ).toMatchObject({ value, caption });
  },
);

test("a distant countdown falls back to its date instead of a wrong count", async () => {
  await insertRelease(database, projectId, { targetDate: "2027-12-01" });

  expect(
    getHeadline((await readProject()).widgets.countdown, "2027-08-01")?.value,
  ).toBe("Dec 1");
});

test("says that there is no store data instead of reporting zero", async () => {
  const { widgets, answers } = await readProject();

  for (const widget of [widgets.rating, widgets.reviews, widgets.downloads]) {
    expect(getHeadline(widget)).toMatchObject({
      value: "–",
      caption: "No data yet",
    });
  }
  expect(answers).toEqual({
    downloads: "There’s no download data for Tide Log yet.",
    rating: "There are no written reviews for Tide Log yet.",
    crashRate: "There’s no crash data for Tide Log yet.",
  });
});

test("reports a week of first downloads with its last day", async () => {
  await insertSalesReports(database, WEEK_DATES, [
    { productType: "1F", units: 10 },
    { productType: "7F", units: 5 },
  ]);

  const { widgets, answers } = await readProject();

  expect(getHeadline(widgets.downloads)).toMatchObject({
    value: "70",
    footnote: "Through Jan 8",
  });
  expect(answers.downloads).toBe(
    "Tide Log had 70 downloads in the 7 days to January 8, 2027.",
  );
});

test("tells a day without a report from a day without downloads", async () => {
  await insertSalesReports(
    database,
    ["2027-01-08"],
    [{ productType: "7F", units: 5 }],
  );

  expect((await readProject()).widgets.downloads.bars.slice(-2)).toEqual([
    null,
    0,
  ]);
});

test("reports a crash rate of zero as zero", async () => {
  await insertAnalyticsDays(database, projectId, WEEK_DATES, {
    sessions: 100,
    crashes: 0,
  });

  expect((await readProject()).answers.crashRate).toMatch(/Tide Log is 0%/);
});

test.each([
  ["2027-01-10", "Updated today"],
  ["2027-01-13", "Updated 3 days ago"],
  ["2027-04-01", "Updated Jan 10"],
])("the rating shows its age on %s", async (date, footnote) => {
  await insertReview(4);
  await insertReview(5);

  expect(getHeadline((await readProject()).widgets.rating, date)).toMatchObject(
    { value: "4.5", footnote },
  );
});

test("counts the rating's age from a refresh that found nothing new", async () => {
  await insertReview(4);
  clock.set("2027-01-20T12:00:00");
  const now = new Date(clock.now()).toISOString();
  const status = {
    target: { category: "reviews", link: { projectId } },
    result: { kind: "unchanged" },
    attemptedAt: now,
    lastRefreshAt: now,
  } as RefreshStatus;

  const { rating } = (await readProject([status])).widgets;

  expect(getHeadline(rating, "2027-01-20")?.footnote).toBe("Updated today");
});
