import {
  deriveAttachmentId,
  deriveItemId,
  getTriageEntryId,
  type FeedbackKey,
} from "../domain/feedback";
import type { FeedbackItem } from "../domain/feedbackItem";
import type { TriageEntry } from "../domain/records";
import { assertRecordExists } from "./assertRecordExists";
import type { Database } from "./database";
import { readLinkedItem } from "./queries/feedbackLinks";
import { readRecord } from "./readRecords";
import { writeRecords, type RecordWriter } from "./writeRecords";

type TriageState = Pick<TriageEntry, "itemId" | "dismissedAt">;

/** Reverts the write that returned it. */
export type UndoTriage = () => Promise<unknown>;

/** Returns the state before the change. */
async function putTriageState(
  writer: RecordWriter,
  { projectId, source, sourceRef }: FeedbackKey,
  changes: Partial<TriageState>,
): Promise<TriageState> {
  await assertRecordExists(writer, "project", projectId);
  const key = { projectId, source, sourceRef };
  const id = getTriageEntryId(key);
  const entry = await readRecord(writer.handle, "triageEntry", id);
  const previous = {
    itemId: entry?.itemId ?? null,
    dismissedAt: entry?.dismissedAt ?? null,
  };
  await writer.put("triageEntry", [
    { id, data: { ...key, ...previous, ...changes } },
  ]);
  return previous;
}

async function changeTriageState(
  database: Database,
  key: FeedbackKey,
  changes: Partial<TriageState>,
): Promise<UndoTriage> {
  const previous = await writeRecords(database, async writer => {
    if (changes.itemId) {
      await assertRecordExists(writer, "item", changes.itemId);
    }
    return putTriageState(writer, key, changes);
  });
  return () =>
    writeRecords(database, writer => putTriageState(writer, key, previous));
}

/**
 * Returns the id of the feedback's item: the linked one, the one that was filed
 * before an unlink, or a new one. An existing item is never overwritten.
 */
export function fileFeedback(
  database: Database,
  { data, files }: FeedbackItem,
): Promise<string> {
  return writeRecords(database, async writer => {
    const linkedItem = await readLinkedItem(writer.handle, data);
    if (linkedItem) {
      return linkedItem.id;
    }
    const itemId = deriveItemId(data);
    if (!(await readRecord(writer.handle, "item", itemId))) {
      await writer.put("item", [{ id: itemId, data }]);
      await writer.put(
        "attachment",
        files.map(file => ({
          id: deriveAttachmentId(itemId, file.fileName),
          data: { ...file, itemId, createdAt: data.createdAt },
        })),
      );
    }
    await putTriageState(writer, data, { itemId, dismissedAt: null });
    return itemId;
  });
}

export function linkFeedback(
  database: Database,
  key: FeedbackKey,
  itemId: string,
): Promise<UndoTriage> {
  return changeTriageState(database, key, { itemId, dismissedAt: null });
}

export function unlinkFeedback(
  database: Database,
  key: FeedbackKey,
): Promise<UndoTriage> {
  return changeTriageState(database, key, { itemId: null });
}

/** `entryDate` is the Inbox entry's `date`, which the dismissal must cover even on a slow clock. */
export function dismissFeedback(
  database: Database,
  key: FeedbackKey,
  entryDate: string,
): Promise<UndoTriage> {
  const dismissedAt = new Date(
    Math.max(database.clock.now(), Date.parse(entryDate)),
  ).toISOString();
  return changeTriageState(database, key, { dismissedAt });
}

/** Takes the item out of the release whose fix failed, and records why in `commentBody`. */
export function reopenRegression(
  database: Database,
  itemId: string,
  commentBody: string,
): Promise<void> {
  return writeRecords(database, async writer => {
    await writer.update("item", [itemId], {
      status: "open",
      staged: false,
      releaseId: null,
    });
    await writer.create("comment", {
      itemId,
      body: commentBody,
      createdAt: writer.now,
    });
  });
}
