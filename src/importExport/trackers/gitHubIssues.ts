// Reads the output of `gh issue list --json`. Only `title` must be among its fields.
import { z } from "zod";
import type { ItemStatus } from "../../domain/items";
import { ImportError } from "../importError";
import { MAX_TRACKER_ROW_COUNT } from "../limits";
import { parseJson } from "../parseText";
import type { Checkpoint } from "../task";
import { parseDate } from "./parseDate";
import type { TrackerFile, TrackerIssue } from "./trackerIssue";
import { findInLabels, findKind, findPriority, findStatus } from "./vocabulary";

export const GITHUB_EXPORT_COMMAND =
  "gh issue list --state all --limit 10000 --json number,title,body,state,stateReason,labels,milestone,comments,createdAt,updatedAt,url > issues.json";

const text = z.string().nullish();
const time = z
  .string()
  .transform(value => parseDate(value, "dayFirst")?.timestamp)
  .pipe(z.string())
  .nullish();

const ISSUE_SCHEMA = z.object({
  title: z.string(),
  number: z.union([z.number(), z.string()]).nullish(),
  url: text,
  body: text,
  state: text,
  stateReason: text,
  createdAt: time,
  updatedAt: time,
  labels: z.array(z.object({ name: z.string() })).nullish(),
  milestone: z
    .object({ title: z.string(), description: text, dueOn: time })
    .nullish(),
  comments: z
    .array(
      z.object({
        author: z.object({ login: text }).nullish(),
        body: text,
        createdAt: time,
        url: text,
      }),
    )
    .nullish(),
});

type GitHubIssue = z.infer<typeof ISSUE_SCHEMA>;

/** GitHub inserts uploaded images as HTML, which the app does not render. */
function convertBody(body: string): string {
  return body.replace(/\r\n/g, "\n").replace(/<img\s[^<>]*>/g, tag => {
    const url = /\ssrc="([^"\s()]+)"/.exec(tag)?.[1];
    const description = /\salt="([^"[\]]*)"/.exec(tag)?.[1] ?? "";
    return url ? `![${description}](${url})` : tag;
  });
}

function getStatus({
  state,
  stateReason,
}: GitHubIssue): ItemStatus | undefined {
  const status = findStatus(state ?? "");
  return status === "closed" ? findStatus(stateReason ?? "") ?? status : status;
}

function convertIssue(issue: GitHubIssue): TrackerIssue {
  const { title, number, url, body, milestone } = issue;
  const tags = issue.labels?.map(label => label.name);
  const reference = url ?? (number ? `#${number}` : undefined);
  return {
    key: reference ?? title,
    reference,
    title,
    body: body === undefined ? undefined : convertBody(body ?? ""),
    kind: findInLabels(tags ?? [], findKind),
    status: getStatus(issue),
    priority: findInLabels(tags ?? [], findPriority),
    tags,
    release: milestone
      ? {
          version: milestone.title,
          targetDate: milestone.dueOn?.slice(0, 10),
          notes: milestone.description ?? undefined,
        }
      : undefined,
    createdAt: issue.createdAt ?? undefined,
    updatedAt: issue.updatedAt ?? undefined,
    comments: (issue.comments ?? [])
      .filter(comment => comment.body)
      .map(comment => ({
        key: comment.url ?? comment.createdAt ?? "",
        body: [
          comment.author?.login && `**@${comment.author.login}**`,
          convertBody(comment.body ?? ""),
        ]
          .filter(Boolean)
          .join("\n\n"),
        createdAt: comment.createdAt ?? undefined,
      })),
  };
}

export async function parseGitHubIssues(
  json: string,
  checkpoint: Checkpoint,
): Promise<TrackerFile> {
  const entries = parseJson(json);
  if (!Array.isArray(entries)) {
    throw new ImportError("unknownFormat");
  }
  if (entries.length === 0) {
    throw new ImportError("noRows");
  }
  if (entries.length > MAX_TRACKER_ROW_COUNT) {
    throw new ImportError("tooManyEntries", { limit: MAX_TRACKER_ROW_COUNT });
  }
  if (!entries.some(entry => typeof entry?.title === "string")) {
    throw new ImportError("unknownFormat");
  }

  const issues: TrackerIssue[] = [];
  const skipped: TrackerFile["skipped"] = [];
  for (const [index, entry] of entries.entries()) {
    const { data, error } = ISSUE_SCHEMA.safeParse(entry);
    if (data) {
      issues.push(convertIssue(data));
    } else {
      skipped.push({
        reason: "invalidField",
        label: typeof entry?.title === "string" ? entry.title : "",
        rowNumber: index + 1,
        field: String(error?.issues[0]?.path[0] ?? "title"),
      });
    }
    await checkpoint(index / entries.length);
  }
  const repositoryName = /\/([^/]+)\/issues\/\d+$/.exec(
    issues[0]?.reference ?? "",
  )?.[1];
  return { projectName: repositoryName, issues, skipped, adjusted: [] };
}
