// An entry's records get ids derived from its own. An entry that is still in the
// queue after its commit, because the app was killed, is therefore recognized.
import { v5 as deriveUuid } from "uuid";
import { FIELD_LIMITS } from "../api/generated/fieldLimits";
import {
  AssetTooLargeError,
  getAssetPath,
  MAX_ASSET_BYTES,
} from "../database/assetFiles";
import type { Database, SqlHandle } from "../database/database";
import { readEnvelopes, readRecord } from "../database/readRecords";
import {
  RecordNotFoundError,
  writeRecords,
  type RecordWriter,
} from "../database/writeRecords";
import { buildItemData } from "../domain/items";
import type { AssetFile } from "../domain/records";
import type { FileSystem } from "../platform/files";
import {
  readQueueEntries,
  removeQueueEntry,
  type QueueEntry,
  type QueueImage,
} from "./queueEntries";

export type Destination =
  | { itemId: string }
  | { projectId: string; title: string };

/** Also the id of the attachment's asset. */
function getAttachmentId(entry: QueueEntry, image: QueueImage): string {
  return deriveUuid(image.path, entry.id);
}

/** Tombstones count, so that a bug that the user has deleted does not return. */
async function isApplied(
  handle: SqlHandle,
  entry: QueueEntry,
): Promise<boolean> {
  const attachmentIds = entry.images.map(image =>
    getAttachmentId(entry, image),
  );
  return (
    (await readEnvelopes(handle, "item", [entry.id])).size > 0 ||
    (await readEnvelopes(handle, "attachment", attachmentIds)).size > 0
  );
}

/** Copies instead of moving, so that the entry stays whole if the write fails. */
async function copyImage(
  files: FileSystem,
  entry: QueueEntry,
  image: QueueImage,
): Promise<AssetFile> {
  const sizeBytes = (await files.getSize(image.path)) ?? 0;
  if (sizeBytes > MAX_ASSET_BYTES) {
    throw new AssetTooLargeError(image.fileName, sizeBytes);
  }
  const assetId = getAttachmentId(entry, image);
  await files.copy(image.path, getAssetPath(assetId));
  return {
    assetId,
    fileName: image.fileName.slice(0, FIELD_LIMITS.AttachmentData.fileName),
    mimeType: image.mimeType,
    sizeBytes,
  };
}

async function requireRecord(
  handle: SqlHandle,
  type: "project" | "item",
  id: string,
): Promise<void> {
  if (!(await readRecord(handle, type, id))) {
    throw new RecordNotFoundError(type, id);
  }
}

/** Returns the id of the existing item, or of the bug that it creates. */
async function writeItem(
  writer: RecordWriter,
  entry: QueueEntry,
  destination: Destination,
): Promise<string> {
  if ("itemId" in destination) {
    await requireRecord(writer.handle, "item", destination.itemId);
    return destination.itemId;
  }
  await requireRecord(writer.handle, "project", destination.projectId);
  const data = buildItemData({
    ...destination,
    kind: "bug",
    source: entry.source === "voice" ? "voice" : "manual",
    createdAt: writer.now,
  });
  await writer.put("item", [{ id: entry.id, data }]);
  return entry.id;
}

/** Writes the entry's records, takes it off the queue, and returns the item's id. */
export async function saveQueueEntry(
  database: Database,
  files: FileSystem,
  entry: QueueEntry,
  destination: Destination,
): Promise<string> {
  const assets = await Promise.all(
    entry.images.map(image => copyImage(files, entry, image)),
  );
  const savedItemId = await writeRecords(database, async writer => {
    const itemId = await writeItem(writer, entry, destination);
    await writer.put(
      "attachment",
      assets.map(asset => ({
        id: asset.assetId,
        data: { ...asset, itemId, createdAt: writer.now },
      })),
    );
    return itemId;
  });
  await removeQueueEntry(files, entry.id);
  return savedItemId;
}

function getDestination({
  projectId,
  itemId,
  title,
}: QueueEntry): Destination | undefined {
  if (itemId) {
    return { itemId };
  }
  const trimmedTitle = title.trim();
  return projectId &&
    trimmedTitle &&
    trimmedTitle.length <= FIELD_LIMITS.ItemData.title
    ? { projectId, title: trimmedTitle }
    : undefined;
}

/** Resolves with false when the user must say where the entry goes. */
async function applyEntry(
  database: Database,
  files: FileSystem,
  entry: QueueEntry,
): Promise<boolean> {
  if (await isApplied(database.reader, entry)) {
    await removeQueueEntry(files, entry.id);
    return true;
  }
  const destination = getDestination(entry);
  if (destination) {
    await saveQueueEntry(database, files, entry, destination);
  }
  return destination !== undefined;
}

/** Applies what it can, and returns the entries for the share screen, which also explains a failure. */
export async function applyQueue(
  database: Database,
  files: FileSystem,
): Promise<QueueEntry[]> {
  const unappliedEntries: QueueEntry[] = [];
  for (const entry of await readQueueEntries(files)) {
    if (!(await applyEntry(database, files, entry).catch(() => false))) {
      unappliedEntries.push(entry);
    }
  }
  return unappliedEntries;
}
