import type { City, CityMetric, Posting } from "@destinos/core";
import { madridDay, yearOf } from "@destinos/core";
import { inArray } from "drizzle-orm";
import { cityValues } from "../db/schema.ts";
import { cityFigures, MADRID_KEY } from "../domain/cities.ts";
import { cityKey } from "../domain/places.ts";
import type { Context } from "./ports.ts";

export async function cityAt({ db, clock }: Context, posting: Posting): Promise<City> {
  const key = cityKey(posting.countryId, posting.city);
  const values = await db
    .select()
    .from(cityValues)
    .where(inArray(cityValues.cityKey, [key, MADRID_KEY]));
  const figures = cityFigures(key, values, yearOf(madridDay(clock.now())));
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
