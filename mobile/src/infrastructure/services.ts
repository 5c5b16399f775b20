// The composition root.
import { endpoints, Refusal, type Endpoint, type OidcProvider } from "@destinos/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { z } from "zod";
import { AccountLifecycle } from "@/application/accountLifecycle";
import { Favourites, favouritesSchema, NO_FAVOURITES } from "@/application/favourites";
import { Observable } from "@/application/observable";
import { OfflineCache } from "@/application/offlineCache";
import type { Api } from "@/application/ports";
import { DEFAULT_PREFERENCES, preferencesSchema } from "@/application/preferences";
import { heldReceiptsSchema, Purchases } from "@/application/purchases";
import { PushRegistration } from "@/application/pushRegistration";
import { createQueries } from "@/application/queries";
import { accountSchema, Session } from "@/application/session";
import { Stored } from "@/application/stored";
import { createApi } from "./apiClient";
import { watchConnectivity } from "./connectivity";
import { openDevice } from "./device";
import { askProvider } from "./openIdSignIn";
import { secrets } from "./secrets";
import { serverAddress } from "./serverAddress";

async function openStored() {
  const [deviceId, preferences, account, favourites, receipts] = await Promise.all([
    Stored.open(AsyncStorage, "device.1", z.string(), ""),
    Stored.open(AsyncStorage, "preferences.1", preferencesSchema, DEFAULT_PREFERENCES),
    Stored.open(AsyncStorage, "account.1", accountSchema, null),
    Stored.open(AsyncStorage, "favourites.1", favouritesSchema, NO_FAVOURITES),
    Stored.open(AsyncStorage, "receipts.1", heldReceiptsSchema, []),
  ]);
  if (!deviceId.get()) deviceId.set(randomUUID());
  return { deviceId: deviceId.get(), preferences, account, favourites, receipts };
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
      if (code === "plan_required") {
        // A section that was being read turns into its locked card. An action leads to the Paywall.
        const { method, needs }: Endpoint = endpoints[name];
        void session.refresh().then(() => {
          if (method !== "GET") router.navigate({ pathname: "/paywall", params: { feature: needs } });
        });
      }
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
  const pushRegistration = new PushRegistration(api, session, device.push);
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
      device.push.onOpen((id) => router.push({ pathname: "/gazette/[id]", params: { id } })),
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
    device,
    pushRegistration,
    lifecycle,
    start,
  };
}

export type Services = Awaited<ReturnType<typeof createServices>>;
