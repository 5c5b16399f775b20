import { CITY_METRICS } from "@destinos/core";
import { MADRID_KEY, type CityValue } from "../../domain/cities.ts";
import { InputError } from "../../domain/errors.ts";
import type { MissionDirectory } from "../../domain/missions.ts";
import type { Cell } from "../table/cell.ts";
import type { SourceFile } from "../table/sheet.ts";
import { hasColumns, readTable, UniqueRows, type Columns } from "../table/table.ts";
import { COEFFICIENTS, parseEurostatFile, type CityReading } from "./eurostatFile.ts";
import { isOutsideUnion, stationByName } from "./stations.ts";

const COEFFICIENT_LIST: Columns<"country" | "city" | "value" | "year"> = {
  headers: {
    country: ["iso3"],
    city: ["station_label"],
    value: ["index_brussels_100"],
    year: ["latest_year"],
  },
  required: ["country", "city", "value", "year"],
};

type Place = { cityKey: string; year: number };

function collect<Row extends Record<"city" | "country" | "year", Cell>>(
  rows: Row[],
  directory: MissionDirectory,
  valuesOf: (row: Row, place: Place) => CityValue[],
): CityReading {
  const values = new UniqueRows<CityValue>();
  const skipped: string[] = [];
  for (const row of rows) {
    const cityKey = stationByName(row.city.required(), row.country.country(), directory);
    const read = valuesOf(row, {
      cityKey: cityKey ?? "",
      year: row.year.need((cell) => cell.whole(1990, 2100)),
    });
    if (!cityKey) skipped.push(row.city.text);
    else
      for (const value of read)
        values.add(`${cityKey} ${value.metric} ${value.series} ${value.year}`, value, row.city);
  }
  return { values: values.values(), skipped };
}

async function parseCoefficientList(file: SourceFile, directory: MissionDirectory): Promise<CityReading> {
  return collect(await readTable(file, COEFFICIENT_LIST), directory, (row, place) => {
    const value = row.value.number();
    return value
      ? [{ ...COEFFICIENTS, ...place, value, excludesHousing: isOutsideUnion(place.cityKey) }]
      : [];
  });
}

async function parsePlainTable(file: SourceFile, directory: MissionDirectory): Promise<CityReading> {
  const rows = await readTable(file, {
    headers: {
      city: ["city", "name"],
      country: ["country", "country_id"],
      year: ["year", "data_year"],
      source: ["source"],
      colIndex: ["col_index"],
      housingIndex: ["housing_index"],
      groceriesIndex: ["groceries_index"],
      qualityOfLife: ["quality_of_life"],
      excludesHousing: ["excludes_housing"],
    },
    required: ["city", "year", "source"],
  });
  const reading = collect(rows, directory, (row, place) =>
    CITY_METRICS.flatMap((metric) => {
      const value = row[metric].number(metric === "qualityOfLife" ? 100 : 100_000);
      const source = row.source.required();
      const excludesHousing =
        metric === "colIndex" && /^(yes|true|s[ií]|verdadero|1|x)$/i.test(row.excludesHousing.text);
      return value
        ? [{ ...place, metric, series: `table ${source}`, source, value, rebased: true, excludesHousing }]
        : [];
    }),
  );
  // Where the table has a row for Madrid, its indices may have any base.
  const hasMadrid = new Set(
    reading.values
      .filter((value) => value.cityKey === MADRID_KEY)
      .map(({ series, metric }) => `${series} ${metric}`),
  );
  for (const value of reading.values)
    value.rebased = value.metric === "qualityOfLife" || !hasMadrid.has(`${value.series} ${value.metric}`);
  return reading;
}

/** Reads Eurostat's TSV, a list of its coefficients, or the plain table, telling them apart by their headers. */
export async function parseCitiesFile(file: SourceFile, directory: MissionDirectory): Promise<CityReading> {
  const reading =
    (await parseEurostatFile(file, directory)) ??
    (await ((await hasColumns(file, COEFFICIENT_LIST)) ? parseCoefficientList : parsePlainTable)(
      file,
      directory,
    ));
  if (reading.values.length === 0)
    throw new InputError(`${file.name} has no figure for a city with a mission.`);
  return reading;
}
