import { constants } from "node:os";
import { resolve } from "node:path";
import { day } from "@destinos/core";
import { InvalidArgumentError } from "commander";
import { serversCaughtUp } from "../application/catalogue/liveCatalogue.ts";
import type { Context } from "../application/ports.ts";
import { installation } from "../db/schema.ts";
import { InputError } from "../domain/errors.ts";
import { createContext } from "../infrastructure/context.ts";
import { nameOfPostgres, openDatabase, type Database } from "../infrastructure/database/connection.ts";
import { hasEmbedded } from "../infrastructure/database/embedded.ts";
import { loadReferenceFiles } from "../infrastructure/referenceFiles.ts";
import { readSettings, type Settings } from "../infrastructure/settings.ts";
import { print, printAside, stopSignal } from "./program.ts";

/** Names the database. An operator who forgot DATABASE_URL must not get a new, empty one and a report of success. */
export function commandSettings(): Settings {
  const settings = readSettings(process.env);
  const { DATABASE_URL: url } = settings;
  const folder = resolve(settings.DATA_DIR);
  if (!url && !process.env.DATA_DIR && !hasEmbedded(folder))
    throw new InputError(
      `There is no database in ${folder}. Set DATABASE_URL for PostgreSQL, or DATA_DIR for an embedded database.`,
    );
  printAside(`Database: ${url ? nameOfPostgres(url) : `embedded, in ${folder}`}`);
  return settings;
}

/** A command can be cut short anywhere, except between sending a mail and recording that it was sent. */
async function exitOnSignal({ rounds }: Context): Promise<void> {
  const signal = await stopSignal();
  await rounds.stop();
  process.exit(128 + constants.signals[signal]);
}

/** Runs a command in the mode that its database was last served in, and prints what it returns. */
export async function withContext(
  work: (context: Context, settings: Settings, database: Database) => Promise<string | void>,
): Promise<void> {
  const settings = commandSettings();
  const database = await openDatabase(settings, "command", printAside);
  try {
    const [stored] = await database.db.select().from(installation);
    const context = await createContext(
      database,
      settings,
      stored?.mode ?? (settings.DATABASE_URL ? "production" : "local"),
      print,
    );
    void exitOnSignal(context);
    await loadReferenceFiles(context);
    const report = await work(context, settings, database).finally(async () => {
      await context.rounds.ended();
      await serversCaughtUp(database.db);
    });
    if (report) print(report);
  } finally {
    await database.close();
  }
}

/** An option's parser, from a reader that gives null for bad text. */
export function argument<T>(
  read: (text: string) => T | null | undefined,
  expected: string,
): (text: string) => T {
  return (text) => {
    const value = read(text);
    if (value === null || value === undefined) throw new InvalidArgumentError(`Expected ${expected}.`);
    return value;
  };
}

export const dayArgument = argument((text) => day.safeParse(text).data, "a date as YYYY-MM-DD");

export function wholeArgument(min: number, max: number): (text: string) => number {
  return argument(
    (text) => (/^\d+$/.test(text) && +text >= min && +text <= max ? +text : null),
    `a whole number from ${min} to ${max}`,
  );
}
