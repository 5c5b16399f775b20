// Amounts are in cents; docs/salary.md explains the method.
import type { SalaryTable } from "../api/pay.ts";
import { GROUPS } from "../grades.ts";
import { roundCents, toCents } from "../money.ts";
import { contributionsOf, overTheYear, withholdingOf, type Payer } from "./deductions.ts";
import type { Situation } from "./situation.ts";

/** What the app offers as examples when a country's multiplier is not known. */
export const SAMPLE_MULTIPLIERS = [1.5, 2, 2.5, 3];

/** Amounts are monthly. An unknown one is null, and is left out. */
export interface SalaryInput extends Payer {
  level: number;
  triennia: Situation["triennia"];
  allowance: number | null;
  /** The abroad indemnity as an amount. It counts before the multiplier. */
  module: number | null;
  /** The country's M1 × M2. */
  multiplier?: number | null;
  movers?: number;
}

export interface Payslip {
  gross: number;
  irpf: number;
  social: number;
  net: number;
}

/** One ordinary month, with what follows from it. */
export interface SalaryEstimate extends Payslip {
  base: number;
  triennia: number;
  levelComplement: number;
  allowance: number | null;
  module: number | null;
  /** The one that was given, or the one that the given module amounts to. */
  multiplier: number | null;
  /** Each deduction's share of the whole gross. */
  irpfRate: number;
  socialRate: number;
  /** Null where the table does not give the extra payments. */
  yearly: {
    /** Each of the two. */
    extraPayment: Payslip;
    total: Payslip;
    /** The most that the one-off installation grant could be. */
    grant: number;
  } | null;
}

function payslip(gross: number, irpf: number, social: number): Payslip {
  return { gross, irpf, social, net: gross - irpf - social };
}

/** Each triennium is paid at the rate of the group that it was earned in. */
function trienniaPay(
  table: SalaryTable,
  counts: SalaryInput["triennia"],
): { month: number; extra: number } | null {
  const pay = { month: 0, extra: 0 };
  for (const group of GROUPS) {
    const count = counts[group];
    if (!count) continue;
    const rates = table.groups.find((row) => row.group === group);
    if (!rates) return null;
    pay.month += count * toCents(rates.trienniumMonthlyEur);
    pay.extra += count * toCents(rates.extraTrienniumEur ?? rates.trienniumMonthlyEur);
  }
  return pay;
}

/** Real Decreto 6/1995, article 4.4. `postPay` is a year's pay without triennia. */
function yearlyIndemnity(postPay: number, { module, multiplier = null }: SalaryInput): number | null {
  if (module !== null) return 12 * module;
  return multiplier === null ? null : postPay * (Math.max(1, multiplier) - 1);
}

/** Real Decreto 462/2002, article 25. */
export function grantRate(movers: number): number {
  if (movers <= 2) return 0.08;
  return movers <= 4 ? 0.1 : 0.12;
}

/** Null where the table has no figure for the group, a triennium's group or the level. */
export function estimateSalary(table: SalaryTable, input: SalaryInput): SalaryEstimate | null {
  const rates = table.groups.find((row) => row.group === input.group);
  const levelEur = table.levelComplement.find((row) => row.level === input.level)?.eur;
  const triennia = trienniaPay(table, input.triennia);
  if (!rates || levelEur === undefined || !triennia) return null;

  const base = toCents(rates.baseMonthlyEur);
  const extraBase = toCents(rates.extraBaseEur ?? rates.baseMonthlyEur);
  const levelComplement = toCents(levelEur);
  const complements = levelComplement + (input.allowance ?? 0);
  const postPay = overTheYear(base + complements, extraBase + complements);
  const indemnity = yearlyIndemnity(postPay, input);
  const module = indemnity === null ? null : roundCents(indemnity / 12);

  const earnings = {
    taxed: base + triennia.month + complements,
    module: module ?? 0,
    extra: extraBase + triennia.extra + complements,
  };
  const social = contributionsOf(table, input, earnings);
  const irpf = withholdingOf(table, input, earnings, social.deductible);
  if (!irpf) return null;

  const month = payslip(earnings.taxed + earnings.module, irpf.month, social.month);
  const extraPayment = payslip(earnings.extra, irpf.extra, social.extra);
  const total = payslip(
    overTheYear(month.gross, extraPayment.gross),
    overTheYear(irpf.month, irpf.extra),
    overTheYear(social.month, social.extra),
  );
  const grant = roundCents(grantRate(input.movers ?? 1) * (postPay + (indemnity ?? 0)));
  return {
    ...month,
    base,
    triennia: triennia.month,
    levelComplement,
    allowance: input.allowance,
    module,
    multiplier: indemnity === null ? null : 1 + indemnity / postPay,
    irpfRate: month.irpf / month.gross,
    socialRate: month.social / month.gross,
    yearly: rates.extraBaseEur === null ? null : { extraPayment, total, grant },
  };
}

/** The same post and person under another multiplier. Madrid's is 1. */
export function estimateAt(
  table: SalaryTable,
  input: SalaryInput,
  multiplier: number,
): SalaryEstimate | null {
  return estimateSalary(table, { ...input, module: null, multiplier });
}
