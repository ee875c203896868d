import { createStoreHarness } from "../../test/createStoreHarness";
import type { RecordData } from "../domain/records";
import {
  analyticsDays,
  betaFeedback,
  perfMetrics,
  reviews,
  versionStates,
} from "./schema/store";
import { updateProject } from "./updateProject";
import { writeRecords } from "./writeRecords";

/** The row count of each table of store data, after `changes` to a project with sample data. */
async function countRowsAfter(changes: Partial<RecordData<"project">>) {
  const { database, projectId, refresh } = await createStoreHarness({
    hasSampleData: true,
  });
  await refresh(["reviews", "beta", "analytics", "performance", "versions"]);
  await writeRecords(database, writer =>
    updateProject(writer, projectId, changes),
  );
  const tables = [
    reviews,
    betaFeedback,
    analyticsDays,
    perfMetrics,
    versionStates,
  ];
  return Promise.all(tables.map(table => database.reader.$count(table)));
}

test("drops the previous app's data when a project is linked to another", async () => {
  expect(await countRowsAfter({ storeAppId: "42" })).toEqual([0, 0, 0, 0, 0]);
});

test("keeps the store data when another field changes", async () => {
  expect(await countRowsAfter({ name: "Tides" })).not.toContain(0);
});
