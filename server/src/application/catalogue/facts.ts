// Reads everything that the catalogue is derived from.
import { groupBy, inBatches, madridDay } from "@destinos/core";
import { between, sql } from "drizzle-orm";
import { BATCH_ROWS, type Db } from "../../db/queries.ts";
import * as tables from "../../db/schema.ts";
import type { CatalogueFacts } from "../../domain/catalogue/assemble.ts";
import { directoryOf } from "../../domain/catalogue/sightings.ts";
import type { StoredItem } from "../../domain/catalogue/threads.ts";
import type { StaffingList } from "../../domain/facts.ts";
import type { MissionDirectory, Unit } from "../../domain/missions.ts";

const { gazetteItems, holderMentions, postings, staffingLists, units } = tables;

export function loadUnits(db: Db): Promise<Unit[]> {
  return db.select().from(units).orderBy(units.unitCode);
}

/** Oldest first. */
export function loadLists(db: Db): Promise<(StaffingList & { digest: string })[]> {
  return db.select().from(staffingLists).orderBy(staffingLists.asOf, staffingLists.id);
}

export async function loadDirectory(db: Db): Promise<MissionDirectory> {
  return directoryOf(await loadUnits(db), await loadLists(db));
}

/** In batches, because the embedded database keeps for good the memory of its largest reply. */
async function loadItems(db: Db): Promise<StoredItem[]> {
  const { gazetteRef } = gazetteItems;
  const references = await db.select({ gazetteRef }).from(gazetteItems).orderBy(gazetteRef);
  const items: StoredItem[] = [];
  for (const batch of inBatches(references, BATCH_ROWS)) {
    const range = [batch[0]?.gazetteRef ?? "", batch.at(-1)?.gazetteRef ?? ""] as const;
    const named = await db
      .select()
      .from(holderMentions)
      .where(between(holderMentions.gazetteRef, ...range))
      .orderBy(holderMentions.position);
    const mentions = groupBy(named, (mention) => mention.gazetteRef);
    for (const item of await db
      .select()
      .from(gazetteItems)
      .where(between(gazetteRef, ...range)))
      items.push(Object.assign(item, { mentions: mentions.get(item.gazetteRef) ?? [] }));
  }
  return items;
}

export async function loadUnlistedTwins(db: Db): Promise<StoredItem[]> {
  const { signedOn, department, nature } = tables.gazetteCandidates;
  const listed = sql`select ${gazetteItems.signedOn}, ${gazetteItems.department} from ${gazetteItems}`;
  const twins = await db
    .select()
    .from(tables.gazetteCandidates)
    .where(sql`${nature} in ('call', 'award') and (${signedOn}, ${department}) in (${listed})`);
  return twins.map((twin) => ({
    ...twin,
    isUnlistedTwin: true,
    document: null,
    mentions: [],
    ingestedAt: new Date(0),
  }));
}

export async function loadFacts(db: Db, now: Date): Promise<CatalogueFacts> {
  const corrections = await db.select().from(tables.postingCorrections);
  const closings = await db.select().from(tables.closingCorrections);
  const holderCorrections = await db.select().from(tables.holderCorrections);
  const postCode = sql<string | null>`${postings.data} ->> 'postCode'`;
  return {
    today: madridDay(now),
    units: await loadUnits(db),
    lists: await loadLists(db),
    items: [...(await loadItems(db)), ...(await loadUnlistedTwins(db))],
    known: await db.select({ key: postings.key, postCode }).from(postings),
    links: await db.select().from(tables.linkCorrections).orderBy(tables.linkCorrections.postingId),
    addedHolders: await db.select().from(tables.addedHolders).orderBy(tables.addedHolders.id),
    corrections: new Map(corrections.map((row) => [row.postingId, row.fields])),
    closingCorrections: new Map(closings.map((row) => [row.gazetteRef, row.closesOn])),
    holderCorrections: new Map(holderCorrections.map((row) => [row.holderId, row.fields])),
  };
}
