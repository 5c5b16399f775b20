import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import type { Observable } from "@/application/observable";

const PROBE_MS = 5000;
const CATCH_UP_MS = 60_000;

interface Watch {
  offline: Observable<boolean>;
  /** Asks the server for anything. Its answer, not the phone's opinion, ends being offline. */
  probe(): void;
  /** Called on reconnecting and on returning to the foreground. */
  onReturn(): void;
  catchUp(): void;
}

/** Follows the network and the app's state until the result is called. */
export function watchConnectivity({ offline, probe, onReturn, catchUp }: Watch): () => void {
  // The library's own probe asks Google, which some postings cannot reach.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const inForeground = (work: () => void) => (): void => {
    if (AppState.currentState !== "background") work();
  };
  const timers = [
    setInterval(
      inForeground(() => offline.get() && probe()),
      PROBE_MS,
    ),
    setInterval(inForeground(catchUp), CATCH_UP_MS),
  ];
  const appState = AppState.addEventListener("change", (state) => state === "active" && onReturn());
  const stops = [
    offline.subscribe(() => !offline.get() && onReturn()),
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) offline.set(true);
      else if (offline.get()) probe();
    }),
  ];
  return () => {
    timers.forEach(clearInterval);
    appState.remove();
    for (const stop of stops) stop();
  };
}
