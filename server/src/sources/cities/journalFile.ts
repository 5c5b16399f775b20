// The weightings for third countries that the Official Journal of the EU prints each December.
import { CITY_SOURCES, collapseSpace, phraseOf } from "@destinos/core";
import { DomUtils, parseDocument } from "htmlparser2";
import { MADRID, type KnownCities } from "../../domain/cities.ts";
import { InputError } from "../../domain/errors.ts";
import { readCountry } from "../../domain/places.ts";
import type { Cell } from "../table/cell.ts";
import { openAtHeader, type SourceFile } from "../table/sheet.ts";
import { readTitledTable } from "../table/table.ts";
import { CityReading } from "./cityReading.ts";
import { coefficientAt, stationByName, type Station } from "./stations.ts";

const isPlaceHeader = (text: string): boolean => /^(places?|lugar(es)?|country|pais)\b/.test(phraseOf(text));
const isWeightingHeader = (text: string): boolean =>
  /^(weightings?|correction coefficients?|coeficientes? corrector(es)?)\b/.test(phraseOf(text));
const FOOTNOTE_MARK = /\(\s*[*\d]+\s*\)|\*+\d*/g;

/** The rows of a saved page's tables, as tab-separated text. */
function tablesOfPage({ name, bytes }: SourceFile): SourceFile {
  const rows = DomUtils.getElementsByTagName("tr", parseDocument(bytes.toString())).map((row) =>
    DomUtils.getElementsByTagName((tag) => tag === "td" || tag === "th", row)
      .map((cell) => collapseSpace(cell.children.map(DomUtils.textContent).join(" ")))
      .join("\t"),
  );
  // The masthead and the footnotes are tables too, with fewer columns.
  return { name, bytes: Buffer.from(rows.filter((row) => row.split("\t").length > 2).join("\n")) };
}

/** "Peru" is the EU's delegation there, which sits where the embassies do. "Switzerland (Geneva)" names its city. */
function stationOf(label: string, known: KnownCities): Station | null {
  const [, country = "", city] = /^([^(]*)(?:\((.+)\))?/.exec(label) ?? [];
  const countryId = /^(west bank|cisjordania)/i.test(country)
    ? "PS"
    : readCountry(country.replace(/ and /i, " "));
  if (!countryId) return stationByName(label, null, known);
  if (countryId === MADRID.countryId) return MADRID;
  if (city) return stationByName(city, countryId, known);
  return known.embassyIn(countryId) ?? known.cityNamed(country, countryId) ?? { countryId, city: null };
}

/** Null if the file is not such a table. */
export async function parseJournalFile(given: SourceFile, known: KnownCities): Promise<CityReading | null> {
  const file = /\.html?$/i.test(given.name) ? tablesOfPage(given) : given;
  const sheet = await openAtHeader(file, (row) =>
    Number(row.some(isPlaceHeader) && row.some(isWeightingHeader)),
  );
  if (!sheet) return null;
  // The headers change with each edition: "Weighting July 2021 (*2)".
  const header = sheet.header.cells;
  const weightingHeaders = header.filter(isWeightingHeader);
  const { title, rows } = await readTitledTable(file, {
    headers: { place: header.filter(isPlaceHeader), weighting: weightingHeaders, year: ["year", "año"] },
    required: ["place", "weighting"],
  });
  const [edition] = /(?<!\d)20\d\d(?!\d)/.exec([...weightingHeaders, ...header, title].join(" ")) ?? [];
  const yearOf = (cell: Cell): number => {
    const year = cell.whole(1990, 2100) ?? Number(edition);
    if (year) return year;
    throw new InputError(`${file.name} does not say its year. Keep it in the header: "Weighting July 2026".`);
  };

  const reading = new CityReading();
  for (const { place, weighting, year } of rows) {
    const label = collapseSpace(place.required().replace(FOOTNOTE_MARK, ""));
    // A country with no figure has 0, or nothing.
    const value = weighting.number(1000);
    if (!value) continue;
    const station = stationOf(label, known);
    if (station)
      reading.add({ ...coefficientAt(station, value, yearOf(year)), source: CITY_SOURCES.journal }, place);
    else reading.skip(label);
  }
  return reading;
}
