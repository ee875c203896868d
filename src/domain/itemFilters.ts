import {
  UNRESOLVED_STATUSES,
  type ItemKind,
  type ItemPriority,
  type ItemSeverity,
  type ItemStatus,
} from "./items";
import type { AppPlatform } from "./projects";

export type ItemSort = "updated" | "priority";

/** An item matches when it has one of the values of each list that is not empty. */
export interface ItemFilters {
  status: ItemStatus[];
  severity: ItemSeverity[];
  priority: ItemPriority[];
  tags: string[];
  platforms: AppPlatform[];
}

export const ITEM_SORTS: ItemSort[] = ["updated", "priority"];

export const EMPTY_FILTERS: ItemFilters = {
  status: [],
  severity: [],
  priority: [],
  tags: [],
  platforms: [],
};

export const DEFAULT_FILTERS: ItemFilters = {
  ...EMPTY_FILTERS,
  status: UNRESOLVED_STATUSES,
};

/** Only bugs have a severity. */
export function getFiltersForKind(
  filters: ItemFilters,
  kind: ItemKind,
): ItemFilters {
  return kind === "bug" ? filters : { ...filters, severity: [] };
}

export function isUnresolvedFilter(statuses: ItemStatus[]): boolean {
  return (
    statuses.length === UNRESOLVED_STATUSES.length &&
    UNRESOLVED_STATUSES.every(status => statuses.includes(status))
  );
}

export function hasOnlyStatusFilter({
  status,
  ...otherFilters
}: ItemFilters): boolean {
  return Object.values(otherFilters).every(values => values.length === 0);
}
