// Takes the days and entries of one scope through the first four stages, a batch at a time.
import type { Context } from "../../ports.ts";
import type { GazetteSource } from "../ports.ts";
import { dueCandidates, dueItems, isListedByTitle, type Entry, type Scope } from "./entries.ts";
import { fetchPages } from "./fetchPages.ts";
import { daysToList, listDay, onlyNew, type Day } from "./listDays.ts";
import { Patience } from "./patience.ts";
import { readEntry, type Reading } from "./readEntry.ts";
import { storeFacts, type Stored } from "./storeFacts.ts";

export interface Batch extends Stored {
  days: Day[];
  /** The entries that were tried. */
  readings: Reading[];
}

/** A killed run loses its last batch, which from the live gazette is about half a minute's requests. */
const BATCH_SIZE = { live: 20, saved: 250 };

export class Pass {
  private readonly pagePatience = new Patience();
  private readonly batchSize: number;

  constructor(
    private readonly context: Context,
    private readonly source: GazetteSource,
    private readonly scope: Scope,
    private readonly afterBatch: (batch: Batch) => Promise<void>,
  ) {
    this.batchSize = source.savedDays ? BATCH_SIZE.saved : BATCH_SIZE.live;
  }

  private async read(entry: Entry): Promise<Reading> {
    const wanted = this.scope.reread ? { ...entry, hasStoredPages: false } : entry;
    const reading = await readEntry(entry, () => fetchPages(this.context.db, this.source, wanted));
    if (reading.isSourceDown !== undefined) this.pagePatience.note(reading.isSourceDown);
    // That a folder lacks a page is no failure of the gazette.
    if (this.source.savedDays) reading.entry.failures = 0;
    return reading;
  }

  private async store(days: Day[], readings: Reading[], untried: Entry[] = []): Promise<Stored> {
    const stored = await storeFacts(this.context, days, [
      ...readings,
      ...untried.map((entry) => ({ entry })),
    ]);
    await this.afterBatch({ ...stored, days, readings });
    return stored;
  }

  private async readQueue(queue: Entry[]): Promise<void> {
    let readings: Reading[] = [];
    for (const entry of this.pagePatience.takeFrom(queue)) {
      readings.push(await this.read(entry));
      if (readings.length < this.batchSize && queue.length > 0) continue;
      const { reopened } = await this.store([], readings);
      queue.unshift(...reopened);
      readings = [];
    }
    if (readings.length > 0) await this.store([], readings);
  }

  /** Reads at once the new entries that the app will list. The others are stored, and wait their turn. */
  private async readNew(days: Day[], entries: Entry[]): Promise<void> {
    const fresh = await onlyNew(this.context.db, entries);
    const queue = fresh.filter(isListedByTitle);
    const waiting = fresh.filter((entry) => !isListedByTitle(entry));
    const readings: Reading[] = [];
    for (const entry of this.pagePatience.takeFrom(queue)) readings.push(await this.read(entry));
    await this.store(days, readings, [...queue, ...waiting]);
  }

  /** The stored items that are unread, or were read by an older reader. */
  async readDueItems(): Promise<void> {
    await this.readQueue(await dueItems(this.context.db, this.scope));
  }

  async readDays(skipSettled: boolean): Promise<void> {
    const queue = await daysToList(this.context.db, this.source, this.scope, skipSettled);
    const patience = new Patience();
    const days: Day[] = [];
    const entries: Entry[] = [];
    for (const day of patience.takeFrom(queue)) {
      const listed = await listDay(this.source, day, this.scope);
      patience.note(listed.isSourceDown);
      days.push(listed.day);
      entries.push(...listed.entries);
      if (days.length + entries.length >= this.batchSize)
        await this.readNew(days.splice(0), entries.splice(0));
    }
    if (days.length > 0) await this.readNew(days, entries);
  }

  /** Other departments' entries, whose annexes may hold a post abroad. */
  async readCandidates(): Promise<void> {
    await this.readQueue(await dueCandidates(this.context.db, this.scope));
  }
}
