import { Composer, Lexer, Parser, stringify, type CST } from "yaml";
import { ImportError } from "../importError";
import { MAX_FRONT_MATTER_LENGTH, MAX_NESTING_DEPTH } from "../limits";

export type Fields = Record<string, unknown>;

const FRONT_MATTER = /^---[ \t]*\n([^]*?\n)---[ \t]*(?:\n|$)/;

export function isFields(value: unknown): value is Fields {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function formatFrontMatter(fields: Fields): string {
  const yaml = stringify(fields, {
    aliasDuplicateObjects: false,
    blockQuote: false,
    // Also quotes what older parsers would not read as a string, such as `no`.
    compat: "yaml-1.1",
    doubleQuotedAsJSON: true,
    lineWidth: 0,
  });
  return `---\n${yaml}---\n`;
}

/** Stops at the first excess level, before the recursive composer sees it. */
function parseTokens(yaml: string): CST.Token[] {
  const parser = new Parser();
  const tokens: CST.Token[] = [];
  for (const lexeme of new Lexer().lex(yaml)) {
    tokens.push(...parser.next(lexeme));
    if (parser.stack.length > MAX_NESTING_DEPTH) {
      throw new ImportError("nestedTooDeeply");
    }
  }
  return [...tokens, ...parser.end()];
}

function parseYaml(yaml: string): unknown {
  const composer = new Composer({
    // Every scalar but null stays a string, so that a hand-typed `version: 2.10` keeps its zero.
    schema: "failsafe",
    customTags: ["null"],
    logLevel: "silent",
    // The check takes quadratic time.
    uniqueKeys: false,
  });
  const [yamlDocument] = composer.compose(parseTokens(yaml), true, yaml.length);
  const [error] = yamlDocument?.errors ?? [];
  if (error) {
    // The opening `---` is line 1.
    const line = yaml.slice(0, error.pos[0]).split("\n").length + 1;
    throw new ImportError("invalidFrontMatter", { line });
  }
  try {
    return yamlDocument?.toJS({ maxAliasCount: 0 });
  } catch {
    throw new ImportError("invalidFrontMatter", { line: 1 });
  }
}

/** Splits a document into its fields and the text after them. */
export function parseFrontMatter(text: string): {
  fields: Fields;
  content: string;
} {
  const match = FRONT_MATTER.exec(text.slice(0, MAX_FRONT_MATTER_LENGTH));
  const fields = match && parseYaml(match[1] ?? "");
  if (!match || !isFields(fields)) {
    throw new ImportError("invalidFrontMatter", { line: 1 });
  }
  return { fields, content: text.slice(match[0].length) };
}
