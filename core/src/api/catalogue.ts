import { z } from "zod";
import { day } from "./values.ts";
import { salaryTableSchema } from "./pay.ts";
import { postingSchema } from "./postings.ts";

// A field with a default is missing from replies that phones cached in stored format 1.
export const catalogueSchema = z.object({
  etag: z.string(),
  postings: z.array(postingSchema),
  salaryTable: salaryTableSchema.nullable(),
  gazetteCountries: z
    .array(postingSchema.pick({ countryId: true, countryNameEs: true, countryNameEn: true }))
    .default([])
    .describe("Every country that has a gazette item"),
  gazetteMinistries: z.array(z.string()).default([]).describe("Every ministry that has a gazette item"),
  lastClosedOn: day.nullable().default(null).describe("When the last call closed"),
});
export type Catalogue = z.infer<typeof catalogueSchema>;
