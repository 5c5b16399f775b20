CREATE TABLE "alert_deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"gazette_ref" text NOT NULL,
	"channel" text NOT NULL,
	"status" text DEFAULT 'queued' NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"sent_at" timestamp with time zone,
	CONSTRAINT "alert_deliveries_gazetteRef_userId_channel_unique" UNIQUE("gazette_ref","user_id","channel")
);
--> statement-breakpoint
CREATE TABLE "assistant_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"citations" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assistant_usage" (
	"subject_key" text NOT NULL,
	"day" date NOT NULL,
	"count" integer NOT NULL,
	"user_id" uuid,
	CONSTRAINT "assistant_usage_subject_key_day_pk" PRIMARY KEY("subject_key","day")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"device_key" text PRIMARY KEY NOT NULL,
	"address_key" text,
	"first_seen_on" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"posting_id" text NOT NULL,
	"position" serial NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "favourites_user_id_posting_id_pk" PRIMARY KEY("user_id","posting_id")
);
--> statement-breakpoint
CREATE TABLE "nonces" (
	"digest" text PRIMARY KEY NOT NULL,
	"device_key" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_digest" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"id" text NOT NULL,
	"user_id" uuid,
	"facts" jsonb NOT NULL,
	"access_until" timestamp with time zone NOT NULL,
	"check_at" timestamp with time zone,
	CONSTRAINT "subscriptions_store_id_pk" PRIMARY KEY("store","id")
);
--> statement-breakpoint
CREATE TABLE "support_tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"message" text NOT NULL,
	"priority" boolean NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"email" text,
	"language" text DEFAULT 'es' NOT NULL,
	"push_token" text,
	"push_session" text,
	"email_alerts" boolean DEFAULT true NOT NULL,
	"push_alerts" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_provider_subject_unique" UNIQUE("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "gazette_matches" (
	"gazette_ref" text PRIMARY KEY NOT NULL,
	"posting_ids" jsonb NOT NULL,
	"places" jsonb NOT NULL,
	"country_ids" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "holders" (
	"id" text PRIMARY KEY NOT NULL,
	"posting_id" text NOT NULL,
	"display_name" text NOT NULL,
	"from_date" date,
	"to_date" date,
	"source_resolution_id" text
);
--> statement-breakpoint
CREATE TABLE "postings" (
	"id" text PRIMARY KEY NOT NULL,
	"key" text NOT NULL,
	"data" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerted_matches" (
	"gazette_ref" text NOT NULL,
	"posting_id" text NOT NULL,
	CONSTRAINT "alerted_matches_gazette_ref_posting_id_pk" PRIMARY KEY("gazette_ref","posting_id")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"mode" text,
	"catalogue_version" integer DEFAULT 0 NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "local_outbox" (
	"id" text PRIMARY KEY NOT NULL,
	"position" serial NOT NULL,
	"user_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"to" text NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"gazette_item_id" text,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "local_receipts" (
	"receipt" text PRIMARY KEY NOT NULL,
	"subscription_id" text NOT NULL,
	"facts" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "local_store_accounts" (
	"account" text PRIMARY KEY NOT NULL,
	"trial_used" boolean DEFAULT false NOT NULL,
	"subscription_id" text,
	"facts" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "servers" (
	"id" text PRIMARY KEY NOT NULL,
	"catalogue_version" integer NOT NULL,
	"seen_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "source_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"state" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"last_success_at" timestamp with time zone,
	"detail" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "city_values" (
	"city_key" text NOT NULL,
	"metric" text NOT NULL,
	"series" text NOT NULL,
	"year" integer NOT NULL,
	"value" double precision NOT NULL,
	"source" text NOT NULL,
	"rebased" boolean NOT NULL,
	"excludes_housing" boolean NOT NULL,
	CONSTRAINT "city_values_city_key_metric_series_year_pk" PRIMARY KEY("city_key","metric","series","year")
);
--> statement-breakpoint
CREATE TABLE "erased_people" (
	"person_key" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gazette_items" (
	"gazette_ref" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"nature" text NOT NULL,
	"published_on" date NOT NULL,
	"title" text NOT NULL,
	"signed_on" date,
	"cited_on" date,
	"cited_kind" text,
	"office" text,
	"pdf_path" text,
	"document" jsonb,
	"unread_reason" text,
	"ingested_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "holder_corrections" (
	"holder_id" text PRIMARY KEY NOT NULL,
	"fields" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "holder_mentions" (
	"gazette_ref" text NOT NULL,
	"position" integer NOT NULL,
	"row_index" integer,
	"name" text,
	"replaces" text,
	CONSTRAINT "holder_mentions_gazette_ref_position_pk" PRIMARY KEY("gazette_ref","position")
);
--> statement-breakpoint
CREATE TABLE "job_offers" (
	"id" text PRIMARY KEY NOT NULL,
	"mission_name" text NOT NULL,
	"city" text NOT NULL,
	"role" text NOT NULL,
	"deadline" date,
	"source_url" text NOT NULL,
	"body" text NOT NULL,
	"closed" boolean NOT NULL,
	"page_url" text
);
--> statement-breakpoint
CREATE TABLE "job_pages" (
	"url" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "link_corrections" (
	"gazette_ref" text NOT NULL,
	"posting_id" text NOT NULL,
	"linked" boolean NOT NULL,
	CONSTRAINT "link_corrections_gazette_ref_posting_id_pk" PRIMARY KEY("gazette_ref","posting_id")
);
--> statement-breakpoint
CREATE TABLE "modules" (
	"target" text PRIMARY KEY NOT NULL,
	"monthly_cents" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "posting_corrections" (
	"posting_id" text PRIMARY KEY NOT NULL,
	"fields" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "salary_tables" (
	"year" integer PRIMARY KEY NOT NULL,
	"data" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settled_days" (
	"day" date PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staffing_lists" (
	"id" serial PRIMARY KEY NOT NULL,
	"as_of" date NOT NULL,
	"digest" text NOT NULL,
	"rows" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "units" (
	"unit_code" text PRIMARY KEY NOT NULL,
	"published_name" text NOT NULL,
	"mission_type" text,
	"country_id" text,
	"city" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alert_deliveries" ADD CONSTRAINT "alert_deliveries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_messages" ADD CONSTRAINT "assistant_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_usage" ADD CONSTRAINT "assistant_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_tickets" ADD CONSTRAINT "support_tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "local_outbox" ADD CONSTRAINT "local_outbox_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holder_mentions" ADD CONSTRAINT "holder_mentions_gazette_ref_gazette_items_gazette_ref_fk" FOREIGN KEY ("gazette_ref") REFERENCES "public"."gazette_items"("gazette_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_deliveries_user_id_index" ON "alert_deliveries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "assistant_messages_user_id_index" ON "assistant_messages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_address_key_index" ON "devices" USING btree ("address_key");--> statement-breakpoint
CREATE INDEX "favourites_posting_id_index" ON "favourites" USING btree ("posting_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_check_at_index" ON "subscriptions" USING btree ("check_at");--> statement-breakpoint
CREATE INDEX "users_push_token_index" ON "users" USING btree ("push_token");--> statement-breakpoint
CREATE INDEX "holders_posting_id_index" ON "holders" USING btree ("posting_id");