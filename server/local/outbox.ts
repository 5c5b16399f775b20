import type { OutboxItem, Page } from "@destinos/core";
import { eq } from "drizzle-orm";
import type { Sender } from "../src/application/alerts/ports.ts";
import type { Clock } from "../src/application/ports.ts";
import type { Db } from "../src/db/queries.ts";
import { localOutbox } from "../src/db/schema.ts";

/** Local mode's push and mail: it records each message once. */
export function recordingSender(db: Db, clock: Clock, channel: OutboxItem["channel"]): Sender {
  return {
    async send(message) {
      await db
        .insert(localOutbox)
        .values({ ...message, channel, sentAt: clock.now() })
        .onConflictDoNothing();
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
