import { buildItemData } from "../domain/items";
import type { AssetFile, RecordData } from "../domain/records";
import type { Database } from "./database";
import { readRecord, readRecords } from "./readRecords";
import {
  RecordNotFoundError,
  writeRecords,
  type RecordWriter,
} from "./writeRecords";

type ItemData = RecordData<"item">;
export type ItemChanges = Partial<ItemData>;

/** Without this check, a child of a record that sync has just deleted would be unreachable. */
async function assertParentExists(
  writer: RecordWriter,
  type: "project" | "item",
  id: string,
): Promise<void> {
  if (!(await readRecord(writer.handle, type, id))) {
    throw new RecordNotFoundError(type, id);
  }
}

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
    await assertParentExists(writer, "project", fields.projectId);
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

/** Returns a function that restores the changed fields, and leaves later edits of other fields alone. */
export async function updateItems(
  database: Database,
  ids: string[],
  changes: ItemChanges,
): Promise<() => Promise<void>> {
  const previousItems = await writeRecords(database, async writer => {
    if (changes.projectId) {
      await assertParentExists(writer, "project", changes.projectId);
    }
    const records = await readRecords(writer.handle, "item", ids);
    await writer.update("item", ids, changes);
    return records;
  });
  return () =>
    writeRecords(database, async writer => {
      for (const item of previousItems) {
        const previousFields = Object.entries(item).filter(
          ([name]) => name in changes,
        );
        await writer.update(
          "item",
          [item.id],
          Object.fromEntries(previousFields),
        );
      }
    });
}

export function addAttachments(
  database: Database,
  itemId: string,
  assets: AssetFile[],
): Promise<void> {
  return writeRecords(database, async writer => {
    await assertParentExists(writer, "item", itemId);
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
    await assertParentExists(writer, "item", itemId);
    if (commentId && (await readRecord(writer.handle, "comment", commentId))) {
      await writer.update("comment", [commentId], { body });
    } else {
      await writer.create("comment", { itemId, body, createdAt: writer.now });
    }
  });
}
