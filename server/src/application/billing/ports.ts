import { Refusal, type LedgerFact, type PlanId } from "@destinos/core";

/** What a store has vouched for about one subscription. */
export interface StoreStatement {
  subscriptionId: string;
  facts: LedgerFact[];
  /** The user who was signed in at the purchase. It counts only while the subscription has no owner. */
  buyerId?: string;
  /** The subscription that this one takes over from, with its owner. */
  replaces?: string;
  /** The store has more to say, as while a payment is pending. */
  askAgain?: boolean;
  /** Tells the store that the purchase is safely recorded. Throws unless the store agrees. */
  acknowledge?: () => Promise<void>;
}

/** Each call throws `invalid_receipt` when the store's refusal is final. Any other error is worth a retry. */
export interface Store {
  /** For a store that the app sells through. */
  productIds?: Record<PlanId, string>;
  verifyReceipt(receipt: string): Promise<StoreStatement>;
  /** The present state, for a store that can be asked. */
  lookUp?: (subscriptionId: string) => Promise<StoreStatement[]>;
  /** Authenticates a notification, and gives what it says. */
  readNotification?: (body: unknown, authorization: string | undefined) => Promise<StoreStatement[]>;
}

export function isFinalRefusal(error: unknown): boolean {
  return error instanceof Refusal && error.code === "invalid_receipt";
}
