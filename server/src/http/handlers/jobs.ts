import { type jobsEndpoints } from "@destinos/core";
import { findOffer, listOffers } from "../../application/jobOffers.ts";
import { type AppParts, type HandlersOf } from "../handlers.ts";

export function jobsHandlers({ context, catalogue }: AppParts): HandlersOf<typeof jobsEndpoints> {
  return {
    jobs: ({ query }) =>
      listOffers(context, catalogue.snapshot, { ...query, includeExpired: query.includeExpired === "true" }),
    job: ({ params }) => findOffer(context, params.id),
  };
}
