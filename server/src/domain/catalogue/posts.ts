import {
  compareText,
  distinct,
  FOREIGN_MINISTRY,
  groupBy,
  onlyOne,
  remembered,
  type Posting,
} from "@destinos/core";
import type { PostAccess, PostFigures } from "../facts.ts";
import type { Mission } from "../missions.ts";
import { DEPUTY_POST, HEAD_POST, postNameKey } from "../names.ts";

/** One source's statement about one post. */
export interface Sighting extends PostFigures, PostAccess {
  mission: Mission | undefined;
  /** Only the staffing lists say. */
  vacant: boolean | null;
  source: Posting["figuresSource"];
  on: string;
  gazetteRef?: string;
}

/** The sightings that are one post, oldest first. */
export interface Post {
  /** Every key that this post may be stored under. The first gives a new posting its id. */
  keys: string[];
  mission: Mission;
  sightings: Sighting[];
  isHeadOfMission?: true;
}

function oldestFirst(sightings: Sighting[]): Sighting[] {
  // On one day the staffing list wins, being the register itself. The sort is stable for the rest.
  return sightings.sort(
    (a, b) => compareText(a.on, b.on) || +(a.source === "staffing") - +(b.source === "staffing"),
  );
}

/**
 * Joins sightings into posts: by post code first, then by mission and post name.
 * A sighting with no mission, or one that fits several posts, is in none of them.
 */
export function joinPosts(sightings: readonly Sighting[]): Post[] {
  const nameKeys = new Map<string, string>();
  const nameKey = (mission: Mission, name: string): string =>
    `${mission.key}|${remembered(nameKeys, name, () => postNameKey(name))}`;

  const posts: Post[] = [];
  for (const [code, group] of groupBy(
    sightings.filter((sighting) => sighting.postCode),
    (sighting) => sighting.postCode,
  )) {
    oldestFirst(group);
    const { mission } =
      group.findLast((sighting) => sighting.mission && !sighting.mission.unlisted) ??
      group.findLast((sighting) => sighting.mission) ??
      {};
    if (mission) posts.push({ keys: [`code:${code}`], mission, sightings: group });
  }

  const namesakes = groupBy(posts, (post) => nameKey(post.mission, post.sightings.at(-1)?.postName ?? ""));
  for (const [key, group] of namesakes) {
    // A head of mission has the same id whether a decree or the staffing list came first.
    const fromDecrees = [HEAD_POST, DEPUTY_POST].some((name) => key.endsWith(`|${name}`));
    onlyOne(group)?.keys[fromDecrees ? "unshift" : "push"](key);
  }

  const uncoded = sightings.filter(
    (sighting): sighting is Sighting & { mission: Mission } =>
      !sighting.postCode && Boolean(sighting.mission),
  );
  for (const [key, group] of groupBy(uncoded, (sighting) => nameKey(sighting.mission, sighting.postName))) {
    // Two rows of one annex with one name are twin posts, and no row says which of them it is.
    const annexes = group.flatMap((sighting) => sighting.gazetteRef ?? []);
    if (distinct(annexes).length < annexes.length) continue;
    const known = namesakes.get(key);
    if (known) onlyOne(known)?.sightings.push(...group);
    else if (group[0]) posts.push({ keys: [key], mission: group[0].mission, sightings: group });
  }
  for (const post of posts) {
    const name = oldestFirst(post.sightings).findLast((sighting) => sighting.postName)?.postName ?? "";
    if (post.mission.ministry === FOREIGN_MINISTRY && nameKey(post.mission, name).endsWith(`|${HEAD_POST}`))
      post.isHeadOfMission = true;
  }
  return posts;
}

type Figures = PostFigures & PostAccess & Pick<Posting, "figuresSource" | "figuresDate">;

/** The newest known value of each field. An unknown value never replaces a known one. */
export function figuresOf(sightings: readonly Sighting[]): Figures {
  const newest = (known: (sighting: Sighting) => unknown): Sighting | undefined => sightings.findLast(known);
  const priced = newest((sighting) => sighting.yearlyAllowanceCents);
  const dated = priced ?? (sightings.at(-1) as Sighting);
  return {
    postName: newest((sighting) => sighting.postName)?.postName ?? "",
    postCode: newest((sighting) => sighting.postCode)?.postCode ?? null,
    level: newest((sighting) => sighting.level)?.level ?? null,
    groups: newest((sighting) => sighting.groups.length)?.groups ?? [],
    provision: newest((sighting) => sighting.provision)?.provision ?? null,
    corps: newest((sighting) => sighting.corps)?.corps ?? null,
    yearlyAllowanceCents: priced?.yearlyAllowanceCents ?? null,
    figuresSource: dated.source,
    figuresDate: dated.on,
  };
}
