import type { Release, VersionState } from "./records";
import { buildTimelines, findReleaseToMark, LIVE_STATE } from "./versions";

function buildTestTimelines(...states: Partial<VersionState>[]) {
  return buildTimelines(
    states.map(
      fields =>
        ({
          platform: "IOS",
          version: "2.4",
          state: LIVE_STATE,
          changedAt: "2027-01-09T10:00:00.000Z",
          ...fields,
        } as VersionState),
    ),
  );
}

const PLANNED_RELEASE = { version: "2.4.0", state: "planned" } as Release;

test("takes a version's stage from its latest event", () => {
  const timelines = buildTestTimelines(
    { state: "REJECTED" },
    { state: "IN_REVIEW", changedAt: "2027-01-08T10:00:00.000Z" },
  );

  expect(timelines).toMatchObject([
    {
      stage: "rejected",
      events: [{ stage: "inReview" }, { stage: "rejected" }],
    },
  ]);
});

test("has one live version on each platform", () => {
  const timelines = buildTestTimelines(
    { version: "2.9" },
    { version: "2.10" },
    { version: "1.0", platform: "MAC_OS" },
  );

  expect(timelines.map(({ version, stage }) => [version, stage])).toEqual([
    ["2.10", "live"],
    ["2.9", "replaced"],
    ["1.0", "live"],
  ]);
});

test("accepts a state that the store adds later", () => {
  expect(buildTestTimelines({ state: "NEW_STATE" })[0]?.stage).toBe("unknown");
});

test("finds the open release of a live version", () => {
  const [timeline] = buildTestTimelines({});

  expect(findReleaseToMark(timeline!, [PLANNED_RELEASE])).toBe(PLANNED_RELEASE);
});

test("finds no release to mark while the version is in review", () => {
  const [timeline] = buildTestTimelines({ state: "IN_REVIEW" });

  expect(findReleaseToMark(timeline!, [PLANNED_RELEASE])).toBeUndefined();
});
