// Cuts a question into the conditions that search reads and the cues that the assistant reads.
// Every word must be one or the other, or it is reported as not understood.
import {
  foldInPlace,
  overlap,
  SMALL_WORDS,
  Speller,
  stemOf,
  tokensOf,
  type Piece,
  type Query,
  type Reader,
  type Span,
  type Token,
} from "@destinos/core";
import { readDates } from "../typedDates.ts";
import { EVERYDAY_WORDS } from "./chat.ts";
import { CORRECTABLE, CUES, type CueName } from "./cues.ts";

export interface Cue extends Span {
  names: CueName[];
  /** The number before it, as in "tres trienios". */
  count?: number;
}

export interface Reading extends Omit<Query, "locked"> {
  text: string;
  cues: Cue[];
  /** The 3 of "los 3 mejores". */
  top?: number;
}

const cueSpeller = new Speller(CORRECTABLE);
const EVERYDAY_STEMS = new Set(EVERYDAY_WORDS.map((word) => stemOf(foldInPlace(word))));
const NUMBER_WORDS = [
  "cero un dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince".split(" "),
  "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen".split(" "),
];
const COUNTED: CueName[] = ["triennia", "children", "service", "years"];
const RANKING: CueName[] = ["high", "low", "more", "less", "newest", "oldest"];

function numberOf(word = ""): number | undefined {
  if (/^\d\d?$/.test(word)) return Number(word);
  return NUMBER_WORDS.map((words) => words.indexOf(word === "una" ? "un" : word)).find((at) => at >= 0);
}

/** Equal for spellings that sound alike in Spanish. */
function soundOf(word: string): string {
  const sounds = word
    .replace(/h/g, "")
    .replace(/v/g, "b")
    .replace(/ll/g, "y")
    .replace(/z|c(?=[ei])/g, "s");
  return sounds.replace(/qu|c/g, "k").replace(/(.)\1/g, "$1");
}

/** A search box may read "clima" as "Lima", because its user sees the rows. An answer needs to be surer. */
function isLikelySlip(typed: string, read: string): boolean {
  const word = foldInPlace(typed);
  if (EVERYDAY_STEMS.has(stemOf(word))) return false;
  const sorted = (letters: string): string => [...letters].sort().join("");
  if (soundOf(word) === soundOf(read) || sorted(word) === sorted(read)) return true;
  return word[0] === read[0] && (word.length > 5 || /^\p{Lu}\p{Ll}/u.test(typed));
}

/** Keeps the reader's likely corrections, and adds those of misspelt cues. The tokens get the right spelling. */
function settleSlips(text: string, tokens: Token[], cut: ReturnType<Reader["cut"]>): Query["corrections"] {
  return tokens.flatMap((token) => {
    const typed = text.slice(token.start, token.end);
    const piece = cut.pieces.find((one) => overlap(one, token));
    const proposed = cut.corrections.find((correction) => correction.typed === typed)?.read;
    if (!piece || CUES.words.has(token.word) || (!proposed && piece.meaning !== "unknown")) return [];
    const read = [proposed, cueSpeller.correct(token.word)].find((word) => word && isLikelySlip(typed, word));
    if (read !== proposed) piece.meaning = "unknown";
    if (!read) return [];
    token.word = read;
    return { typed, read };
  });
}

function isWords({ meaning }: Piece): boolean {
  return typeof meaning === "object" && meaning.type === "words";
}

/** Whether a row's word goes on from another, as "trabajo" does in "Consejería de Trabajo". */
function continuesName(text: string, piece: Piece, pieces: Piece[]): boolean {
  const before = pieces.findLast((other) => other.end <= piece.start && other.meaning !== "idle");
  return Boolean(
    isWords(piece) && before && isWords(before) && /^ (del? )?$/i.test(text.slice(before.end, piece.start)),
  );
}

/** The longest cue at a token. A place, a term or a figure beats a cue that is no longer than it. */
function cueAt(text: string, tokens: Token[], at: number, pieces: Piece[]): Cue | undefined {
  const words = tokens.map(({ word }) => word);
  for (let found; (found = CUES.longestAt(words, at)); words.length = at + found.length - 1) {
    const span = { start: tokens[at]?.start ?? 0, end: tokens[at + found.length - 1]?.end ?? 0 };
    const under = pieces.filter((piece) => overlap(piece, span));
    const [only] = under.length === 1 ? under : [];
    const cutsPiece = under.some(({ start, end }) => start < span.start || end > span.end);
    const isCondition =
      typeof only?.meaning === "object" && (!isWords(only) || continuesName(text, only, pieces));
    const spansSentences = /[,.;?!]/.test(text.slice(span.start, span.end));
    if (!cutsPiece && !isCondition && !spansSentences) return { ...span, names: found.meanings[0] ?? [] };
  }
  return undefined;
}

/** Finds the cues, and makes the pieces under them idle. */
function takeCues(text: string, tokens: Token[], pieces: Piece[]): Cue[] {
  const cues: Cue[] = [];
  for (const [at, token] of tokens.entries()) {
    if (token.start < (cues.at(-1)?.end ?? 0)) continue;
    const cue = cueAt(text, tokens, at, pieces);
    if (!cue) continue;
    if (cue.names.some((name) => COUNTED.includes(name))) {
      const before = tokens[at - 1];
      const isFree = pieces.some(({ start, end }) => start === before?.start && end === before.end);
      cue.count = isFree ? numberOf(before?.word) : undefined;
      // "Destinos para ir con niños" is a condition, and one that we cannot know.
      if (!before || cue.count === undefined)
        cue.names = cue.names.includes("years") ? ["chat"] : ["foreign"];
      else cue.start = before.start;
    }
    for (const piece of pieces) if (overlap(piece, cue)) piece.meaning = "idle";
    cues.push(cue);
  }
  return cues;
}

/** Drops Rabat from "estoy en Rabat, ¿qué hay en Lima?", and the concurso from "de cara al concurso". */
function dropAsides(text: string, cues: Cue[], pieces: Piece[]): void {
  const isAskedAbout = /\b(aqui|aca|here)\b/.test(foldInPlace(text));
  for (const cue of cues.filter(({ names }) => names.includes("aside"))) {
    const next = pieces.find((piece) => piece.start >= cue.end && piece.meaning !== "idle");
    if (typeof next?.meaning !== "object" || !["place", "procedure", "kind"].includes(next.meaning.type))
      continue;
    const isNext = tokensOf(text.slice(cue.end, next.start)).every(({ word }) => SMALL_WORDS.has(word));
    if (isNext && !(isAskedAbout && next.meaning.type === "place")) next.meaning = "idle";
  }
}

/** Takes the number out of "los 3 mejor pagados" and "top 5". */
function takeTop(text: string, cues: Cue[], pieces: Piece[]): number | undefined {
  if (!cues.some(({ names }) => names.some((name) => RANKING.includes(name)))) return undefined;
  for (const piece of pieces.filter((one) => one.meaning === "unknown" || isWords(one))) {
    const number = numberOf(foldInPlace(text.slice(piece.start, piece.end)));
    if (
      !number ||
      !/(^|\b(los|las|top|the|ultim[oa]s|dame|dime|me) )$/.test(foldInPlace(text.slice(0, piece.start)))
    )
      continue;
    piece.meaning = "idle";
    return number;
  }
  return undefined;
}

export function readWords(typed: string, reader: Reader, today: string): Reading {
  const text = typed
    .normalize("NFC")
    .replace(/\s+/g, " ")
    .replace(/\b(?:do|does|is|are)n['’]t\b/gi, "not");
  const cut = reader.cut(text, { today, whole: true, readDates, ownWords: (word) => CUES.words.has(word) });
  const tokens = tokensOf(text);
  const corrections = settleSlips(text, tokens, cut);
  const cues = takeCues(text, tokens, cut.pieces);
  dropAsides(text, cues, cut.pieces);
  const top = takeTop(text, cues, cut.pieces);
  const { conditions, unknown } = reader.join(text, cut.pieces, true);
  const foreign = cues.filter(({ names }) => names.includes("foreign"));
  unknown.push(...foreign.map(({ start, end }) => text.slice(start, end)));
  return { text, cues, top, conditions, corrections, unknown };
}

export function cuesNamed({ cues }: Reading, ...wanted: CueName[]): Cue[] {
  return cues.filter(({ names }) => names.some((name) => wanted.includes(name)));
}

export function hasCue(reading: Reading, ...wanted: CueName[]): boolean {
  return cuesNamed(reading, ...wanted).length > 0;
}
