import { SAMPLE_APP_IDS } from "../../dev/fakeStore";
import { createStoreHarness } from "../../test/createStoreHarness";
import { insertProject } from "../../test/insertRecords";
import { readRecord } from "../database/readRecords";
import { writeRecords } from "../database/writeRecords";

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

test("gives an app's project the same id on two devices", async () => {
  const [first, second] = [
    await createLinkHarness(),
    await createLinkHarness(),
  ];

  expect(await first.controller.addProjects([first.loafTimer])).toEqual(
    await second.controller.addProjects([second.loafTimer]),
  );
});

test("does not revive a deleted project when its app is added again", async () => {
  const { controller, database, loafTimer, readProject } =
    await createLinkHarness();
  const [deletedId] = await controller.addProjects([loafTimer]);
  await writeRecords(database, writer => writer.delete("project", [deletedId]));

  await controller.addProjects([loafTimer]);

  expect(await readProject(deletedId)).toBeNull();
});

test("does not overwrite an app's former project that now has another app", async () => {
  const { controller, database, loafTimer, readProject } =
    await createLinkHarness();
  const [formerId] = await controller.addProjects([loafTimer]);
  const storeAppId = SAMPLE_APP_IDS.chordAtlas;
  await writeRecords(database, writer =>
    writer.update("project", [formerId], { storeAppId }),
  );

  await controller.addProjects([loafTimer]);

  expect(await readProject(formerId)).toMatchObject({ storeAppId });
});
