import { GAZETTE_KINDS, gazetteFilterSchema, type GazetteFilter, type GazetteItem } from "@destinos/core";
import type { ReactElement } from "react";
import type { ListRenderItem } from "react-native";
import { Banner } from "@/components/base/Banner";
import { Heading } from "@/components/base/Card";
import { ChipTrack } from "@/components/base/Chip";
import { Notice } from "@/components/base/Notice";
import { Segments } from "@/components/form/Segments";
import { GazetteCard } from "@/components/GazetteCard";
import { CardList } from "@/components/layout/CardList";
import { PageTitle } from "@/components/layout/Page";
import { NoDataYet } from "@/components/NoDataYet";
import {
  ClearChip,
  CountryChip,
  MinistryChip,
  RegionChip,
  ToggleChip,
} from "@/components/search/FilterChips";
import { HowItWasRead } from "@/components/search/HowItWasRead";
import { ListSearchBox } from "@/components/search/ListSearchBox";
import { QueryContext } from "@/components/search/Marked";
import { NothingFound } from "@/components/search/NothingFound";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useListFilter } from "@/hooks/useListFilter";
import { useWords } from "@/hooks/useWords";
import { ShareButton } from "../ShareButton";
import { DatesChip } from "./DatesChip";
import { useGazetteList } from "./useGazetteList";

const renderItem: ListRenderItem<GazetteItem> = ({ item }) => <GazetteCard item={item} />;

function GazetteFilters({
  picked,
  onChange,
}: {
  picked: GazetteFilter;
  onChange(fields: GazetteFilter): void;
}): ReactElement {
  const { t } = useWords();
  const catalogue = useCatalogue().data;
  // A catalogue that was cached in stored format 1 has no list of the gazette's countries.
  const countries = catalogue?.gazetteCountries.length ? catalogue.gazetteCountries : catalogue?.postings;
  return (
    <ChipTrack>
      <ClearChip picked={picked} onChange={onChange} />
      <ToggleChip
        label={t("gazette.openCalls")}
        oppositeLabel={t("gazette.notOpenCalls")}
        value={picked.open}
        // Only a call can be open.
        onChange={(open) => onChange(open ? { open, kind: "call" } : { open })}
      />
      <RegionChip value={picked.region} onChange={(region) => onChange({ region })} />
      <CountryChip
        countries={countries}
        value={picked.country}
        onChange={(country) => onChange({ country })}
      />
      <DatesChip range={picked} onChange={onChange} />
      <MinistryChip
        ministries={() => [...(catalogue?.gazetteMinistries ?? [])]}
        value={picked.ministry}
        onChange={(ministry) => onChange({ ministry })}
      />
    </ChipTrack>
  );
}

export function GazetteScreen(): ReactElement {
  const { t, number } = useWords();
  const filters = useListFilter(gazetteFilterSchema);
  const { filter, change, replace } = filters;
  const { kind, list, elsewhere } = useGazetteList(filter);
  const { items, total, savedOnly } = list;
  const query = list.data?.pages[0]?.query;
  const { q = "", kind: chosenKind, ...picked } = filter;
  const narrowed = Boolean(q.trim()) || Object.values(picked).some((value) => value !== undefined);
  const countText = (count: number): string => t("gazette.count", { count, total: number(count) });

  return (
    <QueryContext value={query}>
      <CardList
        query={list}
        items={items}
        renderItem={renderItem}
        title={
          <PageTitle
            title={t("tabs.gazette")}
            subtitle={t("gazette.subtitle")}
            action={narrowed && <ShareButton label={t("search.share")} path={`/gazette${filters.inLink}`} />}
          />
        }
        controls={
          <>
            <Segments
              label={t("tabs.gazette")}
              options={GAZETTE_KINDS.map((value) => ({ value, label: t(`gazette.kinds.${value}`) }))}
              value={kind}
              onChange={(value) =>
                change(value === "call" ? { kind: value } : { kind: value, open: undefined })
              }
            />
            <ListSearchBox name="gazette" list={filters} hasResults={total > 0} />
            <HowItWasRead q={q.trim()} query={query} onChange={change} />
            <GazetteFilters picked={picked} onChange={change} />
            {savedOnly && <Notice text={t("gazette.savedOnly")} />}
            {list.data && <Heading>{countText(total)}</Heading>}
            {elsewhere && (
              <Banner
                tone="info"
                icon="swap-horizontal"
                title={t("gazette.elsewhere", {
                  results: countText(elsewhere.total),
                  tab: t(`gazette.kinds.${elsewhere.kind}`),
                })}
                onPress={() => change({ kind: elsewhere.kind })}
              />
            )}
          </>
        }
        empty={
          narrowed || savedOnly ? (
            <NothingFound name="gazette" query={query} onClear={() => replace({ kind: chosenKind })} />
          ) : (
            <NoDataYet onRetry={() => void list.refetch()} />
          )
        }
      />
    </QueryContext>
  );
}
