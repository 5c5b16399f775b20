import type { LedgerFact } from "@destinos/core";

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
