import type { Citation } from "@destinos/core";
import { date, index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { owner } from "./accountTables.ts";
import { moment } from "./columns.ts";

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
