import { eq, inArray } from "drizzle-orm";
import type { SqlHandle } from "../database";
import { attachments, comments, items, releases } from "../schema/tracker";

export type ProjectContentCounts = Record<
  "items" | "releases" | "comments" | "attachments",
  number
>;

/** What deleting the project would remove. */
export async function countProjectContents(
  handle: SqlHandle,
  projectId: string,
): Promise<ProjectContentCounts> {
  const itemIds = handle
    .select({ id: items.id })
    .from(items)
    .where(eq(items.projectId, projectId));
  return {
    items: await handle.$count(items, eq(items.projectId, projectId)),
    releases: await handle.$count(releases, eq(releases.projectId, projectId)),
    comments: await handle.$count(comments, inArray(comments.itemId, itemIds)),
    attachments: await handle.$count(
      attachments,
      inArray(attachments.itemId, itemIds),
    ),
  };
}
