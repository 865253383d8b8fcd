CREATE TABLE `photo_tombstones` (
	`key` text PRIMARY KEY NOT NULL,
	`epoch` text
);
--> statement-breakpoint
CREATE TRIGGER `record_removed_photo` AFTER DELETE ON `photos` WHEN old.`key` IS NOT NULL
BEGIN
	INSERT INTO `photo_tombstones` SELECT old.`key`, (SELECT `epoch` FROM `sync_state`)
	WHERE old.`key` NOT IN (SELECT `key` FROM `photo_tombstones`);
END;
--> statement-breakpoint
CREATE TRIGGER `record_replaced_photo` AFTER UPDATE OF `key` ON `photos` WHEN old.`key` <> new.`key`
BEGIN
	INSERT INTO `photo_tombstones` SELECT old.`key`, (SELECT `epoch` FROM `sync_state`)
	WHERE old.`key` NOT IN (SELECT `key` FROM `photo_tombstones`);
END;
