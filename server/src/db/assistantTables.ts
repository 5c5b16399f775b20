import type { Citation, Reply } from "@destinos/core";
import {
  bigserial,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import type { Question } from "../domain/questions/question.ts";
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
    // The rest is set on answers only.
    /** The account, or a guest's device. */
    askerKey: text(),
    /** Orders answers that were given in the same instant. */
    position: bigserial({ mode: "number" }),
    requestKey: text(),
    /** The reply less its text, which is kept once so that erasing a holder's name reaches it. */
    reply: jsonb().$type<Omit<Reply, "text">>(),
    /** What a follow-up question builds on. */
    understood: jsonb().$type<Question>(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.askerKey, table.position),
    uniqueIndex().on(table.requestKey),
    index().on(table.createdAt),
  ],
);
