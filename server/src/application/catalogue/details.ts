// The data that GO unlocks. It is read from the database on request, and is in no snapshot.
import type { Holder } from "@destinos/core";
import { eq } from "drizzle-orm";
import { holders } from "../../db/schema.ts";
import { newestHolderFirst } from "../../domain/catalogue/holders.ts";
import type { Context } from "../ports.ts";

export async function holdersAt({ db }: Context, postingId: string): Promise<Holder[]> {
  return (await db.select().from(holders).where(eq(holders.postingId, postingId))).sort(newestHolderFirst);
}

export async function postingsWithHolders({ db }: Context): Promise<Set<string>> {
  const rows = await db.selectDistinct({ id: holders.postingId }).from(holders);
  return new Set(rows.map(({ id }) => id));
}
