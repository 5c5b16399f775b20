// The `subscriptions` table: each one's facts, its owner, and when its store is asked next.
import { mergeFacts, standingOf, type LedgerFact } from "@destinos/core";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { and, eq, type SQL } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import type { Db } from "../../db/queries.ts";
import { subscriptions } from "../../db/schema.ts";

export type Subscription = typeof subscriptions.$inferSelect;
export type SubscriptionKey = Pick<Subscription, "store" | "id">;

const RETRY_MS = 10 * millisecondsInMinute;
/** Both stores retry a failed payment for up to this long. */
const RECOVERY_MS = 60 * millisecondsInDay;

const matching = ({ store, id }: SubscriptionKey): SQL | undefined =>
  and(eq(subscriptions.store, store), eq(subscriptions.id, id));

/** Daily, and at the moment of expiry. Null once the subscription can no longer come back. */
export function nextCheck(facts: LedgerFact[], now: number): Date | null {
  const accessUntil = standingOf(facts)?.accessUntil ?? 0;
  if (accessUntil > now) return new Date(Math.min(accessUntil, now + millisecondsInDay));
  const lastEnd = Math.max(
    accessUntil,
    ...facts.map((fact) => (fact.kind === "period" ? fact.expiresAt : 0)),
  );
  return now - lastEnd < RECOVERY_MS ? new Date(now + millisecondsInDay) : null;
}

export async function updateSubscription(
  db: Db,
  key: SubscriptionKey,
  changes: PgUpdateSetSource<typeof subscriptions>,
): Promise<void> {
  await db.update(subscriptions).set(changes).where(matching(key));
}

export function checkAgainSoon(db: Db, key: SubscriptionKey, now: Date): Promise<void> {
  return updateSubscription(db, key, { checkAt: new Date(now.getTime() + RETRY_MS) });
}

/** Merges facts into a subscription, which stays locked until the transaction ends. Gives its owner. */
export async function addFacts(
  tx: Db,
  { store, id }: SubscriptionKey,
  added: LedgerFact[],
  now: Date,
): Promise<{ userId: string | null }> {
  const key = { store, id };
  await tx
    .insert(subscriptions)
    .values({ ...key, facts: [], accessUntil: new Date(0) })
    .onConflictDoNothing();
  const [stored] = await tx.select().from(subscriptions).where(matching(key)).for("update");
  const facts = mergeFacts([...(stored?.facts ?? []), ...added]);
  await updateSubscription(tx, key, {
    facts,
    accessUntil: new Date(standingOf(facts)?.accessUntil ?? 0),
    checkAt: nextCheck(facts, now.getTime()),
  });
  return { userId: stored?.userId ?? null };
}

export function setOwner(tx: Db, key: SubscriptionKey, userId: string): Promise<void> {
  return updateSubscription(tx, key, { userId });
}
