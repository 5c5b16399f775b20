import { alertSchema } from "@destinos/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { openKeptStore, type KeptStore } from "@/application/keptStore";
import { localStoreSchema } from "./billing";

const stateSchema = z.lazy(() =>
  localStoreSchema.extend({
    notificationsAllowed: z.boolean(),
    /** The notifications that the user has not closed, oldest first. */
    tray: z.array(alertSchema).default([]),
  }),
);

/** What a real phone keeps outside the app. */
export interface LocalPhone {
  state: KeptStore<z.infer<typeof stateSchema>>;
  controlsShown: StoreApi<boolean>;
}

export async function openLocalPhone(): Promise<LocalPhone> {
  const initial = { pendingPlan: null, unfinished: [], notificationsAllowed: true, tray: [] };
  return {
    state: await openKeptStore(AsyncStorage, "local.1", stateSchema, initial),
    controlsShown: createStore<boolean>(() => false),
  };
}
