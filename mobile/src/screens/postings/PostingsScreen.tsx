import type { PostingFilter } from "@destinos/core";
import { router } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";
import { AlertMeButton } from "@/components/AlertMeButton";
import { IconButton } from "@/components/base/Button";
import { Heading } from "@/components/base/Card";
import { SearchBox } from "@/components/form/SearchBox";
import { CardList } from "@/components/layout/CardList";
import { PageTitle } from "@/components/layout/Page";
import { MessageCard } from "@/components/layout/QueryStates";
import { NoDataYet } from "@/components/NoDataYet";
import { renderPosting } from "@/components/PostingCard";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useAllowed } from "@/hooks/useGate";
import { useSearchText } from "@/hooks/useSearchText";
import { useToday } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";
import { layout } from "@/theme";
import { PostingFilters, SortButton } from "./PostingFilters";

export function PostingsScreen(): ReactElement {
  const { t, number } = useWords();
  const catalogue = useCatalogue();
  const advanced = useAllowed("advancedFilters");
  const { q, setQ, boxKey, clearSearch } = useSearchText();
  const [chosen, setChosen] = useState<PostingFilter>({});

  // Filters that were set under GO stop applying when it lapses.
  const filter = useMemo(
    () =>
      advanced ? chosen : { country: chosen.country, missionType: chosen.missionType, sort: chosen.sort },
    [advanced, chosen],
  );
  const search = catalogue.data?.search;
  const today = useToday();
  const items = useMemo(
    () => search?.search({ ...filter, q }, { today, go: advanced }).items ?? [],
    [search, filter, q, today, advanced],
  );
  const clear = (): void => {
    setChosen({ sort: chosen.sort });
    clearSearch();
  };

  const title = useMemo(
    () => (
      <PageTitle
        title={t("tabs.index")}
        subtitle={t("postings.subtitle")}
        action={
          <IconButton
            icon="calculator-outline"
            label={t("calculator.title")}
            onPress={() => router.push("/calculator")}
          />
        }
      />
    ),
    [t],
  );
  return (
    <CardList
      query={catalogue}
      items={items}
      renderItem={renderPosting}
      title={title}
      controls={
        <>
          <SearchBox key={boxKey} hint={t("postings.searchHint")} onSearch={setQ} />
          <PostingFilters filter={filter} onChange={setChosen} />
          {search && (
            <View style={layout.spread}>
              <Heading>{t("postings.count", { count: items.length, total: number(items.length) })}</Heading>
              <AlertMeButton filter={{ ...filter, q }} />
              <SortButton filter={filter} onChange={setChosen} />
            </View>
          )}
        </>
      }
      empty={
        catalogue.data?.postings.length === 0 ? (
          <NoDataYet onRetry={() => void catalogue.refetch()} />
        ) : (
          <MessageCard
            icon="search"
            title={t("postings.none")}
            message={t("postings.noneHint")}
            action={{ label: t("common.clearFilters"), onPress: clear }}
          />
        )
      }
    />
  );
}
