import { distinct, MAX_FAVOURITES, type FavouriteEdits, type SavedFavourites } from "@destinos/core";
import { and, eq, inArray } from "drizzle-orm";
import type { Db } from "../../db/queries.ts";
import { favourites, postings, users } from "../../db/schema.ts";
import type { Context } from "../ports.ts";

export async function favouritesOf(db: Db, userId: string): Promise<string[]> {
  return (
    await db.select().from(favourites).where(eq(favourites.userId, userId)).orderBy(favourites.position)
  ).map(({ postingId }) => postingId);
}

/** Takes edits, not the whole list, so that two phones never undo each other. */
export function editFavourites(
  { db, clock }: Context,
  userId: string,
  { add, remove }: FavouriteEdits,
): Promise<SavedFavourites> {
  return db.transaction(async (tx) => {
    // The user's row is the lock that keeps simultaneous additions under the maximum.
    await tx.select().from(users).where(eq(users.id, userId)).for("no key update");
    await tx
      .delete(favourites)
      .where(and(eq(favourites.userId, userId), inArray(favourites.postingId, remove)));
    const saved = await favouritesOf(tx, userId);
    const wanted = distinct(add).filter((id) => !saved.includes(id));
    const known = new Set(
      (await tx.select({ id: postings.id }).from(postings).where(inArray(postings.id, wanted))).map(
        ({ id }) => id,
      ),
    );
    const fitting = wanted.filter((id) => known.has(id)).slice(0, Math.max(0, MAX_FAVOURITES - saved.length));
    if (fitting.length > 0)
      await tx
        .insert(favourites)
        .values(fitting.map((postingId) => ({ userId, postingId, createdAt: clock.now() })));
    return { postingIds: [...saved, ...fitting], notSaved: wanted.filter((id) => !fitting.includes(id)) };
  });
}
