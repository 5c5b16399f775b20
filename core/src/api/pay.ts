import { z } from "zod";
import { GROUPS } from "../grades.ts";

/** What each child adds to the personal minimum; the last amount repeats. Ley 35/2006, article 58. */
export const LEGAL_CHILD_MINIMUMS_EUR = [2400, 2700, 4000, 4500];

/** A field with a default may be missing from a table that a phone has kept. */
export const salaryTableSchema = z.object({
  year: z.int(),
  source: z.string().nullable(),
  provisional: z.boolean().default(false).describe("Worked out from the year before, and not official"),
  groups: z.array(
    z.object({
      group: z.enum(GROUPS),
      baseMonthlyEur: z.number(),
      trienniumMonthlyEur: z.number(),
      extraBaseEur: z.number().nullable(),
      extraTrienniumEur: z.number().nullable(),
    }),
  ),
  levelComplement: z.array(z.object({ level: z.int(), eur: z.number() })),
  irpfRate: z.number().nullable().describe("A flat rate; null where the table carries a scale"),
  irpfScale: z
    .object({
      brackets: z.array(z.object({ fromEur: z.number(), rate: z.number() })),
      personalMinimumEur: z.number(),
      childMinimumsEur: z.array(z.number()).default(LEGAL_CHILD_MINIMUMS_EUR),
      generalExpensesEur: z.number(),
    })
    .nullable(),
  socialRate: z.number().describe("The general scheme's rate, or everyone's where there are no quotas"),
  socialCeilingEur: z.number().nullable(),
  quotas: z
    .array(z.object({ group: z.enum(GROUPS), mufaceEur: z.number(), pasivosEur: z.number() }))
    .default([])
    .describe("Fixed contributions, taken from each of the 14 payments"),
  raises: z
    .array(z.object({ year: z.int(), rate: z.number() }))
    .default([])
    .describe("Each year's general pay raise, up to the table's year"),
});
export type SalaryTable = z.infer<typeof salaryTableSchema>;
