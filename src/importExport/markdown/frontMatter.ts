import { FAILSAFE_SCHEMA, load, nullCoreTag, YAMLException } from "js-yaml";
import { ImportError } from "../importError";
import { MAX_FRONT_MATTER_LENGTH, MAX_NESTING_DEPTH } from "../limits";

export type Fields = Record<string, unknown>;

const FRONT_MATTER = /^---[ \t]*\n([^]*?\n)---[ \t]*(?:\n|$)/;

/** Words that start with a letter, or a UUID. Any other string is quoted. */
const PLAIN_STRING =
  /^\p{L}[\p{L}\d./-]*( [\p{L}\d./-]+)*$|^[\da-f]{8}(-[\da-f]{4,12}){4}$/u;
/** What a YAML 1.1 parser would not read as a string. */
const YAML_KEYWORD = /^(y|n|yes|no|on|off|true|false|null|e[-\d]+)$/i;
/** JSON allows these in a string, and YAML does not. */
const UNPRINTABLE_CHARACTERS = /[\u007f-\u009f\u2028\u2029\ufeff\ufffe\uffff]/g;

/** Every scalar but null stays a string, so that a hand-typed `version: 2.10` keeps its zero. */
const TEXT_SCHEMA = FAILSAFE_SCHEMA.withTags(nullCoreTag);

export function isFields(value: unknown): value is Fields {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** A scalar or an empty list. JSON is valid YAML. */
function formatInlineValue(value: unknown): string {
  if (
    typeof value === "string" &&
    PLAIN_STRING.test(value) &&
    !YAML_KEYWORD.test(value)
  ) {
    return value;
  }
  return JSON.stringify(value).replace(
    UNPRINTABLE_CHARACTERS,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

/** Each line after the first starts with `indent`. */
function formatMapping(fields: Fields, indent: string): string {
  const childIndent = `${indent}  `;
  function formatListEntry(entry: unknown): string {
    const text = isFields(entry)
      ? formatMapping(entry, `${childIndent}  `)
      : formatInlineValue(entry);
    return `\n${childIndent}- ${text}`;
  }

  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => {
      if (Array.isArray(value) && value.length > 0) {
        return `${name}:${value.map(formatListEntry).join("")}`;
      }
      return isFields(value)
        ? `${name}:\n${childIndent}${formatMapping(value, childIndent)}`
        : `${name}: ${formatInlineValue(value)}`;
    })
    .join(`\n${indent}`);
}

/** Not js-yaml's `dump`, which would triple an export's time and can change its output with an update. */
export function formatFrontMatter(fields: Fields): string {
  return `---\n${formatMapping(fields, "")}\n---\n`;
}

function parseYaml(yaml: string): unknown {
  try {
    return load(yaml, {
      schema: TEXT_SCHEMA,
      maxDepth: MAX_NESTING_DEPTH,
      maxAliases: 0,
    });
  } catch (error) {
    const lineIndex = error instanceof YAMLException ? error.mark?.line : 0;
    // The opening `---` is line 1.
    throw new ImportError("invalidFrontMatter", { line: (lineIndex ?? 0) + 2 });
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
