import {
  connectSampleStore,
  createFakeStore,
  TEST_CREDENTIALS,
} from "../../dev/fakeStore";
import { APP_ID, createStoreHarness } from "../../test/createStoreHarness";
import { createTestServices } from "../../test/createTestServices";
import { insertProject } from "../../test/insertRecords";
import { createSyncedPair } from "../../test/sync/createSyncedPair";
import { syncDevices } from "../../test/sync/TestDevice";
import { createTestClock } from "../../test/testClock";
import { MAX_CONCURRENT_REQUESTS } from "../appStore/client/requestLimiter";
import { loadCredentials } from "../appStore/credentials";
import { STALE_AFTER_MS } from "../appStore/refreshStatus";
import { openDatabase } from "../database/database";
import { reviews } from "../database/schema/store";
import { writeRecords } from "../database/writeRecords";
import { createStoreController } from "./storeController";

async function createDevice() {
  const clock = createTestClock();
  const store = createFakeStore({ clock });
  const services = createTestServices({ clock, fetch: store.fetch });
  return { store, services, database: await openDatabase(services) };
}

test("saves nothing when the store refuses the key", async () => {
  const { services, database } = await createDevice();
  const controller = createStoreController(services, database);

  await expect(
    controller.connect({ ...TEST_CREDENTIALS, keyId: "WRONGKEY12" }),
  ).rejects.toMatchObject({ kind: "unauthorized" });

  expect(await loadCredentials(services.keychain)).toBeNull();
  expect(services.storage.getAllKeys()).toEqual([]);
});

test("keeps the key out of requests, logs, database rows and storage values", async () => {
  const { store, services, database } = await createDevice();
  const logSpies = (["log", "info", "debug", "warn", "error"] as const).map(
    level => jest.spyOn(console, level),
  );

  await connectSampleStore(services, database);

  const { writer } = await services.openSqlConnections();
  const tableNames = await writer.execute(
    "select name from sqlite_master where type = 'table'",
  );
  const everything = JSON.stringify([
    store.requests,
    logSpies.map(spy => spy.mock.calls),
    await Promise.all(
      tableNames.map(([name]) => writer.execute(`select * from "${name}"`)),
    ),
    services.storage.getAllKeys().map(key => services.storage.getString(key)),
  ]);
  const keyLines = TEST_CREDENTIALS.privateKeyPem.trim().split("\n");
  const scalar = Buffer.from(keyLines.slice(1, -1).join(""), "base64").subarray(
    -32,
  );
  const encodings = [
    ...keyLines,
    scalar.toString("hex"),
    scalar.toString("base64"),
    scalar.join(),
  ];
  expect(everything).toContain("Widget shows yesterday");
  expect(encodings.filter(encoding => everything.includes(encoding))).toEqual(
    [],
  );
});

test("writes no record on a second device that has synced the same data", async () => {
  const { deviceA, deviceB } = await createSyncedPair();
  const store = createFakeStore({ clock: deviceA.clock });
  await connectSampleStore(
    { ...deviceA.services, fetch: store.fetch },
    deviceA.database,
  );
  await syncDevices(deviceA, deviceB);
  deviceB.clock.advance(60_000);
  const controller = createStoreController(
    { ...deviceB.services, fetch: store.fetch },
    deviceB.database,
  );
  await controller.connect(TEST_CREDENTIALS);

  await controller.refresh();

  const statuses = Object.values(controller.state.getState().refreshStatuses);
  expect(new Set(statuses.map(status => status.result.kind))).toEqual(
    new Set(["unchanged", "notPublished"]),
  );
  expect(await deviceB.countQueued()).toEqual(await deviceA.countQueued());
});

test("writes no record when a later refresh finds nothing changed", async () => {
  const { clock, controller, database } = await createStoreHarness({
    hasSampleData: true,
  });
  await controller.refresh();
  clock.advance(STALE_AFTER_MS);
  const onCommit = jest.fn();
  database.subscribe(onCommit);

  await controller.refresh();

  expect(onCommit).not.toHaveBeenCalled();
});

test.each([
  ["agreement", "failed", "agreementRequired"],
  ["role", "notPermitted", "roleRequired"],
  ["rateLimit", "failed", "rateLimited"],
  ["timeout", "failed", "timeout"],
  ["offline", "failed", "network"],
] as const)(
  "reports the %s failure as %s, %s",
  async (failureKind, kind, errorKind) => {
    const { store, refresh } = await createStoreHarness();
    store.failWith(failureKind);

    expect(await refresh("reviews")).toMatchObject({
      kind,
      failure: { kind: errorKind },
    });
  },
);

test("refreshes the other categories when one fails", async () => {
  const { controller, store, getSummary } = await createStoreHarness();
  store.addReview(APP_ID);
  store.failWith("serverError", { category: "sales" });

  await controller.refresh();

  expect(getSummary("sales").result).toMatchObject({ kind: "failed" });
  expect(getSummary("reviews").result).toEqual({ kind: "updated", count: 1 });
});

test("keeps the last refresh time after a failure", async () => {
  const { clock, store, refresh, getSummary } = await createStoreHarness();
  await refresh("reviews");
  clock.advance(60_000);
  store.failWith("timeout");

  await refresh("reviews");

  expect(getSummary("reviews").lastRefreshAt).toBe("2027-01-10T09:00:00.000Z");
});

test("runs one import for two simultaneous refreshes", async () => {
  const { store, refresh } = await createStoreHarness();
  store.requests.length = 0;

  await Promise.all([refresh("reviews"), refresh("reviews")]);

  expect(store.requests).toHaveLength(1);
});

test("refreshes after a restart only once the data is stale", async () => {
  const { clock, controller, database, services, store } =
    await createStoreHarness();
  await controller.refresh();
  const restarted = createStoreController(services, database);
  await restarted.restoreConnection();
  store.requests.length = 0;

  await restarted.refreshDueTargets();
  expect(store.requests).toEqual([]);
  clock.advance(STALE_AFTER_MS);
  await restarted.refreshDueTargets();

  expect(store.requests).not.toEqual([]);
});

test("removes the key and keeps the imported records on disconnect", async () => {
  const { controller, database, services, store, refresh } =
    await createStoreHarness();
  store.addReview(APP_ID);
  await refresh("reviews");

  await controller.disconnect();

  expect(await loadCredentials(services.keychain)).toBeNull();
  expect(await database.reader.select().from(reviews)).toHaveLength(1);
});

test("stops a running refresh on disconnect", async () => {
  const { controller, store } = await createStoreHarness();
  store.requests.length = 0;

  await Promise.all([controller.refresh(), controller.disconnect()]);

  expect(store.requests).toEqual([]);
  expect(controller.state.getState()).toMatchObject({
    status: "disconnected",
    jobs: {},
  });
});

test("refreshes at once when the connection returns", async () => {
  const { controller, store, getSummary } = await createStoreHarness();
  store.failWith("offline");
  await controller.refreshDueTargets();
  store.clearFailures();

  await controller.refreshDueTargets();

  expect(getSummary("reviews").result).toEqual({ kind: "unchanged" });
});

test("lists the apps again when only the keychain has survived a reinstall", async () => {
  const { services, database } = await createStoreHarness();
  services.storage.getAllKeys().forEach(key => services.storage.remove(key));
  const reinstalled = createStoreController(services, database);

  await reinstalled.restoreConnection();

  expect(reinstalled.state.getState().apps).toHaveLength(3);
});

test("keeps no apps when the key is removed during a test", async () => {
  const { controller } = await createStoreHarness();
  const reloading = controller.reloadApps().catch(() => {});
  await Promise.resolve();

  await Promise.all([reloading, controller.disconnect()]);

  expect(controller.state.getState().apps).toEqual([]);
});

test("forgets the failure of a project that is deleted during its refresh", async () => {
  const { controller, store, database, projectId, getSummary } =
    await createStoreHarness();
  jest.useFakeTimers();
  store.latencyMs = 1000;
  store.failWith("timeout");
  const refreshing = controller.refresh({ category: "reviews" });
  await jest.advanceTimersByTimeAsync(1);

  await writeRecords(database, writer => writer.delete("project", [projectId]));
  await controller.refresh({ category: "reviews" });
  await jest.advanceTimersByTimeAsync(1000);
  await refreshing;
  jest.useRealTimers();

  expect(getSummary("reviews").result).toBeNull();
});

test("does not queue a review refresh behind the analytics of many apps", async () => {
  const { controller, store, database } = await createStoreHarness();
  for (let index = 0; index < 30; index += 1) {
    store.data.apps.push({ ...store.getApp(APP_ID), id: String(index) });
    await insertProject(database, { storeAppId: String(index) });
  }
  store.requests.length = 0;

  await Promise.all([
    controller.refresh({ category: "analytics" }),
    controller.refresh({ category: "reviews" }),
  ]);

  expect(
    store.requests.findIndex(({ url }) => url.includes("customerReviews")),
  ).toBeLessThan(MAX_CONCURRENT_REQUESTS);
});
