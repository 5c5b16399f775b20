// Every row about a user references `users`, and goes when the user does.
import type { Language, LedgerFact, OidcProvider, StoreName } from "@destinos/core";
import { boolean, index, jsonb, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { moment } from "./columns.ts";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    provider: text().notNull(),
    subject: text().notNull(),
    email: text(),
    language: text().$type<Language>().notNull().default("es"),
    emailAlerts: boolean().notNull().default(true),
    pushAlerts: boolean().notNull().default(true),
    callAlerts: boolean().notNull().default(true),
    reminderAlerts: boolean().notNull().default(true),
    resultAlerts: boolean().notNull().default(true),
    /** The secret in the unsubscribe link of the user's mail. */
    unsubscribeToken: uuid().notNull().defaultRandom().unique(),
    createdAt: moment().notNull(),
  },
  (table) => [unique().on(table.provider, table.subject)],
);

export const owner = () => uuid().references(() => users.id, { onDelete: "cascade" });

export const sessions = pgTable(
  "sessions",
  { tokenDigest: text().primaryKey(), userId: owner().notNull(), createdAt: moment().notNull() },
  (table) => [index().on(table.userId)],
);

/** Sessions that deleted their account, so that a phone that lost the reply can still be told. */
export const deletedSessions = pgTable("deleted_sessions", {
  tokenDigest: text().primaryKey(),
  deletedAt: moment().notNull(),
});

/** A sign-in provider's refresh tokens. One whose user is gone waits here until the provider has revoked it. */
export const providerTokens = pgTable(
  "provider_tokens",
  {
    provider: text().$type<OidcProvider>().notNull(),
    clientId: text().notNull(),
    subjectDigest: text().notNull(),
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** Of no use without the private key, which is not in the database. */
    refreshToken: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subjectDigest, table.clientId] }), index().on(table.userId)],
);

export const nonces = pgTable("nonces", {
  digest: text().primaryKey(),
  deviceKey: text().notNull(),
  expiresAt: moment().notNull(),
});

/** The ledger. A store's subscription outlives its owner's account, so that it can be restored. */
export const subscriptions = pgTable(
  "subscriptions",
  {
    store: text().$type<StoreName | "operator">().notNull(),
    id: text().notNull(),
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    facts: jsonb().$type<LedgerFact[]>().notNull(),
    /** Derived from the facts, for queries over many users. */
    accessUntil: moment().notNull(),
    /** When to ask the store again; null when nothing more can happen. */
    checkAt: moment(),
    /** Why the last look-up or acknowledgement failed, and since when they have been failing. */
    fault: text(),
    faultSince: moment(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.id] }),
    index().on(table.userId),
    index().on(table.checkAt),
  ],
);

export const supportTickets = pgTable("support_tickets", {
  id: uuid().primaryKey().defaultRandom(),
  userId: owner().notNull(),
  subject: text().notNull(),
  message: text().notNull(),
  priority: boolean().notNull(),
  status: text().$type<"open" | "answered" | "closed">().notNull().default("open"),
  createdAt: moment().notNull(),
});
