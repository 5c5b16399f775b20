import { CHANNELS, groupBy, inBatches, type Channel } from "@destinos/core";
import { and, eq, gt, lte, sql } from "drizzle-orm";
import pLimit from "p-limit";
import pRetry from "p-retry";
import { isAnyOf } from "../../db/bulk.ts";
import { outbox, users } from "../../db/schema.ts";
import { reasonOf } from "../../domain/errors.ts";
import type { Context } from "../ports.ts";
import { asHolder, HOLD_END, RELEASED, waitForHolders } from "./holds.ts";
import { sweepOutbox, type OutboxRow } from "./outbox.ts";
import type { Message, Outcome, Sender } from "./ports.ts";
import { addressesOn, forgetAddress, mayBeSent, unsubscribeUrl } from "./recipients.ts";

/** This many failures in a row mean that the channel is down, and the rest wait for the next round. */
const FAILURES_IN_A_ROW = 30;

type Held = Omit<Message, "to" | "unsubscribeUrl"> & {
  addresses: string[] | null;
  unsubscribeToken: string | null;
};
type Ending = Pick<OutboxRow, "id" | "status" | "reason">;

/** A dropped connection must not lose the record of a sent mail, or the mail would go again. */
const insist = <T>(query: () => PromiseLike<T>): Promise<T> => pRetry(query, { retries: 5, minTimeout: 100 });

/** Those that failed least come first, so that a few stuck messages never block the rest. */
async function dueIds(context: Context, channel: Channel): Promise<string[]> {
  const now = context.clock.now();
  const due = await context.db
    .select({ id: outbox.id })
    .from(outbox)
    .where(
      and(
        eq(outbox.status, "queued"),
        eq(outbox.channel, channel),
        lte(outbox.dueAt, now),
        gt(outbox.expiresAt, now),
        mayBeSent(context),
      ),
    )
    .orderBy(outbox.attempts, outbox.position);
  return due.map(({ id }) => id);
}

/** Holds and returns those of the messages that no other process has sent or is sending. */
async function hold({ db }: Context, channel: Channel, holder: string, ids: string[]): Promise<Held[]> {
  const { rows } = await db.execute<Held>(sql`
    update ${outbox} set held_by = ${holder}, held_until = ${HOLD_END}
    where ${isAnyOf(outbox.id, ids)} and status = 'queued' and (held_by is null or held_by = ${holder})
    returning id, kind, subject, text, user_id as "userId", gazette_item_id as "gazetteItemId",
      ${addressesOn(channel)} as addresses,
      (select ${users.unsubscribeToken} from ${users} where ${users.id} = ${outbox.userId}) as "unsubscribeToken"`);
  return rows;
}

function messagesOf(context: Context, { addresses, unsubscribeToken, ...content }: Held): Message[] {
  const url = content.gazetteItemId && unsubscribeToken && unsubscribeUrl(context, unsubscribeToken);
  return (addresses ?? []).map((to) => ({ ...content, to, unsubscribeUrl: url }));
}

/** A push has one outcome for each phone. It is tried again while any phone may still get it. */
function endingOf(id: string, outcomes: Outcome[]): Ending {
  const failures = outcomes.filter((outcome) => outcome.result !== "sent");
  const retry = failures.find(({ result }) => result === "retry");
  if (retry) return { id, status: "queued", reason: retry.reason };
  if (failures.length < outcomes.length) return { id, status: "sent", reason: null };
  return failures[0]
    ? { id, status: "refused", reason: failures[0].reason }
    : { id, status: "dropped", reason: null };
}

async function record({ db, clock }: Context, endings: Ending[]): Promise<void> {
  for (const alike of groupBy(endings, ({ status, reason }) => `${status} ${reason}`).values()) {
    const { status, reason } = alike[0] as Ending;
    const ids = alike.map(({ id }) => id);
    await db
      .update(outbox)
      .set({ status, reason, attempts: sql`${outbox.attempts} + 1`, triedAt: clock.now(), ...RELEASED })
      .where(and(isAnyOf(outbox.id, ids), eq(outbox.status, "queued")));
  }
}

async function attempt(context: Context, channel: Channel, sender: Sender, held: Held[]): Promise<Ending[]> {
  const messages = held.flatMap((row) => messagesOf(context, row));
  const outcomes = await sender
    .send(messages)
    .catch((error: unknown) => messages.map((): Outcome => ({ result: "retry", reason: reasonOf(error) })));
  const outcomesById = groupBy(outcomes.entries(), ([index]) => messages[index]?.id);
  const endings = held.map(({ id }) =>
    endingOf(id, outcomesById.get(id)?.map(([, outcome]) => outcome) ?? []),
  );
  await insist(() => record(context, endings));
  for (const [index, message] of messages.entries())
    if (outcomes[index]?.result === "gone") await forgetAddress(context, channel, message);
  return endings;
}

async function deliverOn(context: Context, channel: Channel, sender: Sender, holder: string): Promise<void> {
  const counts = { sent: 0, queued: 0, refused: 0, dropped: 0, failed: 0 };
  let failuresInARow = 0;
  let fault: unknown;
  const batches = inBatches(await dueIds(context, channel), sender.batchSize);
  await pLimit(sender.concurrency).map(batches, async (ids) => {
    if (fault || context.rounds.stopping || failuresInARow >= FAILURES_IN_A_ROW) return;
    try {
      const held = await insist(() => hold(context, channel, holder, ids));
      for (const { status } of await attempt(context, channel, sender, held)) {
        counts[status]++;
        failuresInARow = status === "queued" ? failuresInARow + 1 : 0;
      }
    } catch (error) {
      // Thrown only once the other batches in flight have been recorded.
      fault = error;
    }
  });
  sender.rest?.();
  if (fault) throw fault;
  if (counts.sent + counts.queued + counts.refused > 0)
    context.log(
      `alerts: ${counts.sent} sent by ${channel}, ${counts.queued} to try again, ${counts.refused} refused`,
    );
}

/** Attempts every message that is due, including those that a killed process was holding. */
export async function deliver(context: Context): Promise<void> {
  await sweepOutbox(context);
  do {
    for (const channel of CHANNELS) {
      const sender = context.senders[channel];
      if (sender) await asHolder(context.db, (holder) => deliverOn(context, channel, sender, holder));
    }
  } while ((await waitForHolders(context)) && !context.rounds.stopping);
}
