import {
  DOWNLOADS_DAY_COUNT,
  SUMMARY_DAY_COUNT,
  type StoreSummary,
} from "../database/queries/storeSummary";
import { formatRating } from "../i18n/formatRating";
import type { SnapshotAnswers } from "../platform/systemSnapshot";
import type { TextContext } from "./widgetText";

export function buildVoiceAnswers(
  { t, formatters }: TextContext,
  project: string,
  { downloads, rating, crashRate }: StoreSummary,
): SnapshotAnswers {
  return {
    downloads: downloads
      ? t("system.answers.downloads", {
          project,
          count: downloads.count,
          amount: formatters.formatNumber(downloads.count),
          days: DOWNLOADS_DAY_COUNT,
          date: formatters.formatLongDate(downloads.lastReportDate),
        })
      : t("system.answers.noDownloads", { project }),
    rating: rating
      ? t("system.answers.rating", {
          project,
          count: rating.reviewCount,
          amount: formatters.formatNumber(rating.reviewCount),
          rating: formatRating(rating.average, formatters.locale),
        })
      : t("system.answers.noRating", { project }),
    crashRate:
      crashRate === null
        ? t("system.answers.noCrashRate", { project })
        : t("system.answers.crashRate", {
            project,
            rate: formatters.formatNumber(crashRate, {
              style: "percent",
              maximumFractionDigits: 2,
            }),
            days: SUMMARY_DAY_COUNT,
          }),
  };
}
