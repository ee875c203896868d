import type { TFunction } from "i18next";
import type { Formatters } from "../i18n/formatters";

/** The inputs for formatting the snapshot's texts. */
export interface TextContext {
  t: TFunction;
  formatters: Formatters;
  /** The current calendar date. */
  today: string;
}

/** Stands for a figure that does not exist, which is not the same as zero. */
export const NO_VALUE = "–";

/** The most that any widget size shows. */
export const WIDGET_ROW_COUNT = 8;
