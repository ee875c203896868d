import { buildItemData, isUnresolved } from "../domain/items";
import type { AssetFile, Item, RecordData } from "../domain/records";
import { assertRecordExists } from "./assertRecordExists";
import type { Database } from "./database";
import { readRecord, readRecords } from "./readRecords";
import { writeRecords, type RecordWriter } from "./writeRecords";

type ItemData = RecordData<"item">;
export type ItemChanges = Partial<ItemData>;

async function createAttachments(
  writer: RecordWriter,
  itemId: string,
  assets: AssetFile[],
): Promise<void> {
  for (const asset of assets) {
    await writer.create("attachment", {
      ...asset,
      itemId,
      createdAt: writer.now,
    });
  }
}

/** Returns the new item's id. A release that was deleted meanwhile is left out. */
export function createItem(
  database: Database,
  fields: Pick<ItemData, "projectId" | "kind" | "title"> & ItemChanges,
  assets: AssetFile[],
): Promise<string> {
  return writeRecords(database, async writer => {
    await assertRecordExists(writer, "project", fields.projectId);
    const release = fields.releaseId
      ? await readRecord(writer.handle, "release", fields.releaseId)
      : null;
    const itemId = await writer.create(
      "item",
      buildItemData({
        ...fields,
        severity: fields.kind === "bug" ? fields.severity ?? null : null,
        releaseId: release?.projectId === fields.projectId ? release.id : null,
        createdAt: writer.now,
      }),
    );
    await createAttachments(writer, itemId, assets);
    return itemId;
  });
}

/** True when `changes` reopens an item that has shipped. */
async function reopensShippedItem(
  writer: RecordWriter,
  item: Item,
  { status }: ItemChanges,
): Promise<boolean> {
  if (
    !status ||
    !isUnresolved({ status }) ||
    isUnresolved(item) ||
    !item.releaseId
  ) {
    return false;
  }
  const release = await readRecord(writer.handle, "release", item.releaseId);
  return release?.state === "released";
}

async function applyChanges(
  writer: RecordWriter,
  ids: string[],
  changes: ItemChanges,
): Promise<void> {
  if (changes.projectId) {
    await assertRecordExists(writer, "project", changes.projectId);
  }
  await writer.update("item", ids, changes);
}

/**
 * A reopened item leaves the release that shipped it, so that its reviewers are not told of a fix.
 * Returns a function that restores the changed fields, and leaves later edits of other fields alone.
 */
export async function updateItems(
  database: Database,
  ids: string[],
  changes: ItemChanges,
): Promise<() => Promise<void>> {
  const previousFieldsById = new Map<string, ItemChanges>();
  await writeRecords(database, async writer => {
    for (const item of await readRecords(writer.handle, "item", ids)) {
      const previousFields: ItemChanges = Object.fromEntries(
        Object.entries(item).filter(([name]) => name in changes),
      );
      if (await reopensShippedItem(writer, item, changes)) {
        previousFields.releaseId = item.releaseId;
        await writer.update("item", [item.id], { releaseId: null });
      }
      previousFieldsById.set(item.id, previousFields);
    }
    await applyChanges(writer, ids, changes);
  });

  return () =>
    writeRecords(database, async writer => {
      for (const [id, previousFields] of previousFieldsById) {
        await applyChanges(writer, [id], previousFields);
      }
    });
}

export function addAttachments(
  database: Database,
  itemId: string,
  assets: AssetFile[],
): Promise<void> {
  return writeRecords(database, async writer => {
    await assertRecordExists(writer, "item", itemId);
    await createAttachments(writer, itemId, assets);
  });
}

/** Updates the comment with `commentId`. Without a live one, it adds a comment. */
export function saveComment(
  database: Database,
  itemId: string,
  body: string,
  commentId?: string,
): Promise<void> {
  return writeRecords(database, async writer => {
    await assertRecordExists(writer, "item", itemId);
    if (commentId && (await readRecord(writer.handle, "comment", commentId))) {
      await writer.update("comment", [commentId], { body });
    } else {
      await writer.create("comment", { itemId, body, createdAt: writer.now });
    }
  });
}
