// Where a message goes. It is decided when the message is sent, because a user may have signed out,
// unsubscribed or lost GO while it waited.
import { FEATURE_PLANS, type Channel } from "@destinos/core";
import { and, eq, exists, isNull, or, sql, type SQL } from "drizzle-orm";
import { outbox, phones, users } from "../../db/schema.ts";
import { isOnPlan } from "../planConditions.ts";
import type { Context } from "../ports.ts";
import type { Message } from "./ports.ts";

export const UNSUBSCRIBE_PATH = "/unsubscribe";

/** For a query on `users`: the addresses at which the user takes alerts, as an array. */
export const ALERT_ADDRESSES: Record<Channel, SQL<string[]>> = {
  push: sql`array(select ${phones.token} from ${phones} where ${phones.userId} = ${users.id} and ${users.pushAlerts})`,
  email: sql`array(select ${users.email} where ${users.email} is not null and ${users.emailAlerts})`,
};

const isPlainMail = isNull(outbox.gazetteItemId);

/** For a query on `outbox`: the message's addresses. */
export function addressesOn(channel: Channel): SQL<string[] | null> {
  return sql`case when ${outbox.address} is not null then array[${outbox.address}] else (
    select case when ${isPlainMail} then array_remove(array[${users.email}], null) else ${ALERT_ADDRESSES[channel]} end
    from ${users} where ${users.id} = ${outbox.userId}
  ) end`;
}

/** For a query on `outbox`: an alert waits while its user has no GO. */
export function mayBeSent(context: Context): SQL | undefined {
  const subscriber = context.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, outbox.userId), isOnPlan(context, FEATURE_PLANS.alerts)));
  return or(isPlainMail, exists(subscriber));
}

export function unsubscribeUrl({ publicUrl }: Context, token: string): string {
  return `${publicUrl}/api${UNSUBSCRIBE_PATH}/${token}`;
}

export async function stopMailAlerts({ db }: Context, userId: string): Promise<void> {
  await db.update(users).set({ emailAlerts: false }).where(eq(users.id, userId));
}

export async function userWithUnsubscribeToken(
  { db }: Context,
  token: string,
): Promise<typeof users.$inferSelect | undefined> {
  return (await db.select().from(users).where(eq(users.unsubscribeToken, token)))[0];
}

/** Stops alerts to an address that is gone. The user sees the e-mail switch off, and can turn it on again. */
export async function forgetAddress(context: Context, channel: Channel, message: Message): Promise<void> {
  if (channel === "push") await context.db.delete(phones).where(eq(phones.token, message.to));
  else if (message.userId) await stopMailAlerts(context, message.userId);
}
