import type { Me } from "@destinos/core";
import { createContext, useContext, useSyncExternalStore } from "react";
import type { Observable } from "@/application/observable";
import type { Services } from "@/infrastructure/services";

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("The app's services are not provided here.");
  return services;
}

export function useObserved<T>(observable: Observable<T>): T {
  return useSyncExternalStore(observable.subscribe, observable.get);
}

export function useOffline(): boolean {
  return useObserved(useServices().offline);
}

export function useMe(): Me | null {
  return useObserved(useServices().session.account)?.me ?? null;
}
