// Cuts a question into the conditions that search reads and the cues that the assistant reads.
// Every word must be one or the other, or it is reported as not understood.
import {
  carriesNegation,
  foldInPlace,
  overlap,
  SMALL_WORDS,
  Speller,
  stemOf,
  tokensOf,
  type Piece,
  type Query,
  type Reader,
  type Token,
} from "@destinos/core";
import { readDates } from "../typedDates.ts";
import { EVERYDAY_WORDS, POST_NAMES } from "./chat.ts";
import { CORRECTABLE, CUES, type Cue, type CueName } from "./cues.ts";
import { doubtsIn, dropOutcomeOfNamedCall } from "./doubts.ts";

export interface Reading extends Omit<Query, "locked"> {
  text: string;
  cues: Cue[];
  /** The 3 of "los 3 mejores". */
  top?: number;
}

const cueSpeller = new Speller(CORRECTABLE);
const EVERYDAY_STEMS = new Set(EVERYDAY_WORDS.map((word) => stemOf(foldInPlace(word))));
const POST_STEMS = new Set(POST_NAMES.map((word) => stemOf(foldInPlace(word))));
const NUMBER_WORDS = [
  "cero un dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince".split(" "),
  "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen".split(" "),
];
const KEY_ROWS = "qwertyuiop asdfghjkl zxcvbnm";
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

function areNeighbours([a = "", b = ""]: string): boolean {
  return KEY_ROWS.includes(a + b) || KEY_ROWS.includes(b + a);
}

/** A search box may read "clima" as "Lima", because its user sees the rows. An answer needs to be surer. */
function isLikelySlip(typed: string, read: string): boolean {
  const word = foldInPlace(typed);
  if (EVERYDAY_STEMS.has(stemOf(word))) return false;
  const sorted = (letters: string): string => [...letters].sort().join("");
  if (soundOf(word) === soundOf(read) || sorted(word) === sorted(read)) return true;
  // A far key in a short word makes another word: "cubren" is not "cobren".
  const changed = [...word].flatMap((letter, at) => (letter === read[at] ? [] : [letter + read[at]]));
  if (word.length === read.length && word.length < 8 && !changed.every(areNeighbours)) return false;
  return word[0] === read[0] && (word.length > 5 || /^\p{Lu}\p{Ll}/u.test(typed));
}

/** Keeps the reader's likely corrections, and adds those of misspelt cues. The tokens get the right spelling. */
function settleSlips(text: string, tokens: Token[], cut: ReturnType<Reader["cut"]>): Query["corrections"] {
  return tokens.flatMap((token) => {
    const typed = text.slice(token.start, token.end);
    const piece = cut.pieces.find((one) => overlap(one, token));
    const proposed = cut.corrections.find((correction) => correction.typed === typed)?.read;
    if (numberOf(token.word) !== undefined && !proposed) return [];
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

/** Whether search would start a condition here: at a place, a term, a figure, or a negation that reaches one. */
function startsCondition(text: string, piece: Piece, pieces: Piece[]): boolean {
  if (piece.meaning !== "not") return typeof piece.meaning === "object" && !isWords(piece);
  const next = pieces.find(({ start, meaning }) => start >= piece.end && typeof meaning === "object");
  return next !== undefined && carriesNegation(text.slice(piece.end, next.start));
}

/** The rule that keeps conditions from being lost: no cue takes a word that starts one, unless it is to refuse. */
function mayTake(text: string, cue: Cue, pieces: Piece[]): boolean {
  if (/[,.;?!]/.test(text.slice(cue.start, cue.end))) return false;
  const under = pieces.filter((piece) => overlap(piece, cue));
  const [first] = under;
  if (!first || first.start < cue.start) return false;
  if (cue.names.includes("foreign") && first.end < cue.end) return true;
  if (under.some(({ end }) => end > cue.end)) return false;
  if (under.length === 1 && continuesName(text, first, pieces)) return false;
  // The "menos" of "¿dónde se cobra menos en Asia?" is the order, and does not leave Asia out.
  const isOrder = ({ meaning }: Piece): boolean => meaning === "not" && cue.names.includes("low");
  return under.every((piece) => isOrder(piece) || !startsCondition(text, piece, pieces));
}

/** The longest cue that may be taken at a token. */
function cueAt(text: string, tokens: Token[], at: number, pieces: Piece[]): Cue | undefined {
  const words = tokens.map(({ word }) => word);
  const found = CUES.longestAt(words, at);
  if (!found) return undefined;
  const last = at + found.length - 1;
  const cue = { start: tokens[at]?.start ?? 0, end: tokens[last]?.end ?? 0, names: found.meanings[0] ?? [] };
  return mayTake(text, cue, pieces) ? cue : cueAt(text, tokens.slice(0, last), at, pieces);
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
  const isAskedAbout = /\b(aqui|aca|alli|alla|ahi|here|(go|move|work|live|posts?|postings?) there)\b/.test(
    foldInPlace(text),
  );
  for (const cue of cues.filter(({ names }) => names.includes("aside"))) {
    const next = pieces.find((piece) => piece.start >= cue.end && piece.meaning !== "idle");
    // The asker's own town is seldom one of ours.
    if (next?.meaning === "unknown" && /^ \p{Lu}\p{Ll}+$/u.test(text.slice(cue.end, next.end)))
      next.meaning = "idle";
    if (typeof next?.meaning !== "object" || !["place", "procedure", "kind"].includes(next.meaning.type))
      continue;
    const isNext = tokensOf(text.slice(cue.end, next.start)).every(({ word }) => SMALL_WORDS.has(word));
    if (isNext && !(isAskedAbout && next.meaning.type === "place")) next.meaning = "idle";
  }
}

/** "Nuevas" and "primera" are an order where they are said of the gazette's items. */
function takeItemOrders(text: string, pieces: Piece[]): Cue[] {
  return pieces.flatMap((piece, at): Cue[] => {
    const { start, end } = piece;
    const isOfItems = [pieces[at - 1]?.meaning, pieces[at + 1]?.meaning].some(
      (meaning) => typeof meaning === "object" && ["kind", "nature", "procedure"].includes(meaning.type),
    );
    const word = text.slice(start, end);
    const isFirst = /^(primera?|first)$/i.test(word) && !/\b(clos|cierr|venc)/i.test(text);
    if (!isOfItems || !(isFirst || /^(nuev[oa]s?|new)$/i.test(word))) return [];
    piece.meaning = "idle";
    return [{ start, end, names: isFirst ? ["oldest", "one"] : ["newest"] }];
  });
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

/** A post's name that no row has is still a condition, which nothing meets. */
function readPostNames(tokens: Token[], pieces: Piece[]): void {
  for (const token of tokens.filter(({ word }) => POST_STEMS.has(stemOf(word)))) {
    const piece = pieces.find((one) => overlap(one, token));
    if (piece?.meaning === "unknown") piece.meaning = { type: "words", anyOf: [[token.word]], whole: true };
  }
}

export function readWords(typed: string, reader: Reader, today: string): Reading {
  const text = typed
    .normalize("NFC")
    .replace(/\s+/g, " ")
    .replace(/\b(?:do|does|is|are)n['’]t\b/gi, "not");
  const ownWords = (word: string): boolean => CUES.words.has(word) || POST_STEMS.has(stemOf(word));
  const cut = reader.cut(text, { today, whole: true, readDates, ownWords });
  const tokens = tokensOf(text);
  readPostNames(tokens, cut.pieces);
  const corrections = settleSlips(text, tokens, cut);
  const orders = takeItemOrders(text, cut.pieces);
  const others = tokens.filter((token) => !orders.some((order) => overlap(order, token)));
  const cues = [...takeCues(text, others, cut.pieces), ...orders];
  dropAsides(text, cues, cut.pieces);
  dropOutcomeOfNamedCall(text, cut.pieces);
  const top = takeTop(text, cues, cut.pieces);
  const { conditions, unknown } = reader.join(text, cut.pieces, true);
  unknown.push(...doubtsIn(text, cues, cut.pieces).map(({ start, end }) => text.slice(start, end)));
  return { text, cues, top, conditions, corrections, unknown };
}

export function cuesNamed({ cues }: Reading, ...wanted: CueName[]): Cue[] {
  return cues.filter(({ names }) => names.some((name) => wanted.includes(name)));
}

export function hasCue(reading: Reading, ...wanted: CueName[]): boolean {
  return cuesNamed(reading, ...wanted).length > 0;
}
