// An offer's last day, by the gazette's reader of terms. The gazette knows when a call came out. An offer has to say.
import { dayOf, spelledDays } from "../../domain/calendar.ts";
import { readDeadline } from "../gazette/deadline.ts";

const DATE = String.raw`(?:\d\d?[/.-]\d\d?[/.-]\d{4}|\d\d?(?:st|nd|rd|th)? (?:de |of )?\p{L}{3,10},? (?:del? )?\d{4}|\p{L}{3,9} \d\d?(?:st|nd|rd|th)?,? \d{4})`;

/** The ways to state the day before a term's first, the surest first. Each is a lead and a date. */
const PUBLISHED = [
  new RegExp(String.raw`(d[ií]a siguiente al?) (?:del? )?(?:d[ií]a )?(${DATE})`, "iu"),
  new RegExp(
    String.raw`(publica(?:ci[oó]n|d[oa])(?:(?!hasta|finaliz|termin|plazo|BOE|bolet[ií]n)[^.;\d]){0,45}?)(${DATE})`,
    "iu",
  ),
];
/** A date on a line of its own, as above a piece of news or beside a signature. A term starts no earlier. */
const DATELINE = new RegExp(
  String.raw`^(?:(?:En )?\p{Lu}[\p{L} ]{2,25}, (?:a )?|Fecha: )?(${DATE})\.?$`,
  "u",
);
/** A last day that is stated without a sentence about applying, or in English. */
const LABELLED = new RegExp(
  String.raw`(?:fecha (?:l[ií]mite|de cierre)|fin del? plazo|deadline|closing date|applications?\b[^.]{0,120}?\b(?:by|until|no later than))[^.;]{0,60}?(${DATE})`,
  "iu",
);

function dayIn(text = ""): string | null {
  const [, date, month, year] = /(\d\d?)[/.-](\d\d?)[/.-](\d{4})/.exec(text) ?? [];
  return year
    ? dayOf(Number(year), Number(month), Number(date))
    : (spelledDays(text.replace(" of ", " "))[0] ?? null);
}

/** `paragraphs` are the lines, joined where a PDF broke them. Null where no date is stated or can be counted. */
export function offerDeadline(lines: string[], paragraphs: string[]): string | null {
  const text = paragraphs.join("\n");
  const [stated = "", lead = "", date] = PUBLISHED.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  const publishedOn = dayIn(date ?? lines.map((line) => DATELINE.exec(line)?.[1]).find(Boolean));
  const sentences = text
    // Left in, the first day would be taken for the last.
    .replace(stated, lead)
    .replace(/\b(\d\d?)[.-](\d\d?)[.-](\d{4})\b/g, "$1/$2/$3")
    .replace(/\bplazo(?: de solicitud(?:es)?)?:/gi, "El plazo de presentación de solicitudes es")
    .split("\n");
  return dayIn(LABELLED.exec(text)?.[1]) ?? readDeadline(sentences, publishedOn).closingDates[0]?.day ?? null;
}
