import pLimit from "p-limit";
import type { z } from "zod";
import { persist, type PersistStorage } from "zustand/middleware";
import { createStore, type Mutate, type StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "./ports";

/** A zustand store that is kept on the phone. Awaiting `setState` waits for the disk. */
export type KeptStore<State> = Mutate<StoreApi<State>, [["zustand/persist", State]]> & {
  /** What a restart would find, and whether the last write failed. */
  onDisk: StoreApi<{ state: State; failed: boolean }>;
};

/**
 * The row under `key` is the state as JSON. The schema must also read what earlier releases wrote there.
 * Stores open before the first screen, so a schema is `z.lazy`: it is built only if there is a row to read.
 */
export async function openKeptStore<State extends object>(
  disk: KeyValueStore,
  key: string,
  schema: z.ZodType<State>,
  initial: NoInfer<State>,
): Promise<KeptStore<State>> {
  // Read before zustand does, which would take a failed read for an empty row and then overwrite it.
  const text = await disk.getItem(key);
  const onDisk = createStore(() => ({ state: initial, failed: false }));
  try {
    if (text !== null) onDisk.setState({ state: schema.parse(JSON.parse(text)) });
  } catch {
    // Set aside, so that a later release can still recover it.
    await disk.setItem(`${key}.unreadable`, text ?? "");
  }

  const inTurn = pLimit(1);
  const storage: PersistStorage<State> = {
    getItem: onDisk.getState,
    setItem: (name, { state }) =>
      inTurn(() => disk.setItem(name, JSON.stringify(state))).then(
        () => onDisk.setState({ state, failed: false }),
        () => onDisk.setState({ failed: true }),
      ),
    removeItem: (name) => disk.removeItem(name),
  };
  return Object.assign(createStore(persist(() => initial, { name: key, storage })), { onDisk });
}
