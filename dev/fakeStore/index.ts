export {
  connectSampleStore,
  type SampleProjectIds,
} from "./connectSampleStore";
export { createFakeStore, type FakeStore } from "./createFakeStore";
export { SAMPLE_APP_IDS } from "./sampleData/appProfiles";
export { TEST_CREDENTIALS, TEST_KEY_FILE_NAME } from "./testKey";
