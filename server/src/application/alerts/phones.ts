import { eq } from "drizzle-orm";
import { users } from "../../db/schema.ts";
import { digestOf } from "../../domain/ids.ts";
import type { Context } from "../ports.ts";

/** A phone's token belongs to the last account that registered it. */
export async function setPushToken(
  { db }: Context,
  userId: string,
  sessionToken: string,
  pushToken: string | null,
): Promise<void> {
  await db.transaction(async (tx) => {
    if (pushToken) await tx.update(users).set({ pushToken: null }).where(eq(users.pushToken, pushToken));
    await tx
      .update(users)
      .set({ pushToken, pushSession: digestOf(sessionToken) })
      .where(eq(users.id, userId));
  });
}
