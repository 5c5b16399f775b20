import type { Page } from "@destinos/core";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { useOnFocus } from "./useOnFocus";

/** A reply quicker than this replaces the earlier rows directly, so typing does not make the list flicker. */
const QUICK_REPLY_MS = 300;

type PagedQuery<Reply> = UseInfiniteQueryResult<InfiniteData<Reply>>;

export interface PagedList<Reply extends Page<unknown>> extends Pick<
  PagedQuery<Reply>,
  "data" | "error" | "dataUpdatedAt" | "refetch" | "isFetching" | "hasNextPage" | "fetchNextPage"
> {
  items: Reply["items"];
  total: number;
}

/**
 * A paged query as one list, refreshed whenever its screen comes into view. An item that moved between pages shows
 * once. While a new filter's reply is slow, the list has no data, so the screen shows that it is loading.
 */
export function usePages<Reply extends Page<{ id: string }>>(query: PagedQuery<Reply>): PagedList<Reply> {
  const { error, dataUpdatedAt, refetch, isFetching, hasNextPage, fetchNextPage, isPlaceholderData } = query;
  useOnFocus(() => refetch({ cancelRefetch: false }));

  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(isPlaceholderData), isPlaceholderData ? QUICK_REPLY_MS : 0);
    return () => clearTimeout(timer);
  }, [isPlaceholderData]);
  const data = slow && isPlaceholderData ? undefined : query.data;

  const items = useMemo(
    () => [...new Map(data?.pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()],
    [data],
  );
  const total = data?.pages[0]?.total ?? 0;
  return { data, items, total, error, dataUpdatedAt, refetch, isFetching, hasNextPage, fetchNextPage };
}
