import type { PlanId, Receipt, StoreName, StorePlan } from "@destinos/core";

export type PurchaseResult =
  { outcome: "charged"; receipt: Receipt } | { outcome: "cancelled" | "pending" | "failed" };

export interface Billing {
  /** Empty where this build cannot sell. */
  getPlans(): Promise<StorePlan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Null where this build cannot reach a store. */
  restore(): Promise<Receipt[] | null>;
  /** Opens the settings of the store that sold the plan. */
  openManagement(store: StoreName | null): Promise<void>;
}
