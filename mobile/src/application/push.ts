import type { Alert } from "@destinos/core";

export type PushPermission = "granted" | "denied" | "unavailable";

/** Shows alerts as the phone's own notifications. */
export interface Notifier {
  show(alert: Alert): Promise<void>;
  /** Has the system show it at its `dueAt`, in place of any with its id. False where the system cannot. */
  schedule(alert: Alert): Promise<boolean>;
  unschedule(id: string): Promise<void>;
}

export interface Push extends Notifier {
  /** Asks the user the first time, and afterwards only reads the answer. */
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string | null>;
  onOpen(handler: (gazetteItemId: string) => void): () => void;
  /** Opens the place where a denied permission can be granted. */
  openSettings(): Promise<void>;
  /** Has the system collect this session's mailbox while the app is closed. Null stops it. */
  collectInBackground(sessionToken: string | null): Promise<void>;
}
