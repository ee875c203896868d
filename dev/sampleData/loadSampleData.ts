import { openDatabase, type Database } from "../../src/database/database";
import { readProjects } from "../../src/database/queries/projectSummaries";
import { writeRecords } from "../../src/database/writeRecords";
import {
  addDays,
  toCalendarDate,
  toLocalNoon,
} from "../../src/domain/calendarDates";
import { buildItemData } from "../../src/domain/items";
import { buildReleaseData } from "../../src/domain/releases";
import type { Services } from "../../src/platform/services";
import { connectSampleStore } from "../fakeStore";
import { SAMPLE_PROJECTS, type SampleProject } from "./sampleProjects";

const HOUR_MS = 3_600_000;

function shiftClock(database: Database, ageHours: number): Database {
  return {
    ...database,
    clock: { now: () => database.clock.now() - ageHours * HOUR_MS },
  };
}

async function createReleases(
  database: Database,
  projectId: string,
  sample: SampleProject,
): Promise<Map<string | undefined, string>> {
  const releaseIds = new Map<string | undefined, string>();
  await writeRecords(database, async writer => {
    for (const { version, dayOffset, notes = "" } of sample.releases) {
      const targetDate =
        dayOffset === undefined
          ? null
          : addDays(toCalendarDate(writer.now), dayOffset);
      const releasedAt =
        targetDate && dayOffset! < 0
          ? toLocalNoon(targetDate).toISOString()
          : null;
      const state = releasedAt ? "released" : "planned";
      releaseIds.set(
        version,
        await writer.create(
          "release",
          buildReleaseData({
            projectId,
            version,
            targetDate,
            releasedAt,
            state,
            notes,
            createdAt: writer.now,
          }),
        ),
      );
    }
  });
  return releaseIds;
}

async function fillProject(
  database: Database,
  projectId: string,
  sample: SampleProject,
): Promise<void> {
  await writeRecords(database, writer =>
    writer.update("project", [projectId], { platforms: sample.platforms }),
  );
  const releaseIds = await createReleases(database, projectId, sample);
  for (const { ageHours, version, comments = [], ...fields } of sample.items) {
    await writeRecords(shiftClock(database, ageHours), async writer => {
      const createdAt = writer.now;
      const itemId = await writer.create(
        "item",
        buildItemData({
          ...fields,
          projectId,
          createdAt,
          releaseId: releaseIds.get(version) ?? null,
        }),
      );
      for (const body of comments) {
        await writer.create("comment", { itemId, body, createdAt });
      }
    });
  }
}

/**
 * Fills an empty device with three apps, through the app's own write and import
 * paths. `services.fetch` must be a fake store's.
 */
export async function loadSampleData(services: Services): Promise<void> {
  const database = await openDatabase(services);
  if ((await readProjects(database.reader)).length > 0) {
    return;
  }
  await connectSampleStore(services, database);
  for (const project of await readProjects(database.reader)) {
    const sample = SAMPLE_PROJECTS.find(({ name }) => name === project.name);
    if (sample) {
      await fillProject(database, project.id, sample);
    }
  }
}
