import { CITY_METRICS, type City, type CityMetric } from "@destinos/core";

/** One published value. Values of one series and year share a base, so Madrid's rebases the others. */
export interface CityValue {
  cityKey: string;
  metric: CityMetric;
  series: string;
  year: number;
  value: number;
  source: string;
  /** The value is already final: Madrid = 100, or a score. */
  rebased: boolean;
  excludesHousing: boolean;
}

export const MADRID_KEY = "ES:madrid";
const MAX_AGE_YEARS = 3;

/** The newest usable figure of each kind for a city, from its own values and Madrid's. */
export function cityFigures(key: string, values: readonly CityValue[], thisYear: number): City["figures"] {
  const madrid = values.filter((value) => value.cityKey === MADRID_KEY);
  const usable = values
    .filter((value) => value.cityKey === key && value.year >= thisYear - MAX_AGE_YEARS)
    .sort((a, b) => b.year - a.year || a.series.localeCompare(b.series))
    .flatMap(({ metric, series, year, value, source, rebased, excludesHousing }) => {
      const base = rebased
        ? 100
        : madrid.find((other) => other.metric === metric && other.series === series && other.year === year)
            ?.value;
      return base
        ? [{ metric, value: Math.round((value / base) * 1000) / 10, year, source, excludesHousing }]
        : [];
    });
  return CITY_METRICS.flatMap((metric) => usable.find((figure) => figure.metric === metric) ?? []);
}
