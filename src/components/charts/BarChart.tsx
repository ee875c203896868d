import { useRef, type ReactNode } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import { WEEKDAY_COUNT } from "../../domain/periods";
import { AppText } from "../AppText";
import { Column, Row } from "../Stack";
import { computeAxis, LABEL_HEIGHT } from "./axis";
import { BarPlot } from "./BarPlot";
import type { DayChartProps } from "./chartTypes";
import { ReleaseMarkers } from "./ReleaseMarkers";
import { useChartText } from "./useChartText";
import { useValueFormats } from "./useValueFormats";

/** A drag selects after this horizontal distance; a vertical one scrolls the screen. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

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

/** One bar a day. A tap or a drag selects a day, and so does a screen reader's swipe. */
export function BarChart({
  height = 148,
  ...chart
}: DayChartProps & { height?: number }): ReactNode {
  const { days, valueFormat, selectedDate, onSelect } = chart;
  const { summary, describeDay } = useChartText(chart);
  const plotWidth = useRef(1);
  const axis = computeAxis(
    days.map(day => day.value ?? 0),
    valueFormat.minimumStep,
  );
  const lastIndex = days.length - 1;
  const selectedIndex = days.findIndex(day => day.date === selectedDate);
  const currentIndex = selectedIndex < 0 ? lastIndex : selectedIndex;

  const getDate = (index: number): string =>
    days[Math.min(Math.max(index, 0), lastIndex)]!.date;
  const findDateAt = (x: number): string =>
    getDate(Math.floor((x / plotWidth.current) * days.length));

  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD],
    onUpdate: ({ x }) => onSelect(findDateAt(x)),
  });
  const tap = useTapGesture({
    runOnJS: true,
    onActivate({ x }) {
      const date = findDateAt(x);
      onSelect(date === selectedDate ? undefined : date);
    },
  });
  const gesture = useCompetingGestures(drag, tap);

  function selectAdjacentDay({ nativeEvent }: AccessibilityActionEvent): void {
    const offset = nativeEvent.actionName === "increment" ? 1 : -1;
    onSelect(getDate(currentIndex + offset));
  }

  return (
    <Row
      accessible
      role="slider"
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={currentIndex}
      aria-valuetext={describeDay(days[currentIndex]!)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={selectAdjacentDay}
      gap="sm">
      <Column grows>
        <ReleaseMarkers {...chart} />
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            onLayout={({ nativeEvent: { layout } }) => {
              plotWidth.current = layout.width;
            }}>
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
