import { z } from "zod";
import { GROUPS } from "../grades.ts";

export const salaryTableSchema = z.object({
  year: z.int(),
  source: z.string().nullable(),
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
      generalExpensesEur: z.number(),
    })
    .nullable(),
  socialRate: z.number(),
  socialCeilingEur: z.number().nullable(),
});
export type SalaryTable = z.infer<typeof salaryTableSchema>;
