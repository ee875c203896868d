import { useRef } from "react";
import type { ViewProps } from "react-native";
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import type { DayChartProps } from "./chartTypes";
import { useChartText } from "./useChartText";

/** A drag selects after this horizontal distance; a vertical one scrolls the screen. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface DaySelection {
  /** For the whole chart, which is one control: a single day is too small a target. */
  sliderProps: ViewProps;
  /** For the plot, with `onPlotLayout`. */
  gesture: ReturnType<typeof useCompetingGestures>;
  onPlotLayout: ViewProps["onLayout"];
}

/**
 * A tap or a drag selects a day, and so does a screen reader's swipe.
 * `findIndexAt` takes a fraction of the plot's width, and points from its top.
 */
export function useDaySelection(
  chart: DayChartProps,
  findIndexAt: (xFraction: number, y: number) => number,
): DaySelection {
  const { days, selectedDate, onSelect } = chart;
  const { summary, describeDay } = useChartText(chart);
  const plotWidth = useRef(1);
  const lastIndex = days.length - 1;
  const selectedIndex = days.findIndex(day => day.date === selectedDate);
  const currentIndex = selectedIndex < 0 ? lastIndex : selectedIndex;

  const getDate = (index: number): string =>
    days[Math.min(Math.max(index, 0), lastIndex)]!.date;
  const findDateAt = ({ x, y }: { x: number; y: number }): string =>
    getDate(findIndexAt(x / plotWidth.current, y));

  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD],
    onUpdate: point => onSelect(findDateAt(point)),
  });
  const tap = useTapGesture({
    runOnJS: true,
    onActivate(point) {
      const date = findDateAt(point);
      onSelect(date === selectedDate ? undefined : date);
    },
  });

  return {
    gesture: useCompetingGestures(drag, tap),
    onPlotLayout({ nativeEvent: { layout } }) {
      plotWidth.current = layout.width;
    },
    sliderProps: {
      "accessible": true,
      "role": "slider",
      "aria-label": summary,
      "aria-valuemin": 0,
      "aria-valuemax": lastIndex,
      "aria-valuenow": currentIndex,
      "aria-valuetext": describeDay(days[currentIndex]!),
      "accessibilityActions": ACCESSIBILITY_ACTIONS,
      "onAccessibilityAction": ({ nativeEvent: { actionName } }) =>
        onSelect(getDate(currentIndex + (actionName === "increment" ? 1 : -1))),
    },
  };
}
