import { type jobsEndpoints } from "@destinos/core";
import { findOffer, listOffers } from "../../application/jobOffers.ts";
import { type AppParts, type HandlersOf } from "../handlers.ts";

export function jobsHandlers({ context }: AppParts): HandlersOf<typeof jobsEndpoints> {
  return {
    jobs: ({ query }) => listOffers(context, query.includeExpired === "true", query.limit, query.offset),
    job: ({ params }) => findOffer(context, params.id),
  };
}
