import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg, { Rect } from "react-native-svg";
import { addDays, toLocalNoon } from "../../domain/calendarDates";
import { WEEKDAY_COUNT, type DayValue } from "../../domain/periods";
import { getFirstWeekday } from "../../i18n/firstWeekday";
import { useFormatters, useServices } from "../../state/contexts";
import { FONTS, SPACING } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { AppText, type AppTextProps } from "../AppText";
import { Column, Row } from "../Stack";
import { toPercentage } from "./axis";
import type { DayChartProps } from "./chartTypes";
import { ReleaseDiamond } from "./ReleaseMarkers";
import { useDaySelection } from "./useDaySelection";
import { UNKNOWN_VALUE } from "./useValueFormats";

/** Just under a seventh, so that rounding never wraps the last column. */
const COLUMN_FRACTION = 0.1428;
const CELL_HEIGHT = 48;
const CELL_INSET = 2;
const CELL_INSET_FRACTION = 0.04;
/** The strongest fill on which the text keeps its contrast. */
const MAX_FILL_OPACITY = 0.46;
const MIN_FILL_OPACITY = 0.08;

function CellText(props: AppTextProps): ReactNode {
  return (
    <AppText
      variant="caption"
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.3}
      {...props}
    />
  );
}

/** The fills behind the cells. `offset` is the first day's column. */
function HeatMap({
  days,
  color,
  selectedDate,
  offset,
}: DayChartProps & { offset: number }): ReactNode {
  const { colors } = useTheme();
  const highest = Math.max(...days.map(day => Math.abs(day.value ?? 0)));

  function getFill(value: number | null): object {
    if (value === null) {
      return { fill: "none", stroke: colors.textMuted, strokeDasharray: "2 4" };
    }
    if (value === 0) {
      return { fill: colors.surfaceInset };
    }
    return {
      fill: colors[value < 0 ? "danger" : color],
      fillOpacity:
        MIN_FILL_OPACITY +
        ((MAX_FILL_OPACITY - MIN_FILL_OPACITY) * Math.abs(value)) / highest,
    };
  }

  return (
    <Svg width="100%" height="100%">
      {days.map(({ date, value }, index) => {
        const column = (offset + index) % WEEKDAY_COUNT;
        const row = Math.floor((offset + index) / WEEKDAY_COUNT);
        return (
          <Rect
            key={date}
            x={toPercentage((column + CELL_INSET_FRACTION) / WEEKDAY_COUNT)}
            y={row * CELL_HEIGHT + CELL_INSET}
            width={toPercentage((1 - 2 * CELL_INSET_FRACTION) / WEEKDAY_COUNT)}
            height={CELL_HEIGHT - 2 * CELL_INSET}
            rx={10}
            {...getFill(value)}
            {...(date === selectedDate && {
              stroke: colors[color],
              strokeWidth: 2,
            })}
          />
        );
      })}
    </Svg>
  );
}

/** One cell a day, in weeks that start on the first weekday of the device's region. */
export function CalendarChart(chart: DayChartProps): ReactNode {
  const { days, valueFormat, markers } = chart;
  const { locale } = useFormatters();
  const [deviceLocale = locale] = useServices().locale.getLanguageTags();
  const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: "narrow" });
  const monthFormat = new Intl.DateTimeFormat(locale, { month: "short" });

  const startDate = days[0]!.date;
  const offset =
    (toLocalNoon(startDate).getDay() -
      getFirstWeekday(deviceLocale) +
      WEEKDAY_COUNT) %
    WEEKDAY_COUNT;

  const { sliderProps, gesture, onPlotLayout } = useDaySelection(
    chart,
    (xFraction, y) =>
      Math.floor(y / CELL_HEIGHT) * WEEKDAY_COUNT +
      Math.floor(xFraction * WEEKDAY_COUNT) -
      offset,
  );

  function renderCell({ date, value }: DayValue, index: number): ReactNode {
    const dayOfMonth = Number(date.slice(-2));
    const marginLeft = index === 0 ? toPercentage(offset * COLUMN_FRACTION) : 0;
    return (
      <View key={date} style={[styles.cell, { marginLeft }]}>
        <CellText>
          {dayOfMonth === 1
            ? monthFormat.format(toLocalNoon(date))
            : dayOfMonth}
        </CellText>
        <CellText style={styles.value}>
          {value === null ? UNKNOWN_VALUE : valueFormat.formatShort(value)}
        </CellText>
        {markers.some(marker => marker.date === date) && (
          <View style={styles.marker}>
            <ReleaseDiamond />
          </View>
        )}
      </View>
    );
  }

  return (
    <Column {...sliderProps} gap="xs">
      <Row>
        {Array.from({ length: WEEKDAY_COUNT }, (_, column) => (
          <CellText key={column} color="textMuted" grows>
            {weekdayFormat.format(
              toLocalNoon(addDays(startDate, column - offset)),
            )}
          </CellText>
        ))}
      </Row>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View onLayout={onPlotLayout} style={styles.weeks}>
          <View style={StyleSheet.absoluteFill}>
            <HeatMap {...chart} offset={offset} />
          </View>
          {days.map(renderCell)}
        </View>
      </GestureDetector>
    </Column>
  );
}

const styles = StyleSheet.create({
  weeks: { flexDirection: "row", flexWrap: "wrap" },
  cell: {
    width: toPercentage(COLUMN_FRACTION),
    height: CELL_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: CELL_INSET,
  },
  value: { fontFamily: FONTS.semibold },
  marker: { position: "absolute", top: SPACING.xs, right: SPACING.xs },
});
