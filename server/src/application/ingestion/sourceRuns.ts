import type { SourceName } from "@destinos/core";
import { upsertAll } from "../../db/queries.ts";
import { sourceRuns } from "../../db/schema.ts";
import { reasonOf } from "../../domain/errors.ts";
import type { Context } from "../ports.ts";

/** Records a run of a source and how it ended, for `status` and for the app. The work returns its report. */
export async function recordRun(
  { db, clock, log }: Context,
  name: SourceName,
  work: () => Promise<string>,
): Promise<void> {
  const run = { name, startedAt: clock.now() };
  await upsertAll(db, sourceRuns, sourceRuns.name, [{ ...run, state: "running", detail: "" }]);
  try {
    const detail = await work();
    await upsertAll(db, sourceRuns, sourceRuns.name, [
      { ...run, state: "ok", detail, lastSuccessAt: clock.now() },
    ]);
    log(`${name}: ${detail}`);
  } catch (error) {
    await upsertAll(db, sourceRuns, sourceRuns.name, [{ ...run, state: "failed", detail: reasonOf(error) }]);
    throw error;
  }
}
