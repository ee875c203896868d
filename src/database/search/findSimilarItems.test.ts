import { openTestDatabase } from "../../../test/createTestServices";
import { insertItem, insertProject } from "../../../test/insertRecords";
import { findSimilarItems } from "./findSimilarItems";

async function findSimilarTitles(typedTitle: string, storedTitles: string[]) {
  const database = await openTestDatabase();
  const projectId = await insertProject(database);
  for (const title of storedTitles) {
    await insertItem(database, projectId, { title });
  }
  const items = await findSimilarItems(database, projectId, typedTitle);
  return items.map(item => item.title);
}

it("puts the title with the most shared words first", async () => {
  const titles = await findSimilarTitles("Widget is blank after midnight", [
    "Widget shows yesterday’s tide",
    "Crash after the update",
    "Blank widgets at midnight",
  ]);

  expect(titles).toEqual([
    "Blank widgets at midnight",
    "Widget shows yesterday’s tide",
  ]);
});

it("returns at most three items", async () => {
  const titles = await findSimilarTitles("crashes", Array(5).fill("Crashing"));

  expect(titles).toHaveLength(3);
});

it("matches titles without spaces", async () => {
  const titles = await findSimilarTitles("打开文件目录", [
    "文件目录为空",
    "闪退",
  ]);

  expect(titles).toEqual(["文件目录为空"]);
});

it("returns nothing for a title of only punctuation and common words", async () => {
  expect(await findSimilarTitles('"the" *', ["The crash"])).toEqual([]);
});
