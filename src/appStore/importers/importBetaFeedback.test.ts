import { strFromU8 } from "fflate";
import { getImageBytes } from "../../../dev/fakeStore/images/imageBytes";
import { TESTER_EMAIL } from "../../../dev/fakeStore/routes/betaRoutes";
import { APP_ID, createStoreHarness } from "../../../test/createStoreHarness";
import { getAssetPath } from "../../database/assetFiles";
import { betaFeedback } from "../../database/schema/store";
import type { AssetFile } from "../../domain/records";

async function createBetaHarness() {
  const harness = await createStoreHarness();
  async function importFeedback() {
    await harness.refresh("beta");
    return harness.database.reader.select().from(betaFeedback);
  }
  const readAsset = (asset: AssetFile) =>
    harness.services.files.readBytes(getAssetPath(asset.assetId));
  return { ...harness, importFeedback, readAsset };
}

test("saves a screenshot as an asset", async () => {
  const { store, importFeedback, readAsset } = await createBetaHarness();
  store.addScreenshotFeedback(APP_ID, { screenshots: ["loafTimerScreenshot"] });

  const [{ screenshots }] = await importFeedback();

  expect(screenshots).toMatchObject([{ mimeType: "image/png" }]);
  expect(await readAsset(screenshots[0])).toEqual(
    getImageBytes("loafTimerScreenshot"),
  );
});

test("saves a crash with its log, location and versions", async () => {
  const { store, importFeedback, readAsset } = await createBetaHarness();
  const { crashLog } = store.addCrash(APP_ID, {
    appVersion: "2.5",
    buildVersion: "91",
  });

  const [crash] = await importFeedback();

  expect(crash).toMatchObject({
    appVersion: "2.5",
    buildVersion: "91",
    crashLocation: "StationCache.load",
  });
  expect(strFromU8(await readAsset(crash.crashLog))).toBe(crashLog);
});

test("keeps a crash whose log the store does not have", async () => {
  const { store, importFeedback } = await createBetaHarness();
  store.addCrash(APP_ID, { crashLog: undefined });

  expect(await importFeedback()).toMatchObject([
    { crashLog: null, crashSignature: null },
  ]);
});

test("adds a log that arrives after its crash", async () => {
  const { store, importFeedback } = await createBetaHarness();
  const crash = store.addCrash(APP_ID, { crashLog: undefined });
  await importFeedback();
  crash.crashLog = "Exception Type: SIGSEGV";

  expect(await importFeedback()).toMatchObject([{ exceptionType: "SIGSEGV" }]);
});

test("does not store the tester's address", async () => {
  const { store, importFeedback } = await createBetaHarness();
  store.addScreenshotFeedback(APP_ID);

  const rows = await importFeedback();

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(TESTER_EMAIL);
});

test("does not ask the store for the tester's address", async () => {
  const { store, importFeedback } = await createBetaHarness();

  await importFeedback();

  expect(decodeURIComponent(store.requests.at(-1).url)).toContain(
    "fields[betaFeedbackCrashSubmissions]=createdDate,comment,deviceModel,osVersion,build&",
  );
});
