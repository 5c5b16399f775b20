import { z } from "zod";
import { GROUPS } from "../grades.ts";
import { day, instant } from "./common.ts";
import { postingSchema } from "./postings.ts";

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

export const catalogueSchema = z.object({
  etag: z.string(),
  postings: z.array(postingSchema),
  salaryTable: salaryTableSchema.nullable(),
});
export type Catalogue = z.infer<typeof catalogueSchema>;

export const jobOfferSchema = z.object({
  id: z.string(),
  missionName: z.string(),
  city: z.string(),
  role: z.string(),
  deadline: day.nullable(),
  sourceUrl: z.string(),
  body: z.string(),
  status: z.enum(["open", "closed"]),
});
export type JobOffer = z.infer<typeof jobOfferSchema>;

export const SOURCE_NAMES = ["gazette", "staffing", "jobs"] as const;
export type SourceName = (typeof SOURCE_NAMES)[number];

export const OIDC_PROVIDERS = ["apple", "google"] as const;
export type OidcProvider = (typeof OIDC_PROVIDERS)[number];

export const serviceInfoSchema = z.object({
  mode: z.enum(["local", "production"]),
  testData: z.boolean(),
  sources: z.array(
    z.object({
      name: z.enum(SOURCE_NAMES),
      state: z.enum(["running", "ok", "failed"]),
      lastSuccessAt: instant.nullable(),
    }),
  ),
  citySources: z.array(z.string()),
  providers: z.array(z.enum(OIDC_PROVIDERS)),
});
export type ServiceInfo = z.infer<typeof serviceInfoSchema>;
