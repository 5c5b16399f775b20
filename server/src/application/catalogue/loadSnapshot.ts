// Loads the stored catalogue into memory. Rows that the previous snapshot already has are not fetched again.
import { setImmediate as yieldToRequests } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { inBatches, newestFirst, openUntil, type Posting } from "@destinos/core";
import { inArray } from "drizzle-orm";
import { BATCH_ROWS, type Db } from "../../db/queries.ts";
import { gazetteMatches, postings } from "../../db/schema.ts";
import { abroadFigures, type AbroadPay } from "../../domain/pay.ts";
import { loadAbroadPay, loadSalaryTable } from "../pay.ts";
import { CatalogueSnapshot, type ItemEntry, type PostingEntry, type SnapshotContent } from "./snapshot.ts";

/** Completes a fetched row's `data` as the API gives it on a day. A copy made by spreading takes several times the memory. */
export function publicPosting(
  { data, updatedAt }: Pick<typeof postings.$inferSelect, "data" | "updatedAt">,
  abroad: AbroadPay,
  today: string,
): Posting {
  const figures = abroadFigures(abroad, data.id, data);
  return Object.assign(data, figures, {
    openUntil: openUntil(data, today),
    updatedAt: updatedAt.toISOString(),
  });
}

/** The entry of each stored row, in the rows' order: the known one where its digest is the same, and else a fetched one. */
async function entriesOf<Entry extends { digest: string }>(
  stored: { key: string; digest: string }[],
  known: ReadonlyMap<string, Entry> | undefined,
  fetch: (keys: string[]) => Promise<[string, Entry][]>,
): Promise<[string, Entry][]> {
  const changed = stored.filter(({ key, digest }) => known?.get(key)?.digest !== digest);
  const fetched = new Map<string, Entry>();
  for (const batch of inBatches(changed, BATCH_ROWS))
    for (const [key, entry] of await fetch(batch.map((row) => row.key))) fetched.set(key, entry);
  return stored.map(({ key }) => [key, (fetched.get(key) ?? known?.get(key)) as Entry]);
}

async function loadPostings(
  tx: Db,
  today: string,
  known?: SnapshotContent["postings"],
): Promise<SnapshotContent["postings"]> {
  const abroad = await loadAbroadPay(tx);
  const stored = await tx
    .select({ key: postings.id, digest: postings.digest })
    .from(postings)
    .orderBy(postings.id);
  const entries = await entriesOf<PostingEntry>(stored, known, async (ids) => {
    const rows = await tx.select().from(postings).where(inArray(postings.id, ids));
    return rows.map((row) => [
      row.id,
      { posting: publicPosting(row, abroad, today), lastCall: row.lastCall, digest: row.digest },
    ]);
  });
  // The operator's indemnities are no part of a row's digest.
  const withIndemnity = (entry: PostingEntry): PostingEntry => {
    const figures = abroadFigures(abroad, entry.posting.id, entry.posting);
    const isSame = Object.entries(figures).every(
      ([name, value]) => entry.posting[name as keyof Posting] === value,
    );
    return isSame ? entry : { ...entry, posting: { ...entry.posting, ...figures } };
  };
  return new Map(entries.map(([id, entry]) => [id, withIndemnity(entry)]));
}

async function loadItems(tx: Db, known?: SnapshotContent["items"]): Promise<SnapshotContent["items"]> {
  const { gazetteRef, digest } = gazetteMatches;
  const stored = await tx.select({ key: gazetteRef, digest }).from(gazetteMatches);
  const entries = await entriesOf<ItemEntry>(stored, known, async (references) => {
    const rows = await tx.select().from(gazetteMatches).where(inArray(gazetteRef, references));
    return rows.map(({ data, postingIds, words, digest }) => [
      data.gazetteRef,
      { item: Object.assign(data, { matchedPostingIds: postingIds, closesOn: null }), words, digest },
    ]);
  });
  return new Map(entries.sort(([, a], [, b]) => newestFirst(a.item, b.item)));
}

function hasSameEntries<Entry>(a: ReadonlyMap<string, Entry>, b: ReadonlyMap<string, Entry>): boolean {
  return a.size === b.size && [...a].every(([key, entry]) => b.get(key) === entry);
}

/** Loads and indexes in small steps, so that requests are answered from the previous snapshot meanwhile. */
export async function loadSnapshot(
  db: Db,
  today: string,
  previous?: CatalogueSnapshot,
): Promise<CatalogueSnapshot> {
  const known = previous?.content;
  const content = await db.transaction(
    async (tx) => ({
      postings: await loadPostings(tx, today, known?.postings),
      items: await loadItems(tx, known?.items),
      salaryTable: await loadSalaryTable(tx),
    }),
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );
  const isUnchanged =
    known &&
    hasSameEntries(content.postings, known.postings) &&
    hasSameEntries(content.items, known.items) &&
    isDeepStrictEqual(content.salaryTable, known.salaryTable);
  if (isUnchanged) {
    // The change was to something that a snapshot does not hold, such as city figures or job offers.
    previous.edition = {};
    return previous;
  }

  const snapshot = new CatalogueSnapshot(content);
  await snapshot.postingSearch.prepare(yieldToRequests);
  for (const batch of inBatches([...content.items.values()], 50)) {
    await yieldToRequests();
    for (const entry of batch) snapshot.addItem(entry);
  }
  snapshot.turnTo(today);
  return snapshot;
}
