import { type citiesEndpoints, type CityCoverage } from "@destinos/core";
import { cityAt, cityCoverage } from "../../application/cities.ts";
import { type AppParts, type HandlersOf } from "../handlers.ts";

export function citiesHandlers({ context, catalogue }: AppParts): HandlersOf<typeof citiesEndpoints> {
  // Importing city figures gives a new snapshot, and figures grow too old only from one day to the next.
  const coverages = new WeakMap<object, { day: string; coverage: CityCoverage }>();
  return {
    city: ({ params }) => cityAt(context, catalogue.snapshot.posting(params.id)),
    async cityCoverage() {
      const { snapshot } = catalogue;
      const known = coverages.get(snapshot);
      if (known?.day === snapshot.today) return known.coverage;
      const coverage = await cityCoverage(context, snapshot.postings);
      coverages.set(snapshot, { day: snapshot.today, coverage });
      return coverage;
    },
  };
}
