import { v4 as createUuid } from "uuid";
import { openDatabase, type Database } from "../../src/database/database";
import { readProjects } from "../../src/database/queries/projectSummaries";
import { writeRecords } from "../../src/database/writeRecords";
import {
  buildItemData,
  ITEM_KINDS,
  ITEM_PRIORITIES,
  ITEM_SEVERITIES,
  ITEM_STATUSES,
} from "../../src/domain/items";
import { APP_PLATFORMS } from "../../src/domain/projects";
import type { Services } from "../../src/platform/services";

const LARGE_ITEM_COUNT = 10_000;
const BATCH_SIZE = 1000;
const SUBJECTS = [
  "Widget",
  "Chart",
  "Export",
  "Search",
  "Onboarding",
  "Map",
  "Settings",
  "Alert",
  "Sync",
  "Sidebar",
  "Calendar",
];
const SYMPTOMS = [
  "freezes",
  "is blank",
  "shows old data",
  "flickers",
  "is cut off",
  "loses its state",
  "is slow",
];
const CONDITIONS = [
  "after rotation",
  "in dark mode",
  "when offline",
  "at large text sizes",
  "after midnight",
  "on first launch",
  "with VoiceOver",
  "in split view",
  "after an update",
  "on a slow network",
  "in German",
  "in Low Power Mode",
  "after a restore",
];

/** The lists' lengths share no factor, so consecutive indexes give every combination. */
function pickEntry<Entry>(entries: Entry[], index: number): Entry {
  return entries[index % entries.length]!;
}

export async function insertGeneratedItems(
  database: Database,
  projectId: string,
  itemCount: number,
): Promise<void> {
  for (let offset = 0; offset < itemCount; offset += BATCH_SIZE) {
    await writeRecords(database, writer =>
      writer.put(
        "item",
        Array.from(
          { length: Math.min(BATCH_SIZE, itemCount - offset) },
          (_, batchIndex) => {
            const index = offset + batchIndex;
            const title = `${pickEntry(SUBJECTS, index)} ${pickEntry(
              SYMPTOMS,
              index,
            )} ${pickEntry(CONDITIONS, index)}`;
            const data = buildItemData({
              projectId,
              title,
              createdAt: writer.now,
              body: `${title}, in build ${index}. Also seen ${pickEntry(
                CONDITIONS,
                index * 2,
              )}.`,
              kind: pickEntry(ITEM_KINDS, index),
              status: pickEntry(ITEM_STATUSES, index),
              priority: pickEntry(ITEM_PRIORITIES, index),
              severity: pickEntry(ITEM_SEVERITIES, Math.floor(index / 4)),
              tags: [pickEntry(SUBJECTS, index).toLowerCase()],
              platforms: [pickEntry(APP_PLATFORMS, Math.floor(index / 3))],
            });
            return { id: createUuid(), data };
          },
        ),
      ),
    );
  }
}

/** Adds 10,000 items to the last sample project. */
export async function loadLargeData(services: Services): Promise<void> {
  const database = await openDatabase(services);
  const projects = await readProjects(database.reader);
  await insertGeneratedItems(database, projects.at(-1)!.id, LARGE_ITEM_COUNT);
}
