export interface Axis {
  minimum: number;
  maximum: number;
  /** From the top down. */
  ticks: number[];
}

export const LABEL_HEIGHT = 20;

const MAX_INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 2, 5, 10];

/** Round ticks that include zero and every value, at least `minimumStep` apart. */
export function computeAxis(values: number[], minimumStep: number): Axis {
  const lowest = Math.min(0, ...values);
  const highest = Math.max(minimumStep, ...values);
  const roughStep = Math.max(
    (highest - lowest) / MAX_INTERVAL_COUNT,
    minimumStep,
  );
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const factor = STEP_FACTORS.find(each => each * magnitude >= roughStep) ?? 10;
  const step = factor * magnitude;
  const topIndex = Math.ceil(highest / step);
  const bottomIndex = Math.floor(lowest / step);
  return {
    minimum: bottomIndex * step,
    maximum: topIndex * step,
    ticks: Array.from(
      { length: topIndex - bottomIndex + 1 },
      (_, index) => (topIndex - index) * step,
    ),
  };
}

/** The distance of `value` from the top of a plot of `height`. */
export function scaleToPlot(axis: Axis, value: number, height: number): number {
  return ((axis.maximum - value) / (axis.maximum - axis.minimum)) * height;
}

/** Charts position by percentage, so that they need no measuring before they draw. */
export function toPercentage(fraction: number): `${number}%` {
  return `${Math.round(fraction * 100_000) / 1000}%`;
}
