import { reasonOf } from "../../domain/errors.ts";
import type { Context } from "../ports.ts";
import { ingestGazette } from "./gazette.ts";
import { ingestJobs } from "./jobs.ts";
import type { Sources } from "./ports.ts";
import { recordRun } from "./sourceRuns.ts";
import { importStaffing } from "./staffing.ts";

/** Held while reading live sources, so that two processes never double the rate. */
export const INGESTION_LOCK = "ingestion";

export async function ingestStaffing(context: Context, sources: Sources): Promise<void> {
  await recordRun(context, "staffing", async () => {
    const file = await sources.staffing();
    return file ? importStaffing(context, file) : "the folder has no staffing.xlsx";
  });
}

/** Reads every source. One that fails is recorded, and does not stop the others. */
export async function ingestEverything(context: Context, sources: Sources): Promise<void> {
  const steps = {
    staffing: () => ingestStaffing(context, sources),
    gazette: () => ingestGazette(context, sources.gazette),
    jobs: async () => sources.missionPage && ingestJobs(context, sources.missionPage),
  };
  for (const [name, step] of Object.entries(steps))
    await step().catch((error: unknown) => context.log(`${name}: failed. ${reasonOf(error)}`));
}
