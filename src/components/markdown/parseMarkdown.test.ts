import { parseMarkdown, toggleTask } from "./parseMarkdown";

test.each([
  ["nested quotes", "> ".repeat(50_000)],
  ["nested lists", "- ".repeat(50_000) + "a"],
  ["unmatched emphasis", "*a ".repeat(33_000)],
  ["unmatched brackets", "[".repeat(100_000)],
  [
    "a table of padded rows",
    `${"|a".repeat(999)}\n${"|-".repeat(999)}\n${"a\n".repeat(999)}`,
  ],
])("keeps %s as literal text", (_name, text) => {
  expect(parseMarkdown(text)).toMatchObject([{ type: "html", raw: text }]);
});

test("parses a long body of ordinary paragraphs", () => {
  const text = "A **bold** word and a [link](https://example.com).\n\n";
  const tokens = parseMarkdown(text.repeat(1900));
  expect(tokens.filter(({ type }) => type === "paragraph")).toHaveLength(1900);
});

test("toggles the task and not a checkbox in a code block", () => {
  expect(toggleTask("```\n- [ ] a\n```\n- [ ] a", 0)).toBe(
    "```\n- [ ] a\n```\n- [x] a",
  );
});

test("toggles a nested task in a quote with CRLF line endings", () => {
  expect(toggleTask("> - [ ] a\r\n>   - [X] b\r\n", 1)).toBe(
    "> - [ ] a\r\n>   - [ ] b\r\n",
  );
});
