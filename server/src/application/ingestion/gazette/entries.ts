// An entry is a document that a daily summary lists, with what its title says and how far its reading has got.
import { FOREIGN_MINISTRY, shiftDay } from "@destinos/core";
import { and, between, desc, eq, getTableColumns, gte, isNull, lt, or, sql, type SQL } from "drizzle-orm";
import type { Db } from "../../../db/queries.ts";
import { callDocuments, gazetteCandidates, gazetteItems } from "../../../db/schema.ts";
import { isSunday } from "../../../domain/gazetteDays.ts";
import { READER_VERSION } from "../../../domain/gazetteFacts.ts";
import { ministryOf } from "../../../domain/ministries.ts";
import { titleShowsPostAbroad } from "../../../sources/gazette/title.ts";

export type Entry = typeof gazetteCandidates.$inferSelect & {
  /** When it became one of the items that the app lists. Null until then. */
  ingestedAt: Date | null;
  hasStoredPages?: boolean;
};

/** Which entries and days one pass over the gazette covers. */
export interface Scope {
  today: string;
  since: string;
  until: string;
  /** The first day of which other departments' entries are read. */
  othersSince: string;
  /** Also the entries that this reader has read already. */
  reread?: boolean;
  /** Also the old entries that keep failing. */
  retryAll?: boolean;
}

/** An old entry that has failed for three days' runs is tried only on Sundays, when there is no issue to read. */
const WEEKLY_AFTER = { failures: 9, daysOld: 60 };

export function isForeignMinistry({ department }: Pick<Entry, "department">): boolean {
  return ministryOf(department) === FOREIGN_MINISTRY;
}

/** Any other entry is listed only once its annex shows a post abroad. */
export function isListedByTitle(entry: Entry): boolean {
  return isForeignMinistry(entry) || titleShowsPostAbroad(entry.title);
}

type EntryTable = typeof gazetteItems | typeof gazetteCandidates;

function isDue(table: EntryTable, { today, since, until, reread, retryAll }: Scope): SQL | undefined {
  const isWorthTrying = or(
    lt(table.failures, WEEKLY_AFTER.failures),
    gte(table.publishedOn, shiftDay(today, -WEEKLY_AFTER.daysOld)),
  );
  return and(
    between(table.publishedOn, since, until),
    reread ? undefined : lt(table.readerVersion, READER_VERSION),
    retryAll || isSunday(today) ? undefined : isWorthTrying,
  );
}

/** Those that need no request come first, and those that have failed most come last. Otherwise newest first. */
export function dueItems(db: Db, scope: Scope): Promise<Entry[]> {
  const { document: _, ...columns } = getTableColumns(gazetteItems);
  return db
    .select({ ...columns, hasStoredPages: sql<boolean>`${callDocuments.gazetteRef} is not null` })
    .from(gazetteItems)
    .leftJoin(callDocuments, eq(callDocuments.gazetteRef, gazetteItems.gazetteRef))
    .where(isDue(gazetteItems, scope))
    .orderBy(isNull(callDocuments.gazetteRef), gazetteItems.failures, desc(gazetteItems.publishedOn));
}

export async function dueCandidates(db: Db, scope: Scope): Promise<Entry[]> {
  const candidates = await db
    .select()
    .from(gazetteCandidates)
    .where(and(isDue(gazetteCandidates, scope), gte(gazetteCandidates.publishedOn, scope.othersSince)))
    .orderBy(gazetteCandidates.failures, desc(gazetteCandidates.publishedOn));
  return candidates.map((candidate) => ({ ...candidate, ingestedAt: null }));
}
