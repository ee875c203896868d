import type { AnalyticsDay } from "../../domain/records";
import { parseCount, parseReportRows, validateCell } from "./reportFile";

export type AnalyticsReportKind =
  | "engagement"
  | "downloads"
  | "sessions"
  | "crashes";

/** The store's report names, in order of preference: some apps get `App Crashes` only monthly. */
export const ANALYTICS_REPORT_NAMES: Record<AnalyticsReportKind, string[]> = {
  engagement: ["App Store Discovery and Engagement Standard"],
  downloads: ["App Downloads Standard"],
  sessions: ["App Sessions Standard"],
  crashes: ["App Crashes", "App Crashes Expanded"],
};

type CountName = keyof Pick<
  AnalyticsDay,
  | "impressions"
  | "uniqueImpressions"
  | "pageViews"
  | "downloads"
  | "sessions"
  | "crashes"
>;

export type AnalyticsCounts = Partial<Record<CountName, number>>;

type DatedCounts = [date: string, counts: AnalyticsCounts];

function isOneOf(cell: string, lowerCaseValues: string[]): boolean {
  return lowerCaseValues.includes(cell.toLowerCase());
}

const ROW_PARSERS: Record<
  AnalyticsReportKind,
  (text: string) => DatedCounts[]
> = {
  engagement: text =>
    parseReportRows(text, [
      "Date",
      "Event",
      "Page Type",
      "Counts",
      "Unique Counts",
    ]).map(row => {
      const isPageView =
        isOneOf(row.Event, ["page view"]) &&
        isOneOf(row["Page Type"], ["product page", "store sheet"]);
      // Apple's dashboard counts a product page view as an impression too.
      const isImpression = isPageView || isOneOf(row.Event, ["impression"]);
      return [
        row.Date,
        {
          impressions: isImpression ? parseCount(row.Counts) : 0,
          uniqueImpressions: isImpression
            ? parseCount(row["Unique Counts"])
            : 0,
          pageViews: isPageView ? parseCount(row.Counts) : 0,
        },
      ];
    }),
  downloads: text =>
    parseReportRows(text, ["Date", "Download Type", "Counts"]).map(row => {
      const isDownload = isOneOf(row["Download Type"], [
        "first-time download",
        "redownload",
      ]);
      return [row.Date, { downloads: isDownload ? parseCount(row.Counts) : 0 }];
    }),
  sessions: text =>
    parseReportRows(text, ["Date", "Sessions"]).map(row => [
      row.Date,
      { sessions: parseCount(row.Sessions) },
    ]),
  crashes: text =>
    parseReportRows(text, ["Date", "Crashes"]).map(row => [
      row.Date,
      { crashes: parseCount(row.Crashes) },
    ]),
};

/** Sums all segments of one instance, by date. A date without rows is absent, not zero. */
export function parseAnalyticsInstance(
  kind: AnalyticsReportKind,
  segmentTexts: string[],
): Map<string, AnalyticsCounts> {
  const totalsByDate = new Map<string, AnalyticsCounts>();
  for (const [date, counts] of segmentTexts.flatMap(ROW_PARSERS[kind])) {
    const totals = totalsByDate.get(date) ?? {};
    for (const [name, count] of Object.entries(counts) as [
      CountName,
      number,
    ][]) {
      totals[name] = (totals[name] ?? 0) + count;
    }
    totalsByDate.set(validateCell(date, /^\d{4}-\d{2}-\d{2}$/), totals);
  }
  return totalsByDate;
}
