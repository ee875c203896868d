import type { Item, StoredRecord } from "../../domain/records";

export const SEARCHABLE_TYPES = [
  "project",
  "item",
  "comment",
  "review",
] as const;

export type SearchableType = (typeof SEARCHABLE_TYPES)[number];

export interface SearchDocument {
  projectId: string | null;
  itemId: string | null;
  title: string;
  body: string;
}

/** An imported item is also found by its key in the previous tracker. */
function getImportReference(item: Item): string {
  return item.source === "import" ? item.sourceRef ?? "" : "";
}

/** The triggers in `0001_search.sql` watch the columns that these functions read. */
const DOCUMENT_BUILDERS: {
  [Type in SearchableType]: (record: StoredRecord<Type>) => SearchDocument;
} = {
  project: project => ({
    projectId: project.id,
    itemId: null,
    title: project.name,
    body: project.bundleId ?? "",
  }),
  item: item => ({
    projectId: item.projectId,
    itemId: null,
    title: [item.title, ...item.tags].join("\n"),
    body: `${item.body}\n${getImportReference(item)}`,
  }),
  comment: comment => ({
    projectId: null,
    itemId: comment.itemId,
    title: "",
    body: comment.body,
  }),
  review: review => ({
    projectId: review.projectId,
    itemId: null,
    title: review.title,
    body: `${review.body}\n${review.nickname}`,
  }),
};

export function buildSearchDocument<Type extends SearchableType>(
  type: Type,
  record: StoredRecord<Type>,
): SearchDocument {
  return DOCUMENT_BUILDERS[type](record);
}
