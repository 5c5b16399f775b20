import { type citiesEndpoints } from "@destinos/core";
import { cityAt, cityCoverage } from "../../application/cities.ts";
import { type AppParts, type HandlersOf } from "../handlers.ts";

export function citiesHandlers({ context, catalogue }: AppParts): HandlersOf<typeof citiesEndpoints> {
  return {
    city: ({ params }) => cityAt(context, catalogue.snapshot.posting(params.id)),
    cityCoverage: () => cityCoverage(context, catalogue.snapshot),
  };
}
