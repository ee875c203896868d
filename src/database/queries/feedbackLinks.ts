import { and, desc, eq, not } from "drizzle-orm";
import {
  getTriageEntryId,
  type FeedbackKey,
  type LinkedItem,
} from "../../domain/feedback";
import {
  compareNewestFirst,
  createReviewEntry,
  type FeedbackEntry,
} from "../../domain/feedbackEntry";
import { IS_UNRESOLVED_ITEM } from "../conditions";
import type { Database, SqlHandle } from "../database";
import { reviews } from "../schema/store";
import { items } from "../schema/tracker";
import { triageEntries } from "../schema/triage";
import { searchRecords } from "../search/searchRecords";
import { readBetaGroups } from "./betaGroups";
import {
  LINKED_ITEM_COLUMNS,
  ON_LINKED_ITEM,
  ON_TRIAGED_REVIEW,
} from "./feedbackSql";

const RECENT_ITEM_COUNT = 30;

/** Null when the feedback has no link, or its item was deleted. */
export async function readLinkedItem(
  handle: SqlHandle,
  key: FeedbackKey,
): Promise<LinkedItem | null> {
  const [item] = await handle
    .select(LINKED_ITEM_COLUMNS)
    .from(triageEntries)
    .innerJoin(items, ON_LINKED_ITEM)
    .where(eq(triageEntries.id, getTriageEntryId(key)));
  return item ?? null;
}

/** Newest first. The feedback can belong to another project, after the item was moved. */
export async function readLinkedFeedback(
  handle: SqlHandle,
  itemId: string,
): Promise<FeedbackEntry[]> {
  const isLinked = eq(triageEntries.itemId, itemId);
  const reviewRows = await handle
    .select({ review: reviews })
    .from(triageEntries)
    .innerJoin(reviews, ON_TRIAGED_REVIEW)
    .where(isLinked);
  const betaRows = await readBetaGroups(handle, { where: isLinked });
  return [...reviewRows.map(createReviewEntry), ...betaRows].sort(
    compareNewestFirst,
  );
}

/** The project's items that match `searchText`; without one, its latest, unresolved ones first. */
export async function readLinkCandidates(
  database: Database,
  projectId: string,
  searchText: string,
): Promise<LinkedItem[]> {
  if (searchText.trim()) {
    const { results } = await searchRecords(database, searchText, projectId);
    return results.flatMap(result =>
      result.type === "item" ? result.item : [],
    );
  }
  // Read apart, so that `items_by_update` gives the order of each.
  const candidates: LinkedItem[] = [];
  for (const hasStatus of [IS_UNRESOLVED_ITEM, not(IS_UNRESOLVED_ITEM)]) {
    const rows = await database.reader
      .select(LINKED_ITEM_COLUMNS)
      .from(items)
      .where(and(eq(items.projectId, projectId), hasStatus))
      .orderBy(desc(items.updatedAt))
      .limit(RECENT_ITEM_COUNT - candidates.length);
    candidates.push(...rows);
  }
  return candidates;
}
