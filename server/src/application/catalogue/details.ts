// The data that GO unlocks. It is read from the database on request, and is in no snapshot.
import type { City, CityMetric, Holder, Posting } from "@destinos/core";
import { eq, inArray } from "drizzle-orm";
import { cityValues, holders } from "../../db/schema.ts";
import { madridDay, yearOf } from "../../domain/calendar.ts";
import { newestHolderFirst } from "../../domain/catalogue/holders.ts";
import { cityFigures, MADRID_KEY } from "../../domain/cities.ts";
import { cityKey } from "../../domain/places.ts";
import type { Context } from "../ports.ts";

export async function holdersAt({ db }: Context, postingId: string): Promise<Holder[]> {
  return (await db.select().from(holders).where(eq(holders.postingId, postingId))).sort(newestHolderFirst);
}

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
