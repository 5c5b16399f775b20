import { BILLING_PERIODS } from "@destinos/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { Observable } from "@/application/observable";
import { Stored } from "@/application/stored";

const stateSchema = z.object({
  pendingPlan: z.enum(BILLING_PERIODS).nullable(),
  notificationsAllowed: z.boolean(),
  lastPushId: z.string().nullable(),
});

/** What a real phone keeps outside the app. */
export interface LocalPhone {
  state: Stored<z.infer<typeof stateSchema>>;
  controlsShown: Observable<boolean>;
}

export async function openLocalPhone(): Promise<LocalPhone> {
  const initial = { pendingPlan: null, notificationsAllowed: true, lastPushId: null };
  return {
    state: await Stored.open(AsyncStorage, "local.1", stateSchema, initial),
    controlsShown: new Observable(false),
  };
}
