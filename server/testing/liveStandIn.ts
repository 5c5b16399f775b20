// A stand-in for the live gazette and portal on loopback, and a server that ingests from it.
import { daysFromTo, shiftDay } from "@destinos/core";
import { ingestEverything } from "../src/application/ingestion/daily.ts";
import { statusOf, type Status } from "../src/application/operator/status.ts";
import { isSunday } from "../src/domain/gazetteDays.ts";
import { readSettings } from "../src/infrastructure/settings.ts";
import { liveSources } from "../src/infrastructure/sources/liveSources.ts";
import { later, scratch, TestServer } from "./harness.ts";
import type { InventedItem, InventedPost } from "./inventedPages.ts";
import { summaryOfDay } from "./inventedSummary.ts";
import { serveOnLoopback, sourcesResponder, type Loopback, type Responder } from "./loopback.ts";
import type { Environment } from "./processes.ts";
import { writeItems, writeSources } from "./sourceFolder.ts";

type Fault = (...exchange: Parameters<Responder>) => Awaited<ReturnType<Responder>> | void | Promise<void>;

export function dayAskedIn(url: string): string | null {
  const [, year, month, date] = /sumario\/(\d{4})(\d\d)(\d\d)$/.exec(url) ?? [];
  return year ? `${year}-${month}-${date}` : null;
}

export class LiveStandIn {
  /** Answers in place of the sources, unless it gives nothing. */
  fault: Fault = () => undefined;
  source!: Loopback;
  server!: TestServer;
  private readonly folder = scratch();

  private constructor(private readonly items: InventedItem[]) {}

  /** The server's clock is set to noon of `today`. A day in 2012 keeps the backfill short. */
  static async start(
    today: string,
    world: { posts: InventedPost[]; items: InventedItem[] },
    settings: Environment = {},
  ): Promise<LiveStandIn> {
    const live = new LiveStandIn([...world.items]);
    const fromFolder = sourcesResponder(await writeSources(live.folder, world));
    const respond: Responder = async (request, response) => {
      const reply = await live.fault(request, response);
      if (reply !== undefined) return reply;
      const day = dayAskedIn(request.url);
      return day ? live.summaryOf(day) : fromFolder(request, response);
    };
    live.source = later(await serveOnLoopback(respond), (loopback) => loopback.close());
    const addresses = { BOE_BASE_URL: live.source.url, STAFFING_BASE_URL: live.source.url };
    live.server = await TestServer.start({ ...addresses, SOURCE_TIMEOUT_MS: "1500", ...settings });
    await live.setDay(today);
    return live;
  }

  private hasIssue(day: string): boolean {
    return !isSunday(day) || this.items.some((item) => item.day === day);
  }

  /** As in the real gazette, every day but Sunday has an issue, numbered through the year. */
  private summaryOf(day: string): [number, unknown] {
    if (!this.hasIssue(day)) return [404, ""];
    const newYear = `${day.slice(0, 4)}-01-01`;
    const daysSoFar = Array.from({ length: daysFromTo(newYear, day) + 1 }, (_, n) => shiftDay(newYear, n));
    const ofDay = this.items.filter((item) => item.day === day);
    return [200, summaryOfDay(ofDay, daysSoFar.filter((past) => this.hasIssue(past)).length)];
  }

  async setDay(day: string): Promise<void> {
    await this.server.guest.setClock(`${day}T12:00:00Z`);
  }

  publish(...items: InventedItem[]): void {
    this.items.push(...items);
    writeItems(this.folder, items);
  }

  /** One scheduled run. The lists of what was asked for start again with it. */
  async ingest(settings: Environment = {}): Promise<Status> {
    const { server } = this;
    this.source.received.length = 0;
    await server.shown(
      ingestEverything(server.context, liveSources(readSettings({ ...server.env, ...settings }))),
    );
    return statusOf(server.context);
  }

  get urlsAsked(): string[] {
    return this.source.received.map(({ url }) => url);
  }

  get daysAsked(): string[] {
    return this.urlsAsked.flatMap((url) => dayAskedIn(url) ?? []);
  }

  /** By their references. */
  get pagesAsked(): string[] {
    return this.urlsAsked.flatMap((url) => /txt\.php\?id=(.*)/.exec(url)?.[1] ?? []);
  }
}
