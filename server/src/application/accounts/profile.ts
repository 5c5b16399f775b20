import type { Me, ParsedRequestOf } from "@destinos/core";
import { eq } from "drizzle-orm";
import { users } from "../../db/schema.ts";
import { planOf } from "../billing/entitlement.ts";
import type { Context } from "../ports.ts";
import type { User } from "./sessions.ts";

export async function describeUser(context: Context, user: User): Promise<Me> {
  const { plan, status, deciding } = await planOf(context, user.id);
  const store = deciding?.source.store;
  const active = plan === "go" ? deciding : null;
  return {
    id: user.id,
    email: user.email,
    provider: user.provider,
    plan,
    planExpiresAt: active ? new Date(active.accessUntil).toISOString() : null,
    trial: active?.trial ?? false,
    planStatus: status,
    planId: deciding?.planId ?? null,
    autoRenew: active?.autoRenew ?? false,
    nextCharge: (active?.autoRenew && active.nextCharge) || null,
    renewalUnconfirmed: status === "expired" && Boolean(deciding?.autoRenew && deciding.source.fault),
    store: store && store !== "operator" ? store : null,
    emailAlerts: user.emailAlerts,
    pushAlerts: user.pushAlerts,
    callAlerts: user.callAlerts,
    reminderAlerts: user.reminderAlerts,
    resultAlerts: user.resultAlerts,
    createdAt: user.createdAt.toISOString(),
    serverTime: context.clock.now().toISOString(),
  };
}

export async function changePreferences(
  { db }: Context,
  user: User,
  changes: ParsedRequestOf<"updateMe">["body"],
): Promise<User> {
  if (Object.keys(changes).length > 0) await db.update(users).set(changes).where(eq(users.id, user.id));
  return { ...user, ...changes };
}
