// Eurostat's two download formats, for the correction coefficients and the rents.
import { CITY_SOURCES, remembered } from "@destinos/core";
import type { CityValue, KnownCities } from "../../domain/cities.ts";
import { InputError } from "../../domain/errors.ts";
import { Cell } from "../table/cell.ts";
import { openAtHeader, type FilledLine, type OpenSheet, type SourceFile } from "../table/sheet.ts";
import { headerKey } from "../table/table.ts";
import { CityReading } from "./cityReading.ts";
import { coefficientAt, stationByCode, type Station } from "./stations.ts";

/** One value. Its dimensions are by `dimensionName`, as written: "ES_CAP", or with a label, "ES_CAP: Madrid". */
interface Observation {
  dimensions: Partial<Record<string, string>>;
  period: Cell;
  value: Cell;
}

/** "2025", or a half-year such as "2025-S2". */
const PERIOD = /^(\d{4})(?:[- ]?S([12]))?$/i;
/** Some downloads put the place's label in this column. */
const PLACE_LABEL = headerKey("Geopolitical entity (reporting)");

const isPeriod = (text: string): boolean => PERIOD.test(text);
const codeOf = (text: string): string => text.replace(/:.*/, "").trim().toUpperCase();
const labelOf = (text: string): string | undefined => /: *(.+)/.exec(text)?.[1];
const dimensionName = (header: string): string => headerKey(header.replace(/[\\:].*/, ""));

function refuseRow({ number }: FilledLine): never {
  throw new InputError(`Row ${number} does not have the header's columns.`);
}

/** TSV has a series a line: its dimensions joined by commas, then a column a period. Letters after a value are flags. */
async function* tsvObservations({ header, body }: OpenSheet): AsyncGenerator<Observation> {
  const periods = [...header.cells.entries()].filter(([, text]) => isPeriod(text));
  const firstPeriod = header.cells.findIndex(isPeriod);
  const lastPeriod = header.cells.findLastIndex(isPeriod);
  // A spreadsheet may have split the dimensions into columns.
  const dimensionsIn = (cells: string[]): string[] =>
    cells.slice(0, firstPeriod).filter(Boolean).join(",").split(",");
  const names = dimensionsIn(header.cells).map(dimensionName);

  for await (const line of body) {
    const { cells, number } = line;
    if (cells.filter(Boolean).length < 2 && !/_(CAP|DEL)/i.test(cells[0] ?? "")) continue;
    if (cells[0] === header.cells[0] && isPeriod(cells[firstPeriod] ?? "") && /geo\\/i.test(cells.join()))
      continue;
    const codes = dimensionsIn(cells);
    if (
      codes.length !== names.length ||
      cells.length <= lastPeriod ||
      cells.slice(header.cells.length).some(Boolean)
    )
      refuseRow(line);
    const dimensions = Object.fromEntries(names.map((name, at) => [name, codes[at]]));
    for (const [at, period] of periods) {
      const value = new Cell((cells[at] ?? "").replace(/\s+[a-z@]+$/i, ""), number, period);
      yield { dimensions, period: new Cell(period, header.number, period), value };
    }
  }
}

/** SDMX-CSV has a value a line, and a column for each dimension. */
async function* sdmxObservations({ header, body }: OpenSheet): AsyncGenerator<Observation> {
  const names = header.cells.map(dimensionName);
  const valueAt = names.indexOf("obsvalue");
  for await (const line of body) {
    const { cells, number } = line;
    if (cells.filter(Boolean).length < 2 || cells[valueAt] === header.cells[valueAt]) continue;
    const dimensions = Object.fromEntries(names.map((name, at) => [name, cells[at]]));
    // An unquoted decimal comma pushes the decimals into the flags' column.
    const shifted = /^\d+$/.test(dimensions.obsflag ?? "") || cells.slice(names.length).some(Boolean);
    if (cells.length <= valueAt || shifted) refuseRow(line);
    yield {
      dimensions,
      period: new Cell(dimensions.timeperiod ?? "", number, "TIME_PERIOD"),
      value: new Cell(dimensions.obsvalue ?? "", number, "OBS_VALUE"),
    };
  }
}

async function observationsIn(file: SourceFile): Promise<AsyncIterable<Observation> | null> {
  const tsv = await openAtHeader(file, (row) =>
    row.some((cell) => /geo\\time/i.test(cell)) ? row.filter(isPeriod).length : 0,
  );
  if (tsv) return tsvObservations(tsv);
  const sdmx = await openAtHeader(file, (row) =>
    Number(["geo", "timeperiod", "obsvalue"].every((name) => row.map(dimensionName).includes(name))),
  );
  return sdmx && sdmxObservations(sdmx);
}

function asRent(coefficient: CityValue, building: string): CityValue {
  return {
    ...coefficient,
    metric: "housingIndex",
    series: `eurostat ${building}`,
    source: building === "FLAT2" ? CITY_SOURCES.rents : `Eurostat, rents (${building})`,
    excludesHousing: false,
  };
}

/** Null if the file is in neither format. */
export async function parseEurostatFile(file: SourceFile, known: KnownCities): Promise<CityReading | null> {
  const observations = await observationsIn(file);
  if (!observations) return null;
  const reading = new CityReading();
  const stations = new Map<string, Station | null>();
  for await (const { dimensions, period, value: cell } of observations) {
    const { geo = "", building, currency = "EUR", coicop = "TOTAL" } = dimensions;
    if (codeOf(currency) !== "EUR" || !/^(TOTAL|CP00)$/.test(codeOf(coicop))) continue;
    const label = labelOf(geo) ?? dimensions[PLACE_LABEL];
    const station = remembered(stations, geo, () => stationByCode(codeOf(geo), label, known));
    if (!station) {
      reading.skip(codeOf(geo));
      continue;
    }
    const [, year, half = 0] =
      PERIOD.exec(period.codeOrText()) ?? period.fail("is not a year or a half-year");
    // Eurostat writes 0 for a figure that it lacks.
    const value = cell.number();
    if (!value) continue;
    const coefficient = coefficientAt(station, value, Number(year), Number(half));
    reading.add(building ? asRent(coefficient, codeOf(building)) : coefficient, cell);
  }
  return reading;
}
