import { collapseSpace } from "@destinos/core";
import { load } from "cheerio";
import { looksLikeOffer } from "./offerText.ts";

/** A mission page's own text, and the links on the same site that may lead to offers. */
export function parseMissionPage(html: string, pageUrl: string): { lines: string[]; links: string[] } {
  const $ = load(html);
  $("script, style, noscript, nav, footer, body > header").remove();
  const links = $("a[href]")
    .toArray()
    .flatMap((link) => {
      const url = URL.parse($(link).attr("href") ?? "", pageUrl);
      if (
        url?.origin !== new URL(pageUrl).origin ||
        !looksLikeOffer(`${$(link).text()} ${url.pathname.split("/").at(-1)}`)
      )
        return [];
      // A list of links is not itself an offer, although each link has an offer's title.
      $(link).remove();
      url.hash = "";
      return [url.href];
    });
  $("p, div, li, tr, br, h1, h2, h3, h4, h5, h6").after("\u2028");
  const content = $("main, article").length > 0 ? $("main, article").first() : $("body");
  return {
    lines: content.text().split("\u2028").map(collapseSpace).filter(Boolean),
    links: [...new Set(links)],
  };
}
