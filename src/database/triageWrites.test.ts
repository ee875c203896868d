import { openTestDatabase } from "../../test/createTestServices";
import { insertCrash, insertReview } from "../../test/insertFeedback";
import { insertItem, insertProject } from "../../test/insertRecords";
import { createSyncedPair } from "../../test/sync/createSyncedPair";
import { syncDevices } from "../../test/sync/TestDevice";
import { getReviewKey } from "../domain/feedback";
import { buildBetaItem, buildReviewItem } from "../domain/feedbackItem";
import type { RecordData } from "../domain/records";
import { readLinkedFeedback } from "./queries/feedbackLinks";
import { countInboxEntries } from "./queries/inbox";
import { readRecord } from "./readRecords";
import { attachments, items } from "./schema/tracker";
import {
  dismissFeedback,
  fileFeedback,
  linkFeedback,
  unlinkFeedback,
} from "./triageWrites";
import { RecordNotFoundError, writeRecords } from "./writeRecords";

const TEXT = { title: "Widget is a day behind", attribution: "From kim" };

async function createReview() {
  const database = await openTestDatabase();
  const projectId = await insertProject(database);
  const review = await insertReview(database, projectId, { reviewId: "r1" });
  return {
    database,
    projectId,
    review,
    key: getReviewKey(review),
    fileBug: () => fileFeedback(database, buildReviewItem(review, "bug", TEXT)),
    readItem: (id: string) => readRecord(database.reader, "item", id),
    updateItem: (id: string, changes: Partial<RecordData<"item">>) =>
      writeRecords(database, writer => writer.update("item", [id], changes)),
  };
}

it("files a bug that quotes the review and refers to it", async () => {
  const { fileBug, readItem } = await createReview();
  expect(await readItem(await fileBug())).toMatchObject({
    kind: "bug",
    title: "Widget is a day behind",
    body: "> It shows yesterday’s tide.\n\nFrom kim",
    source: "review",
    sourceRef: "r1",
  });
});

it("returns the same bug when both of two taps file it", async () => {
  const { database, fileBug } = await createReview();
  const [firstId, secondId] = await Promise.all([fileBug(), fileBug()]);
  expect(secondId).toBe(firstId);
  expect(await database.reader.$count(items)).toBe(1);
});

it("returns the linked item instead of filing another", async () => {
  const { database, projectId, key, fileBug } = await createReview();
  const itemId = await insertItem(database, projectId);
  await linkFeedback(database, key, itemId);
  expect(await fileBug()).toBe(itemId);
});

it("keeps the user's edits when a review is filed again after an unlink", async () => {
  const { database, key, fileBug, readItem, updateItem } = await createReview();
  await updateItem(await fileBug(), { title: "Reload the timeline" });
  await unlinkFeedback(database, key);
  expect((await readItem(await fileBug()))?.title).toBe("Reload the timeline");
});

it("files a new bug after the first was deleted", async () => {
  const { database, fileBug, readItem } = await createReview();
  const itemId = await fileBug();
  await writeRecords(database, writer => writer.delete("item", [itemId]));
  expect(await readItem(await fileBug())).toMatchObject({ status: "open" });
});

it("keeps the link when the item moves to another project", async () => {
  const { database, review, fileBug, updateItem } = await createReview();
  const itemId = await fileBug();
  await updateItem(itemId, { projectId: await insertProject(database) });
  expect(await readLinkedFeedback(database.reader, itemId)).toMatchObject([
    { id: review.id },
  ]);
});

it("refuses a link to a deleted item", async () => {
  const { database, key } = await createReview();
  await expect(linkFeedback(database, key, "missing")).rejects.toThrow(
    RecordNotFoundError,
  );
});

it("attaches a report's screenshots and log by their asset ids", async () => {
  const { database, projectId } = await createReview();
  const createFile = (fileName: string) => ({
    assetId: `asset of ${fileName}`,
    fileName,
    mimeType: "application/octet-stream",
    sizeBytes: 10,
  });
  const files = [createFile("screenshot-1.png"), createFile("crash-log.txt")];
  const crash = await insertCrash(database, projectId, {
    screenshots: [files[0]!],
    crashLog: files[1],
  });
  const itemId = await fileFeedback(
    database,
    buildBetaItem(crash, "bug", TEXT),
  );
  expect(await database.reader.select().from(attachments)).toMatchObject(
    files.map(file => ({ ...file, itemId })),
  );
});

it("makes one bug and no conflict when two offline devices file a review", async () => {
  const { deviceA, deviceB, projectId } = await createSyncedPair();
  const review = await insertReview(deviceA.database, projectId);
  await syncDevices(deviceA, deviceB);

  const bug = buildReviewItem(review, "bug", TEXT);
  const itemId = await fileFeedback(deviceA.database, bug);
  deviceB.clock.advance(60_000);
  expect(await fileFeedback(deviceB.database, bug)).toBe(itemId);
  await syncDevices(deviceA, deviceB, deviceA);
  expect(await deviceA.listConflictCopies()).toEqual([]);
});

it("syncs a dismissal to the other device's Inbox", async () => {
  const { deviceA, deviceB, projectId } = await createSyncedPair();
  const review = await insertReview(deviceA.database, projectId);
  await insertReview(deviceA.database, projectId);
  const key = getReviewKey(review);
  await dismissFeedback(deviceA.database, key, review.createdDate);
  await syncDevices(deviceA, deviceB);
  expect((await countInboxEntries(deviceB.database.reader)).all).toBe(1);
});

it("files no bug in a deleted project", async () => {
  const { database, projectId, fileBug } = await createReview();
  await writeRecords(database, writer => writer.delete("project", [projectId]));
  await expect(fileBug()).rejects.toThrow(RecordNotFoundError);
});
