import type { Item, RecordData } from "./records";

export type ItemKind = Item["kind"];
export type ItemStatus = Item["status"];
export type ItemSeverity = NonNullable<Item["severity"]>;
export type ItemPriority = Item["priority"];

/** What a list row shows of an item. */
export type ItemSummary = Omit<Item, "body" | "editTimes">;

export const ITEM_KINDS: ItemKind[] = ["bug", "feature", "idea"];
export const ITEM_STATUSES: ItemStatus[] = [
  "open",
  "inProgress",
  "resolved",
  "closed",
  "wontFix",
];
export const UNRESOLVED_STATUSES: ItemStatus[] = ["open", "inProgress"];
export const ITEM_SEVERITIES: ItemSeverity[] = [
  "critical",
  "major",
  "minor",
  "trivial",
];
export const ITEM_PRIORITIES: ItemPriority[] = ["p0", "p1", "p2", "p3"];

type ItemData = RecordData<"item">;

export function buildItemData(
  fields: Pick<ItemData, "projectId" | "kind" | "title" | "createdAt"> &
    Partial<ItemData>,
): ItemData {
  return {
    body: "",
    status: "open",
    severity: null,
    priority: "p2",
    tags: [],
    platforms: [],
    effort: null,
    staged: false,
    releaseId: null,
    source: "manual",
    sourceRef: null,
    ...fields,
  };
}

export function isUnresolved(item: Pick<Item, "status">): boolean {
  return UNRESOLVED_STATUSES.includes(item.status);
}

export function isStaged(item: Pick<Item, "staged" | "status">): boolean {
  return item.staged && item.status !== "wontFix";
}
