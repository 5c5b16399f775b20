import { remembered } from "../collections.ts";
import { wordsOf } from "../text.ts";
import { cityNames, countryNames } from "./places.ts";
import type { Condition, Query } from "./query.ts";
import { termSpellings } from "./spellings.ts";
import { stemOf, tokensOf, type Span, type Token } from "./words.ts";

const MISSION_WORDS = {
  embassy: "embajada|embassy",
  consulate: "consulado|consulate",
  permanent_representation: "representación permanente|permanent representation",
};

interface Marked {
  /** Typed words, which may be the start of a word. */
  words: string[];
  /** Names, which are marked only whole. */
  phrases: string[][];
}

function namesIn(condition: Condition): string[] {
  switch (condition.type) {
    case "place":
      return [
        condition.text,
        ...condition.anyOf.flatMap(({ city, countryId }) =>
          city ? cityNames(city) : countryNames(countryId ?? ""),
        ),
      ];
    case "missionType":
      return condition.anyOf.flatMap((type) => MISSION_WORDS[type].split("|"));
    case "words":
      return [];
    default:
      return [condition.text];
  }
}

const markedByQuery = new WeakMap<Query, Marked>();

function markedBy(query: Query): Marked {
  return remembered(markedByQuery, query, () => {
    const wanted = query.conditions.filter(({ negated }) => !negated);
    return {
      words: wanted.flatMap((condition) => (condition.type === "words" ? condition.anyOf.flat() : [])),
      phrases: wanted.flatMap(namesIn).map(wordsOf),
    };
  });
}

function isFoundBy(typed: string, word: string): boolean {
  const forms = [word, ...wordsOf(termSpellings(word))];
  return forms.some((form) => form.startsWith(typed) || stemOf(form) === stemOf(typed));
}

/** The stretches of a text that a query matched, in order and apart from one another. */
export function matchedSpans(text: string, query: Query | undefined): Span[] {
  if (!query) return [];
  const { words, phrases } = markedBy(query);
  const tokens = tokensOf(text);
  const spans: Span[] = [];
  for (let at = 0; at < tokens.length;) {
    const { word, start } = tokens[at] as Token;
    const named = phrases.filter((phrase) =>
      phrase.every((part, index) => tokens[at + index]?.word === part),
    );
    const isTyped = words.some((typed) => isFoundBy(typed, word));
    const length = Math.max(isTyped ? 1 : 0, ...named.map((phrase) => phrase.length));
    if (length > 0) spans.push({ start, end: (tokens[at + length - 1] as Token).end });
    at += Math.max(length, 1);
  }
  return spans;
}
