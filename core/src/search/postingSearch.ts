import type { Posting, PostingFilter, PostingSort } from "../api/postings.ts";
import { remembered } from "../collections.ts";
import { compareText, fold, wordsOf } from "../text.ts";
import { citySpellings, countrySpellings, termSpellings } from "./spellings.ts";
import { facetsOf, pageOf, TextIndex, type Indexed, type Page, type Paging } from "./textIndex.ts";

/** The words that find a posting, and with it the gazette items that name it. */
export function indexedPosting(posting: Posting): Indexed {
  const names = `${posting.missionName} ${posting.postName}`;
  return {
    text: `${posting.city} ${posting.countryNameEs} ${names} ${posting.postCode ?? ""}`,
    spellings: [
      posting.countryNameEn,
      ...countrySpellings(posting.countryId),
      ...citySpellings(posting.city),
      ...wordsOf(names).map(termSpellings),
    ].join(" "),
    facets: [
      `country:${posting.countryId}`,
      `missionType:${posting.missionType}`,
      ...posting.groups.map((group) => `group:${group}`),
    ],
  };
}

export function usesAdvancedFilters(filter: PostingFilter): boolean {
  return Boolean(filter.group ?? filter.levelMin ?? filter.levelMax ?? filter.postName);
}

/** Highest first, with unknown values last. */
const SORT_VALUE: Record<Exclude<PostingSort, "city">, (posting: Posting) => number> = {
  allowance: (posting) => posting.specificAllowanceEur ?? -1,
  level: (posting) => posting.level ?? -1,
};

/** Searches the active postings. */
export class PostingSearch {
  private readonly byCity: Posting[];
  private readonly index: TextIndex;
  private readonly orders = new Map<PostingSort, number[]>();
  private postNames?: TextIndex;

  constructor(postings: readonly Posting[]) {
    this.byCity = postings
      .filter((posting) => posting.active)
      .map((posting) => ({
        posting,
        key: fold(
          `${posting.city}\t${posting.missionName}\t${99 - (posting.level ?? 0)}\t${posting.postName}\t${posting.id}`,
        ),
      }))
      .sort((a, b) => compareText(a.key, b.key))
      .map(({ posting }) => posting);
    this.index = new TextIndex(this.byCity.map(indexedPosting));
  }

  private at(position: number): Posting {
    return this.byCity[position] as Posting;
  }

  private orderBy(sort: keyof typeof SORT_VALUE): number[] {
    const value = SORT_VALUE[sort];
    return remembered(this.orders, sort, () =>
      this.byCity.map((_, position) => position).sort((a, b) => value(this.at(b)) - value(this.at(a))),
    );
  }

  search(filter: PostingFilter & Paging): Page<Posting> {
    const { country, missionType, group, levelMin, levelMax, postName, sort = "city" } = filter;
    const found = this.index.find(filter.q ?? "", facetsOf({ country, missionType, group }));
    if (postName) {
      this.postNames ??= new TextIndex(
        this.byCity.map((posting) => ({
          text: posting.postName,
          spellings: wordsOf(posting.postName).map(termSpellings).join(" "),
          facets: [],
        })),
      );
      found.intersection(this.postNames.find(postName));
    }
    if (levelMin ?? levelMax) {
      for (const position of found.array()) {
        const { level } = this.at(position);
        if (level === null || level < (levelMin ?? level) || level > (levelMax ?? level))
          found.remove(position);
      }
    }
    if (sort === "city") return pageOf(this.byCity, found, filter);

    const { offset = 0, limit = Infinity } = filter;
    const sorted = this.orderBy(sort).filter((position) => found.has(position));
    return {
      items: sorted.slice(offset, offset + limit).map((position) => this.at(position)),
      total: sorted.length,
    };
  }
}
