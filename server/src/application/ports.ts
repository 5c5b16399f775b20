// What the application needs from the outside world. `infrastructure/` provides it.
import type { Channel, OidcProvider, StoreName } from "@destinos/core";
import type { Db } from "../db/queries.ts";
import type { Mode } from "../db/schema.ts";
import type { Identity, IdentityProvider } from "./accounts/ports.ts";
import type { AnswerModel } from "./assistant/ports.ts";
import type { Store } from "./billing/ports.ts";
import type { Sender } from "./outbox/ports.ts";
import type { Rounds } from "./outbox/rounds.ts";

export interface Clock {
  now(): Date;
}

/** Locks across every process on one database. A process that dies lets go at once. */
export interface Locks {
  /** Null while another holder has it. */
  tryAcquire(name: string): Promise<(() => Promise<void>) | null>;
}

/** What local mode puts in place of the real services. */
export interface StandIns {
  clock: Clock;
  store: Store;
  push: Sender;
  email: Sender;
  identify(token: string): Identity;
}

export interface Context {
  db: Db;
  locks: Locks;
  clock: Clock;
  mode: Mode;
  /** Where people reach the web app, for links in mail. */
  publicUrl: string;
  /** Who runs the service. The name and contact are public; `email` gets the notices about faults. */
  operator: { name: string | null; contact: string | null; email: string | null };
  senders: Partial<Record<Channel, Sender>>;
  rounds: Rounds;
  stores: Partial<Record<StoreName, Store>>;
  providers: Partial<Record<OidcProvider, IdentityProvider>>;
  identifyLocally?: StandIns["identify"];
  model: AnswerModel;
  /** Progress and faults for the operator. Never a token, receipt, address or question. */
  log(line: string): void;
}
