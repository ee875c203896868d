import { findNextRelease } from "./releases";

function findNextVersion(releases) {
  return findNextRelease(
    releases.map(fields => ({ state: "planned", targetDate: null, ...fields })),
  )?.version;
}

it("takes the earliest target date as the next release", () => {
  expect(
    findNextVersion([
      { version: "1.0" },
      { version: "2.0", targetDate: "2027-03-01" },
      { version: "3.0", targetDate: "2027-02-01" },
    ]),
  ).toBe("3.0");
});

it("takes the lowest version when no release has a date", () => {
  expect(findNextVersion([{ version: "2.10" }, { version: "2.9" }])).toBe(
    "2.9",
  );
});

it("never takes a released version", () => {
  expect(
    findNextVersion([{ version: "1.0", state: "released" }]),
  ).toBeUndefined();
});
