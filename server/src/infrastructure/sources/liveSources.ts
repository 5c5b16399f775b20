import type { Sources } from "../../application/ingestion/ports.ts";
import type { Settings } from "../settings.ts";
import { PoliteClient } from "./politeClient.ts";
import { findStaffingWorkbooks } from "./staffingLinks.ts";
import { textOf } from "./text.ts";

export function liveSources(settings: Settings): Sources {
  const client = new PoliteClient(settings);
  const bytes = async (url: string, accept: string): Promise<Buffer | null> =>
    (await client.get(url, accept))?.bytes ?? null;
  const text = async (url: string, accept: string): Promise<string | null> => {
    const body = await bytes(url, accept);
    return body && textOf(body);
  };
  const boe = settings.BOE_BASE_URL;
  return {
    gazette: {
      summary: (day) =>
        text(`${boe}/datosabiertos/api/boe/sumario/${day.replaceAll("-", "")}`, "application/json"),
      // The summary also links an XML form, which robots.txt forbids.
      page: (gazetteRef) => text(`${boe}/diario_boe/txt.php?id=${gazetteRef}`, "text/html"),
      pdf: async (_, path) => (path ? bytes(boe + path, "application/pdf") : null),
    },
    staffing: () => findStaffingWorkbooks(client, settings.STAFFING_BASE_URL),
    missionPage: (url) => client.get(url, "text/html, application/pdf"),
  };
}
