import type { RecordData, Release } from "./records";

export type ReleaseState = Release["state"];

export const RELEASE_STATES: ReleaseState[] = [
  "planned",
  "submitted",
  "released",
];

type ReleaseData = RecordData<"release">;

export function buildReleaseData(
  fields: Pick<ReleaseData, "projectId" | "version" | "createdAt"> &
    Partial<ReleaseData>,
): ReleaseData {
  return {
    targetDate: null,
    state: "planned",
    releasedAt: null,
    notes: "",
    changelog: null,
    ...fields,
  };
}

/** Orders versions by their numbers, so that 2.9 precedes 2.10 and 2.4 equals 2.4.0. */
export function compareVersions(left: string, right: string): number {
  const leftNumbers = left.match(/\d+/g) ?? [];
  const rightNumbers = right.match(/\d+/g) ?? [];
  const partCount = Math.max(leftNumbers.length, rightNumbers.length);
  for (let index = 0; index < partCount; index++) {
    const difference =
      Number(leftNumbers[index] ?? 0) - Number(rightNumbers[index] ?? 0);
    if (difference !== 0) {
      return difference;
    }
  }
  return 0;
}

const LATEST_DATE = "9999-12-31";

/** The unreleased release with the earliest target date; without dates, the lowest version. */
export function findNextRelease(releases: Release[]): Release | undefined {
  return releases
    .filter(release => release.state !== "released")
    .sort(
      (left, right) =>
        (left.targetDate ?? LATEST_DATE).localeCompare(
          right.targetDate ?? LATEST_DATE,
        ) || compareVersions(left.version, right.version),
    )[0];
}
