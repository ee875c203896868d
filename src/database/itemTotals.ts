// Read-only, and outside schema/ because 0003_item_totals.sql creates these
// tables and its triggers fill them.
import { sql, type SQL } from "drizzle-orm";
import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { ItemKind, ItemStatus } from "../domain/items";

/** The number of items that have each combination of these values. */
export const itemCounts = sqliteTable("item_counts", {
  projectId: text("project_id").notNull(),
  /** Empty without a release. */
  releaseId: text("release_id").notNull(),
  staged: integer("staged", { mode: "boolean" }).notNull(),
  status: text("status").$type<ItemStatus>().notNull(),
  kind: text("kind").$type<ItemKind>().notNull(),
  isCritical: integer("is_critical", { mode: "boolean" }).notNull(),
  itemCount: integer("item_count").notNull(),
});

/** Selects the number of items whose row of `itemCounts` passes `condition`. */
export function sumItemCounts(condition: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${itemCounts.itemCount}) filter (where ${condition}), 0)`;
}

export const tagCounts = sqliteTable("tag_counts", {
  projectId: text("project_id").notNull(),
  tag: text("tag").notNull(),
  itemCount: integer("item_count").notNull(),
});
