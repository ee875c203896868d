import { getTerritoryName } from "./territories";

test.each([
  ["DEU", "Germany"],
  ["GBR", "United Kingdom"],
  ["USA", "United States"],
  ["TWN", "Taiwan"],
  ["XKS", "Kosovo"],
])("names %s as %s", (code, expected) => {
  expect(getTerritoryName(code, "en")).toBe(expected);
});

test("returns an unknown code unchanged", () => {
  expect(getTerritoryName("ZZZ", "en")).toBe("ZZZ");
});
