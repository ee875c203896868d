import { v4 as createUuid } from "uuid";
import { getAssetPath } from "../database/assetFiles";
import { insertBackdatedRecords } from "../database/insertBackdatedRecords";
import { writeRecords } from "../database/writeRecords";
import { TEMPORARY_DIRECTORY, type FileSystem } from "../platform/files";
import { compareRecords, type Outcome } from "./compareRecords";
import type { ImportBatch, IncomingAsset } from "./importBatch";
import { findNewAssets, type ImportDependencies } from "./previewImport";
import {
  createCheckpoint,
  scaleCheckpoint,
  type Checkpoint,
  type TaskOptions,
} from "./task";

export interface ImportResult {
  addedCount: number;
  updatedCount: number;
}

/** Each file reaches its asset path by a move, so that a crash leaves no partial asset. */
async function extractAssets(
  files: FileSystem,
  assets: Map<string, IncomingAsset>,
  checkpoint: Checkpoint,
): Promise<void> {
  const stagingPath = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  try {
    for (const [index, [assetId, asset]] of [...assets].entries()) {
      await files.writeBytes(stagingPath, new Uint8Array());
      await asset.stream(async chunk => {
        await files.appendBytes(stagingPath, chunk);
        await checkpoint(index / assets.size);
      });
      await files.move(stagingPath, getAssetPath(assetId));
    }
  } finally {
    await files.remove(stagingPath);
  }
}

/** Stores the batch's files, then commits all its records in one transaction. */
export async function applyImport(
  { database, files }: ImportDependencies,
  batch: ImportBatch,
  options: TaskOptions & { overwritesNewer?: boolean } = {},
): Promise<ImportResult> {
  const checkpoint = createCheckpoint(options);
  await checkpoint(0);
  const newAssets = await findNewAssets(files, batch);
  const assetShare = newAssets.size > 0 ? 0.5 : 0;
  const replacedOutcomes: Outcome[] = options.overwritesNewer
    ? ["deleted", "changed", "newer"]
    : ["deleted", "changed"];
  const result = { addedCount: 0, updatedCount: 0 };

  try {
    await extractAssets(
      files,
      newAssets,
      scaleCheckpoint(checkpoint, 0, assetShare),
    );
    // Compared again in the transaction, because a sync may have run since the preview.
    await writeRecords(database, writer =>
      compareRecords(
        writer.handle,
        batch.records,
        scaleCheckpoint(checkpoint, assetShare, 1),
        async (type, records) => {
          const newRecords = records.filter(({ outcome }) => outcome === "new");
          const replacements = records.filter(({ outcome }) =>
            replacedOutcomes.includes(outcome),
          );
          const revivedCount = records.filter(
            ({ outcome }) => outcome === "deleted",
          ).length;
          await insertBackdatedRecords(
            writer,
            database.deviceId,
            type,
            newRecords,
          );
          // An ordinary edit, so that it also beats the tombstone or copy on the server.
          await writer.put(type, replacements);
          result.addedCount += newRecords.length + revivedCount;
          result.updatedCount += replacements.length - revivedCount;
        },
      ),
    );
  } catch (error) {
    for (const assetId of newAssets.keys()) {
      await files.remove(getAssetPath(assetId));
    }
    throw error;
  }
  return result;
}
