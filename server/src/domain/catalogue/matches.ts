// Which postings and places each gazette item is about.
import { distinct, FOREIGN_MINISTRY } from "@destinos/core";
import type { AnnexRow } from "../gazetteFacts.ts";
import type { Mission, Place } from "../missions.ts";
import { countryName } from "../places.ts";
import type { Problem } from "./amendments.ts";
import type { Sighting } from "./posts.ts";
import type { NamedPost } from "./sightings.ts";
import { isAmendment, type Item } from "./threads.ts";

/** The operator's word that an item is, or is not, about a posting. */
export interface Link {
  gazetteRef: string;
  postingId: string;
  linked: boolean;
}

/** Finds the posting that a sighting, an annex row or a post code belongs to. */
export interface PostingFinder {
  idOf(part: Sighting | AnnexRow | string): string | undefined;
  missionOf(postingId: string): Mission | undefined;
}

export interface Match {
  item: Item;
  /** The posts that it names and still stands by. A call's include those that its corrections add. */
  posts: NamedPost[];
  postingIds: string[];
  /** Its posts abroad that are no single posting. */
  unmatched: NamedPost[];
}

/** `posts` are the item's own, followed for a call by those of its corrections. */
export function matchOf(
  item: Item,
  posts: NamedPost[],
  links: readonly Link[],
  finder: PostingFinder,
): Match {
  const idsOf = (parts: readonly (Sighting | AnnexRow | string)[]): string[] =>
    parts.flatMap((part) => finder.idOf(part) ?? []);
  // A post dropped from a call is no longer on offer. An award that was taken back still belongs to its history.
  const dropped = item.nature === "call" && !item.annulled ? item.withdrawn : [];
  const standing = posts.filter(({ row }) => !row || !dropped.includes(row));

  const matched = new Set(
    idsOf([
      ...standing.map(({ sighting }) => sighting),
      ...item.touched,
      ...(item.document?.mentionedCodes ?? []),
    ]),
  );
  for (const id of idsOf(dropped)) matched.delete(id);
  for (const { postingId, linked } of links) {
    if (linked) matched.add(postingId);
    else matched.delete(postingId);
  }
  const unmatched = standing.filter(
    ({ location, sighting }) => location.whereabouts === "abroad" && !finder.idOf(sighting),
  );
  return { item, posts: standing, postingIds: [...matched], unmatched };
}

/** Each link that the operator adds settles one unmatched row. */
export function problemsOf({ item, unmatched }: Match, links: readonly Link[]): Problem[] {
  const { gazetteRef, office, document } = item;
  const open = unmatched.filter((post) => post.needsPosting && post.sighting.gazetteRef === gazetteRef);
  const isSettled = links.filter((link) => link.linked).length >= open.length;
  const labels = (isSettled ? [] : open).map(({ row }) =>
    row ? [row.unit, row.locality, row.postName, row.postCode].filter(Boolean).join(" / ") : office,
  );
  const texts = [...labels.map((label) => `no single posting fits ${label}`), ...(document?.problems ?? [])];
  return texts.map((text) => ({ gazetteRef, text }));
}

/** The cities of its posts, and a country's name where no city of it is known. */
export function placesOf(match: Match, finder: PostingFinder): { places: string[]; countryIds: string[] } {
  const places: Place[] = [
    ...match.postingIds.flatMap((id) => finder.missionOf(id) ?? []),
    ...match.unmatched.flatMap(({ location }) => location.places),
  ];
  const withCity = new Set(places.flatMap((place) => (place.city ? place.countryId : [])));
  const names = places.flatMap(
    ({ city, countryId }) => city ?? (withCity.has(countryId) ? [] : countryName(countryId)),
  );
  return { places: distinct(names), countryIds: distinct(places.map((place) => place.countryId)) };
}

/** Null where none was found but the item may still have some. */
export function postsAbroadOf({ item, postingIds, unmatched }: Match, links: readonly Link[]): number | null {
  const settled = links.filter((link) => link.linked).length;
  const count = postingIds.length + Math.max(0, unmatched.length - settled);
  if (count > 0) return count;
  const rowsRead = isAmendment(item) ? item.rows.length + item.touched.length : item.rows.length;
  return item.reading === "whole" && rowsRead > 0 ? 0 : null;
}

/** The rows that an item's summary and search words show: posts abroad first, and another ministry's alone. */
export function shownRows({ item, posts }: Match, finder: PostingFinder): AnnexRow[] {
  const abroad: AnnexRow[] = [];
  const home: AnnexRow[] = [];
  for (const { row, location, sighting } of posts)
    if (row) (location.whereabouts === "abroad" || finder.idOf(sighting) ? abroad : home).push(row);
  return item.ministry === FOREIGN_MINISTRY ? [...abroad, ...home] : abroad;
}
