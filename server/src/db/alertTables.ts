import type { AlertKindName, Channel } from "@destinos/core";
import { isNotNull, sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  serial,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { owner, sessions } from "./accountTables.ts";
import { moment } from "./columns.ts";

export const savedSearches = pgTable(
  "saved_searches",
  {
    id: uuid().primaryKey().defaultRandom(),
    position: serial(),
    userId: owner().notNull(),
    name: text().notNull(),
    /** A `PostingFilter` as JSON. It is text because jsonb refuses some strings that a user can type. */
    filter: text().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The pairs of call and posting that have been checked against favourites and saved searches. */
export const alertedMatches = pgTable(
  "alerted_matches",
  { gazetteRef: text().notNull(), postingId: text().notNull() },
  (table) => [primaryKey({ columns: [table.gazetteRef, table.postingId] })],
);

/** Who wanted which of a call's posts when the call was matched, whether or not they had GO. */
export const follows = pgTable(
  "follows",
  {
    gazetteRef: text().notNull(),
    userId: owner().notNull(),
    /** Null where the posts were favourites. */
    searchId: uuid().references(() => savedSearches.id, { onDelete: "cascade" }),
    postingIds: text().array().notNull(),
  },
  (table) => [index().on(table.gazetteRef), index().on(table.userId), index().on(table.searchId)],
);

/** What each user has been told. A row here is why nobody is told twice. */
export const alerts = pgTable(
  "alerts",
  {
    userId: owner().notNull(),
    kind: text().$type<AlertKindName>().notNull(),
    gazetteRef: text().notNull(),
    postingIds: text().array().notNull(),
    raisedAt: moment().notNull(),
    /** The user had this kind switched off, so nothing was sent. */
    silent: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind, table.gazetteRef] })],
);

export const outbox = pgTable(
  "outbox",
  {
    id: uuid().primaryKey().defaultRandom(),
    position: serial(),
    kind: text().notNull(),
    /** What the message is about, such as a gazette reference. A repeat has the same one. */
    key: text().notNull(),
    userId: owner(),
    /** Only for mail to someone who is no user. */
    address: text(),
    channel: text().$type<Channel>().notNull(),
    subject: text().notNull(),
    text: text().notNull(),
    /** Set for an alert, and for nothing else. */
    gazetteItemId: text(),
    dueAt: moment().notNull(),
    expiresAt: moment().notNull(),
    /** `refused`: the sender gave up. `failed`: tried until it expired. `dropped`: no longer wanted. */
    status: text().$type<"queued" | "sent" | "refused" | "failed" | "dropped">().notNull().default("queued"),
    attempts: integer().notNull().default(0),
    triedAt: moment(),
    /** Why the last attempt did not send it. */
    reason: text(),
    heldBy: uuid(),
    heldUntil: moment(),
  },
  (table) => [
    unique().on(table.kind, table.key, table.userId, table.channel).nullsNotDistinct(),
    index().on(table.userId),
    index().on(table.expiresAt),
    index()
      .on(table.channel)
      .where(sql`${table.status} = 'queued'`),
    index().on(table.heldBy).where(isNotNull(table.heldBy)),
  ],
);

/** A phone gets pushes for as long as the session that registered it lasts. */
export const phones = pgTable(
  "phones",
  {
    token: text().primaryKey(),
    position: serial(),
    userId: owner().notNull(),
    session: text()
      .notNull()
      .references(() => sessions.tokenDigest, { onDelete: "cascade" }),
    deviceKey: text(),
  },
  (table) => [index().on(table.userId), index().on(table.session)],
);

/** The pushes that each phone can collect. */
export const mailboxes = pgTable(
  "mailboxes",
  {
    token: text()
      .notNull()
      .references(() => phones.token, { onDelete: "cascade" }),
    messageId: uuid()
      .notNull()
      .references(() => outbox.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.token, table.messageId] }), index().on(table.messageId)],
);

export const localOutbox = pgTable(
  "local_outbox",
  {
    id: text().notNull(),
    position: serial(),
    userId: owner(),
    channel: text().$type<Channel>().notNull(),
    kind: text().notNull(),
    to: text().notNull(),
    subject: text().notNull(),
    text: text().notNull(),
    gazetteItemId: text(),
    sentAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.id, table.to] })],
);
