import {
  FOREIGN_MINISTRY,
  PAYMENTS_PER_YEAR,
  roundCents,
  toEuros,
  yearOf,
  type Posting,
} from "@destinos/core";
import type { PostingCorrection } from "../facts.ts";
import { stableId } from "../ids.ts";
import { cityKey, countryName } from "../places.ts";
import { figuresOf, type Post, type Sighting } from "./posts.ts";

export type PostingData = Omit<Posting, "updatedAt" | "openUntil">;

export interface KeyedPosting {
  key: string;
  data: PostingData;
}

export interface PostingRules {
  today: string;
  /** The newest staffing list, if any. */
  staffing: { asOf: string; codes: Set<string> } | null;
  corrections: ReadonlyMap<string, PostingCorrection>;
  /** Monthly cents, by posting id or city key. */
  modules: ReadonlyMap<string, number>;
}

const STALE_YEARS = 8;

function isActive(
  sightings: readonly Sighting[],
  postCode: string | null,
  { staffing, today }: PostingRules,
): boolean {
  if (postCode && staffing?.codes.has(postCode)) return true;
  const lastSeen = sightings.findLast((sighting) => sighting.source === "gazette")?.on ?? "";
  const leftTheList =
    staffing && lastSeen <= staffing.asOf && sightings.some((sighting) => sighting.source === "staffing");
  return !leftTheList && lastSeen >= `${yearOf(today) - STALE_YEARS}${today.slice(4)}`;
}

export function postingOf(id: string, { mission, sightings }: Post, rules: PostingRules): PostingData {
  const { active, madeOn, ...corrected } = rules.corrections.get(id) ?? {};
  const { yearlyAllowanceCents, ...figures } = { ...figuresOf(sightings), ...corrected };
  const city = cityKey(mission.countryId, mission.city);
  const module = rules.modules.get(id) ?? rules.modules.get(city);
  return {
    id,
    countryId: mission.countryId,
    countryNameEs: countryName(mission.countryId),
    countryNameEn: countryName(mission.countryId, "en"),
    city: mission.city,
    cityId: stableId("city", city),
    missionType: mission.type,
    missionName: mission.name,
    ...figures,
    ministry: FOREIGN_MINISTRY,
    vacant: null,
    vacantAsOf: null,
    provision: null,
    diplomatsOnly: null,
    corps: null,
    closingDays: [],
    ...(madeOn && "yearlyAllowanceCents" in corrected && { figuresSource: "operator", figuresDate: madeOn }),
    specificAllowanceEur:
      yearlyAllowanceCents === null ? null : toEuros(roundCents(yearlyAllowanceCents / PAYMENTS_PER_YEAR)),
    abroadModuleEur: module === undefined ? null : toEuros(module),
    active: active ?? isActive(sightings, figures.postCode, rules),
  };
}

/** Gives each post the key, and so the id, that it was stored under before, even if it has since gained a code. */
export function identify(
  posts: readonly Post[],
  stored: readonly KeyedPosting[],
): Map<Post, { key: string; id: string }> {
  const byCode = new Map<string, string>(
    stored.flatMap(({ key, data }) => (data.postCode ? [[`code:${data.postCode}`, key] as const] : [])),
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
