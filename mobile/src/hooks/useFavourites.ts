import { MAX_FAVOURITES } from "@destinos/core";
import { useMemo } from "react";
import { useStore } from "zustand";
import { favouriteIds, type FavouritesState } from "@/application/favourites";
import { useDialog } from "./useDialog";
import { useServices } from "./useServices";
import { useWords } from "./useWords";

function useUserId(): string | undefined {
  return useStore(useServices().session.account, ({ me }) => me?.id);
}

export function useFavouriteIds(): string[] {
  const state = useStore(useServices().favourites.state);
  const userId = useUserId();
  return useMemo(() => favouriteIds(state, userId), [state, userId]);
}

/** A star is "unsaved" when the disk or the account has failed to take it. Renders again only when this star changes. */
export function useStar(id: string): "off" | "saved" | "unsaved" {
  const { state, sending } = useServices().favourites;
  const userId = useUserId();
  const starredIn = (favourites: FavouritesState): boolean => favouriteIds(favourites, userId).includes(id);
  const starred = useStore(state, starredIn);
  const turnedDown = useStore(state, ({ notSaved }) => notSaved.includes(id));
  const unsent = useStore(state, ({ account }) => starred && Boolean(userId) && !account?.saved.includes(id));
  const sendFailed = useStore(sending, ({ failed }) => failed && unsent);
  const writeFailed = useStore(state.onDisk, (disk) => disk.failed && starred && !starredIn(disk.state));
  if (!starred) return "off";
  return turnedDown || sendFailed || writeFailed ? "unsaved" : "saved";
}

/** Whether the account has failed to take a new order of preference. */
export function useOrderUnsaved(): boolean {
  const { state, sending } = useServices().favourites;
  const waiting = useStore(state, ({ account }) => Boolean(account?.order));
  return useStore(sending, ({ failed }) => failed && waiting);
}

/** Adds or removes a favourite, and says so if the list is full. */
export function useToggleFavourite(id: string): () => void {
  const { favourites } = useServices();
  const { t } = useWords();
  const showDialog = useDialog();
  return () => {
    if (!favourites.toggle(id))
      void showDialog({
        title: t("favourites.fullTitle"),
        message: t("favourites.full", { max: MAX_FAVOURITES }),
      });
  };
}
