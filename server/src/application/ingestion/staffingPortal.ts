// Imports the published staffing workbooks that have changed since they were last read.
import { daysFromTo, madridDay } from "@destinos/core";
import { eq } from "drizzle-orm";
import { upsertAll } from "../../db/queries.ts";
import { staffingDownloads } from "../../db/schema.ts";
import { InputError, reasonOf } from "../../domain/errors.ts";
import { digestOf } from "../../domain/ids.ts";
import { NoPostsAbroad } from "../../sources/staffing/staffingFile.ts";
import type { SourceFile } from "../../sources/table/sheet.ts";
import type { Context } from "../ports.ts";
import type { Sources, StaffingWorkbook } from "./ports.ts";
import { recordRun } from "./sourceRuns.ts";
import { importStaffing } from "./staffing.ts";

type Download = typeof staffingDownloads.$inferSelect;

/** Where the portal cannot say whether a file has changed, a large one is fetched once a week. The lists are quarterly. */
const LARGE = { bytes: 2 * 1024 * 1024, days: 7 };

function canWait({ etag, lastModified, size, fetchedOn }: Download, today: string): boolean {
  return !etag && !lastModified && size > LARGE.bytes && daysFromTo(fetchedOn, today) < LARGE.days;
}

async function importFile(context: Context, file: SourceFile, isMain: boolean): Promise<string> {
  try {
    return await importStaffing(context, file);
  } catch (error) {
    if (error instanceof NoPostsAbroad && !isMain) return "no post abroad";
    throw error;
  }
}

async function ingestWorkbook(context: Context, workbook: StaffingWorkbook): Promise<string> {
  const { db, clock } = context;
  const { url, isMain } = workbook;
  const today = madridDay(clock.now());
  const [known] = url ? await db.select().from(staffingDownloads).where(eq(staffingDownloads.url, url)) : [];
  const file = known && canWait(known, today) ? "unchanged" : await workbook.fetch(known);
  if (file === "unchanged") return file;
  if (!file) {
    if (isMain) throw new InputError("The workbook that the portal links is missing.");
    return "missing";
  }

  const { etag, lastModified, bytes } = file;
  const digest = digestOf(bytes);
  const report = digest === known?.digest ? "unchanged" : await importFile(context, file, isMain);
  if (url)
    await upsertAll(db, staffingDownloads, staffingDownloads.url, [
      { url, etag, lastModified, digest, size: bytes.length, fetchedOn: today },
    ]);
  return report;
}

/** A workbook that fails does not stop the others. */
export async function ingestStaffing(context: Context, sources: Sources): Promise<void> {
  await recordRun(context, "staffing", async () => {
    const { workbooks, faults } = await sources.staffing();
    const reports: string[] = [];
    for (const workbook of workbooks) {
      const name = workbooks.length > 1 ? `${workbook.name}: ` : "";
      try {
        reports.push(name + (await ingestWorkbook(context, workbook)));
      } catch (error) {
        faults.push(name + reasonOf(error));
      }
    }
    if (faults.length > 0) throw new InputError(faults.join("; "));
    return reports.join("; ") || "the folder has no staffing.xlsx";
  });
}
