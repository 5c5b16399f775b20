// Derives postings, gazette items and holders from the stored facts, whatever order they arrived in.
import { distinct, groupBy, remembered, type GazetteItem, type Holder, type LastCall } from "@destinos/core";
import type { AddedHolder, HolderCorrection, StaffingList } from "../facts.ts";
import type { AnnexRow } from "../gazetteFacts.ts";
import { stableId } from "../ids.ts";
import type { Mission, Unit } from "../missions.ts";
import { amend, type Problem } from "./amendments.ts";
import { gazetteItemId, holdersOf, movementsOfAdded, type Movement } from "./holders.ts";
import {
  matchOf,
  placesOf,
  postsAbroadOf,
  problemsOf,
  shownRows,
  type Link,
  type Match,
  type PostingFinder,
} from "./matches.ts";
import {
  identify,
  newestListsOf,
  postingOf,
  type KnownPosting,
  type PostingData,
  type PostingRules,
} from "./postings.ts";
import { joinPosts, type Post, type Sighting } from "./posts.ts";
import { directoryOf, postReader, staffingSightings, type NamedPost } from "./sightings.ts";
import { itemsOf, tieToCalls, type Item, type StoredItem } from "./threads.ts";

export interface CatalogueFacts extends Omit<PostingRules, "newestLists"> {
  units: Unit[];
  /** Oldest first. */
  lists: StaffingList[];
  items: StoredItem[];
  known: KnownPosting[];
  links: Link[];
  /** The closing days that the operator set, by the call's reference. */
  closingCorrections: ReadonlyMap<string, string>;
  addedHolders: AddedHolder[];
  holderCorrections: ReadonlyMap<string, HolderCorrection>;
}

export interface AssembledPosting {
  key: string;
  data: PostingData;
  lastCall: LastCall | null;
}

export interface AssembledItem extends Pick<
  GazetteItem,
  "id" | "places" | "countryIds" | "postsAbroad" | "resolved" | "callId"
> {
  item: Item;
  postingIds: string[];
  shownRows: AnnexRow[];
}

export interface AssembledCatalogue {
  postings: AssembledPosting[];
  items: AssembledItem[];
  holders: Holder[];
  problems: Problem[];
}

function finderOf(ids: ReadonlyMap<Post, { id: string }>, named: Iterable<NamedPost[]>): PostingFinder {
  const byPart = new Map<Sighting | AnnexRow | string, string>();
  const missions = new Map<string, Mission>();
  for (const [{ mission, sightings }, { id }] of ids) {
    missions.set(id, mission);
    for (const sighting of sightings) {
      byPart.set(sighting, id);
      if (sighting.postCode) byPart.set(sighting.postCode, id);
    }
  }
  for (const posts of named) {
    for (const { row, sighting } of posts) {
      const id = byPart.get(sighting);
      if (row && id) byPart.set(row, id);
    }
  }
  return { idOf: (part) => byPart.get(part), missionOf: (id) => missions.get(id) };
}

/** The appointments and dismissals that an item makes and that still stand. */
function movementsOf({ item, posts, postingIds }: Match, itemId: string, finder: PostingFinder): Movement[] {
  if (item.annulled || item.kind === "call" || item.nature === "unfilled") return [];
  const type = item.nature === "dismissal" ? "dismissed" : "appointed";
  return item.mentions.flatMap(({ name, rowIndex }): Movement | [] => {
    const post = posts[rowIndex ?? 0];
    const postingId = post && finder.idOf(post.sighting);
    if (!postingId || !postingIds.includes(postingId) || (post.row && item.withdrawn.includes(post.row)))
      return [];
    const id = stableId("holder", item.gazetteRef, rowIndex ?? 0);
    return { id, postingId, type, name, on: item.publishedOn, sourceResolutionId: itemId };
  });
}

/** The calls that list each posting and were not annulled, oldest first. */
function callsByPosting(matches: readonly Match[]): Map<string, Match[]> {
  const calls = new Map<string, Match[]>();
  for (const match of matches) {
    const { nature, annulled, closingDates } = match.item;
    // A correction keeps a term of its own where it is tied to no call.
    if (annulled || (nature !== "call" && closingDates.length === 0)) continue;
    for (const id of match.postingIds) remembered(calls, id, () => []).push(match);
  }
  return calls;
}

function lastCallOf(
  postingId: string,
  { item, posts }: Match,
  itemId: string,
  finder: PostingFinder,
): LastCall {
  const rows = posts.flatMap(({ row }) => (row && finder.idOf(row) === postingId ? row : []));
  return {
    id: itemId,
    gazetteRef: item.gazetteRef,
    publishedOn: item.publishedOn,
    duties: rows.findLast((row) => row.duties)?.duties ?? null,
    merits: rows.findLast((row) => row.merits)?.merits ?? null,
  };
}

/** The listed items, oldest first, tied to their calls and with every correction applied. */
function amendedItems(facts: CatalogueFacts): { items: Item[]; problems: Problem[] } {
  const all = itemsOf(facts.items);
  tieToCalls(all);
  const problems = amend(all);
  const items = all.filter((item) => !item.isUnlistedTwin);
  for (const item of items) {
    if (item.call?.isUnlistedTwin) item.call = undefined;
    const day = facts.closingCorrections.get(item.gazetteRef);
    if (day) item.closingDates = [{ day, label: null }];
  }
  return { items, problems };
}

export function assembleCatalogue(facts: CatalogueFacts): AssembledCatalogue {
  const { items, problems } = amendedItems(facts);
  const directory = directoryOf(facts.units, facts.lists);
  const readPosts = postReader(directory);
  const named = new Map(items.map((item) => [item, readPosts(item)]));
  const sightings = staffingSightings(facts.lists, directory);
  for (const posts of named.values())
    for (const { location, sighting } of posts)
      if (location.whereabouts !== "spain") sightings.push(sighting);
  const ids = identify(joinPosts(sightings), facts.known);
  const finder = finderOf(ids, named.values());

  const threads = groupBy(items, (item) => item.call);
  const links = groupBy(facts.links, (link) => link.gazetteRef);
  const linksOf = (item: Item): Link[] => links.get(item.gazetteRef) ?? [];
  const itemIds = new Map<Item, string>();
  const idOf = (item: Item): string => remembered(itemIds, item, () => gazetteItemId(item.gazetteRef));
  const matches = items.map((item) => {
    const corrections = (threads.get(item) ?? []).filter(({ kind }) => kind === "call");
    const posts = [item, ...corrections].flatMap((part) => named.get(part) ?? []);
    return matchOf(item, posts, linksOf(item), finder);
  });

  const movements = groupBy(
    [
      ...matches.flatMap((match) => movementsOf(match, idOf(match.item), finder)),
      ...facts.addedHolders.flatMap(movementsOfAdded),
    ],
    (movement) => movement.postingId,
  );
  const calls = callsByPosting(matches);
  const rules = { ...facts, newestLists: newestListsOf(facts.lists) };

  return {
    postings: [...ids].map(([post, { key, id }]) => {
      const own = calls.get(id) ?? [];
      const last = own.at(-1);
      const awards = (movements.get(id) ?? []).filter(({ type }) => type === "appointed");
      const history = {
        closingDays: distinct(own.flatMap(({ item }) => item.closingDates.map(({ day }) => day))).sort(),
        lastAwardedOn: awards
          .map(({ on }) => on)
          .sort()
          .at(-1),
      };
      const lastCall = last ? lastCallOf(id, last, idOf(last.item), finder) : null;
      return { key, data: postingOf(id, post, history, rules), lastCall };
    }),
    items: matches.map((match) => {
      const { item, postingIds } = match;
      const results = (threads.get(item) ?? []).filter(
        ({ nature }) => nature === "award" || nature === "unfilled",
      );
      return {
        item,
        id: idOf(item),
        postingIds,
        shownRows: shownRows(match, finder),
        postsAbroad: postsAbroadOf(match, linksOf(item)),
        resolved: results.some((result) => !result.annulled),
        callId: item.call ? idOf(item.call) : null,
        ...placesOf(match, finder),
      };
    }),
    holders: [...movements]
      .flatMap(([postingId, group]) => holdersOf(postingId, group))
      .map((holder) => ({ ...holder, ...facts.holderCorrections.get(holder.id) })),
    problems: [...problems, ...matches.flatMap((match) => problemsOf(match, linksOf(match.item)))],
  };
}
