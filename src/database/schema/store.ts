import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";
import type {
  AnalyticsDay,
  AssetFile,
  BetaFeedback,
  PerfMetric,
  Review,
  SalesRow,
} from "../../domain/records";
import { createUnsyncedIndex, recordColumns } from "./recordColumns";

export const reviews = sqliteTable(
  "reviews",
  {
    ...recordColumns,
    projectId: text("project_id").notNull(),
    reviewId: text("review_id").notNull(),
    rating: integer("rating").notNull(),
    territory: text("territory").notNull(),
    createdDate: text("created_date").notNull(),
    responseState: text("response_state")
      .$type<Review["responseState"]>()
      .notNull(),
    responseId: text("response_id"),
    responseDate: text("response_date"),
    nickname: text("nickname").notNull(),
    title: text("title").notNull(),
    body: text("body").notNull(),
    responseBody: text("response_body"),
  },
  table => [
    createUnsyncedIndex("reviews", table),
    index("reviews_by_date").on(table.projectId, table.createdDate, table.id),
    index("reviews_by_territory").on(table.projectId, table.territory),
    index("reviews_by_rating").on(
      table.projectId,
      table.rating,
      table.responseState,
    ),
  ],
);

export const salesReports = sqliteTable(
  "sales_reports",
  {
    ...recordColumns,
    vendorHash: text("vendor_hash").notNull(),
    date: text("date").notNull(),
    rows: text("report_rows", { mode: "json" }).$type<SalesRow[]>().notNull(),
  },
  table => [
    createUnsyncedIndex("sales_reports", table),
    index("sales_reports_by_date").on(table.date),
  ],
);

export const analyticsDays = sqliteTable(
  "analytics_days",
  {
    ...recordColumns,
    projectId: text("project_id").notNull(),
    date: text("date").notNull(),
    impressions: integer("impressions"),
    uniqueImpressions: integer("unique_impressions"),
    pageViews: integer("page_views"),
    downloads: integer("downloads"),
    sessions: integer("sessions"),
    crashes: integer("crashes"),
    processingDates: text("processing_dates", { mode: "json" })
      .$type<AnalyticsDay["processingDates"]>()
      .notNull(),
  },
  table => [
    createUnsyncedIndex("analytics_days", table),
    index("analytics_days_by_date").on(table.projectId, table.date),
  ],
);

export const betaFeedback = sqliteTable(
  "beta_feedback",
  {
    ...recordColumns,
    projectId: text("project_id").notNull(),
    feedbackId: text("feedback_id").notNull(),
    kind: text("kind").$type<BetaFeedback["kind"]>().notNull(),
    appVersion: text("app_version"),
    buildVersion: text("build_version"),
    deviceModel: text("device_model"),
    osVersion: text("os_version"),
    createdDate: text("created_date").notNull(),
    screenshots: text("screenshots", { mode: "json" })
      .$type<AssetFile[]>()
      .notNull(),
    crashLog: text("crash_log", { mode: "json" }).$type<AssetFile>(),
    crashSignature: text("crash_signature"),
    crashLocation: text("crash_location"),
    exceptionType: text("exception_type"),
    comment: text("comment").notNull(),
  },
  table => [
    createUnsyncedIndex("beta_feedback", table),
    index("beta_feedback_by_date").on(table.projectId, table.createdDate),
    index("beta_feedback_by_signature").on(
      table.projectId,
      table.crashSignature,
    ),
  ],
);

export const perfMetrics = sqliteTable(
  "perf_metrics",
  {
    ...recordColumns,
    projectId: text("project_id").notNull(),
    version: text("version").notNull(),
    device: text("device").notNull(),
    deviceName: text("device_name").notNull(),
    metric: text("metric").$type<PerfMetric["metric"]>().notNull(),
    percentile: text("percentile").notNull(),
    value: real("value").notNull(),
    unit: text("unit").notNull(),
  },
  table => [
    createUnsyncedIndex("perf_metrics", table),
    index("perf_metrics_by_project").on(table.projectId),
  ],
);

export const versionStates = sqliteTable(
  "version_states",
  {
    ...recordColumns,
    projectId: text("project_id").notNull(),
    platform: text("platform").notNull(),
    version: text("version").notNull(),
    state: text("state").notNull(),
    changedAt: text("changed_at").notNull(),
    isObserved: integer("is_observed", { mode: "boolean" }).notNull(),
  },
  table => [
    createUnsyncedIndex("version_states", table),
    index("version_states_by_project").on(table.projectId),
  ],
);
