import { hasAmbiguousSeparator, parseDecimal, parseGroups, toCents, type Group } from "@destinos/core";
import { dayOf, spelledDays } from "../../domain/calendar.ts";
import { InputError } from "../../domain/errors.ts";
import { readCountry } from "../../domain/places.ts";
import { Convention, numericDate } from "./convention.ts";

const AMBIGUOUS_NUMBER =
  "could be thousands or decimals; write it without a thousands separator, with up to two decimals";

/** One value of an operator's file. Each reader gives null for an empty cell, and an error that names the row and column. */
export class Cell {
  constructor(
    readonly text: string,
    private readonly row: number,
    private readonly column: string,
    private readonly convention: Convention = new Convention(),
  ) {}

  fail(problem: string): never {
    throw new InputError(
      `Row ${this.row}, column "${this.column}": ${this.text ? `"${this.text.slice(0, 60)}" ` : ""}${problem}.`,
    );
  }

  /** Fails on an empty cell. */
  need<T>(read: (cell: Cell) => T | null): T {
    return read(this) ?? this.fail("is empty");
  }

  private read<T>(parse: (text: string) => T | null, expected: string): T | null {
    return this.optional() === null ? null : (parse(this.text) ?? this.fail(`is not ${expected}`));
  }

  optional(): string | null {
    return /^(|:|-|–|n\/a|#n\/[ad])$/i.test(this.text) ? null : this.text;
  }

  required(): string {
    return this.need((cell) => cell.optional());
  }

  /** True for "61,538" in a column that has decimal commas. */
  private hasThreeDecimals(): boolean {
    return (
      hasAmbiguousSeparator(this.text) &&
      this.text.includes(this.convention.decimalMark ?? this.fail(AMBIGUOUS_NUMBER))
    );
  }

  number(max = Infinity): number | null {
    const asThousands = this.read(parseDecimal, "a number of 0 or more");
    const value = asThousands !== null && this.hasThreeDecimals() ? asThousands / 1000 : asThousands;
    return value !== null && value > max ? this.fail(`is over ${max}`) : value;
  }

  whole(min: number, max: number): number | null {
    const value = this.read(parseDecimal, "a whole number");
    return value === null || (Number.isInteger(value) && value >= min && value <= max)
      ? value
      : this.fail(`is not a whole number from ${min} to ${max}`);
  }

  /** A code made of digits, without the zeros and separators that spreadsheets add. */
  code(): string | null {
    return this.whole(0, 999_999_999)?.toString() ?? null;
  }

  /** For a column that holds codes or names: "1108", "1.108" and "1108.0" are one code, and other text stays. */
  codeOrText(): string {
    return parseDecimal(this.text)?.toString() ?? this.text;
  }

  cents(maxEuros: number): number | null {
    const euros = this.number(maxEuros);
    // Money has two decimals, so such a cell breaks its column's convention.
    if (this.hasThreeDecimals()) this.fail(AMBIGUOUS_NUMBER);
    return euros === null ? null : toCents(euros);
  }

  /** "6.5%" or "0.065". */
  rate(): number | null {
    return this.read((text) => {
      const value = parseDecimal(text.replace("%", ""));
      const rate = value !== null && text.includes("%") ? Number((value / 100).toFixed(8)) : value;
      return rate !== null && rate < 1 ? rate : null;
    }, "a rate such as 6.5% or 0.065");
  }

  groups(): Group[] | null {
    return this.read(parseGroups, "a group (A1, A2, B, C1, C2, E) or several");
  }

  country(): string | null {
    return this.read(() => readCountry(this.codeOrText()), "a country's ISO code or name");
  }

  day(): string | null {
    return this.read((text) => {
      const iso = /^(\d{4})[-/.]?(\d\d?)[-/.]?(\d\d?)([T ]|$)/.exec(text);
      if (iso) return dayOf(Number(iso[1]), Number(iso[2]), Number(iso[3]));
      const numbers = numericDate(text);
      // Spreadsheets shorten the year, as in "31-ene-27".
      if (!numbers) return spelledDays(text)[0] ?? spelledDays(text.replace(/\b\d\d$/, "20$&"))[0] ?? null;
      const [first, second, year] = numbers;
      const order = first === second ? "dayFirst" : this.convention.dateOrder;
      if (!order) this.fail("could put the day or the month first; write it as YYYY-MM-DD");
      return order === "dayFirst" ? dayOf(year, second, first) : dayOf(year, first, second);
    }, "a date such as 2027-01-31 or 31/01/2027");
  }
}
