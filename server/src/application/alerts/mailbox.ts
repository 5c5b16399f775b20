// Push with no vendor: a push is left in the mailbox that the phone's token names, and the phone collects it.
import {
  compareText,
  madridDay,
  startOfMadridDay,
  type Alert,
  type AlertKindName,
  type Mailbox,
} from "@destinos/core";
import { addHours } from "date-fns/addHours";
import { subDays } from "date-fns/subDays";
import { and, eq, gt, sql } from "drizzle-orm";
import type { Db } from "../../db/queries.ts";
import { alerts, mailboxes, outbox, phones } from "../../db/schema.ts";
import type { User } from "../accounts/sessions.ts";
import { planOf } from "../billing/entitlement.ts";
import type { Sender } from "../outbox/ports.ts";
import type { Context } from "../ports.ts";
import { shortText } from "./alertText.ts";
import { owedFollowers } from "./follows.ts";
import { reminderAlert, reminderDay } from "./kinds/reminder.ts";
import { isCallingPhone, type CallingPhone } from "./phones.ts";
import { alertId } from "./raiseAlerts.ts";
import { loadPosts, RECENT_DAYS, threadsOf } from "./threads.ts";

/** The hour in Madrid at which a phone shows a reminder by itself. */
const REMINDER_HOUR = 9;

export function mailboxSender(db: Db): Sender {
  return {
    batchSize: 1000,
    concurrency: 1,
    async send(messages) {
      const pushes = JSON.stringify(messages.map(({ id, to }) => ({ id, token: to })));
      const { rows } = await db.execute<{ token: string }>(sql`
        with reachable as (
          select token, id from json_to_recordset(${pushes}) as pushes (id uuid, token text)
          join ${phones} using (token) for key share of phones
        ), stored as (
          insert into ${mailboxes} (token, message_id) select token, id from reachable on conflict do nothing
        )
        select token from reachable`);
      const reached = new Set(rows.map(({ token }) => token));
      return messages.map(({ to }) =>
        reached.has(to) ? { result: "sent" } : { result: "gone", reason: "The phone has signed out." },
      );
    },
  };
}

async function pushesFor({ db, clock }: Context, phone: CallingPhone): Promise<Alert[]> {
  const rows = await db
    .select({ message: outbox })
    .from(phones)
    .innerJoin(mailboxes, eq(mailboxes.token, phones.token))
    .innerJoin(outbox, eq(outbox.id, mailboxes.messageId))
    .where(and(isCallingPhone(phone), gt(outbox.expiresAt, clock.now())))
    .orderBy(outbox.position);
  return rows.map(({ message: { kind, key, gazetteItemId, subject, text, dueAt } }) => ({
    id: alertId(kind, key),
    kind: kind as AlertKindName,
    gazetteItemId: gazetteItemId as string,
    title: subject,
    body: text,
    dueAt: dueAt.toISOString(),
  }));
}

/** The reminders that the server would push if nothing changed. The phone needs no network to show them. */
async function remindersToCome(context: Context, user: User): Promise<Alert[]> {
  if (!user.pushAlerts || !user.reminderAlerts) return [];
  const { db, clock } = context;
  const told = await db
    .select({ gazetteRef: alerts.gazetteRef })
    .from(alerts)
    .where(
      and(
        eq(alerts.userId, user.id),
        eq(alerts.kind, "call"),
        gt(alerts.raisedAt, subDays(clock.now(), RECENT_DAYS)),
      ),
    );
  const threads = await threadsOf(
    db,
    told.map(({ gazetteRef }) => gazetteRef),
  );
  if (threads.length === 0) return [];
  const { deciding } = await planOf(context, user.id);
  const goEndsAt = deciding?.autoRenew ? Infinity : (deciding?.accessUntil ?? 0);

  const today = madridDay(clock.now());
  const reminders: Alert[] = [];
  for (const thread of threads) {
    const day = reminderDay(thread, today);
    if (!day || startOfMadridDay(day).getTime() >= goEndsAt) continue;
    const [occasion] = reminderAlert.occasions(thread, day > today ? day : today);
    const [owed] = occasion ? await owedFollowers(context, reminderAlert, occasion, user.id) : [];
    if (!owed) continue;
    const { call } = thread;
    const posts = [...(await loadPosts(db, owed.postingIds)).values()];
    reminders.push({
      id: alertId("reminder", call.gazetteRef),
      kind: "reminder",
      gazetteItemId: call.id,
      dueAt: addHours(startOfMadridDay(day), REMINDER_HOUR).toISOString(),
      ...shortText({ kind: "reminder", item: call, call, posts, today, language: user.language }),
    });
  }
  return reminders.sort((a, b) => compareText(a.dueAt, b.dueAt));
}

export async function openMailbox(context: Context, user: User, phone: CallingPhone): Promise<Mailbox> {
  return { reminders: await remindersToCome(context, user), pushes: await pushesFor(context, phone) };
}
