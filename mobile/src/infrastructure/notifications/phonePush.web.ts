import type { Push } from "@/application/push";

const nothing = async (): Promise<void> => undefined;

/** A closed page can neither collect a mailbox nor schedule anything, so the web has e-mail alerts only. */
export function phonePush(): Push {
  return {
    requestPermission: async () => "unavailable",
    getToken: async () => null,
    onOpen: () => () => undefined,
    openSettings: nothing,
    collectInBackground: nothing,
    show: nothing,
    schedule: async () => false,
    unschedule: nothing,
  };
}
