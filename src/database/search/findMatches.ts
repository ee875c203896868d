import { sql, type SQL } from "drizzle-orm";
import type { SqlHandle } from "../database";
import type { SearchableType } from "./searchDocuments";
import { buildMatchExpression, isIndexedTerm } from "./searchTerms";

export type Match = [type: SearchableType, recordId: string];

export interface MatchQuery {
  terms: string[];
  projectId: string | undefined;
  limit: number;
}

/** A common word matches most bodies, so only this many of the latest are ranked. */
const MAX_RANKED_BODY_COUNT = 300;

const TYPE_RANK = sql`
  case document.type when 'project' then 0 when 'review' then 2 else 1 end`;

const INDEXED_DOCUMENTS = sql`
  search_index cross join search_documents document
  on document.id = search_index.rowid`;

function joinConditions(conditions: (SQL | false)[]): SQL {
  return sql.join(
    conditions.filter(condition => condition !== false),
    sql` and `,
  );
}

function isInProject(projectId: string | undefined): SQL | false {
  return (
    projectId !== undefined &&
    sql`document.type <> 'project' and ${projectId} = coalesce(
      document.project_id,
      (select project_id from items where id = document.item_id))`
  );
}

/** Records with every term in their title or tags. Matches at the start of a word, then short titles, rank first. */
function findTitleMatches(
  handle: SqlHandle,
  { terms, projectId, limit }: MatchQuery,
): Promise<Match[]> {
  const wordStartCount = sql.join(
    terms.map(
      term =>
        sql`(instr(' ' || replace(document.title, char(10), ' '), ${` ${term}`}) > 0)`,
    ),
    sql` + `,
  );
  // Titles are short, so a scan of their table is as fast as the index and also serves short terms.
  return handle.values<Match>(sql`
    select type, record_id from search_documents document
    where ${joinConditions([
      ...terms.map(term => sql`instr(document.title, ${term})`),
      isInProject(projectId),
    ])}
    order by ${wordStartCount} desc, ${TYPE_RANK}, length(title), id desc
    limit ${limit}`);
}

/** Records with every term anywhere in their text, ranked by BM25. */
function findTextMatches(
  handle: SqlHandle,
  { terms, projectId, limit }: MatchQuery,
): Promise<Match[]> {
  const indexedTerms = terms.filter(isIndexedTerm);
  const usesIndex = indexedTerms.length > 0;
  const conditions = joinConditions([
    usesIndex &&
      sql`search_index match ${buildMatchExpression(indexedTerms, "AND")}`,
    ...terms
      .filter(term => !isIndexedTerm(term))
      .map(
        term =>
          sql`(instr(search_index.title, ${term}) or instr(search_index.body, ${term}))`,
      ),
    isInProject(projectId),
  ]);
  return handle.values<Match>(sql`
    select type, record_id from (
      select document.*, ${TYPE_RANK} as type_rank,
        ${usesIndex ? sql`bm25(search_index, 5, 1)` : sql`0`} as score
      from ${INDEXED_DOCUMENTS} where ${conditions}
      order by search_index.rowid desc limit ${MAX_RANKED_BODY_COUNT})
    order by type_rank, score, id desc limit ${limit}`);
}

/** The best `limit` records that contain every term: title matches first. */
export async function findMatches(
  handle: SqlHandle,
  query: MatchQuery,
): Promise<Match[]> {
  const titleMatches = await findTitleMatches(handle, query);
  if (titleMatches.length === query.limit) {
    return titleMatches;
  }
  const titleIds = new Set(titleMatches.map(([, recordId]) => recordId));
  const textMatches = await findTextMatches(handle, query);
  return [
    ...titleMatches,
    ...textMatches.filter(([, recordId]) => !titleIds.has(recordId)),
  ].slice(0, query.limit);
}

/** The project's items whose title has any of `terms`. Rare terms count most. */
export async function findItemIdsByAnyTerm(
  handle: SqlHandle,
  { terms, projectId, limit }: MatchQuery,
): Promise<string[]> {
  const rows = await handle.values<[string]>(sql`
    select document.record_id from ${INDEXED_DOCUMENTS}
    where ${joinConditions([
      sql`search_index match ${`title: (${buildMatchExpression(
        terms,
        "OR",
      )})`}`,
      sql`document.type = 'item'`,
      isInProject(projectId),
    ])}
    order by bm25(search_index) limit ${limit}`);
  return rows.map(([recordId]) => recordId);
}
