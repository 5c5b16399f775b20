import { useMemo, useSyncExternalStore } from "react";
import { favouriteIds } from "@/application/favourites";
import { useMe, useObserved, useServices } from "./useServices";

export function useFavouriteIds(): string[] {
  const state = useObserved(useServices().favourites.state);
  const userId = useMe()?.id;
  return useMemo(() => favouriteIds(state, userId), [state, userId]);
}

/** Renders again only when this posting's star changes. */
export function useIsFavourite(id: string): boolean {
  const { favourites, session } = useServices();
  const subscribe = useMemo(
    () => (listener: () => void) => {
      const stops = [favourites.state.subscribe(listener), session.account.subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },
    [favourites, session],
  );
  return useSyncExternalStore(subscribe, () =>
    favouriteIds(favourites.state.get(), session.me?.id).includes(id),
  );
}
