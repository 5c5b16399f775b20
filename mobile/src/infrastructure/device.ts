// `metro.config.js` can put `local/device.tsx` in this file's place. That one uses the app's hooks and screens, so only
// AppRoot may import this file: any other importer would close a circle.
import { openSettings, openURL } from "expo-linking";
import { Platform } from "react-native";
import type { OpenDevice } from "./deviceParts";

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
