CREATE TABLE "reference_files" (
	"name" text PRIMARY KEY NOT NULL,
	"digest" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pay_raises" (
	"year" integer PRIMARY KEY NOT NULL,
	"rate" double precision NOT NULL,
	"shipped" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "multipliers" (
	"country_id" text PRIMARY KEY NOT NULL,
	"multiplier" double precision NOT NULL
);
--> statement-breakpoint
ALTER TABLE "salary_tables" ADD COLUMN "shipped" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
-- Format 1 does not record who imported a table. One with exactly these contents is the project's own.
UPDATE "salary_tables" SET "shipped" = true WHERE "data" = '
  {"year":2026, "source":"Ministerio de Hacienda, Retribuciones del personal funcionario 2026",
  "groups":[{"group":"A1", "baseMonthlyEur":1387.24, "trienniumMonthlyEur":53.39, "extraBaseEur":856.05,
  "extraTrienniumEur":32.96}, {"group":"A2", "baseMonthlyEur":1199.52, "trienniumMonthlyEur":43.54,
  "extraBaseEur":874.83, "extraTrienniumEur":31.74}, {"group":"B", "baseMonthlyEur":1048.55,
  "trienniumMonthlyEur":38.2, "extraBaseEur":906.26, "extraTrienniumEur":33.03}, {"group":"C1",
  "baseMonthlyEur":900.63, "trienniumMonthlyEur":32.96, "extraBaseEur":778.42, "extraTrienniumEur":28.45},
  {"group":"C2", "baseMonthlyEur":749.58, "trienniumMonthlyEur":22.44, "extraBaseEur":742.75,
  "extraTrienniumEur":22.2}, {"group":"E", "baseMonthlyEur":686.07, "trienniumMonthlyEur":16.9,
  "extraBaseEur":686.07, "extraTrienniumEur":16.9}], "levelComplement":[{"level":14, "eur":381.57},
  {"level":15, "eur":409.59}, {"level":16, "eur":437.73}, {"level":17, "eur":465.75}, {"level":18,
  "eur":493.86}, {"level":19, "eur":521.94}, {"level":20, "eur":550.01}, {"level":21, "eur":592.11},
  {"level":22, "eur":637.73}, {"level":23, "eur":683.48}, {"level":24, "eur":729.14}, {"level":25,
  "eur":774.86}, {"level":26, "eur":873.38}, {"level":27, "eur":995.47}, {"level":28, "eur":1041.22},
  {"level":29, "eur":1086.89}, {"level":30, "eur":1211.77}], "irpfRate":null,
  "irpfScale":{"brackets":[{"fromEur":0, "rate":0.19}, {"fromEur":12450, "rate":0.24}, {"fromEur":20200,
  "rate":0.3}, {"fromEur":35200, "rate":0.37}, {"fromEur":60000, "rate":0.45}, {"fromEur":300000,
  "rate":0.47}], "personalMinimumEur":5550, "generalExpensesEur":2000}, "socialRate":0.065,
  "socialCeilingEur":5101.2}
'::jsonb;
--> statement-breakpoint
UPDATE "salary_tables" SET "data" = "data" || '{"provisional": false, "quotas": []}';
--> statement-breakpoint
UPDATE "salary_tables"
SET "data" = jsonb_set("data", '{irpfScale,childMinimumsEur}', '[2400, 2700, 4000, 4500]')
WHERE "data" -> 'irpfScale' <> 'null';
--> statement-breakpoint
ALTER TABLE "city_values"
	ADD COLUMN "city_name" text,
	ADD COLUMN "half" integer DEFAULT 0 NOT NULL,
	ADD COLUMN "shipped" boolean DEFAULT false NOT NULL,
	DROP CONSTRAINT "city_values_city_key_metric_series_year_pk",
	ADD CONSTRAINT "city_values_pk" PRIMARY KEY("city_key","metric","series","year","half","shipped");
--> statement-breakpoint
-- A key such as "PE:lima" is all that format 1 has of a city's name.
UPDATE "city_values" SET "city_name" = initcap(substr("city_key", 4));
