// Sells GO through the App Store. The Swift side, in modules/store-kit, only passes these calls on.
import { BILLING_PERIODS, type PlanId } from "@destinos/core";
import { add } from "date-fns/add";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { Billing, StoreReceipt } from "@/application/billing";
import type { Api } from "@/application/ports";

interface Transaction {
  id: string;
  jws: string;
}

interface Product {
  id: string;
  displayPrice: string;
  introductoryOffer?: {
    eligible: boolean;
    free: boolean;
    unit: "days" | "weeks" | "months" | "years";
    length: number;
  };
}

export interface StoreKitModule {
  /** In any order, and without the ids that the App Store does not know. */
  products(ids: string[]): Promise<Product[]>;
  purchase(
    productId: string,
    accountToken: string,
  ): Promise<
    { result: "success"; transaction: Transaction } | { result: "pending" | "cancelled" | "failed" }
  >;
  /** False if the user declines to give their password. */
  sync(): Promise<boolean>;
  currentEntitlements(): Promise<Transaction[]>;
  unfinished(): Promise<Transaction[]>;
  finish(id: string): Promise<void>;
  addListener(event: "transaction", listener: (transaction: Transaction) => void): { remove(): void };
}

const receiptOf = ({ id, jws }: Transaction): StoreReceipt => ({
  store: "apple",
  receipt: jws,
  transactionId: id,
});

function trialDaysOf({ introductoryOffer: offer }: Product): number | null {
  if (!offer?.eligible || !offer.free) return null;
  const now = new Date();
  return differenceInCalendarDays(add(now, { [offer.unit]: offer.length }), now);
}

export function storeKitBilling(storeKit: StoreKitModule, api: Api): Omit<Billing, "openManagement"> {
  /** Null while the server could not check a receipt. Nothing is sold then, since the buyer would get nothing. */
  async function productIds(): Promise<Record<PlanId, string> | null> {
    return (await api("info", {})).appStoreProducts;
  }

  return {
    async getPlans() {
      const ids = await productIds();
      if (!ids) return [];
      const [products, owned] = await Promise.all([
        storeKit.products(Object.values(ids)),
        storeKit.currentEntitlements(),
      ]);
      return BILLING_PERIODS.flatMap((id) => {
        const product = products.find((other) => other.id === ids[id]);
        if (!product) return [];
        // Apple charges a switch of plans at once, even when it calls the account eligible for the trial.
        return { id, price: product.displayPrice, trialDays: owned.length > 0 ? null : trialDaysOf(product) };
      });
    },
    async purchase(planId, buyerId) {
      const ids = await productIds();
      if (!ids) return { outcome: "failed" };
      const purchase = await storeKit.purchase(ids[planId], buyerId);
      return purchase.result === "success"
        ? { outcome: "charged", receipt: receiptOf(purchase.transaction) }
        : { outcome: purchase.result };
    },
    async restore() {
      return (await storeKit.sync()) ? (await storeKit.currentEntitlements()).map(receiptOf) : "cancelled";
    },
    onPurchase(listener) {
      const subscription = storeKit.addListener("transaction", (signed) => listener(receiptOf(signed)));
      return () => subscription.remove();
    },
    unfinished: async () => (await storeKit.unfinished()).map(receiptOf),
    async finish({ transactionId }) {
      if (transactionId) await storeKit.finish(transactionId);
    },
  };
}
