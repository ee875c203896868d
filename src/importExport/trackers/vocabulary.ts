// What other trackers call Fixfinch's fields and values.
import { foldText } from "../../database/search/foldText";

/** Ignores case, accents, spaces and punctuation, so that `Won’t Fix` equals `wontfix`. */
export function normalizeName(name: string): string {
  return foldText(name).replace(/[^\p{L}\p{N}]/gu, "");
}

/** Each entry of `synonyms` lists, between commas, the names of its key. */
function createLookup<Value extends string>(
  synonyms: Record<Value, string>,
): (name: string) => Value | undefined {
  const values = new Map(
    Object.entries<string>(synonyms).flatMap(([value, names]) =>
      names.split(",").map(name => [normalizeName(name), value as Value]),
    ),
  );
  return name => values.get(normalizeName(name));
}

export const findColumnField = createLookup({
  title: "title, summary, name, subject, issue, task, task name, bug, item",
  body: "description, body, notes, note, details, content",
  kind: "kind, type, issue type, work type",
  status: "status, state",
  priority: "priority, prio",
  severity: "severity",
  tags: "tags, tag, labels, label, components, component/s, category",
  effort: `effort, estimate, points, story points, custom field (story points),
    custom field (story point estimate)`,
  release: "release, milestone, project milestone, fix versions, fix version",
  comments: "comment, comments",
  reference: "id, key, issue key, work item key, reference, number",
  createdAt: "created, created at, created on, date created, date, reported",
  updatedAt: "updated, updated at, updated on, modified, last modified",
  detail: `due date, parent issue, parent key, project, environment, attachment,
    steps to reproduce, url, link`,
});

export const findStatus = createLookup({
  open: `open, new, to do, backlog, triage, reopened, planned, not started,
    selected for development, on hold, blocked`,
  inProgress: `in progress, doing, started, active, in review, review, code review,
    testing, in testing, qa, wip`,
  resolved: "resolved, done, fixed, complete, completed, shipped, released",
  closed: "closed, duplicate, archived, cannot reproduce",
  wontFix: `won't fix, won't do, canceled, cancelled, rejected, declined, invalid,
    not planned`,
});

export const findKind = createLookup({
  bug: "bug, defect, crash, incident, regression",
  feature: `feature, new feature, feature request, enhancement, story, user story,
    epic, task, subtask`,
  idea: "idea, improvement, suggestion, proposal",
});

export const findPriority = createLookup({
  p0: "p0, urgent, highest, blocker, critical",
  p1: "p1, high, major",
  p2: "p2, medium, normal, no priority, none",
  p3: "p3, p4, low, lowest, minor, trivial",
});

export const findSeverity = createLookup({
  critical: "critical, blocker",
  major: "major, high",
  minor: "minor, medium, normal",
  trivial: "trivial, low, cosmetic",
});

/** The value that the first fitting label names, alone or after a prefix as in `type: bug`. */
export function findInLabels<Value>(
  labels: string[],
  findValue: (name: string) => Value | undefined,
): Value | undefined {
  return labels
    .map(label => findValue(label.replace(/^(type|kind|priority)\W+/i, "")))
    .find(value => value !== undefined);
}
