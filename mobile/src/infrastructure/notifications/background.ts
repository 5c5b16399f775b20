// Collects the mailbox while the app is closed. The system decides when: iOS mostly does it while the phone is idle.
import { Refusal } from "@destinos/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import { Mailbox } from "@/application/mailbox";
import { createApi } from "../apiClient";
import { serverAddress } from "../serverAddress";
import { notifier } from "./notifier";

export const COLLECT_TASK = "collect-mailbox";
const EVERY_MINUTES = 60;

/**
 * The task has its own copy of the session's token, which a locked iPhone can read. It never touches the app's
 * session, so nothing that goes wrong here can sign the user out.
 */
const KEY = "background.1";
const READABLE_WHEN_LOCKED = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

interface Caller {
  token: string;
  deviceId: string;
}

export async function startCollecting(caller: Caller): Promise<void> {
  await setItemAsync(KEY, JSON.stringify(caller), READABLE_WHEN_LOCKED);
  await registerTaskAsync(COLLECT_TASK, { minimumInterval: EVERY_MINUTES });
}

export async function stopCollecting(): Promise<void> {
  await deleteItemAsync(KEY);
  await unregisterTaskAsync(COLLECT_TASK);
}

async function collect(): Promise<void> {
  const stored = await getItemAsync(KEY, READABLE_WHEN_LOCKED);
  if (!stored) return;
  const { token, deviceId } = JSON.parse(stored) as Caller;
  const api = createApi({
    baseUrl: serverAddress(),
    deviceId,
    token: () => token,
    onRefusal: () => undefined,
  });
  const mailbox = new Mailbox(api, notifier, AsyncStorage);
  try {
    await mailbox.collect(token);
  } catch (error) {
    const hasEnded =
      error instanceof Refusal && (error.code === "unauthorized" || error.code === "account_deleted");
    if (!hasEnded) throw error;
    await Promise.all([mailbox.forget(), stopCollecting()]);
  }
}

export function runCollectTask(): Promise<BackgroundTaskResult> {
  return collect().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  );
}
