import { groupBy } from "@destinos/core";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { type InventedItem, type InventedPost } from "./inventedPages.ts";
import { staffingWorkbook } from "./inventedStaffing.ts";
import { summaryOfDay } from "./inventedSummary.ts";

/** Writes items to a sources folder. Each of their days' summaries is replaced. */
export function writeItems(folder: string, items: InventedItem[]): string {
  for (const part of ["sumario", "documents"]) mkdirSync(join(folder, "boe", part), { recursive: true });
  for (const [day, ofDay] of groupBy(items, (item) => item.day))
    writeFileSync(join(folder, "boe/sumario", `${day.replaceAll("-", "")}.json`), summaryOfDay(ofDay));
  for (const { ref, page } of items)
    if (page) writeFileSync(join(folder, "boe/documents", `${ref}.html`), page);
  return folder;
}

export async function writeSources(
  folder: string,
  { posts, items }: { posts: InventedPost[]; items: InventedItem[] },
): Promise<string> {
  writeFileSync(join(writeItems(folder, items), "staffing.xlsx"), await staffingWorkbook(posts));
  return folder;
}
