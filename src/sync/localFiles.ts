// Removes the asset files that nothing needs, and everything outside the database on an erase.
import { ASSET_DIRECTORY, getAssetPath } from "../database/assetFiles";
import type { Database } from "../database/database";
import { readReferencedAssetIds } from "../database/referencedAssets";
import type { FileSystem } from "../platform/files";
import type { KeyValueStorage, Services } from "../platform/services";

const DRAFT_KEY_PREFIX = "draft:";
const UNUSED_SINCE_KEY = "sync:assetsUnusedSince";

// An import stores its files before it writes their records, and a conflict copy can arrive after a delete.
export const UNUSED_ASSET_RETENTION_MS = 24 * 60 * 60 * 1000;

type LocalStores = Pick<Services, "files" | "storage">;

function getDraftKeys(storage: KeyValueStorage): string[] {
  return storage.getAllKeys().filter(key => key.startsWith(DRAFT_KEY_PREFIX));
}

async function listStoredAssetIds(files: FileSystem): Promise<string[]> {
  const fileNames = await files.listFiles(ASSET_DIRECTORY);
  return fileNames.map(fileName => fileName.replace(/\..*/, ""));
}

async function filterUnused(
  database: Database,
  storage: KeyValueStorage,
  assetIds: string[],
): Promise<string[]> {
  if (assetIds.length === 0) {
    return [];
  }
  // Drafts first: one that is saved meanwhile is then found as a record.
  const drafts = getDraftKeys(storage)
    .map(key => storage.getString(key))
    .join();
  const referencedIds = await readReferencedAssetIds(database.reader);
  return assetIds.filter(id => !referencedIds.has(id) && !drafts.includes(id));
}

/** Removes the files of `assetIds` that no record or draft refers to. */
export async function removeUnusedAssets(
  database: Database,
  { files, storage }: LocalStores,
  assetIds: string[],
): Promise<void> {
  for (const assetId of await filterUnused(database, storage, assetIds)) {
    await files.remove(getAssetPath(assetId));
  }
}

/** Removes the files that an earlier call, at least a day ago, found unused too. */
export async function removeExpiredAssets(
  database: Database,
  { files, storage }: LocalStores,
): Promise<void> {
  const now = database.clock.now();
  const previousTimes: Record<string, number> = JSON.parse(
    storage.getString(UNUSED_SINCE_KEY) ?? "{}",
  );
  const storedIds = await listStoredAssetIds(files);
  const times: Record<string, number> = {};
  for (const assetId of await filterUnused(database, storage, storedIds)) {
    const unusedSince = previousTimes[assetId] ?? now;
    if (now - unusedSince >= UNUSED_ASSET_RETENTION_MS) {
      await files.remove(getAssetPath(assetId));
    } else {
      times[assetId] = unusedSince;
    }
  }
  storage.set(UNUSED_SINCE_KEY, JSON.stringify(times));
}

/** The number of assets that records refer to and that this device has not downloaded. */
export async function countMissingAssets(
  database: Database,
  files: FileSystem,
): Promise<number> {
  const missingIds = await readReferencedAssetIds(database.reader);
  (await listStoredAssetIds(files)).forEach(id => missingIds.delete(id));
  return missingIds.size;
}

export async function eraseDraftsAndAssets({
  files,
  storage,
}: LocalStores): Promise<void> {
  getDraftKeys(storage).forEach(key => storage.remove(key));
  await files.remove(ASSET_DIRECTORY);
}
