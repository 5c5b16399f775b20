import { GAZETTE_KINDS, type GazetteFilter, type GazetteItem } from "@destinos/core";
import { useMemo, useState, type ReactElement } from "react";
import type { ListRenderItem } from "react-native";
import { Heading } from "@/components/base/Card";
import { ChipTrack } from "@/components/base/Chip";
import { Notice } from "@/components/base/Notice";
import { CountryChip } from "@/components/CountryChip";
import { SearchBox } from "@/components/form/SearchBox";
import { Segments } from "@/components/form/Segments";
import { GazetteCard } from "@/components/GazetteCard";
import { CardList } from "@/components/layout/CardList";
import { PageTitle } from "@/components/layout/Page";
import { MessageCard } from "@/components/layout/QueryStates";
import { NoDataYet } from "@/components/NoDataYet";
import { useSearchText } from "@/hooks/useSearchText";
import { useWords } from "@/hooks/useWords";
import { DatesChip } from "./DatesChip";
import { useGazetteList } from "./useGazetteList";

const renderItem: ListRenderItem<GazetteItem> = ({ item }) => <GazetteCard item={item} />;

export function GazetteScreen(): ReactElement {
  const { t, number } = useWords();
  const { q, setQ, boxKey, clearSearch } = useSearchText();
  const [filter, setFilter] = useState<GazetteFilter>({ kind: "call" });
  const narrowed = Boolean(q.trim() || filter.country || filter.from || filter.to);
  const query = useGazetteList(useMemo(() => ({ ...filter, q: q.trim() }), [filter, q]));
  const { items, total, savedOnly } = query;
  const clear = (): void => {
    setFilter({ kind: filter.kind });
    clearSearch();
  };

  return (
    <CardList
      query={query}
      items={items}
      renderItem={renderItem}
      title={<PageTitle title={t("tabs.gazette")} subtitle={t("gazette.subtitle")} />}
      controls={
        <>
          <Segments
            label={t("tabs.gazette")}
            options={GAZETTE_KINDS.map((value) => ({ value, label: t(`gazette.kinds.${value}`) }))}
            value={filter.kind}
            onChange={(kind) => setFilter({ ...filter, kind })}
          />
          <SearchBox key={boxKey} hint={t("gazette.searchHint")} onSearch={setQ} />
          <ChipTrack>
            <CountryChip value={filter.country} onChange={(country) => setFilter({ ...filter, country })} />
            <DatesChip range={filter} onChange={(range) => setFilter({ ...filter, ...range })} />
          </ChipTrack>
          {savedOnly && <Notice text={t("gazette.savedOnly")} />}
          {query.data && <Heading>{t("gazette.count", { count: total, total: number(total) })}</Heading>}
        </>
      }
      empty={
        narrowed || savedOnly ? (
          <MessageCard
            icon="search"
            title={t("gazette.none")}
            message={t("gazette.noneHint")}
            action={{ label: t("common.clearFilters"), onPress: clear }}
          />
        ) : (
          <NoDataYet onRetry={() => void query.refetch()} />
        )
      }
    />
  );
}
