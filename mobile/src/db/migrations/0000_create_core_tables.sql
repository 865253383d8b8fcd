CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`record_id` text NOT NULL,
	`operation` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_record` ON `outbox` (`kind`,`record_id`);--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`room_id` text NOT NULL,
	`title` text NOT NULL,
	`source_prompt` text NOT NULL,
	`steps` text NOT NULL,
	`origin` text NOT NULL,
	`is_draft` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`room_id`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `plans_room` ON `plans` (`room_id`,`is_draft`);--> statement-breakpoint
CREATE TABLE `rooms` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`icon` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cleaned_dates` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `remainder_offers` (
	`session_id` text PRIMARY KEY NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`room_id` text NOT NULL,
	`plan_id` text NOT NULL,
	`plan_title` text NOT NULL,
	`steps` text NOT NULL,
	`outcomes` text NOT NULL,
	`state` text NOT NULL,
	`audio_mode` text NOT NULL,
	`initial_house_state` integer NOT NULL,
	`initial_room_state` integer NOT NULL,
	`active_duration_ms` integer NOT NULL,
	`started_at` integer NOT NULL,
	`last_action_at` integer NOT NULL,
	`ended_at` integer,
	`completed_on` text,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`room_id`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_room` ON `sessions` (`room_id`,`completed_on`,`ended_at`);--> statement-breakpoint
CREATE INDEX `sessions_plan` ON `sessions` (`plan_id`,`completed_on`);--> statement-breakpoint
CREATE INDEX `sessions_ended_at` ON `sessions` (`ended_at`);