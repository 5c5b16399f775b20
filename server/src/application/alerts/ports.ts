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
