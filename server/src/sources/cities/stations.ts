// The duty stations of the EU's statistics, and how their names and codes map to our cities.
import { CITY_SOURCES } from "@destinos/core";
import { countryKey, MADRID, type CityValue, type KnownCities } from "../../domain/cities.ts";
import { titleCase } from "../../domain/names.ts";
import { cityKey, readCountry } from "../../domain/places.ts";

/** A city, or with none the whole country. */
export interface Station {
  countryId: string;
  city: string | null;
}

const EUROSTAT_COUNTRIES: Record<string, string> = { EL: "GR", UK: "GB" };
const DELEGATIONS: Record<string, string> = { CH_DEL: "Ginebra", DE_DEL2: "Múnich", NL_DEL: "La Haya" };
/** Spain's embassy is not in the capital, or the country has several, so "_CAP" does not say which city. */
const UNCLEAR_CAPITALS = new Set(["BO", "CI", "IL", "NL", "TZ", "ZA"]);
const EUROPEAN_UNION = new Set(
  "AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK".split(" "),
);
const EFTA_AND_CANDIDATES = new Set("CH IS LI NO AL BA GE MD ME MK RS TR UA".split(" "));

/** Eurostat's copyright notice allows commercial reuse only of its data on these countries. */
export function eurostatAllowsReuse(countryId: string): boolean {
  return EUROPEAN_UNION.has(countryId) || EFTA_AND_CANDIDATES.has(countryId);
}

export function placeOf({ countryId, city }: Station): Pick<CityValue, "cityKey" | "cityName"> {
  return { cityKey: city ? cityKey(countryId, city) : countryKey(countryId), cityName: city };
}

/** A correction coefficient, Brussels = 100. Outside the Union it leaves housing out. */
export function coefficientAt(station: Station, value: number, year: number, half = 0): CityValue {
  return {
    ...placeOf(station),
    metric: "colIndex",
    series: "eurostat",
    source: CITY_SOURCES.coefficients,
    year,
    half,
    value,
    rebased: false,
    excludesHousing: !EUROPEAN_UNION.has(station.countryId),
  };
}

/**
 * The city that a label such as "Moskva (Moscow)" or "Washington, D.C." names. One that we do not know is kept
 * if its country is given, since a posting there may be ingested later.
 */
export function stationByName(label: string, countryId: string | null, known: KnownCities): Station | null {
  if (/^madrid$/i.test(label)) return MADRID;
  const names = [label, ...label.split(/[(),]/)];
  const city = names.map((name) => known.cityNamed(name, countryId)).find(Boolean);
  return city ?? (countryId ? { countryId, city: titleCase(label) } : null);
}

/** The same for a Eurostat code such as "FR_CAP". Some downloads give its label too. */
export function stationByCode(code: string, label: string | undefined, known: KnownCities): Station | null {
  if (code === "ES_CAP") return MADRID;
  const [prefix = "", kind] = code.split("_");
  const countryId = EUROSTAT_COUNTRIES[prefix] ?? readCountry(prefix);
  if (!countryId || !kind) return null;
  const capital = kind === "CAP" && !UNCLEAR_CAPITALS.has(countryId) ? known.embassyIn(countryId) : undefined;
  const city = DELEGATIONS[code] ?? capital?.city ?? label;
  return city ? stationByName(city, countryId, known) : null;
}
