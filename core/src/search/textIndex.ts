import SearchableMap from "minisearch/SearchableMap";
import { TypedFastBitSet } from "typedfastbitset";
import { remembered } from "../collections.ts";
import { LINKING_WORDS, wordsOf } from "../text.ts";

export interface Indexed {
  /** Words found by any prefix. */
  text: string;
  /** Other spellings, which give way when the query is a word of the data: "roma" is not "Romania". */
  spellings: string;
  /** Exact values to filter by, such as "country:MA". */
  facets: string[];
}

export interface Page<T> {
  items: T[];
  total: number;
}

export interface Paging {
  limit?: number;
  offset?: number;
}

const COMMON_SHARE = 1 / 128;

/** The positions of the documents that have each word. */
class Terms {
  readonly exact = new Map<string, number[]>();
  private readonly tree = new SearchableMap<number[]>();

  add(text: string, position: number): void {
    for (const word of wordsOf(text)) {
      let list = this.exact.get(word);
      if (!list) {
        this.exact.set(word, (list = []));
        this.tree.set(word, list);
      }
      if (list[list.length - 1] !== position) list.push(position);
    }
  }

  startingWith(prefix: string): number[][] {
    return [...this.tree.atPrefix(prefix).values()];
  }
}

/**
 * A prefix tree of words over documents numbered by position. A query is an intersection of bit
 * sets, so results come in the order that the documents were given, with no scoring or sorting.
 */
export class TextIndex {
  private readonly text = new Terms();
  private readonly spellings = new Terms();
  private readonly facets = new Map<string, TypedFastBitSet>();
  /** The bit sets of prefixes that many documents have, which are slow to set one bit at a time. */
  private readonly common = new Map<string, TypedFastBitSet>();
  private size = 0;

  constructor(documents: readonly Indexed[] = []) {
    for (const document of documents) this.add(document);
  }

  add({ text, spellings, facets }: Indexed): void {
    const position = this.size++;
    this.text.add(text, position);
    this.spellings.add(spellings, position);
    for (const facet of facets) remembered(this.facets, facet, () => new TypedFastBitSet()).add(position);
    this.common.clear();
  }

  private withPrefix(word: string): TypedFastBitSet {
    const known = this.common.get(word);
    if (known) return known;
    const spelled = this.text.exact.has(word)
      ? [this.spellings.exact.get(word) ?? []]
      : this.spellings.startingWith(word);
    const found = new TypedFastBitSet();
    found.resize(this.size);
    for (const list of this.text.startingWith(word).concat(spelled))
      for (const position of list) found.add(position);
    if (found.size() > this.size * COMMON_SHARE) this.common.set(word, found);
    return found;
  }

  /** A word that starts nothing is tried again without a plural ending or leading zeros. */
  private withWord(word: string): TypedFastBitSet {
    let found = this.withPrefix(word);
    for (const ending of [/(.{3})s$/, /(.{3})i?es$/, /^0+(\d)/]) {
      if (found.isEmpty() && ending.test(word)) found = this.withPrefix(word.replace(ending, "$1"));
    }
    return found;
  }

  /** The positions of the documents that have every word of the query, in any order, and every facet. */
  find(query: string, facets: readonly string[] = []): TypedFastBitSet {
    const words = wordsOf(query);
    const telling = words.filter((word) => !LINKING_WORDS.has(word));
    const found = new TypedFastBitSet();
    found.addRange(0, this.size);
    for (const word of new Set(telling.length > 0 ? telling : words)) found.intersection(this.withWord(word));
    for (const facet of facets) found.intersection(this.facets.get(facet) ?? new TypedFastBitSet());
    return found;
  }
}

/** One page of the documents at the found positions. */
export function pageOf<T>(
  documents: readonly T[],
  found: TypedFastBitSet,
  { limit = Infinity, offset = 0 }: Paging,
): Page<T> {
  const items: T[] = [];
  let seen = 0;
  for (const position of found) {
    if (items.length >= limit) break;
    if (seen++ >= offset) items.push(documents[position] as T);
  }
  return { items, total: found.size() };
}

/** The facets of a filter's set values: `{ country: "MA" }` gives "country:MA". */
export function facetsOf(values: Record<string, string | undefined>): string[] {
  return Object.entries(values).flatMap(([name, value]) => (value ? [`${name}:${value}`] : []));
}
