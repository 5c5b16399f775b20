// Contributions and income tax. Amounts are in cents; docs/salary.md explains the method.
import type { SalaryTable } from "../api/pay.ts";
import { PAYMENTS_PER_YEAR, type Group } from "../grades.ts";
import { roundCents, toCents } from "../money.ts";
import type { PensionScheme } from "./situation.ts";

export interface Payer {
  group: Group;
  scheme?: PensionScheme;
  children?: number;
  /** The user's own rates, which apply to the whole gross. */
  irpfRate?: number | null;
  socialRate?: number | null;
}

interface Earnings {
  /** An ordinary month without the abroad module, which is free of income tax. */
  taxed: number;
  module: number;
  /** One of the two extra payments. */
  extra: number;
}

/** What is taken from an ordinary month and from one extra payment. */
interface Deduction {
  month: number;
  extra: number;
}

type TaxScale = NonNullable<SalaryTable["irpfScale"]>;

/** Twelve ordinary months and two extra payments. */
export function overTheYear(month: number, extra: number): number {
  return 12 * month + 2 * extra;
}

function atRate(rate: number, month: number, extra: number): Deduction {
  return { month: roundCents(month * rate), extra: roundCents(extra * rate) };
}

/** `deductible` is the year's amount that lowers the tax base. */
export function contributionsOf(
  table: SalaryTable,
  payer: Payer,
  { taxed, module, extra }: Earnings,
): Deduction & { deductible: number } {
  const gross = taxed + module;
  const year = overTheYear(taxed, extra);
  const ceiling = toCents(table.socialCeilingEur ?? Infinity);

  if (typeof payer.socialRate === "number") {
    const own = atRate(payer.socialRate, gross, extra);
    return { ...own, deductible: overTheYear(own.month, own.extra) };
  }

  const quotas = table.quotas.find((row) => row.group === payer.group);
  if (!quotas) {
    // The two extra payments share what the twelve months leave under the ceiling.
    const roomPerExtra = Math.max(0, ceiling - gross) * 6;
    return {
      ...atRate(table.socialRate, Math.min(gross, ceiling), Math.min(extra, roomPerExtra)),
      deductible: table.socialRate * Math.min(year, 12 * ceiling),
    };
  }

  const inPasivos = payer.scheme === "pasivos";
  const fixed = toCents(quotas.mufaceEur) + (inPasivos ? toCents(quotas.pasivosEur) : 0);
  const onPay = inPasivos ? 0 : roundCents(table.socialRate * Math.min(year / 12 + module, ceiling));
  return { month: fixed + onPay, extra: fixed, deductible: PAYMENTS_PER_YEAR * fixed + 12 * onPay };
}

function taxOn(cents: number, brackets: TaxScale["brackets"]): number {
  return brackets.reduce((tax, bracket, index) => {
    const top = Math.min(cents, toCents(brackets[index + 1]?.fromEur ?? Infinity));
    return tax + Math.max(0, top - toCents(bracket.fromEur)) * bracket.rate;
  }, 0);
}

/** Withholding counts each child by half, since the other parent may claim the rest. */
function taxFreeMinimum({ personalMinimumEur, childMinimumsEur }: TaxScale, children: number): number {
  let euros = personalMinimumEur;
  for (let child = 0; child < children; child++)
    euros += (childMinimumsEur[Math.min(child, childMinimumsEur.length - 1)] ?? 0) / 2;
  return toCents(euros);
}

/** Null where the table has neither a flat rate nor a scale. */
export function withholdingOf(
  table: SalaryTable,
  payer: Payer,
  { taxed, module, extra }: Earnings,
  deductible: number,
): Deduction | null {
  const flatRate = payer.irpfRate ?? table.irpfRate;
  if (flatRate !== null) return atRate(flatRate, taxed + module, extra);
  const scale = table.irpfScale;
  if (!scale) return null;
  const year = overTheYear(taxed, extra);
  const taxable = year - deductible - toCents(scale.generalExpensesEur);
  const tax =
    taxOn(taxable, scale.brackets) - taxOn(taxFreeMinimum(scale, payer.children ?? 0), scale.brackets);
  return atRate(tax > 0 ? tax / year : 0, taxed, extra);
}
