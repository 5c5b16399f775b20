import { subDays } from "date-fns/subDays";
import { and, eq, lt } from "drizzle-orm";
import { deletedSessions, subscriptions, users } from "../../db/schema.ts";
import { digestOf } from "../../domain/ids.ts";
import type { Context } from "../ports.ts";
import { revokeAbandonedTokens } from "./providerTokens.ts";
import type { User } from "./sessions.ts";

const DELETED_SESSION_DAYS = 30;

/** A store's subscription stays, with no owner, so that its buyer can restore it. */
export async function deleteUser(context: Context, user: User, sessionToken: string): Promise<void> {
  await context.db.transaction(async (tx) => {
    await tx
      .delete(subscriptions)
      .where(and(eq(subscriptions.userId, user.id), eq(subscriptions.store, "operator")));
    await tx.delete(users).where(eq(users.id, user.id));
    await tx
      .insert(deletedSessions)
      .values({ tokenDigest: digestOf(sessionToken), deletedAt: context.clock.now() })
      .onConflictDoNothing();
  });
  await revokeAbandonedTokens(context, user.subject);
}

/** Retries the revocations that failed, and forgets old deletions. */
export async function finishDeletions(context: Context): Promise<void> {
  await revokeAbandonedTokens(context);
  const oldest = subDays(context.clock.now(), DELETED_SESSION_DAYS);
  await context.db.delete(deletedSessions).where(lt(deletedSessions.deletedAt, oldest));
}
