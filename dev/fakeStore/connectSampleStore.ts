import type { Database } from "../../src/database/database";
import { createStoreController } from "../../src/state/storeController";
import type { StoreServices } from "../../src/state/storeSession";
import { SAMPLE_APP_IDS, type SampleAppName } from "./sampleData/appProfiles";
import { TEST_CREDENTIALS } from "./testKey";

export type SampleProjectIds = Record<SampleAppName, string>;

/**
 * Saves the test key, creates or links a project for each sample app, and
 * imports everything through the real client. `services.fetch` must be a fake
 * store's. Call it before the app mounts.
 */
export async function connectSampleStore(
  services: StoreServices,
  database: Database,
): Promise<SampleProjectIds> {
  const controller = createStoreController(services, database);
  await controller.connect(TEST_CREDENTIALS);
  const { apps } = controller.state.getState();

  const projectIds = {} as SampleProjectIds;
  for (const [name, appId] of Object.entries(SAMPLE_APP_IDS)) {
    const [projectId = ""] = await controller.addProjects(
      apps.filter(app => app.id === appId),
    );
    projectIds[name as SampleAppName] = projectId;
  }
  await controller.refresh();
  return projectIds;
}
