import { Refusal } from "@destinos/core";
import type { FastifyInstance } from "fastify";
import type { AddressInfo } from "node:net";
import { LiveCatalogue } from "../application/catalogue/liveCatalogue.ts";
import type { Context } from "../application/ports.ts";
import { installation, type Mode } from "../db/schema.ts";
import { InputError } from "../domain/errors.ts";
import { createContext } from "../infrastructure/context.ts";
import { openDatabase } from "../infrastructure/database/connection.ts";
import { loadReferenceFiles } from "../infrastructure/referenceFiles.ts";
import type { Log } from "../infrastructure/logging.ts";
import { Schedule } from "../infrastructure/schedule.ts";
import { isLoopback, type Settings } from "../infrastructure/settings.ts";
import { savedSources } from "../infrastructure/sources/savedSources.ts";
import { buildApp } from "./app.ts";

export interface ServerOptions {
  settings: Settings;
  mode: Mode;
  /** Lets local mode listen beyond loopback. */
  lan?: boolean;
  /** A sources folder to read in place of the live sources. */
  from?: string;
  ingest: boolean;
  /** Keeps the database in memory, marks the data as invented, and adds more of it after each ingestion. */
  sandbox?: (context: Context) => Promise<void>;
  log: Log;
  /** Resolves when the process is told to stop, which may be while the start is still sending alerts. */
  stopSignal?: () => Promise<unknown>;
}

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  context: Context;
  catalogue: LiveCatalogue;
  stop(): Promise<void>;
}

function hostFor({ settings, mode, lan }: ServerOptions): string {
  if (mode === "production" && !settings.DATABASE_URL) {
    throw new InputError(
      "Production mode needs PostgreSQL: set DATABASE_URL. To try the server on the embedded database, pass --local.",
    );
  }
  const host = settings.HOST ?? (lan ? "0.0.0.0" : "127.0.0.1");
  if (mode === "local" && !lan && !isLoopback(host))
    throw new InputError(
      "In local mode anyone can be any user, so HOST must be loopback unless --lan is given.",
    );
  if (mode === "production" && !isLoopback(host) && !settings.TRUST_PROXY)
    throw new InputError(
      'HOST is not loopback, so set TRUST_PROXY to the addresses of the proxies in front of this server, or to "none". Otherwise all users could share one rate limit.',
    );
  return host;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, mode, from, sandbox, log } = options;
  const host = hostFor(options);
  if (from) savedSources(from);
  const database = await openDatabase(settings, sandbox ? "memory" : "server", log);
  const undo = [database.close];
  const stop = async (): Promise<void> => {
    for (const step of undo.splice(0).reverse()) await step().catch(() => undefined);
  };

  try {
    const [stored] = await database.db.select().from(installation);
    if (mode === "local" && stored?.mode === "production")
      throw new InputError("Production has used this database, so local mode refuses it.");
    const context = await createContext(database, settings, mode, log);
    await database.db.update(installation).set({ mode });
    await loadReferenceFiles(context);

    const catalogue = new LiveCatalogue(context);
    const schedule = new Schedule(context, catalogue, { address: database.address, settings, mode, from });
    undo.push(
      () => catalogue.stop(),
      () => schedule.stop(),
    );
    void options.stopSignal?.().then(() => schedule.stop());
    const ingest = async (): Promise<void> => {
      if (!options.ingest) throw new Refusal("invalid_request", "This server was started with --no-ingest.");
      await schedule.ingest();
      await sandbox?.(context);
      await catalogue.refresh();
    };
    // A folder takes seconds, so it is read before the first request. The live backfill takes hours.
    await (options.ingest && from ? ingest() : catalogue.refresh());

    const app = await buildApp({ context, catalogue, settings, testData: Boolean(sandbox), ingest }, log);
    undo.push(() => app.close());
    await app.listen({ host, port: settings.PORT });
    const url = `http://${host === "0.0.0.0" ? "127.0.0.1" : host.includes(":") ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
    if (!settings.PUBLIC_URL) context.publicUrl = url;

    schedule.start(options.ingest);
    if (options.ingest && !from) schedule.ingest().catch(() => undefined);
    return { url, app, context, catalogue, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
