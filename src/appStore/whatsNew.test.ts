import { APP_ID, createStoreHarness } from "../../test/createStoreHarness";

test("replaces What's New in one locale of the version in preparation", async () => {
  const { controller, store } = await createStoreHarness();
  store.setVersionState(APP_ID, "2.3", "READY_FOR_DISTRIBUTION");
  store.setVersionState(APP_ID, "2.4", "PREPARE_FOR_SUBMISSION");
  const [localization] = await controller.listEditableLocalizations(APP_ID);

  await controller.sendWhatsNew(localization.id, "Fixed the widget.");

  expect(await controller.listEditableLocalizations(APP_ID)).toMatchObject([
    { version: "2.4", locale: "en-US", whatsNew: "Fixed the widget." },
  ]);
});

test("offers no locale for an app's first version", async () => {
  const { controller, store } = await createStoreHarness();
  store.setVersionState(APP_ID, "1.0", "PREPARE_FOR_SUBMISSION");

  expect(await controller.listEditableLocalizations(APP_ID)).toEqual([]);
});
