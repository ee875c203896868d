// Every list has a total order, so that unchanged data exports the same bytes.
import { eq } from "drizzle-orm";
import { inList } from "../database/conditions";
import type { SqlHandle } from "../database/database";
import {
  attachments,
  comments,
  items,
  projects,
  releases,
} from "../database/schema/tracker";
import { triageEntries } from "../database/schema/triage";
import type {
  Attachment,
  Comment,
  Item,
  Project,
  Release,
  TriageEntry,
} from "../domain/records";
import { groupByKey } from "./collections";

export interface ProjectContents {
  project: Project;
  releases: Release[];
  triageEntries: TriageEntry[];
  itemIds: string[];
}

export interface ItemContents {
  item: Item;
  comments: Comment[];
  attachments: Attachment[];
}

/** Every project, or only the one with `projectId`. */
export async function readProjectContents(
  handle: SqlHandle,
  projectId: string | undefined,
): Promise<ProjectContents[]> {
  const projectRows = await handle
    .select()
    .from(projects)
    .where(projectId === undefined ? undefined : eq(projects.id, projectId))
    .orderBy(projects.createdAt, projects.id);
  return Promise.all(
    projectRows.map(async project => {
      const itemRows = await handle
        .select({ id: items.id })
        .from(items)
        .where(eq(items.projectId, project.id))
        .orderBy(items.createdAt, items.id);
      return {
        project,
        itemIds: itemRows.map(row => row.id),
        releases: await handle
          .select()
          .from(releases)
          .where(eq(releases.projectId, project.id))
          .orderBy(releases.createdAt, releases.id),
        triageEntries: await handle
          .select()
          .from(triageEntries)
          .where(eq(triageEntries.projectId, project.id))
          .orderBy(triageEntries.id),
      };
    }),
  );
}

export async function readItemContents(
  handle: SqlHandle,
  itemIds: string[],
): Promise<ItemContents[]> {
  const itemRows = await handle
    .select()
    .from(items)
    .where(inList(items.id, itemIds))
    .orderBy(items.createdAt, items.id);
  const commentRows = await handle
    .select()
    .from(comments)
    .where(inList(comments.itemId, itemIds))
    .orderBy(comments.createdAt, comments.id);
  const attachmentRows = await handle
    .select()
    .from(attachments)
    .where(inList(attachments.itemId, itemIds))
    .orderBy(attachments.createdAt, attachments.id);

  const commentsByItem = groupByKey(commentRows, row => row.itemId);
  const attachmentsByItem = groupByKey(attachmentRows, row => row.itemId);
  return itemRows.map(item => ({
    item,
    comments: commentsByItem.get(item.id) ?? [],
    attachments: attachmentsByItem.get(item.id) ?? [],
  }));
}
