import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { countUnknownDays } from "../../domain/periods";
import { AppText } from "../AppText";
import { Column, Row } from "../Stack";
import { BarChart } from "./BarChart";
import { CalendarChart } from "./CalendarChart";
import { ChangeBadge } from "./ChangeBadge";
import type { DayChartProps } from "./chartTypes";
import { useChartText } from "./useChartText";

export type ChartStyle = "bars" | "calendar";

interface Props extends Omit<DayChartProps, "selectedDate" | "onSelect"> {
  /** The period's figure. */
  headline: string;
  change: number | null;
  isLowerBetter?: boolean;
  chartStyle?: ChartStyle;
  plotHeight?: number;
}

/** A period's figure over its daily chart, with the value of the selected day. */
export function DayChart({
  headline,
  change,
  isLowerBetter,
  chartStyle,
  plotHeight,
  ...series
}: Props): ReactNode {
  const { t } = useTranslation();
  const { range, describeDay } = useChartText(series);
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay = series.days.find(day => day.date === selectedDate);
  const unknownCount = countUnknownDays(series.days);
  const chart = {
    ...series,
    selectedDate: selectedDay?.date,
    onSelect: setSelectedDate,
  };

  return (
    <Column gap="sm">
      <Column>
        <AppText role="heading" variant="labelMedium">
          {series.title}
        </AppText>
        <Row wraps gap="sm">
          <AppText
            variant="display"
            aria-label={`${series.title}: ${headline}`}>
            {headline}
          </AppText>
          <ChangeBadge change={change} isLowerBetter={isLowerBetter} />
          {change !== null && (
            <AppText variant="caption" color="textMuted">
              {t("trends.change.basis", { count: series.days.length })}
            </AppText>
          )}
        </Row>
        <AppText variant="label" color={selectedDay ? "text" : "textMuted"}>
          {selectedDay ? describeDay(selectedDay) : range}
        </AppText>
      </Column>
      {chartStyle === "calendar" ? (
        <CalendarChart {...chart} />
      ) : (
        <BarChart {...chart} height={plotHeight} />
      )}
      {unknownCount > 0 && (
        <AppText variant="caption" color="textMuted">
          {t("trends.chart.unknownDays", { count: unknownCount })}
        </AppText>
      )}
    </Column>
  );
}
