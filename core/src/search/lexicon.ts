import SearchableMap from "minisearch/SearchableMap";
import { remembered } from "../collections.ts";
import { LINKING_WORDS, wordsOf } from "../text.ts";

/** Phrases and what they mean. A phrase is also known without its linking words, and without its spaces. */
export class Lexicon<Meaning> {
  /** Every word of every phrase. */
  readonly words = new Set<string>();
  private readonly meanings = new Map<string, Meaning[]>();
  private readonly tree = new SearchableMap<Meaning[]>();
  /** The first words of longer phrases: "san" and "san juan" for "San Juan de Puerto Rico". */
  private readonly openings = new Set<string>();

  /** `keyOf` gives the form in which two words are compared. */
  constructor(private readonly keyOf: (word: string) => string = (word) => word) {}

  add(phrase: string, meaning: Meaning): void {
    const words = wordsOf(phrase);
    const telling = words.filter((word) => !LINKING_WORDS.has(word));
    this.addExactly(phrase, meaning);
    // Without its article, "La Paz" would be any "paz".
    if (telling.length > 1) this.addForm(telling, meaning);
    if (words.length > 1) this.addForm([words.join("")], meaning);
  }

  /** Adds a phrase that is known only as it is written. */
  addExactly(phrase: string, meaning: Meaning): void {
    const words = wordsOf(phrase);
    for (const word of words) this.words.add(word);
    this.addForm(words, meaning);
  }

  private addForm(words: string[], meaning: Meaning): void {
    const keys = words.map(this.keyOf);
    for (let count = 1; count < keys.length; count++) this.openings.add(keys.slice(0, count).join(" "));
    const meanings = remembered(this.meanings, keys.join(" "), () => []);
    if (!meanings.includes(meaning)) meanings.push(meaning);
    this.tree.set(words.join(" "), meanings);
  }

  /** The longest phrase that starts at a word, so that "Guinea Ecuatorial" is not "Guinea". */
  longestAt(words: readonly string[], at: number): { length: number; meanings: Meaning[] } | undefined {
    let found;
    let key = "";
    for (let length = 1; at + length <= words.length; length++) {
      key += (length > 1 ? " " : "") + this.keyOf(words[at + length - 1] ?? "");
      const meanings = this.meanings.get(key);
      if (meanings) found = { length, meanings };
      if (!this.openings.has(key)) break;
    }
    return found;
  }

  /** The meanings of the phrases that start with these words, the last of which may be unfinished. */
  startingWith(words: readonly string[]): Meaning[] {
    if (words.length > 1 && !this.openings.has(words.slice(0, -1).map(this.keyOf).join(" "))) return [];
    return [...new Set([...this.tree.atPrefix(words.join(" ")).values()].flat())];
  }
}
