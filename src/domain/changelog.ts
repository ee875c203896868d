import type { ItemKind, ItemSummary } from "./items";

const SECTION_ORDER: ItemKind[] = ["feature", "bug", "idea"];

/** The changelog's words, in the user's language. */
export interface ChangelogText {
  date: string;
  headings: Record<ItemKind, string>;
}

/** Makes `text` one line that Markdown shows literally. */
export function escapeMarkdownLine(text: string): string {
  return (
    text
      .replace(/\s+/g, " ")
      .trim()
      .replace(/[\\`*_[\]<>#|~]|&(?=#?\w+;)|^[-+]/g, "\\$&")
      .replace(/^(\d+)([.)])(?= |$)/, "$1\\$2")
      // Inside an autolink a backslash is not an escape, so an address that has one must not become a link.
      .replace(/(https?|ftp|www)(:\/\/|\.)(?=\S*\\)/gi, "$1\\$2")
  );
}

export function generateChangelog(
  version: string,
  items: Pick<ItemSummary, "kind" | "title">[],
  { date, headings }: ChangelogText,
): string {
  const sections = SECTION_ORDER.flatMap(kind => {
    const lines = items
      .filter(item => item.kind === kind)
      .map(item => `- ${escapeMarkdownLine(item.title)}`);
    return lines.length > 0 ? [`### ${headings[kind]}`, lines.join("\n")] : [];
  });
  return `${[`## ${escapeMarkdownLine(version)} – ${date}`, ...sections].join(
    "\n\n",
  )}\n`;
}
