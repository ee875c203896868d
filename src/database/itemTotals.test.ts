import fc from "fast-check";
import { openTestDatabase } from "../../test/createTestServices";
import { buildItemData, ITEM_KINDS, ITEM_STATUSES } from "../domain/items";
import type { Database } from "./database";
import { writeRecords } from "./writeRecords";

/** Each table's rows, and the same rows computed from `items`. */
const TABLES = {
  item_counts: `
    select project_id, coalesce(release_id, ''), staged, status, kind, severity is 'critical', count(*)
    from items group by 1, 2, 3, 4, 5, 6`,
  item_tags: `
    select distinct project_id, value, kind, status, priority, updated_at, items.id, severity, platforms
    from items, json_each(tags)`,
  tag_counts: `
    select project_id, value, count(distinct items.id)
    from items, json_each(tags) group by 1, 2`,
};

const ITEM_FIELDS = fc.record({
  projectId: fc.constantFrom("first", "second"),
  releaseId: fc.constantFrom(null, "release"),
  kind: fc.constantFrom(...ITEM_KINDS),
  status: fc.constantFrom(...ITEM_STATUSES),
  severity: fc.constantFrom(null, "critical", "minor"),
  priority: fc.constantFrom("p0", "p2"),
  staged: fc.boolean(),
  tags: fc.array(fc.constantFrom("ui", "UI", "1", "01", 'say "hi"'), {
    maxLength: 3,
  }),
  platforms: fc.subarray(["mac", "ipad"]),
});

/** An edit without `fields` is a delete. */
const EDITS = fc.array(
  fc.record({
    id: fc.constantFrom("a", "b", "c", "d"),
    fields: fc.option(ITEM_FIELDS),
  }),
  { maxLength: 20, size: "max" },
);

async function readSortedRows(database: Database, statement: string) {
  const rows = await database.reader.values(statement);
  return rows.map(row => JSON.stringify(row)).sort();
}

it.each(Object.entries(TABLES))(
  "keeps %s equal to the items through creates, edits and deletes",
  (table, expectedStatement) =>
    fc.assert(
      fc.asyncProperty(EDITS, async edits => {
        const database = await openTestDatabase();
        for (const { id, fields } of edits) {
          await writeRecords(database, async writer => {
            if (fields) {
              const data = buildItemData({
                ...fields,
                title: "Crash",
                createdAt: writer.now,
              });
              await writer.put("item", [{ id, data }]);
            } else {
              await writer.delete("item", [id]);
            }
          });
        }
        expect(
          await readSortedRows(database, `select * from ${table}`),
        ).toEqual(await readSortedRows(database, expectedStatement));
      }),
      { seed: 1, numRuns: 25 },
    ),
);
