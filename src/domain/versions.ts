import type { Release, VersionState } from "./records";
import { compareVersions } from "./releases";

export const LIVE_STATE = "READY_FOR_DISTRIBUTION";

/** The store's states, grouped by what they mean to the developer. */
const STATES_BY_STAGE = {
  preparing: ["PREPARE_FOR_SUBMISSION"],
  readyForReview: ["READY_FOR_REVIEW"],
  exportCompliance: ["WAITING_FOR_EXPORT_COMPLIANCE"],
  waitingForReview: ["WAITING_FOR_REVIEW"],
  inReview: ["IN_REVIEW"],
  approved: ["ACCEPTED", "PENDING_APPLE_RELEASE"],
  awaitingRelease: ["PENDING_DEVELOPER_RELEASE"],
  awaitingContract: ["PENDING_CONTRACT"],
  processing: ["PROCESSING_FOR_DISTRIBUTION"],
  preorder: ["PREORDER_READY_FOR_SALE"],
  live: [LIVE_STATE],
  rejected: ["REJECTED"],
  metadataRejected: ["METADATA_REJECTED"],
  invalidBuild: ["INVALID_BINARY"],
  withdrawn: ["DEVELOPER_REJECTED"],
  removed: ["DEVELOPER_REMOVED_FROM_SALE", "REMOVED_FROM_SALE"],
  replaced: ["REPLACED_WITH_NEW_VERSION"],
};

export type VersionStage = keyof typeof STATES_BY_STAGE | "unknown";

function getVersionStage(state: string): VersionStage {
  const [stage = "unknown"] =
    Object.entries(STATES_BY_STAGE).find(([, states]) =>
      states.includes(state),
    ) ?? [];
  return stage as VersionStage;
}

export type VersionEvent = Pick<
  VersionState,
  "id" | "changedAt" | "isObserved"
> & {
  stage: VersionStage;
};

export interface VersionTimeline {
  platform: string;
  version: string;
  stage: VersionStage;
  /** Oldest first. */
  events: VersionEvent[];
}

/** Highest version first. The store can leave an old version live; a higher live one replaces it. */
export function buildTimelines(states: VersionState[]): VersionTimeline[] {
  const timelinesByKey = new Map<string, VersionTimeline>();
  const orderedStates = [...states].sort(
    (left, right) => Date.parse(left.changedAt) - Date.parse(right.changedAt),
  );
  for (const {
    id,
    platform,
    version,
    state,
    changedAt,
    isObserved,
  } of orderedStates) {
    const key = `${platform} ${version}`;
    const stage = getVersionStage(state);
    const earlierEvents = timelinesByKey.get(key)?.events ?? [];
    const events = [...earlierEvents, { id, stage, changedAt, isObserved }];
    timelinesByKey.set(key, { platform, version, stage, events });
  }

  const timelines = [...timelinesByKey.values()].sort(
    (left, right) =>
      compareVersions(right.version, left.version) ||
      left.platform.localeCompare(right.platform),
  );
  const livePlatforms = new Set<string>();
  for (const timeline of timelines.filter(({ stage }) => stage === "live")) {
    if (livePlatforms.has(timeline.platform)) {
      timeline.stage = "replaced";
    }
    livePlatforms.add(timeline.platform);
  }
  return timelines;
}

/** The release that still has to be marked released although its version is live. */
export function findReleaseToMark(
  { stage, version }: VersionTimeline,
  releases: Release[],
): Release | undefined {
  return releases.find(
    release =>
      stage === "live" &&
      release.state !== "released" &&
      compareVersions(release.version, version) === 0,
  );
}
