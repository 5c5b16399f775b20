import SearchableMap from "minisearch/SearchableMap";
import { TypedFastBitSet } from "typedfastbitset";
import { remembered } from "../collections.ts";
import { wordsOf } from "../text.ts";
import { stemOf } from "./words.ts";

/** The texts of a row, from the most telling to the least. */
export interface RowTexts {
  /** What the row is called, such as a post's name. */
  name: readonly string[];
  /** What else it shows. */
  shown: readonly string[];
  /** Translations and other spellings. */
  other: readonly string[];
}
type Field = keyof RowTexts;
const FIELDS: Field[] = ["name", "shown", "other"];

/** The positions of the rows that have a word, by field. */
type Entry = Record<Field, number[]>;

/** The rows that a typed word finds. Each tier holds the one before it, and the first is the best. */
export interface WordMatch {
  tiers: TypedFastBitSet[];
  whole: TypedFastBitSet;
  wholeOrStart: TypedFastBitSet;
}

/** Setting bits one by one is slow for a word that more than this share of the rows have, so its sets are kept. */
const COMMON_SHARE = 1 / 128;
/** Short texts such as a city's name come back in many rows, so their entries are kept. */
const SHORT_TEXT = 120;

/** Which rows have which words. Rows are known by their position. */
export class WordIndex {
  private readonly entries = new Map<string, Entry>();
  private readonly byStart = new SearchableMap<Entry>();
  private readonly byStem = new Map<string, Entry[]>();
  private readonly byText = new Map<string, Entry[]>();
  private readonly common = new Map<string, WordMatch>();
  size = 0;

  add(texts: RowTexts): void {
    const position = this.size++;
    for (const field of FIELDS) {
      for (const text of texts[field]) {
        for (const entry of this.entriesOf(text)) {
          const positions = entry[field];
          if (positions[positions.length - 1] !== position) positions.push(position);
        }
      }
    }
    if (this.common.size > 0) this.common.clear();
  }

  private entriesOf(text: string): Entry[] {
    const read = (): Entry[] => wordsOf(text).map((word) => this.entries.get(word) ?? this.newEntry(word));
    return text.length > SHORT_TEXT ? read() : remembered(this.byText, text, read);
  }

  private newEntry(word: string): Entry {
    const entry: Entry = { name: [], shown: [], other: [] };
    this.entries.set(word, entry);
    this.byStart.set(word, entry);
    remembered(this.byStem, stemOf(word), () => []).push(entry);
    return entry;
  }

  /** Whether some row has this word, in any gender or number. */
  has(word: string): boolean {
    return this.byStem.has(stemOf(word));
  }

  hasStart(start: string): boolean {
    return !this.byStart.atPrefix(start).keys().next().done;
  }

  /** Every word that is not a number, the commonest first. */
  words(): string[] {
    const uses = ({ name, shown, other }: Entry): number => name.length + shown.length + other.length;
    return [...this.entries]
      .filter(([word]) => !/\d/.test(word))
      .sort(([, a], [, b]) => uses(b) - uses(a))
      .map(([word]) => word);
  }

  /** A whole word beats the start of one, and a row's name beats its other texts. Callers must not change the sets. */
  match(word: string): WordMatch {
    const kept = this.common.get(word);
    if (kept) return kept;
    const same = this.byStem.get(stemOf(word)) ?? [];
    const longer = [...this.byStart.atPrefix(word).values()].filter((entry) => !same.includes(entry));

    const wholeInName = this.widened(new TypedFastBitSet(), same, "name");
    const whole = this.widened(wholeInName, same, "shown", "other");
    const startInName = this.widened(whole, longer, "name");
    const startShown = this.widened(startInName, longer, "shown");
    const wholeOrStart = this.widened(startShown, longer, "other");
    const match = { tiers: [wholeInName, whole, startInName, startShown], whole, wholeOrStart };
    if (wholeOrStart.size() > this.size * COMMON_SHARE) this.common.set(word, match);
    return match;
  }

  /** The rows whose name has the word, or a word that starts with it. */
  inNames(word: string): TypedFastBitSet {
    const entries = [...(this.byStem.get(stemOf(word)) ?? []), ...this.byStart.atPrefix(word).values()];
    return this.widened(new TypedFastBitSet(), entries, "name");
  }

  /** `rows` and the rows that have one of the entries in one of the fields. */
  private widened(rows: TypedFastBitSet, entries: Entry[], ...fields: Field[]): TypedFastBitSet {
    let wider = rows;
    for (const entry of entries) {
      for (const field of fields) {
        if (entry[field].length === 0) continue;
        if (wider === rows) wider = noRows(this.size).union(rows);
        for (const position of entry[field]) wider.add(position);
      }
    }
    return wider;
  }
}

/** An empty set with room for a list of this size. */
export function noRows(size: number): TypedFastBitSet {
  return TypedFastBitSet.fromWords(new Uint32Array(Math.max(8, (size >> 5) + 1)));
}
