import {
  planAllows,
  usesAdvancedFilters,
  type catalogueEndpoints,
  type Results,
  type SearchOptions,
} from "@destinos/core";
import { holdersAt } from "../../application/catalogue/details.ts";
import type { CatalogueSnapshot } from "../../application/catalogue/snapshot.ts";
import type { Caller } from "../caller.ts";
import { encodeCatalogue, encodePage } from "../encodedJson.ts";
import { type AppParts, type HandlersOf } from "../handlers.ts";

/** The caller's plan is looked up only when the typed words hold a condition that needs GO. */
async function searched(
  snapshot: CatalogueSnapshot,
  caller: Caller,
  search: (options: SearchOptions) => Results<object>,
): Promise<Buffer> {
  const { today } = snapshot;
  const free = search({ today });
  const go = Boolean(free.query?.locked.length) && planAllows(await caller.plan(), "advancedFilters");
  return encodePage(snapshot, go ? search({ today, go }) : free);
}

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
      const { snapshot } = catalogue;
      return searched(snapshot, caller, (options) => snapshot.postingSearch.search(query, options));
    },
    posting: async ({ params }) => catalogue.snapshot.postingDetail(params.id),
    async holders({ params, query }) {
      const holders = await holdersAt(context, catalogue.snapshot.posting(params.id).id);
      return { items: holders.slice(query.offset, query.offset + query.limit), total: holders.length };
    },
    gazette({ query }, caller) {
      const { snapshot } = catalogue;
      return searched(snapshot, caller, (options) => snapshot.gazetteSearch.search(query, options));
    },
    gazetteItem: async ({ params }) => catalogue.snapshot.itemDetail(params.id),
  };
}
