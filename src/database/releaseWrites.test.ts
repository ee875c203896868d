import { openTestDatabase } from "../../test/createTestServices";
import {
  insertItem,
  insertProject,
  insertRelease,
} from "../../test/insertRecords";
import { readRecord } from "./readRecords";
import { deleteRelease, markReleased } from "./releaseWrites";

const TEXT = {
  date: "January 10, 2027",
  headings: { feature: "New", bug: "Fixed", idea: "Improved" },
};

/** `isAssigned` gives the item the release's id. */
async function setUpRelease({ isAssigned = false, ...itemFields }) {
  const database = await openTestDatabase();
  const projectId = await insertProject(database);
  const releaseId = await insertRelease(database, projectId);
  const itemId = await insertItem(database, projectId, {
    releaseId: isAssigned ? releaseId : null,
    ...itemFields,
  });
  return {
    database,
    projectId,
    releaseId,
    shipRelease: (handling = "ship") =>
      markReleased(database, releaseId, handling, TEXT),
    readItem: () => readRecord(database.reader, "item", itemId),
    readRelease: () => readRecord(database.reader, "release", releaseId),
  };
}

it("sets the release's state and time", async () => {
  const { shipRelease, readRelease } = await setUpRelease({});
  await shipRelease();
  expect(await readRelease()).toMatchObject({
    state: "released",
    releasedAt: "2027-01-10T09:00:00.000Z",
  });
});

it("moves a staged item into the release, unresolved as it is", async () => {
  const { shipRelease, readItem, releaseId } = await setUpRelease({
    staged: true,
  });
  await shipRelease();
  expect(await readItem()).toMatchObject({
    releaseId,
    staged: false,
    status: "open",
  });
});

it("resolves unresolved staged items on request", async () => {
  const { shipRelease, readItem, releaseId } = await setUpRelease({
    staged: true,
  });
  await shipRelease("resolve");
  expect(await readItem()).toMatchObject({ releaseId, status: "resolved" });
});

it("keeps unresolved items staged for the next release on request", async () => {
  const { shipRelease, readItem } = await setUpRelease({
    staged: true,
    isAssigned: true,
  });
  await shipRelease("keep");
  expect(await readItem()).toMatchObject({ releaseId: null, staged: true });
});

it("takes an unresolved item that is not staged out of the release", async () => {
  const { shipRelease, readItem } = await setUpRelease({ isAssigned: true });
  await shipRelease();
  expect((await readItem()).releaseId).toBeNull();
});

it("stores the changelog of the shipped items", async () => {
  const { shipRelease, readRelease } = await setUpRelease({ staged: true });
  await shipRelease();
  expect((await readRelease()).changelog).toBe(
    "## 2.4 – January 10, 2027\n\n### Fixed\n\n- Crash on launch\n",
  );
});

it("leaves a won't-fix item out of the changelog", async () => {
  const { shipRelease, readRelease } = await setUpRelease({
    staged: true,
    status: "wontFix",
  });
  await shipRelease();
  expect((await readRelease()).changelog).toBe("## 2.4 – January 10, 2027\n");
});

it("keeps the changelog when the release is marked released again", async () => {
  const { shipRelease, readRelease } = await setUpRelease({ staged: true });
  await shipRelease();
  await shipRelease();
  expect((await readRelease()).changelog).toContain("Crash on launch");
});

it("keeps the items of a deleted release", async () => {
  const { database, releaseId, readItem } = await setUpRelease({
    isAssigned: true,
  });
  await deleteRelease(database, releaseId);
  expect(await readItem()).toMatchObject({ releaseId: null });
});
