import { decode } from "html-entities";
import { marked } from "marked";
import { generateChangelog } from "./changelog";

const TEXT = {
  date: "January 16, 2027",
  headings: { feature: "New", bug: "Fixed", idea: "Improved" },
};

it("groups titles as New, Fixed and Improved under the version and date", () => {
  const items = [
    { kind: "idea", title: "Faster search" },
    { kind: "bug", title: "Crash on launch" },
    { kind: "feature", title: "Tide alerts" },
  ];
  expect(generateChangelog("2.4", items, TEXT)).toBe(
    "## 2.4 – January 16, 2027\n\n### New\n\n- Tide alerts\n\n### Fixed\n\n- Crash on launch\n\n### Improved\n\n- Faster search\n",
  );
});

it("leaves out a section without items", () => {
  expect(
    generateChangelog("2.4", [{ kind: "bug", title: "Crash" }], TEXT),
  ).not.toContain("New");
});

it("joins a title's lines", () => {
  expect(
    generateChangelog(
      "2.4",
      [{ kind: "bug", title: "First\r\n\nsecond" }],
      TEXT,
    ),
  ).toContain("- First second\n");
});

it.each([
  "*bold* _text_",
  "# Heading",
  "<b>tag</b>",
  "[link](https:x)",
  "`code` ~~gone~~",
  "1. First",
  "- nested",
  "---",
  "> quote",
  "[ ] task",
  "&amp; C:\\path\\*",
  "https://example.com/a_b_c",
])("keeps the title %s literal", title => {
  const html = marked.parse(
    generateChangelog("2.4", [{ kind: "bug", title }], TEXT),
  );
  const [, line] = html.match(/<ul>\n<li>([^<]*)<\/li>\n<\/ul>/);
  expect(decode(line)).toBe(title);
});
