import type { CityMetric } from "@destinos/core";
import { boolean, doublePrecision, integer, jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import type { StoredPayTable } from "../domain/pay.ts";

/** The row came from the project's reference files, so a later release may replace it. The operator's stay. */
const shipped = () => boolean().notNull().default(false);

/** The reference files as they were when last loaded. */
export const referenceFiles = pgTable("reference_files", {
  name: text().primaryKey(),
  digest: text().notNull(),
});

export const salaryTables = pgTable("salary_tables", {
  year: integer().primaryKey(),
  data: jsonb().$type<StoredPayTable["data"]>().notNull(),
  shipped: shipped(),
});

/** Kept apart from the tables, so that a pay file which lists no raises loses none. */
export const payRaises = pgTable("pay_raises", {
  year: integer().primaryKey(),
  rate: doublePrecision().notNull(),
  shipped: shipped(),
});

export const modules = pgTable("modules", {
  /** A posting's id or a city's key. */
  target: text().primaryKey(),
  monthlyCents: integer().notNull(),
});

export const multipliers = pgTable("multipliers", {
  countryId: text().primaryKey(),
  /** M1 × M2. */
  multiplier: doublePrecision().notNull(),
});

/** `CityValue` explains the columns. */
export const cityValues = pgTable(
  "city_values",
  {
    cityKey: text().notNull(),
    cityName: text(),
    metric: text().$type<CityMetric>().notNull(),
    series: text().notNull(),
    year: integer().notNull(),
    half: integer().notNull().default(0),
    value: doublePrecision().notNull(),
    source: text().notNull(),
    rebased: boolean().notNull(),
    excludesHousing: boolean().notNull(),
    shipped: shipped(),
  },
  (table) => [
    primaryKey({
      name: "city_values_pk",
      columns: [table.cityKey, table.metric, table.series, table.year, table.half, table.shipped],
    }),
  ],
);
