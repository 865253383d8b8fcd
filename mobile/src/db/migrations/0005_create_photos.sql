CREATE TABLE `pending_uploads` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`session_id` text NOT NULL,
	`slot` text NOT NULL,
	`file_id` text,
	`attempts` integer DEFAULT 0 NOT NULL,
	`last_attempt_at` integer,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pending_uploads_slot` ON `pending_uploads` (`session_id`,`slot`);--> statement-breakpoint
CREATE TABLE `photos` (
	`session_id` text NOT NULL,
	`slot` text NOT NULL,
	`file_id` text NOT NULL,
	`has_local_file` integer NOT NULL,
	`key` text,
	PRIMARY KEY(`session_id`, `slot`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `picker_targets` (
	`target` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `staged_photos` (
	`file_id` text PRIMARY KEY NOT NULL,
	`room_id` text NOT NULL,
	`plan_id` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`room_id`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade
);
