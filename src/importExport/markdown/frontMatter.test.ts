import fc from "fast-check";
import { parse } from "yaml";
import { createTextArbitrary } from "../../../test/recordArbitraries";
import { ImportError } from "../importError";
import { formatFrontMatter, parseFrontMatter } from "./frontMatter";

const RUN_OPTIONS = { seed: 8, numRuns: 2000 };

function getParseError(text: string) {
  try {
    parseFrontMatter(text);
    return undefined;
  } catch (error) {
    return error;
  }
}

it("reads back any string that it wrote", () => {
  const text = createTextArbitrary();
  fc.assert(
    fc.property(text, text, (title, tag) => {
      const fields = { title, tags: [tag] };

      expect(parseFrontMatter(formatFrontMatter(fields)).fields).toEqual(
        fields,
      );
    }),
    RUN_OPTIONS,
  );
});

it("writes what another YAML parser reads back", () => {
  const text = fc.oneof(createTextArbitrary(), fc.string({ unit: "binary" }));
  fc.assert(
    fc.property(text, title => {
      const fields = {
        title,
        icon: { title },
        attachments: [{ title, size: 1 }],
        tags: [],
      };

      const yaml = formatFrontMatter(fields).slice(4, -4);

      expect(parse(yaml, { version: "1.1" })).toEqual(fields);
    }),
    RUN_OPTIONS,
  );
});

it("gives fields or an ImportError for any text", () => {
  const fragments = fc.array(
    fc.oneof(createTextArbitrary(), fc.constantFrom("a: ", "[", "{", "? ")),
  );
  fc.assert(
    fc.property(fragments, parts => {
      const error = getParseError(`---\n${parts.join("")}\n---\n`);

      expect(error === undefined || error instanceof ImportError).toBe(true);
    }),
    RUN_OPTIONS,
  );
});

it("quotes strings that a YAML 1.1 parser would take for another type", () => {
  const fields = { title: "no", version: "2.10", targetDate: "2027-01-10" };

  const yaml = formatFrontMatter(fields).replace(/---\n/g, "");

  expect(parse(yaml, { version: "1.1" })).toEqual(fields);
});

it("keeps a hand-typed version as text", () => {
  expect(parseFrontMatter("---\nversion: 2.10\n---\n").fields).toEqual({
    version: "2.10",
  });
});

it("refuses a field that is given twice", () => {
  expect(
    getParseError("---\nstatus: open\nstatus: closed\n---\n"),
  ).toMatchObject({ details: { line: 3 } });
});

it("names the line of a syntax error", () => {
  expect(getParseError("---\nkind: bug\ntitle: a: b\n---\n")).toMatchObject({
    code: "invalidFrontMatter",
    details: { line: 3 },
  });
});

it.each([
  ["flow", "[".repeat(200_000)],
  ["block", `\n${"- ".repeat(200_000)}`],
])("refuses deeply nested %s collections", (_style, value) => {
  expect(getParseError(`---\ntags: ${value}\n---\n`)).toMatchObject({
    code: "invalidFrontMatter",
  });
});

it("refuses aliases, which can expand exponentially", () => {
  expect(getParseError("---\na: &a [x, x]\nb: [*a, *a]\n---\n")).toMatchObject({
    code: "invalidFrontMatter",
  });
});
