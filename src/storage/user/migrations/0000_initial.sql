CREATE TABLE `cached_confirmations` (
	`source_id` text PRIMARY KEY NOT NULL,
	`checked_at` text NOT NULL,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cached_live_records` (
	`list` text NOT NULL,
	`id` text NOT NULL,
	`status` text,
	`sort_date` text,
	`data_date` text,
	`batch_number` integer NOT NULL,
	`search_text` text NOT NULL,
	`record` text NOT NULL,
	PRIMARY KEY(`id`, `list`)
);
--> statement-breakpoint
CREATE INDEX `cached_live_records_order` ON `cached_live_records` (`list`,`sort_date`,`id`);--> statement-breakpoint
CREATE TABLE `saved_filters` (
	`id` text PRIMARY KEY NOT NULL,
	`screen` text NOT NULL,
	`name` text NOT NULL,
	`params` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `saved_filters_screen_name_unique` ON `saved_filters` (`screen`,`name`);--> statement-breakpoint
CREATE TABLE `settings` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `viewed_lists` (
	`region` text PRIMARY KEY NOT NULL,
	`fingerprints` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `watch_items` (
	`id` text PRIMARY KEY NOT NULL,
	`target_type` text NOT NULL,
	`target_id` text NOT NULL,
	`name` text NOT NULL,
	`description` text NOT NULL,
	`live_record` text,
	`note` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
