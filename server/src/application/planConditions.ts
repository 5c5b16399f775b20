// Who counts, and who is on which plan, as SQL conditions.
import type { Plan } from "@destinos/core";
import { and, eq, exists, gt, ne, not, or, sql, type SQL } from "drizzle-orm";
import { subscriptions, users } from "../db/schema.ts";
import type { Context } from "./ports.ts";

/** Production ignores whatever local mode once stored in its database. */
export const isRealSubscription = ({ mode }: Context): SQL | undefined =>
  mode === "production" ? ne(subscriptions.store, "local") : undefined;
export const isRealUser = ({ mode }: Context): SQL | undefined =>
  mode === "production" ? ne(users.provider, "local") : undefined;

/** A condition on `users`, for queries over many of them. */
export function isOnPlan(context: Context, plans: readonly Plan[]): SQL | undefined {
  const active = and(
    eq(subscriptions.userId, users.id),
    gt(subscriptions.accessUntil, context.clock.now()),
    isRealSubscription(context),
  );
  const hasGo = exists(
    context.db
      .select({ one: sql`1` })
      .from(subscriptions)
      .where(active),
  );
  return and(isRealUser(context), or(...plans.map((plan) => (plan === "go" ? hasGo : not(hasGo)))));
}
