import { z } from "zod";
import { querySchema } from "../search/query.ts";
import { idParams, listOf, paging, type Endpoint } from "./common.ts";
import { day, searchText } from "./values.ts";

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

export const jobFilterSchema = z
  .object({ q: searchText, includeExpired: z.enum(["true", "false"]) })
  .partial();

export const jobsEndpoints = {
  jobs: {
    method: "GET",
    path: "/jobs",
    summary: "Offers for local staff",
    query: jobFilterSchema.extend(paging),
    response: listOf(jobOfferSchema).extend({ query: querySchema.optional() }),
  },
  job: { method: "GET", path: "/jobs/:id", summary: "One offer", params: idParams, response: jobOfferSchema },
} as const satisfies Record<string, Endpoint>;
