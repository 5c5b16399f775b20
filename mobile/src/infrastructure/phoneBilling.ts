import { requireOptionalNativeModule } from "expo";
import { openURL } from "expo-linking";
import { Platform } from "react-native";
import type { Billing } from "@/application/billing";
import type { Api } from "@/application/ports";
import { storeKitBilling, type StoreKitModule } from "./storeKit";

const MANAGEMENT = {
  apple: "https://apps.apple.com/account/subscriptions",
  google: "https://play.google.com/store/account/subscriptions",
};

/** Google Play sells only through Google's billing library, which this app does not include, and the web has no store. */
const SELLS_NOTHING: Omit<Billing, "openManagement"> = {
  getPlans: async () => [],
  purchase: async () => ({ outcome: "failed" }),
  restore: async () => "unavailable",
  onPurchase: () => () => undefined,
  unfinished: async () => [],
  finish: async () => undefined,
};

export function phoneBilling(api: Api): Billing {
  const storeKit = requireOptionalNativeModule<StoreKitModule>("DestinosStoreKit");
  return {
    ...(storeKit ? storeKitBilling(storeKit, api) : SELLS_NOTHING),
    async openManagement(store) {
      const thisPhones = Platform.OS === "ios" ? "apple" : "google";
      await openURL(MANAGEMENT[store === "apple" || store === "google" ? store : thisPhones]);
    },
  };
}
