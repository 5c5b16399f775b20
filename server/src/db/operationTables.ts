import type { LedgerFact, SourceName } from "@destinos/core";
import { boolean, integer, jsonb, pgTable, primaryKey, serial, text, bigint } from "drizzle-orm/pg-core";
import { owner } from "./accountTables.ts";
import { moment } from "./columns.ts";

export type Mode = "local" | "production";

/** One row. */
export const installation = pgTable("installation", {
  id: integer().primaryKey().default(1),
  /** The mode that it was last served in. */
  mode: text().$type<Mode>(),
  /** Grows whenever the catalogue changes, so that servers know to load it again. */
  catalogueVersion: integer().notNull().default(0),
  clockOffsetMs: bigint({ mode: "number" }).notNull().default(0),
});

/** The running servers, so that a command can wait until they show its changes. */
export const servers = pgTable("servers", {
  id: text().primaryKey(),
  catalogueVersion: integer().notNull(),
  seenAt: moment().notNull(),
});

export const sourceRuns = pgTable("source_runs", {
  name: text().$type<SourceName>().primaryKey(),
  state: text().$type<"running" | "ok" | "failed">().notNull(),
  startedAt: moment().notNull(),
  lastSuccessAt: moment(),
  detail: text().notNull(),
});

/** The pairs of call and posting that have been checked against favourites. */
export const alertedMatches = pgTable(
  "alerted_matches",
  { gazetteRef: text().notNull(), postingId: text().notNull() },
  (table) => [primaryKey({ columns: [table.gazetteRef, table.postingId] })],
);

export const localOutbox = pgTable("local_outbox", {
  id: text().primaryKey(),
  position: serial(),
  userId: owner().notNull(),
  channel: text().$type<"push" | "email">().notNull(),
  to: text().notNull(),
  subject: text().notNull(),
  text: text().notNull(),
  gazetteItemId: text(),
  sentAt: moment().notNull(),
});

export const localStoreAccounts = pgTable("local_store_accounts", {
  account: text().primaryKey(),
  trialUsed: boolean().notNull().default(false),
  subscriptionId: text(),
  facts: jsonb().$type<LedgerFact[]>().notNull().default([]),
});

/** As a real receipt does, each holds what was true when it was issued. */
export const localReceipts = pgTable("local_receipts", {
  receipt: text().primaryKey(),
  subscriptionId: text().notNull(),
  facts: jsonb().$type<LedgerFact[]>().notNull(),
});
