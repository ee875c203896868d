import { addDays } from "./calendarDates";

export const WEEKDAY_COUNT = 7;
export const PERIOD_DAY_COUNTS = [7, 30, 90] as const;

/** Consecutive calendar dates, both ends included. */
export interface Period {
  startDate: string;
  endDate: string;
  dayCount: number;
}

/** `value` is null for a day without a report, which is not a day of zero. */
export interface DayValue {
  date: string;
  value: number | null;
}

export function createPeriod(endDate: string, dayCount: number): Period {
  return { startDate: addDays(endDate, 1 - dayCount), endDate, dayCount };
}

export function getPreviousPeriod({ startDate, dayCount }: Period): Period {
  return createPeriod(addDays(startDate, -1), dayCount);
}

const DAY_MS = 86_400_000;

/** Steps in UTC, where every day has the same length. */
export function listDates({ startDate, dayCount }: Period): string[] {
  const startTime = Date.parse(startDate);
  return Array.from({ length: dayCount }, (_, index) =>
    new Date(startTime + index * DAY_MS).toISOString().slice(0, 10),
  );
}

export function countUnknownDays(days: DayValue[]): number {
  return days.filter(day => day.value === null).length;
}

/** 0.18 for a rise of 18%. Null when a value is unknown, or `previous` is not positive. */
export function computeChange(
  current: number | null,
  previous: number | null,
): number | null {
  return current === null || previous === null || previous <= 0
    ? null
    : (current - previous) / previous;
}
