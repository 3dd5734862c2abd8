CREATE TABLE `cached_live_records` (
	`list` text NOT NULL,
	`id` text NOT NULL,
	`status` text,
	`recall_class` text,
	`sort_date` text,
	`data_date` text,
	`retrieved_at` text,
	`search_number` integer NOT NULL,
	`is_pinned` integer NOT NULL,
	`search_text` text NOT NULL,
	`record` text NOT NULL,
	PRIMARY KEY(`id`, `list`)
);
--> statement-breakpoint
CREATE INDEX `cached_live_records_order` ON `cached_live_records` (`list`,`sort_date`,`id`);--> statement-breakpoint
CREATE TABLE `viewed_lists` (
	`region` text PRIMARY KEY NOT NULL,
	`fingerprints` text NOT NULL
);
