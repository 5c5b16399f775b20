import { index, integer, pgTable, primaryKey, serial, text, unique, uuid } from "drizzle-orm/pg-core";
import { owner } from "./accountTables.ts";
import { moment } from "./columns.ts";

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
