import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { toLocalNoon } from "../../domain/calendarDates";
import { formatRating } from "../../i18n/formatRating";
import { formatMoney } from "../../i18n/money";
import { useFormatters } from "../../state/contexts";
import type { ValueFormat } from "./chartTypes";

/** Stands in for a figure that is not known. */
export const UNKNOWN_VALUE = "–";

export interface ValueFormats {
  count: ValueFormat;
  /** Of a fraction: 0.041 is "4.1%". */
  rate: ValueFormat;
  getMoneyFormat(currency: string): ValueFormat;
  /** Three significant digits, as "2.64" or "412"; never fewer than the whole number. */
  formatMeasurement(value: number): string;
  /** "4.0" */
  formatRating(rating: number): string;
  /** "18%", without a sign. */
  formatChange(change: number): string;
  /** "Dec 29", without the year that a chart's period implies. */
  formatDay(date: string): string;
  /** "Tue" */
  formatWeekday(date: string): string;
}

function createValueFormats(locale: string, t: TFunction): ValueFormats {
  const createFormat = (
    options: Intl.NumberFormatOptions,
  ): ((value: number) => string) => {
    const numberFormat = new Intl.NumberFormat(locale, options);
    return value => numberFormat.format(value);
  };
  const formatInteger = createFormat({ maximumFractionDigits: 0 });
  const formatOneDecimal = createFormat({ maximumFractionDigits: 1 });
  const formatThreeDigits = createFormat({
    minimumSignificantDigits: 3,
    maximumSignificantDigits: 3,
  });
  const formatPercent = createFormat({ style: "percent" });
  const formatRate = createFormat({
    style: "percent",
    maximumFractionDigits: 2,
  });
  const dayFormat = new Intl.DateTimeFormat(locale, {
    month: "short",
    day: "numeric",
  });
  const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: "short" });

  const formatRounded = (value: number): string =>
    Math.abs(value) < 10 ? formatOneDecimal(value) : formatInteger(value);

  // Hermes has no compact notation on iOS.
  function formatShort(value: number): string {
    if (Math.abs(value) >= 999_500) {
      return t("trends.millions", { amount: formatRounded(value / 1e6) });
    }
    return Math.abs(value) >= 999.5
      ? t("trends.thousands", { amount: formatRounded(value / 1e3) })
      : formatRounded(value);
  }

  return {
    count: { format: formatRounded, formatShort, minimumStep: 1 },
    rate: { format: formatRate, formatShort: formatRate, minimumStep: 0.0001 },
    getMoneyFormat: currency => ({
      format: value => formatMoney(value, currency, locale),
      formatShort,
      minimumStep: 1,
    }),
    formatMeasurement: value =>
      value < 100 ? formatThreeDigits(value) : formatInteger(value),
    formatRating: rating => formatRating(rating, locale),
    formatChange: change => formatPercent(Math.abs(change)),
    formatWeekday: date => weekdayFormat.format(toLocalNoon(date)),
    formatDay: date => dayFormat.format(toLocalNoon(date)),
  };
}

// Creating an Intl formatter is slow on Hermes, and every table row uses these.
const formatsByFormatters = new WeakMap<object, ValueFormats>();

export function useValueFormats(): ValueFormats {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const formats =
    formatsByFormatters.get(formatters) ??
    createValueFormats(formatters.locale, t);
  formatsByFormatters.set(formatters, formats);
  return formats;
}
