const CONTEXT_WORD_COUNT = 12;

export interface TextDifference {
  before: string;
  changed: string;
  after: string;
}

function countCommonStart(left: string[], right: string[]): number {
  const index = left.findIndex((part, position) => part !== right[position]);
  return index === -1 ? left.length : index;
}

/** Splits `text` around the words in which it differs from `other`, and shortens what both share. */
export function findTextDifference(
  text: string,
  other: string,
): TextDifference {
  // Words and the whitespace between them alternate.
  const parts = text.split(/(\s+)/);
  const otherParts = other.split(/(\s+)/);
  const start = countCommonStart(parts, otherParts);
  const end =
    parts.length -
    countCommonStart(
      parts.slice(start).reverse(),
      otherParts.slice(start).reverse(),
    );
  const contextStart = Math.max(start - 2 * CONTEXT_WORD_COUNT, 0);
  const contextEnd = end + 2 * CONTEXT_WORD_COUNT;
  return {
    before:
      (contextStart > 0 ? "…" : "") + parts.slice(contextStart, start).join(""),
    changed: parts.slice(start, end).join(""),
    after:
      parts.slice(end, contextEnd).join("") +
      (contextEnd < parts.length ? "…" : ""),
  };
}
