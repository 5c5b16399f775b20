import { phraseOf } from "@destinos/core";
import { and, eq, isNull, notInArray } from "drizzle-orm";
import { upsertAll, type Db } from "../../db/queries.ts";
import { jobOffers, jobPages } from "../../db/schema.ts";
import { InputError, reasonOf } from "../../domain/errors.ts";
import { stableId } from "../../domain/ids.ts";
import type { MissionDirectory } from "../../domain/missions.ts";
import type { ListedOffer } from "../../sources/jobs/jobsFile.ts";
import { parseMissionPage } from "../../sources/jobs/missionPage.ts";
import { parseOffer, type OfferFacts } from "../../sources/jobs/offerText.ts";
import { pdfPages, plainLines } from "../../sources/pdfText.ts";
import { loadDirectory } from "../catalogue/rebuild.ts";
import type { Context } from "../ports.ts";
import type { Sources } from "./ports.ts";
import { recordRun } from "./sourceRuns.ts";

type Fetch = NonNullable<Sources["missionPage"]>;
const MAX_DOCUMENTS_PER_PAGE = 40;

function offerId({ sourceUrl, role, city }: OfferFacts): string {
  return stableId("job", sourceUrl, phraseOf(role), phraseOf(city));
}

/** `pageUrl` is null for the operator's own offers, which a mission page never overwrites. */
export async function saveOffers(tx: Db, offers: ListedOffer[], pageUrl: string | null): Promise<void> {
  const imported = pageUrl
    ? await tx.select({ id: jobOffers.id }).from(jobOffers).where(isNull(jobOffers.pageUrl))
    : [];
  const rows = new Map(offers.map((offer) => [offerId(offer), { ...offer, id: offerId(offer), pageUrl }]));
  for (const { id } of imported) rows.delete(id);
  await upsertAll(tx, jobOffers, jobOffers.id, [...rows.values()]);
}

/** The offers on a page, in the documents that it links, and in the documents that those link. */
async function offersFrom(pageUrl: string, fetch: Fetch, directory: MissionDirectory): Promise<OfferFacts[]> {
  const offers = new Map<string, OfferFacts>();
  const queue = new Map([[pageUrl, 0]]);
  for (const [url, depth] of queue) {
    const bytes = await fetch(url);
    if (!bytes && depth === 0) throw new Error("the page is missing");
    if (!bytes) continue;
    const isPdf = /\.pdf$/i.test(new URL(url).pathname);
    const { lines, links } = isPdf
      ? { lines: (await pdfPages(bytes)).flatMap(plainLines), links: [] }
      : parseMissionPage(bytes.toString(), url);
    for (const link of depth < 2 ? links : [])
      if (!queue.has(link) && queue.size < MAX_DOCUMENTS_PER_PAGE) queue.set(link, depth + 1);
    const offer = parseOffer(lines, url, directory);
    if (!offer) continue;
    // A notice and the PDF that it links are one offer: keep the fuller text and any stated deadline.
    const key = phraseOf(`${offer.missionName} ${offer.role}`);
    const twin = offers.get(key);
    if (twin?.deadline && offer.deadline && twin.deadline !== offer.deadline)
      offers.set(`${key} ${url}`, offer);
    else
      offers.set(key, {
        ...(twin && twin.body.length > offer.body.length ? twin : offer),
        deadline: offer.deadline ?? twin?.deadline ?? null,
      });
  }
  return [...offers.values()];
}

export async function ingestJobs(context: Context, fetch: Fetch): Promise<void> {
  const { db } = context;
  const pages = await db.select().from(jobPages);
  if (pages.length === 0) return;
  await recordRun(context, "jobs", async () => {
    const directory = await loadDirectory(db);
    const faults: string[] = [];
    let count = 0;
    for (const { url } of pages) {
      try {
        const offers = await offersFrom(url, fetch, directory);
        await db.transaction(async (tx) => {
          // An offer with no stated deadline closes when its mission takes it down.
          await tx
            .update(jobOffers)
            .set({ closed: true })
            .where(
              and(
                eq(jobOffers.pageUrl, url),
                isNull(jobOffers.deadline),
                notInArray(jobOffers.id, offers.map(offerId)),
              ),
            );
          await saveOffers(
            tx,
            offers.map((offer) => ({ ...offer, closed: false })),
            url,
          );
        });
        count += offers.length;
      } catch (error) {
        faults.push(`${url}: ${reasonOf(error)}`);
      }
    }
    if (faults.length > 0) throw new InputError(faults.join("; "));
    return `${count} offers on ${pages.length} pages`;
  });
}
