import { groupBy } from "@destinos/core";
import { hashKey, type Query, type QueryClient, type QueryKey } from "@tanstack/react-query";
import type { BulkStore } from "./ports";
import { CATALOGUE_KEY, INFO_KEY, PAID, PUBLIC } from "./queries";

const PREFIX = "cache.1.";
/** Android cannot read a row over 2 MB, and gives an app 6 MB in all. */
const ROW_CHARACTERS = 400_000;
const TOTAL_CHARACTERS = 4_000_000;
const MAX_ENTRIES = 150;
const NEVER_EVICTED = [CATALOGUE_KEY, INFO_KEY].map(hashKey);

interface Entry {
  queryKey: QueryKey;
  rows: string[];
  characters: number;
  updatedAt: number;
}

/** Keeps each query's last reply on the phone, with no expiry. The oldest make room for new ones. */
export class OfflineCache {
  private readonly entries = new Map<string, Entry>();
  private turn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: BulkStore,
    private readonly client: QueryClient,
  ) {}

  /** Fills the query client from disk, then follows it. An entry that cannot be read is a miss. */
  async open(): Promise<void> {
    const keys = (await this.store.getAllKeys()).filter((key) => key.startsWith(PREFIX)).sort();
    await Promise.all(
      [...groupBy(keys, (key) => key.slice(0, key.lastIndexOf(".")))].map(async ([, rows]) => {
        try {
          const text = (await Promise.all(rows.map((row) => this.store.getItem(row)))).join("");
          const { queryKey, updatedAt, data } = JSON.parse(text) as Entry & { data: unknown };
          this.client.setQueryData(queryKey, data, { updatedAt });
          this.entries.set(hashKey(queryKey), { queryKey, rows, updatedAt, characters: text.length });
        } catch {
          this.inTurn(() => this.store.multiRemove(rows));
        }
      }),
    );
    await this.client.invalidateQueries({ refetchType: "none" });
    this.client.getQueryCache().subscribe((event) => {
      const kept = [PUBLIC, PAID].includes(event.query.queryKey[0]);
      if (kept && event.type === "updated" && event.action.type === "success")
        this.inTurn(() => this.write(event.query));
    });
  }

  private inTurn(work: () => Promise<void>): Promise<unknown> {
    return (this.turn = this.turn.then(work).catch(() => undefined));
  }

  private async remove(hash: string): Promise<void> {
    const rows = this.entries.get(hash)?.rows;
    this.entries.delete(hash);
    if (rows) await this.store.multiRemove(rows);
  }

  private async write({ queryHash, queryKey, state }: Query): Promise<void> {
    if (state.data === undefined) return;
    const text = JSON.stringify({ queryKey, updatedAt: state.dataUpdatedAt, data: state.data });
    const others = [...this.entries].filter(([hash]) => hash !== queryHash);
    const evictable = others
      .filter(([hash]) => !NEVER_EVICTED.includes(hash))
      .sort(([, a], [, b]) => a.updatedAt - b.updatedAt);
    const sizeOf = (list: typeof others): number =>
      list.reduce((sum, [, entry]) => sum + entry.characters, 0);
    let total = sizeOf(others) + text.length;
    if (total - sizeOf(evictable) > TOTAL_CHARACTERS) return;
    for (const [hash, entry] of evictable) {
      if (total <= TOTAL_CHARACTERS && this.entries.size < MAX_ENTRIES) break;
      total -= entry.characters;
      await this.remove(hash);
    }

    const pairs = Array.from(
      { length: Math.ceil(text.length / ROW_CHARACTERS) },
      (_, part): [string, string] => [
        `${PREFIX}${queryHash}.${part}`,
        text.slice(part * ROW_CHARACTERS, (part + 1) * ROW_CHARACTERS),
      ],
    );
    const leftOver = this.entries.get(queryHash)?.rows.slice(pairs.length) ?? [];
    await this.store.multiSet(pairs);
    this.entries.set(queryHash, {
      queryKey,
      rows: pairs.map(([row]) => row),
      characters: text.length,
      updatedAt: state.dataUpdatedAt,
    });
    if (leftOver.length > 0) await this.store.multiRemove(leftOver);
  }

  /** Cancels a scope's requests, and clears it from memory and disk. */
  async forget(scope: string): Promise<void> {
    for (const query of this.client.getQueryCache().findAll({ queryKey: [scope] })) {
      query.reset();
      if (query.getObserversCount() === 0) this.client.getQueryCache().remove(query);
    }
    await this.inTurn(async () => {
      for (const [hash, { queryKey }] of this.entries) if (queryKey[0] === scope) await this.remove(hash);
    });
  }
}
