import { setTimeout as sleep } from "node:timers/promises";
import pRetry from "p-retry";
import robotsParser from "robots-parser";
import { reasonOf, SourceDown } from "../../domain/errors.ts";
import { MAX_FILE_BYTES } from "../../sources/table/sheet.ts";
import { isLoopback, type Settings } from "../settings.ts";

const USER_AGENT = "Destinos/1.0 (postings finder; reads public notices)";
const PAUSE_MS = 1200;
const MAX_RETRY_AFTER_S = 120;

async function bodyOf(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    if ((size += chunk.length) > MAX_FILE_BYTES) throw new Error(`the reply is over ${MAX_FILE_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Fetches public pages one at a time, with a pause, a time-out and retries, and honours robots.txt. Make one for each run. */
export class PoliteClient {
  private readonly robots = new Map<string, ReturnType<typeof robotsParser>>();
  private nextAt = 0;

  constructor(private readonly settings: Settings) {}

  /** Null if there is no such page. */
  async get(url: string, accept: string): Promise<Buffer | null> {
    const robotsUrl = new URL("/robots.txt", url).href;
    let robots = this.robots.get(robotsUrl);
    if (!robots) {
      // As RFC 9309 says: a 4xx reply means no rules, and a server fault means that nothing may be fetched.
      const { status, body } = await this.request(robotsUrl, "text/plain");
      this.robots.set(robotsUrl, (robots = robotsParser(robotsUrl, status === 200 ? body.toString() : "")));
    }
    if (robots.isDisallowed(url, USER_AGENT)) throw new Error("robots.txt forbids this page");
    const { status, body } = await this.request(url, accept);
    if (status === 404 || status === 410) return null;
    if (status !== 200) throw new SourceDown(`${new URL(url).host} answered ${status}`);
    return body;
  }

  private request(url: string, accept: string): Promise<{ status: number; body: Buffer }> {
    const { host, hostname } = new URL(url);
    const pauseMs = this.settings.SOURCE_PAUSE_MS ?? (isLoopback(hostname) ? 0 : PAUSE_MS);
    const attempt = async (): Promise<{ status: number; body: Buffer }> => {
      if (this.nextAt > performance.now()) await sleep(this.nextAt - performance.now());
      this.nextAt = performance.now() + pauseMs;
      const response = await fetch(url, {
        headers: { accept, "user-agent": USER_AGENT },
        signal: AbortSignal.timeout(this.settings.SOURCE_TIMEOUT_MS),
      });
      const body = await bodyOf(response);
      if (response.status < 500 && response.status !== 429) return { status: response.status, body };
      this.nextAt += Math.min(Number(response.headers.get("retry-after")) || 0, MAX_RETRY_AFTER_S) * 1000;
      throw new Error(`it answered ${response.status}`);
    };
    // Wrapped, because the retry library gives up at once on the TypeError of a broken connection.
    const retried = (): ReturnType<typeof attempt> =>
      attempt().catch((error: unknown) => {
        throw new SourceDown(`${host} could not be read: ${reasonOf(error)}`);
      });
    return pRetry(retried, { retries: 2, minTimeout: Math.max(100, pauseMs * 2) });
  }
}
