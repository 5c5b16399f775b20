import type { SalaryTable } from "../api/pay.ts";
import { GROUPS, type Group } from "../grades.ts";
import { roundCents, toCents } from "../money.ts";

/** Amounts are monthly, in cents. An unknown allowance or module is null, and is left out. */
export interface SalaryInput {
  group: Group;
  level: number;
  triennia: Partial<Record<Group, number>>;
  allowance: number | null;
  module: number | null;
  irpfRate?: number | null;
  socialRate?: number | null;
}

/** One ordinary month, in cents. */
export interface SalaryEstimate {
  base: number;
  triennia: number;
  levelComplement: number;
  allowance: number | null;
  module: number | null;
  gross: number;
  irpf: number;
  social: number;
  net: number;
  /** The share of the whole gross that is withheld. */
  irpfRate: number;
  /** Applies to the gross up to the table's ceiling. */
  socialRate: number;
}

type TaxScale = NonNullable<SalaryTable["irpfScale"]>;

function taxOn(cents: number, brackets: TaxScale["brackets"]): number {
  return brackets.reduce((tax, bracket, index) => {
    const top = Math.min(cents, toCents(brackets[index + 1]?.fromEur ?? Infinity));
    return tax + Math.max(0, top - toCents(bracket.fromEur)) * bracket.rate;
  }, 0);
}

function withholdingRate(year: number, contributions: number, scale: TaxScale): number {
  const taxable = year - contributions - toCents(scale.generalExpensesEur);
  const tax = taxOn(taxable, scale.brackets) - taxOn(toCents(scale.personalMinimumEur), scale.brackets);
  return Math.max(0, tax / year);
}

/** Null where the table has no figure for the group, a triennium's group or the level. */
export function estimateSalary(table: SalaryTable, input: SalaryInput): SalaryEstimate | null {
  const payOf = (group: Group) => table.groups.find((row) => row.group === group);
  const own = payOf(input.group);
  const levelEur = table.levelComplement.find((row) => row.level === input.level)?.eur;
  if (!own || levelEur === undefined) return null;

  let triennia = 0;
  let extraTriennia = 0;
  for (const group of GROUPS) {
    const count = input.triennia[group];
    if (!count) continue;
    const pay = payOf(group);
    if (!pay) return null;
    triennia += count * toCents(pay.trienniumMonthlyEur);
    extraTriennia += count * toCents(pay.extraTrienniumEur ?? 0);
  }

  const base = toCents(own.baseMonthlyEur);
  const levelComplement = toCents(levelEur);
  const complements = levelComplement + (input.allowance ?? 0);
  const taxed = base + triennia + complements;
  const gross = taxed + (input.module ?? 0);

  const socialRate = input.socialRate ?? table.socialRate;
  const ceiling = toCents(table.socialCeilingEur ?? Infinity);
  const social = roundCents(Math.min(gross, ceiling) * socialRate);

  const flatRate = input.irpfRate ?? table.irpfRate;
  let irpf: number;
  if (flatRate !== null) irpf = roundCents(gross * flatRate);
  else if (table.irpfScale) {
    const year = 12 * taxed + 2 * (toCents(own.extraBaseEur ?? 0) + extraTriennia + complements);
    irpf = roundCents(
      taxed * withholdingRate(year, socialRate * Math.min(year, 12 * ceiling), table.irpfScale),
    );
  } else return null;

  const { allowance, module } = input;
  const net = gross - irpf - social;
  return {
    base,
    triennia,
    levelComplement,
    allowance,
    module,
    gross,
    irpf,
    social,
    net,
    irpfRate: flatRate ?? irpf / gross,
    socialRate,
  };
}
