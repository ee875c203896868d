import { parseTable } from "./parseTable";
import {
  assignColumn,
  findOpenQuestion,
  resolveDateOrder,
  suggestMapping,
} from "./tableMapping";

function findFirstQuestion(text: string) {
  const table = parseTable(text);
  return findOpenQuestion(table, suggestMapping(table));
}

it("asks nothing when every name is known", () => {
  expect(findFirstQuestion("Title,Status\nCrash,Done")).toBeUndefined();
});

it("asks for the title column when no header names it", () => {
  expect(findFirstQuestion("Was,Wer\nAbsturz,Kim")).toBe("title");
});

it("asks about an unknown status", () => {
  expect(findFirstQuestion("Title,Status\nCrash,Parked")).toBe("statuses");
});

it("asks about a date that fits both orders", () => {
  expect(findFirstQuestion("Title,Created\nCrash,01/02/2024")).toBe(
    "dateOrder",
  );
});

it("asks about the order when the dates contradict each other", () => {
  const text = "Title,Created\nA,13/02/2024\nB,02/13/2024\nC,01/02/2024";

  expect(findFirstQuestion(text)).toBe("dateOrder");
});

it("takes no order from a value that is no date", () => {
  expect(findFirstQuestion("Title,Created\nA,01/02/2024\nB,44/02/2024")).toBe(
    "dateOrder",
  );
});

it("takes the order from a date that fits only one", () => {
  const table = parseTable("Title,Created\nA,01/02/2024\nB,01/13/2024");

  expect(resolveDateOrder(table, suggestMapping(table)).order).toBe(
    "monthFirst",
  );
});

it("moves a single-column field to the column that was assigned last", () => {
  const mapping = suggestMapping(parseTable("Title,Notes\nCrash,Often"));

  expect(assignColumn(mapping, 1, "title").columns).toEqual([null, "title"]);
});
