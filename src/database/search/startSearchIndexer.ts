import type { Unsubscribe } from "../../platform/services";
import type { Database } from "../database";
import { indexPendingRecords } from "./indexPendingRecords";

/** Longer than the gap between two pages of a sync, so that indexing waits for its end. */
export const INDEXER_IDLE_DELAY_MS = 2000;

/** Empties the search queue, one batch per timer task, whenever commits have paused. */
export function startSearchIndexer(database: Database): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleBatch(delayMs: number): void {
    clearTimeout(timer);
    const batchTimer = setTimeout(async () => {
      // After a failure the rows stay queued. The next commit retries, and a search reports the error.
      const hasMore = await indexPendingRecords(database).catch(() => false);
      if (hasMore && timer === batchTimer) {
        scheduleBatch(0);
      }
    }, delayMs);
    timer = batchTimer;
  }

  scheduleBatch(INDEXER_IDLE_DELAY_MS);
  const unsubscribe = database.subscribe(() =>
    scheduleBatch(INDEXER_IDLE_DELAY_MS),
  );
  return () => {
    unsubscribe();
    clearTimeout(timer);
    timer = undefined;
  };
}
