import { CITY_METRICS, CITY_SOURCES } from "@destinos/core";
import { isBase, type CityValue, type KnownCities } from "../../domain/cities.ts";
import { InputError } from "../../domain/errors.ts";
import type { Cell } from "../table/cell.ts";
import type { SourceFile } from "../table/sheet.ts";
import { hasColumns, readTable, type Columns } from "../table/table.ts";
import { saysYes } from "../table/yesNo.ts";
import { CityReading } from "./cityReading.ts";
import { parseEurostatFile } from "./eurostatFile.ts";
import { parseJournalFile } from "./journalFile.ts";
import { coefficientAt, placeOf, stationByName } from "./stations.ts";

const COEFFICIENT_LIST: Columns<"country" | "city" | "value" | "year"> = {
  headers: {
    country: ["iso3"],
    city: ["station_label"],
    value: ["index_brussels_100"],
    year: ["latest_year"],
  },
  required: ["country", "city", "value", "year"],
};

const yearIn = (cell: Cell): number => cell.need(() => cell.whole(1990, 2100));

/** Null if the file is not such a list. */
async function parseCoefficientList(file: SourceFile, known: KnownCities): Promise<CityReading | null> {
  if (!(await hasColumns(file, COEFFICIENT_LIST))) return null;
  const reading = new CityReading();
  for (const row of await readTable(file, COEFFICIENT_LIST)) {
    const station = stationByName(row.city.required(), row.country.country(), known);
    const value = row.value.number();
    if (!station) reading.skip(row.city.text);
    else if (value) reading.add(coefficientAt(station, value, yearIn(row.year)), row.city);
  }
  return reading;
}

/** Rents copied from Eurostat are one series with its downloads, so that the newer edition shows. */
function seriesOf(source: string): string {
  return source === CITY_SOURCES.rents ? "eurostat FLAT2" : `table ${source}`;
}

async function parsePlainTable(file: SourceFile, known: KnownCities): Promise<CityReading> {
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
    required: ["year", "source"],
  });
  const reading = new CityReading();
  for (const row of rows) {
    const countryId = row.country.country();
    const wholeCountry = countryId !== null && row.city.optional() === null;
    const station = wholeCountry
      ? { countryId, city: null }
      : stationByName(row.city.required(), countryId, known);
    const source = row.source.required();
    const edition = { source, series: seriesOf(source), year: yearIn(row.year), half: 0, rebased: true };
    for (const metric of CITY_METRICS) {
      const value = row[metric].number(metric === "qualityOfLife" ? 100 : 100_000);
      const excludesHousing = metric === "colIndex" && saysYes(row.excludesHousing);
      if (!station) reading.skip(row.city.text);
      else if (value)
        reading.add(
          { ...placeOf(station), ...edition, metric, value, excludesHousing },
          wholeCountry ? row.country : row.city,
        );
    }
  }

  // Where the table has a row for Madrid or Spain, its indices may have any base.
  const kindOf = ({ series, metric }: CityValue): string => `${series} ${metric}`;
  const withBase = new Set(reading.values.filter(isBase).map(kindOf));
  for (const value of reading.values)
    value.rebased = value.metric === "qualityOfLife" || !withBase.has(kindOf(value));
  return reading;
}

/** Reads any of the layouts in docs/cities.md, telling them apart by their headers. */
export async function parseCitiesFile(
  file: SourceFile,
  known: KnownCities,
): Promise<{ values: CityValue[]; skipped: string[] }> {
  const { values, skipped } =
    (await parseEurostatFile(file, known)) ??
    (await parseJournalFile(file, known)) ??
    (await parseCoefficientList(file, known)) ??
    (await parsePlainTable(file, known));
  if (values.length === 0)
    throw new InputError(
      `${file.name} has no figure for a place that can be identified. Give each city's country, or Eurostat's code.`,
    );
  return { values, skipped };
}
