import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { measureMemory } from "node:vm";
import { madridDay } from "@destinos/core";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import pLimit from "p-limit";
import type { Db } from "../../db/queries.ts";
import { installation, servers } from "../../db/schema.ts";
import type { Context } from "../ports.ts";
import { loadSnapshot } from "./loadSnapshot.ts";
import { deriveIfOutdated } from "./rebuild.ts";
import type { CatalogueSnapshot } from "./snapshot.ts";

/** From this size on, a snapshot's index takes tens of megabytes. */
const LARGE_SNAPSHOT_ROWS = 20_000;
const HEARTBEAT_MS = 3000;
const SEEN_LATELY = gt(servers.seenAt, sql`now() - interval '8 seconds'`);

/** A server's snapshot, replaced whenever any process changes the catalogue. Requests never wait for the database. */
export class LiveCatalogue {
  private readonly serverId = randomUUID();
  private version = -1;
  private reportedAt = 0;
  private loaded?: CatalogueSnapshot;
  private readonly inTurn = pLimit(1);

  private readonly db: Db;

  constructor(private readonly context: Pick<Context, "db" | "clock">) {
    this.db = context.db;
  }

  private today(): string {
    return madridDay(this.context.clock.now());
  }

  get snapshot(): CatalogueSnapshot {
    if (!this.loaded) throw new Error("the catalogue has not been loaded");
    this.loaded.turnTo(this.today());
    return this.loaded;
  }

  refresh(): Promise<void> {
    return this.inTurn(() => this.load());
  }

  private async load(): Promise<void> {
    if (!this.loaded) await deriveIfOutdated(this.context);
    const [row] = await this.db.select().from(installation);
    const version = row?.catalogueVersion ?? 0;
    if (version !== this.version) this.replaceWith(await loadSnapshot(this.db, this.today(), this.loaded));
    else if (performance.now() - this.reportedAt < HEARTBEAT_MS) return;
    const heartbeat = { catalogueVersion: version, seenAt: sql`now()` };
    await this.db
      .insert(servers)
      .values({ id: this.serverId, ...heartbeat })
      .onConflictDoUpdate({ target: servers.id, set: heartbeat });
    [this.version, this.reportedAt] = [version, performance.now()];
  }

  private replaceWith(fresh: CatalogueSnapshot): void {
    const old = this.loaded;
    this.loaded = fresh;
    if (!old || old === fresh || old.postings.length + old.content.items.size < LARGE_SNAPSHOT_ROWS) return;
    // Node lets several dead indexes pile up before it collects any. An eager measurement starts a collection
    // now, in small steps between requests.
    measureMemory({ execution: "eager" }).catch(() => undefined);
  }

  async stop(): Promise<void> {
    await this.inTurn(() =>
      this.db.delete(servers).where(sql`${eq(servers.id, this.serverId)} or not ${SEEN_LATELY}`),
    );
  }
}

/** Resolves once every running server shows the catalogue as it is now. */
export async function serversCaughtUp(db: Db): Promise<void> {
  const [row] = await db.select().from(installation);
  while (
    (await db.$count(servers, and(SEEN_LATELY, lt(servers.catalogueVersion, row?.catalogueVersion ?? 0)))) > 0
  )
    await sleep(50);
}
