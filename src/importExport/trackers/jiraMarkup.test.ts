import { convertJiraMarkup } from "./jiraMarkup";

it.each([
  ["h2. Steps", "## Steps"],
  ["# Open\n#* Tap", "1. Open\n    - Tap"],
  ["A *bold* and -gone- word", "A **bold** and ~~gone~~ word"],
  ["Call {{a *b* c}}", "Call `a *b* c`"],
  ["[Docs|https://example.com/a]", "[Docs](https://example.com/a)"],
  ["{code:swift}\n# *a*\n{code}", "```swift\n# *a*\n```"],
  ["{quote}It broke{quote}", "> It broke"],
  ["||A||B||\n|1|2|", "|A|B|\n|---|---|\n|1|2|"],
  ["!shot.png|width=800!", "`shot.png`"],
  ["[~accountid:1:2] look", "@user look"],
])("converts %j", (markup, markdown) => {
  expect(convertJiraMarkup(markup)).toBe(markdown);
});

it("leaves prose with dashes, stars and exclamation marks alone", () => {
  const text = "Done - 70% - no blockers! 2 * 3 * 4, well-known!";

  expect(convertJiraMarkup(text)).toBe(text);
});
