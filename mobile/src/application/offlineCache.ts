import { groupBy } from "@destinos/core";
import { hashKey, type Query, type QueryClient, type QueryKey } from "@tanstack/react-query";
import pLimit from "p-limit";
import { fromKeptForm, isKept, sortOfReply, SORTS_OF_REPLY, toKeptForm } from "./keptReplies";
import type { BulkStore } from "./ports";

const PREFIX = "cache.1.";
/** Android cannot read a row over 2 MB, and gives an app 6 MB in all. */
const ROW_CHARACTERS = 400_000;
const TOTAL_CHARACTERS = 4_000_000;

/** A reply on disk is the JSON of `{queryKey, updatedAt, data}`, cut into rows named `<PREFIX><key>.<part>`. */
interface Entry {
  queryKey: QueryKey;
  updatedAt: number;
  data: unknown;
  rows: string[];
  characters: number;
}

/** The entries that fit, taken by their sort and then from the newest. */
function thoseThatFit(entries: Entry[]): Set<Entry> {
  const fitting = new Set<Entry>();
  let room = TOTAL_CHARACTERS;
  for (const [sort, most] of Object.entries(SORTS_OF_REPLY)) {
    const ofSort = entries.filter(({ queryKey }) => sortOfReply(queryKey) === sort);
    for (const entry of ofSort.sort((a, b) => b.updatedAt - a.updatedAt).slice(0, most)) {
      if (entry.characters > room) continue;
      room -= entry.characters;
      fitting.add(entry);
    }
  }
  return fitting;
}

/** Keeps each query's last reply on the phone, with no expiry. */
export class OfflineCache {
  private readonly entries = new Map<string, Entry>();
  private readonly limit = pLimit(1);

  constructor(
    private readonly store: BulkStore,
    private readonly client: QueryClient,
  ) {}

  /** Fills the query client from disk, then follows it. */
  async open(): Promise<void> {
    const keys = (await this.store.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    const replies = groupBy(keys, (key) => key.slice(0, key.lastIndexOf(".")));
    await Promise.all([...replies].map(([name, rows]) => this.restore(name, rows)));
    await this.client.invalidateQueries({ refetchType: "none" });
    this.client.getQueryCache().subscribe((event) => {
      if (event.type === "updated" && event.action.type === "success" && isKept(event.query.queryKey))
        void this.inTurn(() => this.write(event.query));
    });
  }

  /** A reply that is damaged, or has a shape that this release cannot use, is a miss. */
  private async restore(name: string, rows: string[]): Promise<void> {
    try {
      const text = (await Promise.all(rows.map((_, part) => this.store.getItem(`${name}.${part}`)))).join("");
      const { queryKey, updatedAt, data: kept } = JSON.parse(text) as Entry & { data: object };
      const data = this.client.setQueryData(queryKey, fromKeptForm(queryKey, kept), { updatedAt });
      this.entries.set(hashKey(queryKey), { queryKey, updatedAt, data, rows, characters: text.length });
    } catch {
      void this.inTurn(() => this.store.multiRemove(rows));
    }
  }

  /** The app works without its cache, so a failed write is let go. */
  private inTurn(work: () => Promise<void>): Promise<void> {
    return this.limit(work).catch(() => undefined);
  }

  private async remove({ queryKey, rows }: Entry): Promise<void> {
    this.entries.delete(hashKey(queryKey));
    await this.store.multiRemove(rows);
  }

  private async write({
    queryHash,
    queryKey,
    state: { data, dataUpdatedAt: updatedAt },
  }: Query): Promise<void> {
    if (data === undefined) return;
    const earlier = this.entries.get(queryHash);
    const rowName = (part: number): string => `${PREFIX}${queryHash}.${part}`;
    // The first row ends before the data, so that an unchanged reply costs one small write.
    const head = `{"queryKey":${JSON.stringify(queryKey)},"updatedAt":${updatedAt},"data":`;
    if (earlier?.data === data && (await this.store.getItem(rowName(0)))?.endsWith('"data":')) {
      earlier.updatedAt = updatedAt;
      return this.store.setItem(rowName(0), head);
    }

    const body = `${JSON.stringify(toKeptForm(queryKey, data))}}`;
    const pairs: [string, string][] = [[rowName(0), head]];
    for (let start = 0; start < body.length; start += ROW_CHARACTERS)
      pairs.push([rowName(pairs.length), body.slice(start, start + ROW_CHARACTERS)]);
    const rows = pairs.map(([row]) => row);
    const entry = { queryKey, updatedAt, data, rows, characters: head.length + body.length };

    const others = [...this.entries.values()].filter((other) => other !== earlier);
    const fitting = thoseThatFit([entry, ...others]);
    if (!fitting.has(entry)) return;
    for (const other of others) if (!fitting.has(other)) await this.remove(other);
    await this.store.multiSet(pairs);
    this.entries.set(queryHash, entry);
    const leftOver = earlier?.rows.filter((row) => !rows.includes(row)) ?? [];
    if (leftOver.length > 0) await this.store.multiRemove(leftOver);
  }

  /** Cancels a scope's requests, and clears it from memory and disk. */
  async forget(scope: string): Promise<void> {
    for (const query of this.client.getQueryCache().findAll({ queryKey: [scope] })) {
      query.reset();
      if (query.getObserversCount() === 0) this.client.getQueryCache().remove(query);
    }
    await this.inTurn(async () => {
      for (const entry of this.entries.values()) if (entry.queryKey[0] === scope) await this.remove(entry);
    });
  }
}
