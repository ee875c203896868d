import { removeUnstorableText } from "../../domain/storableText";
import { foldText } from "./foldText";

/** Bounds the work for a pasted paragraph. */
export const MAX_TERM_COUNT = 12;

const TRIGRAM_LENGTH = 3;

/** The folded, whitespace-separated parts of `query`. No character is an operator. */
export function parseSearchTerms(query: string): string[] {
  const terms = foldText(removeUnstorableText(query)).match(/\S+/g) ?? [];
  return [...new Set(terms)].slice(0, MAX_TERM_COUNT);
}

/** The trigram tokenizer matches no term of fewer than three code points. */
export function isIndexedTerm(term: string): boolean {
  return [...term].length >= TRIGRAM_LENGTH;
}

/** An FTS5 expression in which each term is a literal string. */
export function buildMatchExpression(
  terms: string[],
  operator: "AND" | "OR",
): string {
  return terms
    .map(term => `"${term.replace(/"/g, '""')}"`)
    .join(` ${operator} `);
}
