import {
  MAX_SAVED_SEARCHES,
  Refusal,
  type NewSearch,
  type PostingFilter,
  type SavedSearch,
} from "@destinos/core";
import { eq } from "drizzle-orm";
import type { Db } from "../../db/queries.ts";
import { savedSearches } from "../../db/schema.ts";
import { lockUser } from "../accounts/lockUser.ts";
import type { Context } from "../ports.ts";

type Row = typeof savedSearches.$inferSelect;

function publicSearch({ id, name, filter, createdAt }: Row): SavedSearch {
  return { id, name, filter: JSON.parse(filter) as PostingFilter, createdAt: createdAt.toISOString() };
}

function rowsOf(db: Db, userId: string): Promise<Row[]> {
  return db
    .select()
    .from(savedSearches)
    .where(eq(savedSearches.userId, userId))
    .orderBy(savedSearches.position);
}

export async function searchesOf({ db }: Context, userId: string): Promise<SavedSearch[]> {
  return (await rowsOf(db, userId)).map(publicSearch);
}

/** The same name and filter give the stored search, so a retry after a lost reply adds nothing. */
export function saveSearch({ db, clock }: Context, userId: string, search: NewSearch): Promise<SavedSearch> {
  const { name } = search;
  const filter = JSON.stringify(search.filter);
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const saved = await rowsOf(tx, userId);
    const same = saved.find((row) => row.name === name && row.filter === filter);
    if (same) return publicSearch(same);
    if (saved.length >= MAX_SAVED_SEARCHES)
      throw new Refusal(
        "limit_reached",
        `An account can save ${MAX_SAVED_SEARCHES} searches. Delete one first.`,
      );
    const [row] = await tx
      .insert(savedSearches)
      .values({ userId, name, filter, createdAt: clock.now() })
      .returning();
    return publicSearch(row as Row);
  });
}

export async function deleteSearch({ db }: Context, userId: string, id: string): Promise<void> {
  if (!(await rowsOf(db, userId)).some((row) => row.id === id))
    throw new Refusal("not_found", "No such saved search.");
  await db.delete(savedSearches).where(eq(savedSearches.id, id));
}
