-- Format 1 kept the foreign ministry's rows alone, without their vacancy, method or corps.
ALTER TABLE "staffing_lists" ADD COLUMN "ministries" jsonb DEFAULT '["exteriores"]' NOT NULL;
--> statement-breakpoint
ALTER TABLE "staffing_lists" ALTER COLUMN "ministries" DROP DEFAULT;
--> statement-breakpoint
UPDATE "staffing_lists" SET "rows" = (
	SELECT jsonb_agg("row" || '{"ministry": "exteriores", "vacant": null, "provision": null, "corps": null}' ORDER BY "position")
	FROM jsonb_array_elements("rows") WITH ORDINALITY AS "listed" ("row", "position")
);
--> statement-breakpoint
ALTER TABLE "staffing_lists" ALTER COLUMN "rows" SET DATA TYPE json;
--> statement-breakpoint
-- An empty digest has the row derived again before it is served.
ALTER TABLE "postings" ADD COLUMN "last_call" jsonb, ADD COLUMN "digest" text DEFAULT '' NOT NULL;
--> statement-breakpoint
ALTER TABLE "postings" ALTER COLUMN "digest" DROP DEFAULT;
--> statement-breakpoint
UPDATE "postings" SET "data" = ("data" - 'abroadModuleEur') || '{"ministry": "exteriores", "vacant": null, "vacantAsOf": null, "provision": null, "diplomatsOnly": null, "corps": null, "closingDays": []}';
--> statement-breakpoint
ALTER TABLE "gazette_matches"
	DROP COLUMN "places",
	DROP COLUMN "country_ids",
	ADD COLUMN "data" jsonb DEFAULT '{}' NOT NULL,
	ADD COLUMN "words" text DEFAULT '' NOT NULL,
	ADD COLUMN "digest" text DEFAULT '' NOT NULL;
--> statement-breakpoint
ALTER TABLE "gazette_matches"
	ALTER COLUMN "data" DROP DEFAULT,
	ALTER COLUMN "words" DROP DEFAULT,
	ALTER COLUMN "digest" DROP DEFAULT;
--> statement-breakpoint
CREATE TABLE "closing_corrections" (
	"gazette_ref" text PRIMARY KEY NOT NULL,
	"closes_on" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "added_holders" (
	"id" text PRIMARY KEY NOT NULL,
	"posting_id" text NOT NULL,
	"name" text,
	"from_date" date NOT NULL,
	"to_date" date
);
