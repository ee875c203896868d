import { useIsFocused } from "@react-navigation/native";
import type { ChartStyle } from "../../components/charts/DayChart";
import type { TrendsRequest } from "../../database/queries/trends";
import { useStoredState } from "../../hooks/useStoredState";

export interface TrendsView extends Omit<TrendsRequest, "sku"> {
  chartStyle: ChartStyle;
}

export type ChangeTrendsView = (changes: Partial<TrendsView>) => void;

const DEFAULT_VIEW: TrendsView = {
  dayCount: 30,
  measure: "units",
  preferredCurrency: null,
  chartStyle: "bars",
};

/** One view for the tab and every project, so that apps compare like with like. */
export function useTrendsView(): [TrendsView, ChangeTrendsView] {
  const [view, setView] = useStoredState("trendsView", DEFAULT_VIEW);
  // A covered screen reads the stored view again when it returns.
  useIsFocused();
  return [view, changes => setView({ ...view, ...changes })];
}
