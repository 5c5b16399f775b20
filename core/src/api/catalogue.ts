import { z } from "zod";
import { idParams, listOf, MAX_PAGE_SIZE, paging, type Endpoint } from "./common.ts";
import { gazetteFilterSchema, gazetteItemSchema } from "./gazette.ts";
import { salaryTableSchema } from "./pay.ts";
import { holderSchema, postingFilterSchema, postingSchema } from "./postings.ts";

export const catalogueSchema = z.object({
  etag: z.string(),
  postings: z.array(postingSchema),
  salaryTable: salaryTableSchema.nullable(),
});
export type Catalogue = z.infer<typeof catalogueSchema>;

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
    summary: "Search the active postings",
    query: postingFilterSchema.extend(paging),
    response: listOf(postingSchema),
  },
  posting: {
    method: "GET",
    path: "/postings/:id",
    summary: "A posting with its calls and resolutions, newest first",
    params: idParams,
    response: postingSchema.extend({
      calls: z.array(gazetteItemSchema),
      resolutions: z.array(gazetteItemSchema),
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
    summary: "Search calls and resolutions, newest first",
    query: gazetteFilterSchema.extend(paging),
    response: listOf(gazetteItemSchema),
  },
  gazetteItem: {
    method: "GET",
    path: "/gazette/:id",
    summary: "A gazette item, by id or reference, with its postings",
    params: idParams,
    response: gazetteItemSchema.extend({ matchedPostings: z.array(postingSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
