import { eq } from "drizzle-orm";
import type { Db } from "../../db/queries.ts";
import { users } from "../../db/schema.ts";

/** Makes one user's simultaneous requests take turns, so that two cannot both pass a limit. It holds until the transaction ends. */
export async function lockUser(tx: Db, userId: string): Promise<void> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
}
