import { eq } from "drizzle-orm";
import { FIELD_LIMITS } from "../../api/generated/fieldLimits";
import type { Database } from "../../database/database";
import { releases } from "../../database/schema/tracker";
import {
  buildItemData,
  UNRESOLVED_STATUSES,
  type ItemKind,
} from "../../domain/items";
import { buildProjectData } from "../../domain/projects";
import { buildReleaseData } from "../../domain/releases";
import { createKeyNumberer, groupByKey } from "../collections";
import { deriveRecordId, ImportBatch } from "../importBatch";
import type { Checkpoint } from "../task";
import type { TrackerFile, TrackerIssue } from "./trackerIssue";

export interface ImportTarget {
  projectId: string;
  /** Set when the import creates the project. */
  newProjectName?: string;
  /** For issues whose type and labels name no kind. */
  defaultKind: ItemKind;
}

const LIMITS = FIELD_LIMITS.ItemData;

export function deriveItemId(projectId: string, issue: TrackerIssue): string {
  return deriveRecordId(projectId, "item", issue.key);
}

function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength - 1)}…` : text;
}

/** Fits the title, tags and effort into the item's limits, and reports each change. */
function fitIssue(
  batch: ImportBatch,
  issue: TrackerIssue,
): Pick<TrackerIssue, "title" | "body" | "tags" | "effort"> {
  const fullTitle = issue.title.replace(/\s+/g, " ").trim();
  const title = truncateText(fullTitle, LIMITS.title);
  const notice = { label: title, rowNumber: issue.rowNumber };
  let { body } = issue;
  if (title !== fullTitle) {
    body = [fullTitle, body].filter(Boolean).join("\n\n");
    batch.adjusted.push({ ...notice, reason: "shortened", field: "title" });
  }

  const fullTags = issue.tags?.map(tag => tag.trim()).filter(Boolean);
  const shortTags = fullTags?.map(tag => truncateText(tag, LIMITS.tagsEntry));
  const tags = shortTags && [...new Set(shortTags)].slice(0, LIMITS.tags);
  if (fullTags?.some(tag => !tags?.includes(tag))) {
    batch.adjusted.push({ ...notice, reason: "shortened", field: "tags" });
  }

  // An estimate of zero means none.
  const effort = issue.effort
    ? Math.min(issue.effort, LIMITS.effort)
    : undefined;
  if (effort && effort !== issue.effort) {
    batch.adjusted.push({
      ...notice,
      reason: "limited",
      field: "effort",
      limit: effort,
    });
  }
  return { title, body, tags, effort };
}

/** A milestone whose issues are all done counts as released, so that it does not become the next release. */
function addRelease(
  batch: ImportBatch,
  { projectId, now }: { projectId: string; now: string },
  version: string,
  issues: TrackerIssue[],
): string | undefined {
  const isReleased = issues.every(
    ({ status }) => status && !UNRESOLVED_STATUSES.includes(status),
  );
  const editTimes = issues.map(issue => issue.updatedAt ?? now).sort();
  const { targetDate = null, notes = "" } = issues[0]?.release ?? {};
  return batch.addRecord("release", {
    id: deriveRecordId(projectId, "release", version),
    label: version,
    fields: {},
    defaults: buildReleaseData({
      projectId,
      version,
      targetDate,
      notes,
      state: isReleased ? "released" : "planned",
      releasedAt: isReleased ? editTimes.pop() ?? now : null,
      createdAt: now,
    }),
  });
}

/** The id of each version's release. The project's own release of that version comes first. */
async function addReleases(
  database: Database,
  batch: ImportBatch,
  context: { projectId: string; now: string },
  issues: TrackerIssue[],
): Promise<Map<string | undefined, string | undefined>> {
  const storedReleases = await database.reader
    .select({ version: releases.version, id: releases.id })
    .from(releases)
    .where(eq(releases.projectId, context.projectId));
  const ids = new Map<string | undefined, string | undefined>(
    storedReleases.map(({ version, id }) => [version, id]),
  );
  const issuesByVersion = groupByKey(issues, issue => issue.release?.version);
  for (const [version, releaseIssues] of issuesByVersion) {
    if (version && !ids.has(version)) {
      ids.set(version, addRelease(batch, context, version, releaseIssues));
    }
  }
  return ids;
}

function addComments(
  batch: ImportBatch,
  itemId: string,
  issue: TrackerIssue,
  now: string,
): void {
  const numberKey = createKeyNumberer();
  for (const [index, comment] of issue.comments.entries()) {
    // A thread is sorted by time, so comments with equal or no times are set a millisecond apart.
    const time = Date.parse(comment.createdAt ?? issue.createdAt ?? now);
    batch.addRecord("comment", {
      id: deriveRecordId(itemId, "comment", numberKey(comment.key)),
      label: comment.body || issue.title,
      rowNumber: issue.rowNumber,
      updatedAt: issue.updatedAt,
      fields: { itemId, body: comment.body },
      defaults: { createdAt: new Date(time + index).toISOString() },
    });
  }
}

/** Turns a tracker's issues into records of the target project. */
export async function buildTrackerBatch(
  database: Database,
  file: TrackerFile,
  { projectId, newProjectName, defaultKind }: ImportTarget,
  checkpoint: Checkpoint,
): Promise<ImportBatch> {
  const now = new Date(database.clock.now()).toISOString();
  const batch = new ImportBatch();
  file.skipped.forEach(notice => batch.skipped.push(notice));
  file.adjusted.forEach(notice => batch.adjusted.push(notice));
  if (newProjectName !== undefined) {
    const name = truncateText(newProjectName, FIELD_LIMITS.ProjectData.name);
    batch.addRecord("project", {
      id: projectId,
      label: name,
      fields: buildProjectData({ name, createdAt: now }),
    });
  }
  const releaseIds = await addReleases(
    database,
    batch,
    { projectId, now },
    file.issues,
  );

  for (const [index, issue] of file.issues.entries()) {
    const { kind, status, priority, severity, rowNumber, updatedAt } = issue;
    const fittedFields = fitIssue(batch, issue);
    const itemId = batch.addRecord("item", {
      id: deriveItemId(projectId, issue),
      label: fittedFields.title,
      rowNumber,
      updatedAt,
      fields: {
        ...fittedFields,
        kind,
        status,
        priority,
        severity,
        releaseId: releaseIds.get(issue.release?.version),
      },
      defaults: buildItemData({
        projectId,
        kind: defaultKind,
        title: "",
        source: "import",
        sourceRef: issue.reference ?? null,
        createdAt: issue.createdAt ?? updatedAt ?? now,
      }),
    });
    if (itemId !== undefined) {
      addComments(batch, itemId, issue, now);
    }
    await checkpoint(index / file.issues.length);
  }
  return batch;
}
