import { getAssetPath } from "../database/assetFiles";
import type { Database } from "../database/database";
import type { FileSystem } from "../platform/files";
import { compareRecords, type Outcome } from "./compareRecords";
import type { ImportBatch, IncomingAsset, IncomingRecord } from "./importBatch";
import type { Checkpoint } from "./task";

export interface ImportDependencies {
  database: Database;
  files: FileSystem;
}

export type PreviewRecord = Pick<IncomingRecord, "type" | "id" | "label">;

export interface ImportPreview {
  batch: ImportBatch;
  /** A record that was deleted on this device is listed as new. */
  records: Record<Exclude<Outcome, "deleted">, PreviewRecord[]>;
  /** The number of the archive's files that this device lacks. */
  newFileCount: number;
}

/** The batch's assets that this device lacks, by id. */
export async function findNewAssets(
  files: FileSystem,
  batch: ImportBatch,
): Promise<Map<string, IncomingAsset>> {
  const newAssets = new Map<string, IncomingAsset>();
  for (const [assetId, asset] of batch.assets) {
    if ((await files.getSize(getAssetPath(assetId))) === undefined) {
      newAssets.set(assetId, asset);
    }
  }
  return newAssets;
}

/** What applying `batch` would do. Writes nothing. */
export async function previewImport(
  { database, files }: ImportDependencies,
  batch: ImportBatch,
  checkpoint: Checkpoint,
): Promise<ImportPreview> {
  const records: ImportPreview["records"] = {
    new: [],
    changed: [],
    newer: [],
    unchanged: [],
  };
  await compareRecords(
    database.reader,
    batch.records,
    checkpoint,
    (type, comparedRecords) => {
      for (const { id, label, outcome } of comparedRecords) {
        const group = outcome === "deleted" ? "new" : outcome;
        records[group].push({ type, id, label });
      }
    },
  );
  const newAssets = await findNewAssets(files, batch);
  return { batch, records, newFileCount: newAssets.size };
}
