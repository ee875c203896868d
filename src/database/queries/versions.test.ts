import { openTestDatabase } from "../../../test/createTestServices";
import { insertProject, insertRelease } from "../../../test/insertRecords";
import { insertVersionState } from "../../../test/insertStoreMetrics";
import { toLocalNoon } from "../../domain/calendarDates";
import { readReleaseDates } from "./versions";

test.each([
  ["the store's date when it has one", false, "2027-01-04"],
  [
    "the day it was marked when the store's state was only observed",
    true,
    "2027-01-06",
  ],
])("dates a release by %s", async (_, isObserved, expected) => {
  const database = await openTestDatabase();
  const projectId = await insertProject(database);
  await insertRelease(database, projectId, {
    state: "released",
    releasedAt: toLocalNoon("2027-01-06").toISOString(),
  });
  await insertVersionState(database, projectId, {
    isObserved,
    changedAt: toLocalNoon("2027-01-04").toISOString(),
  });

  expect(await readReleaseDates(database.reader, projectId)).toMatchObject([
    { version: "2.4", date: expected },
  ]);
});
