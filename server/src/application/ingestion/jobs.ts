import { phraseOf } from "@destinos/core";
import { and, eq, inArray, isNull, not } from "drizzle-orm";
import { upsertAll, type Db } from "../../db/queries.ts";
import { jobOffers, jobPages } from "../../db/schema.ts";
import { InputError, reasonOf } from "../../domain/errors.ts";
import { stableId } from "../../domain/ids.ts";
import type { ListedOffer } from "../../sources/jobs/jobsFile.ts";
import { offerKey, type OfferFacts } from "../../sources/jobs/offerText.ts";
import { loadDirectory } from "../catalogue/facts.ts";
import { announceChange } from "../catalogue/rebuild.ts";
import type { Context } from "../ports.ts";
import { crawlOffers, type Crawl, type Fetch } from "./jobCrawl.ts";
import { recordRun } from "./sourceRuns.ts";

function offerId({ sourceUrl, role, city }: OfferFacts): string {
  return stableId("job", sourceUrl, phraseOf(role), phraseOf(city));
}

/** `pageUrl` is null for the operator's own offers, which a mission page never overwrites. */
export async function saveOffers(tx: Db, offers: ListedOffer[], pageUrl: string | null): Promise<void> {
  await announceChange(tx);
  const imported = pageUrl
    ? await tx.select({ id: jobOffers.id }).from(jobOffers).where(isNull(jobOffers.pageUrl))
    : [];
  const rows = new Map(offers.map((offer) => [offerId(offer), { ...offer, id: offerId(offer), pageUrl }]));
  for (const { id } of imported) rows.delete(id);
  await upsertAll(tx, jobOffers, jobOffers.id, [...rows.values()]);
}

/** Stores what a page gave, and closes the offers that are gone from it. Those behind an unread document stay. */
async function savePage(tx: Db, pageUrl: string, { offers, unread }: Crawl): Promise<void> {
  const { id, missionName, role, sourceUrl, deadline } = jobOffers;
  const stored = await tx
    .select({ id, missionName, role, sourceUrl, deadline })
    .from(jobOffers)
    .where(and(eq(jobOffers.pageUrl, pageUrl), not(jobOffers.closed)));
  const found = new Set(offers.map(offerId));
  const missing = stored.filter((offer) => !found.has(offer.id));
  // An unread web page may have led to any of them.
  const inDoubt = missing.filter((offer) =>
    unread.some(({ url, isPdf }) => !isPdf || url === offer.sourceUrl),
  );
  // An offer with a deadline closes on that day, and one without when its mission takes it down.
  const gone = missing.filter((offer) => offer.deadline === null && !inDoubt.includes(offer));
  await tx
    .update(jobOffers)
    .set({ closed: true })
    .where(
      inArray(
        id,
        gone.map((offer) => offer.id),
      ),
    );

  // The notice of an offer whose PDF is unread is not a second offer.
  const kept = new Set(inDoubt.map(offerKey));
  const fresh = offers.filter((offer) => !kept.has(offerKey(offer)));
  await saveOffers(
    tx,
    fresh.map((offer) => ({ ...offer, closed: false })),
    pageUrl,
  );
}

export async function ingestJobs(context: Context, fetch: Fetch): Promise<void> {
  const { db } = context;
  const pages = await db.select().from(jobPages);
  if (pages.length === 0) return;
  await recordRun(context, "jobs", async () => {
    const directory = await loadDirectory(db);
    const faults: string[] = [];
    const skipped: string[] = [];
    let count = 0;
    for (const { url } of pages) {
      try {
        const crawl = await crawlOffers(url, fetch, directory);
        await db.transaction((tx) => savePage(tx, url, crawl));
        count += crawl.offers.length;
        skipped.push(...crawl.unread.map((document) => `not read: ${document.url} (${document.reason})`));
      } catch (error) {
        faults.push(`${url}: ${reasonOf(error)}`);
      }
    }
    if (faults.length > 0) throw new InputError([...faults, ...skipped].join("; "));
    return [`${count} offers on ${pages.length} pages`, ...skipped].join("; ");
  });
}
