import { distinct, groupBy, type Holder } from "@destinos/core";
import type { HolderCorrection } from "../facts.ts";
import type { AnnexRow } from "../gazetteFacts.ts";
import { stableId } from "../ids.ts";
import type { ItemFacts } from "../itemFacts.ts";
import type { Place, Unit } from "../missions.ts";
import { countryName } from "../places.ts";
import { amend, type Problem } from "./amendments.ts";
import { holdersOf, type Movement } from "./holders.ts";
import { identify, postingOf, type KeyedPosting, type PostingData, type PostingRules } from "./postings.ts";
import { joinPosts, type Sighting } from "./posts.ts";
import {
  directoryOf,
  gazetteSighter,
  staffingSightings,
  type GazetteSighting,
  type StaffingList,
} from "./sightings.ts";

export interface CatalogueFacts extends Omit<PostingRules, "staffing"> {
  units: Unit[];
  /** Oldest first. */
  lists: StaffingList[];
  items: ItemFacts[];
  stored: KeyedPosting[];
  links: { gazetteRef: string; postingId: string; linked: boolean }[];
  holderCorrections: ReadonlyMap<string, HolderCorrection>;
}

export interface ItemPlaces {
  places: string[];
  countryIds: string[];
}

export interface AssembledCatalogue {
  postings: KeyedPosting[];
  items: (ItemPlaces & { gazetteRef: string; postingIds: string[] })[];
  holders: Holder[];
  problems: Problem[];
}

function placesOf(places: readonly Place[]): ItemPlaces {
  const withCity = new Set(places.flatMap((place) => (place.city ? place.countryId : [])));
  return {
    places: distinct(
      places.flatMap(
        (place) => place.city ?? (withCity.has(place.countryId) ? [] : countryName(place.countryId)),
      ),
    ),
    countryIds: distinct(places.map((place) => place.countryId)),
  };
}

function movementsOf(
  item: ItemFacts,
  postingAt: (index: number) => PostingData | undefined,
): (Movement & { postingId: string })[] {
  if (!["award", "appointment", "dismissal"].includes(item.nature)) return [];
  const { gazetteRef, publishedOn: on } = item;
  const type = item.nature === "dismissal" ? "dismissed" : "appointed";
  return item.mentions.flatMap(({ name, rowIndex }) => {
    const postingId = postingAt(rowIndex ?? 0)?.id;
    return postingId
      ? [{ id: stableId("holder", gazetteRef, rowIndex ?? 0), postingId, type, name, on, gazetteRef }]
      : [];
  });
}

/** Derives postings, matches and holders from the stored facts, whatever order they arrived in. */
export function assembleCatalogue(facts: CatalogueFacts): AssembledCatalogue {
  const directory = directoryOf(facts.units, facts.lists);
  const { items, touched, problems } = amend(facts.items);
  const sight = gazetteSighter(directory);
  const sighted = items.map((item) => ({ item, sightings: sight(item) }));
  const posts = joinPosts([
    ...facts.lists.flatMap((list) => staffingSightings(list, directory)),
    ...sighted.flatMap(({ sightings }) => sightings),
  ]);

  const newest = facts.lists.at(-1);
  const rules = {
    ...facts,
    staffing: newest ? { asOf: newest.asOf, codes: new Set(newest.rows.map((row) => row.postCode)) } : null,
  };
  // A stored posting that no fact supports any longer stays, inactive, for the favourites that name it.
  const postings = new Map(
    facts.stored.map(({ key, data }) => [data.id, { key, data: { ...data, active: false } }]),
  );
  const postingFor = new Map<Sighting | AnnexRow | string, PostingData>();
  for (const [post, { key, id }] of identify(posts, facts.stored)) {
    const data = postingOf(id, post, rules);
    postings.set(id, { key, data });
    if (data.postCode) postingFor.set(data.postCode, data);
    for (const sighting of post.sightings as GazetteSighting[])
      postingFor.set(sighting, data).set(sighting.row ?? sighting, data);
  }

  const links = groupBy(facts.links, (link) => link.gazetteRef);
  const movements: ReturnType<typeof movementsOf> = [];
  const matchedItems = sighted.map(({ item, sightings }) => {
    const { gazetteRef, document } = item;
    const found = [
      ...sightings,
      ...(touched.get(gazetteRef) ?? []),
      ...(document?.mentionedCodes ?? []),
    ].flatMap((part) => postingFor.get(part) ?? []);
    const matched = new Set(found.map(({ id }) => id));
    for (const { postingId, linked } of links.get(gazetteRef) ?? [])
      matched[linked ? "add" : "delete"](postingId);

    const unjoined = sightings.filter((sighting) => !postingFor.has(sighting));
    const unmatched = unjoined.flatMap(({ label }) => (label ? `no single posting fits ${label}` : []));
    const settled = links.get(gazetteRef)?.filter((link) => link.linked).length ?? 0;
    problems.push(
      ...[...(settled >= unmatched.length ? [] : unmatched), ...(document?.unread ?? [])].map((text) => ({
        gazetteRef,
        text,
      })),
    );
    movements.push(
      ...movementsOf(item, (index) => postingFor.get(sightings[index] as Sighting)).filter(({ postingId }) =>
        matched.has(postingId),
      ),
    );

    const places = [
      ...[...matched].flatMap((id) => postings.get(id)?.data ?? []),
      ...unjoined.flatMap((sighting) => sighting.places),
    ];
    return { gazetteRef, postingIds: [...matched], ...placesOf(places) };
  });

  const holders = [...groupBy(movements, ({ postingId }) => postingId)]
    .flatMap(([postingId, group]) => holdersOf(postingId, group))
    .map((holder) => ({ ...holder, ...facts.holderCorrections.get(holder.id) }));
  return { postings: [...postings.values()], items: matchedItems, holders, problems };
}
