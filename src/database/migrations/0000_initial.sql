CREATE TABLE `analytics_days` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`edit_times` text NOT NULL,
	`sync_state` text NOT NULL,
	`project_id` text NOT NULL,
	`date` text NOT NULL,
	`impressions` integer,
	`unique_impressions` integer,
	`page_views` integer,
	`downloads` integer,
	`sessions` integer,
	`crashes` integer,
	`processing_dates` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `analytics_days_unsynced` ON `analytics_days` (`sync_state`) WHERE "analytics_days"."sync_state" <> 'synced';--> statement-breakpoint
CREATE INDEX `analytics_days_by_date` ON `analytics_days` (`project_id`,`date`);--> statement-breakpoint
CREATE TABLE `beta_feedback` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`edit_times` text NOT NULL,
	`sync_state` text NOT NULL,
	`project_id` text NOT NULL,
	`feedback_id` text NOT NULL,
	`kind` text NOT NULL,
	`app_version` text,
	`build_version` text,
	`device_model` text,
	`os_version` text,
	`created_date` text NOT NULL,
	`screenshots` text NOT NULL,
	`crash_log` text,
	`crash_signature` text,
	`crash_location` text,
	`exception_type` text,
	`comment` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `beta_feedback_unsynced` ON `beta_feedback` (`sync_state`) WHERE "beta_feedback"."sync_state" <> 'synced';--> statement-breakpoint
CREATE INDEX `beta_feedback_by_date` ON `beta_feedback` (`project_id`,`created_date`);--> statement-breakpoint
CREATE INDEX `beta_feedback_by_signature` ON `beta_feedback` (`project_id`,`crash_signature`);--> statement-breakpoint
CREATE TABLE `perf_metrics` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`edit_times` text NOT NULL,
	`sync_state` text NOT NULL,
	`project_id` text NOT NULL,
	`version` text NOT NULL,
	`device` text NOT NULL,
	`device_name` text NOT NULL,
	`metric` text NOT NULL,
	`percentile` text NOT NULL,
	`value` real NOT NULL,
	`unit` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `perf_metrics_unsynced` ON `perf_metrics` (`sync_state`) WHERE "perf_metrics"."sync_state" <> 'synced';--> statement-breakpoint
CREATE INDEX `perf_metrics_by_project` ON `perf_metrics` (`project_id`);--> statement-breakpoint
CREATE TABLE `reviews` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`edit_times` text NOT NULL,
	`sync_state` text NOT NULL,
	`project_id` text NOT NULL,
	`review_id` text NOT NULL,
	`rating` integer NOT NULL,
	`territory` text NOT NULL,
	`created_date` text NOT NULL,
	`response_state` text NOT NULL,
	`response_id` text,
	`response_date` text,
	`nickname` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`response_body` text
);
--> statement-breakpoint
CREATE INDEX `reviews_unsynced` ON `reviews` (`sync_state`) WHERE "reviews"."sync_state" <> 'synced';--> statement-breakpoint
CREATE INDEX `reviews_by_date` ON `reviews` (`project_id`,`created_date`,`id`);--> statement-breakpoint
CREATE INDEX `reviews_by_territory` ON `reviews` (`project_id`,`territory`);--> statement-breakpoint
CREATE INDEX `reviews_by_rating` ON `reviews` (`project_id`,`rating`,`response_state`);--> statement-breakpoint
CREATE TABLE `sales_reports` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`edit_times` text NOT NULL,
	`sync_state` text NOT NULL,
	`vendor_hash` text NOT NULL,
	`date` text NOT NULL,
	`report_rows` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sales_reports_unsynced` ON `sales_reports` (`sync_state`) WHERE "sales_reports"."sync_state" <> 'synced';--> statement-breakpoint
CREATE INDEX `sales_reports_by_date` ON `sales_reports` (`date`);--> statement-breakpoint
CREATE TABLE `version_states` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`edit_times` text NOT NULL,
	`sync_state` text NOT NULL,
	`project_id` text NOT NULL,
	`platform` text NOT NULL,
	`version` text NOT NULL,
	`state` text NOT NULL,
	`changed_at` text NOT NULL,
	`is_observed` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `version_states_unsynced` ON `version_states` (`sync_state`) WHERE "version_states"."sync_state" <> 'synced';--> statement-breakpoint
CREATE INDEX `version_states_by_project` ON `version_states` (`project_id`);--> statement-breakpoint
CREATE TABLE `conflict_copies` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`edit_times` text NOT NULL,
	`sync_state` text NOT NULL,
	`record_id` text NOT NULL,
	`losing_record` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `conflict_copies_unsynced` ON `conflict_copies` (`sync_state`) WHERE "conflict_copies"."sync_state" <> 'synced';--> statement-breakpoint
CREATE INDEX `conflict_copies_by_record` ON `conflict_copies` (`record_id`);--> statement-breakpoint
CREATE TABLE `sync_account` (
	`account_id` text PRIMARY KEY NOT NULL,
	`server_url` text NOT NULL,
	`email` text NOT NULL,
	`epoch` integer NOT NULL,
	`cursor` text,
	`last_sync_at` text
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	`edit_times` text NOT NULL,
	`sync_state` text NOT NULL,
	`deleted_data` text,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `tombstones_unsynced` ON `tombstones` (`sync_state`) WHERE "tombstones"."sync_state" <> 'synced';--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`edit_times` text NOT NULL,
	`sync_state` text NOT NULL,
	`item_id` text NOT NULL,
	`asset_id` text NOT NULL,
	`file_name` text NOT NULL,
	`mime_type` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attachments_unsynced` ON `attachments` (`sync_state`) WHERE "attachments"."sync_state" <> 'synced';--> statement-breakpoint
CREATE INDEX `attachments_by_item` ON `attachments` (`item_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `attachments_by_date` ON `attachments` (`created_at`);--> statement-breakpoint
CREATE TABLE `comments` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`edit_times` text NOT NULL,
	`sync_state` text NOT NULL,
	`item_id` text NOT NULL,
	`created_at` text NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `comments_unsynced` ON `comments` (`sync_state`) WHERE "comments"."sync_state" <> 'synced';--> statement-breakpoint
CREATE INDEX `comments_by_item` ON `comments` (`item_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`edit_times` text NOT NULL,
	`sync_state` text NOT NULL,
	`project_id` text NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`status` text NOT NULL,
	`severity` text,
	`priority` text NOT NULL,
	`tags` text NOT NULL,
	`platforms` text NOT NULL,
	`effort` integer,
	`staged` integer NOT NULL,
	`release_id` text,
	`source` text NOT NULL,
	`source_ref` text,
	`created_at` text NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `items_unsynced` ON `items` (`sync_state`) WHERE "items"."sync_state" <> 'synced';--> statement-breakpoint
CREATE INDEX `items_by_status` ON `items` (`project_id`,`kind`,`status`,`priority`,`updated_at`,`id`,`severity`,`platforms`);--> statement-breakpoint
CREATE INDEX `items_by_update` ON `items` (`project_id`,`updated_at`);--> statement-breakpoint
CREATE INDEX `items_staged` ON `items` (`project_id`,`priority`,`created_at`) WHERE staged = 1;--> statement-breakpoint
CREATE INDEX `items_by_release` ON `items` (`release_id`,`priority`,`created_at`) WHERE release_id is not null;--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`edit_times` text NOT NULL,
	`sync_state` text NOT NULL,
	`name` text NOT NULL,
	`bundle_id` text,
	`store_app_id` text,
	`sku` text,
	`icon_asset_id` text,
	`wash_color` text,
	`platforms` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `projects_unsynced` ON `projects` (`sync_state`) WHERE "projects"."sync_state" <> 'synced';--> statement-breakpoint
CREATE TABLE `releases` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`edit_times` text NOT NULL,
	`sync_state` text NOT NULL,
	`project_id` text NOT NULL,
	`version` text NOT NULL,
	`target_date` text,
	`state` text NOT NULL,
	`released_at` text,
	`notes` text NOT NULL,
	`changelog` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `releases_unsynced` ON `releases` (`sync_state`) WHERE "releases"."sync_state" <> 'synced';--> statement-breakpoint
CREATE INDEX `releases_by_project` ON `releases` (`project_id`);--> statement-breakpoint
CREATE TABLE `triage_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`edit_times` text NOT NULL,
	`sync_state` text NOT NULL,
	`project_id` text NOT NULL,
	`source` text NOT NULL,
	`source_ref` text NOT NULL,
	`item_id` text,
	`dismissed_at` text
);
--> statement-breakpoint
CREATE INDEX `triage_entries_unsynced` ON `triage_entries` (`sync_state`) WHERE "triage_entries"."sync_state" <> 'synced';--> statement-breakpoint
CREATE INDEX `triage_entries_by_source` ON `triage_entries` (`project_id`,`source`,`source_ref`);--> statement-breakpoint
CREATE INDEX `triage_entries_by_item` ON `triage_entries` (`item_id`);