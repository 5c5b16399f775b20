// What needs the operator: `status --check` fails on it, and it is mailed once a day.
import { madridDay, shiftDay } from "@destinos/core";
import { millisecondsInDay } from "date-fns/constants";
import { and, desc, eq, gte, max, ne, or, sql, type SQL } from "drizzle-orm";
import type { Db } from "../../db/queries.ts";
import { gazetteDays, gazetteItems, gazetteMatches, sourceRuns, staffingLists } from "../../db/schema.ts";
import type { Problem } from "../../domain/catalogue/amendments.ts";
import { describeHole, holesIn } from "../../domain/gazetteDays.ts";
import { mailOperator } from "../alerts/operatorMail.ts";
import { outboxStatus } from "../alerts/outboxStatus.ts";
import { storeFaults } from "../billing/storeFaults.ts";
import type { Context } from "../ports.ts";

const SILENT_DAYS = { run: 3, gazette: 21, staffing: 200 };
/** A call that was not read whole may have no closing date, so it counts as open for this long. */
const RECENT_CALL_DAYS = 30;
const LINES_IN_MAIL = 50;
/** A killed run stays recorded as running, so one is believed for a day at most. */
const LONGEST_RUN_MS = millisecondsInDay;

async function silentSources(db: Db, today: string): Promise<string[]> {
  const silentSince = (what: string, day: string | null | undefined, days: number): string[] =>
    day && day >= shiftDay(today, -days) ? [] : [`${what} ${day ? `since ${day}` : "yet"}`];
  const runs = await db.select().from(sourceRuns).orderBy(sourceRuns.name);
  const [newestItem] = await db.select({ day: max(gazetteItems.publishedOn) }).from(gazetteItems);
  const [newestList] = await db.select({ day: max(staffingLists.asOf) }).from(staffingLists);
  return [
    ...runs.flatMap(({ name, state, detail, startedAt, lastSuccessAt }) => {
      if (state === "failed") return [`${name}: the last run failed. ${detail}`];
      // The first run takes hours, and counts from its start.
      return silentSince(
        `${name}: no successful run`,
        madridDay(lastSuccessAt ?? startedAt),
        SILENT_DAYS.run,
      );
    }),
    ...silentSince("gazette: no item", newestItem?.day, SILENT_DAYS.gazette),
    ...silentSince("staffing: no new list", newestList?.day, SILENT_DAYS.staffing),
  ];
}

async function missingDays(db: Db, today: string): Promise<string[]> {
  const days = await db.select().from(gazetteDays).orderBy(desc(gazetteDays.day));
  return [
    ...holesIn(days, today).reverse().map(describeHole),
    ...days.flatMap(({ day, fault }) => (fault ? `the summary of ${day} is unread: ${fault}` : [])),
  ].map((line) => `gazette: ${line}`);
}

/** The items not read whole, newest first, each with the reason. */
export async function itemsNotWhole(db: Db, condition: SQL | undefined): Promise<Problem[]> {
  const items = await db
    .select({
      gazetteRef: gazetteItems.gazetteRef,
      unreadReason: gazetteItems.unreadReason,
      problems: sql<string[] | null>`${gazetteItems.document} -> 'problems'`,
    })
    .from(gazetteItems)
    .leftJoin(gazetteMatches, eq(gazetteMatches.gazetteRef, gazetteItems.gazetteRef))
    .where(and(ne(gazetteItems.reading, "whole"), condition))
    .orderBy(desc(gazetteItems.publishedOn), gazetteItems.gazetteRef);
  return items.map(({ gazetteRef, unreadReason, problems }) => ({
    gazetteRef,
    text: unreadReason ?? (problems ?? []).join("; "),
  }));
}

async function partlyReadCalls(db: Db, today: string): Promise<string[]> {
  const isRecent = gte(gazetteItems.publishedOn, shiftDay(today, -RECENT_CALL_DAYS));
  const isOpen = sql`${gazetteMatches.data} -> 'closingDates' -> -1 ->> 'day' >= ${today}`;
  const calls = await itemsNotWhole(db, and(eq(gazetteItems.kind, "call"), or(isRecent, isOpen)));
  return calls.map(
    ({ gazetteRef, text }) => `${gazetteRef}, an open or recent call, is partly read: ${text}`,
  );
}

/** One line for each fault. Empty when all is well. */
export async function faultsOf(context: Context): Promise<string[]> {
  const { db, clock } = context;
  const today = madridDay(clock.now());
  return [
    ...(await silentSources(db, today)),
    ...(await outboxStatus(context)).faults,
    ...(await storeFaults(context)),
    ...(await partlyReadCalls(db, today)),
    ...(await missingDays(db, today)),
  ];
}

/**
 * Until a source has been tried, the operator is still installing. A run under way, in any process, may be
 * about to mend the faults, and tells the operator itself when it ends.
 */
async function isTooSoonToTell({ db, clock }: Context): Promise<boolean> {
  const runs = await db.select().from(sourceRuns);
  const isUnderWay = ({ state, startedAt }: (typeof runs)[number]): boolean =>
    state === "running" && clock.now().getTime() - startedAt.getTime() < LONGEST_RUN_MS;
  return runs.length === 0 || runs.some(isUnderWay);
}

/** Call it as often as you like: the outbox takes one such mail a day. */
export async function notifyOperator(context: Context): Promise<void> {
  if (!context.operator.email || (await isTooSoonToTell(context))) return;
  const faults = await faultsOf(context);
  if (faults.length === 0) return;
  await mailOperator(context, {
    day: madridDay(context.clock.now()),
    subject: `Destinos needs attention: ${faults.length} ${faults.length === 1 ? "fault" : "faults"}`,
    text: [
      ...faults.slice(0, LINES_IN_MAIL).map((fault) => `- ${fault}`),
      "",
      '"destinos-admin status --all" lists everything. This mail comes once a day while a fault lasts.',
    ].join("\n"),
  });
}
