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

function isWorkingDay(day: string): boolean {
  const weekday = new Date(day).getUTCDay();
  if (weekday === 0 || weekday === 6 || HOLIDAYS_OF_ALL_SPAIN.includes(day.slice(5))) return false;
  return weekday !== 5 || day !== goodFriday(yearOf(day));
}

function workingDayFrom(day: string): string {
  return isWorkingDay(day) ? day : workingDayFrom(shiftDay(day, 1));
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
const TERM = new RegExp(
  `\\b(${NUMBER})(?: (?:${NUMBER}))? (dias?|mes(?:es)?)\\b( naturale?s?| de calendario)?`,
);

/** The first term that a text spells out in Spanish: "quince días hábiles", "20 días naturales", "un mes". */
export function termIn(text: string): Term | null {
  const [, number, unit = "", calendar] = TERM.exec(phraseOf(text)) ?? [];
  const count = (number?.split(" y ") ?? []).reduce(
    (sum, word) => sum + (NUMBER_WORDS.get(word) ?? Number(word)),
    0,
  );
  if (count === 0) return null;
  return { count, unit: unit.startsWith("mes") ? "months" : calendar ? "calendarDays" : "workingDays" };
}
