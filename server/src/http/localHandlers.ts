import { buyLocally, describeLocalAccount, sendLocalEvent } from "../application/billing/localStore.ts";
import type { Context } from "../application/ports.ts";
import type { SettableClock } from "../infrastructure/clock.ts";
import { readOutbox } from "../infrastructure/senders.ts";
import { OK, type Handlers, type LocalEndpoint } from "./handlers.ts";

export function localHandlers(
  context: Context,
  clock: SettableClock,
  ingest: () => Promise<void>,
): Handlers<LocalEndpoint> {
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
