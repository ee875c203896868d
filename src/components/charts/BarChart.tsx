import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { WEEKDAY_COUNT } from "../../domain/periods";
import { AppText } from "../AppText";
import { Column, Row } from "../Stack";
import { computeAxis, LABEL_HEIGHT } from "./axis";
import { BarPlot } from "./BarPlot";
import type { DayChartProps } from "./chartTypes";
import { ReleaseMarkers } from "./ReleaseMarkers";
import { useDaySelection } from "./useDaySelection";
import { useValueFormats } from "./useValueFormats";

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText
      variant="caption"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}>
      {text}
    </AppText>
  );
}

/** A week names each day; a longer period its first, middle and last date. */
function DateLabels({ dates }: { dates: string[] }): ReactNode {
  const { formatDay, formatWeekday } = useValueFormats();
  const labelledIndexes = [0, Math.floor(dates.length / 2), dates.length - 1];
  return (
    <View style={styles.dates}>
      {dates.length <= WEEKDAY_COUNT
        ? dates.map(date => (
            <View key={date} style={styles.weekday}>
              <AxisLabel text={formatWeekday(date)} />
            </View>
          ))
        : labelledIndexes.map(index => (
            <AxisLabel key={index} text={formatDay(dates[index]!)} />
          ))}
    </View>
  );
}

/** One bar a day. */
export function BarChart({
  height = 148,
  ...chart
}: DayChartProps & { height?: number }): ReactNode {
  const { days, valueFormat } = chart;
  const { sliderProps, gesture, onPlotLayout } = useDaySelection(
    chart,
    xFraction => Math.floor(xFraction * days.length),
  );
  const axis = computeAxis(
    days.map(day => day.value ?? 0),
    valueFormat.minimumStep,
  );

  return (
    <Row {...sliderProps} gap="sm">
      <Column grows>
        <ReleaseMarkers {...chart} />
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View onLayout={onPlotLayout}>
            <BarPlot {...chart} axis={axis} height={height} />
          </View>
        </GestureDetector>
        <DateLabels dates={days.map(day => day.date)} />
      </Column>
      <View style={[styles.ticks, { height: height + LABEL_HEIGHT }]}>
        {axis.ticks.map(tick => (
          <View key={tick} style={styles.tick}>
            <AxisLabel text={valueFormat.formatShort(tick)} />
          </View>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // As high as the marker strip, so that the centred ticks line up with the grid.
  dates: {
    height: LABEL_HEIGHT,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  weekday: { flex: 1, alignItems: "center" },
  ticks: { alignItems: "flex-end", justifyContent: "space-between" },
  tick: { height: LABEL_HEIGHT, justifyContent: "center" },
});
