import {
  criteriaOf,
  type Criterion,
  type Posting,
  type PostingFilter,
  type PostingSort,
  type Query,
} from "@destinos/core";
import { useEffect, useMemo } from "react";
import { useCatalogue } from "@/hooks/useCatalogue";
import { useAllowed } from "@/hooks/useGate";
import { useToday } from "@/hooks/useToday";

/** The first list is drawn, and the app's first requests are answered, before the words are indexed. */
const INDEX_AFTER_MS = 300;
const NONE: Posting[] = [];

interface PostingResults {
  items: Posting[];
  /** The typed text, and how it was read. */
  q: string;
  query: Query | undefined;
  /** The filter without the fields that need a plan which the user lacks. Those are `locked`. */
  applied: PostingFilter;
  locked: Criterion[];
  /** The order in force. Undefined is the best match first. */
  sort: PostingSort | undefined;
}

/** Searches the postings that the phone holds, so it makes no request and works offline. */
export function usePostingResults(filter: PostingFilter): PostingResults {
  const search = useCatalogue().data?.search;
  const go = useAllowed("advancedFilters");
  const today = useToday();

  useEffect(() => {
    const pause = (): Promise<void> => new Promise((resume) => setTimeout(resume));
    const timer = setTimeout(() => void search?.prepare(pause), INDEX_AFTER_MS);
    return () => clearTimeout(timer);
  }, [search]);

  return useMemo(() => {
    const { group, levelMin, levelMax, postName, ...free } = filter;
    const applied = go ? filter : free;
    const locked = go ? [] : criteriaOf({ group, levelMin, levelMax, postName });
    const q = filter.q?.trim() ?? "";
    const sort = filter.sort ?? (filter.open && !q ? "closing" : undefined);
    const found = search?.search({ ...applied, q, sort }, { today, go });
    // With nothing typed, the search's own order is by city.
    return {
      items: found?.items ?? NONE,
      q,
      query: found?.query,
      applied,
      locked,
      sort: sort ?? (q ? undefined : "city"),
    };
  }, [search, filter, go, today]);
}
