import { CITY_METRICS, type City, type Holder } from "@destinos/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge } from "@/components/base/Badge";
import { Block, Fact, LinkCard } from "@/components/base/Card";
import { Icon } from "@/components/base/Icon";
import { Row } from "@/components/base/Rows";
import { Txt } from "@/components/base/Txt";
import { openGazetteItem } from "@/components/GazetteCard";
import { Loaded } from "@/components/layout/QueryStates";
import { useAllowed, useGate } from "@/hooks/useGate";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { layout } from "@/theme";

function LockedCard({ feature }: { feature: "holders" | "city" }): ReactElement {
  const { t } = useWords();
  const gate = useGate(feature);
  return (
    <LinkCard role="button" onPress={() => gate.pass()}>
      <View style={layout.row}>
        <Txt kind="section" style={layout.fill}>
          {t(`${feature}.title`)}
        </Txt>
        <Badge label={t("plan.names.go")} />
        <Icon name="lock-closed" ink="muted" />
      </View>
      <Txt ink="muted">{t(`${feature}.locked`)}</Txt>
    </LinkCard>
  );
}

function HolderRow({
  holder: { displayName, fromDate, toDate, sourceResolutionId },
}: {
  holder: Holder;
}): ReactElement {
  const { t, day } = useWords();
  const term = toDate
    ? fromDate
      ? t("holders.between", { from: day(fromDate), to: day(toDate) })
      : t("holders.until", { date: day(toDate) })
    : fromDate && t("holders.since", { date: day(fromDate) });
  return (
    <Row
      role="link"
      label={displayName}
      note={term}
      onPress={() => sourceResolutionId && openGazetteItem(sourceResolutionId)}
    />
  );
}

function HolderList({ holders }: { holders: Holder[] }): ReactElement {
  const { t } = useWords();
  const group = (label: string, members: Holder[]): ReactElement | false =>
    members.length > 0 && (
      <View>
        <Txt kind="label" ink="muted">
          {label}
        </Txt>
        {members.map((holder) => (
          <HolderRow key={holder.id} holder={holder} />
        ))}
      </View>
    );
  return (
    <>
      {group(
        t("holders.current"),
        holders.filter(({ toDate }) => !toDate),
      ) || <Txt ink="muted">{t("holders.none")}</Txt>}
      {group(
        t("holders.history"),
        holders.filter(({ toDate }) => toDate),
      )}
      {holders.length > 0 && (
        <Txt kind="caption" ink="muted">
          {t("holders.note")}
        </Txt>
      )}
    </>
  );
}

export function HoldersSection({ postingId }: { postingId: string }): ReactElement {
  const { t } = useWords();
  const allowed = useAllowed("holders");
  const query = useQuery({ ...useServices().queries.holders(postingId), enabled: allowed });
  if (!allowed) return <LockedCard feature="holders" />;
  return (
    <Block title={t("holders.title")}>
      <Loaded query={query}>{({ items }) => <HolderList holders={items} />}</Loaded>
    </Block>
  );
}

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
