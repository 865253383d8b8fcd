CREATE TABLE `letters` (
	`id` text PRIMARY KEY NOT NULL,
	`trigger` text NOT NULL,
	`template_number` integer NOT NULL,
	`session_id` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`is_read` integer NOT NULL,
	`delivered_on` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
