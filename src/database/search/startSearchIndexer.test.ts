import { openTestDatabase } from "../../../test/createTestServices";
import { insertProject } from "../../../test/insertRecords";
import { hasPendingRecords, INDEX_BATCH_SIZE } from "./indexPendingRecords";
import {
  INDEXER_IDLE_DELAY_MS,
  startSearchIndexer,
} from "./startSearchIndexer";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("empties a queue of several batches", async () => {
  const database = await openTestDatabase();
  startSearchIndexer(database);
  for (let index = 0; index <= INDEX_BATCH_SIZE; index++) {
    await insertProject(database);
  }

  await jest.runAllTimersAsync();

  expect(await hasPendingRecords(database.reader)).toBe(false);
});

it("waits while commits keep arriving", async () => {
  const database = await openTestDatabase();
  startSearchIndexer(database);

  for (let index = 0; index < 3; index++) {
    await insertProject(database);
    await jest.advanceTimersByTimeAsync(INDEXER_IDLE_DELAY_MS - 1);
    expect(await hasPendingRecords(database.reader)).toBe(true);
  }
});
