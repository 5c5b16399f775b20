// The transparency portal's pages about staffing lists. It has moved them before, so they are found by their links.
import { phraseOf } from "@destinos/core";
import { load, type CheerioAPI } from "cheerio";

/** Where to start looking, in order: today's address, the one of 2025, and the portal's front page. */
export const STAFFING_START_PATHS = [
  "/publicidad-activa/por-materias/organizacion-empleo/relaciones-puestos-trabajo",
  "/transparencia/transparencia_Home/index/PublicidadActiva/OrganizacionYEmpleo/Relaciones-Puestos-Trabajo.html",
  "/",
] as const;

export interface WorkbookLink {
  url: URL;
  /** Whose civil servants' posts it lists. */
  covers: "all" | "foreign" | "other";
}

export interface StaffingPage {
  workbooks: WorkbookLink[];
  /** Pages about the lists, such as one ministry's. */
  listPages: URL[];
  /** Sections of the portal that lead to them. */
  sectionPages: URL[];
}

const ABOUT_LISTS = /\b(relacion(es)? (de )?puestos|rpt)\b/;
const SECTION = /\b(publicidad ?activa|por materias|organizacion ?(y )?empleo( publico)?)( html)?$/;
/** Past editions, and the portal's copies in other languages. */
const SKIPPED_PATH = /historico|^\/(ca|en|eu|fr|gl|va)\//i;
const CIVIL_SERVANTS = /funcionari|\bpf\b/;
const OTHER_STAFF = /laboral|eventual|\bpl\b/;

type Link = ReturnType<CheerioAPI>;

/** A ministry's name or the kind of staff often stands in the list item or row around a link, or in a heading before it. */
function wordsAround($: CheerioAPI, link: Link): string[] {
  const parents = link.parents("li, tr, p").toArray();
  return [
    ...parents.map((parent) => $(parent).clone().find("ul, ol").remove().end().text()),
    link.closest("ul, ol, p, table").prevAll("h2, h3, h4").first().text(),
  ].map(phraseOf);
}

function workbookAt(url: URL, own: string, around: string[]): WorkbookLink | null {
  // The nearest words that name a kind of staff decide.
  const staff = [own, ...around].find((words) => CIVIL_SERVANTS.test(words) || OTHER_STAFF.test(words));
  if (!staff || OTHER_STAFF.test(staff)) return null;
  if (/asuntos exteriores|\bma(uc|euec|ec)\b/.test([own, ...around].join(" ")))
    return { url, covers: "foreign" };
  const isJoint = [own, ...around].some((words) => /conjunta|\btotal\b|todos los/.test(words));
  return { url, covers: isJoint ? "all" : "other" };
}

export function parseStaffingPage(html: string, pageUrl: string): StaffingPage {
  const $ = load(html);
  const page: StaffingPage = { workbooks: [], listPages: [], sectionPages: [] };
  const pageTitle = phraseOf($("h1").first().text());
  for (const element of $("a[href]")) {
    const link = $(element);
    const url = URL.parse(link.attr("href") ?? "", pageUrl);
    if (!url?.protocol.startsWith("http") || SKIPPED_PATH.test(url.pathname)) continue;
    const path = phraseOf(url.pathname.replaceAll("%20", " "));
    const label = phraseOf(`${link.attr("title") ?? ""} ${link.text()}`);
    if (label.includes("historico")) continue;

    if (/\.xlsx$/i.test(url.pathname)) {
      const workbook = workbookAt(url, `${path} ${label}`, [...wordsAround($, link), pageTitle]);
      if (workbook) page.workbooks.push(workbook);
    } else if (!/\.(?!html?$)\w{2,4}$/i.test(url.pathname)) {
      if (ABOUT_LISTS.test(`${path} ${label}`)) page.listPages.push(url);
      else if (SECTION.test(path) || SECTION.test(label)) page.sectionPages.push(url);
    }
  }
  return page;
}
