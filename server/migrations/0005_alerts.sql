ALTER TABLE "users"
	ADD COLUMN "call_alerts" boolean DEFAULT true NOT NULL,
	ADD COLUMN "reminder_alerts" boolean DEFAULT true NOT NULL,
	ADD COLUMN "result_alerts" boolean DEFAULT true NOT NULL,
	ADD COLUMN "unsubscribe_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	ADD CONSTRAINT "users_unsubscribeToken_unique" UNIQUE("unsubscribe_token");
--> statement-breakpoint
CREATE TABLE "saved_searches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" serial NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"filter" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "saved_searches" ADD CONSTRAINT "saved_searches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "saved_searches_user_id_index" ON "saved_searches" USING btree ("user_id");
--> statement-breakpoint
CREATE TABLE "follows" (
	"gazette_ref" text NOT NULL,
	"user_id" uuid NOT NULL,
	"search_id" uuid,
	"posting_ids" text[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_search_id_saved_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."saved_searches"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "follows_gazette_ref_index" ON "follows" USING btree ("gazette_ref");
--> statement-breakpoint
CREATE INDEX "follows_user_id_index" ON "follows" USING btree ("user_id");
--> statement-breakpoint
CREATE INDEX "follows_search_id_index" ON "follows" USING btree ("search_id");
--> statement-breakpoint
CREATE TABLE "alerts" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"gazette_ref" text NOT NULL,
	"posting_ids" text[] NOT NULL,
	"raised_at" timestamp with time zone NOT NULL,
	"silent" boolean NOT NULL,
	CONSTRAINT "alerts_user_id_kind_gazette_ref_pk" PRIMARY KEY("user_id","kind","gazette_ref")
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" serial NOT NULL,
	"kind" text NOT NULL,
	"key" text NOT NULL,
	"user_id" uuid,
	"address" text,
	"channel" text NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"gazette_item_id" text,
	"due_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"status" text DEFAULT 'queued' NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"tried_at" timestamp with time zone,
	"reason" text,
	"held_by" uuid,
	"held_until" timestamp with time zone,
	CONSTRAINT "outbox_kind_key_userId_channel_unique" UNIQUE NULLS NOT DISTINCT("kind","key","user_id","channel")
);
--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "outbox_user_id_index" ON "outbox" USING btree ("user_id");
--> statement-breakpoint
CREATE INDEX "outbox_expires_at_index" ON "outbox" USING btree ("expires_at");
--> statement-breakpoint
CREATE INDEX "outbox_channel_index" ON "outbox" USING btree ("channel") WHERE "outbox"."status" = 'queued';
--> statement-breakpoint
CREATE INDEX "outbox_held_by_index" ON "outbox" USING btree ("held_by") WHERE "outbox"."held_by" is not null;
--> statement-breakpoint
CREATE TABLE "phones" (
	"token" text PRIMARY KEY NOT NULL,
	"position" serial NOT NULL,
	"user_id" uuid NOT NULL,
	"session" text NOT NULL,
	"device_key" text
);
--> statement-breakpoint
ALTER TABLE "phones" ADD CONSTRAINT "phones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "phones" ADD CONSTRAINT "phones_session_sessions_token_digest_fk" FOREIGN KEY ("session") REFERENCES "public"."sessions"("token_digest") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "phones_user_id_index" ON "phones" USING btree ("user_id");
--> statement-breakpoint
CREATE INDEX "phones_session_index" ON "phones" USING btree ("session");
--> statement-breakpoint
CREATE TABLE "mailboxes" (
	"token" text NOT NULL,
	"message_id" uuid NOT NULL,
	CONSTRAINT "mailboxes_token_message_id_pk" PRIMARY KEY("token","message_id")
);
--> statement-breakpoint
ALTER TABLE "mailboxes" ADD CONSTRAINT "mailboxes_token_phones_token_fk" FOREIGN KEY ("token") REFERENCES "public"."phones"("token") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "mailboxes" ADD CONSTRAINT "mailboxes_message_id_outbox_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."outbox"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "mailboxes_message_id_index" ON "mailboxes" USING btree ("message_id");
--> statement-breakpoint
-- A push token stays with the session that set it, or else with its user's newest. A user with none is signed out.
INSERT INTO "phones" ("token", "user_id", "session")
SELECT "push_token", "users"."id", "token_digest"
FROM "users" JOIN "sessions" ON "user_id" = "users"."id"
WHERE "push_token" IS NOT NULL
ORDER BY "token_digest" IS NOT DISTINCT FROM "push_session" DESC, "sessions"."created_at" DESC
ON CONFLICT DO NOTHING;
--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "push_token", DROP COLUMN "push_session";
--> statement-breakpoint
-- A user follows the calls that they have a delivery for, and those that came when they had the favourite but no GO.
INSERT INTO "follows" ("gazette_ref", "user_id", "posting_ids")
SELECT "gazette_ref", "user_id", array_agg("posting_id")
FROM "alerted_matches" JOIN "favourites" USING ("posting_id") JOIN "gazette_items" USING ("gazette_ref")
WHERE "favourites"."created_at" <= "ingested_at"
	OR ("gazette_ref", "user_id") IN (SELECT "gazette_ref", "user_id" FROM "alert_deliveries")
GROUP BY "gazette_ref", "user_id";
--> statement-breakpoint
-- A user counts as alerted unless a delivery is still pending. That alert is raised again, and the
-- outbox row of the channel that was sent keeps it from going there twice.
INSERT INTO "alerts" ("user_id", "kind", "gazette_ref", "posting_ids", "raised_at", "silent")
SELECT "user_id", 'call', "gazette_ref", coalesce("posting_ids", '{}'), min("sent_at"), false
FROM "alert_deliveries" LEFT JOIN "follows" USING ("gazette_ref", "user_id")
GROUP BY "gazette_ref", "user_id", "posting_ids"
HAVING bool_and("status" = 'sent' AND "sent_at" IS NOT NULL);
--> statement-breakpoint
INSERT INTO "outbox" ("id", "kind", "key", "user_id", "channel", "subject", "text", "due_at", "expires_at", "status", "attempts", "tried_at")
SELECT "id", 'call', "gazette_ref", "user_id", "channel", '', '', "at", "at", 'sent', "attempts", "at"
FROM "alert_deliveries", coalesce("sent_at", now()) AS "at"
WHERE "status" = 'sent';
--> statement-breakpoint
DROP TABLE "alert_deliveries";
--> statement-breakpoint
ALTER TABLE "local_outbox"
	DROP CONSTRAINT "local_outbox_pkey",
	ADD CONSTRAINT "local_outbox_id_to_pk" PRIMARY KEY("id","to"),
	ALTER COLUMN "user_id" DROP NOT NULL,
	ADD COLUMN "kind" text;
--> statement-breakpoint
UPDATE "local_outbox" SET "kind" = CASE WHEN "gazette_item_id" IS NULL THEN 'support' ELSE 'call' END;
--> statement-breakpoint
ALTER TABLE "local_outbox" ALTER COLUMN "kind" SET NOT NULL;
