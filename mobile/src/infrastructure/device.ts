// `metro.config.js` can put `local/device.tsx` in this file's place. That one uses the app's hooks and screens, so only
// AppRoot may import this file: any other importer would close a circle.
import type { OpenDevice } from "./deviceParts";
import { phonePush } from "./notifications/phonePush";
import { phoneBilling } from "./phoneBilling";

export const openDevice: OpenDevice = async (api, deviceId) => ({
  billing: phoneBilling(api),
  push: phonePush(deviceId),
});
