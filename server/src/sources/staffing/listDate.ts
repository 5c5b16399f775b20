import { phraseOf } from "@destinos/core";
import { dayOf, SPANISH_MONTH, spelledDays } from "../../domain/calendar.ts";

const YEAR_FIRST = /(?<!\d)(?:20)?(\d\d)(\d\d)(\d\d)(?!\d)|(?<!\d)20(\d\d)[-_./](\d\d)[-_./](\d\d)(?!\d)/;
const DAY_FIRST = /(?<!\d)(\d\d?)[-_./](\d\d?)[-_./](20\d\d)(?!\d)/;
const MONTH_ALONE = new RegExp(String.raw`\b(${SPANISH_MONTH}) (del? )?20\d\d\b`);

function daysIn(text: string): (string | null | undefined)[] {
  const [year, month, date] = (YEAR_FIRST.exec(text)?.slice(1) ?? []).filter(Boolean).map(Number);
  const [, first, second, last] = (DAY_FIRST.exec(text) ?? []).map(Number);
  // A month alone counts from its first day, so that the list never hides a later gazette item.
  const monthAlone = MONTH_ALONE.exec(phraseOf(text))?.[0];
  return [
    year && month && date ? dayOf(2000 + year, month, date) : null,
    first && second && last ? dayOf(last, second, first) : null,
    spelledDays(text)[0],
    monthAlone && spelledDays(`1 de ${monthAlone}`)[0],
  ];
}

/** The date in a list's file name, as in "250901-RPT-Tabla conjunta PF.xlsx", or else in its title. */
export function listDateIn(fileName: string, title: string, today: string): string | undefined {
  const baseName = fileName.split(/[\\/]/).at(-1) ?? "";
  return [baseName, title].flatMap(daysIn).find((day): day is string => Boolean(day && day <= today));
}
