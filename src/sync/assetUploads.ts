import pLimit from "p-limit";
import type { ApiClient } from "../api/ApiClient";
import { hasStatus } from "../api/errors";
import { getAssetPath } from "../database/assetFiles";
import type { FileSystem } from "../platform/files";
import type { Clock } from "../platform/services";

const CONCURRENT_UPLOADS = 2;

// The server removes an asset that no record has referred to for 7 days, so an old upload proves nothing.
const UPLOAD_VALIDITY_MS = 24 * 60 * 60 * 1000;

/** A 413 also means that the account's quota is used up. */
const REFUSAL_STATUSES = [413, 422];

/** `ready` means that a record may refer to the asset: it is uploaded, or this device has no file to upload. */
export type UploadState = "ready" | "needed" | "refused";

interface Upload {
  startedAt: number;
  state: Promise<UploadState>;
  finalState?: UploadState;
}

/**
 * Nothing here is stored. A record stays pending until its assets are uploaded,
 * so after a restart the queue says what to upload, and a repeat is harmless.
 */
export class AssetUploads {
  private readonly uploads = new Map<string, Upload>();
  private readonly limitConcurrency = pLimit(CONCURRENT_UPLOADS);

  constructor(
    private readonly api: ApiClient,
    private readonly files: FileSystem,
    private readonly clock: Clock,
  ) {}

  async getState(assetId: string): Promise<UploadState> {
    const finalState = this.findUpload(assetId)?.finalState;
    if (finalState) {
      return finalState;
    }
    const sizeBytes = await this.files.getSize(getAssetPath(assetId));
    return sizeBytes === undefined ? "ready" : "needed";
  }

  /** Attempts every asset, then rejects if one of them failed. */
  async upload(assetIds: string[]): Promise<void> {
    const results = await Promise.allSettled(
      assetIds.map(id => (this.findUpload(id) ?? this.startUpload(id)).state),
    );
    const failure = results.find(result => result.status === "rejected");
    if (failure) {
      throw failure.reason;
    }
  }

  /** Discards what is known, also about uploads in progress. */
  reset(): void {
    this.uploads.clear();
  }

  private findUpload(assetId: string): Upload | undefined {
    const upload = this.uploads.get(assetId);
    return upload && this.clock.now() - upload.startedAt < UPLOAD_VALIDITY_MS
      ? upload
      : undefined;
  }

  private startUpload(assetId: string): Upload {
    const upload: Upload = {
      startedAt: this.clock.now(),
      state: this.limitConcurrency(() => this.sendFile(assetId)).then(
        state => (upload.finalState = state),
        error => {
          this.uploads.delete(assetId);
          throw error;
        },
      ),
    };
    this.uploads.set(assetId, upload);
    return upload;
  }

  private async sendFile(assetId: string): Promise<UploadState> {
    try {
      await this.api.uploadAsset(assetId, { path: getAssetPath(assetId) });
      return "ready";
    } catch (error) {
      if (hasStatus(error, ...REFUSAL_STATUSES)) {
        return "refused";
      }
      throw error;
    }
  }
}
