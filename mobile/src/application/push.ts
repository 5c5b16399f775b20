export type PushPermission = "granted" | "denied" | "unavailable";

export interface Push {
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string | null>;
  onOpen(handler: (gazetteItemId: string) => void): () => void;
  /** Opens the place where a denied permission can be granted. */
  openSettings(): Promise<void>;
}
