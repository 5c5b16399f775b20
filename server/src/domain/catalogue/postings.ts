import {
  PAYMENTS_PER_YEAR,
  phraseOf,
  remembered,
  roundCents,
  toEuros,
  yearOf,
  type Posting,
} from "@destinos/core";
import type { PostingCorrection, StaffingList } from "../facts.ts";
import { stableId } from "../ids.ts";
import type { Mission } from "../missions.ts";
import { cityKey, countryName } from "../places.ts";
import { figuresOf, type Post } from "./posts.ts";

/** A posting without the operator's indemnity, and without what depends on the day. */
export type PostingData = Omit<Posting, "updatedAt" | "openUntil" | "abroadModuleEur" | "abroadMultiplier">;

/** What an earlier derivation stored about a posting, so that its id stays the same. */
export interface KnownPosting {
  key: string;
  postCode: string | null;
}

export interface PostingRules {
  today: string;
  /** The post codes in the newest staffing list of each ministry, and that list's date. */
  newestLists: ReadonlyMap<string, { asOf: string; codes: ReadonlySet<string> }>;
  corrections: ReadonlyMap<string, PostingCorrection>;
}

/** What the gazette and the operator say has happened to a post. */
export interface PostHistory {
  closingDays: string[];
  lastAwardedOn: string | undefined;
}

const STALE_YEARS = 8;

/** A list speaks only for the ministries in it. `lists` are oldest first. */
export function newestListsOf(lists: readonly StaffingList[]): PostingRules["newestLists"] {
  const newest = new Map(
    lists.flatMap((list) => list.ministries.map((ministry) => [ministry, list] as const)),
  );
  return new Map(
    [...newest].map(([ministry, { asOf, rows }]) => {
      const codes = rows.filter((row) => row.ministry === ministry).map((row) => row.postCode);
      return [ministry, { asOf, codes: new Set(codes) }];
    }),
  );
}

/** Whether the post is in its ministry's newest staffing list. If it has left, also the date of that list. */
function listingOf({ sightings }: Post, rules: PostingRules): { isListed: boolean; leftOn?: string } {
  const last = sightings.findLast((sighting) => sighting.source === "staffing");
  const list = rules.newestLists.get(last?.mission?.ministry ?? "");
  if (!list || !last?.postCode) return { isListed: false };
  return list.codes.has(last.postCode) ? { isListed: true } : { isListed: false, leftOn: list.asOf };
}

function isKeptByTheGazette({ sightings }: Post, leftOn: string | undefined, today: string): boolean {
  const lastSeen = sightings.findLast((sighting) => sighting.source === "gazette")?.on ?? "";
  const staleBefore = `${yearOf(today) - STALE_YEARS}${today.slice(4)}`;
  return lastSeen > (leftOn ?? "") && lastSeen >= staleBefore;
}

function vacancyOf(
  { sightings }: Post,
  { lastAwardedOn = "" }: PostHistory,
): Pick<Posting, "vacant" | "vacantAsOf"> {
  const stated = sightings.findLast((sighting) => sighting.vacant !== null);
  if (!stated) return { vacant: null, vacantAsOf: null };
  if (stated.vacant && lastAwardedOn > stated.on) return { vacant: false, vacantAsOf: null };
  return { vacant: stated.vacant, vacantAsOf: stated.on };
}

/** True where the diplomatic corps, whose code is 0001, is the only one named. */
export function isDiplomatsOnly(corps: string): boolean {
  return /^(0001( \d\d)?|1 01|(0001 )?(carrera|c) diplomatica( 0001)?)$/.test(phraseOf(corps));
}

type PlaceFields = Pick<
  Posting,
  | "countryId"
  | "countryNameEs"
  | "countryNameEn"
  | "city"
  | "cityId"
  | "missionType"
  | "missionName"
  | "ministry"
>;
const placeFields = new WeakMap<Mission, PlaceFields>();

function placeFieldsOf(mission: Mission): PlaceFields {
  const { countryId, city, type, name, ministry } = mission;
  return remembered(placeFields, mission, () => ({
    countryId,
    countryNameEs: countryName(countryId),
    countryNameEn: countryName(countryId, "en"),
    city,
    cityId: stableId("city", cityKey(countryId, city)),
    missionType: type,
    missionName: name,
    ministry,
  }));
}

export function postingOf(id: string, post: Post, history: PostHistory, rules: PostingRules): PostingData {
  const { mission } = post;
  const { active, madeOn, ...corrected } = rules.corrections.get(id) ?? {};
  const { yearlyAllowanceCents, ...figures } = { ...figuresOf(post.sightings), ...corrected };
  const { isListed, leftOn } = listingOf(post, rules);
  return {
    id,
    ...placeFieldsOf(mission),
    ...figures,
    ...(isListed ? vacancyOf(post, history) : { vacant: null, vacantAsOf: null }),
    ...(post.isHeadOfMission && { provision: "decree" }),
    ...(madeOn && "yearlyAllowanceCents" in corrected && { figuresSource: "operator", figuresDate: madeOn }),
    diplomatsOnly: figures.corps === null ? null : isDiplomatsOnly(figures.corps),
    closingDays: history.closingDays,
    specificAllowanceEur:
      yearlyAllowanceCents === null ? null : toEuros(roundCents(yearlyAllowanceCents / PAYMENTS_PER_YEAR)),
    active: active ?? (isListed || isKeptByTheGazette(post, leftOn, rules.today)),
  };
}

/** Gives each post the key, and so the id, that it was stored under before, even if it has since gained a code. */
export function identify(
  posts: readonly Post[],
  stored: readonly KnownPosting[],
): Map<Post, { key: string; id: string }> {
  const byCode = new Map<string, string>(
    stored.flatMap(({ key, postCode }) => (postCode ? [[`code:${postCode}`, key] as const] : [])),
  );
  const storedKeys = new Set(stored.map(({ key }) => key));
  const keys = new Map(
    posts.flatMap((post) =>
      post.keys.flatMap((key) => byCode.get(key) ?? []).map((key) => [post, key] as const),
    ),
  );
  const taken = new Set(keys.values());
  return new Map(
    posts.map((post) => {
      const free = post.keys.filter((candidate) => !taken.has(candidate));
      const key =
        keys.get(post) ??
        free.find((candidate) => storedKeys.has(candidate)) ??
        free[0] ??
        `${post.keys[0]}|uncoded`;
      return [post, { key, id: stableId("posting", key) }];
    }),
  );
}
