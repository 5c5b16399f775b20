import { collapseSpace, distinct, phraseOf } from "@destinos/core";
import { loadBuffer, type Cheerio } from "cheerio";
import type { Element } from "domhandler";
import { sentencesIn } from "../gazette/sentences.ts";
import { isAboutCandidates } from "./offerText.ts";

export interface MissionPage {
  /** Its own paragraphs, without the site's menus. */
  lines: string[];
  /** The links on the same site that may lead to offers. */
  links: string[];
}

const BLOCKS = "p, div, li, tr, h1, h2, h3, h4, h5, h6";
const MENUS = "nav, footer, body > header";
const ABOUT_JOBS =
  /\b(personal laboral|convocatorias?|bases|empleos?|ofertas? (de trabajo|laboral)|procesos? (selectivos?|de seleccion)|vacantes?|trabaj(ar|a|e|o) (en|con|y)|jobs?|vacanc(y|ies)|employment|careers|work (with|at|for))\b/;
/** A link whose own words do not say where it leads. */
const BARE_LINK =
  /^((pinche|pulse|haga|clic|click|ver|descargar?|download|consultar?|leer|read|en|el|este|siguiente|aqui|here|enlace|link|documento|pdf|mas|more|informacion|anuncio)( |$))*$/;
const OUTAGE =
  /\b((en|por|de) mantenimiento|no (esta |se encuentra )?disponible|fuera de servicio|maintenance|unavailable|access denied|request rejected)\b/;
/** Stands for a link in its paragraph, whose other links may have the same words. */
const MARK = "thislink";
/** A real page that has no offer still has more to say than this. */
const SHORT_PAGE = 400;

function leadsToOffers(text: string): boolean {
  return ABOUT_JOBS.test(phraseOf(text)) && !isAboutCandidates(text);
}

/** The sentence that holds a link. Where the link stands alone, it is the paragraph before it. */
function sentenceAround(link: Cheerio<Element>): string {
  const block = link.closest(`${BLOCKS}, body`);
  const own = link.text();
  link.text(MARK);
  const sentences = sentencesIn(collapseSpace(block.text()));
  link.text(own);
  const at = sentences.findIndex((sentence) => sentence.includes(MARK));
  const sentence = sentences[at]?.replace(MARK, "") ?? "";
  return BARE_LINK.test(phraseOf(sentence)) ? (sentences[at - 1] ?? block.prev().text()) : sentence;
}

/** `charset` is the one that the web server named. A page may also name its own. */
export function parseMissionPage(bytes: Buffer, pageUrl: string, charset?: string): MissionPage {
  const $ = loadBuffer(bytes, {
    encoding: { transportLayerEncodingLabel: charset, defaultEncoding: "utf-8" },
  });
  $("script, style, noscript").remove();
  const inMenus = $(MENUS).find("a[href]");
  const links = [...$("a[href]").not(inMenus).toArray(), ...inMenus].flatMap((element) => {
    const link = $(element);
    const url = URL.parse(link.attr("href") ?? "", pageUrl);
    if (url?.origin !== new URL(pageUrl).origin) return [];
    url.hash = "";
    const name = `${link.text()} ${link.attr("title") ?? ""} ${url.pathname.split("/").at(-1)?.replaceAll("%20", " ")}`;
    if (url.href === pageUrl || isAboutCandidates(name)) return [];
    if (BARE_LINK.test(phraseOf(link.text())))
      return leadsToOffers(name) || leadsToOffers(sentenceAround(link)) ? url.href : [];
    if (!leadsToOffers(name)) return [];
    // A list of links is not itself an offer, although each link has an offer's title.
    link.empty();
    return url.href;
  });
  $(MENUS).remove();
  $(`${BLOCKS}, br`).after("\u2028");
  $("td, th").after(" ");
  const content = $("main").length > 0 ? $("main") : $("article").length > 0 ? $("article") : $("body");
  const outermost = content.not(content.find("main, article"));
  return {
    lines: outermost.text().split("\u2028").map(collapseSpace).filter(Boolean),
    links: distinct(links),
  };
}

/** Whether a page with no offer stands in for the real one, as a notice of maintenance does. */
export function isOutagePage({ lines, links }: MissionPage): boolean {
  const text = phraseOf(lines.join(" "));
  if (text.length > SHORT_PAGE) return OUTAGE.test(text.slice(0, SHORT_PAGE)) && !ABOUT_JOBS.test(text);
  if (ABOUT_JOBS.test(text) && /\bno (hay|existen?)\b|\bno (current |open )?(vacancies|jobs)\b/.test(text))
    return false;
  return OUTAGE.test(text) || (links.length === 0 && !/\bofertas?\b/.test(text) && !ABOUT_JOBS.test(text));
}
