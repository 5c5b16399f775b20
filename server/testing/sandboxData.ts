// The sandbox's invented sources, dated from a given day.
import { shiftDay, yearOf } from "@destinos/core";
import { copyFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { importCities } from "../src/application/ingestion/cityImports.ts";
import { importJobs } from "../src/application/ingestion/jobImports.ts";
import { importModules, importPay } from "../src/application/ingestion/payImports.ts";
import type { Context } from "../src/application/ports.ts";
import { packageFile } from "../src/infrastructure/packageFiles.ts";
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

export async function writeSandboxSources(folder: string, today: string): Promise<void> {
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

/** The files that an operator would import. Ingestion reads the rest of the folder. */
export async function importSandboxFiles(context: Context, folder: string): Promise<void> {
  for (const [name, importer] of Object.entries(IMPORTS))
    await importer(context, await readSourceFile(join(folder, name)));
}
