import type { CityValue } from "../../domain/cities.ts";
import type { MissionDirectory } from "../../domain/missions.ts";
import { Cell } from "../table/cell.ts";
import { findHeader, type SourceFile } from "../table/sheet.ts";
import { isOutsideUnion, stationByCode } from "./stations.ts";

export const COEFFICIENTS = {
  metric: "colIndex",
  series: "eurostat",
  source: "Eurostat, correction coefficients",
  rebased: false,
} as const;

/** A value, or the label of a place that is not a mission city. */
export type CityReading = { values: CityValue[]; skipped: string[] };

const isYear = (text: string): boolean => /^\d{4}$/.test(text);

/**
 * Reads Eurostat's TSV: the dimensions joined by commas, then a column a year, with ":" for a
 * missing value and letters after a value as flags. Null if the file is not in that format.
 */
export async function parseEurostatFile(
  file: SourceFile,
  directory: MissionDirectory,
): Promise<CityReading | null> {
  const found = await findHeader(file, (row) =>
    row.some((cell) => /geo\\time/i.test(cell)) ? row.filter(isYear).length : 0,
  );
  if (!found) return null;
  const header = found.rows[found.headerAt] ?? [];
  const firstYear = header.findIndex(isYear);
  const split = (cells: string[]): string[] =>
    cells
      .slice(0, firstYear)
      .filter(Boolean)
      .join(",")
      .toUpperCase()
      .split(",")
      .map((part) => part.trim());
  const names = split(header).map((name) => name.replace(/\\.*/, ""));
  const reading: CityReading = { values: [], skipped: [] };

  for (const [index, cells] of found.rows.entries()) {
    if (index <= found.headerAt || cells.filter(Boolean).length < 2) continue;
    const parts = split(cells);
    if (
      parts.length !== names.length ||
      cells.length < header.findLastIndex(isYear) + 1 ||
      cells.slice(header.length).some(Boolean)
    ) {
      new Cell(cells[0] ?? "", index + 1, header[0] ?? "").fail(
        "starts a row that does not have the header's columns",
      );
    }
    const {
      GEO = "",
      BUILDING,
      CURRENCY = "EUR",
      COICOP = "TOTAL",
    } = Object.fromEntries(names.map((name, at) => [name, parts[at]]));
    if (CURRENCY !== "EUR" || COICOP !== "TOTAL") continue;
    const cityKey = stationByCode(GEO, directory);
    if (!cityKey) {
      reading.skipped.push(GEO);
      continue;
    }
    const kind = BUILDING
      ? {
          metric: "housingIndex" as const,
          series: `eurostat ${BUILDING}`,
          source: `Eurostat, rents (${BUILDING})`,
          rebased: false,
          excludesHousing: false,
        }
      : { ...COEFFICIENTS, excludesHousing: isOutsideUnion(cityKey) };
    for (const [at, year] of header.entries()) {
      const value =
        isYear(year) && new Cell((cells[at] ?? "").replace(/\s+[a-z@]+$/i, ""), index + 1, year).number();
      if (value) reading.values.push({ ...kind, cityKey, year: Number(year), value });
    }
  }
  return reading;
}
