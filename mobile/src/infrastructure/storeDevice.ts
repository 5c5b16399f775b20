// Production's Billing and Push. The purchase sheet and the push token need native code that this app does not have yet.
import { openURL } from "expo-linking";
import { Platform } from "react-native";
import type { Billing, Push } from "@/application/ports";

const MANAGEMENT = {
  apple: "https://apps.apple.com/account/subscriptions",
  google: "https://play.google.com/store/account/subscriptions",
};

export const storeBilling: Billing = {
  getPlans: async () => [],
  purchase: async () => ({ outcome: "failed" }),
  restore: async () => null,
  async openManagement(store) {
    await openURL(
      MANAGEMENT[
        store === "apple" || store === "google" ? store : Platform.OS === "ios" ? "apple" : "google"
      ],
    );
  },
};

export const systemPush: Push = {
  requestPermission: async () => "unavailable",
  getToken: async () => null,
  onOpen: () => () => undefined,
};
