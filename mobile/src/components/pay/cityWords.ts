import { CITY_SOURCES, type CityFigure, type FigureReach } from "@destinos/core";
import type { Words } from "@/hooks/useWords";

const SOURCE_KEYS = Object.keys(CITY_SOURCES) as (keyof typeof CITY_SOURCES)[];

export function sourceName({ t }: Words, source: string): string {
  const key = SOURCE_KEYS.find((name) => CITY_SOURCES[name] === source);
  return key ? t(`city.sources.${key}`) : source;
}

export function reachText({ t }: Words, { reach, station }: FigureReach): string {
  return t(`city.reach.${reach}`, { station });
}

/** Where and when a figure was measured. */
export function figureScope(words: Words, figure: CityFigure): string {
  const scope = `${reachText(words, figure)}, ${figure.year}`;
  return figure.excludesHousing ? `${scope}. ${words.t("city.withoutHousing")}` : scope;
}
