import { hasAmbiguousSeparator, parseDecimal } from "@destinos/core";

type DecimalMark = "." | ",";
type DateOrder = "dayFirst" | "monthFirst";

/** The three numbers of "31/01/2027" or "31.1.27", in the order written. */
export function numericDate(text: string): [number, number, number] | null {
  const [, first, second, year] = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)(?: |$)/.exec(text) ?? [];
  return year ? [Number(first), Number(second), Number(year.padStart(4, "20"))] : null;
}

function decimalMarkOf(text: string): DecimalMark | null {
  const marks = (text.match(/[.,]/g) ?? []) as DecimalMark[];
  const last = marks.at(-1);
  if (!last || hasAmbiguousSeparator(text) || parseDecimal(text) === null) return null;
  // A mark that comes twice, as in "1.250.000", groups thousands.
  if (marks.at(-2) === last) return last === "." ? "," : ".";
  return last;
}

function dateOrderOf(text: string): DateOrder | null {
  const [first = 0, second = 0] = numericDate(text) ?? [];
  if (first > 12) return "dayFirst";
  return second > 12 ? "monthFirst" : null;
}

/**
 * How a column writes its numbers and dates. "1.500" or "02/03/2027" can be read in two ways, but "3.100,25"
 * or "31/01/2027" in the same column says which. Each answer is null where the column shows neither way, or both.
 */
export class Convention {
  private mark?: DecimalMark | null;
  private order?: DateOrder | null;

  constructor(readonly texts: string[] = []) {}

  private shownBy<Way>(wayOf: (text: string) => Way | null): Way | null {
    const [way = null, another] = new Set(this.texts.map(wayOf).filter(Boolean));
    return another ? null : way;
  }

  get decimalMark(): DecimalMark | null {
    if (this.mark === undefined) this.mark = this.shownBy(decimalMarkOf);
    return this.mark;
  }

  get dateOrder(): DateOrder | null {
    if (this.order === undefined) this.order = this.shownBy(dateOrderOf);
    return this.order;
  }
}
