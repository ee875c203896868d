import { v4 as createUuid } from "uuid";
import type { Database } from "../../src/database/database";
import { writeRecords } from "../../src/database/writeRecords";
import { buildItemData } from "../../src/domain/items";
import type { RecordData } from "../../src/domain/records";

export function insertItems(
  database: Database,
  projectId: string,
  itemCount: number,
  fields: Partial<RecordData<"item">> = {},
) {
  return writeRecords(database, writer =>
    writer.put(
      "item",
      Array.from({ length: itemCount }, (_, index) => ({
        id: createUuid(),
        data: buildItemData({
          projectId,
          kind: "bug",
          title: `Bug ${index}`,
          createdAt: writer.now,
          ...fields,
        }),
      })),
    ),
  );
}
