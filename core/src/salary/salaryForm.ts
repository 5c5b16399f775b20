import { z } from "zod";
import { GROUPS, MAX_LEVEL, MAX_TRIENNIA, MIN_LEVEL } from "../grades.ts";
import { parseDecimal, toCents } from "../money.ts";
import type { SalaryInput } from "./salary.ts";

export const MAX_MONTHLY_EUR = 100_000;
const MAX_RATE_PERCENT = 50;

/** A typed number, null when left blank. The message is a key that the screen translates. */
function typedNumber(read: (text: string) => number | null, max: number, message: string) {
  return z.string().transform((text, context) => {
    if (text.trim() === "") return null;
    const value = read(text.trim());
    if (value !== null && value <= max) return value;
    context.addIssue({ code: "custom", message });
    return z.NEVER;
  });
}

const whole = (text: string): number | null => (/^\d+$/.test(text) ? Number(text) : null);
const percentage = (text: string): number | null => {
  const digits = /^(\d+(?:[.,]\d*)?) ?%?$/.exec(text)?.[1];
  return digits ? Number(digits.replace(",", ".")) : null;
};

const amount = typedNumber(parseDecimal, MAX_MONTHLY_EUR, "amount").transform((euros) =>
  euros === null ? null : toCents(euros),
);
const rate = typedNumber(percentage, MAX_RATE_PERCENT, "rate").transform((percent) =>
  percent === null ? null : percent / 100,
);

/** Turns the calculator's text fields into the input of `estimateSalary`. */
export const salaryFormSchema = z
  .object({
    group: z.enum(GROUPS, "group"),
    level: typedNumber(whole, MAX_LEVEL, "level").pipe(z.number("level").min(MIN_LEVEL, "level")),
    triennia: z.record(
      z.enum(GROUPS),
      typedNumber(whole, MAX_TRIENNIA, "triennia").transform((count) => count ?? 0),
    ),
    allowance: amount,
    module: amount,
    irpfRate: rate,
    socialRate: rate,
  })
  .superRefine(({ group, triennia }, context) => {
    if (Object.values(triennia).reduce((sum, count) => sum + count, 0) > MAX_TRIENNIA) {
      context.addIssue({ code: "custom", path: ["triennia", group], message: "trienniaTotal" });
    }
  }) satisfies z.ZodType<SalaryInput>;

export type SalaryFields = z.input<typeof salaryFormSchema>;
