// Local mode: stand-ins for sign-in, the store, push, mail and the clock. Production never loads this folder.
import { localEmailSchema, Refusal } from "@destinos/core";
import type { Identity } from "../src/application/accounts/ports.ts";
import { mailboxSender } from "../src/application/alerts/mailbox.ts";
import type { StandIns } from "../src/application/ports.ts";
import type { Db } from "../src/db/queries.ts";
import { SettableClock } from "./clock.ts";
import { recordingSender } from "./outbox.ts";
import { localStore } from "./store.ts";

export { localHandlers } from "./handlers.ts";
export { addPushSignal } from "./pushSignal.ts";

function identify(token: string): Identity {
  const email = localEmailSchema.safeParse(token).data;
  if (!email)
    throw new Refusal("invalid_request", "The local provider takes an e-mail address as its token.");
  return { subject: email, verifiedEmail: email, nonce: null };
}

export async function standIns(db: Db): Promise<StandIns> {
  const clock = await new SettableClock(db).load();
  return {
    clock,
    identify,
    store: localStore(db),
    push: recordingSender(db, clock, "push", mailboxSender(db)),
    email: recordingSender(db, clock, "email"),
  };
}
