import { z } from "zod";
import { day } from "./values.ts";

/** What a posting's newest call says about it, in the annex's own words. */
export const lastCallSchema = z.object({
  id: z.string(),
  gazetteRef: z.string(),
  publishedOn: day,
  duties: z.string().nullable(),
  merits: z.string().nullable(),
});
export type LastCall = z.infer<typeof lastCallSchema>;

export const holderSchema = z.object({
  id: z.string(),
  postingId: z.string(),
  displayName: z.string(),
  fromDate: day
    .nullable()
    .describe("The day the appointment was published; null if only the dismissal is known"),
  toDate: day.nullable(),
  sourceResolutionId: z.string().nullable(),
});
export type Holder = z.infer<typeof holderSchema>;
