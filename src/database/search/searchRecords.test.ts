import { openTestDatabase } from "../../../test/createTestServices";
import {
  insertComment,
  insertItem,
  insertProject,
} from "../../../test/insertRecords";
import { buildItemData } from "../../domain/items";
import { writeRecords } from "../writeRecords";
import { INDEX_BATCH_SIZE } from "./indexPendingRecords";
import { searchRecords, type SearchResult } from "./searchRecords";

function getTitle(result: SearchResult) {
  if (result.type === "project") {
    return result.project.name;
  }
  return result.type === "item" ? result.item.title : result.review.title;
}

async function createProject() {
  const database = await openTestDatabase();
  const projectId = await insertProject(database);
  return {
    database,
    projectId,
    addItem: (fields: Parameters<typeof insertItem>[2]) =>
      insertItem(database, projectId, fields),
    async findTitles(query: string, scopeId?: string) {
      const { results } = await searchRecords(database, query, scopeId);
      return results.map(getTitle);
    },
  };
}

describe.each(["title", "body"])("in an item's %s", field => {
  it.each([
    ["uber", "Über uns"],
    ["STRASSE", "Straße"],
    ["目录 文件", "文件目录"],
    ["目", "文件目录"],
    ["ui", "SwiftUI"],
    ["cache", "StationCache.load"],
    ['"yes"', 'no: "yes"'],
    ["won’t", "won't open"],
    ["*", "a * b"],
    ["-flag", "the -flag option"],
    ["AND", "this and that"],
    ["50%", "50% zoom"],
  ])("%s finds %s and nothing else", async (query, text) => {
    const { addItem, findTitles } = await createProject();
    await addItem({ title: "Other", body: "flag yes 500" });
    await addItem({ title: "Expected", [field]: text });

    expect(await findTitles(query)).toEqual([
      field === "title" ? text : "Expected",
    ]);
  });
});

it("finds a project by its name", async () => {
  const { findTitles } = await createProject();

  expect(await findTitles("tide")).toEqual(["Tide Log"]);
});

it("finds an item by a tag", async () => {
  const { addItem, findTitles } = await createProject();
  await addItem({ title: "Blank", tags: ["widget"] });

  expect(await findTitles("widget")).toEqual(["Blank"]);
});

it("lists an item once for its matching comments", async () => {
  const { database, projectId, addItem } = await createProject();
  const itemId = await addItem({});
  await insertComment(database, itemId, "Battery saver");
  await insertComment(database, itemId, "Battery again");

  const { results } = await searchRecords(database, "battery", projectId);

  expect(results).toMatchObject([
    { item: { id: itemId }, comment: { itemId } },
  ]);
});

it("finds a review by its text", async () => {
  const { database, projectId, findTitles } = await createProject();
  await writeRecords(database, writer =>
    writer.create("review", {
      projectId,
      reviewId: "r1",
      rating: 2,
      title: "Silent",
      body: "The alarm never rings",
      territory: "CAN",
      nickname: "kim",
      createdDate: writer.now,
      responseId: null,
      responseBody: null,
      responseState: "none",
      responseDate: null,
    }),
  );

  expect(await findTitles("alarm")).toEqual(["Silent"]);
});

it("ranks a word in a title over a part of a word, and both over a body", async () => {
  const { addItem, findTitles } = await createProject();
  await addItem({ title: "The map is slow to load" });
  await addItem({ title: "Bitmap" });
  await addItem({ title: "Slow", body: "map" });

  expect(await findTitles("map")).toEqual([
    "The map is slow to load",
    "Bitmap",
    "Slow",
  ]);
});

it("leaves out other projects when it searches one", async () => {
  const { database, projectId, findTitles } = await createProject();
  const otherId = await insertProject(database, { name: "Crash Pad" });
  await insertComment(database, await insertItem(database, otherId), "crash");

  expect(await findTitles("crash", projectId)).toEqual([]);
});

it("follows an edit at once", async () => {
  const { database, addItem, findTitles } = await createProject();
  const itemId = await addItem({ title: "Crash" });
  await findTitles("crash");

  await writeRecords(database, writer =>
    writer.update("item", [itemId], { title: "Hang" }),
  );

  expect([await findTitles("crash"), await findTitles("hang")]).toEqual([
    [],
    ["Hang"],
  ]);
});

it("drops a deleted item", async () => {
  const { database, addItem, findTitles } = await createProject();
  const itemId = await addItem({ title: "Crash" });
  await findTitles("crash");

  await writeRecords(database, writer => writer.delete("item", [itemId]));

  expect(await findTitles("crash")).toEqual([]);
});

it("finds the latest edit while a backlog waits to be indexed", async () => {
  const { database, projectId, addItem } = await createProject();
  await writeRecords(database, writer =>
    writer.put(
      "item",
      Array.from({ length: 2 * INDEX_BATCH_SIZE }, (_, index) => ({
        id: `item-${index}`,
        data: buildItemData({
          projectId,
          kind: "bug",
          title: "Old",
          createdAt: writer.now,
        }),
      })),
    ),
  );
  await addItem({ title: "Fresh" });

  expect(await searchRecords(database, "fresh")).toMatchObject({
    isIndexing: true,
    results: [{ item: { title: "Fresh" } }],
  });
});
