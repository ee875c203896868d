import { buildRecordUrl, buildSectionUrl, parseLink } from "./links";

const ID = "3f0c1c52-6f5e-4b0a-9d53-0a1b2c3d4e5f";

test.each(["project", "item", "release", "review"] as const)(
  "parses the link that it builds for a %s",
  target => {
    expect(parseLink(buildRecordUrl(target, ID))).toEqual({ target, id: ID });
  },
);

test("parses a link to a section of a project", () => {
  expect(parseLink(buildSectionUrl(ID, "trends"))).toEqual({
    target: "projectSection",
    id: ID,
    section: "trends",
  });
});

test.each(["trends", "search"])("parses the link to %s", target => {
  expect(parseLink(`fixfinch://${target}`)).toEqual({ target });
});

test("ignores case, a trailing slash and a fragment", () => {
  expect(parseLink(`FixFinch://Item/${ID.toUpperCase()}/#top`)).toEqual({
    target: "item",
    id: ID,
  });
});

test("decodes the composer's fields and keeps an equals sign in a value", () => {
  expect(
    parseLink(
      `fixfinch://new?project=${ID}&kind=idea&title=C%2B%2B+%26+Swift&body=a=b%0Ac`,
    ),
  ).toEqual({
    target: "new",
    fields: {
      projectId: ID,
      kind: "idea",
      title: "C++ & Swift",
      body: "a=b\nc",
    },
  });
});

test("opens the composer on a bug when the kind is unknown", () => {
  expect(parseLink("fixfinch://new?kind=epic")).toEqual({
    target: "new",
    fields: { kind: "bug" },
  });
});

test.each([
  `https://item/${ID}`,
  "fixfinch://",
  "fixfinch://item",
  "fixfinch://item/42",
  `fixfinch://delete/${ID}`,
  `fixfinch://item/${ID}/reviews`,
  `fixfinch://project/${ID}/reviews/more`,
  "fixfinch://new?title=%E0%A4%A",
  "not a link",
])("rejects %s", url => {
  expect(parseLink(url)).toBeUndefined();
});
