import { z } from "zod";
import { querySchema } from "../search/query.ts";
import { catalogueSchema } from "./catalogue.ts";
import { idParams, listOf, MAX_PAGE_SIZE, paging, type Endpoint } from "./common.ts";
import { gazetteFilterSchema, gazetteItemSchema } from "./gazette.ts";
import { holderSchema, lastCallSchema } from "./postingDetail.ts";
import { postingFilterSchema, postingSchema } from "./postings.ts";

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
