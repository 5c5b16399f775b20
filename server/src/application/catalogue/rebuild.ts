// Derives the catalogue and stores it. Only what differs is written, so running it twice changes nothing.
import { inBatches, type Holder } from "@destinos/core";
import { eq, inArray, sql } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";
import { BATCH_ROWS, upsertAll, type Db } from "../../db/queries.ts";
import { gazetteMatches, holders, installation, postings, type ItemData } from "../../db/schema.ts";
import type { Problem } from "../../domain/catalogue/amendments.ts";
import {
  assembleCatalogue,
  type AssembledItem,
  type AssembledPosting,
} from "../../domain/catalogue/assemble.ts";
import { digestOf } from "../../domain/ids.ts";
import { annexWords, summaryOf } from "../../sources/gazette/summary.ts";
import type { Context } from "../ports.ts";
import { loadFacts } from "./facts.ts";
import { pagesOf } from "./pages.ts";

/** The digest of a posting that no fact supports any longer. */
const RETIRED = "retired";

function withDigest<Row extends object>(row: Row): Row & { digest: string } {
  return Object.assign(row, { digest: digestOf(JSON.stringify(row)) });
}

async function storePostings(tx: Db, fresh: readonly AssembledPosting[], now: Date): Promise<void> {
  const stored = await tx.select({ id: postings.id, digest: postings.digest }).from(postings);
  const digests = new Map(stored.map(({ id, digest }) => [id, digest]));
  for (const batch of inBatches(fresh, BATCH_ROWS)) {
    const changed = batch
      .map((posting) => withDigest({ id: posting.data.id, ...posting }))
      .filter(({ id, digest }) => digest !== digests.get(id));
    await upsertAll(
      tx,
      postings,
      postings.id,
      changed.map((row) => ({ ...row, updatedAt: now })),
    );
  }

  // Such a posting stays, inactive, for the favourites that name it.
  const supported = new Set(fresh.map(({ data }) => data.id));
  const retired = stored.filter(({ id, digest }) => digest !== RETIRED && !supported.has(id));
  const data = sql`${postings.data} || '{"active": false, "closingDays": [], "vacant": null, "vacantAsOf": null}'`;
  for (const batch of inBatches(retired, BATCH_ROWS)) {
    await tx
      .update(postings)
      .set({ data, lastCall: null, digest: RETIRED, updatedAt: now })
      .where(
        inArray(
          postings.id,
          batch.map(({ id }) => id),
        ),
      );
  }
}

function itemRow({
  item,
  postingIds,
  shownRows,
  ...derived
}: AssembledItem): typeof gazetteMatches.$inferInsert {
  const { gazetteRef, reading } = item;
  const data: ItemData = {
    ...derived,
    gazetteRef,
    kind: item.kind,
    nature: item.nature,
    publishedOn: item.publishedOn,
    title: item.title,
    summary: summaryOf(item, shownRows),
    deadlineText: item.deadlineText,
    textRead: item.unreadReason === null,
    reading,
    ministry: item.ministry,
    procedure: item.procedure,
    closingDates: item.closingDates,
    annulled: item.annulled,
    officialUrl: `https://www.boe.es/diario_boe/txt.php?id=${gazetteRef}`,
    ingestedAt: item.ingestedAt.toISOString(),
  };
  return withDigest({ gazetteRef, postingIds, data, words: annexWords(shownRows) });
}

async function storeItems(tx: Db, fresh: readonly AssembledItem[]): Promise<void> {
  const { gazetteRef, digest } = gazetteMatches;
  const stored = await tx.select({ gazetteRef, digest }).from(gazetteMatches);
  const digests = new Map(stored.map((row) => [row.gazetteRef, row.digest]));
  for (const batch of inBatches(fresh, BATCH_ROWS)) {
    const changed = batch.map(itemRow).filter((row) => row.digest !== digests.get(row.gazetteRef));
    await upsertAll(tx, gazetteMatches, gazetteRef, changed);
  }
  for (const { item } of fresh) digests.delete(item.gazetteRef);
  for (const gone of inBatches([...digests.keys()], BATCH_ROWS))
    await tx.delete(gazetteMatches).where(inArray(gazetteRef, gone));
}

async function storeHolders(tx: Db, fresh: readonly Holder[]): Promise<void> {
  const stored = new Map<string, Holder>();
  for await (const page of pagesOf(
    () => tx.select().from(holders).$dynamic(),
    holders.id,
    ({ id }) => id,
  ))
    for (const holder of page) stored.set(holder.id, holder);
  const changed = fresh.filter((holder) => !isDeepStrictEqual(holder, stored.get(holder.id)));
  await upsertAll(tx, holders, holders.id, changed);
  for (const { id } of fresh) stored.delete(id);
  for (const gone of inBatches([...stored.keys()], BATCH_ROWS))
    await tx.delete(holders).where(inArray(holders.id, gone));
}

/** Has the servers load the catalogue again once the transaction ends. The row's lock also keeps two changes apart. */
export async function announceChange(tx: Db): Promise<void> {
  await tx.update(installation).set({ catalogueVersion: sql`${installation.catalogueVersion} + 1` });
}

/** Makes a change to the facts and derives the catalogue again, all or nothing. Servers then load the result. */
export async function changeCatalogue<T = void>(
  { db, clock }: Pick<Context, "db" | "clock">,
  change?: (tx: Db) => Promise<T>,
): Promise<T> {
  return db.transaction(async (tx) => {
    await announceChange(tx);
    const result = await change?.(tx);
    const now = clock.now();
    const built = assembleCatalogue(await loadFacts(tx, now));
    await storePostings(tx, built.postings, now);
    await storeItems(tx, built.items);
    await storeHolders(tx, built.holders);
    return result as T;
  });
}

/** After an upgrade, derives the rows that an earlier release stored. */
export async function deriveIfOutdated(context: Pick<Context, "db" | "clock">): Promise<void> {
  const { db } = context;
  const outdated =
    (await db.$count(postings, eq(postings.digest, ""))) +
    (await db.$count(gazetteMatches, eq(gazetteMatches.digest, "")));
  if (outdated > 0) await changeCatalogue(context);
}

/** The rows and amendments that the operator has to look at. */
export async function catalogueProblems(db: Db, now: Date): Promise<Problem[]> {
  return assembleCatalogue(await loadFacts(db, now)).problems;
}
