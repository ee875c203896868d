// fast-check generators of valid records, biased towards text that is special in YAML, Markdown or a path.
import fc from "fast-check";
import {
  ITEM_KINDS,
  ITEM_PRIORITIES,
  ITEM_SEVERITIES,
  ITEM_STATUSES,
} from "../src/domain/items";
import { APP_PLATFORMS } from "../src/domain/projects";
import { removeUnstorableText } from "../src/domain/storableText";

const SPECIAL_FRAGMENTS = [
  ...["\n", "\r", "\r\n", "\n\n", " ", "\t", "\u2028", "\u0085", "\ufeff"],
  ...["---", "\n---\n", "...", "#", ": ", "- ", '"', "'", "\\", "&a", "*a"],
  ...["null", "~", "true", "no", "1", "2.10", "0x1f", "2027-01-10", "!", "|"],
  ...["<!-- fixfinch:comment -->", "<\\!-- fixfinch:", "## ", "$1", "\ufffd"],
  ...["&#13;", "&amp;#13;", "&amp;", "a", "A", "../x", "CON", "🐦", "文件"],
  ...["project", "items", "attachments", ".md", "Über"],
];

export function createTextArbitrary(minLength = 0): fc.Arbitrary<string> {
  const fragment = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...SPECIAL_FRAGMENTS) },
    { weight: 1, arbitrary: fc.string({ unit: "binary", maxLength: 6 }) },
  );
  return fc
    .array(fragment, { maxLength: 6 })
    .map(fragments => removeUnstorableText(fragments.join("")))
    .filter(text => text.length >= minLength);
}

const text = createTextArbitrary();
const name = createTextArbitrary(1);
const shortName = name.filter(value => value.length <= 50);
const platforms = fc.subarray(APP_PLATFORMS);
const timestamp = fc
  .integer({ min: 0, max: 1_700_000_000_000 })
  .map(time => new Date(time).toISOString());

function createRecordArbitrary<Value>(fields: {
  [Key in keyof Value]: fc.Arbitrary<Value[Key]>;
}) {
  return fc.record(fields, { noNullPrototype: true });
}

const item = createRecordArbitrary({
  data: createRecordArbitrary({
    kind: fc.constantFrom(...ITEM_KINDS),
    title: name,
    body: text,
    status: fc.constantFrom(...ITEM_STATUSES),
    severity: fc.option(fc.constantFrom(...ITEM_SEVERITIES)),
    priority: fc.constantFrom(...ITEM_PRIORITIES),
    tags: fc.array(shortName, { maxLength: 3 }),
    platforms,
    effort: fc.option(fc.integer({ min: 1, max: 13 })),
    staged: fc.boolean(),
    releaseId: fc.option(fc.uuid()),
    source: fc.constantFrom("manual", "review", "import"),
    sourceRef: fc.option(text),
    createdAt: timestamp,
  }),
  comments: fc.array(name, { maxLength: 3 }),
  attachments: fc.array(fc.tuple(name, fc.uint8Array()), { maxLength: 2 }),
});

const release = createRecordArbitrary({
  version: shortName,
  targetDate: fc.option(timestamp.map(time => time.slice(0, 10))),
  state: fc.constantFrom("planned", "submitted", "released"),
  releasedAt: fc.option(timestamp),
  notes: text,
  changelog: fc.option(text),
  createdAt: timestamp,
});

const triageEntry = createRecordArbitrary({
  source: fc.constantFrom("review", "beta"),
  sourceRef: name,
  itemId: fc.option(fc.uuid()),
  dismissedAt: fc.option(timestamp),
});

export const PROJECT_ARBITRARY = createRecordArbitrary({
  data: createRecordArbitrary({
    name,
    bundleId: fc.option(text),
    storeAppId: fc.option(text),
    sku: fc.option(text),
    washColor: fc.option(fc.constantFrom("#1660C9", "#000000")),
    platforms,
    createdAt: timestamp,
  }),
  icon: fc.option(fc.uint8Array({ minLength: 1 })),
  items: fc.array(item, { maxLength: 4 }),
  releases: fc.array(release, { maxLength: 2 }),
  triageEntries: fc.array(triageEntry, { maxLength: 2 }),
});
