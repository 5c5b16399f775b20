import type { Context } from "../src/application/ports.ts";
import { OK, type Handlers, type LocalEndpoint } from "../src/http/handlers.ts";
import type { SettableClock } from "./clock.ts";
import { readOutbox } from "./outbox.ts";
import { buyLocally, describeLocalAccount, sendLocalEvent } from "./store.ts";

export function localHandlers(context: Context, ingest: () => Promise<void>): Handlers<LocalEndpoint> {
  const clock = context.clock as SettableClock;
  return {
    async localClock({ body }) {
      await clock.set(body.now === null ? null : new Date(body.now));
      return { now: clock.now().toISOString() };
    },
    localIngest: () => ingest().then(() => OK),
    localStoreAccount: ({ query }) => describeLocalAccount(context, query.account),
    localPurchase: async ({ body }) => ({ receipt: await buyLocally(context, body.account, body.planId) }),
    localStoreEvent: ({ body }) => sendLocalEvent(context, body.account, body.type).then(() => OK),
    localOutbox: ({ query }) => readOutbox(context.db, query),
  };
}
