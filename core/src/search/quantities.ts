// Reads the conditions that hold a figure: references, groups, levels, allowances and years.
// The patterns run on folded text, so they have no capitals or accents.
import { GROUPS, PAYMENTS_PER_YEAR, type Group } from "../grades.ts";
import type { Criterion, Range } from "./query.ts";
import { overlap, type Span } from "./words.ts";

export type Found = Span & { criterion: Criterion };
type Parts = Record<string, string | undefined>;

const AT_LEAST =
  "desde|a partir del?|al menos|por lo menos|como poco|(?:como )?minimo(?: de)?|no menos de|no bajen? de|no inferior al?|" +
  "igual o (?:superior|mayor) (?:al?|que)|at least|no less than|minimum(?: of)?|from|>=";
const AT_MOST =
  "hasta|(?:como )?maximo(?: de)?|como mucho|no mas de|(?:que )?no (?:super(?:en?|an?)|pasen? del?)|no superior al?|igual o (?:inferior|menor) (?:al?|que)|" +
  "up to|at most|no more than|no higher than|maximum(?: of)?|<=";
const ABOVE =
  "(?:que )?super(?:en?|an?)|exceeding|mas alto que|mas del?|(?:superior|mayor)(?:es)? (?:al?|del?|que)|por encima del?|(?:more|higher|greater) than|above|over|>";
const BELOW =
  "(?:que )?no lleguen? a|mas bajo que|menos del?|(?:inferior|menor)(?:es)? (?:al?|del?|que)|por debajo del?|(?:less|lower) than|below|under|<";
const BETWEEN = "entre|between";
const OR_MORE =
  "o (?:superior(?:es)?|mas|mayor)|en adelante|(?:como )?minimo|(?:or|and) (?:higher|above|more|up|over)|" +
  "(?:para|hacia) arriba|upwards";
const OR_LESS =
  "o (?:inferior(?:es)?|menos|menor)|(?:como )?maximo|(?:or|and) (?:lower|below|less|under)|como mucho|(?:para|hacia) abajo|at most";

const BEFORE = `(?:${AT_LEAST}|${AT_MOST}|${ABOVE}|${BELOW}|${BETWEEN})`;
const AFTER = `(?: (?<after>${OR_MORE}|${OR_LESS})\\b| ?(?<plus>\\+))?`;
const JOINER = "(?: ?[-–,/] ?| (?:al?|hasta|y|o|to|and|or) )(?:el )?";

function isOneOf(wordings: string, text = ""): boolean {
  return new RegExp(`^(?:${wordings})$`).test(text);
}

/** `step` is the least difference between two values, which turns "above 24" into "from 25". */
function rangesOf(values: number[], parts: Parts, step: number): Range<number>[] {
  const { figures = "", after, plus } = parts;
  const before = parts.before ?? parts.inner;
  const [min, max] = [Math.min(...values), Math.max(...values)];
  if (values.length > 1) {
    const isRange = isOneOf(BETWEEN, before) || /[-–]| (al?|hasta|to) /.test(figures);
    return isRange ? [{ min, max }] : values.map((value) => ({ min: value, max: value }));
  }
  if (isOneOf(AT_LEAST, before) || isOneOf(OR_MORE, after) || plus) return [{ min }];
  if (isOneOf(AT_MOST, before) || isOneOf(OR_LESS, after)) return [{ max }];
  if (isOneOf(ABOVE, before)) return [{ min: min + step }];
  if (isOneOf(BELOW, before)) return [{ max: max - step }];
  return [{ min, max }];
}

const LEVEL_WORD = "(?:nivel(?:es)?|levels?|niv|nv)\\.?";
const LEVELS = new RegExp(
  `(?:(?<before>${BEFORE}) ?(?:(?:el|un|los|de) )?)?\\b${LEVEL_WORD} ?(?:de complemento de destino )?` +
    `(?:(?<inner>${BEFORE}) ?)?(?:(?:el|del?) )?` +
    `(?<figures>\\d\\d?(?:${JOINER}(?:${LEVEL_WORD} ?)?\\d\\d)*)(?![\\da-z]|[.,]\\d{3})${AFTER}`,
  "g",
);

function levels(parts: Parts): Criterion {
  const values = (parts.figures?.match(/\d+/g) ?? []).map(Number);
  return { type: "level", anyOf: rangesOf(values, parts, 1) };
}

const AMOUNT = "(?:\\d{1,3}(?:[., ]\\d{3})+|\\d+)(?:[.,]\\d\\d?)?(?!\\d)(?: ?(?:k|mil)\\b)?";
const EUROS = "(?: ?(?:€|eur(?:os?)?\\b))";
const ALLOWANCES = new RegExp(
  `(?<name>\\b(?:(?:annual|yearly) )?(?:complementos?(?: especificos?)?|especifico|(?:specific )?allowances?)(?: anual(?:es)?| mensual(?:es)?)? (?:(?:de|of) )?)?` +
    `(?:(?<before>${BEFORE}) ?(?:los )?)?(?<figures>(?:€ ?)?\\b${AMOUNT}${EUROS}?(?:${JOINER}(?:€ ?)?${AMOUNT}${EUROS}?)?)` +
    `(?:(?<yearly> al ano| anual(?:es)?| (?:a|per) year)| al mes| mensual(?:es)?| (?:a|per) month|/mes)?${AFTER}` +
    `(?<nameAfter> (?:de|of|in) (?:complemento(?: especifico)?|especifico|allowance))?`,
  "g",
);

/** "1.000", "1,000" and "1k" are all a thousand. */
function amountOf(text: string): number {
  const digits = text.replace(/[., ](?=\d{3})/g, "").replace(",", ".");
  return parseFloat(digits) * (/k|mil/.test(text) ? 1000 : 1);
}

function allowances(parts: Parts): Criterion | null {
  const { name, nameAfter, before, figures = "" } = parts;
  const amounts = (figures.match(new RegExp(AMOUNT, "g")) ?? []).map(amountOf);
  const isComparedSum = before && amounts.every((amount) => amount >= 100) && !/^20\d\d\b/.test(figures);
  if (!name && !nameAfter && !/€|eur/.test(figures) && !isComparedSum) return null;
  // The staffing list gives the allowance by the year, and none is this high by the month.
  const isPlainlyYearly = Boolean(name ?? nameAfter) && amounts.every((amount) => amount >= 6000);
  const yearly = parts.yearly !== undefined || /anual|annual|yearly/.test(name ?? "") || isPlainlyYearly;
  const monthly = amounts.map((amount) => (yearly ? amount / PAYMENTS_PER_YEAR : amount));
  const ranges = rangesOf(monthly, parts, 0.01);
  // "900 €" finds 900.45 €.
  const anyOf = ranges.map(({ min, max }) =>
    min !== undefined && min === max ? { min: Math.floor(min), max: Math.floor(min) + 0.99 } : { min, max },
  );
  return { type: "allowance", anyOf };
}

/** B and E are groups only after the word "group", and "grupo A" is both of its subgroups. */
const GROUP_CODES =
  /\b(?:(?:sub)?(?:grupos?|groups?) (?<letter>[abce])(?![ -]?\d)|(?<codes>(?:[ac]-?[12])+))\b/g;

function groups({ letter, codes = "" }: Parts): Criterion {
  const isMeant = (group: Group): boolean =>
    letter ? group[0] === letter.toUpperCase() : codes.replaceAll("-", "").includes(group.toLowerCase());
  return { type: "group", anyOf: GROUPS.filter(isMeant) };
}

const REFERENCES = /\bboe[ -]*a[ -]*(?<year>\d{4})[ -]+(?<number>\d+)/g;

function reference({ year, number }: Parts): Criterion {
  return { type: "reference", anyOf: [`BOE-A-${year}-${Number(number)}`] };
}

/** Not the year of "Real Decreto 276/2024" or of "2024-1234". */
const YEARS = /(?<![\d/])\b(?<year>20\d\d)\b(?![-/]\d)/g;

function year({ year }: Parts): Criterion {
  return { type: "published", anyOf: [{ min: `${year}-01-01`, max: `${year}-12-31` }] };
}

function findAll(folded: string, pattern: RegExp, read: (parts: Parts) => Criterion | null): Found[] {
  const found: Found[] = [];
  pattern.lastIndex = 0;
  for (let match; (match = pattern.exec(folded));) {
    const criterion = read(match.groups ?? {});
    if (criterion) found.push({ criterion, start: match.index, end: match.index + match[0].length });
  }
  return found;
}

/** The figures in a folded text. `dates` were read by the caller. Where two overlap, the earlier kind wins. */
export function quantitiesIn(folded: string, dates: Found[]): Found[] {
  // Most texts have no figure, and a long number alone is a post's code.
  if (!/\d|grupo|group/.test(folded) || /^\d{5,}$/.test(folded)) return dates;
  const all = [
    ...findAll(folded, REFERENCES, reference),
    ...findAll(folded, GROUP_CODES, groups),
    ...findAll(folded, LEVELS, levels),
    ...findAll(folded, ALLOWANCES, allowances),
    ...dates,
    ...findAll(folded, YEARS, year),
  ];
  const kept: Found[] = [];
  for (const found of all) if (!kept.some((other) => overlap(found, other))) kept.push(found);
  return kept;
}
