import type { LedgerFact } from "@destinos/core";
import { boolean, jsonb, pgTable, text } from "drizzle-orm/pg-core";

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
