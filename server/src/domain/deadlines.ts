// Terms are counted as Ley 39/2015, articles 30 and 31, says.
import { phraseOf, shiftDay, yearOf } from "@destinos/core";

export interface Term {
  count: number;
  unit: "workingDays" | "calendarDays" | "months";
}

/** Regional and local holidays are left out. They only lengthen a term, so our date is never too late. */
const HOLIDAYS_OF_ALL_SPAIN = [
  "01-01",
  "01-06",
  "05-01",
  "08-15",
  "10-12",
  "11-01",
  "12-06",
  "12-08",
  "12-25",
];

/** By Gauss's rule for Easter, with the constants of the years 1900 to 2099. */
function goodFriday(year: number): string {
  const toFullMoon = (19 * (year % 19) + 24) % 30;
  const toSunday = (2 * (year % 4) + 4 * (year % 7) + 6 * toFullMoon + 5) % 7;
  const weekTooLate = toSunday === 6 && toFullMoon >= 28;
  return shiftDay(`${year}-03-20`, toFullMoon + toSunday - (weekTooLate ? 7 : 0));
}

/** Saturdays were working days in the terms that started before Ley 39/2015 came into force. */
const SATURDAYS_OFF_SINCE = "2016-10-02";

function isWorkingDay(day: string, publishedOn: string): boolean {
  const weekday = new Date(day).getUTCDay();
  if (weekday === 0 || HOLIDAYS_OF_ALL_SPAIN.includes(day.slice(5))) return false;
  if (weekday === 6) return publishedOn < SATURDAYS_OFF_SINCE;
  return weekday !== 5 || day !== goodFriday(yearOf(day));
}

/** The same day of a later month, or that month's last day if it is shorter. */
function monthsLater(day: string, months: number): string {
  const [year = 0, month = 0, date = 0] = day.split("-").map(Number);
  const sameDate = Date.UTC(year, month - 1 + months, date);
  const endOfMonth = Date.UTC(year, month + months, 0);
  return new Date(Math.min(sameDate, endOfMonth)).toISOString().slice(0, 10);
}

/** The last day of a term that starts on the day after `publishedOn`. */
export function lastDayOf({ count, unit }: Term, publishedOn: string): string {
  const workingDayFrom = (day: string): string =>
    isWorkingDay(day, publishedOn) ? day : workingDayFrom(shiftDay(day, 1));
  if (unit === "months") return workingDayFrom(monthsLater(publishedOn, count));
  if (unit === "calendarDays") return workingDayFrom(shiftDay(publishedOn, count));
  let day = publishedOn;
  for (let counted = 0; counted < count; counted++) day = workingDayFrom(shiftDay(day, 1));
  return day;
}

const UP_TO_29 =
  `un dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciseis diecisiete dieciocho
  diecinueve veinte veintiun veintidos veintitres veinticuatro veinticinco veintiseis veintisiete veintiocho veintinueve`.split(
    /\s+/,
  );
const TENS = ["treinta", "cuarenta", "cincuenta", "sesenta"];
const NUMBER_WORDS = new Map([
  ...UP_TO_29.map((word, at) => [word, at + 1] as const),
  ...TENS.map((word, at) => [word, 30 + at * 10] as const),
]);
const NUMBER = `\\d{1,3}|(?:(?:${TENS.join("|")}) y )?(?:${[...NUMBER_WORDS.keys()].join("|")})`;
// The number may be written twice, as in "quince (15) días".
const TERM = new RegExp(`\\b(${NUMBER})(?: (?:${NUMBER}))? (dias?|semanas?|mes(?:es)?)\\b`, "g");
const CALENDAR_DAYS = /^( (?!habil)\w+){0,2} (naturale?s?|de calendario)\b/;
const TERM_WORDS_BEFORE = /\b((plazo|termino)( \w+)?|sera|dentro) de(l| los)? $/;
const TERM_WORDS_AFTER = /^ (habil|natural|contad|a contar|a partir|desde|siguientes)/;

/** A term, with the words on each side of it in lower case and without accents. */
export interface SpelledTerm {
  term: Term;
  before: string;
  after: string;
}

function termOf(number: string, unit: string, after: string): Term {
  const count = number.split(" y ").reduce((sum, word) => sum + (NUMBER_WORDS.get(word) ?? Number(word)), 0);
  if (unit.startsWith("mes")) return { count, unit: "months" };
  if (unit.startsWith("semana")) return { count: count * 7, unit: "calendarDays" };
  return { count, unit: CALENDAR_DAYS.test(after) ? "calendarDays" : "workingDays" };
}

/**
 * The terms that a text spells out in Spanish: "quince días hábiles", "20 días naturales", "un mes".
 * A mere length of time, as in "seis meses de antigüedad", counts only where nothing is worded as a term.
 */
export function termsIn(text: string): SpelledTerm[] {
  const phrase = phraseOf(text);
  const all = [...phrase.matchAll(TERM)]
    .map(({ 0: words, 1: number = "", 2: unit = "", index }) => {
      const [before, after] = [phrase.slice(0, index), phrase.slice(index + words.length)];
      return { term: termOf(number, unit, after), before, after };
    })
    .filter(({ term }) => term.count > 0);
  const worded = all.filter(
    ({ before, after }) => TERM_WORDS_BEFORE.test(before.slice(-40)) || TERM_WORDS_AFTER.test(after),
  );
  return worded.length > 0 ? worded : all;
}

export function termIn(text: string): Term | null {
  return termsIn(text)[0]?.term ?? null;
}

const FOR_SOME_POSTS =
  /\bpara (est[eo]s?|dichos?|(el|los) (citad|mencionad|referid)os?) puestos?\b|\bpara (el|los) puestos? (n|num|numeros?|\d+|afectad\w+|corregid\w+)\b/;

/** Whether a correction's sentence gives its new term to only some of the call's posts. */
export function isForSomePosts(sentence: string | null): boolean {
  return FOR_SOME_POSTS.test(phraseOf(sentence ?? ""));
}
