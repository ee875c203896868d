import { v4 as createUuid } from "uuid";
import { getAssetPath } from "../database/assetFiles";
import { writeRecords, type RecordInput } from "../database/writeRecords";
import type { UserRecordType } from "../domain/recordSchemas";
import { TEMPORARY_DIRECTORY, type FileSystem } from "../platform/files";
import {
  compareRecords,
  type ComparedRecord,
  type Outcome,
} from "./compareRecords";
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

const ADDED_OUTCOMES: Outcome[] = ["new", "deleted"];

/**
 * A record keeps the file's edit time, so that an old file loses to newer copies on the server.
 * Undoing a delete or a newer edit is the user's own decision, and so counts as an edit made now.
 */
function toRecordInput({
  id,
  data,
  updatedAt,
  outcome,
}: ComparedRecord): RecordInput<UserRecordType> {
  const undoesLaterEdit = outcome === "deleted" || outcome === "newer";
  return { id, data, editedAt: undoesLaterEdit ? null : updatedAt };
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
  const writtenOutcomes: Outcome[] = options.overwritesNewer
    ? [...ADDED_OUTCOMES, "changed", "newer"]
    : [...ADDED_OUTCOMES, "changed"];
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
          const writtenRecords = records.filter(({ outcome }) =>
            writtenOutcomes.includes(outcome),
          );
          await writer.put(type, writtenRecords.map(toRecordInput));
          for (const { outcome } of writtenRecords) {
            result[
              ADDED_OUTCOMES.includes(outcome) ? "addedCount" : "updatedCount"
            ]++;
          }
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
