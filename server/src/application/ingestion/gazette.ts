import { madridDay, shiftDay } from "@destinos/core";
import { and, between, desc, eq, inArray, isNotNull, isNull, or } from "drizzle-orm";
import { gazetteItems, settledDays } from "../../db/schema.ts";
import { InputError, reasonOf, SourceDown } from "../../domain/errors.ts";
import { parseDailySummary, type SummaryItem } from "../../sources/gazette/dailySummary.ts";
import { sendAlerts } from "../alerts/sendAlerts.ts";
import { changeCatalogue } from "../catalogue/rebuild.ts";
import type { Context } from "../ports.ts";
import { newestItemDay, readItemPage, storeNewItems, type StoredItem } from "./gazetteItems.ts";
import type { GazetteSource } from "./ports.ts";
import { recordRun } from "./sourceRuns.ts";

export interface GazetteRange {
  since?: string;
  until?: string;
  /** Read pages again even if they were read before. */
  reread?: boolean;
}

const FIRST_DAY = "2012-01-01";
/** An extraordinary issue can be added to a day already read, so recent days are read again. */
const RECENT_DAYS = 7;
const FAILURES_IN_A_ROW = 3;
const FIRST_PUBLICATION_MS = 5000;

/** Newest first. Without `since`, the live gazette's settled days are skipped, so a backfill resumes where it stopped. */
async function daysToRead(
  { db }: Context,
  source: GazetteSource,
  { since, until }: GazetteRange,
  today: string,
): Promise<string[]> {
  if (source.savedDays)
    return (await source.savedDays())
      .filter((day) => day >= (since ?? day) && day <= (until ?? day))
      .sort()
      .reverse();
  const settled = new Set(since ? [] : (await db.select().from(settledDays)).map(({ day }) => day));
  const days: string[] = [];
  for (let day = until && until < today ? until : today; day >= (since ?? FIRST_DAY); day = shiftDay(day, -1))
    if (!settled.has(day)) days.push(day);
  return days;
}

/** A gazette that has moved answers as a day with no issue does. Its days since the newest known item stay to be read. */
async function doubtEmptyDays({ db }: Context, days: string[]): Promise<void> {
  const newest = (await newestItemDay(db)) ?? "";
  const doubtful = days.filter((day) => day > newest);
  await db.delete(settledDays).where(inArray(settledDays.day, doubtful));
}

async function publish(context: Context): Promise<void> {
  await changeCatalogue(context);
  await sendAlerts(context);
}

async function readDays(context: Context, source: GazetteSource, range: GazetteRange): Promise<string> {
  const { db, log } = context;
  const today = madridDay(context.clock.now());
  const days = await daysToRead(context, source, range, today);
  const inRange = between(gazetteItems.publishedOn, range.since ?? "0001-01-01", range.until ?? "9999-12-31");
  const hasPage = or(isNull(gazetteItems.office), eq(gazetteItems.nature, "correction"));
  const toRetry = await db
    .select()
    .from(gazetteItems)
    .where(range.reread ? and(inRange, hasPage) : isNotNull(gazetteItems.unreadReason))
    .orderBy(desc(gazetteItems.publishedOn));

  const faults: string[] = [];
  const counts = { issues: 0, items: 0, read: 0, unread: 0, failed: 0 };
  let failuresInARow = 0;
  const readPages = async (items: StoredItem[]): Promise<void> => {
    for (const item of items) {
      // Once the pages are down, the rest wait for the next run.
      const outcome =
        failuresInARow >= FAILURES_IN_A_ROW ? "failed" : await readItemPage(context, source, item);
      failuresInARow = outcome === "failed" ? failuresInARow + 1 : 0;
      counts[outcome]++;
    }
  };

  const started = performance.now();
  let publishAfter = FIRST_PUBLICATION_MS;
  let daysDown = 0;
  for (const [index, day] of days.entries()) {
    let listed: SummaryItem[];
    try {
      const json = await source.summary(day);
      listed = json === null ? [] : parseDailySummary(json);
      counts.issues += Number(json !== null);
      daysDown = 0;
    } catch (error) {
      faults.push(`${day}: ${reasonOf(error)}`);
      if (error instanceof SourceDown && ++daysDown >= FAILURES_IN_A_ROW) break;
      continue;
    }
    const fresh = await storeNewItems(context, day, listed);
    counts.items += fresh.length;
    await readPages(fresh.filter((item) => item.unreadReason));
    if (!source.savedDays && day < shiftDay(today, -RECENT_DAYS))
      await db.insert(settledDays).values({ day }).onConflictDoNothing();

    // A long backfill shows its results as it goes, at growing intervals.
    if (performance.now() - started > publishAfter) {
      log(`gazette: ${index + 1} of ${days.length} days read, back to ${day}; ${counts.items} new items`);
      if (!source.savedDays) await publish(context);
      publishAfter += source.savedDays ? FIRST_PUBLICATION_MS : Math.min(publishAfter, 120_000);
    }
  }
  if (counts.issues === 0) await doubtEmptyDays(context, days);
  if (daysDown < FAILURES_IN_A_ROW) await readPages(toRetry);
  await publish(context);

  if (faults.length > 0)
    throw new InputError(
      `${faults.length} of the gazette's days could not be read, and will be tried again. ${faults.slice(0, 3).join("; ")}`,
    );
  return `${days.length} days, ${counts.items} new items, ${counts.read} pages read, ${counts.unread + counts.failed} still unread`;
}

/** Reads the gazette, updates the catalogue and attempts the alerts. */
export async function ingestGazette(
  context: Context,
  source: GazetteSource,
  range: GazetteRange = {},
): Promise<void> {
  await recordRun(context, "gazette", () => readDays(context, source, range));
}
