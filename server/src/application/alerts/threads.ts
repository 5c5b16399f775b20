// What the alerts read from the catalogue.
import { distinct, groupBy, shiftDay, type Posting } from "@destinos/core";
import { eq, gte, sql, type SQL } from "drizzle-orm";
import { isAnyOf } from "../../db/bulk.ts";
import type { Db } from "../../db/queries.ts";
import { gazetteItems, gazetteMatches, postings, type ItemData } from "../../db/schema.ts";

export type Item = ItemData & { matchedPostingIds: string[] };

/** A call with the items that correct, annul or resolve it. A correction tied to no call stands as one. */
export interface Thread {
  call: Item;
  followUps: Item[];
}

export type Post = Pick<Posting, "postName" | "postCode" | "missionName" | "city">;

/** No call stays open this long, unless a newer item reopens it. */
export const RECENT_DAYS = 180;

async function loadItems(db: Db, wanted: SQL): Promise<Item[]> {
  const { gazetteRef, data, postingIds } = gazetteMatches;
  const rows = await db
    .select({ data, postingIds })
    .from(gazetteMatches)
    .innerJoin(gazetteItems, eq(gazetteItems.gazetteRef, gazetteRef))
    .where(wanted)
    .orderBy(gazetteItems.publishedOn, gazetteRef);
  return rows.map((row) => ({ ...row.data, matchedPostingIds: row.postingIds }));
}

/** The threads of the wanted items, each with its call and those items only. */
async function loadThreads(db: Db, wanted: SQL): Promise<Thread[]> {
  const items = await loadItems(db, wanted);
  const followUps = groupBy(items, (item) => item.callId);
  const loaded = new Set(items.map(({ id }) => id));
  const olderIds = [...followUps.keys()].filter((id): id is string => id !== null && !loaded.has(id));
  const older =
    olderIds.length > 0 ? await loadItems(db, isAnyOf(sql`${gazetteMatches.data} ->> 'id'`, olderIds)) : [];
  return [...older, ...items]
    .filter((item) => item.kind === "call" && item.callId === null)
    .map((call) => ({ call, followUps: followUps.get(call.id) ?? [] }));
}

export function recentThreads(db: Db, today: string): Promise<Thread[]> {
  return loadThreads(db, gte(gazetteItems.publishedOn, shiftDay(today, -RECENT_DAYS)));
}

export async function threadsOf(db: Db, gazetteRefs: string[]): Promise<Thread[]> {
  return gazetteRefs.length > 0 ? loadThreads(db, isAnyOf(gazetteItems.gazetteRef, gazetteRefs)) : [];
}

/** The call and its corrections: the items that name posts to apply for. */
export function callsIn({ call, followUps }: Thread): Item[] {
  return [call, ...followUps.filter(({ kind }) => kind === "call")];
}

export async function loadPosts(db: Db, ids: string[]): Promise<Map<string, Post>> {
  const rows = await db
    .select()
    .from(postings)
    .where(isAnyOf(postings.id, distinct(ids)));
  return new Map(rows.map(({ id, data }) => [id, data]));
}
