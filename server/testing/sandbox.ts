// The API in memory, filled by real ingestion from invented sources. The browser tests run against it.
import { madridDay, shiftDay, yearOf } from "@destinos/core";
import { Command } from "commander";
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { importCities } from "../src/application/ingestion/cityImports.ts";
import { importJobs } from "../src/application/ingestion/jobImports.ts";
import { importModules, importPay } from "../src/application/ingestion/payImports.ts";
import type { Context } from "../src/application/ports.ts";
import { print, runProgram, serveUntilSignal } from "../src/cli/program.ts";
import { startServer } from "../src/http/server.ts";
import { packageFile } from "../src/infrastructure/packageFiles.ts";
import { readSettings } from "../src/infrastructure/settings.ts";
import { readSourceFile } from "../src/infrastructure/sources/savedSources.ts";
import { recentSeason } from "./inventedSeason.ts";
import { inventWorld } from "./inventedWorld.ts";
import { writeSources } from "./sourceFolder.ts";

const IMPORTS = {
  "pay.csv": importPay,
  "modules.csv": importModules,
  "cities.csv": importCities,
  "jobs.csv": importJobs,
};

async function writeSandboxSources(folder: string, today: string): Promise<void> {
  const { posts, items } = await inventWorld({
    posts: 500,
    items: 120,
    days: 900,
    lastDay: shiftDay(today, -40),
  });
  const recent = recentSeason(today);
  await writeSources(folder, { posts: [...posts, ...recent.posts], items: [...items, ...recent.items] });

  const write = (name: keyof typeof IMPORTS, ...lines: string[]): void =>
    writeFileSync(join(folder, name), ["Invented test data", ...lines].join("\n"));
  copyFileSync(packageFile("data", "pay-2026.csv"), join(folder, "pay.csv"));
  write("modules.csv", "posting,city,monthly_eur", "7000001,,2000", ",Tokio,3000");
  write(
    "cities.csv",
    "city,year,source,col_index,housing_index,groceries_index,quality_of_life",
    `Rabat,${yearOf(today)},Invented test data,71.5,48,66.2,62`,
    `París,${yearOf(today)},Invented test data,121.1,147.1,,`,
  );
  write(
    "jobs.csv",
    "mission,city,role,deadline,source_url,body",
    `Consulado en Tánger,Tánger,Auxiliar administrativo,${shiftDay(today, 12)},https://example.org/1,Oferta inventada para pruebas.`,
    "Embajada en Perú,Lima,Chófer,,https://example.org/2,Oferta inventada para pruebas.",
    `Embajada en Japón,Tokio,Intérprete,${shiftDay(today, -3)},https://example.org/3,Oferta inventada para pruebas.`,
  );
}

const program = new Command("sandbox")
  .option("--lan", "listen on the network")
  .action(async ({ lan }: { lan?: true }) => {
    const from = process.env.SANDBOX_DIR ?? mkdtempSync(join(tmpdir(), "destinos-sandbox-"));
    await writeSandboxSources(from, madridDay(new Date()));
    const sandbox = async (context: Context): Promise<void> => {
      for (const [name, importer] of Object.entries(IMPORTS))
        await importer(context, await readSourceFile(join(from, name)));
    };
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
      sandbox,
      log: print,
    });
    print(`Open ${server.url} (invented test data, in memory)`);
    await serveUntilSignal(server);
    if (!process.env.SANDBOX_DIR) rmSync(from, { recursive: true });
  });

await runProgram(program);
