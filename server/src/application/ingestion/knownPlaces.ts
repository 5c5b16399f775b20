import type { Posting } from "@destinos/core";
import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../../db/queries.ts";
import * as tables from "../../db/schema.ts";
import { knownCities, type KnownCities } from "../../domain/cities.ts";
import { directoryOf } from "../../domain/catalogue/sightings.ts";
import { loadUnits } from "../catalogue/facts.ts";

type PlacedPosting = Pick<Posting, "id" | "postCode" | "countryId" | "city">;

function field<Name extends keyof PlacedPosting>(name: Name): SQL<PlacedPosting[Name]> {
  return sql`${tables.postings.data} ->> ${name}`;
}

/** The cities and postings that a file of modules or city figures may name. */
export async function loadKnownPlaces(db: Db): Promise<{ cities: KnownCities; postings: PlacedPosting[] }> {
  const postings = await db
    .select({
      id: field("id"),
      postCode: field("postCode"),
      countryId: field("countryId"),
      city: field("city"),
    })
    .from(tables.postings);
  // The staffing lists are slow to load, and every city that they add has a posting.
  return { cities: knownCities(directoryOf(await loadUnits(db), []), postings), postings };
}
