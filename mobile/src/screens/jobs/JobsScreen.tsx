import { jobFilterSchema, type JobOffer } from "@destinos/core";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement } from "react";
import { View } from "react-native";
import { Badge } from "@/components/base/Badge";
import { FigureStrip, Heading, LinkCard } from "@/components/base/Card";
import { SwitchRow } from "@/components/base/Rows";
import { Txt } from "@/components/base/Txt";
import { CardList } from "@/components/layout/CardList";
import { PageTitle } from "@/components/layout/Page";
import { MessageCard } from "@/components/layout/QueryStates";
import { HowItWasRead } from "@/components/search/HowItWasRead";
import { ListSearchBox } from "@/components/search/ListSearchBox";
import { NothingFound } from "@/components/search/NothingFound";
import { useListFilter } from "@/hooks/useListFilter";
import { usePages } from "@/hooks/usePages";
import { useServices } from "@/hooks/useServices";
import { useWords } from "@/hooks/useWords";
import { layout } from "@/theme";
import { useOfferStatus } from "./useOfferStatus";

function OfferCard({ offer }: { offer: JobOffer }): ReactElement {
  const { id, role, missionName, city, deadline } = offer;
  const status = useOfferStatus(offer);
  const { t, day } = useWords();
  return (
    <LinkCard onPress={() => router.push({ pathname: "/jobs/[id]", params: { id } })}>
      <View style={layout.tight}>
        <View style={layout.spread}>
          <Txt kind="title" style={layout.shrink}>
            {role}
          </Txt>
          <Badge label={t(`jobs.statuses.${status}`)} tone={status === "open" ? "success" : "warning"} />
        </View>
        <Txt ink="muted">{missionName}</Txt>
      </View>
      <FigureStrip
        figures={[
          { label: t("posting.city"), value: city },
          { label: t("jobs.deadline"), value: deadline ? day(deadline) : t("jobs.noDeadline") },
        ]}
      />
    </LinkCard>
  );
}

export function JobsScreen(): ReactElement {
  const { t, number } = useWords();
  const filters = useListFilter(jobFilterSchema);
  const { filter, change } = filters;
  const includeExpired = filter.includeExpired === "true";
  const q = filter.q?.trim() ?? "";
  const query = usePages(
    useInfiniteQuery({
      ...useServices().queries.jobs(includeExpired, q || undefined),
      placeholderData: keepPreviousData,
    }),
  );
  const { items, total } = query;
  const read = query.data?.pages[0]?.query;
  return (
    <CardList
      query={query}
      items={items}
      renderItem={({ item }) => <OfferCard offer={item} />}
      title={<PageTitle title={t("tabs.jobs")} subtitle={t("jobs.subtitle")} />}
      controls={
        <>
          <ListSearchBox name="jobs" list={filters} hasResults={total > 0} />
          <HowItWasRead q={q} query={read} onChange={change} />
          <SwitchRow
            label={t("jobs.showExpired")}
            value={includeExpired}
            onChange={(shown) => change({ includeExpired: shown ? "true" : undefined })}
          />
          {query.data && <Heading>{t("jobs.count", { count: total, total: number(total) })}</Heading>}
        </>
      }
      empty={
        q ? (
          <NothingFound name="jobs" query={read} onClear={() => change({ q: undefined })} />
        ) : (
          <MessageCard
            icon="briefcase-outline"
            title={t("jobs.noneOpen")}
            message={t("jobs.noneOpenHint")}
            action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
          />
        )
      }
    />
  );
}
