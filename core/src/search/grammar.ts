// Joins the pieces of a typed text into conditions: "A2 o C1" is one with two alternatives,
// "jefe de visados" is one with two words, and "excepto" negates what follows it.
import { GAZETTE_NATURES } from "../api/gazette.ts";
import { LINKING_WORDS, wordsOf } from "../text.ts";
import type { Area, Condition, Criterion, Query } from "./query.ts";
import { regionsOf } from "./regions.ts";
import type { WordIndex } from "./wordIndex.ts";
import type { Span } from "./words.ts";

export interface Piece extends Span {
  meaning: Criterion | "not" | "idle" | "unknown";
}

/** What stands between two conditions. A comma or a slash is a `list`. */
type Link = "or" | "and" | "list" | "none";

function linkIn(between: string): Link {
  const words = wordsOf(between);
  if (words.some((word) => /^(o|u|or|ni|nor)$/.test(word))) return "or";
  if (words.some((word) => /^(y|e|and)$/.test(word))) return "and";
  return /[,;/]/.test(between) ? "list" : "none";
}

function liesIn({ city, countryId }: Area, wider: Area): boolean {
  if (!countryId || wider.city) return false;
  return wider.region ? regionsOf(countryId).includes(wider.region) : !!city && wider.countryId === countryId;
}

/** Whether the second is another choice for the first, rather than something more that a row must meet. */
function isAlternative(first: Criterion, second: Criterion, link: Link): boolean {
  if (link === "or") return true;
  if (first.type === "place" && second.type === "place") {
    // "Roma, Italia" is one place.
    const isNested = first.anyOf.some((a) => second.anyOf.some((b) => liesIn(a, b) || liesIn(b, a)));
    return link === "and" || (link === "list" && !isNested);
  }
  // "vacantes y abiertas" asks for both, and so does "desde 2023 y hasta 2024".
  if (first.type === "state") return false;
  const isOpenRange = (value: unknown): boolean =>
    typeof value === "object" && value !== null && Object.values(value).filter(Boolean).length < 2;
  return ![...first.anyOf, ...second.anyOf].some(isOpenRange);
}

type Words = Extract<Criterion, { type: "words" }>;

/** "Económica y Comercial" is one name, but no row has both of "cónsules y cancilleres". */
function joinWords(first: Words, second: Words, link: Link, index: WordIndex): Words["anyOf"] | undefined {
  const last = first.anyOf.at(-1) ?? [];
  const next = second.anyOf[0] ?? [];
  const shareARow = (): boolean =>
    index.match(last.at(-1) ?? "").wholeOrStart.intersects(index.match(next[0] ?? "").wholeOrStart);
  if (link === "or" || (link !== "none" && !shareARow())) return [...first.anyOf, ...second.anyOf];
  if (first.whole !== second.whole || second.anyOf.length > 1) return undefined;
  return [...first.anyOf.slice(0, -1), [...last, ...next]];
}

/** A kind of item as its natures, so that "convocatorias y nombramientos" can be one condition. */
function asNatures(criterion: Criterion): Criterion {
  if (criterion.type !== "kind") return criterion;
  const anyOf = GAZETTE_NATURES.filter((nature) =>
    criterion.anyOf.includes(nature === "call" ? "call" : "resolution"),
  );
  return { type: "nature", anyOf };
}

/** The two as one, or undefined where they stay apart. */
function joined(first: Criterion, second: Criterion, link: Link, index: WordIndex): Criterion | undefined {
  if (first.type === "words" && second.type === "words") {
    const anyOf = joinWords(first, second, link, index);
    return anyOf && { ...first, anyOf };
  }
  const [a, b] =
    first.type === second.type || link === "none" ? [first, second] : [asNatures(first), asNatures(second)];
  if (a.type !== b.type || !isAlternative(a, b, link)) return undefined;
  return { ...a, anyOf: [...a.anyOf, ...b.anyOf] } as Criterion;
}

const THE_PRESENT = /^(?!publi).*\b(hoy|today|esta semana|este mes|this week|this month)$/i;

/** In "abiertas hoy" and "open this week", the date says when they are open, not when they were published. */
function withoutIdleToday(conditions: Condition[]): Condition[] {
  if (!conditions.some(({ type }) => type === "state")) return conditions;
  return conditions.filter(({ type, text }) => type !== "published" || !THE_PRESENT.test(text));
}

/** "Convocatoria anulada" asks for the annulment, since no item is both. */
function withoutDecidedCall(conditions: Condition[]): Condition[] {
  const isDecision = (one: Condition): boolean =>
    one.type === "nature" && !one.negated && !one.anyOf.includes("call");
  if (!conditions.some(isDecision)) return conditions;
  return conditions.filter((one) => one.type !== "kind" || one.negated || one.anyOf.includes("resolution"));
}

/** All that may stand between a negation and what it negates: "no quiero ir a África", but not "no sé si Lima". */
const NEGATED_THROUGH = new Set(
  `a al de del el la los las en para que me nos se sea sean ser este esten estar estan es son soy somos un una
  quiero queremos interesa interesan gusta gustaria ir irme irnos vivir trabajar puesto puestos plaza plazas destino
  destinos ni grupo subgrupo group nada reservado reservados reservada reservadas por
  the an in at to for of by be want like go live work interested post posts posting postings`.split(/\s+/),
);

/** Whether a negation reaches a condition across these words. */
export function carriesNegation(between: string): boolean {
  return !/[,.;:?!]/.test(between) && wordsOf(between).every((word) => NEGATED_THROUGH.has(word));
}

/** Whether a negated list goes on, as in "ni Lima ni Quito", and does not turn, as in "no Lima, prefiero Quito". */
function continuesList(between: string): boolean {
  return wordsOf(between).every((word) => LINKING_WORDS.has(word) || /^(ni|nor|u|or|and)$/.test(word));
}

function conditionOf(
  criterion: Criterion,
  text: string,
  start: number,
  end: number,
  negated = false,
): Condition {
  // Spreading objects of so many shapes was the slowest step of a search.
  const condition: Condition = Object.assign({}, criterion, { text: text.slice(start, end), start, end });
  if (negated) condition.negated = true;
  return condition;
}

/** "Abiertos al grupo C1" and "open to non-diplomats" say who may hold a post, not that a call is open. */
function saysWhoMayHold(text: string, pieces: Piece[], at: number): boolean {
  const { start, meaning } = pieces[at] as Piece;
  if (typeof meaning === "string" || meaning.type !== "state") return false;
  const next = pieces.slice(at + 1).find((piece) => piece.meaning !== "idle");
  if (!next || !/^(plazas? )?(abiert[oa]s? al?|open to) (?!d[ií]a|appl)/i.test(text.slice(start)))
    return false;
  return typeof next.meaning === "string" || next.meaning.type === "group" || next.meaning.type === "level";
}

export function joinPieces(
  text: string,
  pieces: Piece[],
  index: WordIndex,
  whole: boolean,
): Pick<Query, "conditions" | "unknown"> {
  const conditions: Condition[] = [];
  const unknown: string[] = [];
  let negation: Span | undefined;

  for (const [at, { meaning, start, end }] of pieces.entries()) {
    if (meaning === "not") negation ??= { start, end };
    if (meaning === "unknown") unknown.push(text.slice(start, end));
    if (typeof meaning === "string" || saysWhoMayHold(text, pieces, at)) continue;

    const previous = conditions.at(-1);
    const between = previous ? text.slice(previous.end, start) : "";
    const link = linkIn(between);
    if (whole && negation && !carriesNegation(text.slice(negation.end, start)))
      unknown.push(text.slice(negation.start, end));
    // "Asia excepto China" is two conditions, and "ni Lima ni Quito" is one.
    const mayJoin = previous && (negation ? previous.negated : !previous.negated || continuesList(between));
    const both = mayJoin ? joined(previous, meaning, link, index) : undefined;
    if (previous && both) {
      conditions[conditions.length - 1] = conditionOf(both, text, previous.start, end, previous.negated);
    } else {
      // No condition can say "embassies or consuls", and a question must not be answered as if it said "and".
      if (whole && previous && link === "or" && !negation) unknown.push(text.slice(previous.start, end));
      conditions.push(conditionOf(meaning, text, negation?.start ?? start, end, Boolean(negation)));
    }
    negation = undefined;
  }
  if (whole && negation) unknown.push(text.slice(negation.start, negation.end));
  return { conditions: withoutDecidedCall(withoutIdleToday(conditions)), unknown };
}
