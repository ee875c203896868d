import { eq } from "drizzle-orm";
import { versionStates } from "../../database/schema/store";
import type { RecordInput } from "../../database/writeRecords";
import type { VersionState } from "../../domain/records";
import type { StoreVersion, VersionSubmission } from "../storeApi";
import {
  writeIfStillLinked,
  type ImportContext,
  type ImportOutcome,
  type ProjectLink,
} from "./importContext";

/** `key` names the event within its version, and is the same on every device. */
type VersionEvent = Pick<VersionState, "state" | "changedAt" | "isObserved"> & {
  key: string;
};

/** The events for which the API has a date. */
function listDatedEvents(
  version: StoreVersion,
  submissions: VersionSubmission[],
): VersionEvent[] {
  const candidates = [
    {
      key: "created",
      state: "PREPARE_FOR_SUBMISSION",
      date: version.createdDate,
    },
    ...submissions
      .filter(submission => submission.versionId === version.id)
      .map(({ id, submittedDate }) => ({
        key: id,
        state: "WAITING_FOR_REVIEW",
        date: submittedDate,
      })),
    {
      key: "phasedRelease",
      state: "READY_FOR_DISTRIBUTION",
      date: version.phasedReleaseDate,
    },
  ];
  return candidates.flatMap(({ key, state, date }) =>
    date ? [{ key, state, changedAt: date, isObserved: false }] : [],
  );
}

/** One event when the timeline does not end in `state`, so that its last event is always the current state. */
function observeState(
  state: string,
  timeline: Omit<VersionEvent, "key">[],
  now: string,
): VersionEvent[] {
  const [latest] = [...timeline].sort((left, right) =>
    right.changedAt.localeCompare(left.changedAt),
  );
  if (!state || latest?.state === state) {
    return [];
  }
  const earlierCount = timeline.filter(
    event => event.isObserved && event.state === state,
  ).length;
  const changedAt =
    latest && latest.changedAt >= now
      ? new Date(Date.parse(latest.changedAt) + 1).toISOString()
      : now;
  return [
    { key: `${state}:${earlierCount}`, state, changedAt, isObserved: true },
  ];
}

function isSameVersion(left: StoreVersion, right: VersionState): boolean {
  return left.platform === right.platform && left.version === right.version;
}

export async function importVersions(
  { api, database }: ImportContext,
  link: ProjectLink,
): Promise<ImportOutcome> {
  const { projectId, appId } = link;
  const versions = await api.listVersions(appId);
  const submissions = await api.listVersionSubmissions(appId);

  const changeCount = await writeIfStillLinked(database, link, async writer => {
    const storedStates = await writer.handle
      .select()
      .from(versionStates)
      .where(eq(versionStates.projectId, projectId));

    const records = versions.flatMap(
      (storeVersion): RecordInput<"versionState">[] => {
        const { platform, version, state } = storeVersion;
        const datedEvents = listDatedEvents(storeVersion, submissions);
        const observedEvents = storedStates.filter(
          stored => stored.isObserved && isSameVersion(storeVersion, stored),
        );
        const newEvents = observeState(
          state,
          [...datedEvents, ...observedEvents],
          writer.now,
        );
        return [...datedEvents, ...newEvents].map(({ key, ...event }) => ({
          id: [projectId, platform, version, key].join(":"),
          data: { ...event, projectId, platform, version },
        }));
      },
    );

    // A version in preparation can be renumbered or removed.
    const removedIds = storedStates
      .filter(
        stored => !versions.some(version => isSameVersion(version, stored)),
      )
      .map(stored => stored.id);
    await writer.delete("versionState", removedIds);
    return removedIds.length + (await writer.put("versionState", records));
  });
  return { changeCount };
}
