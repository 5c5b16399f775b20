// The official figures that ship with the project. They replace our earlier ones, and never the operator's.
import { eq } from "drizzle-orm";
import type { Db } from "../../db/queries.ts";
import { cityValues, payRaises, salaryTables, units } from "../../db/schema.ts";
import { parseCitiesFile } from "../../sources/cities/citiesFile.ts";
import { parseDirectoryFile } from "../../sources/missions/directoryFile.ts";
import { parsePayFile } from "../../sources/pay/payFile.ts";
import type { SourceFile } from "../../sources/table/sheet.ts";
import { loadDirectory } from "../catalogue/facts.ts";
import { storeCityValues } from "./cityImports.ts";

async function addMissingUnits(tx: Db, files: SourceFile[]): Promise<void> {
  for (const file of files)
    await tx
      .insert(units)
      .values(await parseDirectoryFile(file))
      .onConflictDoNothing();
}

async function replacePayTables(tx: Db, files: SourceFile[]): Promise<void> {
  await tx.delete(salaryTables).where(eq(salaryTables.shipped, true));
  await tx.delete(payRaises).where(eq(payRaises.shipped, true));
  const tables = await Promise.all(files.map(parsePayFile));
  // The newest table has the last word on each year's raise.
  for (const { raises, ...data } of tables.sort((a, b) => b.year - a.year)) {
    await tx.insert(salaryTables).values({ year: data.year, data, shipped: true }).onConflictDoNothing();
    await tx
      .insert(payRaises)
      .values(raises.map((raise) => ({ ...raise, shipped: true })))
      .onConflictDoNothing();
  }
}

async function replaceCityValues(tx: Db, files: SourceFile[]): Promise<void> {
  await tx.delete(cityValues).where(eq(cityValues.shipped, true));
  const directory = await loadDirectory(tx);
  for (const file of files) await storeCityValues(tx, (await parseCitiesFile(file, directory)).values, true);
}

/** Each file's name starts with its kind: missions, pay or cities. */
export async function storeReferenceData(tx: Db, files: SourceFile[]): Promise<void> {
  const ofKind = (kind: string): SourceFile[] => files.filter(({ name }) => name.startsWith(kind));
  await addMissingUnits(tx, ofKind("missions"));
  await replacePayTables(tx, ofKind("pay"));
  await replaceCityValues(tx, ofKind("cities"));
}
