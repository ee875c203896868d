import type { i18n as I18n } from "i18next";
import type { Commit, Database } from "../database/database";
import type { KeyValueStorage } from "../platform/services";
import type { SystemSearchIndex } from "../platform/system";
import { buildRecordUrl } from "./links";
import {
  readAllProjectIds,
  readItemIdsOfProjects,
  readSearchEntries,
  type IndexedType,
} from "./searchEntries";

const BATCH_SIZE = 250;

/**
 * Present only while the index matches the database. Its value names the device
 * and the language, so that a restored backup or a new language rebuilds the index.
 */
const CURRENT_MARKER_KEY = "system:searchIndex";

/** Keeps the system's search index equal to the projects, bugs and features. */
export class SearchIndexer {
  private readonly changedIds = {
    project: new Set<string>(),
    item: new Set<string>(),
  };
  private readonly marker: string;
  private needsRebuild: boolean;

  constructor(
    private readonly database: Database,
    private readonly index: SystemSearchIndex,
    private readonly storage: KeyValueStorage,
    private readonly i18n: I18n,
  ) {
    this.marker = `${database.deviceId} ${i18n.language}`;
    this.needsRebuild = storage.getString(CURRENT_MARKER_KEY) !== this.marker;
  }

  recordCommit(commit: Commit): void {
    for (const type of ["project", "item"] as const) {
      commit.changedIds.get(type)?.forEach(id => this.changedIds[type].add(id));
    }
    if (this.hasChanges()) {
      this.storage.remove(CURRENT_MARKER_KEY);
    }
  }

  /** Sends the recorded changes to the index. After a failure, the next call rebuilds it. */
  async updateIndex(): Promise<void> {
    const { reader } = this.database;
    const isRebuild = this.needsRebuild;
    this.needsRebuild = true;
    const projectIds = this.takeChangedIds("project");
    const changedItemIds = this.takeChangedIds("item");

    if (isRebuild) {
      await this.index.clearEntries();
    }
    const indexedProjectIds = isRebuild
      ? await readAllProjectIds(reader)
      : projectIds;
    // An item's entry holds its project's name.
    const childIds = await readItemIdsOfProjects(reader, indexedProjectIds);
    await this.indexRecords("project", indexedProjectIds);
    await this.indexRecords("item", [
      ...new Set([...changedItemIds, ...childIds]),
    ]);

    this.needsRebuild = false;
    if (!this.hasChanges()) {
      this.storage.set(CURRENT_MARKER_KEY, this.marker);
    }
  }

  private hasChanges(): boolean {
    return this.changedIds.project.size + this.changedIds.item.size > 0;
  }

  private takeChangedIds(type: IndexedType): string[] {
    const ids = [...this.changedIds[type]];
    this.changedIds[type].clear();
    return ids;
  }

  private async indexRecords(type: IndexedType, ids: string[]): Promise<void> {
    for (let offset = 0; offset < ids.length; offset += BATCH_SIZE) {
      const batchIds = ids.slice(offset, offset + BATCH_SIZE);
      const entries = await readSearchEntries(
        this.database.reader,
        this.i18n.t,
        type,
        batchIds,
      );
      const liveUrls = new Set(entries.map(entry => entry.url));
      const removedUrls = batchIds
        .map(id => buildRecordUrl(type, id))
        .filter(url => !liveUrls.has(url));
      if (entries.length > 0) {
        await this.index.putEntries(entries);
      }
      if (removedUrls.length > 0) {
        await this.index.removeEntries(removedUrls);
      }
    }
  }
}
