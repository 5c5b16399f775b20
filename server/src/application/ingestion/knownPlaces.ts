import type { Db } from "../../db/queries.ts";
import * as tables from "../../db/schema.ts";
import type { PostingData } from "../../domain/catalogue/postings.ts";
import { knownCities, type KnownCities } from "../../domain/cities.ts";
import { loadDirectory } from "../catalogue/rebuild.ts";

/** The cities and postings that a file of modules or city figures may name. */
export async function loadKnownPlaces(db: Db): Promise<{ cities: KnownCities; postings: PostingData[] }> {
  const postings = (await db.select().from(tables.postings)).map(({ data }) => data);
  return { cities: knownCities(await loadDirectory(db), postings), postings };
}
