import { planAt, type Plan, type PlanState } from "@destinos/core";
import { and, eq, exists, gt, ne, not, or, sql, type SQL } from "drizzle-orm";
import { subscriptions, users } from "../../db/schema.ts";
import type { Context } from "../ports.ts";
import type { Subscription } from "./subscriptions.ts";
import { reconcileOne } from "./ledger.ts";

/** Production ignores whatever local mode once stored in its database. */
const counts = ({ mode }: Context): SQL | undefined =>
  mode === "production" ? ne(subscriptions.store, "local") : undefined;
export const isRealUser = ({ mode }: Context): SQL | undefined =>
  mode === "production" ? ne(users.provider, "local") : undefined;

export function subscriptionsOf(context: Context, userId: string): Promise<Subscription[]> {
  return context.db
    .select()
    .from(subscriptions)
    .where(and(eq(subscriptions.userId, userId), counts(context)))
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

/** A condition on `users`, for queries over many of them. */
export function isOnPlan(context: Context, plans: readonly Plan[]): SQL | undefined {
  const active = and(
    eq(subscriptions.userId, users.id),
    gt(subscriptions.accessUntil, context.clock.now()),
    counts(context),
  );
  const hasGo = exists(
    context.db
      .select({ one: sql`1` })
      .from(subscriptions)
      .where(active),
  );
  return and(isRealUser(context), or(...plans.map((plan) => (plan === "go" ? hasGo : not(hasGo)))));
}
