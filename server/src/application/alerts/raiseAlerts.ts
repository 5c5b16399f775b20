import { madridDay, remembered, shiftDay, startOfMadridDay } from "@destinos/core";
import { and, eq, isNotNull, lte } from "drizzle-orm";
import { insertNew, isAnyOf } from "../../db/bulk.ts";
import { alerts, outbox, users } from "../../db/schema.ts";
import { unsubscribeUrl } from "../outbox/recipients.ts";
import type { Context } from "../ports.ts";
import { mailText, shortText } from "./alertText.ts";
import { owedFollowers, recordFollows, type Follower } from "./follows.ts";
import { callAlert } from "./kinds/call.ts";
import { KINDS } from "./kinds/index.ts";
import type { AlertKind, Occasion } from "./kinds/kind.ts";
import { loadPosts, recentThreads, type Item } from "./threads.ts";

type Due = Occasion & { kind: AlertKind; call: Item };
type NewMessage = typeof outbox.$inferInsert;

export const alertId = (kind: string, gazetteRef: string): string => `${kind}:${gazetteRef}`;

async function messagesFor(
  context: Context,
  due: Due,
  followers: Follower[],
  now: Date,
): Promise<NewMessage[]> {
  const { kind, item, call, lastDay } = due;
  const known = await loadPosts(context.db, item.matchedPostingIds);
  const today = madridDay(now);
  const common = {
    kind: kind.name,
    key: item.gazetteRef,
    gazetteItemId: item.id,
    dueAt: now,
    expiresAt: startOfMadridDay(shiftDay(lastDay, 1)),
  };
  const written = new Map<string, ReturnType<typeof shortText> & ReturnType<typeof mailText>>();
  return followers.flatMap(({ userId, language, postingIds, unsubscribeToken, push, email }) => {
    const { title, body, subject, text } = remembered(written, `${language} ${postingIds}`, () => {
      const posts = postingIds.flatMap((id) => known.get(id) ?? []);
      const news = { kind: kind.name, item, call, posts, today, language };
      return { ...shortText(news), ...mailText(news, context.publicUrl) };
    });
    const messages: NewMessage[] = [];
    if (push) messages.push({ ...common, userId, channel: "push", subject: title, text: body });
    if (email)
      messages.push({
        ...common,
        userId,
        channel: "email",
        subject,
        text: text(unsubscribeUrl(context, unsubscribeToken)),
      });
    return messages;
  });
}

/** One transaction records each alert and queues its messages, so a crash does both or neither. */
async function raise(context: Context, due: Due, now: Date): Promise<void> {
  const owed = await owedFollowers(context, due.kind, due);
  if (owed.length === 0) return;
  const messages = await messagesFor(
    context,
    due,
    owed.filter(({ wanted }) => wanted),
    now,
  );
  const raised = owed.map(({ userId, postingIds, wanted }) => ({
    userId,
    kind: due.kind.name,
    gazetteRef: due.item.gazetteRef,
    postingIds,
    raisedAt: now,
    silent: !wanted,
  }));
  await context.db.transaction(async (tx) => {
    // An account that is deleted just now must not fail everyone else's alert.
    const userIds = owed.map(({ userId }) => userId);
    const locked = await tx
      .select({ id: users.id })
      .from(users)
      .where(isAnyOf(users.id, userIds))
      .for("key share");
    const present = new Set<unknown>(locked.map(({ id }) => id));
    await insertNew(
      tx,
      alerts,
      raised.filter(({ userId }) => present.has(userId)),
    );
    await insertNew(
      tx,
      outbox,
      messages.filter(({ userId }) => present.has(userId)),
    );
  });
}

/** The kinds and items of the alerts that are due but not sent yet. */
function waitingAlerts({ db }: Context, now: Date): Promise<{ kind: string; key: string }[]> {
  return db
    .selectDistinct({ kind: outbox.kind, key: outbox.key })
    .from(outbox)
    .where(and(eq(outbox.status, "queued"), isNotNull(outbox.gazetteItemId), lte(outbox.dueAt, now)));
}

/** Ends a waiting alert that no longer holds, as when its call is annulled while mail is down. */
async function withdraw({ db }: Context, kind: string, key: string, now: Date): Promise<void> {
  await db
    .update(outbox)
    .set({ expiresAt: now })
    .where(and(eq(outbox.status, "queued"), eq(outbox.kind, kind), eq(outbox.key, key)));
}

/** Queues every alert that is owed now. Running it again adds nothing. */
export async function raiseAlerts(context: Context): Promise<void> {
  const now = context.clock.now();
  const today = madridDay(now);
  // Read before the catalogue, or an alert that another server queues from a newer one would seem not to hold.
  const waiting = await waitingAlerts(context, now);
  const threads = await recentThreads(context.db, today);
  const due = KINDS.flatMap((kind) =>
    threads.flatMap((thread) =>
      kind.occasions(thread, today).map((occasion) => ({ ...occasion, kind, call: thread.call })),
    ),
  );
  const calls = due.filter(({ kind }) => kind === callAlert).map(({ item }) => item);
  await recordFollows(context, calls, today);
  for (const each of due) if (each.item.matchedPostingIds.length > 0) await raise(context, each, now);
  for (const { kind, key } of waiting)
    if (!due.some((each) => each.kind.name === kind && each.item.gazetteRef === key))
      await withdraw(context, kind, key, now);
}
