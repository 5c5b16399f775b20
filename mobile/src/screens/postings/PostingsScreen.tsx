import { postingFilterSchema } from "@destinos/core";
import { router } from "expo-router";
import { memo, useCallback, type ReactElement } from "react";
import { IconButton } from "@/components/base/Button";
import { CardList } from "@/components/layout/CardList";
import { PageTitle } from "@/components/layout/Page";
import { NoDataYet } from "@/components/NoDataYet";
import { renderPosting } from "@/components/PostingCard";
import { HowItWasRead } from "@/components/search/HowItWasRead";
import { ListSearchBox } from "@/components/search/ListSearchBox";
import { QueryContext } from "@/components/search/Marked";
import { NothingFound } from "@/components/search/NothingFound";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useListFilter } from "@/hooks/useListFilter";
import { useWords } from "@/hooks/useWords";
import { ShareButton } from "../ShareButton";
import { OpenNow } from "./OpenNow";
import { PostingFilters } from "./PostingFilters";
import { ResultsBar } from "./ResultsBar";
import { usePostingResults } from "./usePostingResults";

const PostingsTitle = memo(function PostingsTitle({ inLink }: { inLink: string }): ReactElement {
  const { t } = useWords();
  return (
    <PageTitle
      title={t("tabs.index")}
      subtitle={t("postings.subtitle")}
      action={
        <>
          {inLink ? <ShareButton label={t("search.share")} path={`/${inLink}`} /> : null}
          <IconButton
            icon="calculator-outline"
            label={t("calculator.title")}
            onPress={() => router.push("/calculator")}
          />
        </>
      }
    />
  );
});

export function PostingsScreen(): ReactElement {
  const catalogue = useCatalogue();
  const list = useListFilter(postingFilterSchema);
  const { filter, change, replace } = list;
  const results = usePostingResults(filter);
  const { items, query } = results;
  // A keystroke first draws the count and the top cards. The marks, chips and buttons follow when there is time.
  const later = useAfterPaint(results);
  const laterInLink = useAfterPaint(list.inLink);
  const showOpen = useCallback(() => replace({ open: true }), [replace]);
  const loaded = catalogue.data?.postings.length ? catalogue.data : null;
  // The chips get no `q`, so that typing does not draw them again.
  const { q: _typed, sort: chosenSort, ...picked } = filter;

  return (
    <QueryContext value={later.query}>
      <CardList
        query={catalogue}
        items={items}
        renderItem={renderPosting}
        title={<PostingsTitle inLink={laterInLink} />}
        controls={
          <>
            {loaded && <OpenNow catalogue={loaded} onShowOpen={showOpen} />}
            <ListSearchBox name="postings" list={list} hasResults={items.length > 0} />
            <HowItWasRead q={later.q} query={later.query} lockedFilters={later.locked} onChange={change} />
            <PostingFilters {...picked} onChange={change} />
            {catalogue.data && (
              <ResultsBar count={items.length} filter={later.applied} sort={later.sort} onChange={change} />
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
