import type { PlanId } from "@destinos/core";
import type { Settings } from "../settings.ts";

/** The plan that a store sells under any of these ids. Null for another product. */
export function planOfProduct(settings: Settings, ...productIds: (string | undefined)[]): PlanId | null {
  if (productIds.includes(settings.PRODUCT_MONTHLY)) return "monthly";
  return productIds.includes(settings.PRODUCT_YEARLY) ? "yearly" : null;
}
