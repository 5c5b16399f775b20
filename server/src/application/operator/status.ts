import { madridDay, shiftDay, yearOf } from "@destinos/core";
import { count, desc, isNotNull, max } from "drizzle-orm";
import { gazetteItems, holders, postings, salaryTables, sourceRuns, staffingLists } from "../../db/schema.ts";
import type { Problem } from "../../domain/catalogue/amendments.ts";
import { assembleCatalogue } from "../../domain/catalogue/assemble.ts";
import { outboxStatus } from "../alerts/outboxStatus.ts";
import { loadFacts } from "../catalogue/rebuild.ts";
import { newestItemDay } from "../ingestion/gazetteItems.ts";
import type { Context } from "../ports.ts";

const SILENT_DAYS = { run: 3, gazette: 21, staffing: 200 };

export interface Status {
  totals: Record<string, number>;
  runs: (typeof sourceRuns.$inferSelect)[];
  silent: string[];
  unreadPages: Problem[];
  unmatchedRows: Problem[];
}

export async function statusOf(context: Context): Promise<Status> {
  const { db, clock } = context;
  const today = madridDay(clock.now());
  const runs = await db.select().from(sourceRuns).orderBy(sourceRuns.name);
  const [newestList] = await db.select({ day: max(staffingLists.asOf) }).from(staffingLists);
  const [pay] = await db.select({ year: max(salaryTables.year) }).from(salaryTables);
  const silentSince = (what: string, day: string | null | undefined, days: number): string[] =>
    day && day >= shiftDay(today, -days) ? [] : [`${what} ${day ? `since ${day}` : "yet"}`];

  const kinds = await db
    .select({ kind: gazetteItems.kind, total: count() })
    .from(gazetteItems)
    .groupBy(gazetteItems.kind)
    .orderBy(gazetteItems.kind);
  const unread = await db
    .select({ gazetteRef: gazetteItems.gazetteRef, text: gazetteItems.unreadReason })
    .from(gazetteItems)
    .where(isNotNull(gazetteItems.unreadReason))
    .orderBy(desc(gazetteItems.publishedOn));
  return {
    totals: {
      postings: await db.$count(postings),
      ...Object.fromEntries(kinds.map(({ kind, total }) => [`${kind}s`, total])),
      holders: await db.$count(holders),
      ...(await outboxStatus(context)).totals,
    },
    runs,
    silent: [
      ...runs.flatMap(({ name, lastSuccessAt }) =>
        silentSince(`${name}: no successful run`, lastSuccessAt && madridDay(lastSuccessAt), SILENT_DAYS.run),
      ),
      ...silentSince("gazette: no item", await newestItemDay(db), SILENT_DAYS.gazette),
      ...silentSince("staffing: no new list", newestList?.day, SILENT_DAYS.staffing),
      ...((pay?.year ?? 0) < yearOf(today) ? [`pay: no table for ${yearOf(today)} yet`] : []),
    ],
    unreadPages: unread.map(({ gazetteRef, text }) => ({ gazetteRef, text: text ?? "" })),
    unmatchedRows: assembleCatalogue(await loadFacts(db, clock.now())).problems.reverse(),
  };
}
