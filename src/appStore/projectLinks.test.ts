import { SAMPLE_APP_IDS } from "../../dev/fakeStore";
import { createStoreHarness } from "../../test/createStoreHarness";
import { insertProject } from "../../test/insertRecords";
import { readRecord } from "../database/readRecords";

async function createLinkHarness() {
  const harness = await createStoreHarness();
  const loafTimer = harness.controller.state
    .getState()
    .apps.find(app => app.id === SAMPLE_APP_IDS.loafTimer);
  return {
    ...harness,
    loafTimer,
    readProject: (id: string) =>
      readRecord(harness.database.reader, "project", id),
  };
}

test("creates a project with the app's name, bundle id, SKU, icon and wash", async () => {
  const { controller, loafTimer, readProject } = await createLinkHarness();

  const [projectId] = await controller.addProjects([loafTimer]);

  expect(await readProject(projectId)).toMatchObject({
    name: "Loaf Timer",
    bundleId: "app.example.loaftimer",
    sku: "LOAFTIMER",
    iconAssetId: expect.any(String),
    washColor: expect.stringMatching(/^#/),
  });
});

test("links the project that has the app's bundle id instead of creating another", async () => {
  const { controller, database, loafTimer, readProject } =
    await createLinkHarness();
  const projectId = await insertProject(database, {
    name: "Bread",
    bundleId: loafTimer.bundleId,
  });

  await controller.addProjects([loafTimer]);

  expect(await readProject(projectId)).toMatchObject({
    name: "Bread",
    storeAppId: loafTimer.id,
  });
});
