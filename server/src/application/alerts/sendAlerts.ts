import { eq } from "drizzle-orm";
import { setTimeout as sleep } from "node:timers/promises";
import { outbox } from "../../db/schema.ts";
import { reasonOf } from "../../domain/errors.ts";
import { unlessBusy } from "../locking.ts";
import { deliver } from "../outbox/deliver.ts";
import { queueMail, type Mail, type OutboxRow } from "../outbox/outbox.ts";
import type { Context } from "../ports.ts";
import { raiseAlerts } from "./raiseAlerts.ts";

const LOCK_RETRY_MS = 100;

/** One round: queues every alert that is owed, then attempts every message that is due. */
export function sendAlerts(context: Context): Promise<void> {
  const { rounds, locks } = context;
  const round = async (): Promise<void> => {
    await raiseAlerts(context);
    await deliver(context);
  };
  return rounds.run(async () => {
    while (!rounds.stopping && !(await unlessBusy(locks, "alerts", round))) await sleep(LOCK_RETRY_MS);
  });
}

/** Starts a round without waiting for it, as when a user has just gained GO. Call it outside any transaction. */
export function sendAlertsSoon(context: Context): void {
  sendAlerts(context).catch((error: unknown) =>
    context.log(`alerts: failed, and will be tried again. ${reasonOf(error)}`),
  );
}

/** Queues an e-mail and attempts it. While it is `queued`, later rounds try it again. */
export async function sendMail(context: Context, mail: Mail): Promise<Pick<OutboxRow, "status" | "reason">> {
  const id = await queueMail(context, mail);
  await sendAlerts(context);
  const { status, reason } = outbox;
  const [row] = await context.db.select({ status, reason }).from(outbox).where(eq(outbox.id, id));
  return row ?? { status: "dropped", reason: null };
}
