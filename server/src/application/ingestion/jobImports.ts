import { parseJobsFile } from "../../sources/jobs/jobsFile.ts";
import type { Importer } from "./imports.ts";
import { saveOffers } from "./jobs.ts";

export const importJobs: Importer = async ({ db }, file) => {
  const offers = await parseJobsFile(file);
  await db.transaction((tx) => saveOffers(tx, offers, null));
  return `${offers.length} offers`;
};
