// Failed calls to a store are kept beside their subscription, so that `status` can report those that last.
import { subHours } from "date-fns/subHours";
import { and, count, isNotNull, lt, sql } from "drizzle-orm";
import { subscriptions } from "../../db/schema.ts";
import { reasonOf } from "../../domain/errors.ts";
import type { Context } from "../ports.ts";
import { updateSubscription, type SubscriptionKey } from "./subscriptions.ts";

export async function noteFault(
  context: Context,
  key: SubscriptionKey,
  what: string,
  error: unknown,
): Promise<void> {
  const fault = `${what} ${reasonOf(error)}`;
  context.log(`${key.store}: ${fault}`);
  const faultSince = sql`coalesce(${subscriptions.faultSince}, ${context.clock.now()})`;
  await updateSubscription(context.db, key, { fault, faultSince });
}

export function clearFault({ db }: Context, key: SubscriptionKey): Promise<void> {
  return updateSubscription(db, key, { fault: null, faultSince: null });
}

/** One line for each fault that retries have not cleared within an hour. */
export async function storeFaults({ db, clock }: Context): Promise<string[]> {
  const { store, fault, faultSince, checkAt } = subscriptions;
  const rows = await db
    .select({ store, fault, affected: count() })
    .from(subscriptions)
    .where(and(isNotNull(checkAt), lt(faultSince, subHours(clock.now(), 1))))
    .groupBy(store, fault)
    .orderBy(store, fault);
  return rows.map((row) => `${row.store}: ${row.fault} Subscriptions affected: ${row.affected}.`);
}
