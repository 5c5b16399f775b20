import {
  CITY_TOPICS,
  distinct,
  groupBy,
  madridDay,
  yearOf,
  type City,
  type CityCoverage,
  type CityFigure,
  type CityMetric,
  type Posting,
} from "@destinos/core";
import { and, eq, inArray, sql } from "drizzle-orm";
import { cityValues, units } from "../db/schema.ts";
import { cityFigures, countryOfKey, MADRID } from "../domain/cities.ts";
import { cityKey } from "../domain/places.ts";
import { keptUntilChange } from "./catalogue/keptUntilChange.ts";
import type { Context } from "./ports.ts";

function cityOf(posting: Posting, figures: CityFigure[]): City {
  const value = (metric: CityMetric): number | null =>
    figures.find((figure) => figure.metric === metric)?.value ?? null;
  return {
    id: posting.cityId,
    name: posting.city,
    countryId: posting.countryId,
    colIndex: value("colIndex"),
    housingIndex: value("housingIndex"),
    groceriesIndex: value("groceriesIndex"),
    qualityOfLife: value("qualityOfLife"),
    dataYear: figures[0]?.year ?? null,
    figures,
  };
}

/** The cities of these postings, each once, in the postings' order. */
export async function citiesAt({ db, clock }: Context, postings: readonly Posting[]): Promise<City[]> {
  const countryIds = distinct([MADRID.countryId, ...postings.map((posting) => posting.countryId)]);
  const values = groupBy(
    await db
      .select()
      .from(cityValues)
      .where(inArray(sql`left(${cityValues.cityKey}, 2)`, countryIds)),
    (value) => countryOfKey(value.cityKey),
  );
  const embassies = await db
    .select({ countryId: units.countryId, city: units.city })
    .from(units)
    .where(and(eq(units.missionType, "embassy"), inArray(units.countryId, countryIds)));
  const capitals = new Map(embassies.map((unit) => [unit.countryId, unit.city]));
  const thisYear = yearOf(madridDay(clock.now()));

  return [...new Map(postings.map((posting) => [posting.cityId, posting])).values()].map((posting) => {
    const { countryId, city } = posting;
    const relevant = [countryId, MADRID.countryId].flatMap((id) => values.get(id) ?? []);
    const capitalKey = cityKey(countryId, capitals.get(countryId) ?? city);
    return cityOf(posting, cityFigures(cityKey(countryId, city), relevant, thisYear, capitalKey));
  });
}

export async function cityAt(context: Context, posting: Posting): Promise<City> {
  return (await citiesAt(context, [posting]))[0] as City;
}

/** Anyone may see this, so that nobody subscribes for a city with no figures. */
export const cityCoverage = keptUntilChange(async (context, { postings }): Promise<CityCoverage> => {
  const cities = (await citiesAt(context, postings)).map(({ id, figures }) => [
    id,
    figures.map(({ metric, reach, station }) => ({ topic: CITY_TOPICS[metric], reach, station })),
  ]);
  return { cities: Object.fromEntries(cities) };
});
