import type { FakeAnalyticsInstance } from "../fakeData";
import { formatTsv } from "../routes/http";
import {
  getMeanDownloads,
  getReleaseBoost,
  SAMPLE_APP_IDS,
  type AppProfile,
} from "./appProfiles";
import { varyCount } from "./noise";
import { getDateBefore } from "./sampleTime";

interface ReportDefinition {
  name: string;
  columns: string[];
  /** `vary` turns a multiple of the day's downloads into a count. */
  getRows(
    vary: (multiple: number) => number,
    releaseBoost: number,
  ): (string | number)[][];
}

const REPORTS: ReportDefinition[] = [
  {
    name: "App Store Discovery and Engagement Standard",
    columns: ["Event", "Page Type", "Counts", "Unique Counts"],
    getRows: vary => [
      ["Impression", "No page", vary(38), vary(21)],
      ["Page view", "Product page", vary(5.4), vary(3.1)],
      ["Tap", "Product page", vary(2), vary(1.1)],
    ],
  },
  {
    name: "App Downloads Standard",
    columns: ["Download Type", "Counts"],
    getRows: vary => [
      ["First-time download", vary(1)],
      ["Redownload", vary(0.16)],
      ["Auto-update", vary(3)],
    ],
  },
  {
    name: "App Sessions Standard",
    columns: ["Sessions"],
    getRows: vary => [[vary(34)]],
  },
  {
    name: "App Crashes",
    columns: ["Crashes"],
    getRows: (vary, releaseBoost) => [[vary(0.1 + 0.12 * releaseBoost)]],
  },
];

/** The history, and a later delivery that restates its last days. */
const DELIVERIES = [
  { processedDaysAgo: 2, dayCount: 182 },
  { processedDaysAgo: 1, dayCount: 3 },
];

function formatReport(
  profile: AppProfile,
  now: number,
  report: ReportDefinition,
  dates: string[],
): string {
  const rows = dates.flatMap(date => {
    const downloads = getMeanDownloads(profile, now, date);
    const vary = (multiple: number): number =>
      varyCount(downloads * multiple, profile.sku, date, multiple);
    return report
      .getRows(vary, getReleaseBoost(profile, now, date, 5))
      .map(cells => [
        date,
        profile.name,
        SAMPLE_APP_IDS[profile.key],
        ...cells,
      ]);
  });
  return formatTsv([
    ["Date", "App Name", "App Apple Identifier", ...report.columns],
    ...rows,
  ]);
}

export function createAnalyticsInstances(
  profile: AppProfile,
  now: number,
): FakeAnalyticsInstance[] {
  return DELIVERIES.flatMap(({ processedDaysAgo, dayCount }) => {
    const dates = Array.from({ length: dayCount }, (_, index) =>
      getDateBefore(now, processedDaysAgo + 1 + index),
    );
    return REPORTS.map(report => ({
      accessType: "ONGOING",
      reportName: report.name,
      processingDate: getDateBefore(now, processedDaysAgo),
      getSegments: () => [formatReport(profile, now, report, dates)],
    }));
  });
}
