// A document's text is a body, then sections. Each section starts with a marker,
// which is an HTML comment so that Markdown viewers hide it, and a heading.

export interface Section {
  name: string;
  /** No value contains whitespace. */
  attributes: Record<string, string>;
  text: string;
}

const MARKER_LINE = /(?:^|\n)<!-- fixfinch:(\w+)([^\n]*)-->[ \t]*(?=\n|$)/;

/** Protects text that looks like a marker, and carriage returns, which editors add and remove. */
function escapeText(text: string): string {
  return text
    .replace(/<(\\*!-- fixfinch:)/g, "<\\$1")
    .replace(/&((?:amp;)*#13;)/g, "&amp;$1")
    .replace(/\r/g, "&#13;");
}

function unescapeText(text: string): string {
  return text
    .replace(/&#13;/g, "\r")
    .replace(/&amp;((?:amp;)*#13;)/g, "&$1")
    .replace(/<\\(\\*!-- fixfinch:)/g, "<$1");
}

function formatBlock(text: string): string {
  return text === "" ? "" : `\n${escapeText(text)}\n`;
}

function parseBlock(block: string): string {
  return unescapeText(block.replace(/^\n/, "").replace(/\n$/, ""));
}

export function formatSections(
  body: string,
  sections: (Section & { heading: string })[],
): string {
  const formattedSections = sections.map(
    ({ name, attributes, heading, text }) => {
      const pairs = Object.entries(attributes).map(pair => pair.join("="));
      const marker = `<!-- fixfinch:${[name, ...pairs].join(" ")} -->`;
      return `\n${marker}\n## ${heading}\n${formatBlock(text)}`;
    },
  );
  return formatBlock(body) + formattedSections.join("");
}

export function parseSections(content: string): {
  body: string;
  sections: Section[];
} {
  const [body = "", ...parts] = content.split(MARKER_LINE);
  const sections: Section[] = [];
  for (let index = 0; index < parts.length; index += 3) {
    const [name = "", pairs = "", rest = ""] = parts.slice(index, index + 3);
    sections.push({
      name,
      attributes: Object.fromEntries(
        (pairs.match(/\S+/g) ?? []).map(pair => pair.split("=")),
      ),
      // Markdown formatters put a blank line between the marker and its heading.
      text: parseBlock(rest.replace(/^\n(?:\n?## [^\n]*(?:\n|$))?/, "")),
    });
  }
  return { body: parseBlock(body), sections };
}
