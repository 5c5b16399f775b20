// One run over the gazette. The stages are in gazette/: list days, fetch, read, store facts, derive, queue alerts.
import { madridDay, shiftDay } from "@destinos/core";
import { InputError } from "../../domain/errors.ts";
import type { Context } from "../ports.ts";
import type { Scope } from "./gazette/entries.ts";
import { RECENT_DAYS } from "./gazette/listDays.ts";
import { Pass, type Batch } from "./gazette/pass.ts";
import { publish } from "./gazette/publish.ts";
import { Tally } from "./gazette/tally.ts";
import type { GazetteSource } from "./ports.ts";
import { recordRun } from "./sourceRuns.ts";

export interface GazetteRange {
  since?: string;
  until?: string;
  /** Fetch and read pages again even if they were read before. */
  reread?: boolean;
}

const FIRST_DAY = "2012-01-01";
const OTHER_DEPARTMENTS_DAYS = 3 * 365 + 1;
const ALL_TIME = { since: "0001-01-01", until: "9999-12-31" };
const LOOK_AT_TODAY_EVERY_MS = 15 * 60_000;
/** A long run shows its results as it goes, at intervals that double. */
const PROGRESS_MS = { first: 5000, longest: 120_000 };

class GazetteRun {
  readonly tally = new Tally();
  private hasUnpublishedFacts = false;
  private lookedAtTodayAt: number;
  private progressIntervalMs = PROGRESS_MS.first;
  private progressDueAt = performance.now() + PROGRESS_MS.first;

  constructor(
    private readonly context: Context,
    private readonly source: GazetteSource,
    private readonly range: GazetteRange,
  ) {
    this.lookedAtTodayAt = context.clock.now().getTime();
  }

  private get today(): string {
    return madridDay(this.context.clock.now());
  }

  /** A folder or a first day is the operator's own choice, so every department's entries in it are read. */
  private scope(since: string, until: string): Scope {
    const { today, range } = this;
    const isChosen = Boolean(this.source.savedDays ?? range.since);
    return {
      today,
      since,
      until,
      othersSince: isChosen ? since : shiftDay(today, -OTHER_DEPARTMENTS_DAYS),
      reread: range.reread,
      retryAll: isChosen || range.reread,
    };
  }

  private async publishNewFacts(): Promise<void> {
    // A folder takes seconds, so it is published once, at the end.
    if (!this.hasUnpublishedFacts || this.source.savedDays) return;
    this.hasUnpublishedFacts = false;
    await publish(this.context);
  }

  private async noteProgress(batch: Batch): Promise<void> {
    this.tally.add(batch);
    this.hasUnpublishedFacts ||= batch.hasNewFacts;
    if (performance.now() < this.progressDueAt) return;
    this.context.log(`gazette: ${this.tally.progress()}`);
    await this.publishNewFacts();
    this.progressIntervalMs = Math.min(2 * this.progressIntervalMs, PROGRESS_MS.longest);
    this.progressDueAt = performance.now() + this.progressIntervalMs;
  }

  /** The foreign ministry's items are published before any other department's annex is fetched. */
  private async read(since: string, until: string, betweenBatches?: () => Promise<void>): Promise<void> {
    const pass = new Pass(this.context, this.source, this.scope(since, until), async (batch) => {
      await this.noteProgress(batch);
      await betweenBatches?.();
    });
    await pass.readDueItems();
    await pass.readDays(!this.range.since);
    await this.publishNewFacts();
    await pass.readCandidates();
    await this.publishNewFacts();
  }

  /** A backfill takes hours and keeps other runs out, so it looks for today's issue itself. */
  private async lookAtToday(): Promise<void> {
    const now = this.context.clock.now().getTime();
    if (now - this.lookedAtTodayAt < LOOK_AT_TODAY_EVERY_MS) return;
    this.lookedAtTodayAt = now;
    await this.read(this.today, this.today);
  }

  async readAll(): Promise<void> {
    const { range, today } = this;
    if (this.source.savedDays) return this.read(range.since ?? ALL_TIME.since, range.until ?? ALL_TIME.until);
    if (range.since ?? range.until ?? range.reread)
      return this.read(range.since ?? FIRST_DAY, range.until ?? today);
    const recent = shiftDay(today, -RECENT_DAYS);
    await this.read(today, today);
    await this.read(recent, shiftDay(today, -1));
    await this.read(FIRST_DAY, shiftDay(recent, -1), () => this.lookAtToday());
  }
}

/** Reads the gazette, updates the catalogue and attempts the alerts. */
export async function ingestGazette(
  context: Context,
  source: GazetteSource,
  range: GazetteRange = {},
): Promise<void> {
  await recordRun(context, "gazette", async () => {
    const run = new GazetteRun(context, source, range);
    await run.readAll();
    // Even with nothing new: a killed run may have left facts unpublished, and postings age.
    await publish(context);
    const faults = run.tally.faults();
    if (faults.length > 0)
      throw new InputError(
        `${faults.length} of the gazette's days could not be read, and will be tried again. ${faults.slice(0, 3).join("; ")}`,
      );
    return run.tally.report(context);
  });
}
