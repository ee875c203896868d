// Trackers and spreadsheets write dates in many shapes, and Hermes' `Date.parse` reads only a few.
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

export type DateOrder = "dayFirst" | "monthFirst";

export interface ParsedDate {
  /** The day as written, whatever the device's time zone. */
  calendarDate: string;
  timestamp: string;
}

const MAX_DATE_LENGTH = 100;
const MONTH_NAMES = "jan feb mar apr may jun jul aug sep oct nov dec".split(
  " ",
);
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const TIME =
  /T?(?<!\d)([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:[.,](\d+))?)?\s*([ap]m)?\s*(Z|GMT|UTC)?([+-]\d{2}:?\d{2})?(\s*\(.*\))?/i;

/** Spreadsheets count days from this date. Five digits cover 1927 to 2173. */
const SERIAL_EPOCH = "1899-12-30";
const SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;
const MILLISECONDS_PER_DAY = 86_400_000;

function padNumber(value: number | string | undefined): string {
  return String(value ?? 0).padStart(2, "0");
}

/** Returns the year, the month and the day. */
function orderParts(parts: string[], order: DateOrder): (string | undefined)[] {
  const [first = "", second = "", third] = parts;
  if (/^\d{4}$/.test(first)) {
    return [first, second, third];
  }
  const isMonthFirst =
    /^[a-z]/i.test(first) || (order === "monthFirst" && /^\d/.test(second));
  return isMonthFirst ? [third, first, second] : [third, second, first];
}

function parseCalendarDate(text: string, order: DateOrder): string | undefined {
  const parts = text
    .replace(WEEKDAY, "")
    .replace(/^(\d{4})(\d{2})(\d{2})$/, "$1-$2-$3")
    .replace(/(\d)(st|nd|rd|th)\b|\bat\b/gi, "$1")
    .match(/\d+|[a-z]+/gi);
  if (parts?.length !== 3) {
    return undefined;
  }
  const [year = "", month = "", day] = orderParts(parts, order);
  const monthNumber =
    Number(month) || MONTH_NAMES.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${padNumber(monthNumber)}-${padNumber(day)}`;
  // An impossible day, such as 31 February, rolls over into another date.
  return dayjs.utc(date).format("YYYY-MM-DD") === date ? date : undefined;
}

/** The time as ISO 8601. Without a zone it is the device's local time. */
function formatTime(match: RegExpExecArray): string {
  const [, hour, minute, second, fraction = "", meridiem, zoneName, offset] =
    match;
  const hourOfDay = meridiem
    ? (Number(hour) % 12) + (/p/i.test(meridiem) ? 12 : 0)
    : hour;
  const time = [hourOfDay, minute, second].map(padNumber).join(":");
  const zone = offset?.replace(/:?(\d{2})$/, ":$1") ?? (zoneName ? "Z" : "");
  return `${time}.${fraction.padEnd(3, "0").slice(0, 3)}${zone}`;
}

function expandSerialNumber(text: string): string {
  const dayCount = Number(text.replace(",", "."));
  return dayjs
    .utc(SERIAL_EPOCH)
    .add(Math.round((dayCount * MILLISECONDS_PER_DAY) / 1000), "second")
    .format(Number.isInteger(dayCount) ? "YYYY-MM-DD" : "YYYY-MM-DD HH:mm:ss");
}

/** Undefined when `text` is no date. `order` applies only to a date like 01/02/2024. */
export function parseDate(
  text: string,
  order: DateOrder,
): ParsedDate | undefined {
  if (text.length > MAX_DATE_LENGTH) {
    return undefined;
  }
  const dateText = SERIAL_NUMBER.test(text) ? expandSerialNumber(text) : text;
  const timeMatch = TIME.exec(dateText);
  const calendarDate = parseCalendarDate(
    dateText.replace(TIME, " ").trim(),
    order,
  );
  const time = dayjs(
    `${calendarDate}T${timeMatch ? formatTime(timeMatch) : "12:00:00"}`,
  );
  return calendarDate && time.isValid()
    ? { calendarDate, timestamp: time.toISOString() }
    : undefined;
}

export interface DateOrderEvidence {
  /** The only order in which all the values are dates. */
  order: DateOrder | undefined;
  /** A value that means different days in the two orders. */
  ambiguousValue: string | undefined;
}

export function inspectDateOrder(values: string[]): DateOrderEvidence {
  const provenOrders = new Set<DateOrder>();
  let ambiguousValue: string | undefined;
  for (const value of values) {
    const match = /^\D{0,12}(\d{1,2})[-./ ]+(\d{1,2})[-./ ]+\d/.exec(value);
    const [first, second] = [Number(match?.[1]), Number(match?.[2])];
    if (!match || first === second) {
      continue;
    }
    if (Math.max(first, second) > 12) {
      const order = first > second ? "dayFirst" : "monthFirst";
      if (!provenOrders.has(order) && parseDate(value, order)) {
        provenOrders.add(order);
      }
    } else if (!ambiguousValue && parseDate(value, "dayFirst")) {
      ambiguousValue = value;
    }
  }
  const [provenOrder] = provenOrders;
  return {
    order: provenOrders.size === 1 ? provenOrder : undefined,
    ambiguousValue,
  };
}
