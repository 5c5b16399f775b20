// Servers for tests. They run on a copy of an embedded database, or on a new PostgreSQL database if TEST_DATABASE_URL is set.
import { sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { ingestGazette } from "../src/application/ingestion/gazette.ts";
import type { Importer } from "../src/application/ingestion/imports.ts";
import { importStaffing, type StaffingOptions } from "../src/application/ingestion/staffing.ts";
import type { Mode } from "../src/db/schema.ts";
import { startServer, type RunningServer } from "../src/http/server.ts";
import { connectTo } from "../src/infrastructure/database/connection.ts";
import { openEmbedded } from "../src/infrastructure/database/embedded.ts";
import { packageFile } from "../src/infrastructure/packageFiles.ts";
import { readSettings } from "../src/infrastructure/settings.ts";
import { savedSources } from "../src/infrastructure/sources/savedSources.ts";
import { Client } from "./client.ts";
import type { InventedItem, InventedPost } from "./inventedPages.ts";
import { staffingWorkbook } from "./inventedStaffing.ts";
import { TEST_SETTINGS, type Environment } from "./processes.ts";
import { writeItems } from "./sourceFolder.ts";

const undo: (() => unknown)[] = [];

export function later<T>(resource: T, release: (resource: T) => unknown): T {
  undo.push(() => release(resource));
  return resource;
}

export async function cleanUp(): Promise<void> {
  for (const step of undo.splice(0).reverse()) await step();
}

export function scratch(): string {
  return later(mkdtempSync(join(tmpdir(), "destinos-test-")), (folder) =>
    rmSync(folder, { recursive: true, force: true }),
  );
}

export function embeddedCopy(): { DATA_DIR: string } {
  const DATA_DIR = scratch();
  cpSync(packageFile("dist/dev/template"), DATA_DIR, { recursive: true });
  return { DATA_DIR };
}

export async function newDatabase(): Promise<Environment> {
  const url = process.env.TEST_DATABASE_URL;
  if (!url) return embeddedCopy();
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const cluster = connectTo({ url });
  await cluster.db.execute(sql.raw(`create database ${name}`)).finally(cluster.close);
  return { DATABASE_URL: new URL(`/${name}`, url).href };
}

/** A database that has an address, as production and a second server need. Without PostgreSQL it is the embedded one's socket. */
export async function addressedDatabase(): Promise<Environment> {
  const env = await newDatabase();
  if (!env.DATA_DIR) return env;
  const { socketDir } = later(await openEmbedded(env.DATA_DIR, "command", () => undefined), (embedded) =>
    embedded.stop(),
  );
  return { DATABASE_URL: `postgres://postgres@localhost/postgres?host=${socketDir}` };
}

export class TestServer {
  readonly guest: Client;

  private constructor(
    readonly running: RunningServer,
    readonly env: Environment,
    readonly logs: string[],
  ) {
    this.guest = this.client();
  }

  static async start(settings: Environment = {}, mode: Mode = "local"): Promise<TestServer> {
    const env = {
      ...TEST_SETTINGS,
      ...((settings.DATABASE_URL ?? settings.DATA_DIR) ? {} : await newDatabase()),
      ...settings,
    };
    const logs: string[] = [];
    const running = await startServer({
      settings: readSettings(env),
      mode,
      ingest: false,
      log: (line) => logs.push(line),
    });
    return new TestServer(
      later(running, (server) => server.stop()),
      env,
      logs,
    );
  }

  get context(): RunningServer["context"] {
    return this.running.context;
  }

  client(device?: string): Client {
    return new Client(this.running.url, device);
  }

  user(): Promise<Client> {
    return this.client().signIn();
  }

  async subscriber(planId = "yearly"): Promise<Client> {
    const client = await this.user();
    await client.buy(planId);
    return client;
  }

  /** Waits for the work, and then for the server to show it. */
  async shown<T>(work: Promise<T>): Promise<T> {
    return work.finally(() => this.running.catalogue.refresh());
  }

  ingest(...items: InventedItem[]): Promise<void> {
    return this.shown(ingestGazette(this.context, savedSources(writeItems(scratch(), items)).gazette));
  }

  async staffing(posts: InventedPost[], options?: StaffingOptions): Promise<string> {
    return this.shown(
      importStaffing(this.context, { name: "staffing.xlsx", bytes: await staffingWorkbook(posts) }, options),
    );
  }

  importText(importer: Importer, text: string): Promise<string> {
    return this.shown(importer(this.context, { name: "file.csv", bytes: Buffer.from(text) }));
  }

  /** By its code, whether or not it is active. */
  async posting(postCode: string) {
    return (await this.guest.get("/catalogue")).postings.find(
      (posting: { postCode: string }) => posting.postCode === postCode,
    );
  }

  /** Every row of every table, as text by table. */
  async dump(): Promise<Record<string, string>> {
    const { db } = this.context;
    const { rows } = await db.execute<{ name: string }>(
      sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
    );
    const contents = rows.map(async ({ name }) => [
      name,
      (await db.execute(sql.raw(`select t::text from ${name} t order by 1`))).rows
        .map(({ t }) => t)
        .join("\n"),
    ]);
    return Object.fromEntries(await Promise.all(contents));
  }
}
