// Every push and e-mail waits here until a sender has taken it.
import { addDays } from "date-fns/addDays";
import { subDays } from "date-fns/subDays";
import { and, eq, isNull, lt, lte, sql } from "drizzle-orm";
import { outbox } from "../../db/schema.ts";
import type { Context } from "../ports.ts";

export type OutboxRow = typeof outbox.$inferSelect;

/** An e-mail that is no alert: to a user, or to a given address. The same kind and key go once. */
export type Mail = { kind: string; key: string; subject: string; text: string; dueAt?: Date } & (
  { userId: string } | { address: string }
);

const MAIL_TRIED_DAYS = 3;
const KEPT_DAYS = 90;

/** Queues an e-mail unless it was queued before, and gives its id. */
export async function queueMail({ db, clock }: Context, mail: Mail): Promise<string> {
  const dueAt = mail.dueAt ?? clock.now();
  const [row] = await db
    .insert(outbox)
    .values({ ...mail, channel: "email", dueAt, expiresAt: addDays(dueAt, MAIL_TRIED_DAYS) })
    .onConflictDoUpdate({
      target: [outbox.kind, outbox.key, outbox.userId, outbox.channel],
      // A change of nothing, so that the stored row is returned.
      set: { kind: mail.kind },
    })
    .returning({ id: outbox.id });
  return (row as { id: string }).id;
}

/** Closes the messages whose time has run out, and deletes those that ended long ago. */
export async function sweepOutbox({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db
    .update(outbox)
    .set({ status: sql`case when ${outbox.attempts} > 0 then 'failed' else 'dropped' end` })
    .where(and(eq(outbox.status, "queued"), lte(outbox.expiresAt, now), isNull(outbox.heldBy)));
  await db.delete(outbox).where(lt(outbox.expiresAt, subDays(now, KEPT_DAYS)));
}
