import { asc, desc, eq } from "drizzle-orm";
import type { Attachment, Comment } from "../../domain/records";
import type { SqlHandle } from "../database";
import { attachments, comments } from "../schema/tracker";

export interface CommentThread {
  /** The latest comments, oldest first. */
  comments: Comment[];
  hasEarlier: boolean;
}

export async function readCommentThread(
  handle: SqlHandle,
  itemId: string,
  limit: number,
): Promise<CommentThread> {
  const rows = await handle
    .select()
    .from(comments)
    .where(eq(comments.itemId, itemId))
    .orderBy(desc(comments.createdAt), desc(comments.id))
    .limit(limit + 1);
  return {
    comments: rows.slice(0, limit).reverse(),
    hasEarlier: rows.length > limit,
  };
}

export function readAttachments(
  handle: SqlHandle,
  itemId: string,
): Promise<Attachment[]> {
  return handle
    .select()
    .from(attachments)
    .where(eq(attachments.itemId, itemId))
    .orderBy(asc(attachments.createdAt), asc(attachments.fileName));
}

/** What deleting the item would remove. */
export async function countItemContents(
  handle: SqlHandle,
  itemId: string,
): Promise<Record<"comments" | "attachments", number>> {
  return {
    comments: await handle.$count(comments, eq(comments.itemId, itemId)),
    attachments: await handle.$count(
      attachments,
      eq(attachments.itemId, itemId),
    ),
  };
}
