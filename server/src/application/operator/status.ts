import { madridDay, yearOf } from "@destinos/core";
import { count, desc, eq, max, ne } from "drizzle-orm";
import type { Db } from "../../db/queries.ts";
import {
  gazetteCandidates,
  gazetteItems,
  holders,
  postings,
  salaryTables,
  sourceRuns,
} from "../../db/schema.ts";
import type { Problem } from "../../domain/catalogue/amendments.ts";
import { outboxStatus } from "../alerts/outboxStatus.ts";
import { catalogueProblems } from "../catalogue/rebuild.ts";
import type { Context } from "../ports.ts";
import { faultsOf, itemsNotWhole } from "./faults.ts";

export interface Status {
  totals: Record<string, number>;
  runs: (typeof sourceRuns.$inferSelect)[];
  faults: string[];
  /** Worth knowing, but no fault. */
  notes: string[];
  unreadPages: Problem[];
  partlyRead: Problem[];
  unmatchedRows: Problem[];
  /** Other departments' entries that are not listed, but could still hide a post abroad. */
  unsearched: Problem[];
}

async function unsearchedCandidates(db: Db): Promise<Problem[]> {
  const { gazetteRef, unreadReason, reading, publishedOn } = gazetteCandidates;
  const candidates = await db
    .select({ gazetteRef, unreadReason })
    .from(gazetteCandidates)
    .where(ne(reading, "whole"))
    .orderBy(desc(publishedOn), gazetteRef);
  return candidates.map((row) => ({ gazetteRef: row.gazetteRef, text: row.unreadReason ?? "partly read" }));
}

export async function statusOf(context: Context): Promise<Status> {
  const { db, clock } = context;
  const year = yearOf(madridDay(clock.now()));
  const [pay] = await db.select({ year: max(salaryTables.year) }).from(salaryTables);
  const kinds = await db
    .select({ kind: gazetteItems.kind, total: count() })
    .from(gazetteItems)
    .groupBy(gazetteItems.kind)
    .orderBy(gazetteItems.kind);
  const outbox = await outboxStatus(context);
  return {
    totals: {
      postings: await db.$count(postings),
      ...Object.fromEntries(kinds.map(({ kind, total }) => [`${kind}s`, total])),
      holders: await db.$count(holders),
      ...outbox.totals,
    },
    runs: await db.select().from(sourceRuns).orderBy(sourceRuns.name),
    faults: await faultsOf(context),
    notes: [...((pay?.year ?? 0) < year ? [`pay: no table for ${year} yet`] : []), ...outbox.notes],
    unreadPages: await itemsNotWhole(db, ne(gazetteItems.reading, "partial")),
    partlyRead: await itemsNotWhole(db, eq(gazetteItems.reading, "partial")),
    unmatchedRows: (await catalogueProblems(db, clock.now())).reverse(),
    unsearched: await unsearchedCandidates(db),
  };
}
