// Turns a question's words into a typed query, or says which of them stand in the way.
import { distinct, fold, MAX_TRIENNIA, type Condition, type Criterion, type Span } from "@destinos/core";
import {
  asksState,
  asksWhatIsPossible,
  canApply,
  canOrder,
  implied,
  isAboutItems,
  type Question,
  type Subject,
} from "./question.ts";
import { cuesNamed, hasCue, type Reading } from "./reading.ts";
import { isTelling, metricOf, orderOf, subjectOf } from "./subject.ts";

/** With no `unknown` words, it was the subject that was not understood. */
export type Understanding = { question: Question } | { unknown: string[]; isFollowUp: boolean };

const OPENS_FOLLOW_UP =
  /^\W*((vale|ok|okay|bien|gracias|thanks|pero|but)\W+)?(y|e|and|(what|how) about|que tal (en|para|con)|(ahora )?solo|only|just|tambien|also)\b/;

/** "¿Alguno vacante?" and "los de nivel 24" leave out what they pick from. */
const OPENS_FRAGMENT =
  /^\W*((hay|esta|queda|is|are)( there)? )?(algun[oa]s?|any|l[oa]s (de|que)|the ones|con|para|de|en|with|for|at|in)\b/;

/** Whether a question leans on the one before. One that can stand alone does so, unless it says otherwise. */
function isFollowUp(reading: Reading, subject: Subject | undefined): boolean {
  const { conditions } = reading;
  const text = fold(reading.text);
  if (OPENS_FOLLOW_UP.test(text) || hasCue(reading, "followUp")) return true;
  const hasPlace = conditions.some(({ type }) => type === "place");
  if (!hasPlace && hasCue(reading, "there")) return true;
  if (conditions.length === 1 && hasPlace && !conditions[0]?.negated)
    return /^\W*(en|in) $/.test(text.slice(0, conditions[0]?.start));
  if (hasCue(reading, "postings", "jobs", "work", "gazette")) return false;
  if (!hasPlace && !subject && OPENS_FRAGMENT.test(text)) return true;
  // "Quita China" only takes rows away.
  if (conditions.length > 0 && conditions.every(({ negated }) => negated) && !subject) return true;
  if (/^\W*(cual(es)?|cuant[oa]s|which( ones?)?|how many)\b/.test(text) && !subject) return true;
  if (conditions.length > 0) return false;
  return subject === "pay" || subject === "holders" || hasCue(reading, "deadline") || !orderOf(reading);
}

/** A new condition takes the place of an earlier one of its type: "¿y en Lima?" changes the place and keeps the group. */
function keptFrom(previous: Question, conditions: Condition[], subject: Subject): Condition[] {
  const family = ({ type }: Condition): string => (type === "nature" ? "kind" : type);
  const replaces = (fresh: Condition, old: Condition): boolean => {
    if (family(fresh) !== family(old)) return false;
    if (fresh.type !== "state" || old.type !== "state")
      return (!fresh.negated && !old.negated) || JSON.stringify(fresh.anyOf) === JSON.stringify(old.anyOf);
    const isTerm = (state: string): boolean => state === "open" || state === "closed";
    return fresh.anyOf.some((a) => old.anyOf.some((b) => a === b || (isTerm(a) && isTerm(b))));
  };
  return previous.conditions.filter(
    (old) => canApply(subject, old) && !conditions.some((fresh) => replaces(fresh, old)),
  );
}

/** Drops the dates that are not about the gazette: "¿qué puestos hay hoy?", "queremos irnos el año que viene". */
function withoutPassingDates(reading: Reading, today: string): Reading {
  const namesGazette =
    hasCue(reading, "gazette") ||
    reading.conditions.some((one) => isAboutItems(one) && one.type !== "published");
  const isPassing = (condition: Condition): boolean =>
    condition.type === "published" &&
    !/public|publish/i.test(condition.text) &&
    (/^(hoy|today)$/i.test(condition.text)
      ? hasCue(reading, "postings", "jobs", "work", "holders", "pay", "cost")
      : hasCue(reading, "moving") && condition.anyOf.every(({ max = "9" }) => max >= today));
  return namesGazette
    ? reading
    : { ...reading, conditions: reading.conditions.filter((one) => !isPassing(one)) };
}

/** Whether a condition only repeats the subject, as "nombrado" does in "¿a quién han nombrado?". */
function repeatsSubject(condition: Condition, subject: Subject, reading: Reading): boolean {
  if (condition.negated) return false;
  const isOpen = asksState(condition, "open");
  if (subject === "jobs") return isOpen || asksState(condition, "vacant") || condition.type === "kind";
  if (subject === "holders")
    return condition.type === "nature" && condition.anyOf.every((one) => /award|appointment/.test(one));
  // "¿El puesto de canciller está reservado?" is answered by that post's row, whichever way it is.
  if (asksState(condition, "diplomatsOnly"))
    return /\b(el puesto|la plaza) de (?!.* que ).* esta $/.test(
      fold(reading.text.slice(0, condition.start)),
    );
  // What a call offers is vacant, whatever the staffing list says today.
  if (subject === "gazette" && asksState(condition, "vacant"))
    return (
      hasCue(reading, "gazette", "deadline", "newest") ||
      reading.conditions.some(({ type }) => type === "kind")
    );
  // "¿Hasta cuándo puedo pedirlo?" is also answered by the day on which it closed.
  return asksWhatIsPossible(condition) && hasCue(reading, "deadline");
}

/** What the cues ask of the rows: a deadline is a call's, and only what is open can close soon. */
function impliedBy(
  reading: Reading,
  subject: Subject,
  conditions: Condition[],
  isOrdered: boolean,
): Condition[] {
  const added: Criterion[] = [];
  const has = (...types: Condition["type"][]): boolean => conditions.some(({ type }) => types.includes(type));
  // A deadline that is not said to be some call's is that of the open ones.
  const namesCall =
    isOrdered ||
    hasCue(reading, "past") ||
    has("place", "words", "reference", "published", "closes", "state", "nature");
  const asksCallsNow =
    hasCue(reading, "now") &&
    !isOrdered &&
    !has("state", "published", "closes", "nature", "reference") &&
    (hasCue(reading, "call") ||
      conditions.some(
        ({ type, anyOf }) => type === "procedure" || (type === "kind" && anyOf.includes("call")),
      ));
  const meansOpen =
    hasCue(reading, "soonest") ||
    (subject === "gazette" && hasCue(reading, "deadline") && !namesCall) ||
    (subject === "gazette" && asksCallsNow);
  if (subject !== "jobs" && meansOpen && !conditions.some((one) => asksState(one, "open")))
    added.push({ type: "state", anyOf: ["open"] });
  const meansCalls =
    hasCue(reading, "deadline", "call", "soonest") ||
    cuesNamed(reading, "postings").some(({ names }) => !names.includes("plain")) ||
    reading.conditions.some((one) => asksState(one, "vacant")) ||
    conditions.some(
      (one) =>
        one.type === "state" ||
        one.type === "closes" ||
        (one.type === "procedure" && !one.anyOf.includes("decree")),
    );
  if (subject === "gazette" && meansCalls && !has("kind", "nature", "reference"))
    added.push({ type: "kind", anyOf: ["call"] });
  return added.map(implied);
}

/** No row is in two places, so "¿es París más caro que Rabat?" names two to compare. Elsewhere we cannot tell. */
function withPlacesCompared(conditions: Condition[]): Condition[] {
  const places = conditions.flatMap((one) => (one.type === "place" && !one.negated ? one : []));
  const [first] = places;
  const isNested =
    places.some((place) => place.anyOf.some(({ city }) => city)) &&
    places.some((place) => place.anyOf.some(({ city }) => !city));
  const hasRegion = places.some((place) => place.anyOf.some(({ region }) => region));
  if (!first || isNested || (hasRegion && places.some((place) => place.anyOf.some(({ region }) => !region))))
    return conditions;
  const others = conditions.filter((one) => !places.some((place) => place === one));
  return [{ ...first, anyOf: places.flatMap(({ anyOf }) => anyOf) }, ...others];
}

function personIn(reading: Reading): Question["person"] {
  const [triennia, service, children] = (["triennia", "service", "children"] as const).map(
    (name) => cuesNamed(reading, name)[0]?.count,
  );
  const earned = triennia ?? (service && Math.floor(service / 3));
  return {
    ...(earned !== undefined && { triennia: earned }),
    ...(children !== undefined && { children }),
    ...(hasCue(reading, "pasivos") && { scheme: "pasivos" as const }),
  };
}

/** The cues that ask for something which this subject's answer would leave out. */
function strayCues(reading: Reading, subject: Subject): Span[] {
  if (subject === "cities") return cuesNamed(reading, "pay", "holders", "deadline");
  const stray = cuesNamed(reading, "housing", "food");
  if (subject !== "postings") stray.push(...cuesNamed(reading, "requirements"));
  if (subject === "holders") stray.push(...cuesNamed(reading, "call", "deadline"));
  const asksWhen = ({ start }: Span): boolean => /(^|[¿.,?!] ?|\by )$/.test(reading.text.slice(0, start));
  if (subject === "postings" || subject === "pay") stray.push(...cuesNamed(reading, "when").filter(asksWhen));
  // A sum is compared with the specific allowance, which "un sueldo de más de 3.000 €" does not mean.
  const isWholePay = ({ start, end }: Span): boolean =>
    /sueldo|salar|net|limpio|brut|gross|nomina|take/.test(fold(reading.text.slice(start, end)));
  if (reading.conditions.some(({ type }) => type === "allowance"))
    stray.push(...cuesNamed(reading, "pay").filter(isWholePay));
  if (subject === "jobs") stray.push(...cuesNamed(reading, "pay", "holders", "cost", "quality"));
  const triennia = cuesNamed(reading, "triennia", "service")[0];
  if (subject === "pay" && triennia && (personIn(reading).triennia ?? 0) > MAX_TRIENNIA) stray.push(triennia);
  return stray;
}

export function understand(words: Reading, previous: Question | null, today: string): Understanding {
  const reading = withoutPassingDates(words, today);
  const stated = subjectOf(reading);
  const order = orderOf(reading);
  const person = personIn(reading);
  const asksSomething =
    Boolean(stated ?? order) ||
    reading.conditions.length > 0 ||
    hasCue(reading, "ours", "level", "allowance", "one", "requirements") ||
    Object.keys(person).length > 0;
  const followsUp = previous !== null && isFollowUp(reading, stated);
  const before = followsUp && asksSomething ? previous : undefined;
  const refusal = (...unknown: string[]): Understanding => ({
    unknown: distinct(unknown),
    isFollowUp: followsUp,
  });
  const textOf = ({ start, end }: Span): string => reading.text.slice(start, end);
  if (reading.unknown.length > 0) return refusal(...reading.unknown);
  if (order && "names" in order) return refusal(textOf(order));

  // A city's name alone does not make a question ours, nor does the "visado" that one needs to work there.
  const hasTopic = reading.conditions.some(({ type }) => type === "words");
  const isOurs =
    Boolean(order) ||
    reading.conditions.some((one) => isTelling(one, reading)) ||
    (reading.conditions.length > 0 &&
      (hasCue(reading, "level", "allowance") || (hasCue(reading, "ours") && !hasTopic)));
  const inherited = before && (!order || canOrder(before.subject, order)) ? before.subject : undefined;
  const subject = stated ?? inherited ?? (isOurs ? "postings" : undefined);
  if (!subject) return refusal();

  const own = reading.conditions.filter((one) => !repeatsSubject(one, subject, reading));
  const isAhead = (one: Condition): boolean =>
    one.type === "published" && one.anyOf.every(({ min = "" }) => min > today);
  // "No anuladas" is about what became of a call, which is another item than the call.
  const deniesOutcome = (one: Condition): boolean => one.type === "nature" && one.negated === true;
  // The staffing list says what is vacant on its own date, and not what was in 2024.
  const isPastVacancy = (one: Condition): boolean => subject === "gazette" && asksState(one, "vacant");
  const stray = [
    ...own.filter(
      (one) => !canApply(subject, one) || isAhead(one) || deniesOutcome(one) || isPastVacancy(one),
    ),
    ...strayCues(reading, subject),
  ];
  // "El último embajador" is the one that an answer about holders gives first.
  const isLatestHolder = subject === "holders" && order?.by === "published" && order.highestFirst;
  if (order && !canOrder(subject, order) && !isLatestHolder)
    stray.push(...cuesNamed(reading, "high", "low", "more", "less", "newest", "oldest", "soonest"));
  if (stray.length > 0) return refusal(...stray.map(textOf));

  const given = [
    ...(before ? keptFrom(before, own, subject) : []),
    ...(subject === "cities" || subject === "pay" || order ? withPlacesCompared(own) : own),
  ];
  // Pay and holders are those of some post, and the question has named none.
  if ((subject === "pay" || subject === "holders") && given.length === 0 && !order && !before)
    return refusal();
  // "¿Qué puestos incluye?" asks for the posts of the call just shown, and not for every post.
  if (subject === "postings" && given.length === 0 && !order && previous?.subject === "gazette")
    return refusal();
  const earlierOrder = before?.order && canOrder(subject, before.order) ? before.order : undefined;
  const ownOrder = isLatestHolder ? undefined : order;
  return {
    question: {
      subject,
      conditions: [...impliedBy(reading, subject, given, Boolean(ownOrder ?? earlierOrder)), ...given],
      order: ownOrder ?? earlierOrder,
      top:
        reading.top ??
        (hasCue(reading, "one") && !isLatestHolder ? 1 : !order && earlierOrder ? before?.top : undefined),
      metric: metricOf(reading) ?? before?.metric,
      ...(hasCue(reading, "requirements") && { requirements: true }),
      person: { ...before?.person, ...person },
    },
  };
}
