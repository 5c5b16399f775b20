import { roundCents, toCents, toEuros, type SalaryTable } from "@destinos/core";
import { cityKey } from "./places.ts";

export interface StoredPayTable {
  data: Omit<SalaryTable, "raises">;
  shipped: boolean;
}

function monthlyCents({ groups, levelComplement }: StoredPayTable["data"]): number[] {
  return [
    ...groups.flatMap((row) => [row.baseMonthlyEur, row.trienniumMonthlyEur]),
    ...levelComplement.map((row) => row.eur),
  ].map(toCents);
}

/**
 * The newest year's table, with the raises up to that year. The exception is our provisional table, which is only
 * the year before with a raise: where the operator has imported other amounts for that year, theirs count.
 */
export function tableInForce(
  tables: readonly StoredPayTable[],
  raises: SalaryTable["raises"],
): SalaryTable | null {
  const [newest, previous] = tables.toSorted((a, b) => b.data.year - a.data.year);
  if (!newest) return null;
  let { data } = newest;
  if (newest.shipped && data.provisional && previous && !previous.shipped) {
    const rate = raises.find(({ year }) => year === newest.data.year)?.rate ?? 0;
    const raised = monthlyCents(previous.data).map((cents) => roundCents(cents * (1 + rate)));
    if (previous.data.irpfRate !== null || raised.join() !== monthlyCents(data).join()) data = previous.data;
  }
  return { ...data, raises: raises.filter(({ year }) => year <= data.year) };
}

/** What the operator has imported about the abroad indemnity. */
export interface AbroadPay {
  /** Monthly cents, by posting id or city key. */
  amounts: ReadonlyMap<string, number>;
  /** By country. */
  multipliers: ReadonlyMap<string, number>;
}

/** The first that exists: the posting's own amount, its country's multiplier, its city's amount. */
export function abroadFigures(
  { amounts, multipliers }: AbroadPay,
  postingId: string,
  { countryId, city }: { countryId: string; city: string },
): { abroadModuleEur: number | null; abroadMultiplier: number | null } {
  const own = amounts.get(postingId);
  const multiplier = multipliers.get(countryId);
  if (own === undefined && multiplier !== undefined)
    return { abroadModuleEur: null, abroadMultiplier: multiplier };
  const cents = own ?? amounts.get(cityKey(countryId, city));
  return { abroadModuleEur: cents === undefined ? null : toEuros(cents), abroadMultiplier: null };
}
