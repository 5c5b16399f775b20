import { sendAlerts } from "../src/application/alerts/sendAlerts.ts";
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
      // What has become due goes now, as it would have if the time had really passed.
      await sendAlerts(context);
      return { now: clock.now().toISOString() };
    },
    localIngest: () => ingest().then(() => OK),
    localStoreAccount: ({ query }) => describeLocalAccount(context, query.account),
    localPurchase: async ({ body }) => ({ receipt: await buyLocally(context, body.account, body.planId) }),
    async localStoreEvent({ body }) {
      await sendLocalEvent(context, body.account, body.type);
      await sendAlerts(context);
      return OK;
    },
    localOutbox: ({ query }) => context.rounds.ended().then(() => readOutbox(context.db, query)),
  };
}
