import {
  distinct,
  inPreferredOrder,
  MAX_FAVOURITES,
  type FavouriteEdits,
  type SavedFavourites,
} from "@destinos/core";
import { and, eq, inArray } from "drizzle-orm";
import { upsertAll, type Db } from "../../db/queries.ts";
import { favourites, postings } from "../../db/schema.ts";
import { lockUser } from "./lockUser.ts";
import type { Context } from "../ports.ts";

function rowsOf(db: Db, userId: string): Promise<(typeof favourites.$inferSelect)[]> {
  return db.select().from(favourites).where(eq(favourites.userId, userId)).orderBy(favourites.position);
}

export async function favouritesOf(db: Db, userId: string): Promise<string[]> {
  return (await rowsOf(db, userId)).map(({ postingId }) => postingId);
}

/** The rows trade the positions that they already have, so that a later addition still comes last. */
async function reorder(tx: Db, userId: string, order: string[]): Promise<string[]> {
  const rows = await rowsOf(tx, userId);
  const ids = inPreferredOrder(
    rows.map(({ postingId }) => postingId),
    order,
  );
  const moved = rows.map((row) => ({ ...row, position: rows[ids.indexOf(row.postingId)]?.position }));
  await upsertAll(tx, favourites, [favourites.userId, favourites.postingId], moved);
  return ids;
}

/** Takes edits, not the whole list, so that two phones never undo each other. */
export function editFavourites(
  { db, clock }: Context,
  userId: string,
  { add, remove, order }: FavouriteEdits,
): Promise<SavedFavourites> {
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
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
    return {
      postingIds: order ? await reorder(tx, userId, order) : [...saved, ...fitting],
      notSaved: wanted.filter((id) => !fitting.includes(id)),
    };
  });
}
