#!/usr/bin/env node
import { networkInterfaces } from "node:os";
import { Command } from "commander";
import { startServer } from "../http/server.ts";
import { readSettings } from "../infrastructure/settings.ts";
import { print, runProgram, serveUntilSignal } from "./program.ts";

function phoneAdvice(url: string, lan: boolean): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;
  const api = `http://${address ?? "<this computer's address>"}:${new URL(url).port}`;
  return lan
    ? `On a phone: open ${api}, or run "EXPO_PUBLIC_API_URL=${api} npm run phone" and scan the code with Expo Go.`
    : 'To open it on a phone, start with "npm start -- --lan" on a network that you trust.';
}

const program = new Command("destinos-server")
  .description("Serves the API. Settings come from the environment; see docs/deployment.md.")
  .option("--local", "local mode: stand-ins for sign-in, the store, push and mail")
  .option("--lan", "let local mode listen on the network")
  .option("--from <dir>", "ingest saved sources from a folder, with no network")
  .option("--no-ingest", "do not read any source")
  .action(
    async ({ local, lan, from, ingest }: { local?: true; lan?: true; from?: string; ingest: boolean }) => {
      const settings = readSettings(process.env);
      const server = await startServer({
        settings,
        mode: local ? "local" : "production",
        lan,
        from,
        ingest,
        log: print,
      });
      print(
        `${settings.WEB_DIR ? `Open ${server.url}` : `The API is at ${server.url}/api`} (${server.context.mode} mode)`,
      );
      if (local && settings.WEB_DIR) print(phoneAdvice(server.url, lan ?? false));
      await serveUntilSignal(server);
    },
  );

await runProgram(program);
