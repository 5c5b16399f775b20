import { networkInterfaces } from "node:os";
import { Command } from "commander";
import type { Mode } from "../db/schema.ts";
import { startServer } from "../http/server.ts";
import { jsonLog } from "../infrastructure/logging.ts";
import type { Settings } from "../infrastructure/settings.ts";
import { print, serveUntilSignal, stopSignal } from "./program.ts";

export interface ServeOptions {
  lan?: true;
  from?: string;
  ingest: boolean;
}

/** The options that `destinos` and `destinos-server` share. */
export function serveCommand(name: string): Command {
  return new Command(name)
    .option("--lan", "let local mode listen on the network")
    .option("--from <dir>", "ingest saved sources from a folder, with no network")
    .option("--no-ingest", "do not read any source");
}

function phoneAdvice(url: string, lan: boolean): string {
  if (!lan) return "To open it on a phone, start it with --lan on a network that you trust.";
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;
  return `On a phone, open http://${address ?? "<this computer's address>"}:${new URL(url).port}`;
}

export async function serve(
  mode: Mode,
  settings: Settings,
  { lan, from, ingest }: ServeOptions,
): Promise<void> {
  const log = jsonLog();
  const server = await startServer({ settings, mode, lan, from, ingest, log, stopSignal });
  if (mode === "local" && settings.WEB_DIR)
    print(`Open ${server.url} (local mode)\n${phoneAdvice(server.url, lan ?? false)}`);
  else log(`The API is at ${server.url}/api (${mode} mode)`);
  await serveUntilSignal(server);
}
