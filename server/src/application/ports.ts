// What the application needs from the outside world. `infrastructure/` provides it.
import type { Citation, Language, LedgerFact, OidcProvider, StoreName } from "@destinos/core";
import type { Db } from "../db/queries.ts";
import type { Mode } from "../db/schema.ts";
import type { SourceFile } from "../sources/table/sheet.ts";

export interface Clock {
  now(): Date;
}

/** Locks across every process on one database. A process that dies lets go at once. */
export interface Locks {
  /** Null while another holder has it. */
  tryAcquire(name: string): Promise<(() => Promise<void>) | null>;
}

export interface Message {
  /** The same on every attempt, so that a receiver can drop a repeat. */
  id: string;
  userId: string;
  to: string;
  subject: string;
  text: string;
  gazetteItemId: string | null;
}

export interface Sender {
  send(message: Message): Promise<void>;
}

/** What a store has vouched for about one subscription. */
export interface StoreStatement {
  subscriptionId: string;
  facts: LedgerFact[];
  /** The subscription that this one takes over from, with its owner. */
  replaces?: string;
  /** Tells the store that the purchase is safely recorded. */
  acknowledge?: () => Promise<void>;
}

export interface Store {
  verifyReceipt(receipt: string): Promise<StoreStatement>;
  /** The present state, for a store that can be asked. */
  lookUp?: (subscriptionId: string) => Promise<StoreStatement[]>;
  /** Authenticates a notification, and gives what it says. */
  readNotification?: (body: unknown, authorization: string | undefined) => Promise<StoreStatement[]>;
}

export interface Identity {
  subject: string;
  verifiedEmail: string | null;
  nonce: string | null;
}

export interface IdentityProvider {
  clientId: string;
  authorizationEndpoint: string;
  verify(token: string): Promise<Identity>;
}

/** One retrieved row, as a sentence. */
export interface Evidence extends Citation {
  text: string;
}

export interface AnswerModel {
  /** `cited` indexes `evidence`. */
  answer(request: {
    question: string;
    language: Language;
    lead: string;
    evidence: Evidence[];
  }): Promise<{ text: string; cited: number[] }>;
}

export interface GazetteSource {
  /** The days that a saved folder holds. Absent for the live gazette. */
  savedDays?: () => Promise<string[]>;
  /** Each is null where the source has no such thing. */
  summary(day: string): Promise<string | null>;
  page(gazetteRef: string): Promise<string | null>;
  pdf(gazetteRef: string, path: string | null): Promise<Buffer | null>;
}

export interface Sources {
  gazette: GazetteSource;
  staffing(): Promise<SourceFile | null>;
  /** Absent when working from a folder. */
  missionPage?: (url: string) => Promise<Buffer | null>;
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
  senders: Partial<Record<"push" | "email", Sender>>;
  stores: Partial<Record<StoreName, Store>>;
  providers: Partial<Record<OidcProvider, IdentityProvider>>;
  identifyLocally?: StandIns["identify"];
  model: AnswerModel;
  /** Progress and faults for the operator. Never a token, receipt, address or question. */
  log(line: string): void;
}
