import type { Me } from "@destinos/core";
import { onlineManager } from "@tanstack/react-query";
import { createContext, useContext, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import type { Services } from "@/infrastructure/services";

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("The app's services are not provided here.");
  return services;
}

export function useOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}

export function useMe(): Me | null {
  return useStore(useServices().session.account, ({ me }) => me);
}
