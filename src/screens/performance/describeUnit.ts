import type { TFunction } from "i18next";

/** The store names units in English. One that is not known here, or is a symbol, stays as it is. */
export function describeUnit(t: TFunction, unit: string): string {
  switch (unit) {
    case "seconds per hour":
      return t("metrics.performance.unit.secondsPerHour");
    case "% per day":
    case "percent per day":
      return t("metrics.performance.unit.percentPerDay");
    default:
      return unit;
  }
}
