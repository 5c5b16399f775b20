import { distinct, madridDay, yearOf } from "@destinos/core";
import { like } from "drizzle-orm";
import { upsertAll, type Db } from "../../db/queries.ts";
import { cityValues } from "../../db/schema.ts";
import {
  baseOf,
  countryKey,
  countryOfKey,
  isBase,
  isRecentEnough,
  MADRID,
  type CityValue,
  type KnownCities,
} from "../../domain/cities.ts";
import { parseCitiesFile } from "../../sources/cities/citiesFile.ts";
import { eurostatAllowsReuse } from "../../sources/cities/stations.ts";
import { announceChange } from "../catalogue/rebuild.ts";
import type { Importer } from "./imports.ts";
import { loadKnownPlaces } from "./knownPlaces.ts";

export async function storeCityValues(tx: Db, values: readonly CityValue[], shipped: boolean): Promise<void> {
  const { cityKey, metric, series, year, half } = cityValues;
  const rows = values.map((value) => ({ ...value, shipped }));
  await upsertAll(tx, cityValues, [cityKey, metric, series, year, half, cityValues.shipped], rows);
}

const placeName = ({ cityName, cityKey }: CityValue): string => cityName ?? countryOfKey(cityKey);

function listed(lead: string, names: readonly (string | number)[]): string[] {
  return names.length > 0 ? [`${lead}: ${distinct(names).join(", ")}`] : [];
}

/** The places of which no value passes the test. */
function placesWithout(values: readonly CityValue[], test: (value: CityValue) => unknown): CityValue[] {
  const passing = new Set(values.filter(test).map(({ cityKey }) => cityKey));
  return values.filter(({ cityKey }) => !passing.has(cityKey));
}

/** What the operator should know about the values just stored. */
function remarksOn(values: CityValue[], known: KnownCities, bases: CityValue[], thisYear: number): string[] {
  const isRecent = (value: CityValue): boolean => isRecentEnough(value, thisYear);
  const unbased = placesWithout(values.filter(isRecent), (value) => baseOf(value, bases));
  const places = [...new Map(values.map((value) => [value.cityKey, value])).values()];
  const unknown = places.filter(
    (place) =>
      place.cityName && !isBase(place) && !known.cityNamed(place.cityName, countryOfKey(place.cityKey)),
  );
  const restricted = values
    .filter(({ source }) => source.startsWith("Eurostat"))
    .map(({ cityKey }) => countryOfKey(cityKey))
    .filter((countryId) => !eurostatAllowsReuse(countryId));
  return [
    ...listed("kept, though no mission or posting is known there", unknown.map(placeName)),
    ...listed("too old to show", placesWithout(values, isRecent).map(placeName)),
    ...listed(
      "some show only once Madrid's figure is imported for",
      unbased.map(({ year }) => year),
    ),
    ...listed("Eurostat does not allow commercial reuse of its data on", restricted),
  ];
}

export const importCities: Importer = async ({ db, clock }, file) => {
  const { cities } = await loadKnownPlaces(db);
  const { values, skipped } = await parseCitiesFile(file, cities);
  await db.transaction(async (tx) => {
    await announceChange(tx);
    await storeCityValues(tx, values, false);
  });
  const inSpain = await db
    .select()
    .from(cityValues)
    .where(like(cityValues.cityKey, `${countryKey(MADRID.countryId)}%`));
  return [
    `${values.length} figures for ${distinct(values.map(({ cityKey }) => cityKey)).length} places`,
    ...listed("left out, as places that could not be identified", skipped),
    ...remarksOn(values, cities, inSpain.filter(isBase), yearOf(madridDay(clock.now()))),
  ].join("; ");
};
