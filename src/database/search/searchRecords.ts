import type {
  Comment,
  Item,
  Project,
  RecordType,
  Review,
  StoredRecord,
} from "../../domain/records";
import type { Database, SqlHandle } from "../database";
import { readRecords } from "../readRecords";
import { findMatches, type Match } from "./findMatches";
import { indexPendingRecords } from "./indexPendingRecords";
import type { SearchableType } from "./searchDocuments";
import { parseSearchTerms } from "./searchTerms";

export const SEARCH_RESULT_LIMIT = 50;

export type SearchResult =
  | { type: "project"; project: Project }
  | { type: "item"; item: Item; comment?: Comment }
  | { type: "review"; review: Review };

export interface SearchResponse {
  terms: string[];
  results: SearchResult[];
  /** True when more records match than `SEARCH_RESULT_LIMIT`. */
  isTruncated: boolean;
  /** True while older changes wait to be indexed, so that `results` can be incomplete. */
  isIndexing: boolean;
}

async function readRecordsById<Type extends RecordType>(
  handle: SqlHandle,
  type: Type,
  ids: string[],
): Promise<Map<string, StoredRecord<Type>>> {
  const records = await readRecords(handle, type, ids);
  return new Map(records.map(record => [record.id, record]));
}

/** A comment stands for its item, and each item appears once, at its best rank. */
async function readResults(
  handle: SqlHandle,
  matches: Match[],
): Promise<SearchResult[]> {
  const getIds = (type: SearchableType): string[] =>
    matches.filter(match => match[0] === type).map(match => match[1]);
  const projects = await readRecordsById(handle, "project", getIds("project"));
  const reviews = await readRecordsById(handle, "review", getIds("review"));
  const comments = await readRecordsById(handle, "comment", getIds("comment"));
  const unlistedItems = await readRecordsById(handle, "item", [
    ...getIds("item"),
    ...[...comments.values()].map(comment => comment.itemId),
  ]);

  const results: SearchResult[] = [];
  for (const [, id] of matches) {
    const project = projects.get(id);
    const review = reviews.get(id);
    const comment = comments.get(id);
    const item = unlistedItems.get(comment?.itemId ?? id);
    if (project) {
      results.push({ type: "project", project });
    } else if (review) {
      results.push({ type: "review", review });
    } else if (item) {
      results.push({ type: "item", item, comment });
      unlistedItems.delete(item.id);
    }
  }
  return results;
}

/** Searches everything, or with `projectId` that project's items, comments and reviews. */
export async function searchRecords(
  database: Database,
  query: string,
  projectId?: string,
): Promise<SearchResponse> {
  const terms = parseSearchTerms(query);
  const isIndexing = await indexPendingRecords(database);
  const limit = SEARCH_RESULT_LIMIT + 1;
  const matches =
    terms.length > 0
      ? await findMatches(database.reader, { terms, projectId, limit })
      : [];
  return {
    terms,
    results: await readResults(
      database.reader,
      matches.slice(0, SEARCH_RESULT_LIMIT),
    ),
    isTruncated: matches.length === limit,
    isIndexing,
  };
}
