// What the sources and the operator have said.
import type { MissionType } from "@destinos/core";
import { boolean, date, json, jsonb, pgTable, primaryKey, serial, text } from "drizzle-orm/pg-core";
import type { HolderCorrection, PostingCorrection, StaffingRow } from "../domain/facts.ts";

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
  ministries: jsonb().$type<string[]>().notNull(),
  /** Plain json: parsing a list into jsonb takes the database many times the list's size in memory. */
  rows: json().$type<StaffingRow[]>().notNull(),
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

export const closingCorrections = pgTable("closing_corrections", {
  gazetteRef: text().primaryKey(),
  closesOn: date().notNull(),
});

export const addedHolders = pgTable("added_holders", {
  id: text().primaryKey(),
  postingId: text().notNull(),
  name: text(),
  fromDate: date().notNull(),
  toDate: date(),
});
