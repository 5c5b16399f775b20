import { FEATURE_PLANS, groupBy, inBatches, madridDay, shiftDay } from "@destinos/core";
import { and, eq, gte, inArray, lt, ne, sql, type SQL } from "drizzle-orm";
import {
  alertDeliveries,
  alertedMatches,
  favourites,
  gazetteItems,
  gazetteMatches,
  postings,
  users,
} from "../../db/schema.ts";
import { gazetteItemId } from "../../domain/catalogue/holders.ts";
import { isOnPlan } from "../billing/entitlement.ts";
import { inTurn } from "../locking.ts";
import type { Context } from "../ports.ts";
import { alertText } from "./alertText.ts";

const ALERT_DAYS = 30;
/** With a try every ten minutes, about three days. */
const MAX_ATTEMPTS = 400;
const SENT_TOGETHER = 10;
const LOADED_TOGETHER = 500;
/** This many failures in a row mean that the channel is down, and the rest wait for the next round. */
const FAILURES_IN_A_ROW = 30;

type Channel = "push" | "email";

const WANTS: Record<Channel, SQL> = {
  push: sql`${users.pushAlerts} and ${users.pushToken} is not null`,
  email: sql`${users.emailAlerts} and ${users.email} is not null`,
};

function isRecentCall({ clock }: Context): SQL | undefined {
  return and(
    eq(gazetteItems.kind, "call"),
    gte(gazetteItems.publishedOn, shiftDay(madridDay(clock.now()), -ALERT_DAYS)),
  );
}

/** One statement marks each new match as checked and queues its deliveries, so a crash does neither. */
async function queueDeliveries(context: Context): Promise<void> {
  await context.db.execute(sql`
    with fresh as (
      insert into ${alertedMatches} (gazette_ref, posting_id)
      select ${gazetteItems.gazetteRef}, jsonb_array_elements_text(${gazetteMatches.postingIds})
      from ${gazetteItems} join ${gazetteMatches} using (gazette_ref)
      where ${isRecentCall(context)}
      on conflict do nothing
      returning gazette_ref, posting_id
    )
    insert into ${alertDeliveries} (user_id, gazette_ref, channel)
    select distinct ${users.id}, fresh.gazette_ref, channel
    from fresh
    join ${favourites} using (posting_id)
    join ${users} on ${users.id} = ${favourites.userId}
    cross join (values ('push'), ('email')) as channels (channel)
    where ${isOnPlan(context, FEATURE_PLANS.alerts)} and case channel when 'push' then ${WANTS.push} else ${WANTS.email} end
    on conflict do nothing`);
}

async function deliver(context: Context, channel: Channel): Promise<void> {
  const { db, senders, clock, publicUrl, log } = context;
  const sender = senders[channel];
  if (!sender) return;
  const due = await db
    .select({
      id: alertDeliveries.id,
      userId: users.id,
      to: channel === "push" ? users.pushToken : users.email,
      language: users.language,
      gazetteRef: alertDeliveries.gazetteRef,
    })
    .from(alertDeliveries)
    .innerJoin(users, eq(users.id, alertDeliveries.userId))
    .innerJoin(gazetteItems, eq(gazetteItems.gazetteRef, alertDeliveries.gazetteRef))
    .where(
      and(
        eq(alertDeliveries.channel, channel),
        ne(alertDeliveries.status, "sent"),
        lt(alertDeliveries.attempts, MAX_ATTEMPTS),
        WANTS[channel],
        isRecentCall(context),
        isOnPlan(context, FEATURE_PLANS.alerts),
      ),
    )
    .orderBy(alertDeliveries.attempts);
  const counts = { sent: 0, failed: 0, failedInARow: 0 };

  for (const [gazetteRef, deliveries] of groupBy(due, (delivery) => delivery.gazetteRef)) {
    const [row] = await db
      .select()
      .from(gazetteItems)
      .innerJoin(gazetteMatches, eq(gazetteMatches.gazetteRef, gazetteItems.gazetteRef))
      .where(eq(gazetteItems.gazetteRef, gazetteRef));
    if (!row) continue;
    const call = { ...row.gazette_items, id: gazetteItemId(gazetteRef) };
    const matched = await db
      .select()
      .from(postings)
      .where(inArray(postings.id, row.gazette_matches.postingIds))
      .orderBy(postings.key);

    for (const loaded of inBatches(deliveries, LOADED_TOGETHER)) {
      const saved = groupBy(
        await db
          .select()
          .from(favourites)
          .where(
            inArray(
              favourites.userId,
              loaded.map(({ userId }) => userId),
            ),
          ),
        ({ userId }) => userId,
      );
      const messages = loaded.flatMap(({ id, userId, to, language }) => {
        const own = matched
          .filter((posting) => saved.get(userId)?.some(({ postingId }) => postingId === posting.id))
          .map(({ data }) => data);
        return own.length > 0 && to
          ? [
              {
                id,
                userId,
                to,
                gazetteItemId: call.id,
                ...alertText(channel, call, own, language, publicUrl),
              },
            ]
          : [];
      });
      for (const batch of inBatches(messages, SENT_TOGETHER)) {
        if (counts.failedInARow >= FAILURES_IN_A_ROW) break;
        const results = await Promise.allSettled(batch.map((message) => sender.send(message)));
        for (const [status, group] of groupBy(batch, (message) =>
          results[batch.indexOf(message)]?.status === "fulfilled" ? "sent" : "failed",
        )) {
          await db
            .update(alertDeliveries)
            .set({
              status,
              attempts: sql`${alertDeliveries.attempts} + 1`,
              sentAt: status === "sent" ? clock.now() : null,
            })
            .where(
              inArray(
                alertDeliveries.id,
                group.map(({ id }) => id),
              ),
            );
          counts[status] += group.length;
        }
        counts.failedInARow = results.some(({ status }) => status === "fulfilled")
          ? 0
          : counts.failedInARow + batch.length;
      }
    }
  }
  if (counts.sent + counts.failed > 0)
    log(`alerts: ${counts.sent} sent by ${channel}, ${counts.failed} to try again`);
}

/** Queues alerts for recent calls that have gained a posting, then attempts every delivery that is due. */
export async function sendAlerts(context: Context): Promise<void> {
  await inTurn(context.locks, "alerts", async () => {
    await queueDeliveries(context);
    await deliver(context, "push");
    await deliver(context, "email");
  });
}
