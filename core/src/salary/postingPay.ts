import { z } from "zod";
import type { SalaryTable } from "../api/pay.ts";
import type { Posting } from "../api/postings.ts";
import { yearOf } from "../days.ts";
import type { Group } from "../grades.ts";
import { roundCents, toCents } from "../money.ts";
import { estimateAt, estimateSalary, type SalaryEstimate, type SalaryInput } from "./salary.ts";
import { MAX_MULTIPLIER } from "./salaryForm.ts";
import { UNKNOWN_SITUATION, type Situation } from "./situation.ts";

/** What a user typed for a country. An amount is right for one post only, so the others get its multiplier. */
export const typedIndemnitySchema = z.object({
  multiplier: z.number().nullable(),
  amount: z.object({ postingId: z.string(), cents: z.int() }).nullable(),
});
export type TypedIndemnity = z.infer<typeof typedIndemnitySchema>;

export interface Indemnity {
  module: number | null;
  multiplier: number | null;
}

/** An estimate, with all that must be said beside it. */
export interface LabelledEstimate {
  input: SalaryInput;
  estimate: SalaryEstimate;
  /** The same post and person with no indemnity. */
  madrid: SalaryEstimate;
  /** The indemnity, most of the pay abroad, is not known. The headline itself must say so. */
  beforeIndemnity: boolean;
  withoutAllowance: boolean;
  /** The year of the published allowance, where it was raised to the table's. */
  allowanceRaisedFrom: number | null;
  tableYear: number;
  provisional: boolean;
}

/** Null where either the user's group or the post's groups are not known. */
export function groupMayApply({ groups }: Pick<Posting, "groups">, own: Group | null): boolean | null {
  return own && groups.length > 0 ? groups.includes(own) : null;
}

/** The user's own group, unless the post is not open to it. */
export function groupPaidAt(posting: Pick<Posting, "groups">, own: Group | null): Group | undefined {
  return own && groupMayApply(posting, own) !== false ? own : posting.groups[0];
}

/** A posting's monthly allowance in cents, with the raises between its year and the table's. */
export function currentAllowance(
  table: SalaryTable,
  { specificAllowanceEur, figuresDate }: Posting,
): { cents: number; raisedFrom: number | null } | null {
  if (specificAllowanceEur === null) return null;
  const published = yearOf(figuresDate);
  const raises = table.raises.filter(({ year }) => year > published && year <= table.year);
  const cents = raises.reduce((amount, { rate }) => amount * (1 + rate), toCents(specificAllowanceEur));
  return { cents: roundCents(cents), raisedFrom: raises.length > 0 ? published : null };
}

/** What the user's entry for a country means for one of its postings. */
export function typedIndemnityAt(postingId: string, typed: TypedIndemnity | undefined): Indemnity {
  return typed?.amount?.postingId === postingId
    ? { module: typed.amount.cents, multiplier: null }
    : { module: null, multiplier: typed?.multiplier ?? null };
}

/** What to remember for a country, from an estimate whose indemnity the user typed. */
export function typedIndemnityOf(postingId: string, labelled: LabelledEstimate): TypedIndemnity {
  const { input, estimate, withoutAllowance } = labelled;
  if (input.module === null) return { multiplier: input.multiplier ?? null, amount: null };
  // An amount says nothing of other posts unless the whole pay that it multiplies is known.
  const implied = Number(estimate.multiplier?.toFixed(4));
  return {
    multiplier: !withoutAllowance && implied <= MAX_MULTIPLIER ? implied : null,
    amount: { postingId, cents: input.module },
  };
}

function operatorsIndemnity({ abroadModuleEur, abroadMultiplier }: Posting): Indemnity {
  return { module: abroadModuleEur === null ? null : toCents(abroadModuleEur), multiplier: abroadMultiplier };
}

/** Estimates from what the user gave, taking from the posting the allowance and indemnity that they left out. */
export function labelledEstimate(
  table: SalaryTable,
  given: SalaryInput,
  posting?: Posting,
): LabelledEstimate | null {
  const published = posting && given.allowance === null ? currentAllowance(table, posting) : null;
  const gaveIndemnity = typeof (given.module ?? given.multiplier) === "number";
  const input = {
    ...given,
    ...(published && { allowance: published.cents }),
    ...(posting && !gaveIndemnity && operatorsIndemnity(posting)),
  };
  const estimate = estimateSalary(table, input);
  const madrid = estimateAt(table, input, 1);
  if (!estimate || !madrid) return null;
  return {
    input,
    estimate,
    madrid,
    beforeIndemnity: estimate.module === null,
    withoutAllowance: estimate.allowance === null,
    allowanceRaisedFrom: published?.raisedFrom ?? null,
    tableYear: table.year,
    provisional: table.provisional,
  };
}

/** What a posting would pay someone. Null where its group or level is not known, or is not in the table. */
export function estimatePosting(
  table: SalaryTable,
  posting: Posting,
  situation: Situation = UNKNOWN_SITUATION,
  typed?: TypedIndemnity,
): LabelledEstimate | null {
  const group = groupPaidAt(posting, situation.group);
  const { level } = posting;
  if (!group || level === null) return null;
  const given = { ...situation, group, level, allowance: null, ...typedIndemnityAt(posting.id, typed) };
  return labelledEstimate(table, given, posting);
}
