DROP INDEX `sessions_plan`;--> statement-breakpoint
CREATE INDEX `sessions_plan` ON `sessions` (`plan_id`,`completed_on`,`ended_at`);