// Stage 1: which days to ask for, and which new entries their summaries list.
import { shiftDay } from "@destinos/core";
import { isAnyOf } from "../../../db/bulk.ts";
import type { Db } from "../../../db/queries.ts";
import { gazetteCandidates, gazetteDays, gazetteItems } from "../../../db/schema.ts";
import { reasonOf, SourceDown } from "../../../domain/errors.ts";
import { holesIn } from "../../../domain/gazetteDays.ts";
import { parseDailySummary, type SummaryItem } from "../../../sources/gazette/dailySummary.ts";
import { hasStatePosts, readTitle } from "../../../sources/gazette/title.ts";
import type { GazetteSource } from "../ports.ts";
import { isForeignMinistry, type Entry, type Scope } from "./entries.ts";

export type Day = typeof gazetteDays.$inferSelect;

export interface ListedDay {
  day: Day;
  entries: Entry[];
  isSourceDown: boolean;
}

/** An extraordinary issue can be added to a day already read, so recent days are read again. */
export const RECENT_DAYS = 7;

const NEVER_ASKED = { hasIssue: false, firstIssue: null, lastIssue: null, settled: false, fault: null };

/** Newest first. Settled days are skipped unless they lie in a hole, so a backfill resumes where it stopped. */
export async function daysToList(
  db: Db,
  source: GazetteSource,
  { since, until, today }: Scope,
  skipSettled: boolean,
): Promise<Day[]> {
  const stored = await db.select().from(gazetteDays);
  const known = new Map(stored.map((row) => [row.day, row]));
  const rowOf = (day: string): Day => known.get(day) ?? { day, ...NEVER_ASKED };
  if (source.savedDays) {
    const saved = await source.savedDays();
    return saved
      .filter((day) => day >= since && day <= until)
      .sort()
      .reverse()
      .map(rowOf);
  }

  const holes = holesIn(stored, today);
  const isDone = ({ day, settled, fault }: Day): boolean =>
    settled && !fault && !holes.some(({ from, to }) => day >= from && day <= to);
  const days: Day[] = [];
  for (let day = until < today ? until : today; day >= since; day = shiftDay(day, -1)) days.push(rowOf(day));
  return skipSettled ? days.filter((day) => !isDone(day)) : days;
}

/** Null for what this product does not take. */
function entryOf(item: SummaryItem, publishedOn: string, { othersSince }: Scope): Entry | null {
  const isForeign = isForeignMinistry(item);
  if (!isForeign && (publishedOn < othersSince || !hasStatePosts(item.department))) return null;
  const title = readTitle(item.title, publishedOn);
  // Heads of mission are the foreign ministry's. Another department's decrees name soldiers and the like.
  if (!title || (title.office && !isForeign)) return null;
  const { person: _, ...facts } = title;
  return {
    ...item,
    ...facts,
    publishedOn,
    reading: "unread",
    readerVersion: 0,
    unreadReason: "not fetched yet",
    failures: 0,
    ingestedAt: null,
  };
}

export async function listDay(source: GazetteSource, known: Day, scope: Scope): Promise<ListedDay> {
  const { day } = known;
  // A saved summary may be shortened, so only the live gazette settles a day.
  const isFinal = !source.savedDays && day < shiftDay(scope.today, -RECENT_DAYS);
  try {
    const json = await source.summary(day);
    if (json === null) {
      // An issue that was there before is not forgotten, and its day is asked for again.
      const settled = known.hasIssue ? known.settled : isFinal;
      return { day: { ...known, settled, fault: null }, entries: [], isSourceDown: false };
    }
    const { issueNumbers, items } = parseDailySummary(json);
    return {
      day: {
        day,
        hasIssue: true,
        firstIssue: issueNumbers[0] ?? null,
        lastIssue: issueNumbers.at(-1) ?? null,
        settled: known.settled || isFinal,
        fault: null,
      },
      entries: items.flatMap((item) => entryOf(item, day, scope) ?? []),
      isSourceDown: false,
    };
  } catch (error) {
    return {
      day: { ...known, fault: reasonOf(error) },
      entries: [],
      isSourceDown: error instanceof SourceDown,
    };
  }
}

/** The entries that are not stored yet, each once. */
export async function onlyNew(db: Db, entries: Entry[]): Promise<Entry[]> {
  const fresh = new Map(entries.map((entry) => [entry.gazetteRef, entry]));
  for (const table of [gazetteItems, gazetteCandidates]) {
    if (fresh.size === 0) break;
    const stored = await db
      .select({ gazetteRef: table.gazetteRef })
      .from(table)
      .where(isAnyOf(table.gazetteRef, [...fresh.keys()]));
    for (const { gazetteRef } of stored) fresh.delete(gazetteRef);
  }
  return [...fresh.values()];
}
