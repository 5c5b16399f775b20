import { inBatches } from "@destinos/core";
import { inArray } from "drizzle-orm";
import { BATCH_ROWS, upsertAll } from "../../db/queries.ts";
import { modules, postings, salaryTables } from "../../db/schema.ts";
import { parseModulesFile } from "../../sources/modules/modulesFile.ts";
import { parsePayFile } from "../../sources/pay/payFile.ts";
import { changeCatalogue, loadDirectory } from "../catalogue/rebuild.ts";
import type { Importer } from "./imports.ts";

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
