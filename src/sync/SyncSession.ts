import pLimit from "p-limit";
import { ApiClient } from "../api/ApiClient";
import { TimeoutError } from "../api/errors";
import type { Database, Transaction } from "../database/database";
import { updateSyncAccount } from "../database/syncAccount";
import type { Services } from "../platform/services";
import { AssetDownloads } from "./assetDownloads";
import { AssetUploads } from "./assetUploads";
import { removeUnusedAssets } from "./localFiles";
import { pullRecords } from "./pullRecords";
import { pushRecords } from "./pushRecords";
import type { SyncStatus } from "./syncStatus";

// Records follow their uploads in groups, so that an interruption repeats few uploads.
const UPLOADS_PER_CYCLE = 20;
const MIN_SIZE_FACTOR = 1 / 256;

export type SyncServices = Pick<
  Services,
  "fetch" | "transfer" | "files" | "storage" | "keychain"
>;

export interface Credentials {
  serverUrl: string;
  token: string;
}

type Progress = Partial<Pick<SyncStatus, "pulledCount" | "lastSyncAt">>;

/** Runs the sync cycles of one signed-in session, one at a time. */
export class SyncSession {
  readonly downloads: AssetDownloads;
  private readonly api: ApiClient;
  private readonly uploads: AssetUploads;
  private readonly abortController = new AbortController();
  private readonly runExclusively = pLimit(1);
  private waitingCycle: Promise<string[]> | undefined;
  /** Shrinks after a timeout, so that a slow connection still makes progress. */
  private sizeFactor = 1;

  constructor(
    private readonly database: Database,
    private readonly services: SyncServices,
    readonly credentials: Credentials,
    private readonly onProgress: (progress: Progress) => void,
  ) {
    const { fetch, transfer, files } = services;
    const { signal } = this.abortController;
    this.api = new ApiClient({ ...credentials, fetch, transfer, signal });
    this.uploads = new AssetUploads(this.api, files, database.clock);
    this.downloads = new AssetDownloads(this.api, files);
  }

  /** Uploads run between cycles, so that another call can sync other records meanwhile. */
  async sync(): Promise<void> {
    let neededAssetIds = await this.requestCycle();
    while (neededAssetIds.length > 0) {
      await this.uploads.upload(neededAssetIds.slice(0, UPLOADS_PER_CYCLE));
      neededAssetIds = await this.requestCycle();
    }
  }

  /** Runs `queueRecords` between two cycles. Their assets are then uploaded again too. */
  requeue(
    queueRecords: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    return this.runExclusively(async () => {
      await this.database.runTransaction(queueRecords);
      this.uploads.reset();
    });
  }

  /** Aborts all requests. Once this resolves, the session writes no more records. */
  async close(): Promise<void> {
    this.abortController.abort();
    await this.runExclusively(() => undefined);
  }

  /** Calls made during a cycle share the one that follows it. */
  private requestCycle(): Promise<string[]> {
    this.waitingCycle ??= this.runExclusively(() => {
      this.waitingCycle = undefined;
      return this.runCycle();
    });
    return this.waitingCycle;
  }

  /** Returns the assets that pending records wait for. */
  private async runCycle(): Promise<string[]> {
    if (this.abortController.signal.aborted) {
      return [];
    }
    try {
      const neededAssetIds = await this.pushAndPull();
      await this.storeSyncTime();
      this.sizeFactor = 1;
      return neededAssetIds;
    } catch (error) {
      if (error instanceof TimeoutError) {
        this.sizeFactor = Math.max(this.sizeFactor / 4, MIN_SIZE_FACTOR);
      }
      throw error;
    } finally {
      this.onProgress({ pulledCount: 0 });
    }
  }

  private async pushAndPull(): Promise<string[]> {
    const { database, api, uploads, sizeFactor } = this;
    const neededAssetIds = await pushRecords({
      database,
      api,
      uploads,
      sizeFactor,
      onDeletesConfirmed: assetIds =>
        removeUnusedAssets(database, this.services, assetIds),
    });
    const result = await pullRecords({
      database,
      api,
      sizeFactor,
      onProgress: pulledCount => this.onProgress({ pulledCount }),
    });
    if (result === "serverRestored") {
      uploads.reset();
      return this.pushAndPull();
    }
    return neededAssetIds;
  }

  private async storeSyncTime(): Promise<void> {
    const lastSyncAt = new Date(this.database.clock.now()).toISOString();
    await this.database.runTransaction(transaction =>
      updateSyncAccount(transaction, { lastSyncAt }),
    );
    this.onProgress({ lastSyncAt });
  }
}
