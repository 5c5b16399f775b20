// Reads the dates of a typed search or question: "marzo de 2024", "desde el 3/5/2024", "this month".
// It is apart from the reader in core so that the phone's bundle does without chrono.
import { shiftDay, type Found, type Range } from "@destinos/core";
import { en } from "chrono-node";

const SPANISH_MONTHS =
  "enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre";
const ENGLISH_MONTHS =
  "january february march april may june july august september october november december";

/** chrono's Spanish knows neither a month without a day nor "este mes", so it is given English. */
const IN_ENGLISH = new Map([
  ...SPANISH_MONTHS.split(" ").map((month, at) => [month, ENGLISH_MONTHS.split(" ")[at]] as const),
  ...Object.entries({
    setiembre: "september",
    hoy: "today",
    ayer: "yesterday",
    manana: "tomorrow",
    dia: "day",
    dias: "days",
    semana: "week",
    semanas: "weeks",
    mes: "month",
    meses: "months",
    ano: "year",
    anos: "years",
    este: "this",
    esta: "this",
    pasado: "last",
    pasada: "last",
    ultimo: "past",
    ultima: "past",
    ultimos: "past",
    ultimas: "past",
    proximo: "next",
    proxima: "next",
    proximos: "next",
    proximas: "next",
    viene: "next",
    un: "one",
    una: "one",
    dos: "two",
    tres: "three",
    cuatro: "four",
    cinco: "five",
    seis: "six",
    de: "",
    del: "",
    que: "",
  }),
]);

const MONTH = `(?:${`${SPANISH_MONTHS} setiembre ${ENGLISH_MONTHS}`.replaceAll(" ", "|")})`;
const YEAR = "20\\d\\d";
const UNIT = "(?:dias?|semanas?|mes(?:es)?|anos?|days?|weeks?|months?|years?)";
const COUNT = "(?:\\d{1,3}|dos|tres|cuatro|cinco|seis|two|three|four|five|six)";
const ORDINALS = ["primer|first|1er|q1", "segundo|second|q2", "tercer|third|3er|q3", "cuarto|fourth|q4"];
/** "Primer trimestre de 2024", "second half of 2023", "Q3 2025". */
const PART_OF_YEAR = `(?:(?:${ORDINALS.join("|")}|ultimo|last) (?:trimestre|cuatrimestre|semestre|quarter|half)|q[1-4]) (?:del? |of )?${YEAR}`;
const DATE = [
  PART_OF_YEAR,
  `${YEAR}-\\d\\d-\\d\\d`,
  `\\d\\d?[/.-]\\d\\d?[/.-]${YEAR}`,
  `(?:\\d\\d?(?:st|nd|rd|th)? (?:de |of )?)?${MONTH}(?: \\d\\d?(?:st|nd|rd|th)?\\b)?(?:,? (?:del? |of )?${YEAR})?`,
  `(?:est[ea]|pasad[oa]|ultim[oa]s?|proxim[oa]s?|this|last|past|next) (?:${COUNT} )?${UNIT}`,
  `hace (?:una?|${COUNT}) ${UNIT}|(?:a|one|${COUNT}) ${UNIT} ago`,
  `${UNIT} (?:pasad[oa]|que viene)`,
  "hoy|ayer|manana|today|yesterday|tomorrow",
  `(?<!/)${YEAR}(?![-/]\\d)`,
].join("|");

const ARTICLE = "(?:(?:el|la|los|las|the) )?";
const DATES = new RegExp(
  "\\b(?:(?<closes>(?:cierra|vence|termina|acaba|finaliza)n?|clos(?:es?|ing)|deadlines?|due|expires?) |(?:publicad[oa]s?|published) )?" +
    "(?:(?<since>desde|a partir del?|since|from)|(?<until>hasta|until|by)|(?<before>antes del?|anterior(?:es)? al?|before)|" +
    "(?<after>despues del?|posterior(?:es)? al?|after)|(?<between>entre|between)|(?<during>en|del?|durante|in|on|during))? ?" +
    `${ARTICLE}\\b(?<first>${DATE})\\b(?: (?<link>al?|hasta|to|until|y|and) ${ARTICLE}(?<last>${DATE})\\b)?(?<onwards> onwards?| en adelante)?`,
  "g",
);
/** Most searches have no date, and this is much quicker to fail. */
const MAY_HAVE_DATE = new RegExp(
  `\\b(?:${YEAR}|${MONTH}|${UNIT}|hoy|ayer|manana|today|yesterday|tomorrow)\\b`,
);

type Days = Required<Range<string>>;

/** The whole day, week, month or year that holds a day. */
function periodOf(day: string, unit: string): Days {
  const [year = 0, month = 0] = day.split("-").map(Number);
  if (unit === "year") return { min: `${year}-01-01`, max: `${year}-12-31` };
  if (unit === "month")
    return {
      min: `${day.slice(0, 8)}01`,
      max: new Date(Date.UTC(year, month, 0)).toISOString().slice(0, 10),
    };
  if (unit !== "week") return { min: day, max: day };
  const monday = shiftDay(day, -((new Date(day).getUTCDay() + 6) % 7));
  return { min: monday, max: shiftDay(monday, 6) };
}

function partOfYear(text: string): Days | null {
  const months = /semestre|half/.test(text) ? 6 : text.includes("cuatrimestre") ? 4 : 3;
  const [ordinal = ""] = text.split(" ");
  const at = ORDINALS.findIndex((names) => names.split("|").includes(ordinal));
  const lastMonth = at < 0 ? 12 : (at + 1) * months;
  if (lastMonth > 12) return null;
  const firstDayOf = (month: number): string => `${text.slice(-4)}-${String(month).padStart(2, "0")}-01`;
  return { min: firstDayOf(lastMonth - months + 1), max: periodOf(firstDayOf(lastMonth), "month").max };
}

/** A date without its year is the last one that has come, or for a closing date the next. */
function daysOf(text: string, today: string, forward: boolean): Days | null {
  if (/^\d{4}$/.test(text)) return periodOf(`${text}-01-01`, "year");
  if (new RegExp(PART_OF_YEAR).test(text)) return partOfYear(text);
  const english = text
    .replace(/[a-z]+/g, (word) => IN_ENGLISH.get(word) ?? word)
    .replace(/^hace (.*)/, "$1 ago")
    .replace(/^(\w+) +(last|next)$/, "$2 $1");
  const unit = /\b(day|week|month|year)(s?)\b/.exec(english);
  if (unit && english.startsWith("this")) return periodOf(today, unit[1] ?? "");

  const noon = { instant: new Date(`${today}T12:00:00Z`), timezone: 0 };
  const start = en.GB.parse(english === "may" ? "in May" : english, noon, { forwardDate: forward })[0]?.start;
  if (!start) return null;
  const [year, month, date] = (["year", "month", "day"] as const).map((part) => start.get(part) ?? 1);
  const dayIn = (inYear = 0): string =>
    new Date(Date.UTC(inYear, (month ?? 1) - 1, date)).toISOString().slice(0, 10);
  const day = dayIn(year);
  if (unit) {
    // "The past three months" run up to today, but "last month" is the calendar's.
    const runsFromToday = (unit[2] && !english.endsWith("ago")) || english.startsWith("past");
    if (!runsFromToday) return periodOf(day, unit[1] ?? "");
    return day < today ? { min: day, max: today } : { min: today, max: day };
  }
  const isAhead = !forward && !start.isCertain("year") && day > today;
  return periodOf(isAhead ? dayIn((year ?? 0) - 1) : day, start.isCertain("day") ? "day" : "month");
}

function rangesOf(parts: Record<string, string | undefined>, today: string): Range<string>[] | null {
  const { closes, since, until, before, after, between, link, last } = parts;
  // In "de marzo a mayo de 2024" the year is both months'.
  const sharedYear = new RegExp(`${MONTH}$`).test(parts.first ?? "") ? last?.match(/ 20\d\d$/)?.[0] : "";
  const first = daysOf(`${parts.first}${sharedYear ?? ""}`, today, Boolean(closes));
  if (!first) return null;
  if (last) {
    const second = daysOf(last, today, Boolean(closes));
    const isList = !between && (link === "y" || link === "and");
    return second && (isList ? [first, second] : [{ min: first.min, max: second.max }]);
  }
  // What "closes before March" has not closed yet.
  const min = closes && first.max >= today ? today : undefined;
  // "Calls from March" are that month's, but "from 5 March" is a start.
  if (since === "from" && first.min !== first.max && !parts.onwards) return [first];
  if (since ?? parts.onwards) return [{ min: first.min }];
  if (after) return [{ min: shiftDay(first.max, 1) }];
  if (until) return [{ min, max: first.max }];
  if (before) return [{ min, max: shiftDay(first.min, -1) }];
  return [first];
}

/** The dates in a folded text, as the days on which an item was published or a call closes. */
export function readDates(folded: string, today: string): Found[] {
  if (!MAY_HAVE_DATE.test(folded)) return [];
  return [...folded.matchAll(DATES)].flatMap(({ 0: text, index, groups = {} }): Found[] => {
    // By themselves, "Julio" is also a name and "may" a verb.
    if (/^(julio|may)$/.test(text.trim())) return [];
    const end = index + text.length;
    // "El último día" is a term's, and "a día de hoy" only means "now".
    if (/(ultimo dia|last day|dia de hoy)$/.test(folded.slice(0, end))) return [];
    const anyOf = rangesOf(groups, today);
    if (!anyOf) return [];
    const criterion = { type: groups.closes ? ("closes" as const) : ("published" as const), anyOf };
    return [{ criterion, start: end - text.trimStart().length, end }];
  });
}
