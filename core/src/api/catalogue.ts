import { z } from "zod";
import { querySchema } from "../search/query.ts";
import { day, idParams, listOf, MAX_PAGE_SIZE, paging, type Endpoint } from "./common.ts";
import { gazetteFilterSchema, gazetteItemSchema } from "./gazette.ts";
import { salaryTableSchema } from "./pay.ts";
import { holderSchema, lastCallSchema, postingFilterSchema, postingSchema } from "./postings.ts";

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

const howRead = { query: querySchema.optional().describe("How `q` was read") };
const wholePaging = z.object({ ...paging, limit: paging.limit.unwrap().default(MAX_PAGE_SIZE) });

export const catalogueEndpoints = {
  catalogue: {
    method: "GET",
    path: "/catalogue",
    summary: "Every posting and the newest pay table; 304 for a matching If-None-Match",
    response: catalogueSchema,
  },
  postings: {
    method: "GET",
    path: "/postings",
    summary: "Search the active postings: by city, or with `q` the best match first",
    query: postingFilterSchema.extend(paging),
    response: listOf(postingSchema).extend(howRead),
  },
  posting: {
    method: "GET",
    path: "/postings/:id",
    summary: "A posting with its calls and resolutions, newest first",
    params: idParams,
    response: postingSchema.extend({
      calls: z.array(gazetteItemSchema),
      resolutions: z.array(gazetteItemSchema),
      lastCall: lastCallSchema.nullable().default(null),
    }),
  },
  holders: {
    method: "GET",
    path: "/postings/:id/holders",
    summary: "A posting's holders, newest first",
    needs: "holders",
    params: idParams,
    query: wholePaging,
    response: listOf(holderSchema),
  },
  gazette: {
    method: "GET",
    path: "/gazette",
    summary: "Search calls and resolutions: newest first, or with `q` the best match first",
    query: gazetteFilterSchema.extend(paging),
    response: listOf(gazetteItemSchema).extend(howRead),
  },
  gazetteItem: {
    method: "GET",
    path: "/gazette/:id",
    summary: "A gazette item, by id or reference, with its postings",
    params: idParams,
    response: gazetteItemSchema.extend({
      matchedPostings: z.array(postingSchema),
      related: z.array(gazetteItemSchema).default([]).describe("The other items of its call, oldest first"),
    }),
  },
} as const satisfies Record<string, Endpoint>;
