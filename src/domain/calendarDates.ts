// A calendar date is a `YYYY-MM-DD` string, never an instant, so that no time zone shifts it.
import dayjs from "dayjs";

/** The day on which `time` falls in the device's time zone. */
export function toCalendarDate(time: Date | number | string): string {
  return dayjs(time).format("YYYY-MM-DD");
}

/** Noon, because a daylight-saving change can skip midnight. */
export function toLocalNoon(calendarDate: string): Date {
  return dayjs(calendarDate).hour(12).toDate();
}

export function addDays(calendarDate: string, dayCount: number): string {
  return toCalendarDate(
    dayjs(toLocalNoon(calendarDate)).add(dayCount, "day").toDate(),
  );
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return dayjs(toLocalNoon(endDate)).diff(toLocalNoon(startDate), "day");
}
