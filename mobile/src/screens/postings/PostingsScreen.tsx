import { postingFilterSchema } from "@destinos/core";
import { router } from "expo-router";
import { useCallback, type ReactElement } from "react";
import { IconButton } from "@/components/base/Button";
import { CardList } from "@/components/layout/CardList";
import { PageTitle } from "@/components/layout/Page";
import { NoDataYet } from "@/components/NoDataYet";
import { renderPosting } from "@/components/PostingCard";
import { HowItWasRead } from "@/components/search/HowItWasRead";
import { ListSearchBox } from "@/components/search/ListSearchBox";
import { QueryContext } from "@/components/search/Marked";
import { NothingFound } from "@/components/search/NothingFound";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useListFilter } from "@/hooks/useListFilter";
import { useWords } from "@/hooks/useWords";
import { ShareButton } from "../ShareButton";
import { OpenNow } from "./OpenNow";
import { PostingFilters } from "./PostingFilters";
import { ResultsBar } from "./ResultsBar";
import { usePostingResults } from "./usePostingResults";

export function PostingsScreen(): ReactElement {
  const { t } = useWords();
  const catalogue = useCatalogue();
  const list = useListFilter(postingFilterSchema);
  const { filter, change, replace } = list;
  const { items, query, applied, locked, sort } = usePostingResults(filter);
  const showOpen = useCallback(() => replace({ open: true }), [replace]);
  const loaded = catalogue.data?.postings.length ? catalogue.data : null;
  // The chips get no `q`, so that typing does not draw them again.
  const { q = "", sort: chosenSort, ...picked } = filter;

  return (
    <QueryContext value={query}>
      <CardList
        query={catalogue}
        items={items}
        renderItem={renderPosting}
        title={
          <PageTitle
            title={t("tabs.index")}
            subtitle={t("postings.subtitle")}
            action={
              <>
                {list.inLink ? <ShareButton label={t("search.share")} path={`/${list.inLink}`} /> : null}
                <IconButton
                  icon="calculator-outline"
                  label={t("calculator.title")}
                  onPress={() => router.push("/calculator")}
                />
              </>
            }
          />
        }
        controls={
          <>
            {loaded && <OpenNow catalogue={loaded} onShowOpen={showOpen} />}
            <ListSearchBox name="postings" list={list} hasResults={items.length > 0} />
            <HowItWasRead q={q.trim()} query={query} lockedFilters={locked} onChange={change} />
            <PostingFilters {...picked} onChange={change} />
            {catalogue.data && (
              <ResultsBar count={items.length} filter={applied} sort={sort} onChange={change} />
            )}
          </>
        }
        empty={
          loaded ? (
            <NothingFound name="postings" query={query} onClear={() => replace({ sort: chosenSort })} />
          ) : (
            <NoDataYet onRetry={() => void catalogue.refetch()} />
          )
        }
      />
    </QueryContext>
  );
}
