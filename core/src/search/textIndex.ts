import SearchableMap from "minisearch/SearchableMap";
import { TypedFastBitSet } from "typedfastbitset";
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

type Terms = SearchableMap<number[]>;

/**
 * A prefix tree of words over documents numbered by position. A query is an intersection of bit
 * sets, so results come in the order that the documents were given, with no scoring or sorting.
 */
export class TextIndex {
  private readonly text: Terms = new SearchableMap();
  private readonly spellings: Terms = new SearchableMap();
  private readonly facets = new Map<string, TypedFastBitSet>();
  /** The bit sets of words that many documents have, which are slow to set one bit at a time. */
  private readonly dense = new Map<number[], TypedFastBitSet>();
  private readonly size: number;

  constructor(documents: readonly Indexed[]) {
    this.size = documents.length;
    this.fill(
      this.text,
      documents.map((document) => document.text),
    );
    this.fill(
      this.spellings,
      documents.map((document) => document.spellings),
    );
    documents.forEach((document, position) => {
      for (const facet of document.facets) {
        this.facets.set(facet, this.facets.get(facet) ?? new TypedFastBitSet());
        this.facets.get(facet)?.add(position);
      }
    });
  }

  private fill(terms: Terms, texts: string[]): void {
    const positions = new Map<string, number[]>();
    texts.forEach((text, position) => {
      for (const word of wordsOf(text)) {
        const list = positions.get(word);
        if (!list) positions.set(word, [position]);
        else if (list[list.length - 1] !== position) list.push(position);
      }
    });
    for (const [word, list] of positions) {
      terms.set(word, list);
      if (list.length > this.size / 32) this.dense.set(list, new TypedFastBitSet(list));
    }
  }

  private withPrefix(word: string): TypedFastBitSet {
    const lists = [...this.text.atPrefix(word).values()];
    if (this.text.has(word)) lists.push(this.spellings.get(word) ?? []);
    else lists.push(...this.spellings.atPrefix(word).values());

    const found = new TypedFastBitSet();
    found.resize(this.size);
    for (const list of lists) {
      const bits = this.dense.get(list);
      if (bits) found.union(bits);
      else for (const position of list) found.add(position);
    }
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
