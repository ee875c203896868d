import type { AnalyticsCountName } from "../../domain/analytics";
import { forEachReportRow, parseCount, validateCell } from "./reportFile";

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

export type AnalyticsCounts = Partial<Record<AnalyticsCountName, number>>;

type RowListener = (date: string, counts: AnalyticsCounts) => void;

function isOneOf(cell: string, lowerCaseValues: string[]): boolean {
  return lowerCaseValues.includes(cell.toLowerCase());
}

const SEGMENT_READERS: Record<
  AnalyticsReportKind,
  (file: Uint8Array, onRow: RowListener) => Promise<void>
> = {
  engagement: (file, onRow) =>
    forEachReportRow(
      file,
      ["Date", "Event", "Page Type", "Counts", "Unique Counts"],
      row => {
        const isPageView =
          isOneOf(row.Event, ["page view"]) &&
          isOneOf(row["Page Type"], ["product page", "store sheet"]);
        // Apple's dashboard counts a product page view as an impression too.
        const isImpression = isPageView || isOneOf(row.Event, ["impression"]);
        onRow(row.Date, {
          impressions: isImpression ? parseCount(row.Counts) : 0,
          uniqueImpressions: isImpression
            ? parseCount(row["Unique Counts"])
            : 0,
          pageViews: isPageView ? parseCount(row.Counts) : 0,
        });
      },
    ),
  downloads: (file, onRow) =>
    forEachReportRow(file, ["Date", "Download Type", "Counts"], row => {
      const isDownload = isOneOf(row["Download Type"], [
        "first-time download",
        "redownload",
      ]);
      onRow(row.Date, { downloads: isDownload ? parseCount(row.Counts) : 0 });
    }),
  sessions: (file, onRow) =>
    forEachReportRow(file, ["Date", "Sessions"], row =>
      onRow(row.Date, { sessions: parseCount(row.Sessions) }),
    ),
  crashes: (file, onRow) =>
    forEachReportRow(file, ["Date", "Crashes"], row =>
      onRow(row.Date, { crashes: parseCount(row.Crashes) }),
    ),
};

/** Sums all segments of one instance, by date. A date without rows is absent, not zero. */
export async function parseAnalyticsInstance(
  kind: AnalyticsReportKind,
  segmentFiles: Uint8Array[],
): Promise<Map<string, AnalyticsCounts>> {
  const totalsByDate = new Map<string, AnalyticsCounts>();
  const addRow: RowListener = (date, counts) => {
    const totals = totalsByDate.get(date) ?? {};
    for (const name of Object.keys(counts) as AnalyticsCountName[]) {
      totals[name] = (totals[name] ?? 0) + counts[name]!;
    }
    totalsByDate.set(validateCell(date, /^\d{4}-\d{2}-\d{2}$/), totals);
  };
  for (const file of segmentFiles) {
    await SEGMENT_READERS[kind](file, addRow);
  }
  return totalsByDate;
}
