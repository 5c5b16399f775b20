import { groupBy, inBatches, madridDay } from "@destinos/core";
import { inArray, sql } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";
import { BATCH_ROWS, upsertAll, type Db } from "../../db/queries.ts";
import * as tables from "../../db/schema.ts";
import { assembleCatalogue, type CatalogueFacts } from "../../domain/catalogue/assemble.ts";
import { directoryOf, type StaffingList } from "../../domain/catalogue/sightings.ts";
import type { MissionDirectory } from "../../domain/missions.ts";
import type { Context } from "../ports.ts";

const {
  gazetteItems,
  gazetteMatches,
  holderMentions,
  holders,
  installation,
  postings,
  staffingLists,
  units,
} = tables;

export const loadUnits = (db: Db) => db.select().from(units).orderBy(units.unitCode);
const loadLists = (db: Db): Promise<StaffingList[]> =>
  db.select().from(staffingLists).orderBy(staffingLists.asOf, staffingLists.id);

export async function loadDirectory(db: Db): Promise<MissionDirectory> {
  return directoryOf(await loadUnits(db), await loadLists(db));
}

export async function loadFacts(db: Db, now: Date): Promise<CatalogueFacts> {
  const mentions = groupBy(
    await db.select().from(holderMentions).orderBy(holderMentions.position),
    (mention) => mention.gazetteRef,
  );
  const items = await db.select().from(gazetteItems);
  return {
    today: madridDay(now),
    units: await loadUnits(db),
    lists: await loadLists(db),
    items: items.map((item) => ({ ...item, mentions: mentions.get(item.gazetteRef) ?? [] })),
    stored: await db.select({ key: postings.key, data: postings.data }).from(postings),
    links: await db.select().from(tables.linkCorrections).orderBy(tables.linkCorrections.postingId),
    modules: new Map((await db.select().from(tables.modules)).map((row) => [row.target, row.monthlyCents])),
    corrections: new Map(
      (await db.select().from(tables.postingCorrections)).map((row) => [row.postingId, row.fields]),
    ),
    holderCorrections: new Map(
      (await db.select().from(tables.holderCorrections)).map((row) => [row.holderId, row.fields]),
    ),
  };
}

function changed<Row>(fresh: Row[], stored: Row[], keyOf: (row: Row) => string): Row[] {
  const known = new Map(stored.map((row) => [keyOf(row), row]));
  return fresh.filter((row) => !isDeepStrictEqual(row, known.get(keyOf(row))));
}

/** Writes only what differs, so that running it twice changes nothing. */
async function rebuild(tx: Db, now: Date): Promise<void> {
  const facts = await loadFacts(tx, now);
  const built = assembleCatalogue(facts);
  const newPostings = changed(built.postings, facts.stored, ({ key }) => key);
  await upsertAll(
    tx,
    postings,
    postings.id,
    newPostings.map((posting) => ({ ...posting, id: posting.data.id, updatedAt: now })),
  );
  await upsertAll(
    tx,
    gazetteMatches,
    gazetteMatches.gazetteRef,
    changed(built.items, await tx.select().from(gazetteMatches), (item) => item.gazetteRef),
  );

  const storedHolders = await tx.select().from(holders);
  const kept = new Set(built.holders.map(({ id }) => id));
  for (const ids of inBatches(
    storedHolders.map(({ id }) => id).filter((id) => !kept.has(id)),
    BATCH_ROWS,
  ))
    await tx.delete(holders).where(inArray(holders.id, ids));
  await upsertAll(
    tx,
    holders,
    holders.id,
    changed(built.holders, storedHolders, ({ id }) => id),
  );
}

/** Makes a change to the facts and derives the catalogue again, all or nothing. Servers then load the result. */
export async function changeCatalogue<T = void>(
  { db, clock }: Context,
  change?: (tx: Db) => Promise<T>,
): Promise<T> {
  return db.transaction(async (tx) => {
    // The row's lock also keeps two rebuilds apart.
    await tx.update(installation).set({ catalogueVersion: sql`${installation.catalogueVersion} + 1` });
    const result = await change?.(tx);
    await rebuild(tx, clock.now());
    return result as T;
  });
}
