// The operator's files. Each import is all or nothing, and gives its report.
import { distinct, inBatches } from "@destinos/core";
import { inArray } from "drizzle-orm";
import { BATCH_ROWS, upsertAll } from "../../db/queries.ts";
import { cityValues, modules, postings, salaryTables, units } from "../../db/schema.ts";
import { MADRID_KEY } from "../../domain/cities.ts";
import { parseCitiesFile } from "../../sources/cities/citiesFile.ts";
import { parseJobsFile } from "../../sources/jobs/jobsFile.ts";
import { parseDirectoryFile } from "../../sources/missions/directoryFile.ts";
import { parseModulesFile } from "../../sources/modules/modulesFile.ts";
import { parsePayFile } from "../../sources/pay/payFile.ts";
import type { SourceFile } from "../../sources/table/sheet.ts";
import { changeCatalogue, loadDirectory } from "../catalogue/rebuild.ts";
import type { Context } from "../ports.ts";
import { saveOffers } from "./jobs.ts";

export type Importer = (context: Context, file: SourceFile) => Promise<string>;

export const importMissions: Importer = async (context, file) => {
  const rows = await parseDirectoryFile(file);
  await changeCatalogue(context, (tx) => upsertAll(tx, units, units.unitCode, rows));
  return `${rows.length} units`;
};

export const importPay: Importer = async (context, file) => {
  const data = await parsePayFile(file);
  await changeCatalogue(context, (tx) =>
    upsertAll(tx, salaryTables, salaryTables.year, [{ year: data.year, data }]),
  );
  return `the ${data.year} table, with ${data.groups.length} groups and ${data.levelComplement.length} levels`;
};

export const importModules: Importer = async (context, file) => {
  const known = (await context.db.select().from(postings)).map(({ data }) => data);
  const rows = await parseModulesFile(file, await loadDirectory(context.db), known);
  const amounts = rows.flatMap(({ target, monthlyCents }) =>
    monthlyCents === null ? [] : [{ target, monthlyCents }],
  );
  await changeCatalogue(context, async (tx) => {
    for (const batch of inBatches(rows, BATCH_ROWS))
      await tx.delete(modules).where(
        inArray(
          modules.target,
          batch.map(({ target }) => target),
        ),
      );
    await upsertAll(tx, modules, modules.target, amounts);
  });
  return `${amounts.length} set, ${rows.length - amounts.length} withdrawn`;
};

export const importCities: Importer = async ({ db }, file) => {
  const { values, skipped } = await parseCitiesFile(file, await loadDirectory(db));
  await db.transaction((tx) =>
    upsertAll(
      tx,
      cityValues,
      [cityValues.cityKey, cityValues.metric, cityValues.series, cityValues.year],
      values,
    ),
  );
  const cities = distinct(values.map((value) => value.cityKey));
  const needsMadrid = !cities.includes(MADRID_KEY) && values.some((value) => !value.rebased);
  return [
    `${values.length} figures for ${cities.length} cities`,
    skipped.length > 0 && `left out, as not cities with a mission: ${distinct(skipped).join(", ")}`,
    needsMadrid && "they show once Madrid's figure for the same year is imported",
  ]
    .filter(Boolean)
    .join("; ");
};

export const importJobs: Importer = async ({ db }, file) => {
  const offers = await parseJobsFile(file);
  await db.transaction((tx) => saveOffers(tx, offers, null));
  return `${offers.length} offers`;
};
