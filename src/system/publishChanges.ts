import type { i18n as I18n } from "i18next";
import type { Database } from "../database/database";
import type { Services } from "../platform/services";
import { createCoalescedTask } from "./coalescedTask";
import {
  readSnapshot,
  SNAPSHOT_RECORD_TYPES,
  type SnapshotContext,
} from "./readSnapshot";
import { SearchIndexer } from "./searchIndexer";

/** Lets the screens read first, and merges the commits of a sync or an import. */
const PUBLISH_DELAY_MS = 2000;

export interface ChangePublisher {
  /** Publishes waiting changes at once. Call it before the app is suspended. */
  flush(): void;
  /** Rebuilds the snapshot, for a new day, time zone or store refresh. */
  refreshSnapshot(): void;
  stop(): void;
}

/** Updates the snapshot and the search index after each commit, including one that erases the database. */
export function publishChanges(
  database: Database,
  { system, storage }: Pick<Services, "system" | "storage">,
  i18n: I18n,
  getSnapshotContext: () => SnapshotContext,
): ChangePublisher {
  const indexer = new SearchIndexer(
    database,
    system.searchIndex,
    storage,
    i18n,
  );
  let publishedJson: string | undefined;

  async function publishSnapshot(): Promise<void> {
    const snapshot = await readSnapshot(database.reader, getSnapshotContext());
    const json = JSON.stringify(snapshot);
    if (json !== publishedJson) {
      await system.publishSnapshot(snapshot);
      publishedJson = json;
    }
  }

  const snapshotTask = createCoalescedTask(publishSnapshot, PUBLISH_DELAY_MS);
  const indexTask = createCoalescedTask(
    () => indexer.updateIndex(),
    PUBLISH_DELAY_MS,
  );
  const tasks = [snapshotTask, indexTask];
  tasks.forEach(task => task.schedule());

  const unsubscribe = database.subscribe(commit => {
    indexer.recordCommit(commit);
    if (SNAPSHOT_RECORD_TYPES.some(type => commit.changedIds.has(type))) {
      tasks.forEach(task => task.schedule());
    }
  });

  return {
    flush: () => tasks.forEach(task => task.flush()),
    refreshSnapshot: snapshotTask.schedule,
    stop() {
      unsubscribe();
      tasks.forEach(task => task.cancel());
    },
  };
}
