import {
  CITY_METRICS,
  citySpellings,
  compareText,
  onlyOne,
  phraseOf,
  remembered,
  type CityFigure,
  type CityMetric,
  type FigureReach,
} from "@destinos/core";
import type { MissionDirectory } from "./missions.ts";
import { cityKey } from "./places.ts";

/** One published value. Values of one series and period share a base, so Madrid's rebases the others. */
export interface CityValue {
  /** A city's key, or `countryKey` for a whole country's value. */
  cityKey: string;
  cityName: string | null;
  metric: CityMetric;
  series: string;
  year: number;
  /** 1 or 2 for a half-year, and 0 for the whole year. */
  half: number;
  value: number;
  source: string;
  /** The value is already final: Madrid = 100, or a score. */
  rebased: boolean;
  excludesHousing: boolean;
  /** From the project's reference files, not the operator's. */
  shipped?: boolean;
}

export interface NamedCity {
  countryId: string;
  city: string;
}

/** The cities that a file may name without giving their country. */
export interface KnownCities {
  cityNamed(name: string, countryId?: string | null): NamedCity | undefined;
  embassyIn(countryId: string): NamedCity | undefined;
}

export const MADRID: NamedCity = { countryId: "ES", city: "Madrid" };
export const MADRID_KEY = cityKey(MADRID.countryId, MADRID.city);

/** These change from year to year and from city to city. The other two are published by country, years late. */
const LOCAL_PRICES: CityMetric[] = ["colIndex", "housingIndex"];
const MAX_AGE_YEARS = 3;

export function countryKey(countryId: string): string {
  return cityKey(countryId, "");
}

export function countryOfKey(key: string): string {
  return key.slice(0, 2);
}

/** Madrid's value, or Spain's in a series by country. */
export function isBase(value: CityValue): boolean {
  return value.cityKey === MADRID_KEY || value.cityKey === countryKey(MADRID.countryId);
}

/** The directory's cities, and those where only another ministry has an office. */
export function knownCities(directory: MissionDirectory, postings: readonly NamedCity[]): KnownCities {
  const byName = new Map<string, NamedCity[]>();
  const places = new Map(postings.map(({ countryId, city }) => [countryId + city, { countryId, city }]));
  for (const place of places.values())
    for (const name of new Set([place.city, ...citySpellings(place.city)].map(phraseOf)))
      remembered(byName, name, () => []).push(place);
  return {
    embassyIn: (countryId) => directory.embassyIn(countryId),
    cityNamed: (name, countryId) =>
      directory.cityNamed(name, countryId) ??
      onlyOne(byName.get(phraseOf(name))?.filter((place) => !countryId || place.countryId === countryId)),
  };
}

function newestFirst(a: CityValue, b: CityValue): number {
  return b.year - a.year || operatorsFirst(a, b) || b.half - a.half || compareText(a.series, b.series);
}

function operatorsFirst(a: CityValue, b: CityValue): number {
  return Number(a.shipped ?? false) - Number(b.shipped ?? false);
}

/** What a value is divided by. A base from the same hand, the operator's or ours, is from the same edition. */
export function baseOf(value: CityValue, bases: readonly CityValue[]): number | undefined {
  if (value.rebased) return 100;
  const fitting = bases
    .filter(
      ({ metric, series, year }) => metric === value.metric && series === value.series && year === value.year,
    )
    .filter(({ half }) => half === value.half || half === 0 || value.half === 0)
    .sort(newestFirst);
  return (fitting.find((base) => base.shipped === value.shipped) ?? fitting[0])?.value;
}

export function isRecentEnough({ metric, year }: CityValue, thisYear: number): boolean {
  return !LOCAL_PRICES.includes(metric) || year >= thisYear - MAX_AGE_YEARS;
}

/** The operator's value comes before ours, unless ours is a newer edition of the same series. */
function preferred(values: readonly CityValue[]): CityValue | undefined {
  const sorted = values.toSorted(newestFirst);
  const editions = sorted.filter((value) => sorted.find(({ series }) => series === value.series) === value);
  return editions.sort(operatorsFirst)[0];
}

function reachOf(value: CityValue, key: string): FigureReach {
  if (value.cityKey === key) return { reach: "city", station: null };
  return value.cityName === null
    ? { reach: "country", station: null }
    : { reach: "station", station: value.cityName };
}

/**
 * The nearest usable figure of each kind: the city's own, or else its country's. For local prices, the capital's
 * and then any other station's come between the two. `values` must hold at least the country's and Spain's.
 */
export function cityFigures(
  key: string,
  values: readonly CityValue[],
  thisYear: number,
  capitalKey = key,
): CityFigure[] {
  const wholeCountry = countryKey(countryOfKey(key));
  const bases = values.filter(isBase);
  const usable = values.filter(
    (value) =>
      value.cityKey.startsWith(wholeCountry) && isRecentEnough(value, thisYear) && baseOf(value, bases),
  );
  return CITY_METRICS.flatMap((metric) => {
    const candidates = usable.filter((value) => value.metric === metric);
    const stations = candidates.flatMap((value) => (value.cityName === null ? [] : value.cityKey)).sort();
    const nearestFirst = [
      key,
      ...(LOCAL_PRICES.includes(metric) ? [capitalKey, ...stations] : []),
      wholeCountry,
    ];
    const place = nearestFirst.find((candidate) => candidates.some((value) => value.cityKey === candidate));
    const chosen = preferred(candidates.filter((value) => value.cityKey === place));
    const base = chosen && baseOf(chosen, bases);
    if (!chosen || !base) return [];
    const { year, source, excludesHousing } = chosen;
    const value = Math.round((chosen.value / base) * 1000) / 10;
    return { metric, value, year, source, excludesHousing, ...reachOf(chosen, key) };
  });
}
