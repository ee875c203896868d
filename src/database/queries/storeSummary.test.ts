import { openTestDatabase } from "../../../test/createTestServices";
import { insertReview } from "../../../test/insertFeedback";
import { insertProject } from "../../../test/insertRecords";
import { insertSalesReports, TEST_SKU } from "../../../test/insertStoreMetrics";
import { createPeriod, listDates } from "../../domain/periods";
import { readStoreSummary } from "./storeSummary";

async function arrangeProject() {
  const database = await openTestDatabase();
  const id = await insertProject(database, { sku: TEST_SKU });
  const readSummary = () =>
    readStoreSummary(database.reader, { id, sku: TEST_SKU });
  return { database, id, readSummary };
}

test("has null, not zero, for every figure before the first import", async () => {
  const { readSummary } = await arrangeProject();

  expect(await readSummary()).toEqual({
    rating: null,
    downloads: null,
    dailyDownloads: null,
    crashRate: null,
    latestReviews: [],
  });
});

test("averages the reviews, and counts a pending reply as answered", async () => {
  const { database, id, readSummary } = await arrangeProject();
  await insertReview(database, id, { rating: 5 });
  await insertReview(database, id, { rating: 2, responseState: "pending" });

  expect((await readSummary()).rating).toEqual({
    average: 3.5,
    reviewCount: 2,
    unansweredCount: 1,
  });
});

test("sums the 7 days that end on the last report", async () => {
  const { database, readSummary } = await arrangeProject();
  const dates = listDates(createPeriod("2027-01-05", 14));
  await insertSalesReports(database, dates, [{ units: 3 }]);

  expect((await readSummary()).downloads).toEqual({
    count: 21,
    change: 0,
    lastReportDate: "2027-01-05",
  });
});
