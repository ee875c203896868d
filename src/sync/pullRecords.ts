import type { ApiClient, SyncPage } from "../api/ApiClient";
import type { Database } from "../database/database";
import { storePulledRecords } from "../database/pulledRecords";
import {
  readSyncAccount,
  resetSyncProgress,
  updateSyncAccount,
} from "../database/syncAccount";

const MAX_PAGE_RECORDS = 1000;

export interface PullContext {
  database: Database;
  api: ApiClient;
  /** From 0 to 1; scales the size of a page. */
  sizeFactor: number;
  /** Called between the pages of a pull that has several. */
  onProgress(recordCount: number): void;
}

/** `serverRestored` means that the page was dropped and everything is queued again. */
export type PullResult = "complete" | "serverRestored";

export async function pullRecords({
  database,
  api,
  sizeFactor,
  onProgress,
}: PullContext): Promise<PullResult> {
  const account = await readSyncAccount(database.reader);
  const limit = Math.ceil(MAX_PAGE_RECORDS * sizeFactor);
  let request: Promise<SyncPage> | undefined = api.fetchPage(
    account?.cursor ?? null,
    limit,
  );
  let recordCount = 0;

  while (request) {
    const { records, nextCursor, hasMore, epoch }: SyncPage = await request;
    if (epoch !== account?.epoch) {
      await database.runTransaction(async transaction => {
        await updateSyncAccount(transaction, { epoch });
        await resetSyncProgress(transaction);
      });
      return "serverRestored";
    }

    // The next page travels while this one is written. The loop awaits it
    // unless the write fails, and then its own failure is of no interest.
    request = hasMore ? api.fetchPage(nextCursor, limit) : undefined;
    request?.catch(() => undefined);

    if (records.length > 0) {
      await database.runTransaction(async transaction => {
        await storePulledRecords(transaction, records);
        await updateSyncAccount(transaction, { cursor: nextCursor });
      });
    }
    recordCount += records.length;
    if (hasMore) {
      onProgress(recordCount);
    }
  }
  return "complete";
}
