import type { PlanId, Receipt, StoreName } from "@destinos/core";

export interface OfferedPlan {
  id: PlanId;
  /** As the store writes it, in the buyer's own currency. */
  price: string;
  /** Null unless this store account would really get a free trial. */
  trialDays: number | null;
}

export interface StoreReceipt extends Receipt {
  /** What `finish` needs. A store may sign one transaction many times, so the receipt's text does not identify it. */
  transactionId?: string;
}

export type PurchaseResult =
  { outcome: "charged"; receipt: StoreReceipt } | { outcome: "cancelled" | "pending" | "failed" };

export interface Billing {
  /** Empty where this build cannot sell. */
  getPlans(): Promise<OfferedPlan[]>;
  /** The store tells the server of `buyerId`, so a purchase approved while the app is closed finds its account. */
  purchase(planId: PlanId, buyerId: string): Promise<PurchaseResult>;
  /** May ask for the store's password, so it is called only when the user asks to restore. */
  restore(): Promise<StoreReceipt[] | "cancelled" | "unavailable">;
  /** Purchases that `purchase` did not return: an approval, a renewal, or one made in the store itself. */
  onPurchase(listener: (receipt: StoreReceipt) => void): () => void;
  /** The store lists each purchase here, across restarts, until it is finished. */
  unfinished(): Promise<StoreReceipt[]>;
  /** Tells the store that the purchase is delivered. Call it only once our server has recorded it. */
  finish(receipt: StoreReceipt): Promise<void>;
  /** Opens the settings of the store that sold the plan. */
  openManagement(store: StoreName | null): Promise<void>;
}
