import { insertGeneratedItems } from "../../../dev/sampleData/loadLargeData";
import { openTestDatabase } from "../../../test/createTestServices";
import { insertItem } from "../../../test/insertRecords";
import {
  DEFAULT_FILTERS,
  EMPTY_FILTERS,
  ITEM_SORTS,
} from "../../domain/itemFilters";
import type { ItemSummary } from "../../domain/items";
import type { Database } from "../database";
import {
  countItemsByKind,
  readItemPage,
  readTags,
  type ItemListRequest,
} from "./itemList";

const PROJECT_ID = "project";

async function readAllPages(
  database: Database,
  overrides: Partial<ItemListRequest>,
) {
  const request: ItemListRequest = {
    projectId: PROJECT_ID,
    kind: "bug",
    filters: EMPTY_FILTERS,
    sort: "updated",
    ...overrides,
  };
  const rows: ItemSummary[] = [];
  let page: ItemSummary[];
  do {
    page = await readItemPage(database.reader, request, {
      after: rows.at(-1),
      limit: 7,
    });
    rows.push(...page);
  } while (page.length > 0);
  return rows;
}

it.each(ITEM_SORTS)(
  "pages by %s through equal timestamps without a gap or a repeat",
  async sort => {
    const database = await openTestDatabase();
    await insertGeneratedItems(database, PROJECT_ID, 180);
    const rows = await readAllPages(database, { sort });
    const expectedRows = [...rows].sort(
      (left, right) =>
        (sort === "priority"
          ? left.priority.localeCompare(right.priority)
          : 0) || (left.id < right.id ? 1 : -1),
    );
    expect(new Set(rows.map(row => row.id)).size).toBe(60);
    expect(rows).toEqual(expectedRows);
  },
);

it("returns only the items that match all five filters", async () => {
  const database = await openTestDatabase();
  const matchingFields: Partial<ItemSummary> = {
    status: "open",
    severity: "major",
    priority: "p1",
    tags: ["ui"],
    platforms: ["mac"],
  };
  const matchingId = await insertItem(database, PROJECT_ID, matchingFields);
  const differences: Partial<ItemSummary>[] = [
    { status: "closed" },
    { severity: null },
    { priority: "p2" },
    { tags: ["guide", 'a"ui'] },
    { platforms: ["ipad"] },
  ];
  for (const difference of differences) {
    await insertItem(database, PROJECT_ID, {
      ...matchingFields,
      ...difference,
    });
  }
  const rows = await readAllPages(database, {
    filters: {
      status: ["open"],
      severity: ["major"],
      priority: ["p1"],
      tags: ["ui", "map"],
      platforms: ["mac"],
    },
  });
  expect(rows.map(row => row.id)).toEqual([matchingId]);
});

it.each(['say "hi"', "50%_\\", "日本語 🐛"])(
  "filters by the tag %s",
  async tag => {
    const database = await openTestDatabase();
    await insertItem(database, PROJECT_ID, { tags: [tag] });
    await insertItem(database, PROJECT_ID);
    const filters = { ...EMPTY_FILTERS, tags: [tag] };
    expect(await readAllPages(database, { filters })).toHaveLength(1);
  },
);

describe("with an item that has both tags of the filter", () => {
  const filters = { ...EMPTY_FILTERS, tags: ["map", "ui"] };

  async function createDatabase() {
    const database = await openTestDatabase();
    for (const tags of [["map"], ["ui"], ["map", "ui"]]) {
      for (let index = 0; index < 5; index++) {
        await insertItem(database, PROJECT_ID, { tags });
      }
    }
    return database;
  }

  it("lists it once, across pages", async () => {
    const rows = await readAllPages(await createDatabase(), { filters });
    expect(rows).toHaveLength(15);
  });

  it("counts it once", async () => {
    const { reader } = await createDatabase();
    const counts = await countItemsByKind(reader, PROJECT_ID, filters);
    expect(counts.bug.count).toBe(15);
  });
});

it("ignores the severity filter for features", async () => {
  const database = await openTestDatabase();
  await insertItem(database, PROJECT_ID, { kind: "feature" });
  const counts = await countItemsByKind(database.reader, PROJECT_ID, {
    ...DEFAULT_FILTERS,
    severity: ["major"],
  });
  expect(counts.feature).toEqual({ count: 1, isOverLimit: false });
});

it("stops counting at the limit", async () => {
  const database = await openTestDatabase();
  await insertGeneratedItems(database, PROJECT_ID, 3000);
  const counts = await countItemsByKind(
    database.reader,
    PROJECT_ID,
    EMPTY_FILTERS,
  );
  expect(counts.bug).toEqual({ count: 999, isOverLimit: true });
});

it("lists the project's tags, the most used first", async () => {
  const database = await openTestDatabase();
  await insertItem(database, PROJECT_ID, { tags: ["map", "widget"] });
  await insertItem(database, PROJECT_ID, { tags: ["widget"] });
  await insertItem(database, "other", { tags: ["audio"] });
  expect(await readTags(database.reader, PROJECT_ID)).toEqual([
    "widget",
    "map",
  ]);
});
