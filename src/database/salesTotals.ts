import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/**
 * Read-only, and outside schema/ because 0002_sales_totals.sql creates it and
 * its triggers fill it. An amount is `whole + millionths / 1e6`.
 */
export const salesTotals = sqliteTable("sales_totals", {
  measure: text("measure").$type<"units" | "proceeds">().notNull(),
  /** The product type of units, or the currency of proceeds. */
  code: text("code").notNull(),
  date: text("date").notNull(),
  sku: text("sku").notNull(),
  territory: text("territory").notNull(),
  unitCount: integer("unit_count").notNull(),
  whole: integer("whole").notNull(),
  millionths: integer("millionths").notNull(),
  isApproximate: integer("is_approximate", { mode: "boolean" }).notNull(),
});
