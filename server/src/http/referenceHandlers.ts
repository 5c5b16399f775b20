import { usesAdvancedFilters } from "@destinos/core";
import { sql } from "drizzle-orm";
import { cityAt, holdersAt } from "../application/catalogue/details.ts";
import type { LiveCatalogue } from "../application/catalogue/liveCatalogue.ts";
import { findOffer, listOffers } from "../application/jobOffers.ts";
import { serviceInfo } from "../application/operator/status.ts";
import type { Context } from "../application/ports.ts";
import { encodeCatalogue, encodePage } from "./encodedJson.ts";
import { OK, type Handlers } from "./handlers.ts";

export function referenceHandlers(
  context: Context,
  live: LiveCatalogue,
  testData: boolean,
): Handlers<
  | "health"
  | "info"
  | "catalogue"
  | "postings"
  | "posting"
  | "holders"
  | "city"
  | "gazette"
  | "gazetteItem"
  | "jobs"
  | "job"
> {
  return {
    async health() {
      await context.db.execute(sql`select 1`);
      return OK;
    },
    info: () => serviceInfo(context, testData),
    async catalogue(_, { request }, reply) {
      const { etag, plain, gzipped } = encodeCatalogue(live.snapshot);
      reply.headers({ etag, vary: "accept-encoding" });
      if (request.headers["if-none-match"]?.includes(etag)) {
        reply.code(304);
        return Buffer.alloc(0);
      }
      if (!request.headers["accept-encoding"]?.includes("gzip")) return plain;
      reply.header("content-encoding", "gzip");
      return gzipped;
    },
    async postings({ query }, caller) {
      if (usesAdvancedFilters(query)) await caller.mustHave("advancedFilters");
      return encodePage(live.snapshot.postingSearch.search(query));
    },
    async posting({ params }) {
      const items = live.snapshot.itemsAbout(params.id);
      return {
        ...live.snapshot.posting(params.id),
        calls: items.filter(({ kind }) => kind === "call"),
        resolutions: items.filter(({ kind }) => kind === "resolution"),
      };
    },
    async holders({ params, query }) {
      const holders = await holdersAt(context, live.snapshot.posting(params.id).id);
      return { items: holders.slice(query.offset, query.offset + query.limit), total: holders.length };
    },
    city: ({ params }) => cityAt(context, live.snapshot.posting(params.id)),
    gazette: async ({ query }) => encodePage(live.snapshot.gazetteSearch.search(query)),
    async gazetteItem({ params }) {
      const item = live.snapshot.item(params.id);
      return { ...item, matchedPostings: item.matchedPostingIds.map((id) => live.snapshot.posting(id)) };
    },
    jobs: ({ query }) => listOffers(context, query.includeExpired === "true", query.limit, query.offset),
    job: ({ params }) => findOffer(context, params.id),
  };
}
