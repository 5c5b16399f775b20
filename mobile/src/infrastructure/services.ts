// The composition root.
import { Refusal, type OidcProvider } from "@destinos/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { z } from "zod";
import { AccountLifecycle } from "@/application/accountLifecycle";
import { Favourites, favouritesSchema, NO_FAVOURITES } from "@/application/favourites";
import { Observable } from "@/application/observable";
import { OfflineCache } from "@/application/offlineCache";
import type { Api, Billing, Push } from "@/application/ports";
import { DEFAULT_PREFERENCES, preferencesSchema } from "@/application/preferences";
import { heldReceiptsSchema, Purchases } from "@/application/purchases";
import { PushRegistration } from "@/application/pushRegistration";
import { createQueries } from "@/application/queries";
import { accountSchema, Session } from "@/application/session";
import { Stored } from "@/application/stored";
import { createApi } from "./apiClient";
import { watchConnectivity } from "./connectivity";
import { LocalBilling, localDeviceSchema, LocalPush, NEW_LOCAL_DEVICE } from "./localDevice";
import { askProvider } from "./openIdSignIn";
import { secrets } from "./secrets";
import { serverAddress } from "./serverAddress";
import { storeBilling, systemPush } from "./storeDevice";

async function openStored() {
  const [deviceId, preferences, account, favourites, receipts, localDevice] = await Promise.all([
    Stored.open(AsyncStorage, "device.1", z.string(), ""),
    Stored.open(AsyncStorage, "preferences.1", preferencesSchema, DEFAULT_PREFERENCES),
    Stored.open(AsyncStorage, "account.1", accountSchema, null),
    Stored.open(AsyncStorage, "favourites.1", favouritesSchema, NO_FAVOURITES),
    Stored.open(AsyncStorage, "receipts.1", heldReceiptsSchema, []),
    Stored.open(AsyncStorage, "local.1", localDeviceSchema, NEW_LOCAL_DEVICE),
  ]);
  if (!deviceId.get()) deviceId.set(randomUUID());
  return { deviceId: deviceId.get(), preferences, account, favourites, receipts, localDevice };
}

export async function createServices() {
  const stored = await openStored();
  const offline = new Observable(false);
  const client = new QueryClient({
    defaultOptions: {
      mutations: { networkMode: "always" },
      queries: {
        gcTime: Infinity,
        networkMode: "always",
        refetchOnWindowFocus: false,
        retry: (failures, error) =>
          failures < 1 && !offline.get() && (!(error instanceof Refusal) || error.code === "unavailable"),
      },
    },
  });

  const api: Api = createApi({
    baseUrl: serverAddress(),
    deviceId: stored.deviceId,
    token: () => session.token,
    onReachability: (reached) => offline.set(!reached),
    onRefusal({ code }, name) {
      if (code === "plan_required") void session.refresh();
      if (code !== "unauthorized" || name === "signOut") return;
      void lifecycle.sessionEnded();
      router.navigate({ pathname: "/sign-in", params: { reason: "ended" } });
    },
  });
  const queries = createQueries(api, client);
  const session = new Session(api, secrets, stored.account);

  // The server's mode decides which store and push service the app talks to.
  const local = {
    device: stored.localDevice,
    billing: new LocalBilling(api, stored.deviceId, stored.localDevice),
    push: new LocalPush(api, `local-${stored.deviceId}`, stored.localDevice),
  };
  const device = async (): Promise<{ billing: Billing; push: Push }> =>
    (await client.ensureQueryData(queries.info)).mode === "local"
      ? local
      : { billing: storeBilling, push: systemPush };
  const billing: Billing = {
    getPlans: async () => (await device()).billing.getPlans(),
    purchase: async (planId) => (await device()).billing.purchase(planId),
    restore: async () => (await device()).billing.restore(),
    openManagement: async (store) => (await device()).billing.openManagement(store),
  };
  const push: Push = {
    requestPermission: async () => (await device()).push.requestPermission(),
    getToken: async () => (await device()).push.getToken(),
    onOpen(handler) {
      const stops = [local.push, systemPush].map((source) => source.onOpen(handler));
      return () => stops.forEach((stop) => stop());
    },
  };

  const cache = new OfflineCache(AsyncStorage, client);
  const favourites = new Favourites(api, session, stored.favourites);
  const purchases = new Purchases(api, session, billing, stored.receipts);
  const pushRegistration = new PushRegistration(api, session, push);
  const lifecycle = new AccountLifecycle({
    api,
    session,
    favourites,
    purchases,
    pushRegistration,
    cache,
    client,
  });
  await Promise.all([cache.open(), session.open()]);
  await lifecycle.open();

  /** Starts the background work, and gives the function that stops it. */
  function start(): () => void {
    const catchUp = (): void => void lifecycle.catchUp();
    catchUp();
    const stops = [
      push.onOpen((id) => router.push({ pathname: "/gazette/[id]", params: { id } })),
      watchConnectivity({
        offline,
        catchUp,
        probe: () => void api("health", {}).catch(() => undefined),
        onReturn() {
          catchUp();
          void client.invalidateQueries({}, { cancelRefetch: false });
        },
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return {
    api,
    askProvider: (provider: OidcProvider) => askProvider(api, provider),
    client,
    queries,
    offline,
    preferences: stored.preferences,
    session,
    favourites,
    purchases,
    billing,
    pushRegistration,
    lifecycle,
    local,
    start,
  };
}

export type Services = Awaited<ReturnType<typeof createServices>>;
