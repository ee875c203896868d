import { createStoreHarness } from "../../../test/createStoreHarness";
import { insertSalesReports } from "../../../test/insertStoreMetrics";
import { FIRST_DOWNLOADS, readSalesTotal } from "../../database/queries/sales";
import { salesReports } from "../../database/schema/store";
import { createPeriod } from "../../domain/periods";
import { MAX_CONCURRENT_REQUESTS } from "../client/requestLimiter";

// The clock starts at 01:00 Pacific on January 10: January 9 has ended, and its report is not due.
const LAST_DUE_DATE = "2027-01-08";
const DAY_MS = 24 * 3_600_000;

async function createSalesHarness() {
  const harness = await createStoreHarness();
  const readReports = () =>
    harness.database.reader
      .select()
      .from(salesReports)
      .orderBy(salesReports.date);
  const countRequests = () =>
    harness.store.requests.filter(({ url }) => url.includes("salesReports"))
      .length;
  return { ...harness, readReports, countRequests };
}

afterEach(() => {
  jest.useRealTimers();
});

test("imports the last 90 published days at first", async () => {
  const { store, refresh, readReports } = await createSalesHarness();
  store.setSalesRows(LAST_DUE_DATE, [
    { sku: "TIDELOG", productType: "1F", units: 10 },
  ]);

  expect(await refresh("sales")).toEqual({ kind: "updated", count: 90 });
  expect((await readReports()).at(-1)).toMatchObject({
    date: LAST_DUE_DATE,
    rows: [{ units: 10 }],
  });
});

test("stores a day without sales as zero, and an unpublished day not at all", async () => {
  const { store, refresh, readReports } = await createSalesHarness();
  store.setSalesRows(LAST_DUE_DATE, null);

  await refresh("sales");

  expect((await readReports()).at(-1)).toMatchObject({
    date: "2027-01-07",
    rows: [],
  });
});

test("replaces a day without sales when its report arrives late", async () => {
  const { store, clock, refresh, readReports } = await createSalesHarness();
  await refresh("sales");
  store.setSalesRows(LAST_DUE_DATE, [
    { sku: "TIDELOG", productType: "1F", units: 10 },
  ]);
  clock.advance(2 * DAY_MS);

  await refresh("sales");

  expect(await readReports()).toContainEqual(
    expect.objectContaining({
      date: LAST_DUE_DATE,
      rows: [expect.objectContaining({ units: 10 })],
    }),
  );
});

test("asks only for the missing day later, and reports it as not published", async () => {
  const { store, refresh, countRequests } = await createSalesHarness();
  store.data.getSalesRows = () => [
    { sku: "TIDELOG", productType: "1F", units: 1 },
  ];
  await refresh("sales");
  store.requests.length = 0;

  expect(await refresh("sales")).toEqual({ kind: "notPublished" });
  expect(countRequests()).toBe(1);
});

test("fills a gap of more than 90 days since the last refresh", async () => {
  const { clock, refresh } = await createSalesHarness();
  await refresh("sales");
  clock.advance(120 * DAY_MS);

  expect(await refresh("sales")).toEqual({ kind: "updated", count: 120 });
});

test("resumes an interrupted import with the days that it lacks", async () => {
  const { store, refresh } = await createSalesHarness();
  store.failWith("offline", { skipCount: 31 });
  await refresh("sales");
  store.clearFailures();

  expect(await refresh("sales")).toEqual({ kind: "updated", count: 60 });
});

describe("after a change of vendor number", () => {
  async function countUnitsAfterImport(earlierUnits: number, units: number) {
    const { store, database, refresh } = await createSalesHarness();
    await insertSalesReports(
      database,
      [LAST_DUE_DATE],
      [{ units: earlierUnits }],
    );
    store.setSalesRows(LAST_DUE_DATE, [
      { sku: "TIDELOG", productType: "1F", units },
      { sku: "LOAFTIMER", productType: "1F", units: 100 },
    ]);
    await refresh("sales");
    const scope = { sku: undefined, period: createPeriod(LAST_DUE_DATE, 1) };
    const total = await readSalesTotal(database.reader, scope, FIRST_DOWNLOADS);
    return Number(total.amount);
  }

  test("counts an app's day once when both vendors report the same sales", async () => {
    expect(await countUnitsAfterImport(10, 10)).toBe(110);
  });

  test("adds both vendors' parts of the day on which an app was transferred", async () => {
    expect(await countUnitsAfterImport(3, 7)).toBe(110);
  });
});

test.each([
  ["", "vendorNumberRequired"],
  ["999", "vendorNumberRejected"],
])(
  'stops early with the vendor number "%s", as %s',
  async (vendorNumber, kind) => {
    const { controller, refresh, countRequests } = await createSalesHarness();
    await controller.setVendorNumber(vendorNumber);

    expect(await refresh("sales")).toMatchObject({
      kind: "failed",
      failure: { kind },
    });
    expect(countRequests()).toBeLessThanOrEqual(2 * MAX_CONCURRENT_REQUESTS);
  },
);

test("takes under 0.3 of the sequential time at 200 ms a request, on a simulated clock", async () => {
  const { store, refresh, countRequests } = await createSalesHarness();
  store.latencyMs = 200;
  jest.useFakeTimers();

  let isFinished = false;
  let elapsedMs = 0;
  refresh("sales").then(() => {
    isFinished = true;
  });
  while (!isFinished) {
    await jest.advanceTimersByTimeAsync(store.latencyMs);
    elapsedMs += store.latencyMs;
  }

  expect(countRequests()).toBe(91);
  expect(elapsedMs / (91 * store.latencyMs)).toBeLessThanOrEqual(0.3);
});
