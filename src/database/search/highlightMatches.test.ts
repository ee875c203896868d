import { findExcerpt, highlightMatches } from "./highlightMatches";

it.each([
  ["Über uns", "uber", "Über"],
  ["Cafe\u0301 list", "cafe", "Cafe\u0301"],
  ["🐦 Straße 1", "strasse", "Straße"],
])("in %s highlights %s as written", (text, term, expected) => {
  const matches = highlightMatches(text, [term]).filter(part => part.isMatch);

  expect(matches).toEqual([{ text: expected, isMatch: true }]);
});

it("starts an excerpt at a word shortly before the match", () => {
  const text = `${"Größe ".repeat(100)}the\nalarm is silent`;

  expect(findExcerpt(text, ["alarm"])).toBe(
    "…Größe Größe Größe the alarm is silent",
  );
});

it("has no excerpt without a match", () => {
  expect(findExcerpt("Crash", ["alarm"])).toBeUndefined();
});
