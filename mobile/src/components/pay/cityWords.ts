import { citySourceKey, type CityFigure, type FigureReach } from "@destinos/core";
import type { Words } from "@/hooks/useWords";

export function sourceName({ t }: Words, source: string): string {
  const key = citySourceKey(source);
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
