import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import notifee, { AuthorizationStatus } from "react-native-notify-kit";
import type { Push, PushPermission } from "@/application/push";
import { startCollecting, stopCollecting } from "./background";
import { createChannel, notifier } from "./notifier";
import { onTap } from "./taps";

/** The name of this phone's mailbox. It is made when permission is first asked for. */
const TOKEN_KEY = "pushToken.1";

async function requestPermission(): Promise<PushPermission> {
  let { authorizationStatus } = await notifee.getNotificationSettings();
  // Android reports "denied" before it has asked, so the token's absence tells the two apart.
  const isFirstTime = (await AsyncStorage.getItem(TOKEN_KEY)) === null;
  if (isFirstTime) await AsyncStorage.setItem(TOKEN_KEY, randomUUID());
  if (isFirstTime || authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    await createChannel();
    ({ authorizationStatus } = await notifee.requestPermission());
  }
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? "granted" : "denied";
}

export function phonePush(deviceId: string): Push {
  return {
    ...notifier,
    requestPermission,
    getToken: () => AsyncStorage.getItem(TOKEN_KEY),
    onOpen: onTap,
    openSettings,
    collectInBackground: (token) => (token ? startCollecting({ token, deviceId }) : stopCollecting()),
  };
}
