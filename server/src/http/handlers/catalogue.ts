import { usesAdvancedFilters, type catalogueEndpoints } from "@destinos/core";
import { holdersAt } from "../../application/catalogue/details.ts";
import { encodeCatalogue, encodePage } from "../encodedJson.ts";
import { type AppParts, type HandlersOf } from "../handlers.ts";

export function catalogueHandlers({ context, catalogue }: AppParts): HandlersOf<typeof catalogueEndpoints> {
  return {
    async catalogue(_, { request }, reply) {
      const { etag, plain, gzipped } = encodeCatalogue(catalogue.snapshot);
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
      return encodePage(catalogue.snapshot, catalogue.snapshot.postingSearch.search(query));
    },
    posting: async ({ params }) => catalogue.snapshot.postingDetail(params.id),
    async holders({ params, query }) {
      const holders = await holdersAt(context, catalogue.snapshot.posting(params.id).id);
      return { items: holders.slice(query.offset, query.offset + query.limit), total: holders.length };
    },
    gazette: async ({ query }) =>
      encodePage(catalogue.snapshot, catalogue.snapshot.gazetteSearch.search(query)),
    gazetteItem: async ({ params }) => catalogue.snapshot.itemDetail(params.id),
  };
}
