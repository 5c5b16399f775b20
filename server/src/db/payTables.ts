import type { CityMetric, SalaryTable } from "@destinos/core";
import { boolean, doublePrecision, integer, jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

export const salaryTables = pgTable("salary_tables", {
  year: integer().primaryKey(),
  data: jsonb().$type<SalaryTable>().notNull(),
});

export const modules = pgTable("modules", {
  /** A posting's id or a city's key. */
  target: text().primaryKey(),
  monthlyCents: integer().notNull(),
});

export const cityValues = pgTable(
  "city_values",
  {
    cityKey: text().notNull(),
    metric: text().$type<CityMetric>().notNull(),
    series: text().notNull(),
    year: integer().notNull(),
    value: doublePrecision().notNull(),
    source: text().notNull(),
    rebased: boolean().notNull(),
    excludesHousing: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.cityKey, table.metric, table.series, table.year] })],
);
