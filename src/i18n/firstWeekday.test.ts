import { getFirstWeekday } from "./firstWeekday";

test.each([
  ["en-US", 0],
  ["en-GB", 1],
  ["zh-Hant-TW", 0],
  ["ar-EG", 6],
  ["de", 1],
])("starts the week of %s on day %d", (languageTag, expected) => {
  expect(getFirstWeekday(languageTag)).toBe(expected);
});
