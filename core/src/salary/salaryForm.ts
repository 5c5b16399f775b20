// The text fields of the calculator and of "my situation". A message is a key that the screen translates.
import { z } from "zod";
import { GROUPS, MAX_LEVEL, MAX_TRIENNIA, MIN_LEVEL } from "../grades.ts";
import { parseAmount, parseFactor, toCents } from "../money.ts";
import type { SalaryInput } from "./salary.ts";
import { PENSION_SCHEMES, type Situation } from "./situation.ts";

export const MAX_MONTHLY_EUR = 100_000;
export const MAX_MULTIPLIER = 10;
const MAX_RATE_PERCENT = 50;
const MAX_CHILDREN = 15;
const MAX_MOVERS = 20;

export type FieldProblem =
  | "group"
  | "level"
  | "triennia"
  | "trienniaTotal"
  | "scheme"
  | "children"
  | "movers"
  | "amount"
  | "multiplier"
  | "rate";

/** A typed number, null when left blank. */
function typedNumber(
  read: (text: string) => number | null,
  [min, max]: [number, number],
  message: FieldProblem,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === "") return null;
    const value = read(text.trim());
    if (value !== null && value >= min && value <= max) return value;
    context.addIssue({ code: "custom", message });
    return z.NEVER;
  });
}

const whole = (text: string): number | null => (/^\d+$/.test(text) ? Number(text) : null);
const percentage = (text: string): number | null => parseFactor(text.replace(/ ?%$/, ""));
const factor = (text: string): number | null => parseFactor(text.replace(/^[x×] ?/i, ""));

const amount = typedNumber(parseAmount, [0, MAX_MONTHLY_EUR], "amount").transform((euros) =>
  euros === null ? null : toCents(euros),
);
const rate = typedNumber(percentage, [0, MAX_RATE_PERCENT], "rate").transform((percent) =>
  percent === null ? null : percent / 100,
);

export function totalTriennia(triennia: Situation["triennia"]): number {
  return Object.values(triennia).reduce((sum, count) => sum + count, 0);
}

/** Too many triennia in all is a problem of `triennia` as a whole. The screen shows it at the field last edited. */
export const situationFormSchema = z.object({
  group: z.string().pipe(z.enum(GROUPS, "group")),
  triennia: z
    .record(
      z.enum(GROUPS),
      typedNumber(whole, [0, MAX_TRIENNIA], "triennia").transform((count) => count ?? 0),
    )
    .refine((triennia) => totalTriennia(triennia) <= MAX_TRIENNIA, "trienniaTotal"),
  scheme: z.string().pipe(z.enum(PENSION_SCHEMES, "scheme")),
  children: typedNumber(whole, [0, MAX_CHILDREN], "children").transform((count) => count ?? 0),
  movers: typedNumber(whole, [1, MAX_MOVERS], "movers").transform((count) => count ?? 1),
}) satisfies z.ZodType<Situation>;
export type SituationFields = z.input<typeof situationFormSchema>;

/** Turns the calculator's text fields into the input of `estimateSalary`. */
export const salaryFormSchema = situationFormSchema.extend({
  level: typedNumber(whole, [MIN_LEVEL, MAX_LEVEL], "level").pipe(z.number("level")),
  allowance: amount,
  module: amount,
  multiplier: typedNumber(factor, [0.1, MAX_MULTIPLIER], "multiplier"),
  irpfRate: rate,
  socialRate: rate,
}) satisfies z.ZodType<SalaryInput>;
export type SalaryFields = z.input<typeof salaryFormSchema>;
