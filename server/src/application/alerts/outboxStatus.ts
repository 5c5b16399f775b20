import { subDays } from "date-fns/subDays";
import { and, count, eq, gt, inArray, or } from "drizzle-orm";
import { outbox } from "../../db/schema.ts";
import type { Context } from "../ports.ts";

export interface OutboxStatus {
  totals: Record<string, number>;
  /** What needs the operator. */
  faults: string[];
  /** What the operator may want to know, such as refused addresses. */
  notes: string[];
}

const RECENT_DAYS = 3;

export async function outboxStatus({ db, clock, senders }: Context): Promise<OutboxStatus> {
  const { channel, status, reason } = outbox;
  const totals = await db.select({ status, total: count() }).from(outbox).groupBy(status).orderBy(status);
  const endedBadly = and(
    inArray(status, ["failed", "refused"]),
    gt(outbox.triedAt, subDays(clock.now(), RECENT_DAYS)),
  );
  const groups = await db
    .select({ channel, status, reason, total: count() })
    .from(outbox)
    .where(or(eq(status, "queued"), endedBadly))
    .groupBy(channel, status, reason)
    .orderBy(channel, status, reason);

  const [faults, notes]: [string[], string[]] = [[], []];
  for (const group of groups) {
    const start = `${group.channel}: ${group.total}`;
    if (group.status === "refused") notes.push(`${start} refused. ${group.reason}`);
    else if (group.status === "failed") faults.push(`${start} ran out of time. ${group.reason}`);
    else if (!senders[group.channel])
      faults.push(`${start} waiting for a sender. Set SMTP_URL and MAIL_FROM.`);
    else if (group.reason) faults.push(`${start} to be tried again. ${group.reason}`);
  }
  return {
    totals: Object.fromEntries(totals.map((row) => [`alerts ${row.status}`, row.total])),
    faults,
    notes,
  };
}
