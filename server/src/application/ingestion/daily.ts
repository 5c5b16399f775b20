import { reasonOf } from "../../domain/errors.ts";
import { notifyOperator } from "../operator/faults.ts";
import type { Context } from "../ports.ts";
import { ingestGazette } from "./gazette.ts";
import { ingestJobs } from "./jobs.ts";
import type { Sources } from "./ports.ts";
import { ingestStaffing } from "./staffingPortal.ts";

/** Held while reading live sources, so that two processes never double the rate. */
export const INGESTION_LOCK = "ingestion";

/** Reads every source. One that fails is recorded, and does not stop the others. */
export async function ingestEverything(context: Context, sources: Sources): Promise<void> {
  const attempt = (name: string, step: Promise<void>): Promise<void> =>
    step.catch((error: unknown) => context.log(`${name}: failed. ${reasonOf(error)}`));

  const others = attempt("staffing", ingestStaffing(context, sources)).then(
    () => sources.missionPage && attempt("jobs", ingestJobs(context, sources.missionPage)),
  );
  // Live sources are different sites and are read side by side, so that no slow one holds up today's gazette.
  if (sources.gazette.savedDays) await others;
  await Promise.all([attempt("gazette", ingestGazette(context, sources.gazette)), others]);
  await notifyOperator(context);
}
