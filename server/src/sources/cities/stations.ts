import { MADRID_KEY } from "../../domain/cities.ts";
import type { MissionDirectory } from "../../domain/missions.ts";
import { cityKey, readCountry } from "../../domain/places.ts";

const EUROSTAT_COUNTRIES: Record<string, string> = { EL: "GR", UK: "GB" };
const DELEGATIONS: Record<string, string> = { CH_DEL: "Ginebra", DE_DEL2: "Múnich", NL_DEL: "La Haya" };
/** Spain's embassy is not in the capital, or the country has several, so "_CAP" does not say which city. */
const UNCLEAR_CAPITALS = new Set(["BO", "CI", "IL", "NL", "TZ", "ZA"]);
const EUROPEAN_UNION = new Set(
  "AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK".split(" "),
);

/** Eurostat's coefficients leave housing out for places outside the Union. */
export function isOutsideUnion(key: string): boolean {
  return !EUROPEAN_UNION.has(key.slice(0, 2));
}

/** The key of the mission city, or Madrid, that a label such as "Moskva (Moscow)" or "Washington, D.C." names. */
export function stationByName(
  label: string,
  countryId: string | null,
  directory: MissionDirectory,
): string | null {
  if (/^madrid$/i.test(label)) return MADRID_KEY;
  const place = [label, ...label.split(/[(),]/)]
    .map((name) => directory.cityNamed(name, countryId))
    .find(Boolean);
  return place ? cityKey(place.countryId, place.city) : null;
}

/** The same for a Eurostat code such as "FR_CAP". */
export function stationByCode(code: string, directory: MissionDirectory): string | null {
  const [prefix = "", kind] = code.split("_");
  const countryId = EUROSTAT_COUNTRIES[prefix] ?? readCountry(prefix);
  if (code === "ES_CAP") return MADRID_KEY;
  const capital =
    kind === "CAP" && countryId && !UNCLEAR_CAPITALS.has(countryId)
      ? directory.embassyIn(countryId)?.city
      : undefined;
  const city = DELEGATIONS[code] ?? capital;
  return city ? stationByName(city, countryId, directory) : null;
}
