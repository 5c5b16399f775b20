// The API in memory, filled by real ingestion from invented sources. The browser tests run against it.
import { madridDay } from "@destinos/core";
import { Command } from "commander";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { print, runProgram, serveUntilSignal } from "../src/cli/program.ts";
import { startServer } from "../src/http/server.ts";
import { readSettings } from "../src/infrastructure/settings.ts";
import { importSandboxFiles, writeSandboxSources } from "./sandboxData.ts";

const program = new Command("sandbox")
  .option("--lan", "listen on the network")
  .action(async ({ lan }: { lan?: true }) => {
    const from = process.env.SANDBOX_DIR ?? mkdtempSync(join(tmpdir(), "destinos-sandbox-"));
    await writeSandboxSources(from, madridDay(new Date()));
    // No store, mail server or model, whatever the environment says.
    const settings = readSettings(
      Object.fromEntries(
        Object.entries(process.env).filter(([name]) =>
          /^(PORT|HOST|WEB_DIR|RATE_LIMIT|OPERATOR_NAME|OPERATOR_CONTACT|GOOGLE_.*|APPLE_.*)$/.test(name),
        ),
      ),
    );
    const server = await startServer({
      settings,
      mode: "local",
      lan,
      from,
      ingest: true,
      sandbox: (context) => importSandboxFiles(context, from),
      log: print,
    });
    print(`Open ${server.url} (invented test data, in memory)`);
    await serveUntilSignal(server);
    if (!process.env.SANDBOX_DIR) rmSync(from, { recursive: true });
  });

await runProgram(program);
