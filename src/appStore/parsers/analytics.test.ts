import fc from "fast-check";
import { formatTsv } from "../../../dev/fakeStore/routes/http";
import {
  createReportArbitrary,
  PROPERTY_OPTIONS,
  returnsOrThrowsStoreError,
} from "../../../test/reportProperties";
import { parseAnalyticsInstance } from "./analytics";

const DATE = "2027-01-05";

test("counts product page views as page views and as impressions", () => {
  const text = formatTsv([
    ["Date", "Event", "Page Type", "Counts", "Unique Counts"],
    [DATE, "Impression", "No page", 100, 60],
    [DATE, "Page view", "Product page", 10, 7],
    [DATE, "Page view", "Developer page", 4, 4],
    [DATE, "Tap", "Product page", 5, 5],
  ]);

  expect(parseAnalyticsInstance("engagement", [text]).get(DATE)).toEqual({
    impressions: 110,
    uniqueImpressions: 67,
    pageViews: 10,
  });
});

test("counts first downloads and redownloads in any letter case, but not updates", () => {
  const text = formatTsv([
    ["Date", "Download Type", "Counts"],
    [DATE, "First-Time Download", 10],
    [DATE, "Redownload", 3],
    [DATE, "Auto-update", 50],
  ]);

  expect(parseAnalyticsInstance("downloads", [text]).get(DATE)).toEqual({
    downloads: 13,
  });
});

test("gives the same total however the rows are split into segments", () => {
  fc.assert(
    fc.property(
      fc.array(fc.array(fc.nat(9999), { minLength: 1 }), { minLength: 1 }),
      segments => {
        const texts = segments.map(counts =>
          formatTsv([
            ["Date", "Sessions"],
            ...counts.map(count => [DATE, count]),
          ]),
        );
        const sessions = segments.flat().reduce((sum, count) => sum + count);
        expect(parseAnalyticsInstance("sessions", texts).get(DATE)).toEqual({
          sessions,
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each(["engagement", "downloads", "sessions", "crashes"] as const)(
  "parses any cells of the %s report, or throws a StoreError",
  kind => {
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
    fc.assert(
      fc.property(createReportArbitrary(columns), text =>
        returnsOrThrowsStoreError(() => parseAnalyticsInstance(kind, [text])),
      ),
      PROPERTY_OPTIONS,
    );
  },
);
