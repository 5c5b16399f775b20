import { sql } from "drizzle-orm";
import type { Db } from "../src/db/queries.ts";

/** Invented GO users, numbered from 1, each with an address, a phone and this favourite. Much faster than the API. */
export async function addSubscribers(db: Db, count: number, postingId: string): Promise<void> {
  await db.execute(sql`
    with made as (
      insert into users (provider, subject, email, created_at)
      select 'local', n, n || '@example.org', now() from generate_series(1, ${count}::int) n returning id, subject
    ), signed_in as (insert into sessions (token_digest, user_id, created_at) select id, id, now() from made),
    registered as (insert into phones (token, user_id, session) select 'push-' || subject, id, id from made),
    saved as (insert into favourites (user_id, posting_id, created_at) select id, ${postingId}, now() from made)
    insert into subscriptions (store, id, user_id, facts, access_until)
    select 'operator', id, id, '[]', now() + interval '10 years' from made`);
}
