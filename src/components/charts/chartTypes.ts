import type { DayValue } from "../../domain/periods";
import type { ColorName } from "../../theme/tokens";

export interface ValueFormat {
  format(value: number): string;
  /** For an axis or a calendar cell. */
  formatShort(value: number): string;
  /** The smallest interval between two ticks that `formatShort` tells apart. */
  minimumStep: number;
}

export interface ChartMarker {
  date: string;
  /** Drawn beside the marker when there is room. */
  label?: string;
  /** Names the release while its day is selected. */
  description: string;
}

export interface DayChartProps {
  /** What the values are, as "First downloads". */
  title: string;
  days: DayValue[];
  valueFormat: ValueFormat;
  color: ColorName;
  /** In date order. */
  markers: ChartMarker[];
  selectedDate: string | undefined;
  onSelect(date: string | undefined): void;
}
