import type { ReactNode } from "react";
import Svg, { Line, Rect } from "react-native-svg";
import type { DayValue } from "../../domain/periods";
import { useTheme } from "../../theme/useTheme";
import { scaleToPlot, toPercentage, type Axis } from "./axis";
import type { DayChartProps } from "./chartTypes";

const BAR_WIDTH_FRACTION = 0.72;
/** Keeps a day of zero, or of a tiny value, visible. */
const MIN_BAR_HEIGHT = 2;
const DIMMED_OPACITY = 0.4;

/** The bars, the grid and the release lines of a `BarChart`. */
export function BarPlot({
  days,
  color,
  markers,
  selectedDate,
  axis,
  height,
}: DayChartProps & { axis: Axis; height: number }): ReactNode {
  const { colors } = useTheme();
  const getY = (value: number): number => scaleToPlot(axis, value, height);
  const getX = (position: number): string =>
    toPercentage(position / days.length);

  function renderGuide({ date, value }: DayValue, index: number): ReactNode {
    const isRelease = markers.some(marker => marker.date === date);
    const isSelected = date === selectedDate;
    if (value !== null && !isRelease && !isSelected) {
      return null;
    }
    return (
      <Line
        key={date}
        x1={getX(index + 0.5)}
        x2={getX(index + 0.5)}
        y1={0}
        y2={getY(Math.max(value ?? 0, 0))}
        stroke={isRelease ? colors.accentSecondary : colors.textMuted}
        strokeOpacity={isSelected ? 1 : 0.5}
        strokeDasharray={value === null ? "2 4" : undefined}
      />
    );
  }

  function renderBar({ date, value }: DayValue, index: number): ReactNode {
    if (value === null) {
      return null;
    }
    const barHeight = Math.max(Math.abs(getY(value) - getY(0)), MIN_BAR_HEIGHT);
    const signColor = value < 0 ? "danger" : color;
    const isDimmed = selectedDate !== undefined && date !== selectedDate;
    return (
      <Rect
        key={date}
        x={getX(index + (1 - BAR_WIDTH_FRACTION) / 2)}
        y={value < 0 ? getY(0) : getY(0) - barHeight}
        width={getX(BAR_WIDTH_FRACTION)}
        height={barHeight}
        rx={Math.min(6, 75 / days.length)}
        fill={colors[value === 0 ? "textMuted" : signColor]}
        opacity={isDimmed ? DIMMED_OPACITY : 0.9}
      />
    );
  }

  return (
    <Svg width="100%" height={height}>
      {axis.ticks.map(tick => {
        const y = Math.min(Math.max(getY(tick), 0.5), height - 0.5);
        return (
          <Line
            key={tick}
            x1={0}
            x2="100%"
            y1={y}
            y2={y}
            stroke={colors.border}
          />
        );
      })}
      {days.map(renderGuide)}
      {days.map(renderBar)}
    </Svg>
  );
}
