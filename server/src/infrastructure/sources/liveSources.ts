import type { Sources } from "../../application/ingestion/ports.ts";
import { InputError } from "../../domain/errors.ts";
import { STAFFING_LANDING_PATH, staffingWorkbookUrl } from "../../sources/staffing/landingPage.ts";
import type { Settings } from "../settings.ts";
import { PoliteClient } from "./politeClient.ts";

/** Links are followed by path under the configured address, so a stand-in for a source is never left. */
export function liveSources(settings: Settings): Sources {
  const client = new PoliteClient(settings);
  const text = async (url: string, accept: string): Promise<string | null> =>
    (await client.get(url, accept))?.toString() ?? null;
  const boe = settings.BOE_BASE_URL;
  return {
    gazette: {
      summary: (day) =>
        text(`${boe}/datosabiertos/api/boe/sumario/${day.replaceAll("-", "")}`, "application/json"),
      // The summary also links an XML form, which robots.txt forbids.
      page: (gazetteRef) => text(`${boe}/diario_boe/txt.php?id=${gazetteRef}`, "text/html"),
      pdf: async (_, path) => (path ? client.get(boe + path, "application/pdf") : null),
    },
    async staffing() {
      const landingUrl = settings.STAFFING_BASE_URL + STAFFING_LANDING_PATH;
      const link = staffingWorkbookUrl((await text(landingUrl, "text/html")) ?? "", landingUrl);
      if (!link)
        throw new InputError("The landing page is missing, or links no workbook of civil servants' posts.");
      const { pathname, search } = new URL(link);
      const bytes = await client.get(new URL(landingUrl).origin + pathname + search, "*/*");
      if (!bytes) throw new InputError("The workbook that the landing page links is missing.");
      return { name: "staffing.xlsx", bytes };
    },
    missionPage: (url) => client.get(url, "text/html, application/pdf"),
  };
}
