import { onlyOne } from "@destinos/core";
import { basename } from "node:path/posix";
import { unescape } from "node:querystring";
import type { StaffingWorkbook, StaffingWorkbooks } from "../../application/ingestion/ports.ts";
import { reasonOf, SourceBlocked } from "../../domain/errors.ts";
import {
  parseStaffingPage,
  STAFFING_START_PATHS,
  type WorkbookLink,
} from "../../sources/staffing/landingPage.ts";
import type { PoliteClient } from "./politeClient.ts";
import { textOf } from "./text.ts";

/** There are about 25 ministries, each with a page. */
const MAX_PAGES = 100;

/** Follows links from page to page. The workbook of all ministries ends the search, because it makes the others needless. */
async function findLinks(client: PoliteClient, baseUrl: string, faults: string[]): Promise<WorkbookLink[]> {
  const starts: string[] = [...STAFFING_START_PATHS];
  const listPages: string[] = [];
  const sectionPages: string[] = [];
  const visited = new Set<string>();
  const found = new Map<string, WorkbookLink>();

  while (visited.size < MAX_PAGES) {
    const path =
      listPages.shift() ?? (found.size === 0 ? (sectionPages.shift() ?? starts.shift()) : undefined);
    if (!path) break;
    if (visited.has(path)) continue;
    visited.add(path);
    const reply = await client.get(baseUrl + path, "text/html").catch((error: unknown) => {
      if (!(error instanceof SourceBlocked)) faults.push(`${path}: ${reasonOf(error)}`);
      return null;
    });
    if (!reply) continue;
    const page = parseStaffingPage(textOf(reply.bytes), reply.url);
    const joint = onlyOne(page.workbooks.filter(({ covers }) => covers === "all"));
    if (joint) return [joint];
    for (const workbook of page.workbooks) found.set(workbook.url.pathname, workbook);
    listPages.push(...page.listPages.map(({ pathname }) => pathname));
    sectionPages.push(...page.sectionPages.map(({ pathname }) => pathname));
  }
  return [...found.values()];
}

/** Links are followed by path under the configured address, so a stand-in for the portal is never left. */
export async function findStaffingWorkbooks(
  client: PoliteClient,
  baseUrl: string,
): Promise<StaffingWorkbooks> {
  const faults: string[] = [];
  const links = await findLinks(client, baseUrl, faults);
  if (links.length === 0) faults.push("No page of the portal links a workbook of civil servants' posts.");
  const workbooks = links.map(({ url: { pathname, search }, covers }): StaffingWorkbook => {
    const url = new URL(baseUrl).origin + pathname + search;
    // The name often has the list's date.
    const name = unescape(basename(pathname));
    return {
      name,
      url,
      isMain: covers === "foreign" || links.length === 1,
      async fetch(known) {
        const reply = await client.get(url, "*/*", known);
        return reply && (reply.isUnchanged ? "unchanged" : { ...reply, name });
      },
    };
  });
  return { workbooks, faults };
}
