CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`epoch` text,
	`cursor` integer NOT NULL,
	`latest_revision` integer NOT NULL,
	`last_synced_at` integer,
	`is_restoring` integer NOT NULL,
	`is_permission_offer_pending` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`kind` text NOT NULL,
	`record_id` text NOT NULL,
	PRIMARY KEY(`kind`, `record_id`)
);
--> statement-breakpoint
ALTER TABLE `outbox` ADD `refusal_reason` text;