import type { Clock } from "../src/application/ports.ts";
import type { Db } from "../src/db/queries.ts";
import { installation } from "../src/db/schema.ts";

/** Local mode's clock. It keeps running from the time it is set to, and commands on the same database share it. */
export class SettableClock implements Clock {
  private offsetMs = 0;

  constructor(private readonly db: Db) {}

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  async load(): Promise<this> {
    this.offsetMs = (await this.db.select().from(installation))[0]?.clockOffsetMs ?? 0;
    return this;
  }

  async set(now: Date | null): Promise<void> {
    await this.db.update(installation).set({ clockOffsetMs: now ? now.getTime() - Date.now() : 0 });
    await this.load();
  }
}
