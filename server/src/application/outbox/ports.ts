/** One message to one address: a phone's push token, or an e-mail address. */
export interface Message {
  /** The same on every attempt, so that a receiver can drop a repeat. */
  id: string;
  kind: string;
  userId: string | null;
  to: string;
  subject: string;
  text: string;
  gazetteItemId: string | null;
  /** Null unless the message is an alert. */
  unsubscribeUrl: string | null;
}

/**
 * - `retry`: it may work later.
 * - `give_up`: this message will never go.
 * - `gone`: nothing will reach this address again.
 *
 * The operator reads the reason, so it holds no address.
 */
export type Outcome = { result: "sent" } | { result: "retry" | "give_up" | "gone"; reason: string };

export interface Sender {
  /** How many messages one `send` takes. A crash repeats a whole batch, so 1 unless repeats are harmless. */
  batchSize: number;
  /** How many `send` calls may run at once. */
  concurrency: number;
  /** One outcome for each message, in order. Throwing means `retry` for all. */
  send(messages: Message[]): Promise<Outcome[]>;
  /** Lets go of idle connections. A later `send` opens new ones. */
  rest?(): void;
}
