// `metro.config.js` can put `local/device.tsx` in this file's place. That one uses the app's hooks and screens, so only
// AppRoot may import this file: any other importer would close a circle.
import { openSettings } from "expo-linking";
import type { OpenDevice } from "./deviceParts";
import { phoneBilling } from "./phoneBilling";

export const openDevice: OpenDevice = async (api) => ({
  billing: phoneBilling(api),
  push: {
    requestPermission: async () => "unavailable",
    getToken: async () => null,
    onOpen: () => () => undefined,
    openSettings,
  },
});
