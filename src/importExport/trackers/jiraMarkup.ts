const CODE_BLOCK = /\{(?:code|noformat)(?::([^{}\n]*))?\}/;

/** Applied in order. What no rule matches, such as a panel, stays as written. */
const LINE_RULES: [RegExp, (match: string, ...groups: string[]) => string][] = [
  [
    /^ ?([*#]*)([*#]) /,
    (_, parents, marker) =>
      `${"    ".repeat(parents.length)}${marker === "#" ? "1." : "-"} `,
  ],
  [/^h([1-6])\. /, (_, level) => `${"#".repeat(Number(level))} `],
  [/^bq\. /, () => "> "],
  [
    /^\|\|.*\|\|$/,
    header => {
      const columnCount = header.split("||").length - 2;
      return `${header.replace(/\|\|/g, "|")}\n|${"---|".repeat(columnCount)}`;
    },
  ],
];

const INLINE_RULES: [RegExp, string][] = [
  [/\{color(:[^{}]*)?\}/g, ""],
  [/\[~accountid:[^[\]]*\]/g, "@user"],
  [/\[~([^[\]]+)\]/g, "@$1"],
  [/(^|[\s(])\*([^\s*](?:[^*]*[^\s*])?)\*(?=$|[\s.,:;!?)])/g, "$1**$2**"],
  [/(^|\s)-([^\s-][^-]*[^\s-])-(?=$|[\s.,:;!?])/g, "$1~~$2~~"],
  [/\[([^[\]|]+)\|(https?:[^[\]|\s]+)(\|[^[\]]*)?\]/g, "[$1]($2)"],
  [/\[(https?:[^[\]|\s]+)\](?!\()/g, "<$1>"],
  // The CSV holds no files, so an embedded image leaves its name.
  [/!([^!|\s][^!|]*\.(?:png|jpe?g|gif|webp|heic))(\|[^!]*)?!/gi, "`$1`"],
];

/** `{{monospace}}` becomes a code span, whose content no other rule touches. */
function convertInlineMarkup(line: string): string {
  return line
    .split(/\{\{([^{}]+)\}\}/)
    .map((part, index) =>
      index % 2 === 1
        ? `\`${part}\``
        : INLINE_RULES.reduce(
            (text, [pattern, replacement]) =>
              text.replace(pattern, replacement),
            part,
          ),
    )
    .join("");
}

function convertLine(line: string): string {
  return convertInlineMarkup(
    LINE_RULES.reduce(
      (text, [pattern, replacer]) => text.replace(pattern, replacer),
      line,
    ),
  );
}

function convertProse(markup: string): string {
  return markup
    .split("{quote}")
    .map((part, index) => {
      const markdown = part.split("\n").map(convertLine).join("\n");
      const isQuote = index % 2 === 1;
      return isQuote ? `\n${markdown.trim().replace(/^/gm, "> ")}\n` : markdown;
    })
    .join("");
}

/** Converts the simple parts of Jira's wiki markup to Markdown. */
export function convertJiraMarkup(markup: string): string {
  // Repeats prose, the opening tag's options, code, and the closing tag's options.
  const parts = markup.split(CODE_BLOCK);
  const blocks: string[] = [];
  for (let index = 0; index < parts.length; index += 4) {
    const [prose = "", options = "", code] = parts.slice(index, index + 3);
    blocks.push(convertProse(prose).trim());
    if (code !== undefined) {
      const language = /^\w+$/.test(options) ? options : "";
      blocks.push(`\`\`\`${language}\n${code.replace(/^\n|\n$/g, "")}\n\`\`\``);
    }
  }
  return blocks.filter(Boolean).join("\n\n");
}
