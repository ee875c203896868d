import { openTestDatabase } from "../../test/createTestServices";
import {
  insertItem,
  insertProject,
  insertRelease,
} from "../../test/insertRecords";
import type { ReleaseState } from "../domain/releases";
import { updateItems } from "./itemWrites";
import { readRecord } from "./readRecords";
import { RecordNotFoundError, writeRecords } from "./writeRecords";

async function createResolvedItem(state: ReleaseState) {
  const database = await openTestDatabase();
  const projectId = await insertProject(database);
  const releaseId = await insertRelease(database, projectId, { state });
  const itemId = await insertItem(database, projectId, {
    status: "resolved",
    releaseId,
  });
  const readItem = () => readRecord(database.reader, "item", itemId);
  return { database, projectId, releaseId, itemId, readItem };
}

it("takes a reopened item out of the release that shipped it", async () => {
  const { database, itemId, readItem } = await createResolvedItem("released");
  await updateItems(database, [itemId], { status: "open" });
  expect(await readItem()).toMatchObject({ releaseId: null });
});

it("returns the item to its release when the reopening is undone", async () => {
  const { database, itemId, releaseId, readItem } = await createResolvedItem(
    "released",
  );
  const undo = await updateItems(database, [itemId], { status: "open" });
  await undo();
  expect(await readItem()).toMatchObject({ status: "resolved", releaseId });
});

it("leaves a reopened item in a planned release", async () => {
  const { database, itemId, releaseId, readItem } = await createResolvedItem(
    "planned",
  );
  await updateItems(database, [itemId], { status: "open" });
  expect(await readItem()).toMatchObject({ releaseId });
});

it("refuses to undo a move out of a project that was deleted since", async () => {
  const { database, projectId, itemId } = await createResolvedItem("planned");
  const undo = await updateItems(database, [itemId], {
    projectId: await insertProject(database, { name: "Chord Atlas" }),
  });
  await writeRecords(database, writer => writer.delete("project", [projectId]));
  await expect(undo()).rejects.toThrow(RecordNotFoundError);
});
