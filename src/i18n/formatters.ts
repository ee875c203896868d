import dayjs from "dayjs";
import type { TFunction } from "i18next";
import type { Clock } from "../platform/services";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;
const RECENT_DAY_COUNT = 7;

/** A `date` is a calendar date or an ISO timestamp; a `timestamp` is only the latter. */
export interface Formatters {
  /** The BCP 47 tag to give to `Intl`. */
  locale: string;
  formatNumber(value: number, options?: Intl.NumberFormatOptions): string;
  /** "2.4 MB" */
  formatBytes(byteCount: number): string;
  /** "Jan 16", with the year when it is not the current one. */
  formatDate(date: string): string;
  /** "January 16, 2027" */
  formatLongDate(date: string): string;
  /** "Yesterday, 21:14" */
  formatDateTime(timestamp: string): string;
  /** "2h", or the date after a week. */
  formatAge(timestamp: string): string;
  /** "8 min ago" */
  formatTimeAgo(timestamp: string): string;
  /** "in 6 days" */
  formatCountdown(calendarDate: string): string;
}

export function createFormatters(
  locale: string,
  t: TFunction,
  clock: Clock,
): Formatters {
  // Creating an Intl formatter is slow on Hermes, and list rows call these.
  const numberFormat = new Intl.NumberFormat(locale);
  const dayFormat = new Intl.DateTimeFormat(locale, {
    month: "short",
    day: "numeric",
  });
  const yearFormat = new Intl.DateTimeFormat(locale, {
    month: "short",
    day: "numeric",
    year: "numeric",
  });
  const longFormat = new Intl.DateTimeFormat(locale, {
    month: "long",
    day: "numeric",
    year: "numeric",
  });
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: "numeric",
    minute: "2-digit",
  });

  const countElapsed = (
    timestamp: string,
    unit: "minute" | "hour" | "day",
  ): number => dayjs(clock.now()).diff(timestamp, unit);
  const countDaysUntil = (date: string): number =>
    dayjs(date)
      .hour(12)
      .startOf("hour")
      .diff(dayjs(clock.now()).hour(12).startOf("hour"), "day");

  function formatNumber(
    value: number,
    options?: Intl.NumberFormatOptions,
  ): string {
    return (
      options ? new Intl.NumberFormat(locale, options) : numberFormat
    ).format(value);
  }

  function formatDate(date: string): string {
    const day = dayjs(date);
    return (day.isSame(clock.now(), "year") ? dayFormat : yearFormat).format(
      day.toDate(),
    );
  }

  return {
    locale,
    formatNumber,
    formatDate,
    formatLongDate: date => longFormat.format(dayjs(date).toDate()),

    formatBytes(byteCount) {
      // Rounded up, so that a file just over a limit does not read as equal to it.
      const formatAmount = (unit: number): string =>
        formatNumber(Math.ceil((byteCount / unit) * 10) / 10);
      if (byteCount >= GIGABYTE) {
        return t("common.size.gigabytes", { amount: formatAmount(GIGABYTE) });
      }
      return byteCount >= MEGABYTE
        ? t("common.size.megabytes", { amount: formatAmount(MEGABYTE) })
        : t("common.size.kilobytes", {
            amount: formatNumber(Math.ceil(byteCount / KILOBYTE)),
          });
    },

    formatDateTime(timestamp) {
      const time = timeFormat.format(new Date(timestamp));
      switch (countDaysUntil(timestamp)) {
        case 0:
          return t("common.time.todayAt", { time });
        case -1:
          return t("common.time.yesterdayAt", { time });
        default:
          return `${formatDate(timestamp)}, ${time}`;
      }
    },

    formatAge(timestamp) {
      const minuteCount = countElapsed(timestamp, "minute");
      const dayCount = countElapsed(timestamp, "day");
      if (minuteCount < 1) {
        return t("common.time.now");
      }
      if (minuteCount < 60) {
        return t("common.time.minutesShort", { amount: minuteCount });
      }
      if (dayCount < 1) {
        return t("common.time.hoursShort", {
          amount: countElapsed(timestamp, "hour"),
        });
      }
      return dayCount < RECENT_DAY_COUNT
        ? t("common.time.daysShort", { amount: dayCount })
        : formatDate(timestamp);
    },

    formatTimeAgo(timestamp) {
      const minuteCount = countElapsed(timestamp, "minute");
      const dayCount = countElapsed(timestamp, "day");
      if (minuteCount < 1) {
        return t("common.time.justNow");
      }
      if (minuteCount < 60) {
        return t("common.time.minutesAgo", { amount: minuteCount });
      }
      return dayCount < 1
        ? t("common.time.hoursAgo", { count: countElapsed(timestamp, "hour") })
        : t("common.time.daysAgo", { count: dayCount });
    },

    formatCountdown(calendarDate) {
      const dayCount = countDaysUntil(calendarDate);
      if (dayCount < 0) {
        return t("common.time.daysLate", { count: -dayCount });
      }
      if (dayCount > 1) {
        return t("common.time.inDays", { count: dayCount });
      }
      return t(dayCount === 0 ? "common.time.today" : "common.time.tomorrow");
    },
  };
}
