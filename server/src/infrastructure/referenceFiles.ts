import { importMissions } from "../application/ingestion/imports.ts";
import { importPay } from "../application/ingestion/payImports.ts";
import { inTurn } from "../application/locking.ts";
import type { Context } from "../application/ports.ts";
import { salaryTables, units } from "../db/schema.ts";
import { packageFile } from "./packageFiles.ts";
import { readSourceFile } from "./sources/savedSources.ts";

/** Gives a new database the mission directory and the pay table, which have no official feed. */
export async function loadOperatorFiles(context: Context): Promise<void> {
  await inTurn(context.locks, "setup", async () => {
    if (!(await context.db.$count(units)))
      await importMissions(context, await readSourceFile(packageFile("data", "missions.csv")));
    if (!(await context.db.$count(salaryTables)))
      await importPay(context, await readSourceFile(packageFile("data", "pay-2026.csv")));
  });
}
