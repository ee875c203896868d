// Each function writes one record with default fields, and returns its id.
import type { Database } from "../src/database/database";
import { writeRecords } from "../src/database/writeRecords";
import { buildItemData } from "../src/domain/items";
import { buildProjectData } from "../src/domain/projects";
import type { RecordData } from "../src/domain/records";
import { buildReleaseData } from "../src/domain/releases";

export function insertProject(
  database: Database,
  fields: Partial<RecordData<"project">> = {},
) {
  return writeRecords(database, writer =>
    writer.create(
      "project",
      buildProjectData({ name: "Tide Log", createdAt: writer.now, ...fields }),
    ),
  );
}

export function insertItem(
  database: Database,
  projectId: string,
  fields: Partial<RecordData<"item">> = {},
) {
  return writeRecords(database, writer =>
    writer.create(
      "item",
      buildItemData({
        projectId,
        kind: "bug",
        title: "Crash on launch",
        createdAt: writer.now,
        ...fields,
      }),
    ),
  );
}

export function insertRelease(
  database: Database,
  projectId: string,
  fields: Partial<RecordData<"release">> = {},
) {
  return writeRecords(database, writer =>
    writer.create(
      "release",
      buildReleaseData({
        projectId,
        version: "2.4",
        createdAt: writer.now,
        ...fields,
      }),
    ),
  );
}

export function insertComment(
  database: Database,
  itemId: string,
  body = "Only in Low Power Mode",
) {
  return writeRecords(database, writer =>
    writer.create("comment", { itemId, body, createdAt: writer.now }),
  );
}
