import { phraseOf } from "@destinos/core";
import { load } from "cheerio";

export const STAFFING_LANDING_PATH =
  "/transparencia/transparencia_Home/index/PublicidadActiva/OrganizacionYEmpleo/Relaciones-Puestos-Trabajo.html";

/** The address of the civil servants' workbook: the foreign ministry's own, or else the one for all ministries. */
export function staffingWorkbookUrl(html: string, pageUrl: string): string | null {
  const $ = load(html);
  const links = $("a[href]")
    .toArray()
    .flatMap((link) => {
      const href = $(link).attr("href") ?? "";
      if (!/\.xlsx($|[?#])/i.test(href) || !URL.canParse(href, pageUrl)) return [];
      const own = phraseOf(`${href.replaceAll("%20", " ")} ${$(link).attr("title") ?? ""} ${$(link).text()}`);
      const civilServants = /funcionari|\bpf\b/.test(own) && !/laboral|\bpl\b/.test(own);
      // A ministry's name often stands in the list item or row around its links, or in a heading before them.
      const around = $(link)
        .parents("li, tr")
        .toArray()
        .map((parent) => $(parent).clone().find("ul, ol").remove().end().text());
      const heading = $(link).closest("ul, ol, p").prevAll("h2, h3, h4").first().text();
      return civilServants
        ? [{ url: new URL(href, pageUrl).href, words: phraseOf([own, heading, ...around].join(" ")) }]
        : [];
    });
  const ministry = links.find(({ words }) => /asuntos exteriores|\bma(uc|euec|ec)\b/.test(words));
  return (ministry ?? links.find(({ words }) => /conjunta|\btotal\b|todos los/.test(words)))?.url ?? null;
}
