// Turns the sentence that sets a term into its last days, whether it prints them or leaves them to be counted.
import { phraseOf, shiftDay, yearOf } from "@destinos/core";
import { dayOf, SPANISH_MONTH, spelledDays } from "../../domain/calendar.ts";
import { lastDayOf, type SpelledTerm } from "../../domain/deadlines.ts";
import type { ClosingDate } from "../../domain/gazetteFacts.ts";

export const DATE = new RegExp(
  String.raw`\b(\d{1,2})(?: de (${SPANISH_MONTH})(?: del? (\d{4}))?|[/-](\d\d?)[/-](\d{4}))\b`,
  "gi",
);
/** The words before a date that make it a last day, and not a law's date or a first day. */
const ENDS_ON =
  /(?:\b(?:hasta|(?<!siguiente )al|y el|\d\d? y|antes del?|no m[aá]s tarde del|l[ií]mite(?: es| será)?|(?:finaliz|termin|conclu|expir|venc)\p{L}*|será el)|[:,] el|:)(?: (?:el|del|d[ií]a|próximo|las|horas|de|a|\d\d?[:.]\d\d|\d\d|h\.?|\p{L}+es,?|sábado,?))* $/iu;
/** The words before a date that make it a term's first day, or with "siguiente", the day before the first. */
const STARTS_ON =
  /\b(?:desde|a partir de|a contar de|(?:comenz|empez|inici)ará(?: a (?:contar|computar)(?:se)?)?|(siguiente) a)l?(?: (?:el|d[ií]a|próximo))* $/i;
const COUNTED_FROM = /\b(desde|a partir|a contar|contad[oa]s?|siguientes?)\b/;
export const PUBLICATION = /\b(publica(cion|da|do|rse)|publique|insercion)\b/;
const GAZETTE = /\b(boletin oficial del estado|boe|b o e)\b/;
const OTHER_MEDIUM =
  /\ben (el|la) (pagina )?((diario|boletin) oficial del?|sede electronica|web|intranet|portal|tablon)\b/;
const AFTER_A_WAIT = /\b(desde el|a partir del) (?!primer|siguiente|mismo)\w+ dia\b/;
const PUBLICATION_DAY_COUNTS =
  /\bmismo dia de (la|su) publicacion|\bpublicacion (\w+ ){0,12}(incluido este|este incluido)/;
const SECOND_TERM = /\by (de |en )?(el de |el plazo de )?$/;
/** A call that prints its last day has counted the local holidays too, so that day may be this much later than ours. */
const MAX_LOCAL_HOLIDAYS = 5;

export const SEVERAL_TERMS = "the text gives several terms for applying";

/** A sentence that may set the term, with the list that it announces. */
export interface TermSentence {
  text: string;
  terms: SpelledTerm[];
  /** The last days that it prints. */
  dates: ClosingDate[];
}

export interface Closing {
  dates: ClosingDate[];
  /** Why the dates may be wrong. */
  doubt?: string;
}

/** The next such date from the day of publication on, where the text gives no year. */
function dayIn(
  [text, date, , year, month, slashedYear]: RegExpExecArray,
  publishedOn: string | null,
): string | undefined {
  if (month) return dayOf(Number(slashedYear), Number(month), Number(date)) ?? undefined;
  if (year) return spelledDays(text)[0];
  if (!publishedOn) return undefined;
  const years = [yearOf(publishedOn), yearOf(publishedOn) + 1];
  return years.flatMap((next) => spelledDays(`${text} ${next}`)).find((day) => day >= publishedOn);
}

const RANK =
  /\b(?:embajador|ministr[oa]s?(?: y ministras)? (?:pleni|de (?:prim|seg|terc))|(?:consejer|secretari)[oa](?:s| de (?:embajada|prim|seg|terc)))[^:;]{0,160}?(?=,? (?:hasta|antes|el|podrán|deberán|y el)\b|[:;]|\.?$)/i;

/** The last days that a text gives. In a list each item has one, whatever its words. */
export function lastDaysIn(text: string, publishedOn: string | null, isItem = false): ClosingDate[] {
  const all = [...text.matchAll(DATE)];
  const ends = all.filter((match) => ENDS_ON.test(text.slice(Math.max(0, match.index - 60), match.index)));
  const dates = ends.length === 0 && isItem && !/\b(ley|decreto|madrid,)/i.test(text) ? all.slice(-1) : ends;
  const rankComesFirst = RANK.test(text.slice(0, dates[0]?.index));
  return dates.flatMap((match, at) => {
    const day = dayIn(match, publishedOn);
    if (!day || (publishedOn && day < publishedOn)) return [];
    const [previous, end] = [dates[at - 1], match.index + match[0].length];
    const words = rankComesFirst
      ? text.slice(previous ? previous.index + previous[0].length : 0, match.index)
      : text.slice(end, dates[at + 1]?.index);
    const label =
      isItem || dates.length > 1 || rankComesFirst ? (RANK.exec(words.trim())?.[0] ?? null) : null;
    const isDayAfter = /antes del (día )?$/i.test(text.slice(0, match.index));
    return { day: isDayAfter ? shiftDay(day, -1) : day, label: label?.replace(/[,.]$/, "") ?? null };
  });
}

export function inOrder(dates: ClosingDate[]): ClosingDate[] {
  return dates.toSorted((a, b) => a.day.localeCompare(b.day));
}

/** The day before the first one, where a text gives the date on which its term starts. */
function printedEve(text: string, publishedOn: string | null): string | undefined {
  for (const match of text.matchAll(DATE)) {
    const starts = STARTS_ON.exec(text.slice(Math.max(0, match.index - 60), match.index));
    const day = starts && dayIn(match, publishedOn);
    if (day) return starts[1] ? day : shiftDay(day, -1);
  }
}

/** Whether the words after a term count it from something other than the day of the gazette. */
function startsElsewhere(after: string): boolean {
  if (!COUNTED_FROM.test(after)) return false;
  const published = PUBLICATION.exec(after);
  if (!published || AFTER_A_WAIT.test(after)) return true;
  const medium = after.slice(published.index).split(" ", 14).join(" ");
  return OTHER_MEDIUM.test(medium) && !GAZETTE.test(after);
}

function counted({ text, terms: [first, second] }: TermSentence, publishedOn: string | null): Closing {
  const printed = printedEve(text, publishedOn);
  const eve =
    printed ?? (publishedOn && shiftDay(publishedOn, PUBLICATION_DAY_COUNTS.test(phraseOf(text)) ? -1 : 0));
  if (!first || !eve) return { dates: [] };
  const dates = [{ day: lastDayOf(first.term, eve), label: null }];
  if (second && SECOND_TERM.test(second.before)) return { dates, doubt: SEVERAL_TERMS };
  if (!printed && startsElsewhere(first.after))
    return { dates, doubt: "the term for applying does not start with this publication" };
  return { dates };
}

export function closingOf(sentence: TermSentence, publishedOn: string | null): Closing {
  const printed = inOrder(sentence.dates);
  const byCount = counted(sentence, publishedOn);
  if (printed.length === 0) return byCount;

  // A date beside a term that runs from publication should be its end. A far one is about something else.
  const [printedEnd, countedEnd] = [printed.at(-1)?.day ?? "", byCount.dates[0]?.day];
  const runsFromPublication =
    PUBLICATION.test(sentence.terms[0]?.after ?? "") && !/\bampl[ií]/i.test(sentence.text);
  return runsFromPublication && countedEnd && printedEnd > shiftDay(countedEnd, MAX_LOCAL_HOLIDAYS)
    ? { ...byCount, doubt: SEVERAL_TERMS }
    : { dates: printed };
}
