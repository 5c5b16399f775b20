// The operator's files. Each import is all or nothing, and gives its report.
import { upsertAll } from "../../db/queries.ts";
import { units } from "../../db/schema.ts";
import { parseDirectoryFile } from "../../sources/missions/directoryFile.ts";
import type { SourceFile } from "../../sources/table/sheet.ts";
import { changeCatalogue } from "../catalogue/rebuild.ts";
import type { Context } from "../ports.ts";

export type Importer = (context: Context, file: SourceFile) => Promise<string>;

export const importMissions: Importer = async (context, file) => {
  const rows = await parseDirectoryFile(file);
  await changeCatalogue(context, (tx) => upsertAll(tx, units, units.unitCode, rows));
  return `${rows.length} units`;
};
