DROP INDEX "messages_created_at_index";--> statement-breakpoint
CREATE INDEX "messages_created_at_index" ON "messages" USING btree ("created_at","room_id","sender_kind","deleted_at");