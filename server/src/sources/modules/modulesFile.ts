import { MAX_MONTHLY_EUR, MAX_MULTIPLIER, parseFactor, type Posting } from "@destinos/core";
import type { KnownCities } from "../../domain/cities.ts";
import { InputError } from "../../domain/errors.ts";
import { cityKey } from "../../domain/places.ts";
import type { Cell } from "../table/cell.ts";
import type { SourceFile } from "../table/sheet.ts";
import { hasColumns, readTable, UniqueRows, type Row } from "../table/table.ts";

/** A null, written "unknown", withdraws the stored value. */
export interface ModulesFile {
  /** For a posting's id or a city's key. */
  amounts: { target: string; monthlyCents: number | null }[];
  multipliers: { countryId: string; multiplier: number | null }[];
}

const HEADERS = {
  posting: ["posting", "post_code", "posting_id"],
  city: ["city"],
  country: ["country", "country_id", "país"],
  amount: ["monthly_eur", "abroad_module_eur"],
  m1: ["m1"],
  m2: ["m2"],
  multiplier: ["multiplier", "multiplicador", "product", "m1×m2", "m1xm2"],
};
type ModuleRow = Row<keyof typeof HEADERS>;

const withdraws = (cell: Cell): boolean => /^unknown$/i.test(cell.text);

function factorIn(cell: Cell): number {
  const factor = parseFactor(cell.required()) ?? 0;
  return factor > 0 && factor <= MAX_MULTIPLIER
    ? factor
    : cell.fail(`is not a number over 0 and up to ${MAX_MULTIPLIER}`);
}

function multiplierIn({ m1, m2, multiplier }: ModuleRow): number | null {
  if ([m1, m2, multiplier].some(withdraws)) return null;
  if (!m1.optional() && !m2.optional()) return factorIn(multiplier);
  const product = Number((factorIn(m1) * factorIn(m2)).toFixed(10));
  if (product > MAX_MULTIPLIER) m2.fail(`makes M1 × M2 over ${MAX_MULTIPLIER}`);
  // A column of products beside M1 and M2 is usually rounded to two decimals.
  if (multiplier.optional() && Math.abs(factorIn(multiplier) - product) > 0.01)
    multiplier.fail(`is not M1 × M2, which is ${product}`);
  return product;
}

function targetOf(
  { posting, city, country }: ModuleRow,
  known: KnownCities,
  ids: Map<string, string>,
): string {
  if (posting.optional()) {
    const code = /^[\d., ]+$/.test(posting.text) ? posting.code() : null;
    return ids.get(code ?? posting.text.toLowerCase()) ?? posting.fail("is no posting's code or id");
  }
  const place =
    known.cityNamed(city.required(), country.country()) ??
    city.fail("is not a city with a mission or a posting");
  return cityKey(place.countryId, place.city);
}

/** The rows, under whichever of the value columns the file has. */
async function rowsOf(file: SourceFile): Promise<ModuleRow[]> {
  const required: (keyof ModuleRow)[] = [];
  for (const name of ["amount", "multiplier", "m1", "m2"] as const)
    if (await hasColumns(file, { headers: HEADERS, required: [name] })) required.push(name);
  if (required.length === 0)
    throw new InputError(`${file.name} has no column "monthly_eur", "multiplier", or "m1" and "m2".`);
  return readTable(file, { headers: HEADERS, required: required.slice(0, 1) });
}

export async function parseModulesFile(
  file: SourceFile,
  known: KnownCities,
  postings: readonly Pick<Posting, "id" | "postCode">[],
): Promise<ModulesFile> {
  const ids = new Map<string, string>();
  for (const { id, postCode } of postings) ids.set(id, id).set(postCode ?? id, id);

  const amounts = new UniqueRows<ModulesFile["amounts"][number]>();
  const multipliers = new UniqueRows<ModulesFile["multipliers"][number]>();
  for (const row of await rowsOf(file)) {
    const { posting, city, country, amount } = row;
    if ([row.m1, row.m2, row.multiplier].some((cell) => cell.optional())) {
      const misplaced = [posting, city, amount].find((cell) => cell.optional());
      misplaced?.fail("cannot share a row with a multiplier, which is for a whole country");
      const countryId = country.need((cell) => cell.country());
      multipliers.add(countryId, { countryId, multiplier: multiplierIn(row) }, country);
    } else {
      if (country.optional() && !posting.optional() && !city.optional())
        country.fail("needs a multiplier; an amount needs a posting or a city");
      const target = targetOf(row, known, ids);
      const monthlyCents = withdraws(amount) ? null : amount.need((cell) => cell.cents(MAX_MONTHLY_EUR));
      amounts.add(target, { target, monthlyCents }, posting.optional() ? posting : city);
    }
  }
  return { amounts: amounts.values(), multipliers: multipliers.values() };
}
