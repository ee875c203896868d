import { STORE_CATEGORIES } from "../../src/appStore/refresh";
import { summarizeStatuses } from "../../src/appStore/refreshStatus";
import { openDatabase } from "../../src/database/database";
import { betaFeedback } from "../../src/database/schema/store";
import { projects } from "../../src/database/schema/tracker";
import { createStoreState } from "../../src/state/storeState";
import { createTestServices } from "../../test/createTestServices";
import { createTestClock } from "../../test/testClock";
import { connectSampleStore, createFakeStore } from ".";

async function connectDevice() {
  const clock = createTestClock();
  const services = createTestServices({
    clock,
    fetch: createFakeStore({ clock }).fetch,
  });
  const database = await openDatabase(services);
  return {
    services,
    database,
    projectIds: await connectSampleStore(services, database),
  };
}

let device: Awaited<ReturnType<typeof connectDevice>>;

beforeAll(async () => {
  device = await connectDevice();
});

test("creates three projects, each with its own wash colour", async () => {
  const rows = await device.database.reader.select().from(projects);

  expect(rows.map(project => project.name)).toEqual([
    "Tide Log",
    "Loaf Timer",
    "Chord Atlas",
  ]);
  expect(new Set(rows.flatMap(project => project.washColor ?? [])).size).toBe(
    3,
  );
});

test.each(STORE_CATEGORIES)("imports %s", category => {
  const { refreshStatuses } = createStoreState(
    device.services.storage,
  ).getState();

  expect(
    summarizeStatuses(Object.values(refreshStatuses), { category }).result,
  ).toMatchObject({ kind: "updated" });
});

test("gives the 14 StationCache crashes one signature", async () => {
  const rows = await device.database.reader.select().from(betaFeedback);
  const crashes = rows.filter(row => row.crashLocation === "StationCache.load");

  expect(crashes).toHaveLength(14);
  expect(new Set(crashes.map(crash => crash.crashSignature)).size).toBe(1);
});
