// The one reader of typed words. It corrects slips, cuts the text into pieces (a figure, a place,
// a term of the trade or a word of some row), and has grammar.ts join them into conditions.
import { LINKING_WORDS } from "../text.ts";
import { joinPieces, type Piece } from "./grammar.ts";
import type { Lexicon } from "./lexicon.ts";
import { widestOf, type Gazetteer } from "./places.ts";
import { quantitiesIn, type Found } from "./quantities.ts";
import type { Area, Criterion, Query } from "./query.ts";
import { Speller } from "./slips.ts";
import { NEGATIONS, SMALL_WORDS, type Term } from "./vocabulary.ts";
import type { WordIndex } from "./wordIndex.ts";
import { foldInPlace, formsOf, overlap, tokensOf, type Span, type Token } from "./words.ts";

/** Finds the dates in a folded text. The server has one; the phone does without, and reads only years. */
export type DateReader = (folded: string, today: string) => Found[];

export interface ReadOptions {
  /** The day in Madrid. */
  today: string;
  /** A finished sentence, such as a question: no word is the start of a longer one, and no place has namesakes. */
  whole?: boolean;
  /** Folded words that the caller understands itself, so they are not slips. */
  ownWords?(word: string): boolean;
  readDates?: DateReader;
}

/** What a reader must know of its list. */
export interface Subject {
  words: WordIndex;
  places: Gazetteer;
  terms: Lexicon<Term>;
  /** Whether the list can apply such a condition. If not, its words are read as plain words. */
  accepts(criterion: Criterion): boolean;
  /** Whether two words stand together in a person's name. */
  isName?(first: string, second: string): boolean;
}

/** "UN" and "US" in capitals are not the small words "un" and "us". */
const ACRONYMS = new Set(["UN", "US"]);

/** "afri" is on its way to Africa, although a row of South Africa has a word that starts so. */
const START_OF_CONTINENT = /^(afri|afric|amer|ameri|americ|euro|europ)$/;

/** People leave the word "nivel" out: "un 26", "puestos de 24". */
const BARE_LEVEL = /^(un|de) (1[4-9]|2\d|30)$/;

/** Terms are matched by their stems, but "en plazas" is not "en plazo", nor "calle" a call. */
const LOOK_ALIKES = /^((en|fuera( de)?) plazas?|calles?|\w+ libros?)$/;

interface Phrase {
  length: number;
  meaning: Term;
}

function levelOf(level: number): Criterion {
  return { type: "level", anyOf: [{ min: level, max: level }] };
}

/** Words between quotation marks are finished, so "cónsul" is not the start of "consulado". */
function isQuoted(text: string, at: number): boolean {
  return text.slice(0, at).split(/["“”«»]/).length % 2 === 0;
}

export class Reader {
  private speller?: Speller;

  constructor(private readonly subject: Subject) {}

  read(typed: string, options: ReadOptions): Query {
    const text = typed.normalize("NFC");
    const { pieces, corrections } = this.cut(text, options);
    const { conditions, unknown } = this.join(text, pieces, options.whole);
    return { conditions, locked: [], corrections, unknown };
  }

  /** The second half of reading. The assistant takes its own phrases out of the pieces before it. */
  join(text: string, pieces: Piece[], whole = false): Pick<Query, "conditions" | "unknown"> {
    return joinPieces(text, pieces, this.subject.words, whole);
  }

  /** The first half of reading. Each word of the text is in one piece. */
  cut(text: string, options: ReadOptions): { pieces: Piece[]; corrections: Query["corrections"] } {
    const folded = foldInPlace(text);
    const all = tokensOf(text);
    const figures = quantitiesIn(folded, options.readDates?.(folded, options.today) ?? []).filter(
      (figure) => this.subject.accepts(figure.criterion) && !this.isInName(all, figure),
    );
    const tokens = all.filter((token) => !figures.some((figure) => overlap(token, figure)));
    const corrections = this.correct(text, tokens, options);
    const pieces: Piece[] = figures.map(({ start, end, criterion }) => ({ start, end, meaning: criterion }));
    pieces.push(...this.piecesOf(text, tokens, options, figures.length > 0));
    pieces.sort((a, b) => a.start - b.start);
    return { pieces, corrections };
  }

  /** Reads every word as a word of some row, as when a title is pasted. */
  readPlainly(text: string, options: Pick<ReadOptions, "whole"> = {}): Query {
    const tokens = tokensOf(text);
    const corrections = this.correct(text, tokens, options);
    const words = tokens.map(({ word }) => word).filter((word) => !SMALL_WORDS.has(word));
    const whole = options.whole ?? false;
    const condition = { type: "words" as const, anyOf: [words], whole, text, start: 0, end: text.length };
    return { conditions: [condition], locked: [], corrections, unknown: [] };
  }

  /** In "Santiago Cabanas" and "Antonio March", the place and the month are part of a person's name. */
  private isInName(tokens: Token[], span: Span): boolean {
    const { isName } = this.subject;
    if (!isName) return false;
    const telling = tokens.filter(({ word }) => !LINKING_WORDS.has(word));
    return telling.some((token, at) => {
      const next = telling[at + 1];
      return next && overlap(token, span) !== overlap(next, span) && isName(token.word, next.word);
    });
  }

  private isRowWord(word: string, whole = false): boolean {
    const { words } = this.subject;
    return words.has(word) || (!whole && words.hasStart(word));
  }

  /** Replaces each word that matches nothing by the nearest known one, and lists the changes. */
  private correct(text: string, tokens: Token[], options: Omit<ReadOptions, "today">): Query["corrections"] {
    const { words, places, terms } = this.subject;
    const corrections: Query["corrections"] = [];
    for (const token of tokens) {
      const { word } = token;
      // Codes are stored without their leading zeros.
      if (word.startsWith("0") && !this.isRowWord(word)) token.word = word.replace(/^0+(?=\d)/, "");
      if (SMALL_WORDS.has(word) || NEGATIONS.has(word) || options.ownWords?.(word)) continue;
      if (places.names.words.has(word) || terms.words.has(word) || this.isRowWord(word, options.whole))
        continue;
      const unfinished = !options.whole && token === tokens.at(-1);
      if (places.names.longestAt([word], 0) ?? terms.longestAt([word], 0)) continue;
      if (unfinished && this.completion([word])) continue;

      this.speller ??= new Speller([
        ...words.words(),
        ...[...terms.words].flatMap(formsOf),
        ...places.names.words,
        ...SMALL_WORDS,
      ]);
      const read = this.speller.correct(word, unfinished);
      if (!read) continue;
      token.word = read;
      corrections.push({ typed: text.slice(token.start, token.end), read });
    }
    return corrections;
  }

  private piecesOf(text: string, tokens: Token[], options: ReadOptions, hasFigures: boolean): Piece[] {
    const words = tokens.map(({ word }) => word);
    const isSmall = ({ word, start, end }: Token): boolean =>
      SMALL_WORDS.has(word) && !ACRONYMS.has(text.slice(start, end));
    const pieces: Piece[] = [];
    for (let at = 0; at < tokens.length;) {
      const token = tokens[at] as Token;
      const { word, start } = token;
      const whole = options.whole === true || isQuoted(text, start);
      const phrase = this.phraseAt(words, at, whole);
      if (phrase && (phrase.length > 1 || !isSmall(token))) {
        const end = tokens[at + phrase.length - 1]?.end ?? start;
        if (!this.isInName(tokens, { start, end })) {
          pieces.push({ start, end, meaning: phrase.meaning });
          at += phrase.length;
          continue;
        }
      }
      at++;
      // While typing, "par" and "para" both lead to Paraguay, and "sin" to Singapur.
      const mayBeStart = !whole && at === tokens.length && this.subject.words.hasStart(word);
      const isAllTyped = !hasFigures && tokens.length === 1;
      let meaning: Piece["meaning"];
      // Many posts have their level in their name, as in "Auxiliar N14", and a search box finds them by it.
      if (/^n\d\d$/.test(word) && (whole || !this.isRowWord(word))) meaning = levelOf(Number(word.slice(1)));
      else if (options.whole && BARE_LEVEL.test(`${words[at - 2]} ${word}`)) meaning = levelOf(Number(word));
      else if (NEGATIONS.has(word) && !mayBeStart) meaning = "not";
      else if (isSmall(token) && !(mayBeStart && isAllTyped)) meaning = "idle";
      else if (options.whole && this.isFalseFriend(word, pieces)) meaning = "unknown";
      else if (this.isRowWord(word, whole)) meaning = { type: "words", anyOf: [[word]], whole };
      else meaning = "unknown";
      pieces.push({ start, end: token.end, meaning });
    }
    return pieces;
  }

  /** "Plazas nuevas" are not the posts in Nueva York, but "Naciones Unidas" is an office's name. */
  private isFalseFriend(word: string, before: Piece[]): boolean {
    const { places, words } = this.subject;
    // Nor is "antes" the plural of "ante".
    if (word.endsWith("s") && LINKING_WORDS.has(word.slice(0, -1))) return true;
    const previous = before.at(-1)?.meaning;
    if (typeof previous === "object" && previous.type === "words") return false;
    return places.hasWord(word) && (words.match(word).tiers[0]?.isEmpty() ?? true);
  }

  /** The longest place or term that starts at a word. */
  private phraseAt(words: string[], at: number, whole: boolean): Phrase | undefined {
    const place = this.placeAt(words, at, whole);
    const found = this.subject.terms.longestAt(words, at);
    const meaning = found?.meanings[0];
    const isTerm =
      found &&
      meaning &&
      this.accepts(meaning) &&
      !LOOK_ALIKES.test(words.slice(at, at + found.length).join(" "));
    const term = isTerm ? { length: found.length, meaning } : undefined;
    const phrase = term && term.length >= (place?.length ?? 0) ? term : place;

    const left = words.length - at;
    if (whole || phrase?.length === left) return phrase;
    const word = words[at] ?? "";
    if (left === 1 && this.isRowWord(word) && !START_OF_CONTINENT.test(word)) return undefined;
    const completed = this.completion(words.slice(at));
    return completed ? { length: left, meaning: completed } : phrase;
  }

  private accepts(term: Term): boolean {
    return typeof term === "string" || this.subject.accepts(term);
  }

  private placeAt(words: string[], at: number, whole: boolean): Phrase | undefined {
    const { places } = this.subject;
    const found = places.names.longestAt(words, at);
    if (!found) return undefined;
    const named = words.slice(at, at + found.length);
    const anyOf = widestOf(found.meanings);
    const namesakes = whole || anyOf[0]?.region ? [] : places.namesakesOf(named.join(" "));
    const meaning: Criterion =
      namesakes.length > 0 ? { type: "place", anyOf, namesakes } : { type: "place", anyOf };
    return { length: found.length, meaning };
  }

  /** What the last words typed are on their way to: "america lat", "latinoam" or "adjudic". */
  private completion(words: string[]): Criterion | undefined {
    if (words.length > 1 && SMALL_WORDS.has(words.at(-1) ?? "")) return undefined;
    const areas: Area[] = this.subject.places.names.startingWith(words);
    if (areas.length > 0) return { type: "place", anyOf: areas };
    // "oficina c" may be on its way to a row's words as well as to a term.
    if (words.length > 1 && words.every((word) => this.isRowWord(word))) return undefined;
    return this.subject.terms
      .startingWith(words)
      .find((term): term is Criterion => typeof term !== "string" && this.subject.accepts(term));
  }
}
