// What the sources and the operator have said.
import type { CityMetric, GazetteKind, GazetteNature, MissionType, SalaryTable } from "@destinos/core";
import {
  boolean,
  date,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  serial,
  text,
} from "drizzle-orm/pg-core";
import type { DocumentFacts, HolderCorrection, PostingCorrection, StaffingRow } from "../domain/facts.ts";
import { moment } from "./columns.ts";

export const units = pgTable("units", {
  unitCode: text().primaryKey(),
  publishedName: text().notNull(),
  missionType: text().$type<MissionType>(),
  countryId: text(),
  city: text().notNull(),
});

export const staffingLists = pgTable("staffing_lists", {
  id: serial().primaryKey(),
  asOf: date().notNull(),
  digest: text().notNull(),
  rows: jsonb().$type<StaffingRow[]>().notNull(),
});

export const gazetteItems = pgTable("gazette_items", {
  gazetteRef: text().primaryKey(),
  kind: text().$type<GazetteKind>().notNull(),
  nature: text().$type<GazetteNature>().notNull(),
  publishedOn: date().notNull(),
  title: text().notNull(),
  signedOn: date(),
  citedOn: date(),
  citedKind: text().$type<GazetteKind>(),
  office: text(),
  pdfPath: text(),
  document: jsonb().$type<DocumentFacts>(),
  /** Why the document is still unread; null once it is read, or where the title says everything. */
  unreadReason: text(),
  ingestedAt: moment().notNull(),
});

/** With `holders` and `holder_corrections`, the only place for names from annexes. */
export const holderMentions = pgTable(
  "holder_mentions",
  {
    gazetteRef: text()
      .notNull()
      .references(() => gazetteItems.gazetteRef),
    position: integer().notNull(),
    rowIndex: integer(),
    name: text(),
    replaces: text(),
  },
  (table) => [primaryKey({ columns: [table.gazetteRef, table.position] })],
);

export const erasedPeople = pgTable("erased_people", { personKey: text().primaryKey() });

/** Days of the gazette that can no longer change, and need not be read again. */
export const settledDays = pgTable("settled_days", { day: date().primaryKey() });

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

export const jobPages = pgTable("job_pages", { url: text().primaryKey() });

export const jobOffers = pgTable("job_offers", {
  id: text().primaryKey(),
  missionName: text().notNull(),
  city: text().notNull(),
  role: text().notNull(),
  deadline: date(),
  sourceUrl: text().notNull(),
  body: text().notNull(),
  closed: boolean().notNull(),
  /** The mission page that it was found on; null once the operator has imported it. */
  pageUrl: text(),
});

export const postingCorrections = pgTable("posting_corrections", {
  postingId: text().primaryKey(),
  fields: jsonb().$type<PostingCorrection>().notNull(),
});

export const holderCorrections = pgTable("holder_corrections", {
  holderId: text().primaryKey(),
  fields: jsonb().$type<HolderCorrection>().notNull(),
});

export const linkCorrections = pgTable(
  "link_corrections",
  { gazetteRef: text().notNull(), postingId: text().notNull(), linked: boolean().notNull() },
  (table) => [primaryKey({ columns: [table.gazetteRef, table.postingId] })],
);
