import { phraseOf, yearOf } from "@destinos/core";

/** A calendar date as YYYY-MM-DD, or null where no such date exists. */
export function dayOf(year: number, month: number, date: number): string | null {
  const day = new Date(Date.UTC(year, month - 1, date));
  const exists =
    year <= 9999 &&
    day.getUTCFullYear() === year &&
    day.getUTCMonth() === month - 1 &&
    day.getUTCDate() === date;
  return exists ? day.toISOString().slice(0, 10) : null;
}

/** Part of a pattern, for any month's name in Spanish. */
export const SPANISH_MONTH =
  "enero|febrero|marzo|abril|mayo|junio|julio|agosto|sep?tiembre|octubre|noviembre|diciembre";

/** How each month's name starts, in Spanish and in English. */
const MONTHS = [
  "ene jan",
  "feb",
  "mar",
  "abr apr",
  "may",
  "jun",
  "jul",
  "ago aug",
  "sep set",
  "oct",
  "nov",
  "dic dec",
];

function monthOf(word: string): number {
  return MONTHS.findIndex((names) => names.split(" ").includes(word.slice(0, 3))) + 1;
}

/**
 * The dates that a text spells out, in order: "5 de noviembre de 2020", "5 Nov 2020", "November 5, 2020".
 * A date with no year is the last such date up to `notAfter`, and is skipped without it.
 */
export function spelledDays(text: string, notAfter?: string): string[] {
  const dayFirst = phraseOf(text).replace(/\b([a-z]{3,10}) (\d{1,2})(?:st|nd|rd|th)? (\d{4})\b/g, "$2 $1 $3");
  return [...dayFirst.matchAll(/\b(\d{1,2}) (?:de )?([a-z]{3,10})\b(?: (?:del? )?(\d{4})\b)?/g)].flatMap(
    ([, date, name = "", year]) => {
      const inYear = (value: number): string | null => dayOf(value, monthOf(name), Number(date));
      if (year) return inYear(Number(year)) ?? [];
      if (!notAfter) return [];
      return (
        [inYear(yearOf(notAfter)), inYear(yearOf(notAfter) - 1)].find((day) => day && day <= notAfter) ?? []
      );
    },
  );
}
