import type { SqlHandle } from "../../database/database";
import { readRecords } from "../../database/readRecords";
import { projects } from "../../database/schema/tracker";
import { deriveItemId } from "./buildTrackerBatch";
import type { TrackerIssue } from "./trackerIssue";
import { normalizeName } from "./vocabulary";

/** Taken from each end of the file, because a later export adds its new issues at one of them. */
const PROBED_ISSUE_COUNT = 10;

/** The id of the project that holds an earlier import of `issues`, or else of the one named `projectName`. */
export async function findTargetProjectId(
  handle: SqlHandle,
  issues: TrackerIssue[],
  projectName: string,
): Promise<string | undefined> {
  const candidates = await handle
    .select({ id: projects.id, name: projects.name })
    .from(projects)
    .orderBy(projects.createdAt);
  const probedIssues = [
    ...issues.slice(0, PROBED_ISSUE_COUNT),
    ...issues.slice(-PROBED_ISSUE_COUNT),
  ];
  const [importedItem] = await readRecords(
    handle,
    "item",
    candidates.flatMap(({ id }) =>
      probedIssues.map(issue => deriveItemId(id, issue)),
    ),
  );
  return (
    importedItem?.projectId ??
    candidates.find(
      ({ name }) => normalizeName(name) === normalizeName(projectName),
    )?.id
  );
}
