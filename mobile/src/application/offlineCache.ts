import { groupBy, remembered } from "@destinos/core";
import { hashKey, type Query, type QueryClient, type QueryKey } from "@tanstack/react-query";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import { fromKeptForm, isKept, roomFor, toKeptForm, type Room } from "./keptReplies";
import type { BulkStore } from "./ports";

/** A reply on disk is the JSON of `{queryKey, updatedAt, data}`, cut into rows named `<PREFIX><key>.<part>`. */
const PREFIX = "cache.1.";
/** Android cannot read a row over 2 MB. */
const ROW_CHARACTERS = 400_000;
type Entry = { queryKey: QueryKey; updatedAt: number; data: unknown; rows: string[]; size: number };

/** Keeps each query's last reply on the phone, with no expiry. The app works without it, so a failure is let go. */
export class OfflineCache {
  private readonly shelves = new Map<Room, LRUCache<string, Entry>>();
  private readonly limit = pLimit(1);

  constructor(
    private readonly store: BulkStore,
    private readonly client: QueryClient,
  ) {
    client.getQueryCache().subscribe((event) => {
      if (event.type === "updated" && event.action.type === "success" && isKept(event.query.queryKey))
        void this.inTurn(() => this.write(event.query));
    });
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    return this.limit(work).catch(() => undefined);
  }

  private shelfFor(queryKey: QueryKey): LRUCache<string, Entry> {
    const room = roomFor(queryKey);
    const dispose = ({ rows }: Entry): void => void this.store.multiRemove(rows).catch(() => undefined);
    return remembered(this.shelves, room, () => new LRUCache({ ...room, dispose }));
  }

  private async rowsOf(keyStart: string): Promise<string[]> {
    return (await this.store.getAllKeys()).filter((row) => row.startsWith(PREFIX + keyStart));
  }

  /** A reply that is damaged, or has a shape that this release cannot use, is a miss. */
  private async read(key: string, rows: string[]): Promise<Entry[]> {
    try {
      const parts = await Promise.all(rows.map((_, part) => this.store.getItem(`${PREFIX}${key}.${part}`)));
      const text = parts.join("");
      const { queryKey, updatedAt, data } = JSON.parse(text) as Entry & { data: object };
      return [{ queryKey, updatedAt, data: fromKeptForm(queryKey, data), rows, size: text.length }];
    } catch {
      return this.store.multiRemove(rows).then(() => []);
    }
  }

  /** Gives the query client the kept replies that it lacks: those with these keys, or else all. */
  restore(queryKeys?: QueryKey[]): Promise<void> {
    return this.inTurn(async () => {
      const kept = groupBy(await this.rowsOf(""), (row) => row.slice(PREFIX.length, row.lastIndexOf(".")));
      const keys = queryKeys?.map(hashKey) ?? [...kept.keys()];
      const lacking = keys.filter(
        (key) => kept.has(key) && !this.client.getQueryCache().get(key)?.state.data,
      );
      const entries = await Promise.all(lacking.map((key) => this.read(key, kept.get(key) ?? [])));
      for (const entry of entries.flat().sort((a, b) => a.updatedAt - b.updatedAt)) {
        const { queryKey, updatedAt, data, size } = entry;
        this.shelfFor(queryKey).set(hashKey(queryKey), entry, { size });
        this.client.setQueryData(queryKey, (newer) => (newer ? undefined : data), { updatedAt });
        // However recent it is, a screen that shows it asks the server again.
        this.client.getQueryCache().get(hashKey(queryKey))?.invalidate();
      }
    });
  }

  private async write({
    queryHash,
    queryKey,
    state: { data, dataUpdatedAt: updatedAt },
  }: Query): Promise<void> {
    const shelf = this.shelfFor(queryKey);
    const earlier = shelf.get(queryHash);
    if (data === undefined || (earlier?.data === data && earlier.updatedAt === updatedAt)) return;
    const rowName = (part: number): string => `${PREFIX}${queryHash}.${part}`;
    // The first row ends before the data, so that an unchanged reply costs one small write. Format 1's did not.
    const head = `{"queryKey":${JSON.stringify(queryKey)},"updatedAt":${updatedAt},"data":`;
    if (earlier?.data === data && (await this.store.getItem(rowName(0)))?.endsWith('"data":'))
      return this.store.setItem(rowName(0), head);

    const body = `${JSON.stringify(toKeptForm(queryKey, data))}}`;
    if (body.length > shelf.maxEntrySize) return;
    const pairs: [string, string][] = [[rowName(0), head]];
    for (let start = 0; start < body.length; start += ROW_CHARACTERS)
      pairs.push([rowName(pairs.length), body.slice(start, start + ROW_CHARACTERS)]);
    const size = body.length;
    shelf.set(queryHash, { queryKey, updatedAt, data, rows: pairs.map(([row]) => row), size }, { size });
    await this.store.multiRemove(await this.rowsOf(`${queryHash}.`));
    await this.store.multiSet(pairs);
  }

  /** Cancels a scope's requests, and clears it from memory and disk. */
  forget(scope: string): Promise<void> {
    for (const query of this.client.getQueryCache().findAll({ queryKey: [scope] })) {
      this.shelfFor(query.queryKey).delete(query.queryHash);
      query.reset();
      if (query.getObserversCount() === 0) this.client.getQueryCache().remove(query);
    }
    return this.inTurn(async () => this.store.multiRemove(await this.rowsOf(`["${scope}"`)));
  }
}
