import {
  computeChange,
  countUnknownDays,
  createPeriod,
  getPreviousPeriod,
  listDates,
  type DayValue,
  type Period,
} from "./periods";
import type { AnalyticsDay } from "./records";

export const ANALYTICS_METRICS = [
  "impressions",
  "pageViews",
  "conversionRate",
  "crashRate",
] as const;

export type AnalyticsMetric = (typeof ANALYTICS_METRICS)[number];

export type AnalyticsCountName =
  | "impressions"
  | "uniqueImpressions"
  | "pageViews"
  | "downloads"
  | "sessions"
  | "crashes";

export type DailyCounts = Pick<AnalyticsDay, "date" | AnalyticsCountName>;

interface Formula {
  numerator: AnalyticsCountName;
  denominator?: AnalyticsCountName;
}

const ANALYTICS_FORMULAS: Record<AnalyticsMetric, Formula> = {
  impressions: { numerator: "impressions" },
  pageViews: { numerator: "pageViews" },
  conversionRate: { numerator: "downloads", denominator: "uniqueImpressions" },
  crashRate: { numerator: "crashes", denominator: "sessions" },
};

export interface AnalyticsSeries {
  days: DayValue[];
  /** A count, or a rate as a fraction. */
  value: number;
  change: number | null;
  /** The sums behind `value`, over the days that have all of them. */
  counts: { name: AnalyticsCountName; total: number }[];
}

function sumCounts(days: DailyCounts[], name: AnalyticsCountName): number {
  return days.reduce((total, day) => total + (day[name] ?? 0), 0);
}

/** A rate divides the summed counts: an average of daily rates would overweight quiet days. */
function computeValue(days: DailyCounts[], formula: Formula): number {
  const total = sumCounts(days, formula.numerator);
  return formula.denominator
    ? total / sumCounts(days, formula.denominator)
    : total;
}

function isKnown(day: DailyCounts, formula: Formula): boolean {
  return (
    day[formula.numerator] !== null &&
    (!formula.denominator || (day[formula.denominator] ?? 0) > 0)
  );
}

/**
 * `allDays` is in date order. The period ends on the metric's own latest day,
 * because the store publishes each report with a different delay.
 */
export function computeAnalyticsSeries(
  allDays: DailyCounts[],
  metric: AnalyticsMetric,
  dayCount: number,
): AnalyticsSeries | null {
  const formula = ANALYTICS_FORMULAS[metric];
  const knownDays = allDays.filter(day => isKnown(day, formula));
  const endDate = knownDays.at(-1)?.date;
  if (!endDate) {
    return null;
  }
  const selectDays = (range: Period): DailyCounts[] =>
    knownDays.filter(
      ({ date }) => date >= range.startDate && date <= range.endDate,
    );

  const period = createPeriod(endDate, dayCount);
  const currentDays = selectDays(period);
  const previousDays = selectDays(getPreviousPeriod(period));
  const valuesByDate = new Map(
    currentDays.map(day => [day.date, computeValue([day], formula)]),
  );
  const days = listDates(period).map(date => ({
    date,
    value: valuesByDate.get(date) ?? null,
  }));
  const value = computeValue(currentDays, formula);
  const isComparable =
    countUnknownDays(days) === 0 && previousDays.length === dayCount;
  return {
    days,
    value,
    change: isComparable
      ? computeChange(value, computeValue(previousDays, formula))
      : null,
    counts: Object.values(formula).map(name => ({
      name,
      total: sumCounts(currentDays, name),
    })),
  };
}
