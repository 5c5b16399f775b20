import { CITY_METRICS, CITY_TOPICS } from "@destinos/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { layout, size } from "@/theme";
import { Icon } from "../base/Icon";
import { Txt } from "../base/Txt";
import { reachText } from "./cityWords";

/** Says which figures GO has for these postings' cities and which it lacks, so that nobody pays for none. */
export function CityCoverageNote({ postingIds }: { postingIds: string[] }): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const search = useCatalogue().data?.search;
  const postings = postingIds.flatMap((id) => search?.posting(id) ?? []);
  const cities = new Map(postings.map(({ cityId, city }) => [cityId, city]));
  const coverage = useQuery({ ...useServices().queries.cityCoverage, enabled: cities.size > 0 });
  if (cities.size === 0 || coverage.isPending) return null;

  return (
    <View style={layout.stack}>
      {[...cities].map(([cityId, city]) => {
        const figures = coverage.data?.cities[cityId];
        if (!figures?.length)
          return (
            <Txt key={cityId} kind="label" ink="warning">
              {t(figures ? "city.coverage.none" : "city.coverage.unknown", { city })}
            </Txt>
          );
        return (
          <View key={cityId} style={layout.tight}>
            <Txt kind="label">{t("city.coverage.title", { city })}</Txt>
            {CITY_METRICS.map((metric) => {
              const figure = figures.find(({ topic }) => topic === CITY_TOPICS[metric]);
              return (
                <View key={metric} style={layout.row}>
                  <Icon
                    name={figure ? "checkmark-circle" : "remove-circle-outline"}
                    ink={figure ? "success" : "muted"}
                    points={size.smallIcon}
                  />
                  <Txt kind="caption" ink={figure ? "text" : "muted"} style={layout.fill}>
                    {`${t(`city.metrics.${metric}`)} · ${figure ? reachText(words, figure) : t("city.noFigure")}`}
                  </Txt>
                </View>
              );
            })}
          </View>
        );
      })}
    </View>
  );
}
