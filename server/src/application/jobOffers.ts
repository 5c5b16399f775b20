import { JobSearch, madridDay, phraseOf, Refusal, type JobOffer, type Results } from "@destinos/core";
import { and, eq, inArray, not, sql, type SQL } from "drizzle-orm";
import { jobOffers } from "../db/schema.ts";
import { missionTypeIn } from "../domain/missions.ts";
import { countryIn } from "../domain/places.ts";
import { keptUntilChange } from "./catalogue/keptUntilChange.ts";
import type { CatalogueSnapshot } from "./catalogue/snapshot.ts";
import type { Context } from "./ports.ts";

/** An offer is open through its deadline day. */
function isOpen({ clock }: Context): SQL {
  return and(
    not(jobOffers.closed),
    sql`coalesce(${jobOffers.deadline} >= ${madridDay(clock.now())}, true)`,
  ) as SQL;
}

function statusOf(context: Context): SQL<JobOffer["status"]> {
  return sql`case when ${isOpen(context)} then 'open' else 'closed' end`;
}

function selectOffers(context: Context) {
  const { id, missionName, city, role, deadline, sourceUrl, body } = jobOffers;
  return context.db
    .select({ id, missionName, city, role, deadline, sourceUrl, body, status: statusOf(context) })
    .from(jobOffers);
}

type OfferHeading = Pick<JobOffer, "id" | "role" | "missionName" | "city" | "status">;

/** Every offer, less its text: open ones first, the soonest deadline leading, then closed ones, the latest leading. */
export const offerHeadings = keptUntilChange(async (context): Promise<OfferHeading[]> => {
  const { id, role, missionName, city, deadline } = jobOffers;
  const open = isOpen(context);
  return context.db
    .select({ id, role, missionName, city, status: statusOf(context) })
    .from(jobOffers)
    .orderBy(sql`${open} desc, case when ${open} then ${deadline} end, ${deadline} desc nulls last, ${id}`);
});

export const searchOfOffers = keptUntilChange(async (context, snapshot): Promise<JobSearch> => {
  const places = snapshot.postingSearch.places();
  const byCity = new Map(places.map((place) => [phraseOf(place.city), place]));
  const rows = (await offerHeadings(context, snapshot)).map((offer) => {
    const place = byCity.get(phraseOf(offer.city));
    const countryId = place?.countryId ?? countryIn(offer.missionName);
    return {
      ...offer,
      city: place?.city ?? offer.city,
      countryId,
      missionType: missionTypeIn(offer.missionName),
    };
  });
  return new JobSearch(rows, places);
});

/** The whole offers, in the headings' order. */
export async function offersOf(context: Context, headings: OfferHeading[]): Promise<JobOffer[]> {
  const ids = headings.map(({ id }) => id);
  const offers = await selectOffers(context).where(inArray(jobOffers.id, ids));
  return offers.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export async function listOffers(
  context: Context,
  snapshot: CatalogueSnapshot,
  {
    q,
    includeExpired,
    limit,
    offset,
  }: { q?: string; includeExpired: boolean; limit: number; offset: number },
): Promise<Results<JobOffer>> {
  const all = await offerHeadings(context, snapshot);
  const found = q?.trim() ? (await searchOfOffers(context, snapshot)).search(q, snapshot.today) : undefined;
  const listed = all.filter(
    ({ id, status }) => (includeExpired || status === "open") && (found?.ids.has(id) ?? true),
  );
  const items = await offersOf(context, listed.slice(offset, offset + limit));
  return { items, total: listed.length, query: found?.query };
}

export async function findOffer(context: Context, id: string): Promise<JobOffer> {
  const [offer] = await selectOffers(context).where(eq(jobOffers.id, id.replaceAll("\0", "")));
  if (!offer) throw new Refusal("not_found", "No such offer.");
  return offer;
}
