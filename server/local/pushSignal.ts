import { eq } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import type { ServerResponse } from "node:http";
import { z } from "zod";
import type { Db } from "../src/db/queries.ts";
import { mailboxes } from "../src/db/schema.ts";

const CHECK_MS = 500;
const querystring = z.object({ token: z.string().max(1000) });

/**
 * Stands in for the system that wakes a phone: server-sent events tell a browser when its mailbox changes.
 * The database is watched because any process may fill a mailbox.
 */
export function addPushSignal(api: FastifyInstance, db: Db): void {
  const streams = new Set<ServerResponse>();
  api.addHook("preClose", async () => streams.forEach((stream) => stream.destroy()));
  api.get<{ Querystring: z.infer<typeof querystring> }>(
    "/local/push-signal",
    { schema: { hide: true, querystring } },
    ({ query }, reply) => {
      const stream = reply.hijack().raw;
      streams.add(stream);
      stream.writeHead(200, { "content-type": "text/event-stream", "cache-control": "no-store" });
      stream.write("retry: 30000\n\n");
      let known = 0;
      const timer = setInterval(async () => {
        const count = await db.$count(mailboxes, eq(mailboxes.token, query.token)).catch(() => known);
        if (count !== known) stream.write(`data: ${(known = count)}\n\n`);
      }, CHECK_MS);
      stream.on("close", () => {
        clearInterval(timer);
        streams.delete(stream);
      });
    },
  );
}
