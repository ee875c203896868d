import {
  DOWNLOADS_DAY_COUNT,
  type StoreSummary,
} from "../database/queries/storeSummary";
import { addDays, toCalendarDate } from "../domain/calendarDates";
import { formatRating } from "../i18n/formatRating";
import { joinDetails } from "../i18n/joinDetails";
import type {
  WidgetContent,
  WidgetHeadline,
  WidgetRow,
} from "../platform/systemSnapshot";
import { buildRecordUrl, buildSectionUrl } from "./links";
import { NO_VALUE, type TextContext } from "./widgetText";

const MAX_RATING = 5;
const CHART_DAY_COUNT = 14;
/** From this age on, a figure shows its date, which stays true however long the app is closed. */
const DATED_AGE_DAY_COUNT = 7;

export interface StoreFigures extends StoreSummary {
  projectId: string;
  /** When this device last asked the store for reviews. Null if it gets them only by sync. */
  reviewsRefreshedAt: string | null;
}

type FigureText = Pick<WidgetHeadline, "value" | "caption">;

function buildEmptyHeadlines({ t, today }: TextContext): WidgetHeadline[] {
  return [
    {
      startDate: today,
      value: NO_VALUE,
      caption: t("system.widgets.noData"),
      footnote: "",
    },
  ];
}

/** The same figure on each day, with a footnote that counts its age. */
function buildReviewHeadlines(
  { t, formatters }: TextContext,
  figures: StoreFigures,
  text: FigureText,
): WidgetHeadline[] {
  const lastImportTime = Math.max(
    ...figures.latestReviews.map(review => Date.parse(review.updatedAt)),
  );
  const updateDate = toCalendarDate(
    figures.reviewsRefreshedAt ?? lastImportTime,
  );

  function describeAge(dayCount: number): string {
    if (dayCount === 0) {
      return t("system.widgets.updatedToday");
    }
    return dayCount < DATED_AGE_DAY_COUNT
      ? t("system.widgets.updatedDaysAgo", { count: dayCount })
      : t("system.widgets.updatedOn", {
          date: formatters.formatDate(updateDate),
        });
  }
  return Array.from(
    { length: DATED_AGE_DAY_COUNT + 1 },
    (_value, dayCount) => ({
      ...text,
      startDate: addDays(updateDate, dayCount),
      footnote: describeAge(dayCount),
    }),
  );
}

function buildReviewRows(
  { formatters }: TextContext,
  figures: StoreFigures,
): WidgetRow[] {
  return figures.latestReviews.map(review => ({
    title: review.title || review.nickname,
    detail: joinDetails(
      "★".repeat(review.rating).padEnd(MAX_RATING, "☆"),
      formatters.formatDate(review.createdDate),
    ),
    url: buildRecordUrl("review", review.id),
  }));
}

export function buildRatingWidget(
  context: TextContext,
  figures: StoreFigures,
): WidgetContent {
  const { t, formatters } = context;
  const { rating } = figures;
  return {
    title: t("system.widgets.rating.title"),
    tint: "warningIcon",
    url: buildSectionUrl(figures.projectId, "reviews"),
    progress: rating && rating.average / MAX_RATING,
    bars: [],
    rows: buildReviewRows(context, figures),
    headlines: rating
      ? buildReviewHeadlines(context, figures, {
          value: formatRating(rating.average, formatters.locale),
          caption: t("system.widgets.rating.caption", {
            count: rating.reviewCount,
            amount: formatters.formatNumber(rating.reviewCount),
          }),
        })
      : buildEmptyHeadlines(context),
  };
}

export function buildReviewsWidget(
  context: TextContext,
  figures: StoreFigures,
): WidgetContent {
  const { t, formatters } = context;
  const { rating } = figures;
  return {
    title: t("system.widgets.reviews.title"),
    tint: "warningIcon",
    url: buildSectionUrl(figures.projectId, "reviews"),
    progress: null,
    bars: [],
    rows: buildReviewRows(context, figures),
    headlines: rating
      ? buildReviewHeadlines(context, figures, {
          value: formatters.formatNumber(rating.unansweredCount),
          caption: t("system.widgets.reviews.unanswered", {
            count: rating.unansweredCount,
          }),
        })
      : buildEmptyHeadlines(context),
  };
}

export function buildDownloadsWidget(
  context: TextContext,
  figures: StoreFigures,
): WidgetContent {
  const { t, formatters, today } = context;
  const { downloads } = figures;
  const url = buildSectionUrl(figures.projectId, "trends");
  const days = figures.dailyDownloads?.slice(-CHART_DAY_COUNT) ?? [];
  const highestCount = Math.max(1, ...days.map(day => day.value ?? 0));
  return {
    title: t("system.widgets.downloads.title"),
    tint: "info",
    url,
    progress: null,
    // A day of refunds has negative units.
    bars: days.map(({ value }) =>
      value === null ? null : Math.max(value, 0) / highestCount,
    ),
    rows: days
      .slice(-DOWNLOADS_DAY_COUNT)
      .reverse()
      .map(({ date, value }) => ({
        title:
          value === null
            ? t("system.widgets.downloads.noReport")
            : t("system.widgets.downloads.day", {
                count: value,
                amount: formatters.formatNumber(value),
              }),
        detail: formatters.formatDate(date),
        url,
      })),
    headlines: downloads
      ? [
          {
            startDate: today,
            value: formatters.formatNumber(downloads.count),
            caption: t("system.widgets.downloads.caption", {
              count: DOWNLOADS_DAY_COUNT,
            }),
            footnote: t("system.widgets.downloads.footnote", {
              date: formatters.formatDate(downloads.lastReportDate),
            }),
          },
        ]
      : buildEmptyHeadlines(context),
  };
}
