CREATE TABLE "deleted_sessions" (
	"token_digest" text PRIMARY KEY NOT NULL,
	"deleted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_tokens" (
	"provider" text NOT NULL,
	"client_id" text NOT NULL,
	"subject_digest" text NOT NULL,
	"user_id" uuid,
	"refresh_token" text NOT NULL,
	CONSTRAINT "provider_tokens_subject_digest_client_id_pk" PRIMARY KEY("subject_digest","client_id")
);
--> statement-breakpoint
ALTER TABLE "provider_tokens" ADD CONSTRAINT "provider_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "provider_tokens_user_id_index" ON "provider_tokens" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "fault" text;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "fault_since" timestamp with time zone;
