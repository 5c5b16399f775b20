import { remembered } from "@destinos/core";
import { setTimeout as sleep } from "node:timers/promises";
import pLimit from "p-limit";
import pRetry from "p-retry";
import robotsParser from "robots-parser";
import type { FileVersion } from "../../application/ingestion/ports.ts";
import { reasonOf, SourceBlocked, SourceDown } from "../../domain/errors.ts";
import { MAX_FILE_BYTES } from "../../sources/table/sheet.ts";
import { isLoopback, type Settings } from "../settings.ts";
import { textOf } from "./text.ts";

const USER_AGENT = "Destinos/2.0 (postings finder; reads public notices)";
const PAUSE_MS = 1200;
const MAX_RETRY_AFTER_S = 120;

export interface Reply extends FileVersion {
  /** After any redirects. */
  url: string;
  bytes: Buffer;
  contentType: string | null;
  /** The file is still the version that the request named, so `bytes` is empty. */
  isUnchanged: boolean;
}

type Exchange = { response: Response; bytes: Buffer };

async function bodyOf(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    if ((size += chunk.length) > MAX_FILE_BYTES) throw new Error(`the reply is over ${MAX_FILE_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

class Site {
  private readonly oneAtATime = pLimit(1);
  private readonly pauseMs: number;
  private robots?: ReturnType<typeof robotsParser>;
  private nextAt = 0;

  constructor(
    private readonly origin: URL,
    private readonly settings: Settings,
  ) {
    this.pauseMs = settings.SOURCE_PAUSE_MS ?? (isLoopback(origin.hostname) ? 0 : PAUSE_MS);
  }

  get(url: string, headers: Record<string, string>): Promise<Exchange> {
    return this.oneAtATime(async () => {
      this.robots ??= await this.readRobots();
      if (this.robots.isDisallowed(url, USER_AGENT)) throw new SourceBlocked("robots.txt forbids this page");
      return this.request(url, headers);
    });
  }

  /** As RFC 9309 says: a 4xx reply means no rules, and a server fault means that nothing may be fetched. */
  private async readRobots(): Promise<ReturnType<typeof robotsParser>> {
    const url = new URL("/robots.txt", this.origin).href;
    const { response, bytes } = await this.request(url, { accept: "text/plain" });
    return robotsParser(url, response.status === 200 ? textOf(bytes) : "");
  }

  private async attempt(url: string, headers: Record<string, string>): Promise<Exchange> {
    if (this.nextAt > performance.now()) await sleep(this.nextAt - performance.now());
    this.nextAt = performance.now() + this.pauseMs;
    const response = await fetch(url, {
      headers: { ...headers, "user-agent": USER_AGENT },
      signal: AbortSignal.timeout(this.settings.SOURCE_TIMEOUT_MS),
    });
    const bytes = await bodyOf(response);
    if (response.status < 500 && response.status !== 429) return { response, bytes };
    this.nextAt += Math.min(Number(response.headers.get("retry-after")) || 0, MAX_RETRY_AFTER_S) * 1000;
    throw new Error(`it answered ${response.status}`);
  }

  private request(url: string, headers: Record<string, string>): Promise<Exchange> {
    // Wrapped, because the retry library gives up at once on the TypeError of a broken connection.
    const attempt = (): Promise<Exchange> =>
      this.attempt(url, headers).catch((error: unknown) => {
        throw new SourceDown(`${this.origin.host} could not be read: ${reasonOf(error)}`);
      });
    return pRetry(attempt, { retries: 2, minTimeout: Math.max(100, this.pauseMs * 2) });
  }
}

/** Fetches each site's pages one at a time, with a pause, a time-out and retries, and honours robots.txt. Make one for each run. */
export class PoliteClient {
  private readonly sites = new Map<string, Site>();

  constructor(private readonly settings: Settings) {}

  /** Null if there is no such page. */
  async get(url: string, accept: string, known?: FileVersion): Promise<Reply | null> {
    const { origin, host } = new URL(url);
    const site = remembered(this.sites, origin, () => new Site(new URL(origin), this.settings));
    const { response, bytes } = await site.get(url, {
      accept,
      ...(known?.etag && { "if-none-match": known.etag }),
      ...(known?.lastModified && { "if-modified-since": known.lastModified }),
    });
    const { status, headers } = response;
    if (status === 404 || status === 410) return null;
    const isUnchanged = status === 304 && known !== undefined;
    if (status !== 200 && !isUnchanged) throw new SourceDown(`${host} answered ${status}`);
    return {
      url: response.url,
      bytes,
      contentType: headers.get("content-type"),
      isUnchanged,
      etag: headers.get("etag"),
      lastModified: headers.get("last-modified"),
    };
  }
}
