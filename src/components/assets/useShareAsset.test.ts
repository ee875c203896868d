import { getSharedFileName } from "./useShareAsset";

it.each([
  ["Crash report.txt", "Crash report.txt"],
  ["../../fixfinch.db", "_.._fixfinch.db"],
  ["a\\b\n.log", "a_b_.log"],
  ["..", "file"],
  [`${"日".repeat(400)}.pdf`, `${"日".repeat(56)}.pdf`],
])("shares file %# under one short path segment", (fileName, expected) => {
  expect(getSharedFileName(fileName)).toBe(expected);
});
