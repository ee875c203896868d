import { Lexer, walkTokens, type Token, type Tokens } from "marked";

const MAX_DEPTH = 24;
/** marked's inline pass is quadratic in the unmatched delimiters of one block. */
const MAX_DELIMITER_COST = 200_000;
const DELIMITER_PATTERN = /[*~[]|\b_/g;

class ComplexityError extends Error {}

/** Stops on input whose nesting or size would overflow the stack or block the UI. */
class BoundedLexer extends Lexer {
  private depth = 0;
  private delimiterCost = 0;

  /** A table pads its short rows, so its cells can far outnumber its characters. */
  constructor(private remainingCellCount: number) {
    super();
  }

  blockTokens<Result extends Token[]>(
    source: string,
    tokens?: Result,
    isLastParagraphClipped?: boolean,
  ): Result {
    return this.runNested(
      () => super.blockTokens(source, tokens, isLastParagraphClipped) as Result,
    );
  }

  inline(source: string, tokens?: Token[]): Token[] {
    this.remainingCellCount -= 1;
    this.delimiterCost += (source.match(DELIMITER_PATTERN)?.length ?? 0) ** 2;
    if (
      this.remainingCellCount < 0 ||
      this.delimiterCost > MAX_DELIMITER_COST
    ) {
      throw new ComplexityError("The inline content exceeds its budget");
    }
    return super.inline(source, tokens);
  }

  inlineTokens(source: string, tokens?: Token[]): Token[] {
    return this.runNested(() => super.inlineTokens(source, tokens));
  }

  private runNested<Result>(operation: () => Result): Result {
    this.depth += 1;
    if (this.depth > MAX_DEPTH) {
      throw new ComplexityError(`The nesting depth exceeds ${MAX_DEPTH}`);
    }
    const result = operation();
    this.depth -= 1;
    return result;
  }
}

/** Text that is too complex to parse becomes one literal token. */
export function parseMarkdown(text: string): Token[] {
  try {
    return new BoundedLexer(text.length).lex(text);
  } catch (error) {
    if (error instanceof ComplexityError) {
      return [{ type: "html", raw: text, text, block: true, pre: false }];
    }
    throw error;
  }
}

/** The task list items in `tokens`, in document order. */
export function findTasks(tokens: Token[]): Tokens.ListItem[] {
  const tasks: Tokens.ListItem[] = [];
  walkTokens(tokens, token => {
    if (token.type === "list_item" && token.task) {
      tasks.push(token as Tokens.ListItem);
    }
  });
  return tasks;
}

/** Returns `text` with the checkbox of the task at `taskIndex` inverted. */
export function toggleTask(text: string, taskIndex: number): string {
  // Tokens have no source positions, and code can contain `[ ]` too. Writing
  // each candidate's offset after it lets the lexer report the real ones.
  const annotatedText = text.replace(
    /\[[ xX]\] +(?=\S)/g,
    (checkbox, offset) => `${checkbox}${offset}:`,
  );
  const task = findTasks(parseMarkdown(annotatedText))[taskIndex];
  if (!task) {
    return text;
  }
  const markIndex = parseInt(task.text, 10) + 1;
  const mark = task.checked ? " " : "x";
  return text.slice(0, markIndex) + mark + text.slice(markIndex + 1);
}
