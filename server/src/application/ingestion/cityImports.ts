import { distinct } from "@destinos/core";
import { upsertAll } from "../../db/queries.ts";
import { cityValues } from "../../db/schema.ts";
import { MADRID_KEY } from "../../domain/cities.ts";
import { parseCitiesFile } from "../../sources/cities/citiesFile.ts";
import { loadDirectory } from "../catalogue/rebuild.ts";
import type { Importer } from "./imports.ts";

export const importCities: Importer = async ({ db }, file) => {
  const { values, skipped } = await parseCitiesFile(file, await loadDirectory(db));
  await db.transaction((tx) =>
    upsertAll(
      tx,
      cityValues,
      [cityValues.cityKey, cityValues.metric, cityValues.series, cityValues.year],
      values,
    ),
  );
  const cities = distinct(values.map((value) => value.cityKey));
  const needsMadrid = !cities.includes(MADRID_KEY) && values.some((value) => !value.rebased);
  return [
    `${values.length} figures for ${cities.length} cities`,
    skipped.length > 0 && `left out, as not cities with a mission: ${distinct(skipped).join(", ")}`,
    needsMadrid && "they show once Madrid's figure for the same year is imported",
  ]
    .filter(Boolean)
    .join("; ");
};
