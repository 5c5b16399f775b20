// The composition root.
import { endpoints, Refusal, type Endpoint } from "@destinos/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { AccountLifecycle } from "@/application/accountLifecycle";
import { conversationSchema, NO_CONVERSATION } from "@/application/conversation";
import { Favourites, favouritesSchema, NO_FAVOURITES } from "@/application/favourites";
import { openKeptStore } from "@/application/keptStore";
import { Mailbox } from "@/application/mailbox";
import { OfflineCache } from "@/application/offlineCache";
import { firstOwnPay, ownPaySchema } from "@/application/ownPay";
import type { Api } from "@/application/ports";
import { DEFAULT_PREFERENCES, preferencesSchema } from "@/application/preferences";
import { heldReceiptsSchema, Purchases } from "@/application/purchases";
import { PushRegistration } from "@/application/pushRegistration";
import { createQueries } from "@/application/queries";
import { NO_RECENT_SEARCHES, recentSearchesSchema } from "@/application/recentSearches";
import { accountSchema, Session, SIGNED_OUT } from "@/application/session";
import { SignOuts } from "@/application/signOuts";
import { createApi } from "./apiClient";
import { followPhone, untilInForeground } from "./connectivity";
import type { OpenDevice } from "./deviceParts";
import { secrets } from "./secrets";
import { serverAddress } from "./serverAddress";

const DEVICE_KEY = "device.1";
const RESEND_MS = 30_000;

async function openDeviceId(): Promise<string> {
  const kept = await AsyncStorage.getItem(DEVICE_KEY);
  // The row is a JSON string.
  const known = kept?.match(/^"([\w-]+)"$/)?.[1];
  if (known) return known;
  const id = randomUUID();
  await AsyncStorage.setItem(DEVICE_KEY, JSON.stringify(id)).catch(() => undefined);
  return id;
}

async function openStored() {
  const [deviceId, preferences, account, favourites, receipts, recentSearches, conversation] =
    await Promise.all([
      openDeviceId(),
      openKeptStore(AsyncStorage, "preferences.1", preferencesSchema, DEFAULT_PREFERENCES),
      openKeptStore(AsyncStorage, "account.1", accountSchema, SIGNED_OUT),
      openKeptStore(AsyncStorage, "favourites.1", favouritesSchema, NO_FAVOURITES),
      openKeptStore(AsyncStorage, "receipts.1", heldReceiptsSchema, { receipts: [] }),
      openKeptStore(AsyncStorage, "recentSearches.1", recentSearchesSchema, NO_RECENT_SEARCHES),
      openKeptStore(AsyncStorage, "conversation.1", conversationSchema, NO_CONVERSATION),
    ]);
  const ownPay = await openKeptStore(
    AsyncStorage,
    "pay.1",
    ownPaySchema,
    firstOwnPay(preferences.getState()),
  );
  return { deviceId, preferences, ownPay, account, favourites, receipts, recentSearches, conversation };
}

export async function createServices(openDevice: OpenDevice) {
  const stored = await openStored();
  const client = new QueryClient({
    defaultOptions: {
      mutations: { networkMode: "always" },
      queries: {
        gcTime: Infinity,
        // A request is tried even offline: its failure is shown, and its success ends being offline.
        networkMode: "always",
        refetchOnReconnect: "always",
        refetchOnWindowFocus: "always",
        retry: (failures, error) =>
          failures < 1 &&
          onlineManager.isOnline() &&
          (!(error instanceof Refusal) || error.code === "unavailable"),
      },
    },
  });

  const api: Api = createApi({
    baseUrl: serverAddress(),
    deviceId: stored.deviceId,
    token: () => session.token,
    onRefusal({ code }, name) {
      if (code === "plan_required") {
        // A section that was being read turns into its locked card. An action leads to the Paywall.
        const { method, needs }: Endpoint = endpoints[name];
        void session.refresh().then(() => {
          if (method !== "GET") router.navigate({ pathname: "/paywall", params: { feature: needs } });
        });
      }
      if (code === "account_deleted") void lifecycle.accountDeleted();
      if (code !== "unauthorized" || name === "signOut") return;
      void lifecycle.sessionEnded();
      router.navigate({ pathname: "/sign-in", params: { reason: "ended" } });
    },
  });
  const queries = createQueries(api, client);
  const session = new Session(api, secrets, stored.account);
  const device = await openDevice(api, stored.deviceId);
  const cache = new OfflineCache(AsyncStorage, client);
  const favourites = new Favourites(api, session, stored.favourites);
  const purchases = new Purchases(api, session, device.billing, stored.receipts);
  const mailbox = new Mailbox(api, device.push, AsyncStorage);
  const pushRegistration = new PushRegistration(api, session, device.push, mailbox);
  const lifecycle = new AccountLifecycle({
    api,
    session,
    signOuts: new SignOuts(api, secrets),
    favourites,
    purchases,
    pushRegistration,
    conversation: stored.conversation,
    cache,
    client,
  });
  const forFirstScreen = [queries.catalogue.queryKey, queries.info.queryKey];
  await Promise.all([cache.restore(forFirstScreen), session.open(untilInForeground)]);
  await lifecycle.open();

  /** Starts the background work, and gives the function that stops it. */
  function start(): () => void {
    followPhone(() => void api("health", {}).catch(() => undefined));
    void lifecycle.catchUp();
    const resending = setInterval(() => {
      if (onlineManager.isOnline() && focusManager.isFocused()) void lifecycle.sendWaiting();
    }, RESEND_MS);
    const stops = [
      () => clearInterval(resending),
      onlineManager.subscribe((online) => online && void lifecycle.catchUp()),
      focusManager.subscribe((focused) => focused && void lifecycle.catchUp()),
      device.push.onOpen((id) => router.push({ pathname: "/gazette/[id]", params: { id } })),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return {
    api,
    client,
    cache,
    queries,
    preferences: stored.preferences,
    ownPay: stored.ownPay,
    conversation: stored.conversation,
    recentSearches: stored.recentSearches,
    session,
    favourites,
    purchases,
    device,
    pushRegistration,
    lifecycle,
    start,
  };
}

export type Services = Awaited<ReturnType<typeof createServices>>;
