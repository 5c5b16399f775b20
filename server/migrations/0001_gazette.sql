ALTER TABLE "gazette_items"
	ADD COLUMN "department" text,
	ADD COLUMN "call_signed_on" date,
	ADD COLUMN "procedure" text,
	ADD COLUMN "concurso_type" text,
	ADD COLUMN "reading" text,
	ADD COLUMN "reader_version" integer DEFAULT 0 NOT NULL,
	ADD COLUMN "failures" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
-- Format 1 holds the foreign ministry's items alone. The next ingestion reads their titles and documents again.
UPDATE "gazette_items" SET
	"department" = 'MINISTERIO DE ASUNTOS EXTERIORES, UNIÓN EUROPEA Y COOPERACIÓN',
	"procedure" = CASE
		WHEN "office" IS NOT NULL THEN 'decree'
		WHEN "title" ILIKE '%libre designaci%' THEN 'libre_designacion'
		WHEN "title" ILIKE '%concurso%' THEN 'concurso'
	END,
	"reading" = CASE
		WHEN "unread_reason" IS NOT NULL THEN 'unread'
		WHEN jsonb_array_length("document" -> 'unread') > 0 THEN 'partial'
		ELSE 'whole'
	END,
	"reader_version" = CASE WHEN "unread_reason" IS NULL THEN 1 ELSE 0 END,
	"document" = ("document" - 'unread') || jsonb_build_object(
		'problems', "document" -> 'unread',
		'closingDates', '[]'::jsonb,
		'extension', NULL,
		'withdrawn', '[]'::jsonb,
		'rows', (
			SELECT coalesce(jsonb_agg("row" || jsonb_build_object(
				'headings', CASE WHEN "row" ->> 'unit' IS NULL THEN '[]'::jsonb ELSE jsonb_build_array("row" -> 'unit') END,
				'duties', NULL,
				'merits', NULL,
				'corps', NULL
			) ORDER BY "position"), '[]'::jsonb)
			FROM jsonb_array_elements("document" -> 'rows') WITH ORDINALITY AS "rows" ("row", "position")
		)
	);
--> statement-breakpoint
ALTER TABLE "gazette_items" ALTER COLUMN "department" SET NOT NULL, ALTER COLUMN "reading" SET NOT NULL;
--> statement-breakpoint
CREATE INDEX "gazette_items_published_on_index" ON "gazette_items" USING btree ("published_on");
--> statement-breakpoint
CREATE TABLE "gazette_candidates" (
	"gazette_ref" text PRIMARY KEY NOT NULL,
	"published_on" date NOT NULL,
	"department" text NOT NULL,
	"title" text NOT NULL,
	"pdf_path" text,
	"kind" text NOT NULL,
	"nature" text NOT NULL,
	"signed_on" date,
	"cited_on" date,
	"cited_kind" text,
	"call_signed_on" date,
	"procedure" text,
	"concurso_type" text,
	"office" text,
	"reading" text NOT NULL,
	"reader_version" integer DEFAULT 0 NOT NULL,
	"unread_reason" text,
	"failures" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "call_documents" (
	"gazette_ref" text PRIMARY KEY NOT NULL,
	"gzipped_html" bytea NOT NULL,
	"pdf" bytea
);
--> statement-breakpoint
ALTER TABLE "call_documents" ADD CONSTRAINT "call_documents_gazette_ref_gazette_items_gazette_ref_fk" FOREIGN KEY ("gazette_ref") REFERENCES "public"."gazette_items"("gazette_ref") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "holder_mentions" DROP CONSTRAINT "holder_mentions_gazette_ref_gazette_items_gazette_ref_fk";
--> statement-breakpoint
ALTER TABLE "holder_mentions" ADD CONSTRAINT "holder_mentions_gazette_ref_gazette_items_gazette_ref_fk" FOREIGN KEY ("gazette_ref") REFERENCES "public"."gazette_items"("gazette_ref") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE TABLE "gazette_days" (
	"day" date PRIMARY KEY NOT NULL,
	"has_issue" boolean NOT NULL,
	"first_issue" integer,
	"last_issue" integer,
	"settled" boolean NOT NULL,
	"fault" text
);
--> statement-breakpoint
-- Format 1 could settle a day that the gazette had only lost for a while, so every day is listed again.
DROP TABLE "settled_days";
--> statement-breakpoint
CREATE TABLE "staffing_downloads" (
	"url" text PRIMARY KEY NOT NULL,
	"etag" text,
	"last_modified" text,
	"digest" text NOT NULL,
	"size" integer NOT NULL,
	"fetched_on" date NOT NULL
);
