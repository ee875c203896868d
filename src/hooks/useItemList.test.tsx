import { act, renderHook, waitFor } from "@testing-library/react-native";
import { insertGeneratedItems } from "../../dev/sampleData/loadLargeData";
import { openTestDatabase } from "../../test/createTestServices";
import { openNodeSqlite } from "../../test/nodeSqlite";
import { SeededRandom } from "../../test/sync/SeededRandom";
import {
  readItemPage,
  type ItemListRequest,
} from "../database/queries/itemList";
import { writeRecords } from "../database/writeRecords";
import { DEFAULT_FILTERS, EMPTY_FILTERS } from "../domain/itemFilters";
import { ITEM_PRIORITIES, ITEM_STATUSES } from "../domain/items";
import { DatabaseProvider } from "../state/DatabaseProvider";
import { PAGE_SIZE } from "./loadedPages";
import { useItemList } from "./useItemList";

const PROJECT_ID = "project";

/** Renders a list of several pages, and loads the first two. */
async function renderScrolledList(overrides: Partial<ItemListRequest> = {}) {
  const request: ItemListRequest = {
    projectId: PROJECT_ID,
    kind: "bug",
    filters: DEFAULT_FILTERS,
    sort: "updated",
    ...overrides,
  };
  const connection = openNodeSqlite();
  const readRows: unknown[] = [];
  const database = await openTestDatabase({
    openSqlConnections: async () => ({
      writer: connection,
      reader: {
        async execute(statement, parameters) {
          const rows = await connection.execute(statement, parameters);
          readRows.push(...rows);
          return rows;
        },
      },
    }),
  });
  await insertGeneratedItems(database, PROJECT_ID, 1500);
  const { result } = renderHook(() => useItemList(request), {
    wrapper: ({ children }) => (
      <DatabaseProvider database={database}>{children}</DatabaseProvider>
    ),
  });
  await waitFor(() => expect(result.current.data).toHaveLength(PAGE_SIZE));
  act(() => result.current.loadNextPage());
  await waitFor(() => expect(result.current.data).toHaveLength(2 * PAGE_SIZE));

  const updateItems = (ids: string[], changes: object) =>
    writeRecords(database, writer => writer.update("item", ids, changes));
  const readStoredList = (limit: number) =>
    readItemPage(database.reader, request, { after: undefined, limit });
  const waitForStoredList = () =>
    waitFor(async () => {
      const rows = result.current.data!;
      expect(rows).toEqual(await readStoredList(rows.length));
    });
  return {
    database,
    result,
    readRows,
    updateItems,
    readStoredList,
    waitForStoredList,
  };
}

it("reads only the edited row of a scrolled list", async () => {
  const { result, readRows, updateItems } = await renderScrolledList();
  readRows.length = 0;

  await updateItems([result.current.data![70]!.id], { title: "Renamed" });

  await waitFor(() => expect(result.current.data![0]!.title).toBe("Renamed"));
  expect(readRows).toHaveLength(1);
});

it.each<[string, Partial<ItemListRequest>]>([
  ["by date", {}],
  ["by priority", { sort: "priority" }],
  [
    "with tags",
    { filters: { ...EMPTY_FILTERS, tags: ["map", "sync", "chart"] } },
  ],
])("equals the stored list %s after each edit", async (_name, request) => {
  const list = await renderScrolledList(request);
  const random = new SeededRandom(1);
  const ids = (await list.readStoredList(3 * PAGE_SIZE)).map(item => item.id);

  for (let index = 0; index < 12; index++) {
    await list.updateItems([random.pick(ids)], {
      status: random.pick(ITEM_STATUSES),
      priority: random.pick(ITEM_PRIORITIES),
      tags: [random.pick(["map", "other"])],
    });
    await list.waitForStoredList();
  }

  expect(list.result.current.data!.length).toBeGreaterThan(PAGE_SIZE);
});

it("loads the next page without a gap after a delete", async () => {
  const { database, result, readStoredList } = await renderScrolledList();
  const lastId = result.current.data!.at(-1)!.id;
  await writeRecords(database, writer => writer.delete("item", [lastId]));
  await waitFor(() => expect(result.current.data).toHaveLength(99));

  act(() => result.current.loadNextPage());

  const expectedRows = await readStoredList(149);
  await waitFor(() => expect(result.current.data).toEqual(expectedRows));
});

it("keeps an edit that is made while the next page loads", async () => {
  const { result, updateItems } = await renderScrolledList();

  const edit = updateItems([result.current.data![70]!.id], {
    title: "Renamed",
  });
  act(() => result.current.loadNextPage());
  await edit;

  await waitFor(() => expect(result.current.data![0]!.title).toBe("Renamed"));
});

it("fills up again when the loaded rows leave the list", async () => {
  const { result, updateItems } = await renderScrolledList();
  const ids = result.current.data!.map(item => item.id);
  await updateItems(ids.slice(0, PAGE_SIZE), { status: "closed" });
  await waitFor(() => expect(result.current.data).toHaveLength(PAGE_SIZE));

  await updateItems(ids.slice(PAGE_SIZE), { status: "closed" });

  await waitFor(() => expect(result.current.data).toHaveLength(2 * PAGE_SIZE));
});
