import { madridDay } from "@destinos/core";
import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useServices } from "./useServices";

const CHECK_MS = 30_000;

function watchClock(check: () => void): () => void {
  const timer = setInterval(check, CHECK_MS);
  const stopWatchingFocus = focusManager.subscribe(check);
  return () => {
    clearInterval(timer);
    stopWatchingFocus();
  };
}

/** The day in Madrid, which deadlines go by. It turns over at midnight, with or without a network. */
export function useToday(): string {
  const { session } = useServices();
  return useSyncExternalStore(watchClock, () => madridDay(new Date(session.serverNow())));
}
