import type { GazetteKind, GazetteNature, Procedure, ReadingState } from "@destinos/core";
import {
  boolean,
  customType,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from "drizzle-orm/pg-core";
import type { DocumentFacts } from "../domain/gazetteFacts.ts";
import type { ConcursoType } from "../domain/itemFacts.ts";
import { moment } from "./columns.ts";

const bytes = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** What the daily summary says about a document, and how far its reading has got. */
const entryColumns = () => ({
  gazetteRef: text().primaryKey(),
  publishedOn: date().notNull(),
  department: text().notNull(),
  title: text().notNull(),
  pdfPath: text(),

  kind: text().$type<GazetteKind>().notNull(),
  nature: text().$type<GazetteNature>().notNull(),
  signedOn: date(),
  citedOn: date(),
  citedKind: text().$type<GazetteKind>(),
  callSignedOn: date(),
  procedure: text().$type<Procedure>(),
  concursoType: text().$type<ConcursoType>(),
  office: text(),

  reading: text().$type<ReadingState>().notNull(),
  /** The last reader that had the whole document before it, or 0. An entry with an older version is due. */
  readerVersion: integer().notNull().default(0),
  /** Why no post has been read; null once one has, or where the title says everything. */
  unreadReason: text(),
  /** The runs in a row in which the live gazette did not give a readable document. Entries with fewer are tried first. */
  failures: integer().notNull().default(0),
});

/** The items that the app lists. */
export const gazetteItems = pgTable(
  "gazette_items",
  { ...entryColumns(), document: jsonb().$type<DocumentFacts>(), ingestedAt: moment().notNull() },
  (table) => [index().on(table.publishedOn)],
);

/** Other departments' entries that have not shown a post abroad. Nothing of their documents is kept. */
export const gazetteCandidates = pgTable("gazette_candidates", entryColumns());

const itemReference = () => text().references(() => gazetteItems.gazetteRef, { onDelete: "cascade" });

/** Calls as they were fetched, for a later reader. Awards name people, so they are fetched again. */
export const callDocuments = pgTable("call_documents", {
  gazetteRef: itemReference().primaryKey(),
  gzippedHtml: bytes().notNull(),
  pdf: bytes(),
});

/** With `holders` and `holder_corrections`, the only place for names from annexes. */
export const holderMentions = pgTable(
  "holder_mentions",
  {
    gazetteRef: itemReference().notNull(),
    position: integer().notNull(),
    rowIndex: integer(),
    name: text(),
    replaces: text(),
  },
  (table) => [primaryKey({ columns: [table.gazetteRef, table.position] })],
);

export const erasedPeople = pgTable("erased_people", { personKey: text().primaryKey() });

/** Every day whose summary has been asked for. */
export const gazetteDays = pgTable("gazette_days", {
  day: date().primaryKey(),
  hasIssue: boolean().notNull(),
  /** Issues are numbered from 1 each year. An extraordinary issue gives a day a second number. */
  firstIssue: integer(),
  lastIssue: integer(),
  /** The live gazette answered when the day was too old to gain an issue. */
  settled: boolean().notNull(),
  /** Why the last request for the summary failed. */
  fault: text(),
});

/** The staffing workbooks that have been read from the portal, so that an unchanged one is not fetched again. */
export const staffingDownloads = pgTable("staffing_downloads", {
  url: text().primaryKey(),
  etag: text(),
  lastModified: text(),
  digest: text().notNull(),
  size: integer().notNull(),
  fetchedOn: date().notNull(),
});
