// Who follows a call is settled once, when the call is matched to a post. Whether they have GO is asked
// afresh in every round, so a renewal that is heard of late loses nothing.
import {
  FEATURE_PLANS,
  groupBy,
  PostingSearch,
  type Channel,
  type Language,
  type PostingFilter,
} from "@destinos/core";
import { and, eq, not, sql } from "drizzle-orm";
import { insertNew, isAnyOf } from "../../db/bulk.ts";
import type { Db } from "../../db/queries.ts";
import { alertedMatches, favourites, follows, postings, savedSearches, users } from "../../db/schema.ts";
import { isOnPlan } from "../planConditions.ts";
import { publicPosting } from "../catalogue/loadSnapshot.ts";
import { ALERT_ADDRESSES } from "../outbox/recipients.ts";
import { loadAbroadPay } from "../pay.ts";
import type { Context } from "../ports.ts";
import { wasAlerted, type AlertKind, type Occasion } from "./kinds/kind.ts";
import type { Item } from "./threads.ts";

type Match = typeof alertedMatches.$inferSelect;

export type Follower = Record<Channel, boolean> & {
  userId: string;
  language: Language;
  unsubscribeToken: string;
  /** Whether this kind of alert is switched on. */
  wanted: boolean;
  postingIds: string[];
};

async function followFavourites(tx: Db, matches: Match[]): Promise<void> {
  await tx.execute(sql`
    insert into ${follows} (gazette_ref, user_id, posting_ids)
    select "gazetteRef", user_id, array_agg(posting_id)
    from json_to_recordset(${JSON.stringify(matches)}) as matched ("gazetteRef" text, "postingId" text)
    join ${favourites} on posting_id = "postingId"
    join ${users} on ${users.id} = user_id
    group by "gazetteRef", user_id`);
}

/** A search over the whole catalogue, because which words are places or typing errors depends on all of it. */
async function searchFor(tx: Db, matches: Match[], today: string): Promise<PostingSearch> {
  const called = new Set(matches.map(({ postingId }) => postingId));
  const abroad = await loadAbroadPay(tx);
  const rows = await tx.select({ data: postings.data, updatedAt: postings.updatedAt }).from(postings);
  // A search for open posts must not miss a call whose deadline could not be read.
  const open = { active: true, closingDays: [today], openUntil: today };
  return new PostingSearch(
    rows.map((row) => ({ ...publicPosting(row, abroad, today), ...(called.has(row.data.id) && open) })),
  );
}

async function followSearches(tx: Db, matches: Match[], today: string): Promise<void> {
  const { id, userId, filter } = savedSearches;
  // The lock keeps a search from being deleted before its follows are stored.
  const saved = await tx.select({ id, userId, filter }).from(savedSearches).for("key share");
  if (saved.length === 0) return;
  const search = await searchFor(tx, matches, today);
  const rows: (typeof follows.$inferInsert)[] = [];
  for (const [json, alike] of groupBy(saved, (row) => row.filter)) {
    const finds = search.matcher(JSON.parse(json) as PostingFilter, { today, go: true });
    const found = matches.filter(({ postingId }) => finds(postingId));
    for (const [gazetteRef, own] of groupBy(found, (match) => match.gazetteRef)) {
      const postingIds = own.map(({ postingId }) => postingId);
      for (const row of alike) rows.push({ gazetteRef, userId: row.userId, searchId: row.id, postingIds });
    }
  }
  await insertNew(tx, follows, rows);
}

/** Records the followers of the calls' posts that have not been checked yet. A crash records nothing. */
export async function recordFollows({ db }: Context, calls: Item[], today: string): Promise<void> {
  const matches = calls.flatMap(({ gazetteRef, matchedPostingIds }) =>
    matchedPostingIds.map((postingId) => ({ gazetteRef, postingId })),
  );
  if (matches.length === 0) return;
  await db.transaction(async (tx) => {
    const { rows: fresh } = await tx.execute<Match>(sql`
      insert into ${alertedMatches} (gazette_ref, posting_id)
      select * from json_to_recordset(${JSON.stringify(matches)}) as matched ("gazetteRef" text, "postingId" text)
      on conflict do nothing
      returning gazette_ref as "gazetteRef", posting_id as "postingId"`);
    if (fresh.length === 0) return;
    await followFavourites(tx, fresh);
    await followSearches(tx, fresh, today);
  });
}

/** The GO users who are owed this alert, each with their own posts. A favourite removed since no longer counts. */
export async function owedFollowers(
  context: Context,
  kind: AlertKind,
  { item, followed, onlyFor }: Occasion,
  userId?: string,
): Promise<Follower[]> {
  const owed = and(
    isAnyOf(
      follows.gazetteRef,
      followed.map(({ gazetteRef }) => gazetteRef),
    ),
    userId ? eq(follows.userId, userId) : undefined,
    not(wasAlerted(kind.name, [item])),
    isOnPlan(context, FEATURE_PLANS.alerts),
    onlyFor,
  );
  const { rows } = await context.db.execute<Follower>(sql`
    select ${users.id} as "userId", language, unsubscribe_token as "unsubscribeToken", ${kind.wanted} as wanted,
      cardinality(${ALERT_ADDRESSES.push}) > 0 as push, cardinality(${ALERT_ADDRESSES.email}) > 0 as email,
      array_agg(distinct post) as "postingIds"
    from ${follows} join ${users} on ${users.id} = ${follows.userId}, unnest(${follows.postingIds}) as post
    where ${owed} and ${isAnyOf(sql`post`, item.matchedPostingIds)} and (
      ${follows.searchId} is not null
      or exists (select from ${favourites} where ${favourites.userId} = ${users.id} and posting_id = post)
    )
    group by ${users.id}
    order by ${users.id}`);
  return rows;
}
