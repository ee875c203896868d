import pLimit from "p-limit";
import { v4 as createUuid } from "uuid";
import type { ApiClient } from "../api/ApiClient";
import { getAssetPath } from "../database/assetFiles";
import { TEMPORARY_DIRECTORY, type FileSystem } from "../platform/files";

const CONCURRENT_DOWNLOADS = 3;

export type ProgressListener = (fraction: number) => void;

interface Download {
  completion: Promise<void>;
  listeners: Set<ProgressListener>;
}

/** Callers that ask for the same asset share one download. */
export class AssetDownloads {
  private readonly downloads = new Map<string, Download>();
  private readonly limitConcurrency = pLimit(CONCURRENT_DOWNLOADS);

  constructor(
    private readonly api: ApiClient,
    private readonly files: FileSystem,
  ) {}

  download(assetId: string, onProgress?: ProgressListener): Promise<void> {
    const download = this.downloads.get(assetId) ?? this.startDownload(assetId);
    if (onProgress) {
      download.listeners.add(onProgress);
    }
    return download.completion;
  }

  private startDownload(assetId: string): Download {
    const listeners = new Set<ProgressListener>();
    const completion = this.limitConcurrency(() =>
      this.receiveFile(assetId, fraction =>
        listeners.forEach(listener => listener(fraction)),
      ),
    ).finally(() => this.downloads.delete(assetId));
    this.downloads.set(assetId, { completion, listeners });
    return { completion, listeners };
  }

  /** The file is moved into place last, so that a partial one is never taken for the asset. */
  private async receiveFile(
    assetId: string,
    onProgress: ProgressListener,
  ): Promise<void> {
    const path = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
    try {
      await this.api.downloadAsset(assetId, { path, onProgress });
      await this.files.move(path, getAssetPath(assetId));
    } finally {
      await this.files.remove(path);
    }
  }
}
