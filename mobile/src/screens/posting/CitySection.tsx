import { CITY_METRICS, type City } from "@destinos/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Block, Fact } from "@/components/base/Card";
import { Txt } from "@/components/base/Txt";
import { Loaded } from "@/components/layout/QueryStates";
import { figureScope, sourceName } from "@/components/pay/cityWords";
import { useAllowed } from "@/hooks/useGate";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { LockedCard } from "./LockedCard";

function CityFigures({ city }: { city: City }): ReactElement {
  const words = useWords();
  const { t, number } = words;
  if (city.figures.length === 0) return <Txt ink="muted">{t("city.none")}</Txt>;
  return (
    <>
      <Txt kind="label" ink="muted">
        {t("city.base")}
      </Txt>
      {CITY_METRICS.map((metric) => {
        const figure = city.figures.find((candidate) => candidate.metric === metric);
        return (
          <Fact
            key={metric}
            label={t(`city.metrics.${metric}`)}
            value={figure ? number(figure.value, 1) : t("city.noFigure")}
            note={figure && `${figureScope(words, figure)} · ${sourceName(words, figure.source)}`}
          />
        );
      })}
    </>
  );
}

export function CitySection({ postingId }: { postingId: string }): ReactElement {
  const { t } = useWords();
  const allowed = useAllowed("city");
  const query = useQuery({ ...useServices().queries.city(postingId), enabled: allowed });
  if (!allowed) return <LockedCard feature="city" citiesOf={[postingId]} />;
  return (
    <Block title={t("city.title")}>
      <Loaded query={query}>{(city) => <CityFigures city={city} />}</Loaded>
    </Block>
  );
}
