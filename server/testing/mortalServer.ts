// A server's working parts inside a test's process, so that a simulation can kill it at any query or mail.
import { drizzle } from "drizzle-orm/node-postgres";
import type { Pool } from "pg";
import { setImmediate as pause } from "node:timers/promises";
import { mailboxSender } from "../src/application/alerts/mailbox.ts";
import type { Message, Outcome, Sender } from "../src/application/outbox/ports.ts";
import { Rounds } from "../src/application/outbox/rounds.ts";
import type { Context, Locks } from "../src/application/ports.ts";

/** What the servers share besides the database. */
export interface Surroundings {
  /** Each lock's holder. Clearing it is what a dropped connection does. */
  locks: Map<string, MortalServer>;
  isMailBusy(): boolean;
  arrived(channel: string, message: Message, from: MortalServer): void;
}

export const MAIL_AT_ONCE = 5;

export class MortalServer {
  readonly context: Context;
  /** How many more queries and mails it lives for. */
  stepsLeft = Infinity;

  constructor(
    base: Context,
    private readonly surroundings: Surroundings,
  ) {
    const logger = {
      logQuery: (query: string): void => {
        // These two pass, so that a dead server's transaction is rolled back and its connection is freed.
        if (!/^(begin|rollback)/.test(query)) this.step();
      },
    };
    const db = drizzle((base.db as unknown as { $client: Pool }).$client, { casing: "snake_case", logger });
    const senders = { push: this.watched(mailboxSender(db)), email: this.mail() };
    this.context = { ...base, db, senders, locks: this.locks(), rounds: new Rounds() };
  }

  get isDead(): boolean {
    return this.stepsLeft < 0;
  }

  private step(): void {
    this.stepsLeft--;
    if (this.isDead) throw new Error("This server was killed.");
  }

  private locks(): Locks {
    const { locks } = this.surroundings;
    return {
      tryAcquire: async (name) => {
        this.step();
        if (locks.get(name)?.isDead === false) return null;
        locks.set(name, this);
        return async () => void (locks.get(name) === this && locks.delete(name));
      },
    };
  }

  private watched(push: Sender): Sender {
    const send = async (messages: Message[]): Promise<Outcome[]> => {
      const outcomes = await push.send(messages);
      for (const message of messages) this.surroundings.arrived("push", message, this);
      return outcomes;
    };
    return { ...push, send };
  }

  private mail(): Sender {
    const sendOne = async (message: Message): Promise<Outcome> => {
      this.step();
      if (this.surroundings.isMailBusy()) return { result: "retry", reason: "451 Try later" };
      this.surroundings.arrived("email", message, this);
      await pause();
      return { result: "sent" };
    };
    return {
      batchSize: 1,
      concurrency: MAIL_AT_ONCE,
      send: (messages) => Promise.all(messages.map(sendOne)),
    };
  }
}
