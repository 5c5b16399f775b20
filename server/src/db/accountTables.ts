// Every row about a user references `users`, and goes when the user does.
import type { Citation, Language, LedgerFact, StoreName } from "@destinos/core";
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  serial,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { moment } from "./columns.ts";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    provider: text().notNull(),
    subject: text().notNull(),
    email: text(),
    language: text().$type<Language>().notNull().default("es"),
    pushToken: text(),
    /** The digest of the session that set the push token. */
    pushSession: text(),
    emailAlerts: boolean().notNull().default(true),
    pushAlerts: boolean().notNull().default(true),
    createdAt: moment().notNull(),
  },
  (table) => [unique().on(table.provider, table.subject), index().on(table.pushToken)],
);

export const owner = () => uuid().references(() => users.id, { onDelete: "cascade" });

export const sessions = pgTable(
  "sessions",
  { tokenDigest: text().primaryKey(), userId: owner().notNull(), createdAt: moment().notNull() },
  (table) => [index().on(table.userId)],
);

export const nonces = pgTable("nonces", {
  digest: text().primaryKey(),
  deviceKey: text().notNull(),
  expiresAt: moment().notNull(),
});

export const favourites = pgTable(
  "favourites",
  {
    userId: owner().notNull(),
    postingId: text().notNull(),
    position: serial(),
    createdAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.postingId] }), index().on(table.postingId)],
);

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
  },
  (table) => [
    primaryKey({ columns: [table.store, table.id] }),
    index().on(table.userId),
    index().on(table.checkAt),
  ],
);

export const assistantUsage = pgTable(
  "assistant_usage",
  { subjectKey: text().notNull(), day: date().notNull(), count: integer().notNull(), userId: owner() },
  (table) => [primaryKey({ columns: [table.subjectKey, table.day] })],
);

export const devices = pgTable(
  "devices",
  { deviceKey: text().primaryKey(), addressKey: text(), firstSeenOn: date().notNull() },
  (table) => [index().on(table.addressKey)],
);

export const assistantMessages = pgTable(
  "assistant_messages",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    role: text().$type<"user" | "assistant">().notNull(),
    text: text().notNull(),
    citations: jsonb().$type<Pick<Citation, "type" | "id">[]>().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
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

export const alertDeliveries = pgTable(
  "alert_deliveries",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner().notNull(),
    gazetteRef: text().notNull(),
    channel: text().$type<"push" | "email">().notNull(),
    status: text().$type<"queued" | "sent" | "failed">().notNull().default("queued"),
    attempts: integer().notNull().default(0),
    sentAt: moment(),
  },
  (table) => [unique().on(table.gazetteRef, table.userId, table.channel), index().on(table.userId)],
);
