import { removeUnstorableText } from "../../domain/storableText";
import { foldText } from "./foldText";

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const EXCERPT_LENGTH = 160;
const EXCERPT_LEAD_LENGTH = 24;

/** Splits a short `text` into the parts that match one of the folded `terms` and those between. */
export function highlightMatches(text: string, terms: string[]): TextSegment[] {
  const characters = [...text];
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join("");
  const matchFlags = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let start = foldedText.indexOf(term);
    while (start >= 0) {
      matchFlags.fill(true, start, start + term.length);
      start = foldedText.indexOf(term, start + term.length);
    }
  }

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const [index, character] of characters.entries()) {
    const endOffset = offset + (foldedCharacters[index]?.length ?? 0);
    const isMatch = matchFlags.slice(offset, endOffset).includes(true);
    const isAccent = endOffset === offset;
    const lastSegment = segments[segments.length - 1];
    if (lastSegment && (lastSegment.isMatch === isMatch || isAccent)) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
    offset = endOffset;
  }
  return segments;
}

/** Folding changes the length only of characters outside ASCII, so only those are visited. */
function toOriginalOffset(text: string, foldedOffset: number): number {
  let offset = foldedOffset;
  for (const match of text.matchAll(/[\u0080-\u{10ffff}]/gu)) {
    if (match.index >= offset) {
      break;
    }
    offset += match[0].length - foldText(match[0]).length;
  }
  return offset;
}

/** One line of `text` around its first match, or undefined without a match. */
export function findExcerpt(text: string, terms: string[]): string | undefined {
  if (terms.length === 0) {
    return undefined;
  }
  const line = text.replace(/\s+/g, " ").trim();
  const foldedLine = foldText(line);
  const offsets = terms
    .map(term => foldedLine.indexOf(term))
    .filter(offset => offset >= 0);
  if (offsets.length === 0) {
    return undefined;
  }
  const matchOffset = toOriginalOffset(line, Math.min(...offsets));
  const start = Math.max(0, matchOffset - EXCERPT_LEAD_LENGTH);
  const lead = line.slice(start, matchOffset);
  const rest = line.slice(matchOffset, matchOffset + EXCERPT_LENGTH);
  // The cut can fall inside a word or a surrogate pair.
  const excerpt = start > 0 ? `…${lead.replace(/^\S* /, "")}` : lead;
  return removeUnstorableText(excerpt + rest);
}

export function findTermsOutside(text: string, terms: string[]): string[] {
  const foldedText = foldText(text);
  return terms.filter(term => !foldedText.includes(term));
}
