import { openTestDatabase } from "../../../test/createTestServices";
import { insertSalesReports, TEST_SKU } from "../../../test/insertStoreMetrics";
import { createPeriod, listDates } from "../../domain/periods";
import type { SalesRow } from "../../domain/records";
import type { Database } from "../database";
import { writeRecords } from "../writeRecords";
import {
  FIRST_DOWNLOADS,
  readProceedsByCurrency,
  readSalesGroups,
  readSalesSeries,
  readSalesTotal,
} from "./sales";

const END_DATE = "2027-01-08";
const SCOPE = { sku: TEST_SKU, period: createPeriod(END_DATE, 7) };
const WEEK_DATES = listDates(SCOPE.period);
const PREVIOUS_WEEK_DATES = listDates(createPeriod("2027-01-01", 7));
const USD = { currency: "USD" };

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function insertLastReport(rows: Partial<SalesRow>[]) {
  return insertSalesReports(database, [END_DATE], rows);
}

function readDownloads() {
  return readSalesSeries(database.reader, SCOPE, FIRST_DOWNLOADS);
}

test("counts only first downloads as units, Mac included", async () => {
  await insertLastReport([
    { productType: "1F", units: 8 },
    { productType: "F1", units: 2 },
    { productType: "7F", units: 5 },
    { productType: "F3", units: 3 },
    { productType: "IA1", units: 4 },
    { productType: "ZZ9", units: 6 },
  ]);

  expect((await readDownloads()).amount).toBe("10");
});

test.each([
  [["0.1", "0.2"], "0.3"],
  [["21", "-4.2"], "16.8"],
  [["1.05", "-0.7"], "0.35"],
  [["-0.000001"], "-0.000001"],
  [["999999999999999.999999", "0.000002"], "1000000000000000.000001"],
])("sums the proceeds %j to exactly %s", async (amounts, expected) => {
  await insertLastReport(amounts.map(proceeds => ({ proceeds })));

  const total = await readSalesTotal(database.reader, SCOPE, USD);

  expect(total.amount).toBe(expected);
});

test("totals each currency apart, and omits those of free rows", async () => {
  await insertLastReport([
    { proceeds: "765", currency: "JPY" },
    { proceeds: "2.1", currency: "USD" },
    { proceeds: "2.1", currency: "USD", territory: "ECU" },
    { proceeds: "0.00", currency: "EUR" },
  ]);

  expect(await readProceedsByCurrency(database.reader, SCOPE)).toEqual([
    { key: "USD", amount: "4.2", isApproximate: false },
    { key: "JPY", amount: "765", isApproximate: false },
  ]);
});

test("flags proceeds with a partial refund as approximate", async () => {
  await insertLastReport([
    { proceeds: "7" },
    { units: 0, isApproximate: true },
  ]);

  expect(await readSalesSeries(database.reader, SCOPE, USD)).toMatchObject({
    amount: "7",
    isApproximate: true,
  });
});

test("includes a bundle's proceeds only in the total of all apps", async () => {
  await insertLastReport([
    { proceeds: "2.1" },
    { sku: "SUITE", productType: "1-B", proceeds: "3.5" },
  ]);
  const allApps = { ...SCOPE, sku: undefined };

  const appTotal = await readSalesTotal(database.reader, SCOPE, USD);
  const accountTotal = await readSalesTotal(database.reader, allApps, USD);

  expect([appTotal.amount, accountTotal.amount]).toEqual(["2.1", "5.6"]);
});

test("distinguishes a day without a report from a day without sales", async () => {
  await insertLastReport([]);

  expect((await readDownloads()).days.slice(-2)).toEqual([
    { date: "2027-01-07", value: null },
    { date: END_DATE, value: 0 },
  ]);
});

test("compares with a complete previous period", async () => {
  await insertSalesReports(database, PREVIOUS_WEEK_DATES, [{ units: 4 }]);
  await insertSalesReports(database, WEEK_DATES, [{ units: 5 }]);

  expect((await readDownloads()).change).toBe(0.25);
});

test("has no change when the previous period lacks a day", async () => {
  await insertSalesReports(database, PREVIOUS_WEEK_DATES.slice(1), [{}]);
  await insertSalesReports(database, WEEK_DATES, [{}]);

  expect((await readDownloads()).change).toBeNull();
});

test("orders territories by amount", async () => {
  await insertLastReport([
    { territory: "AUS", units: 9 },
    { territory: "DEU", units: 10 },
  ]);

  const groups = await readSalesGroups(
    database.reader,
    SCOPE,
    FIRST_DOWNLOADS,
    "territory",
  );

  expect(groups.map(group => group.key)).toEqual(["DEU", "AUS"]);
});

test("replaces a day's totals when its report is replaced", async () => {
  await insertLastReport([{ units: 10, productType: "F1" }]);
  await insertLastReport([{ units: 4 }]);

  expect((await readDownloads()).amount).toBe("4");
});

test("removes a day's totals when its report is deleted", async () => {
  await insertLastReport([{ proceeds: "2.1" }]);

  await writeRecords(database, writer =>
    writer.delete("salesReport", [`vendor:${END_DATE}`]),
  );

  expect(await readProceedsByCurrency(database.reader, SCOPE)).toEqual([]);
});
