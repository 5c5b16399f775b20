ALTER TABLE "assistant_messages" ADD COLUMN "asker_key" text;--> statement-breakpoint
ALTER TABLE "assistant_messages" ADD COLUMN "position" bigserial NOT NULL;--> statement-breakpoint
ALTER TABLE "assistant_messages" ADD COLUMN "request_key" text;--> statement-breakpoint
ALTER TABLE "assistant_messages" ADD COLUMN "reply" jsonb;--> statement-breakpoint
ALTER TABLE "assistant_messages" ADD COLUMN "understood" jsonb;--> statement-breakpoint
CREATE INDEX "assistant_messages_asker_key_position_index" ON "assistant_messages" USING btree ("asker_key","position");--> statement-breakpoint
CREATE UNIQUE INDEX "assistant_messages_request_key_index" ON "assistant_messages" USING btree ("request_key");--> statement-breakpoint
CREATE INDEX "assistant_messages_created_at_index" ON "assistant_messages" USING btree ("created_at");
