// Follows a mission's page to its offers.
import { MIMEType } from "node:util";
import { reasonOf } from "../../domain/errors.ts";
import type { MissionDirectory } from "../../domain/missions.ts";
import { isOutagePage, parseMissionPage } from "../../sources/jobs/missionPage.ts";
import { offerKey, offersInPdf, offersOnPage, type OfferFacts } from "../../sources/jobs/offerText.ts";
import { pdfPages, plainLines } from "../../sources/pdfText.ts";
import type { Sources, WebDocument } from "./ports.ts";

export type Fetch = NonNullable<Sources["missionPage"]>;

export interface Crawl {
  offers: OfferFacts[];
  /** The linked documents that could not be read this time. */
  unread: { url: string; isPdf: boolean; reason: string }[];
}

const MAX_DOCUMENTS = 40;
/** From a home page to its job page, a notice and the notice's PDF. */
const MAX_DEPTH = 3;

function isPdfAddress(url: string): boolean {
  return /\.pdf$/i.test(new URL(url).pathname);
}

async function readDocument(
  url: string,
  { bytes, contentType, url: finalUrl }: WebDocument,
  directory: MissionDirectory,
): Promise<{ offers: OfferFacts[]; links: string[] }> {
  const type = new MIMEType(contentType ?? "text/html");
  if (isPdfAddress(url) || type.subtype === "pdf")
    return { offers: offersInPdf((await pdfPages(bytes)).flatMap(plainLines), url, directory), links: [] };
  const page = parseMissionPage(bytes, finalUrl, type.params.get("charset") ?? undefined);
  const offers = offersOnPage(page.lines, url, directory);
  if (offers.length === 0 && isOutagePage(page))
    throw new Error("the site shows a notice in place of the page");
  return { offers, links: page.links };
}

/** A notice and the PDF that it links are one offer: keep the fuller text and any stated deadline. */
function withoutTwins(all: OfferFacts[]): OfferFacts[] {
  const offers = new Map<string, OfferFacts>();
  for (const offer of all) {
    const key = offerKey(offer);
    const twin = offers.get(key);
    if (twin?.deadline && offer.deadline && twin.deadline !== offer.deadline) {
      offers.set(`${key} ${offer.sourceUrl}`, offer);
      continue;
    }
    const fuller = twin && twin.body.length > offer.body.length ? twin : offer;
    offers.set(key, { ...fuller, deadline: offer.deadline ?? twin?.deadline ?? null });
  }
  return [...offers.values()];
}

/** Throws if the page itself cannot be read. */
export async function crawlOffers(
  pageUrl: string,
  fetch: Fetch,
  directory: MissionDirectory,
): Promise<Crawl> {
  const found: OfferFacts[] = [];
  const unread: Crawl["unread"] = [];
  const queue = new Map([[pageUrl, 0]]);
  for (const [url, depth] of queue) {
    try {
      const document = await fetch(url);
      if (!document && depth === 0) throw new Error("the page is missing");
      if (!document) continue;
      const { offers, links } = await readDocument(url, document, directory);
      found.push(...offers);
      for (const link of depth < MAX_DEPTH ? links : [])
        if (!queue.has(link) && queue.size < MAX_DOCUMENTS) queue.set(link, depth + 1);
    } catch (error) {
      if (depth === 0) throw error;
      unread.push({ url, isPdf: isPdfAddress(url), reason: reasonOf(error) });
    }
  }
  return { offers: withoutTwins(found), unread };
}
