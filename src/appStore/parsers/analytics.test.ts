import fc from "fast-check";
import { formatTsv } from "../../../dev/fakeStore/routes/http";
import {
  createReportArbitrary,
  PROPERTY_OPTIONS,
  resolvesOrRejectsWithStoreError,
} from "../../../test/reportProperties";
import { parseAnalyticsInstance, type AnalyticsReportKind } from "./analytics";

const DATE = "2027-01-05";

async function parseCounts(kind: AnalyticsReportKind, texts: string[]) {
  const files = texts.map(text => Buffer.from(text));
  return (await parseAnalyticsInstance(kind, files)).get(DATE);
}

test("counts product page views as page views and as impressions", async () => {
  const text = formatTsv([
    ["Date", "Event", "Page Type", "Counts", "Unique Counts"],
    [DATE, "Impression", "No page", 100, 60],
    [DATE, "Page view", "Product page", 10, 7],
    [DATE, "Page view", "Developer page", 4, 4],
    [DATE, "Tap", "Product page", 5, 5],
  ]);

  expect(await parseCounts("engagement", [text])).toEqual({
    impressions: 110,
    uniqueImpressions: 67,
    pageViews: 10,
  });
});

test("counts first downloads and redownloads in any letter case, but not updates", async () => {
  const text = formatTsv([
    ["Date", "Download Type", "Counts"],
    [DATE, "First-Time Download", 10],
    [DATE, "Redownload", 3],
    [DATE, "Auto-update", 50],
  ]);

  expect(await parseCounts("downloads", [text])).toEqual({
    downloads: 13,
  });
});

test("gives the same total however the rows are split into segments", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(fc.nat(9999), { minLength: 1 }), { minLength: 1 }),
      async segments => {
        const texts = segments.map(counts =>
          formatTsv([
            ["Date", "Sessions"],
            ...counts.map(count => [DATE, count]),
          ]),
        );
        const sessions = segments.flat().reduce((sum, count) => sum + count);
        expect(await parseCounts("sessions", texts)).toEqual({
          sessions,
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each(["engagement", "downloads", "sessions", "crashes"] as const)(
  "parses any cells of the %s report, or rejects with a StoreError",
  async kind => {
    const columns = [
      "Date",
      "Sessions",
      "Crashes",
      "Counts",
      "Unique Counts",
      "Event",
      "Page Type",
      "Download Type",
    ];
    await fc.assert(
      fc.asyncProperty(createReportArbitrary(columns), text =>
        resolvesOrRejectsWithStoreError(parseCounts(kind, [text])),
      ),
      PROPERTY_OPTIONS,
    );
  },
);
