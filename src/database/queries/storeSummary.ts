// A project's headline store figures. An unknown figure is null, never zero.
import { count, desc, eq, sql } from "drizzle-orm";
import { computeAnalyticsSeries } from "../../domain/analytics";
import {
  countUnknownDays,
  createPeriod,
  type DayValue,
} from "../../domain/periods";
import type { Project, Review } from "../../domain/records";
import type { SqlHandle } from "../database";
import { reviews } from "../schema/store";
import { readAnalyticsDays } from "./analytics";
import {
  FIRST_DOWNLOADS,
  readLastReportDate,
  readSalesSeries,
  type SalesSeries,
} from "./sales";

export const DOWNLOADS_DAY_COUNT = 7;
export const SUMMARY_DAY_COUNT = 30;
const LATEST_REVIEW_COUNT = 5;

/** The record types that a summary is read from. */
export const STORE_SUMMARY_RECORD_TYPES = [
  "review",
  "salesReport",
  "analyticsDay",
] as const;

export interface RatingSummary {
  /** Of written reviews: the API has no store rating. */
  average: number;
  reviewCount: number;
  unansweredCount: number;
}

export interface DownloadsSummary {
  /** First downloads in the 7 days that end on `lastReportDate`. */
  count: number;
  /** Against the 7 days before: 0.18 is a rise of 18%. */
  change: number | null;
  lastReportDate: string;
}

export interface StoreSummary {
  rating: RatingSummary | null;
  downloads: DownloadsSummary | null;
  /** The last 30 report days, oldest first. */
  dailyDownloads: DayValue[] | null;
  /** Crashes per session over 30 days: 0.004 is 0.4%. */
  crashRate: number | null;
  /** Newest first. */
  latestReviews: Review[];
}

export async function readRatingSummary(
  handle: SqlHandle,
  projectId: string,
): Promise<RatingSummary | null> {
  const [summary] = await handle
    .select({
      average: sql<number>`avg(${reviews.rating})`,
      reviewCount: count(),
      unansweredCount: sql<number>`sum(${reviews.responseState} = 'none')`,
    })
    .from(reviews)
    .where(eq(reviews.projectId, projectId));
  return summary?.reviewCount ? summary : null;
}

export async function readFirstDownloads(
  handle: SqlHandle,
  { sku }: Pick<Project, "sku">,
  dayCount: number,
): Promise<SalesSeries | null> {
  const lastReportDate = sku && (await readLastReportDate(handle));
  if (!sku || !lastReportDate) {
    return null;
  }
  const period = createPeriod(lastReportDate, dayCount);
  return readSalesSeries(handle, { sku, period }, FIRST_DOWNLOADS);
}

/** Null while one of the 7 reports is missing, because the sum would be too low. */
export async function readDownloadsSummary(
  handle: SqlHandle,
  project: Pick<Project, "sku">,
): Promise<DownloadsSummary | null> {
  const series = await readFirstDownloads(handle, project, DOWNLOADS_DAY_COUNT);
  const lastDay = series?.days.at(-1);
  if (!series || !lastDay || countUnknownDays(series.days) > 0) {
    return null;
  }
  return {
    count: Number(series.amount),
    change: series.change,
    lastReportDate: lastDay.date,
  };
}

export async function readStoreSummary(
  handle: SqlHandle,
  project: Pick<Project, "id" | "sku">,
): Promise<StoreSummary> {
  const downloads = await readFirstDownloads(
    handle,
    project,
    SUMMARY_DAY_COUNT,
  );
  const crashes = computeAnalyticsSeries(
    await readAnalyticsDays(handle, project.id),
    "crashRate",
    SUMMARY_DAY_COUNT,
  );
  return {
    rating: await readRatingSummary(handle, project.id),
    downloads: await readDownloadsSummary(handle, project),
    dailyDownloads: downloads?.days ?? null,
    crashRate: crashes?.value ?? null,
    latestReviews: await handle
      .select()
      .from(reviews)
      .where(eq(reviews.projectId, project.id))
      .orderBy(desc(reviews.createdDate), desc(reviews.id))
      .limit(LATEST_REVIEW_COUNT),
  };
}
