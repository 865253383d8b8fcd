CREATE TABLE `check_ins` (
	`id` text PRIMARY KEY NOT NULL,
	`mood` integer NOT NULL,
	`note` text,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE `plans` ADD `starter_id` text;--> statement-breakpoint
ALTER TABLE `plans` ADD `recurrence_days` integer;