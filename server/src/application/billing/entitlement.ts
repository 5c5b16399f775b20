import { planAt, type PlanState } from "@destinos/core";
import { and, eq } from "drizzle-orm";
import { subscriptions } from "../../db/schema.ts";
import type { Context } from "../ports.ts";
import type { Subscription } from "./subscriptions.ts";
import { reconcileOne } from "./ledger.ts";
import { isRealSubscription } from "../planConditions.ts";

export function subscriptionsOf(context: Context, userId: string): Promise<Subscription[]> {
  return context.db
    .select()
    .from(subscriptions)
    .where(and(eq(subscriptions.userId, userId), isRealSubscription(context)))
    .orderBy(subscriptions.store, subscriptions.id);
}

export async function planOf(context: Context, userId: string): Promise<PlanState<Subscription>> {
  const now = context.clock.now();
  const state = planAt(await subscriptionsOf(context, userId), now.getTime());
  const source = state.deciding?.source;
  // A renewal's notification may be late or lost, so the store is asked before a payer is locked out.
  const mayHaveRenewed =
    state.plan === "free" && state.deciding?.autoRenew && source?.checkAt && source.checkAt <= now;
  if (!mayHaveRenewed) return state;
  await reconcileOne(context, source);
  return planAt(await subscriptionsOf(context, userId), now.getTime());
}
