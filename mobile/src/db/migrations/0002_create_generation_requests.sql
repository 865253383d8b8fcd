CREATE TABLE `generation_requests` (
	`id` text PRIMARY KEY NOT NULL,
	`room_id` text NOT NULL,
	`room_name` text NOT NULL,
	`text` text NOT NULL,
	`plan_id` text,
	`plan_updated_at` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`room_id`) REFERENCES `rooms`(`id`) ON UPDATE no action ON DELETE cascade
);
