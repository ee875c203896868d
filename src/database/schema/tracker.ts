import { sql } from "drizzle-orm";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { Item, Project, Release } from "../../domain/records";
import { createUnsyncedIndex, recordColumns } from "./recordColumns";

export const projects = sqliteTable(
  "projects",
  {
    ...recordColumns,
    name: text("name").notNull(),
    bundleId: text("bundle_id"),
    storeAppId: text("store_app_id"),
    sku: text("sku"),
    iconAssetId: text("icon_asset_id"),
    washColor: text("wash_color"),
    platforms: text("platforms", { mode: "json" })
      .$type<Project["platforms"]>()
      .notNull(),
    createdAt: text("created_at").notNull(),
  },
  table => [createUnsyncedIndex("projects", table)],
);

export const releases = sqliteTable(
  "releases",
  {
    ...recordColumns,
    projectId: text("project_id").notNull(),
    version: text("version").notNull(),
    targetDate: text("target_date"),
    state: text("state").$type<Release["state"]>().notNull(),
    releasedAt: text("released_at"),
    notes: text("notes").notNull(),
    changelog: text("changelog"),
    createdAt: text("created_at").notNull(),
  },
  table => [
    createUnsyncedIndex("releases", table),
    index("releases_by_project").on(table.projectId),
  ],
);

export const items = sqliteTable(
  "items",
  {
    ...recordColumns,
    projectId: text("project_id").notNull(),
    kind: text("kind").$type<Item["kind"]>().notNull(),
    title: text("title").notNull(),
    status: text("status").$type<Item["status"]>().notNull(),
    severity: text("severity").$type<Item["severity"]>(),
    priority: text("priority").$type<Item["priority"]>().notNull(),
    tags: text("tags", { mode: "json" }).$type<Item["tags"]>().notNull(),
    platforms: text("platforms", { mode: "json" })
      .$type<Item["platforms"]>()
      .notNull(),
    effort: integer("effort"),
    staged: integer("staged", { mode: "boolean" }).notNull(),
    releaseId: text("release_id"),
    source: text("source").$type<Item["source"]>().notNull(),
    sourceRef: text("source_ref"),
    createdAt: text("created_at").notNull(),
    // Last, so that SQLite reads the other columns without loading a long body.
    body: text("body").notNull(),
  },
  table => [
    createUnsyncedIndex("items", table),
    // Serves both sorts (see queries/itemList.ts). The columns after `id` let
    // filters and counts run without reading the table.
    index("items_by_status").on(
      table.projectId,
      table.kind,
      table.status,
      table.priority,
      table.updatedAt,
      table.id,
      table.severity,
      table.platforms,
    ),
    index("items_by_update").on(table.projectId, table.updatedAt),
    // These two are in the order of a release's lists.
    index("items_staged")
      .on(table.projectId, table.priority, table.createdAt)
      .where(sql`staged = 1`),
    index("items_by_release")
      .on(table.releaseId, table.priority, table.createdAt)
      .where(sql`release_id is not null`),
  ],
);

export const comments = sqliteTable(
  "comments",
  {
    ...recordColumns,
    itemId: text("item_id").notNull(),
    createdAt: text("created_at").notNull(),
    body: text("body").notNull(),
  },
  table => [
    createUnsyncedIndex("comments", table),
    index("comments_by_item").on(table.itemId, table.createdAt),
  ],
);

export const attachments = sqliteTable(
  "attachments",
  {
    ...recordColumns,
    itemId: text("item_id").notNull(),
    assetId: text("asset_id").notNull(),
    fileName: text("file_name").notNull(),
    mimeType: text("mime_type").notNull(),
    sizeBytes: integer("size_bytes").notNull(),
    createdAt: text("created_at").notNull(),
  },
  table => [
    createUnsyncedIndex("attachments", table),
    index("attachments_by_item").on(table.itemId, table.createdAt),
    index("attachments_by_date").on(table.createdAt),
  ],
);
