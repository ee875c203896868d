import type { Item } from "../../domain/records";
import type { Database } from "../database";
import { readRecords } from "../readRecords";
import { findItemIdsByAnyTerm } from "./findMatches";
import { foldText } from "./foldText";
import { indexPendingRecords } from "./indexPendingRecords";
import { isIndexedTerm, MAX_TERM_COUNT } from "./searchTerms";

const SIMILAR_ITEM_LIMIT = 3;
const CANDIDATE_LIMIT = 30;

/** The share of the typed terms' characters that a similar title contains. */
const MIN_SIMILARITY = 0.25;

/** Cutting a word here lets `crashes` match `crashing`. */
const STEM_LENGTH = 5;

const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const UNSPACED_SCRIPT = /[\u3040-\u30ff\u3400-\u9fff]/;

const STOP_WORDS = new Set(
  "the and for not with when after from that this does doesn are can should".split(
    " ",
  ),
);

/** Chinese and Japanese have no spaces, so each run of three characters is a term. */
function getWordTerms(word: string): string[] {
  const characters = [...word];
  return UNSPACED_SCRIPT.test(word)
    ? characters.map((_, index) => characters.slice(index, index + 3).join(""))
    : [characters.slice(0, STEM_LENGTH).join("")];
}

function getTitleTerms(title: string): string[] {
  const terms = (foldText(title).match(WORD) ?? [])
    .filter(word => !STOP_WORDS.has(word))
    .flatMap(getWordTerms)
    .filter(isIndexedTerm);
  return [...new Set(terms)].slice(0, MAX_TERM_COUNT);
}

function getSimilarity(item: Item, terms: string[]): number {
  const title = foldText(item.title);
  const sharedTerms = terms.filter(term => title.includes(term));
  return sharedTerms.join("").length / terms.join("").length;
}

/** Up to three of the project's items that `title` may duplicate, the most similar first. */
export async function findSimilarItems(
  database: Database,
  projectId: string,
  title: string,
): Promise<Item[]> {
  const terms = getTitleTerms(title);
  if (terms.length === 0) {
    return [];
  }
  await indexPendingRecords(database);
  const ids = await findItemIdsByAnyTerm(database.reader, {
    terms,
    projectId,
    limit: CANDIDATE_LIMIT,
  });
  const items = await readRecords(database.reader, "item", ids);
  return items
    .filter(item => getSimilarity(item, terms) >= MIN_SIMILARITY)
    .sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id))
    .slice(0, SIMILAR_ITEM_LIMIT);
}
