DROP TRIGGER `record_removed_photo`;
--> statement-breakpoint
DROP TRIGGER `record_replaced_photo`;
--> statement-breakpoint
DROP TABLE `photo_tombstones`;
