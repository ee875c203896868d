import {
  createFakeStore,
  SAMPLE_APP_IDS,
  TEST_CREDENTIALS,
} from "../dev/fakeStore";
import type { RefreshScope } from "../src/appStore/refresh";
import { summarizeStatuses } from "../src/appStore/refreshStatus";
import { openDatabase } from "../src/database/database";
import { createStoreController } from "../src/state/storeController";
import { createTestServices } from "./createTestServices";
import { insertProject } from "./insertRecords";
import { createTestClock } from "./testClock";

export const APP_ID = SAMPLE_APP_IDS.tideLog;

/** A connected device with one linked project, on a fake store that holds no data for it yet. */
export async function createStoreHarness({ hasSampleData = false } = {}) {
  const clock = createTestClock();
  const store = createFakeStore({ clock });
  if (!hasSampleData) {
    store.clearData();
  }
  const services = createTestServices({ clock, fetch: store.fetch });
  const database = await openDatabase(services);
  const controller = createStoreController(services, database);
  await controller.connect(TEST_CREDENTIALS);
  const projectId = await insertProject(database, {
    storeAppId: APP_ID,
    sku: "TIDELOG",
  });

  function getSummary(category: RefreshScope["category"]) {
    return summarizeStatuses(
      Object.values(controller.state.getState().refreshStatuses),
      { category },
    );
  }

  /** Returns the category's result. */
  async function refresh(category: RefreshScope["category"]) {
    await controller.refresh({ category });
    return getSummary(category).result;
  }

  return {
    clock,
    store,
    services,
    database,
    controller,
    projectId,
    getSummary,
    refresh,
  };
}
