import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Tells react-query of the network and the foreground. Only the server's answer, to `probe` or any request, ends being offline. */
export function followPhone(probe: () => void): void {
  // The library's own probe asks Google, which some postings cannot reach.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) setOnline(false);
      else if (!onlineManager.isOnline()) probe();
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener("change", (state) => setFocused(state === "active"));
    return () => listener.remove();
  });
}

export function untilInForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === "active") return resolve();
    const listener = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      listener.remove();
      resolve();
    });
  });
}
