import { formatTsv } from "../../../dev/fakeStore/routes/http";
import { APP_ID, createStoreHarness } from "../../../test/createStoreHarness";
import { analyticsDays } from "../../database/schema/store";

async function createAnalyticsHarness() {
  const harness = await createStoreHarness();
  const app = harness.store.getApp(APP_ID);

  function addInstance(
    processingDate: string,
    countsByDate: Record<string, number>,
    fields = {},
  ) {
    const rows = Object.entries(countsByDate).map(([date, count]) => [
      date,
      count,
      count,
    ]);
    app.analyticsInstances.push({
      accessType: "ONGOING",
      reportName: "App Sessions Standard",
      processingDate,
      getSegments: () => [
        formatTsv([["Date", "Sessions", "Crashes"], ...rows]),
      ],
      ...fields,
    });
  }

  const readDays = () =>
    harness.database.reader
      .select()
      .from(analyticsDays)
      .orderBy(analyticsDays.date);
  return { ...harness, app, addInstance, readDays };
}

test("replaces a restated day instead of adding to it", async () => {
  const { addInstance, refresh, readDays } = await createAnalyticsHarness();
  addInstance("2027-01-07", { "2027-01-05": 20, "2027-01-06": 13 });
  await refresh("analytics");
  addInstance("2027-01-08", { "2027-01-06": 15 });

  await refresh("analytics");

  expect(await readDays()).toMatchObject([{ sessions: 20 }, { sessions: 15 }]);
});

test.each(["2027-01-07", "2027-01-08"])(
  "takes only the history from a late snapshot of %s",
  async processingDate => {
    const { app, addInstance, refresh, readDays } =
      await createAnalyticsHarness();
    addInstance("2027-01-08", { "2027-01-06": 15 });
    await refresh("analytics");
    app.analyticsRequests.push({ accessType: "ONE_TIME_SNAPSHOT" });
    addInstance(
      processingDate,
      { "2026-06-01": 7, "2027-01-06": 13 },
      { accessType: "ONE_TIME_SNAPSHOT" },
    );

    await refresh("analytics");

    expect(await readDays()).toMatchObject([{ sessions: 7 }, { sessions: 15 }]);
  },
);

test("leaves the counts of a missing report unknown", async () => {
  const { addInstance, refresh, readDays } = await createAnalyticsHarness();
  addInstance("2027-01-07", { "2027-01-05": 20 });

  await refresh("analytics");

  expect(await readDays()).toMatchObject([
    { crashes: null, impressions: null },
  ]);
});

test("reads the expanded crash report when the plain one has no daily data", async () => {
  const { addInstance, refresh, readDays } = await createAnalyticsHarness();
  addInstance(
    "2027-01-07",
    { "2027-01-05": 2 },
    { reportName: "App Crashes Expanded" },
  );

  await refresh("analytics");

  expect(await readDays()).toMatchObject([{ crashes: 2 }]);
});

test("imports the instances that follow an unreadable one", async () => {
  const { addInstance, refresh, readDays } = await createAnalyticsHarness();
  addInstance("2027-01-31", {}, { getSegments: () => ["Unknown column"] });
  for (let day = 10; day < 30; day += 1) {
    addInstance(`2027-01-${day}`, { [`2026-12-${day}`]: 1 });
  }

  expect(await refresh("analytics")).toMatchObject({ kind: "failed" });
  expect(await readDays()).toHaveLength(20);
});

test("does not download an instance twice", async () => {
  const { store, addInstance, refresh } = await createAnalyticsHarness();
  addInstance("2027-01-07", { "2027-01-05": 20 });

  await refresh("analytics");
  await refresh("analytics");

  expect(
    store.requests.filter(({ url }) => url.includes(".csv.gz")),
  ).toHaveLength(1);
});

test("does not download again an instance that later ones restate in full", async () => {
  const { store, addInstance, refresh } = await createAnalyticsHarness();
  addInstance("2027-01-07", { "2027-01-05": 20 });
  addInstance("2027-01-08", { "2027-01-05": 21 });
  await refresh("analytics");
  store.requests.length = 0;

  await refresh("analytics");

  expect(store.requests.filter(({ url }) => url.includes(".csv.gz"))).toEqual(
    [],
  );
});

test("requests the history and ongoing reports for a new app, and waits for them", async () => {
  const { app, refresh } = await createAnalyticsHarness();
  app.analyticsRequests = [];

  expect(await refresh("analytics")).toEqual({ kind: "notPublished" });
  expect(app.analyticsRequests).toEqual([
    { accessType: "ONE_TIME_SNAPSHOT" },
    { accessType: "ONGOING" },
  ]);
});

test("renews a request that the store stopped", async () => {
  const { app, refresh } = await createAnalyticsHarness();
  app.analyticsRequests = [{ accessType: "ONGOING", isStopped: true }];

  await refresh("analytics");

  expect(app.analyticsRequests).toEqual([{ accessType: "ONGOING" }]);
});

test("says that the first request needs the Admin role", async () => {
  const { app, store, refresh } = await createAnalyticsHarness();
  app.analyticsRequests = [];
  store.failWith("role", { method: "POST" });

  expect(await refresh("analytics")).toMatchObject({
    kind: "notPermitted",
    failure: { kind: "adminRequired" },
  });
});
