// Derived from the source tables by `changeCatalogue`.
import { date, index, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import type { PostingData } from "../domain/catalogue/postings.ts";
import { moment } from "./columns.ts";

export const postings = pgTable("postings", {
  id: text().primaryKey(),
  key: text().notNull(),
  data: jsonb().$type<PostingData>().notNull(),
  updatedAt: moment().notNull(),
});

export const gazetteMatches = pgTable("gazette_matches", {
  gazetteRef: text().primaryKey(),
  postingIds: jsonb().$type<string[]>().notNull(),
  places: jsonb().$type<string[]>().notNull(),
  countryIds: jsonb().$type<string[]>().notNull(),
});

export const holders = pgTable(
  "holders",
  {
    id: text().primaryKey(),
    postingId: text().notNull(),
    displayName: text().notNull(),
    fromDate: date(),
    toDate: date(),
    sourceResolutionId: text(),
  },
  (table) => [index().on(table.postingId)],
);
