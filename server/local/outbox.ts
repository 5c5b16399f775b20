import type { Channel, OutboxItem, Page } from "@destinos/core";
import { eq } from "drizzle-orm";
import type { Outcome, Sender } from "../src/application/outbox/ports.ts";
import type { Clock } from "../src/application/ports.ts";
import { insertNew } from "../src/db/bulk.ts";
import type { Db } from "../src/db/queries.ts";
import { localOutbox } from "../src/db/schema.ts";

/** Local mode's push and mail: it records each message once, after passing it to `real` if there is one. */
export function recordingSender(db: Db, clock: Clock, channel: Channel, real?: Sender): Sender {
  return {
    batchSize: 1000,
    concurrency: 1,
    async send(messages) {
      const outcomes = (await real?.send(messages)) ?? messages.map((): Outcome => ({ result: "sent" }));
      const sentAt = clock.now();
      const rows = messages
        .filter((_, index) => outcomes[index]?.result === "sent")
        .map(({ unsubscribeUrl: _, ...message }) => ({ ...message, channel, sentAt }));
      await insertNew(db, localOutbox, rows);
      return outcomes;
    },
  };
}

export async function readOutbox(
  db: Db,
  { to, limit = Number.MAX_SAFE_INTEGER, offset }: { to?: string; limit?: number; offset: number },
): Promise<Page<OutboxItem>> {
  const wanted = to ? eq(localOutbox.to, to) : undefined;
  const rows = await db
    .select()
    .from(localOutbox)
    .where(wanted)
    .orderBy(localOutbox.position)
    .limit(limit)
    .offset(offset);
  return {
    items: rows.map((row) => ({ ...row, sentAt: row.sentAt.toISOString() })),
    total: await db.$count(localOutbox, wanted),
  };
}
