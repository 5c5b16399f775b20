import type { SourceName } from "@destinos/core";
import { bigint, integer, pgTable, text } from "drizzle-orm/pg-core";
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
