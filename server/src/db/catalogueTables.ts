// Derived from the source tables by `changeCatalogue`.
import type { GazetteItem, LastCall } from "@destinos/core";
import { date, index, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import type { PostingData } from "../domain/catalogue/postings.ts";
import { moment } from "./columns.ts";

/**
 * Stands for a row's content, so that writers and readers skip unchanged rows without fetching them.
 * A migration empties it to have the catalogue derived again.
 */
const digest = () => text().notNull();

export const postings = pgTable("postings", {
  id: text().primaryKey(),
  key: text().notNull(),
  data: jsonb().$type<PostingData>().notNull(),
  lastCall: jsonb().$type<LastCall>(),
  digest: digest(),
  updatedAt: moment().notNull(),
});

/** A gazette item without its matches and without what depends on the day. */
export type ItemData = Omit<GazetteItem, "matchedPostingIds" | "closesOn">;

export const gazetteMatches = pgTable("gazette_matches", {
  gazetteRef: text().primaryKey(),
  postingIds: jsonb().$type<string[]>().notNull(),
  data: jsonb().$type<ItemData>().notNull(),
  /** Its annex's posts, for the search index. */
  words: text().notNull(),
  digest: digest(),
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
