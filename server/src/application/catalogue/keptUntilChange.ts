import type { Context } from "../ports.ts";
import type { CatalogueSnapshot } from "./snapshot.ts";

type Load<T> = (context: Context, snapshot: CatalogueSnapshot) => Promise<T>;

/** Keeps what `load` gives until midnight, or until any process calls `announceChange`. */
export function keptUntilChange<T>(load: Load<T>): Load<T> {
  const kept = new WeakMap<object, T>();
  return async (context, snapshot) => {
    const { edition } = snapshot;
    if (!kept.has(edition)) kept.set(edition, await load(context, snapshot));
    return kept.get(edition) as T;
  };
}
