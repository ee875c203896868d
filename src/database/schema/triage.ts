import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { TriageEntry } from "../../domain/records";
import { createUnsyncedIndex, recordColumns } from "./recordColumns";

export const triageEntries = sqliteTable(
  "triage_entries",
  {
    ...recordColumns,
    projectId: text("project_id").notNull(),
    source: text("source").$type<TriageEntry["source"]>().notNull(),
    sourceRef: text("source_ref").notNull(),
    itemId: text("item_id"),
    dismissedAt: text("dismissed_at"),
  },
  table => [
    createUnsyncedIndex("triage_entries", table),
    index("triage_entries_by_source").on(
      table.projectId,
      table.source,
      table.sourceRef,
    ),
    index("triage_entries_by_item").on(table.itemId),
  ],
);
