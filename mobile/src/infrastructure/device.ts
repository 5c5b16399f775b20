import type { Billing } from "@/application/billing";
import type { Api } from "@/application/ports";
import type { Push } from "@/application/push";
import { openSettings, openURL } from "expo-linking";
import type { ComponentType } from "react";
import { Platform } from "react-native";

/** The phone's store and push service. `metro.config.js` can put `local/device.tsx` in this file's place. */
export interface Device {
  billing: Billing;
  push: Push;
  /** For a device that draws its own sheets and banners. */
  Overlay?: ComponentType;
  /** For a device with a sign-in of its own. */
  SignIn?: ComponentType<{ busy: boolean; onToken(token: string): void }>;
}
export type OpenDevice = (api: Api, deviceId: string) => Promise<Device>;

const MANAGEMENT = {
  apple: "https://apps.apple.com/account/subscriptions",
  google: "https://play.google.com/store/account/subscriptions",
};

/** The purchase sheet and the push token need native code that this app lacks, so both report being unavailable. */
export const openDevice: OpenDevice = async () => ({
  billing: {
    getPlans: async () => [],
    purchase: async () => ({ outcome: "failed" }),
    restore: async () => null,
    async openManagement(store) {
      const phones = Platform.OS === "ios" ? "apple" : "google";
      await openURL(MANAGEMENT[store === "apple" || store === "google" ? store : phones]);
    },
  },
  push: {
    requestPermission: async () => "unavailable",
    getToken: async () => null,
    onOpen: () => () => undefined,
    openSettings,
  },
});
