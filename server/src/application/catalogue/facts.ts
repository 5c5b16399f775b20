// Reads everything that the catalogue is derived from.
import { groupBy, madridDay } from "@destinos/core";
import { between, eq, sql } from "drizzle-orm";
import type { Db } from "../../db/queries.ts";
import * as tables from "../../db/schema.ts";
import type { CatalogueFacts } from "../../domain/catalogue/assemble.ts";
import { directoryOf } from "../../domain/catalogue/sightings.ts";
import type { StoredItem } from "../../domain/catalogue/threads.ts";
import type { StaffingList } from "../../domain/facts.ts";
import type { MissionDirectory, Unit } from "../../domain/missions.ts";
import { pagesOf } from "./pages.ts";

const { gazetteItems, holderMentions, postings, staffingLists, units } = tables;

export function loadUnits(db: Db): Promise<Unit[]> {
  return db.select().from(units).orderBy(units.unitCode);
}

/** Oldest first. Each is large, so each has a reply of its own. */
export async function loadLists(db: Db): Promise<StaffingList[]> {
  const { id, asOf } = staffingLists;
  const lists: StaffingList[] = [];
  for (const list of await db.select({ id }).from(staffingLists).orderBy(asOf, id))
    lists.push(...(await db.select().from(staffingLists).where(eq(id, list.id))));
  return lists;
}

export async function loadDirectory(db: Db): Promise<MissionDirectory> {
  return directoryOf(await loadUnits(db), await loadLists(db));
}

async function loadItems(db: Db): Promise<StoredItem[]> {
  const items: StoredItem[] = [];
  const query = () => db.select().from(gazetteItems).$dynamic();
  for await (const page of pagesOf(query, gazetteItems.gazetteRef, (item) => item.gazetteRef)) {
    const named = await db
      .select()
      .from(holderMentions)
      .where(between(holderMentions.gazetteRef, page[0]?.gazetteRef ?? "", page.at(-1)?.gazetteRef ?? ""))
      .orderBy(holderMentions.gazetteRef, holderMentions.position);
    const mentions = groupBy(named, (mention) => mention.gazetteRef);
    for (const item of page)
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
