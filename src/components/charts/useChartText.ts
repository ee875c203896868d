import { useTranslation } from "react-i18next";
import { countUnknownDays, type DayValue } from "../../domain/periods";
import { joinDetails } from "../../i18n/joinDetails";
import type { DayChartProps } from "./chartTypes";
import { useValueFormats } from "./useValueFormats";

export interface ChartText {
  /** "Dec 11 – Jan 9" */
  range: string;
  /** The whole chart, for screen readers. */
  summary: string;
  /** "Dec 29: 72 · Version 2.3" */
  describeDay(day: DayValue): string;
}

export function useChartText({
  title,
  days,
  valueFormat,
  markers,
}: Pick<
  DayChartProps,
  "title" | "days" | "valueFormat" | "markers"
>): ChartText {
  const { t } = useTranslation();
  const { formatDay } = useValueFormats();

  function describeDay(day: DayValue): string {
    const value =
      day.value === null
        ? t("trends.chart.noReport")
        : valueFormat.format(day.value);
    return joinDetails(
      t("trends.chart.dayValue", { date: formatDay(day.date), value }),
      ...markers
        .filter(marker => marker.date === day.date)
        .map(marker => marker.description),
    );
  }

  const range = t("trends.chart.range", {
    start: formatDay(days[0]!.date),
    end: formatDay(days.at(-1)!.date),
  });
  const rankedDays = days
    .filter(day => day.value !== null)
    .sort((left, right) => right.value! - left.value!);
  const [highest, lowest] = [rankedDays[0], rankedDays.at(-1)];
  const unknownCount = countUnknownDays(days);
  const sentences = [
    t("trends.chart.summary", { title, range }),
    highest &&
      lowest &&
      t("trends.chart.extremes", {
        highest: describeDay(highest),
        lowest: describeDay(lowest),
      }),
    unknownCount > 0 && t("trends.chart.unknownDays", { count: unknownCount }),
  ];
  return { range, summary: sentences.filter(Boolean).join(" "), describeDay };
}
