import { CITY_METRICS, type City } from "@destinos/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Block, Fact } from "@/components/base/Card";
import { Txt } from "@/components/base/Txt";
import { Loaded } from "@/components/layout/QueryStates";
import { useAllowed } from "@/hooks/useGate";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { LockedCard } from "./LockedCard";

function CityFigures({ city }: { city: City }): ReactElement {
  const { t, number } = useWords();
  if (city.figures.length === 0) return <Txt ink="muted">{t("city.none")}</Txt>;
  return (
    <>
      <Txt kind="label" ink="muted">
        {t("city.base")}
      </Txt>
      {CITY_METRICS.map((metric) => {
        const figure = city.figures.find((candidate) => candidate.metric === metric);
        const note =
          figure &&
          `${figure.source}, ${figure.year}${figure.excludesHousing ? `. ${t("city.withoutHousing")}` : ""}`;
        return (
          <Fact
            key={metric}
            label={t(`city.metrics.${metric}`)}
            value={figure ? number(figure.value, 1) : t("city.noFigure")}
            note={note}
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
  if (!allowed) return <LockedCard feature="city" />;
  return (
    <Block title={t("city.title")}>
      <Loaded query={query}>{(city) => <CityFigures city={city} />}</Loaded>
    </Block>
  );
}
