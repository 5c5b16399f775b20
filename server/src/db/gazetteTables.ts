import type { GazetteKind, GazetteNature } from "@destinos/core";
import { date, integer, jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import type { DocumentFacts } from "../domain/gazetteFacts.ts";
import { moment } from "./columns.ts";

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
