// A process holds a message while it sends it, so that no other sends it too. The alerts' lock is not
// enough: it is lost, unnoticed, with its connection. Holds use the database's time, which all processes share.
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { and, eq, isNotNull, lt, sql } from "drizzle-orm";
import type { Db } from "../../db/queries.ts";
import { outbox } from "../../db/schema.ts";
import type { Context } from "../ports.ts";

/** What a killed process held is free again after this long. */
export const HOLD_END = sql`now() + interval '5 seconds'`;
const RENEW_MS = 1000;
const POLL_MS = 100;

export const RELEASED = { heldBy: null, heldUntil: null };

/** Runs the work under a new holder's id, and keeps that holder's holds alive until it ends. */
export async function asHolder<T>(db: Db, work: (holder: string) => Promise<T>): Promise<T> {
  const holder = randomUUID();
  const renew = (): Promise<unknown> =>
    db
      .update(outbox)
      .set({ heldUntil: HOLD_END })
      .where(eq(outbox.heldBy, holder))
      // The next renewal comes well before the hold ends.
      .catch(() => undefined);
  const timer = setInterval(renew, RENEW_MS);
  return work(holder).finally(() => clearInterval(timer));
}

/** Waits until no message is held, and frees those whose holder has died. True if any was held. */
export async function waitForHolders({ db, rounds }: Context): Promise<boolean> {
  let waited = false;
  while (!rounds.stopping && (await db.$count(outbox, isNotNull(outbox.heldBy))) > 0) {
    if (waited) await sleep(POLL_MS);
    waited = true;
    await db
      .update(outbox)
      .set(RELEASED)
      .where(and(isNotNull(outbox.heldBy), lt(outbox.heldUntil, sql`now()`)));
  }
  return waited;
}
