// The store shows What's New as plain text, and refuses emoji and HTML in it.
import { lexer, type MarkedToken, type Token } from "marked";

export const MAX_WHATS_NEW_LENGTH = 4000;

/** ©, ® and ™ count as pictographs in Unicode, but are ordinary text to the store. */
const EMOJI_PATTERN =
  /(?![©®™])[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\u{E0020}-\u{E007F}]\u200d?|\ufe0f|\u20e3/gu;
const HTML_TAG_PATTERN = /<(\/?[a-z][^<>]*)>/gi;

/** A tag keeps its name, because a title such as "Fix <select> menus" needs it. */
function removeRefusedText(text: string): string {
  return text.replace(EMOJI_PATTERN, "").replace(HTML_TAG_PATTERN, "$1");
}

export function hasRefusedText(text: string): boolean {
  return removeRefusedText(text) !== text;
}

export function cleanWhatsNew(text: string): string {
  return removeRefusedText(text)
    .split("\n")
    .map(line => line.replace(/ {2,}/g, " ").trim())
    .join("\n")
    .trim();
}

function renderTokens(tokens: Token[]): string {
  return (tokens as MarkedToken[]).map(renderToken).join("");
}

function renderToken(token: MarkedToken): string {
  switch (token.type) {
    case "heading":
      // The store already shows the version and its date.
      return token.depth > 2 ? `\n${renderTokens(token.tokens)}\n` : "";
    case "list":
      return token.items
        .map(item => `• ${renderTokens(item.tokens)}\n`)
        .join("");
    case "space":
      return "";
    default:
      if ("tokens" in token && token.tokens) {
        return renderTokens(token.tokens);
      }
      return "text" in token ? token.text : "";
  }
}

/** `changelog` is the Markdown of `generateChangelog`. */
export function convertChangelogToWhatsNew(changelog: string): string {
  return cleanWhatsNew(renderTokens(lexer(changelog)));
}
