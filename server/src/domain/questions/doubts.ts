// Stretches of a question whose words are all known, but which would be answered as some other question.
import {
  fold,
  foldInPlace,
  LINKING_WORDS,
  overlap,
  tokensOf,
  type Criterion,
  type Piece,
  type Span,
} from "@destinos/core";
import type { Cue } from "./cues.ts";

type Found = Span & { meaning: Criterion };

function shareAClause(text: string, a: Span, b: Span): boolean {
  return !/[,.;:¿?!]/.test(text.slice(Math.min(a.end, b.end), Math.max(a.start, b.start)));
}

/** Small talk in a clause that asks for something: the "cubiertos" of "puestos cubiertos en Asia". */
function meaningfulTalk(text: string, cues: Cue[], found: Found[]): Span[] {
  const asksNothing: Cue["names"] = ["chat", "ours", "aside", "moving"];
  const asking = [...found, ...cues.filter(({ names }) => !names.some((name) => asksNothing.includes(name)))];
  const describesAsker = ({ start }: Span): boolean =>
    /\b(soy|i am|i.m) (\w+ ){0,4}$/.test(fold(text.slice(0, start)));
  return cues.filter(
    (cue) =>
      cue.names.includes("smallTalk") &&
      !describesAsker(cue) &&
      asking.some((other) => shareAClause(text, cue, other)),
  );
}

function isOutcome({ meaning }: Found): boolean {
  if (meaning.type === "kind") return meaning.anyOf.includes("resolution");
  return (
    meaning.type === "nature" && !meaning.anyOf.some((one) => one === "appointment" || one === "dismissal")
  );
}

function isCall({ meaning }: Found): boolean {
  if (meaning.type === "kind") return meaning.anyOf.includes("call");
  return meaning.type === "procedure" && meaning.anyOf.includes("concurso");
}

function conditionsAmong(pieces: Piece[]): Found[] {
  return pieces.filter((piece): piece is Found => typeof piece.meaning === "object");
}

/** "¿Se ha resuelto la convocatoria de febrero?" asks for that one call, whose row says what became of it. */
export function dropOutcomeOfNamedCall(text: string, pieces: Piece[]): void {
  const found = conditionsAmong(pieces);
  const isPlural = ({ start, end }: Span): boolean => /^\w+s\b/.test(fold(text.slice(start, end)));
  const isTheOne = ({ start }: Span): boolean =>
    /\b(la|el|del|the) (\w+ ){0,2}$/.test(fold(text.slice(0, start)));
  const calls = found.filter(isCall);
  // An older call's result for the same place must not pass for this one's.
  const asksResult = found.some(
    ({ meaning }) => meaning.type === "nature" && meaning.anyOf.includes("award"),
  );
  const namesOne =
    found.some(({ meaning }) => meaning.type === "reference") ||
    ((asksResult || datesOfDecidedCall(text, found).length > 0) &&
      calls.some(isTheOne) &&
      !calls.some(isPlural));
  if (namesOne) for (const piece of found.filter(isOutcome) as Piece[]) piece.meaning = "idle";
}

/** In "convocatorias de febrero resueltas" the date is the calls', and an outcome is found only by its own. */
function datesOfDecidedCall(text: string, found: Found[]): Span[] {
  if (!found.some(isOutcome)) return [];
  return found.filter((date) => {
    if (date.meaning.type !== "published") return false;
    // English puts it first: "the February call".
    if (found.some((one) => isCall(one) && one.start === date.end + 1)) return true;
    const named = found.findLast((one) => one.end <= date.start && (isCall(one) || isOutcome(one)));
    if (!named || !isCall(named)) return false;
    const isVerb = /^convocad/.test(fold(text.slice(named.start)));
    return isVerb || /^(del?|of|from|publi\w+) |^\d/.test(fold(text.slice(date.start)));
  });
}

/** "¿Está abierto el consulado?" and "when does the embassy close?" ask for opening hours. */
function openingHours(text: string, cues: Cue[], found: Found[]): Span[] {
  const wordsOf = ({ start, end }: Span): string => fold(text.slice(start, end));
  const namesPosts =
    cues.some(
      ({ names }) => names.includes("postings") || names.includes("work") || names.includes("jobs"),
    ) || found.some(({ meaning }) => !["place", "missionType", "state", "published"].includes(meaning.type));
  const isTheMission = (one: Found): boolean =>
    one.meaning.type === "missionType" &&
    !/\b(en|in|at|de|para|for) (\w+ )?$/.test(fold(text.slice(0, one.start)));
  if (namesPosts || !found.some(isTheMission)) return [];
  return [...found, ...cues].filter((one) =>
    /^(abiert.|cerrad.|open|closed?|cuando cierra)$/.test(wordsOf(one)),
  );
}

/** A date after "abiertas" or "plazo" may be a closing date, and it was read as the day of publication. */
function datesOfTerm(text: string, cues: Cue[], found: Found[]): Span[] {
  const states = found.filter(
    ({ meaning }) => meaning.type === "state" && /^(open|closed)$/.test(meaning.anyOf.join()),
  );
  const terms = [...states, ...cues.filter(({ names }) => names.includes("deadline"))];
  return found.filter((date) => {
    const words = fold(text.slice(date.start, date.end));
    if (date.meaning.type !== "published" || words.startsWith("publi")) return false;
    // Search reads "abiertas hoy" as open now.
    if (states.length > 0 && /^(?!hasta|until|antes|before).*\b(hoy|today|est[ae]|this)\b/.test(words))
      return false;
    const named = found.findLast((one) => one.end <= date.start && isCall(one))?.end ?? -1;
    return terms.some(({ end }) => end <= date.start && end > named);
  });
}

const JOINS_PLACES = /^(u|or|and|que|than|to|with|vs|tambien|also|quizas?|maybe|bien|comparad[oa]|compared)$/;
const COMPARES: Cue["names"] = [
  "cost",
  "quality",
  "pay",
  "more",
  "less",
  "high",
  "low",
  "postings",
  "moving",
];

/** Two places are choices only in a list or a comparison, and not in "conozco Perú, ¿qué hay en Chile?". */
function placesApart(text: string, cues: Cue[], pieces: Piece[]): Span[] {
  const places = conditionsAmong(pieces).filter(({ meaning }) => meaning.type === "place");
  const comparing = cues.filter(({ names }) => names.some((name) => COMPARES.includes(name)));
  return places.slice(1).flatMap((place, at) => {
    const between = { start: places[at]?.end ?? 0, end: place.start };
    const start = places[at]?.start ?? 0;
    if (pieces.some(({ meaning, start: from }) => meaning === "not" && from < place.start)) return [];
    const isJoined = tokensOf(text)
      .filter((token) => overlap(token, between) && !comparing.some((cue) => overlap(cue, token)))
      .every(({ word }) => LINKING_WORDS.has(word) || JOINS_PLACES.test(word));
    return isJoined ? [] : { start, end: place.end };
  });
}

/** "Soy jefe de negociado en Madrid" tells of the post that the asker has, which may not be the one wanted. */
function ownPosts(text: string, found: Found[]): Span[] {
  const isOwn = ({ start }: Span): boolean =>
    /\b(soy|trabajo como|estoy de|i am an?|i.m an?) $/.test(fold(text.slice(0, start))) &&
    /^[^,.?¿]* (en|in|at) /.test(text.slice(start).split(/ (y|and) /)[0] ?? "");
  return found.filter((one) => one.meaning.type === "words" && isOwn(one));
}

/** "En la UE" may be its countries, and only the representation "ante la UE" has those words. */
function unionAsPlace(text: string): Span[] {
  const match =
    /\b(en|(fuera|dentro) de|in|outside|within) (la|the) (ue|eu|union europea|european union)\b/.exec(
      foldInPlace(text),
    );
  return match && !/reper|representa/i.test(text)
    ? [{ start: match.index, end: match.index + match[0].length }]
    : [];
}

/** What a question must be refused for. The pieces under its cues are idle by now. */
export function doubtsIn(text: string, cues: Cue[], pieces: Piece[]): Span[] {
  const found = conditionsAmong(pieces);
  return [
    ...cues.filter(({ names }) => names.includes("foreign")),
    ...meaningfulTalk(text, cues, found),
    ...datesOfDecidedCall(text, found),
    ...datesOfTerm(text, cues, found),
    ...placesApart(text, cues, pieces),
    ...ownPosts(text, found),
    ...unionAsPlace(text),
    ...openingHours(text, cues, found),
  ];
}
