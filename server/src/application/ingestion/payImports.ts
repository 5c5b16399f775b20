import { inBatches, type SalaryTable } from "@destinos/core";
import { inArray } from "drizzle-orm";
import { BATCH_ROWS, upsertAll, type Db } from "../../db/queries.ts";
import { modules, multipliers, payRaises, salaryTables } from "../../db/schema.ts";
import { parseModulesFile } from "../../sources/modules/modulesFile.ts";
import { parsePayFile } from "../../sources/pay/payFile.ts";
import { announceChange } from "../catalogue/rebuild.ts";
import { loadSalaryTable } from "../pay.ts";
import type { Importer } from "./imports.ts";
import { loadKnownPlaces } from "./knownPlaces.ts";

async function storePayTable(tx: Db, { raises, ...data }: SalaryTable): Promise<void> {
  await announceChange(tx);
  await upsertAll(tx, salaryTables, salaryTables.year, [{ year: data.year, data, shipped: false }]);
  await upsertAll(
    tx,
    payRaises,
    payRaises.year,
    raises.map((raise) => ({ ...raise, shipped: false })),
  );
}

export const importPay: Importer = async (context, file) => {
  const table = await parsePayFile(file);
  await context.db.transaction((tx) => storePayTable(tx, table));
  const inForce = (await loadSalaryTable(context.db)) ?? table;
  return [
    `the ${table.year} table, with ${table.groups.length} groups and ${table.levelComplement.length} levels`,
    `estimates use the ${inForce.provisional ? "provisional " : ""}${inForce.year} table`,
  ].join("; ");
};

export const importModules: Importer = async (context, file) => {
  const { cities, postings } = await loadKnownPlaces(context.db);
  const read = await parseModulesFile(file, cities, postings);
  const amounts = read.amounts.flatMap(({ target, monthlyCents }) =>
    monthlyCents === null ? [] : { target, monthlyCents },
  );
  const factors = read.multipliers.flatMap(({ countryId, multiplier }) =>
    multiplier === null ? [] : { countryId, multiplier },
  );
  const withdrawnTargets = read.amounts.flatMap((row) => (row.monthlyCents === null ? row.target : []));
  const withdrawnCountries = read.multipliers.flatMap((row) =>
    row.multiplier === null ? row.countryId : [],
  );
  await context.db.transaction(async (tx) => {
    await announceChange(tx);
    for (const batch of inBatches(withdrawnTargets, BATCH_ROWS))
      await tx.delete(modules).where(inArray(modules.target, batch));
    await tx.delete(multipliers).where(inArray(multipliers.countryId, withdrawnCountries));
    await upsertAll(tx, modules, modules.target, amounts);
    await upsertAll(tx, multipliers, multipliers.countryId, factors);
  });
  return `${amounts.length + factors.length} set, ${withdrawnTargets.length + withdrawnCountries.length} withdrawn`;
};
