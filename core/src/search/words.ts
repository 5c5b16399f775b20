// Words as search compares them.
import { fold, LINKING_WORDS, wordsOf } from "../text.ts";

export interface Span {
  start: number;
  end: number;
}

export function overlap(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

/** A folded word, and where it stands in its text. */
export interface Token extends Span {
  word: string;
}

/** Folds a text letter by letter, so that a position in the result is the same position in the text. */
export function foldInPlace(text: string): string {
  return text
    .replace(/[\u0080-\uffff]/g, (letter) => {
      const folded = fold(letter);
      return folded.length === 1 ? folded : letter;
    })
    .toLowerCase();
}

export function tokensOf(text: string): Token[] {
  const folded = foldInPlace(text);
  const pattern = /[a-z0-9\u0370-\u1fff\u3040-\ud7ff]+/g;
  const tokens: Token[] = [];
  for (let match; (match = pattern.exec(folded));)
    tokens.push({ word: match[0], start: match.index, end: pattern.lastIndex });
  return tokens;
}

/** A word without its ending of gender or number: "embajadoras" and "embajador" have one stem. */
export function stemOf(word: string): string {
  const singular = word.length > 3 && word.endsWith("s") ? word.slice(0, -1) : word;
  return singular.length > 3 && "aeo".includes(singular.slice(-1)) ? singular.slice(0, -1) : singular;
}

/** A text's words less its linking words, unless it has no others. */
export function tellingWordsOf(text: string): string[] {
  const words = wordsOf(text);
  const telling = words.filter((word) => !LINKING_WORDS.has(word));
  return telling.length > 0 ? telling : words;
}

/** A word with its likely plural and feminine forms. */
export function formsOf(word: string): string[] {
  if (!/[aeo]$/.test(word)) return [word, `${word}es`, `${word}s`];
  const feminine = word.replace(/o$/, "a");
  return [word, `${word}s`, feminine, `${feminine}s`];
}
