CREATE TABLE `removed_entries` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`content` text NOT NULL,
	`removed_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `seen_marks` (
	`medicine_id` text PRIMARY KEY NOT NULL,
	`release_date` text NOT NULL,
	`event_ids` text NOT NULL
);
--> statement-breakpoint
DROP TABLE IF EXISTS `cached_confirmations`;--> statement-breakpoint
DROP TABLE IF EXISTS `cached_live_records`;--> statement-breakpoint
DROP TABLE IF EXISTS `viewed_lists`;--> statement-breakpoint
ALTER TABLE `watch_items` ADD `region` text;--> statement-breakpoint
ALTER TABLE `watch_items` ADD `live_data_date` text;--> statement-breakpoint
ALTER TABLE `watch_items` ADD `live_retrieved_at` text;